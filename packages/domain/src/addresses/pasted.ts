import type { Point } from '../common/geo';
import { roundDegrees } from './marks';
import { spanOf, type Span } from './text/leftover';

const DECIMAL = String.raw`([-+]?\d{1,3}\.\d+)`;
const PAIR = String.raw`${DECIMAL}[ ,+~]{1,4}${DECIMAL}`;
const patterns = (...sources: string[]) => sources.map((source) => new RegExp(source));

const PINS = patterns(
  String.raw`!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`[?&](?:q|query|coordinate)=(?:loc:)?${PAIR}`,
  String.raw`/(?:place|search)/${PAIR}`,
  String.raw`^geo:${PAIR}`,
  String.raw`^(?!.*google\.).*[?&](?:ll|latlng)=${PAIR}`,
);
const VIEWS = patterns(
  String.raw`[?&](?:s?ll|center|cp)=${PAIR}`,
  String.raw`@${PAIR}`,
  String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
);

const LINK =
  /(?:https?:\/\/|geo:|\b(?:www|maps)\.[a-z]+\.|\b[a-z]+\.[a-z.]{2,6}\/(?:maps|ul|live-map)\b)\S*/i;
const SEARCHED = /(?:[?&](?:q|query|address)=|\/(?:place|search)\/)([^&/?#@]+)/;
const DESTINATION = /[?&](?:destination|daddr|to)=(?:ll\.)?([^&#]+)/;
const ORIGIN = /[?&](?:origin|saddr|source|from)=(?:ll\.)?([^&#]+)/;
const STOPS = /\/dir\/(.*?)\/?(?:\/@|\/data=|\?|$)/;
const STOP_POSITIONS = new RegExp(`!1d${DECIMAL}!2d${DECIMAL}`, 'g');
const ONLY_A_PAIR = new RegExp(`^${PAIR}$`);

/** A position, or an address that is still to be found. */
export type LinkedPlace = Point | string;

export interface MapLink extends Span {
  /** Its pin or what it searches for; for directions, the destination and then the start. */
  places: LinkedPlace[];
  /** The middle of the map, which is only where someone was looking. */
  view?: Point;
}

export function isLink(text: string): boolean {
  return LINK.test(text);
}

function firstPosition(link: string, among: RegExp[]): Point | undefined {
  for (const pattern of among) {
    const [, lat, lng] = pattern.exec(link) ?? [];
    const position = onEarth(Number(lat), Number(lng));
    if (position && (position.lat || position.lng)) return position;
  }
  return undefined;
}

const placeIn = (text = ''): LinkedPlace =>
  firstPosition(text, [ONLY_A_PAIR]) ?? text.replaceAll('+', ' ').trim();

function endsOfDirections(link: string): LinkedPlace[] {
  const stops = STOPS.exec(link)?.[1]?.split('/').map(placeIn) ?? [];
  // The stops that have names are placed further on in the link, in order and longitude first.
  const positions = [...link.matchAll(STOP_POSITIONS)].map(([, lng, lat]) =>
    onEarth(Number(lat), Number(lng)),
  );
  const isNamed = (stop: LinkedPlace) => typeof stop === 'string' && stop !== '' && stop !== "''";
  const placed =
    positions.length === stops.filter(isNamed).length
      ? stops.map((stop) => (isNamed(stop) && positions.shift()) || stop)
      : stops;
  const destination = placeIn(DESTINATION.exec(link)?.[1]) || placed.at(-1);
  const origin = placeIn(ORIGIN.exec(link)?.[1]) || (placed.length > 1 && placed[0]);
  return [destination, origin].flatMap((end) => (end && end !== "''" ? end : []));
}

/** What a pasted map link holds. Nothing is fetched, so a shortened link holds nothing. */
export function parseMapLink(text: string): MapLink | undefined {
  const found = LINK.exec(text);
  if (!found) return undefined;
  const link = unescape(found[0]);
  const ends = endsOfDirections(link);
  const place = firstPosition(link, PINS) ?? placeIn(SEARCHED.exec(link)?.[1]);
  const places = ends.length > 0 || !place ? ends : [place];
  return { ...spanOf(found), places, view: firstPosition(link, VIEWS) };
}

function unescape(link: string): string {
  try {
    return decodeURIComponent(link);
  } catch {
    // A link cut short in the middle of an escape still has its coordinates.
    return link.replace(/%2C/gi, ',');
  }
}

export function onEarth(lat: number, lng: number): Point | undefined {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? { lat: roundDegrees(lat), lng: roundDegrees(lng) }
    : undefined;
}

/** A box around the mainland and the islands. */
export function isInSpain({ lat, lng }: Point): boolean {
  return lat > 27 && lat < 44.5 && lng > -18.5 && lng < 5;
}

import type { Point } from '../common/geo';
import { roundDegrees } from './marks';

const DECIMAL = String.raw`([-+]?\d{1,3}\.\d+)`;
const PAIR = String.raw`${DECIMAL}[ ,+~]{1,4}${DECIMAL}`;

/** From the pin that a link marks down to the mere centre of its view. */
const LINK_PATTERNS = [
  String.raw`!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate|to)=(?:loc:|ll\.)?${PAIR}`,
  String.raw`/(?:place|search|dir/[^/]*)/${PAIR}`,
  String.raw`^geo:${PAIR}`,
  String.raw`[?&](?:ll|latlng|center|cp)=${PAIR}`,
  String.raw`@${PAIR}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern));

const LINK = /(?:https?:\/\/|geo:|\b(?:www|maps)\.[a-z]+\.)\S+/i;
const LINK_TEXT = /(?:[?&](?:q|query|address|destination|daddr)=|\/(?:place|search)\/)([^&/?#]+)/;

const ANGLE = String.raw`([NSEWO])? ?([-+]?\d{1,3}(?:[.,]\d+)?) ?(?:[°º] ?(?:(\d{1,2}(?:[.,]\d+)?) ?['′’] ?(?:(\d{1,2}(?:[.,]\d+)?) ?(?:["″”]|''))?)?)? ?([NSEWO](?! ?\d+[.,°º]\d+\W*$)|[NSEWO](?= .*[EWO]\W*$))?`;
const COORDINATES = new RegExp(
  String.raw`^[([]?(?:LAT[A-Z]*[:= ]+)?${ANGLE}[ ,;/]+(?:L(?:ON|NG)[A-Z]*[:= ]+)?${ANGLE}[)\]]?$`,
);

/** Most addresses are spared the full pattern. */
const TWO_ANGLES = /\d\s*[.,°º].*\d\s*[.,°º]/s;

export function isLink(text: string): boolean {
  return LINK.test(text);
}

/**
 * What a pasted map link holds: a position, or failing that the address that it searches for.
 * Nothing is fetched, so a shortened link holds neither.
 */
export function parseMapLink(text: string): { position?: Point; address?: string } {
  const link = unescape(LINK.exec(text)?.[0] ?? '');
  for (const pattern of LINK_PATTERNS) {
    const [, lat, lng] = pattern.exec(link) ?? [];
    const position = onEarth(Number(lat), Number(lng));
    if (position && (position.lat || position.lng)) return { position };
  }
  return { address: LINK_TEXT.exec(link)?.[1]?.replaceAll('+', ' ') };
}

function unescape(link: string): string {
  try {
    return decodeURIComponent(link);
  } catch {
    // A link cut short in the middle of an escape still has its coordinates.
    return link.replace(/%2C/gi, ',');
  }
}

/** Decimal degrees with a point or a comma, or degrees, minutes and seconds. */
export function parseCoordinates(text: string): Point | undefined {
  if (!TWO_ANGLES.test(text)) return undefined;
  const match = COORDINATES.exec(text.toUpperCase().replace(/\s+/g, ' ').replaceAll('−', '-').trim());
  if (!match) return undefined;
  const first = toDegrees(match.slice(1, 6));
  const second = toDegrees(match.slice(6, 11));
  // Mapping tools copy longitude first, which read as given would put a Spanish pickup in East Africa.
  return isInSpain({ lat: second, lng: first }) ? onEarth(second, first) : onEarth(first, second);
}

function toDegrees([sideBefore, degrees = '', minutes, seconds, sideAfter]: (string | undefined)[]): number {
  if (minutes === undefined && !/[.,]\d{2}/.test(degrees)) return NaN;
  const value = (text = '0') => Math.abs(Number(text.replace(',', '.')));
  const isNegative = degrees.startsWith('-') || /[SWO]/.test(sideBefore ?? sideAfter ?? '');
  return (isNegative ? -1 : 1) * (value(degrees) + value(minutes) / 60 + value(seconds) / 3600);
}

function onEarth(lat: number, lng: number): Point | undefined {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? { lat: roundDegrees(lat), lng: roundDegrees(lng) }
    : undefined;
}

/** A box around the mainland and the islands. */
export function isInSpain({ lat, lng }: Point): boolean {
  return lat > 27 && lat < 44.5 && lng > -18.5 && lng < 5;
}

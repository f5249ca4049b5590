import type { Language } from './fields';
import type { Point } from './geo';
import { PORTUGAL } from './portugal';
import { type Instant, wallClock } from './time';

type Box = [zone: string, south: number, north: number, west: number, east: number];

/** The first that holds a point decides. The libraries small enough for the app put Spanish border towns in Portugal. */
const BOXES: Box[] = [
  ['Atlantic/Canary', 27.5, 29.5, -18.3, -13.3],
  ['Atlantic/Madeira', 32.3, 33.2, -17.4, -16.2],
  ['Atlantic/Azores', 36.8, 39.8, -31.4, -24.9],
  ['Europe/London', 49.8, 61, -11, -2],
  ['Europe/London', 50.5, 61, -2, 1],
  ['Europe/London', 51, 53.1, 1, 1.78],
  // Ceuta, Melilla, then the peninsula with the Balearics, and the neighbours that share its clock.
  ['Europe/Madrid', 35.87, 35.92, -5.38, -5.27],
  ['Europe/Madrid', 35.265, 35.32, -2.97, -2.92],
  ['Europe/Madrid', 35.99, 44, -9.5, -1],
  ['Europe/Madrid', 37.4, 55, -5.2, 19],
];

function isInPortugal({ lat, lng }: Point): boolean {
  if (lng > -6) return false;
  let isInside = false;
  for (let index = 0; index < PORTUGAL.length; index += 2) {
    const [x1 = 0, y1 = 0] = [PORTUGAL.at(index - 2), PORTUGAL.at(index - 1)];
    const [x2 = 0, y2 = 0] = [PORTUGAL[index], PORTUGAL[index + 1]];
    if (y1 > lat !== y2 > lat && lng < x1 + ((lat - y1) * (x2 - x1)) / (y2 - y1)) isInside = !isInside;
  }
  return isInside;
}

/** The clock that people keep at a place in Spain or western Europe. Null elsewhere. */
export function timeZoneAt(point: Point): string | null {
  if (isInPortugal(point)) return 'Europe/Lisbon';
  const { lat, lng } = point;
  const box = BOXES.find(
    ([, south, north, west, east]) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
  return box?.[0] ?? null;
}

/** A job's times are told on its pickup's clock. Where that is unknown, its provider's is the best guess. */
export const pickupTimeZone = (job: { pickupLat: number; pickupLng: number; timeZone: string }): string =>
  timeZoneAt({ lat: job.pickupLat, lng: job.pickupLng }) ?? job.timeZone;

export const clocksAgree = (a: string, b: string, at: Instant): boolean =>
  a === b || wallClock(at, a).time === wallClock(at, b).time;

const NAMES: Record<string, Record<Language, string>> = {
  'Atlantic/Canary': { en: 'Canary time', es: 'hora canaria' },
  'Europe/Madrid': { en: 'Madrid time', es: 'hora peninsular' },
  'Europe/Lisbon': { en: 'Portugal time', es: 'hora de Portugal' },
  'Europe/London': { en: 'London time', es: 'hora de Londres' },
};

export function zoneName(zone: string, language: Language): string {
  const city = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return NAMES[zone]?.[language] ?? { en: `${city} time`, es: `hora de ${city}` }[language];
}

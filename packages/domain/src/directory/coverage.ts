import { distanceKm, type Point } from '../common/geo';
import type { ProviderProfile } from './provider';

export type Area = Pick<ProviderProfile, 'baseLat' | 'baseLng' | 'radiusKm'>;

/** What no taxi drives to. Ceuta is 28 km from Algeciras, and Lanzarote 14 from Fuerteventura. */
const OVER_THE_SEA: [name: string, south: number, north: number, west: number, east: number][] = [
  ['Ceuta', 35.85, 35.93, -5.4, -5.26],
  ['Melilla', 35.25, 35.33, -2.98, -2.9],
  ['Mallorca', 39.2, 40, 2.25, 3.55],
  ['Menorca', 39.75, 40.15, 3.75, 4.4],
  ['Ibiza', 38.82, 39.15, 1.15, 1.7],
  ['Formentera', 38.6, 38.82, 1.3, 1.65],
  ['Lanzarote', 28.8, 29.45, -13.95, -13.35],
  ['Fuerteventura', 28, 28.8, -14.6, -13.75],
  ['Gran Canaria', 27.7, 28.25, -15.9, -15.3],
  ['Tenerife', 27.95, 28.65, -16.98, -16.05],
  ['La Gomera', 27.95, 28.25, -17.4, -17.05],
  ['La Palma', 28.4, 28.9, -18.05, -17.68],
  ['El Hierro', 27.6, 27.9, -18.2, -17.85],
];

const landOf = ({ lat, lng }: Point) =>
  OVER_THE_SEA.find(
    ([, south, north, west, east]) => lat >= south && lat < north && lng >= west && lng < east,
  );

export const baseOf = ({ baseLat: lat, baseLng: lng }: Omit<Area, 'radiusKm'>): Point | null =>
  lat === null || lng === null ? null : { lat, lng };

export function covers(area: Area, pickup: Point): boolean {
  const base = baseOf(area);
  return base !== null && distanceKm(base, pickup) <= (area.radiusKm ?? 0) && landOf(base) === landOf(pickup);
}

import { z } from 'zod';
import { distanceKm, type Point } from '../common/geo';

export const TripSource = z
  .enum(['roads', 'estimate'])
  .describe('`estimate` is the straight line times a factor, for when no route is to be had.');

/** How far and how long it is from one place to another, through any stops. */
export const Trip = z.object({
  distanceKm: z.number(),
  durationMin: z.int(),
  source: TripSource,
  hasToll: z.boolean().nullable().describe('Null for an estimate.'),
});
export type Trip = z.infer<typeof Trip>;

export const RouteLine = z
  .array(z.object({ lat: z.number(), lng: z.number() }))
  .describe('The way along the roads, thinned for a map. Empty for an estimate.');

/** A town's streets wind more than the roads between towns, and are slower. */
const TOWN = { km: 6, detour: 1.5, kmPerHour: 25 };
const OUTSKIRTS = { km: 24, detour: 1.25, kmPerHour: 65 };
const OPEN_ROAD = { km: Infinity, detour: 1.27, kmPerHour: 100 };

export const tripFrom = (
  km: number,
  minutes: number,
  hasToll: boolean | null,
  source: Trip['source'],
): Trip => ({
  distanceKm: Math.round(km * 10) / 10,
  durationMin: Math.ceil(minutes),
  source,
  hasToll,
});

export function estimateTrip(places: readonly Point[]): Trip {
  let [km, minutes] = [0, 0];
  for (const [index, to] of places.entries()) {
    let straightKm = distanceKm(places[index - 1] ?? to, to);
    for (const stretch of [TOWN, OUTSKIRTS, OPEN_ROAD]) {
      const covered = Math.min(straightKm, stretch.km);
      km += covered * stretch.detour;
      minutes += (covered * stretch.detour * 60) / stretch.kmPerHour;
      straightKm -= covered;
    }
  }
  return tripFrom(km, minutes, null, 'estimate');
}

const TOWN_TRAFFIC_MIN = 6;

/** The engine's times are for empty roads. A ride's first minutes are in town, where they take about double. */
export const withTraffic = (freeFlowingMin: number): number =>
  freeFlowingMin + Math.min(freeFlowingMin, TOWN_TRAFFIC_MIN);

/**
 * The engine moves each place to the nearest road that it knows. Where the map ends that road can be far off,
 * and the route is then of another trip.
 */
export const isRouteOfTrip = (routeKm: number, offRoadKm: number): boolean =>
  offRoadKm <= Math.max(0.6, routeKm * 0.15);

import { readFileSync } from 'node:fs';
import { type Fix, measureTrace } from '@taxi/domain/billing/odometer';
import { distanceKm } from '@taxi/domain/common/geo';
import { parse } from 'csv-parse/sync';

const STEP_MS = 15_000;
/** 200 km/h for one step. */
export const JUMP_KM = 200 / 240;

const sum = (kms: number[]) => kms.reduce((total, km) => total + km, 0);

/** Porto's taxi traces (Moreira-Matias et al., UCI), by the odometer and by plain sums. They state no accuracy. */
export function measurePortoTrips(path: string, accuracyM?: number) {
  return parse<{ trip: string; polyline: string }>(readFileSync(path), { columns: true }).map(
    ({ trip, polyline }) => {
      const points = JSON.parse(polyline) as [number, number][];
      const fixes: Fix[] = points.map(([lng, lat], index) => ({
        lat,
        lng,
        accuracyM,
        time: index * STEP_MS,
      }));
      const steps = fixes.slice(1).map((fix, index) => distanceKm(fixes[index]!, fix));
      const jumps = steps.filter((km) => km > JUMP_KM);
      const ends = { from: fixes[0]!, to: fixes.at(-1)! };
      return {
        trip,
        km: measureTrace(fixes, 0, steps.length * STEP_MS, ends)?.km ?? null,
        plainKm: sum(steps),
        jumps: jumps.length,
        jumpedKm: sum(jumps),
      };
    },
  );
}

/** How far the odometer is from the plain sum on trips without a jump. Under 1 km, a trace is mostly jitter. */
export function cleanTripErrors(trips: ReturnType<typeof measurePortoTrips>) {
  const rides = trips.filter(({ jumps, plainKm }) => jumps === 0 && plainKm >= 1);
  const errors = rides.map(({ km, plainKm }) => Math.abs((km ?? 0) / plainKm - 1));
  return {
    rides: rides.length,
    withinTwoPercent: errors.filter((error) => error <= 0.02).length,
    overall: sum(rides.map(({ km }) => km ?? 0)) / sum(rides.map(({ plainKm }) => plainKm)) - 1,
  };
}

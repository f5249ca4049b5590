import type { Instant } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { isFresh, type Position } from '@taxi/domain/location/positions';
import { type Arrival, arrivalOf, headingOf } from '@taxi/domain/roads/arrival';
import { PATIENCE_MS, type Roads } from '.';

/** Null when the taxi is not heading anywhere, or when nobody knows where it is. */
export async function forecastArrival(
  roads: Roads,
  job: Job,
  fix: Position | null | undefined,
  now: Instant,
): Promise<Arrival | null> {
  const heading = headingOf(job);
  if (!heading || !fix || !isFresh(fix, now)) return null;
  return arrivalOf(job, await roads.trip([fix, heading], PATIENCE_MS.list), fix.at, now);
}

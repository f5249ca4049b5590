import type { Point } from '@taxi/domain/common/geo';
import type { Instant } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { isFresh, type Position } from '@taxi/domain/location/positions';
import { type Arrival, arrivalOf, headingOf } from '@taxi/domain/roads/arrival';
import { PATIENCE_MS, type Roads } from '.';

/** The taxi's arrival and its way there. Neither when it is not heading anywhere, or when nobody knows where it is. */
export async function forecast(
  roads: Roads,
  job: Job,
  fix: Position | null | undefined,
  now: Instant,
): Promise<{ arrival: Arrival | null; line: Point[] }> {
  const heading = headingOf(job);
  if (heading.length === 0 || !fix || !isFresh(fix, now)) return { arrival: null, line: [] };
  const route = await roads.route([fix, ...heading], PATIENCE_MS.list);
  return { arrival: arrivalOf(job, route, fix.at, now), line: route.line };
}

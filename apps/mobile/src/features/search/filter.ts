import { z } from 'zod';
import { JobFilter } from '@taxi/domain/api/jobs';
import { addMs, DAY, fromWallClock, type Instant } from '@taxi/domain/common/time';

/** A search as its URL holds it. The days are YYYY-MM-DD, and both are included. */
export type SearchParams = { q?: string; from?: string; to?: string; with?: string };

/** A year that is still being typed, such as 0020, is no day yet. */
const Day = z.iso.date().refine((day) => day >= '1970' && day < '2199');

function startOf(day: string | undefined, daysLater: number, timeZone: string): Instant | undefined {
  if (!day || !Day.safeParse(day).success) return undefined;
  return fromWallClock(addMs(day, daysLater * DAY).slice(0, 10), '00:00', timeZone);
}

export const filterOf = (params: SearchParams, timeZone: string): JobFilter => ({
  q: params.q?.trim() || undefined,
  from: startOf(params.from, 0, timeZone),
  to: startOf(params.to, 1, timeZone),
  with: JobFilter.shape.with.safeParse(params.with).data,
});

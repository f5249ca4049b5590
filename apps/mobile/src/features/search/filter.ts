import { JobFilter } from '@taxi/domain/api/jobs';
import { fromWallClock, type Instant } from '@taxi/domain/common/time';
import { addDays, Day } from '@/i18n/typed-date';

/** A search as its URL holds it. The days are YYYY-MM-DD, and both are included. */
export type SearchParams = { q?: string; from?: string; to?: string; with?: string };

function startOf(day: string | undefined, daysLater: number, timeZone: string): Instant | undefined {
  if (!day || !Day.safeParse(day).success) return undefined;
  return fromWallClock(addDays(day, daysLater), '00:00', timeZone);
}

export const filterOf = (params: SearchParams, timeZone: string): JobFilter => ({
  q: params.q?.trim() || undefined,
  from: startOf(params.from, 0, timeZone),
  to: startOf(params.to, 1, timeZone),
  with: JobFilter.shape.with.safeParse(params.with).data,
});

import { z } from 'zod';
import { addMs, DAY, fromWallClock, type Instant, wallClock, type WallClock } from '../common/time';

export const MAX_SPANS = 14;
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const TimeOfDay = z.iso.time({ precision: -1 });

export const OpenSpan = z.object({
  days: z.array(z.int().min(1).max(7)).min(1).max(7).describe('The days on which it starts. 1 is Monday.'),
  from: TimeOfDay,
  to: TimeOfDay.describe('On the next day, unless it is later than `from`.'),
});
export type OpenSpan = z.infer<typeof OpenSpan>;

export const Hours = z
  .array(OpenSpan)
  .max(MAX_SPANS)
  .describe("On the provider's clock. Empty means always.");
export type Hours = z.infer<typeof Hours>;

export const MORNING = '06:00';

/** When "closed until tomorrow" ends. Someone who says it at 01:00 means after their sleep. */
export function nextMorning(now: Instant, timeZone: string): Instant {
  const { date, time } = wallClock(now, timeZone);
  return fromWallClock(time < MORNING ? date : addMs(date, DAY).slice(0, 10), MORNING, timeZone);
}

export function isOpenAt(hours: Hours, { weekday, time }: Pick<WallClock, 'weekday' | 'time'>): boolean {
  const dayBefore = weekday - 1 || 7;
  return (
    hours.length === 0 ||
    hours.some(({ days, from, to }) =>
      from < to
        ? days.includes(weekday) && time >= from && time < to
        : (days.includes(weekday) && time >= from) || (days.includes(dayBefore) && time < to),
    )
  );
}

import { z } from 'zod';
import { because } from '../common/fields';
import { type Instant, wallClock } from '../common/time';

/** `YYYY-MM`; two of them compare as strings. */
export const Month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, { abort: true })
  .refine((month) => month >= '1970' && month < '2200', because('invalid'));
export type Month = z.infer<typeof Month>;

export const monthAt = (at: Instant, timeZone: string): Month => wallClock(at, timeZone).date.slice(0, 7);

export function addMonths(month: Month, count: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return first.toISOString().slice(0, 7);
}

/** Months close in order, so whatever belongs to a closed one goes to the first that is still open. */
export const openMonthFrom = (month: Month, closedThrough: Month | null): Month =>
  closedThrough !== null && month <= closedThrough ? addMonths(closedThrough, 1) : month;

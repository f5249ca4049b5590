import { z } from 'zod';
import { fieldError } from '../common/field-errors';
import { Id } from '../common/fields';
import { badFields } from '../common/refusals';
import { addMs, DAY, msBetween } from '../common/time';
import { addMonths, type Month } from './month';
import { Day } from './tariff';

export const MAX_OVERVIEW_DAYS = 366;

/** A request for further ahead than this is a booking, whose time to arrive says nothing. */
export const IMMEDIATE_WITHIN_MIN = 15;

export const Figures = z.object({
  jobs: z.int().describe('Completed.'),
  revenueEur: z.number().describe('Fares, cancellation charges and adjustments, with VAT and without tolls.'),
  answered: z.int().describe('Requests accepted or rejected.'),
  rejections: z.int(),
  acceptSeconds: z.number().nullable().describe('Median from request to acceptance.'),
  arriveSeconds: z.number().nullable().describe('Median from request to arrival, without bookings.'),
});
export type Figures = z.infer<typeof Figures>;

export const NO_FIGURES: Figures = {
  jobs: 0,
  revenueEur: 0,
  answered: 0,
  rejections: 0,
  acceptSeconds: null,
  arriveSeconds: null,
};

export const Period = z.enum(['day', 'week', 'month']);
export type Period = z.infer<typeof Period>;

export const Overview = z.object({
  totals: Figures,
  days: z.array(Figures.extend({ day: Day })).describe('Every day of the period.'),
  per: Period,
  periods: z.array(Figures.extend({ from: Day, to: Day })).describe('The same days, grouped by `per`.'),
  groups: z
    .array(Figures.extend({ id: Id.nullable(), name: z.string() }))
    .describe(
      'By revenue. A null id gathers phone-in jobs with no customer, or jobs that never had a driver.',
    ),
});
export type Overview = z.infer<typeof Overview>;

/** Every day of the period, which is refused if it is backwards or too long. */
export function overviewDays(period: { month?: Month; from?: string; to?: string }): string[] {
  const { month } = period;
  const { from, to } = month ? { from: `${month}-01`, to: addMs(`${addMonths(month, 1)}-01`, -DAY) } : period;
  if (!from || !to) throw badFields(fieldError(from ? 'to' : 'from', 'required'));
  const length = msBetween(from, to) / DAY + 1;
  if (length < 1) throw badFields(fieldError('to', 'invalid'));
  if (length > MAX_OVERVIEW_DAYS) throw badFields(fieldError('to', 'too_many', MAX_OVERVIEW_DAYS));
  return Array.from({ length }, (_, index) => addMs(from, index * DAY).slice(0, 10));
}

/** The grouping that keeps a chart's bars wide enough to read. */
export const periodFor = (days: number): Period => (days <= 45 ? 'day' : days <= 190 ? 'week' : 'month');

/** The first day of the period that holds this day. Weeks start on Monday. */
export function periodStart(day: string, per: Period): string {
  if (per === 'month') return `${day.slice(0, 7)}-01`;
  return per === 'day' ? day : addMs(day, -((new Date(day).getUTCDay() + 6) % 7) * DAY).slice(0, 10);
}

import { z } from 'zod';

const price = (max: number) => z.number().min(0).max(max).multipleOf(0.01);
const ratePerKm = z.number().min(0).max(100).multipleOf(0.0001);
const timeOfDay = z.iso.time({ precision: -1 });

/** `2027-03-26` is one day; `12-25` comes back every year. */
const holiday = z
  .string()
  .refine((day) => z.iso.date().safeParse(day.length === 5 ? `2000-${day}` : day).success, 'invalid_date');

export const MAX_HOLIDAYS = 100;

/** A tariff's prices and rules. Every price includes VAT. */
export const TariffTerms = z.object({
  startEur: price(1000),
  minimumEur: price(1000),
  dayRateEur: ratePerKm,
  nightRateEur: ratePerKm.describe('Per km at night, at weekends and on holidays.'),
  distanceBasis: z.enum(['one_way', 'out_and_back']),
  waitingRateEur: price(1000).describe('Per hour, charged by the minute.'),
  freeWaitingMin: z.int().min(0).max(1440),
  nightFrom: timeOfDay,
  nightTo: timeOfDay.describe('The same time as `nightFrom` means no night hours.'),
  weekendDays: z.array(z.int().min(1).max(7)).max(7).describe('1 is Monday and 7 is Sunday.'),
  holidays: z.array(holiday).max(MAX_HOLIDAYS).describe('`YYYY-MM-DD`, or `MM-DD` for every year.'),
  noShowFeeEur: price(1000),
  vatPercent: z.number().min(0).max(100).multipleOf(0.01),
});
export type TariffTerms = z.infer<typeof TariffTerms>;

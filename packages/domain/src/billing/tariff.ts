import { z } from 'zod';
import { because, Euros, Id, text } from '../common/fields';
import { hasAtMostDecimals } from '../common/money';
import { payerOf } from './charge';

export const MAX_HOLIDAYS = 100;
export const MAX_SUPPLEMENTS = 12;
export const MAX_TARIFFS = 500;

const decimal = (max: number, decimals: number) =>
  z
    .number()
    .min(0)
    .max(max)
    .refine((value) => hasAtMostDecimals(value, decimals), because('too_many_decimals', decimals));

const Price = Euros.max(1000);
const RatePerKm = decimal(20, 4);
const TimeOfDay = z.iso.time({ precision: -1 });

export const Day = z.iso
  .date({ abort: true })
  .refine((day) => day >= '2000' && day < '2200', because('invalid'));

/** `2027-03-26` is one day; `12-25` comes back every year. */
export const Holiday = z
  .string()
  .refine((day) => Day.safeParse(day.length === 5 ? `2000-${day}` : day).success, because('invalid'));

const Days = z.array(Holiday).max(MAX_HOLIDAYS);

/** It applies by itself to a ride that meets its conditions. With none, the driver ticks it at completion. */
export const Supplement = z.object({
  name: text(60).regex(/^.*$/),
  amountEur: Price,
  fromPassengers: z.int().min(1).max(99).optional().describe('For this many passengers or more.'),
  nights: Days.min(1).optional().describe('For the night hours that start on these days.'),
});
export type Supplement = z.infer<typeof Supplement>;

/** A completion knows its supplements by name. */
export function refuseRepeatedNames(supplements: { name: string }[], context: z.RefinementCtx): void {
  for (const [index, { name }] of supplements.entries())
    if (supplements.findIndex((other) => other.name === name) < index)
      context.addIssue({ code: 'custom', path: [index, 'name'], params: because('same_name').params });
}

/** A tariff's prices and rules. Every price includes VAT. */
export const TariffTerms = z.object({
  startEur: Price,
  nightStartEur: Price.optional().describe('Left out means `startEur`.'),
  minimumEur: Price,
  nightMinimumEur: Price.optional().describe('Left out means `minimumEur`.'),
  dayRateEur: RatePerKm.describe('Per km, with up to four decimals.'),
  nightRateEur: RatePerKm.describe('Per km at night, at weekends and on holidays.'),
  distanceBasis: z.enum(['one_way', 'out_and_back']),
  chargesFromBase: z.boolean().optional().describe("Adds the km from the provider's base to the pickup."),
  chargesBackToBase: z.boolean().optional().describe('Adds the km back to the base.'),
  waitingRateEur: Price.describe('Per hour.'),
  nightWaitingRateEur: Price.optional().describe('Left out means `waitingRateEur`.'),
  waitingBlockMin: z
    .int()
    .min(1)
    .max(60)
    .optional()
    .describe('A block that is begun is charged whole. Left out means 1.'),
  freeWaitingMin: z.int().min(0).max(1440),
  nightFrom: TimeOfDay,
  nightTo: TimeOfDay.describe('The same time as `nightFrom` means no night hours.'),
  weekendDays: z.array(z.int().min(1).max(7)).max(7).describe('1 is Monday and 7 is Sunday.'),
  weekendFrom: TimeOfDay.optional().describe(
    'When the first weekend day starts to count. Left out means 00:00.',
  ),
  holidays: Days.describe('`YYYY-MM-DD`, or `MM-DD` for every year.'),
  supplements: z.array(Supplement).max(MAX_SUPPLEMENTS).superRefine(refuseRepeatedNames).optional(),
  noShowFeeEur: Price,
  vatPercent: decimal(100, 2),
});
export type TariffTerms = z.infer<typeof TariffTerms>;

export const NewTariff = TariffTerms.extend({
  assistanceOrgId: Id.nullable().default(null).describe('With `customerId` null too, the default tariff.'),
  customerId: Id.nullable().default(null),
  startsOn: Day.describe("In the provider's time zone."),
});
export type NewTariff = z.infer<typeof NewTariff>;

export const Tariff = NewTariff.extend({
  id: Id,
  providerOrgId: Id,
  assistanceOrgId: Id.nullable(),
  customerId: Id.nullable(),
});
export type Tariff = z.infer<typeof Tariff>;

/** Among one provider's tariffs: the payer's own that started last, or else the default that did. */
export function tariffInForce<T extends Pick<Tariff, 'assistanceOrgId' | 'customerId' | 'startsOn'>>(
  tariffs: readonly T[],
  payerId: string | null,
  day: string,
): T | undefined {
  const started = tariffs
    .filter((tariff) => tariff.startsOn <= day)
    .sort((a, b) => b.startsOn.localeCompare(a.startsOn));
  return (
    started.find((tariff) => payerOf(tariff) === payerId) ??
    started.find((tariff) => payerOf(tariff) === null)
  );
}

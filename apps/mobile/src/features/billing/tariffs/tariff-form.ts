import { payerOf } from '@taxi/domain/billing/charge';
import { printDay } from '@taxi/domain/billing/print-format';
import { NewTariff, refuseRepeatedNames, Supplement } from '@taxi/domain/billing/tariff';
import { because, type Language } from '@taxi/domain/common/fields';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { currentCalendar } from '@/i18n/use-calendar';
import { asTyped, typedNumber } from '@taxi/domain/common/typed-number';

const { shape } = NewTariff;
const MIDNIGHT = '00:00';

export const withHolidays = (holidays: string[], more: string[]) =>
  [...new Set([...holidays, ...more])].sort((a, b) => a.slice(-5).localeCompare(b.slice(-5)));

const TypedDays = z
  .string()
  .transform((typed) => currentCalendar().readHolidays(typed))
  .refine(({ unreadable }) => unreadable.length === 0, because('invalid'))
  .transform(({ holidays }) => holidays);

export const TypedSupplement = Supplement.extend({
  amountEur: typedNumber(Supplement.shape.amountEur),
  fromPassengers: typedNumber(Supplement.shape.fromPassengers),
  nights: TypedDays.transform((days) => (days.length > 0 ? days : undefined)).pipe(Supplement.shape.nights),
});

export const TariffForm = NewTariff.extend({
  assistanceOrgId: shape.assistanceOrgId.unwrap(),
  startEur: typedNumber(shape.startEur, 0),
  minimumEur: typedNumber(shape.minimumEur, 0),
  dayRateEur: typedNumber(shape.dayRateEur),
  nightRateEur: typedNumber(shape.nightRateEur.optional()),
  waitingRateEur: typedNumber(shape.waitingRateEur, 0),
  freeWaitingMin: typedNumber(shape.freeWaitingMin, 0),
  noShowFeeEur: typedNumber(shape.noShowFeeEur, 0),
  vatPercent: typedNumber(shape.vatPercent),
  nightStartEur: typedNumber(shape.nightStartEur),
  nightMinimumEur: typedNumber(shape.nightMinimumEur),
  nightWaitingRateEur: typedNumber(shape.nightWaitingRateEur),
  waitingBlockMin: typedNumber(shape.waitingBlockMin),
  weekendFrom: shape.weekendFrom.unwrap().nullable(),
  supplements: z.array(TypedSupplement).superRefine(refuseRepeatedNames),
  /** Days that were typed but not yet added are saved too. */
  typedHolidays: TypedDays,
}).transform(({ typedHolidays, weekendFrom, supplements, ...tariff }): NewTariff => ({
  ...tariff,
  nightRateEur: tariff.nightRateEur ?? tariff.dayRateEur,
  holidays: withHolidays(tariff.holidays, typedHolidays),
  // What is not used is left out, so that a tariff saved unchanged is the same tariff.
  chargesFromBase: tariff.chargesFromBase || undefined,
  chargesBackToBase: tariff.chargesBackToBase || undefined,
  ...(weekendFrom && weekendFrom !== MIDNIGHT && { weekendFrom }),
  ...(supplements.length > 0 && { supplements }),
}));

export type TariffValues = z.input<typeof TariffForm>;
export type TariffControl = Control<TariffValues, unknown, NewTariff>;

export function valuesOf(tariff: NewTariff, language: Language): TariffValues {
  const price = (value: number) => (value === 0 ? '' : asTyped(value, language, 4).replace(/0{1,2}$/, ''));
  const nightPrice = (value?: number) => (value === undefined ? '' : price(value) || '0');
  return {
    ...tariff,
    typedHolidays: '',
    // One field chooses among companies and customers alike.
    assistanceOrgId: payerOf(tariff),
    startEur: price(tariff.startEur),
    minimumEur: price(tariff.minimumEur),
    dayRateEur: price(tariff.dayRateEur),
    nightRateEur: tariff.nightRateEur === tariff.dayRateEur ? '' : nightPrice(tariff.nightRateEur),
    nightStartEur: nightPrice(tariff.nightStartEur),
    nightMinimumEur: nightPrice(tariff.nightMinimumEur),
    nightWaitingRateEur: nightPrice(tariff.nightWaitingRateEur),
    waitingBlockMin: String(tariff.waitingBlockMin ?? ''),
    weekendFrom: tariff.weekendFrom ?? MIDNIGHT,
    chargesFromBase: tariff.chargesFromBase ?? false,
    chargesBackToBase: tariff.chargesBackToBase ?? false,
    supplements: (tariff.supplements ?? []).map(({ name, amountEur, fromPassengers, nights = [] }) => ({
      name,
      amountEur: price(amountEur) || '0',
      fromPassengers: String(fromPassengers ?? ''),
      nights: nights.map(printDay).join(', '),
    })),
    waitingRateEur: price(tariff.waitingRateEur),
    freeWaitingMin: String(tariff.freeWaitingMin || ''),
    noShowFeeEur: price(tariff.noShowFeeEur),
    vatPercent: asTyped(tariff.vatPercent, language),
  };
}

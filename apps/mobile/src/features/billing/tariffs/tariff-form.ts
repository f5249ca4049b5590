import { payerOf } from '@taxi/domain/billing/charge';
import { NewTariff, type TariffTerms } from '@taxi/domain/billing/tariff';
import { usualVatPercent } from '@taxi/domain/billing/vat';
import { because, type Language } from '@taxi/domain/common/fields';
import { z } from 'zod';
import { currentCalendar } from '@/i18n/use-calendar';
import { asTyped, typedNumber } from '@taxi/domain/common/typed-number';

const { shape } = NewTariff;

export const withHolidays = (holidays: string[], more: string[]) =>
  [...new Set([...holidays, ...more])].sort((a, b) => a.slice(-5).localeCompare(b.slice(-5)));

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
  /** Days that were typed but not yet added are saved too. */
  typedHolidays: z
    .string()
    .transform((typed) => currentCalendar().readHolidays(typed))
    .refine(({ unreadable }) => unreadable.length === 0, because('invalid')),
}).transform(({ typedHolidays, ...tariff }): NewTariff => ({
  ...tariff,
  nightRateEur: tariff.nightRateEur ?? tariff.dayRateEur,
  holidays: withHolidays(tariff.holidays, typedHolidays.holidays),
}));

export type TariffValues = z.input<typeof TariffForm>;

export const blankTerms = (timeZone: string): TariffTerms => ({
  startEur: 0,
  minimumEur: 0,
  dayRateEur: 0,
  nightRateEur: 0,
  distanceBasis: 'one_way',
  waitingRateEur: 0,
  freeWaitingMin: 0,
  nightFrom: '22:00',
  nightTo: '06:00',
  weekendDays: [6, 7],
  holidays: [],
  noShowFeeEur: 0,
  vatPercent: usualVatPercent(timeZone),
});

export function valuesOf(tariff: NewTariff, language: Language): TariffValues {
  const price = (value: number) => (value === 0 ? '' : asTyped(value, language, 4).replace(/0{1,2}$/, ''));
  return {
    ...tariff,
    typedHolidays: '',
    // One field chooses among companies and customers alike.
    assistanceOrgId: payerOf(tariff),
    startEur: price(tariff.startEur),
    minimumEur: price(tariff.minimumEur),
    dayRateEur: price(tariff.dayRateEur),
    nightRateEur: tariff.nightRateEur === tariff.dayRateEur ? '' : price(tariff.nightRateEur) || '0',
    waitingRateEur: price(tariff.waitingRateEur),
    freeWaitingMin: String(tariff.freeWaitingMin || ''),
    noShowFeeEur: price(tariff.noShowFeeEur),
    vatPercent: asTyped(tariff.vatPercent, language),
  };
}

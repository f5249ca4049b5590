import type { TariffTerms } from './tariff';
import { usualVatPercent } from './vat';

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

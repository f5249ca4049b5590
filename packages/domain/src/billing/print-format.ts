import type { Language } from '../common/fields';
import { type Instant, wallClock } from '../common/time';

function formatsFor(locale: string) {
  const euro = { style: 'currency', currency: 'EUR' } as const;
  const euros = new Intl.NumberFormat(locale, euro);
  const rate = new Intl.NumberFormat(locale, { ...euro, minimumFractionDigits: 2, maximumFractionDigits: 4 });
  const number = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const amount = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  const month = new Intl.DateTimeFormat(locale, { month: 'long', year: 'numeric', timeZone: 'UTC' });
  return {
    euros: (value: number) => euros.format(value),
    amount: (value: number) => amount.format(value),
    month: (yearAndMonth: string) => month.format(new Date(`${yearAndMonth}-01`)),
    rate: (value: number) => rate.format(value),
    number: (value: number) => number.format(value),
    km: (value: number) => `${number.format(value)} km`,
  };
}

/** Paper looks the same from every device, so it follows the language alone. */
export const PRINT_FORMAT = { en: formatsFor('en-GB'), es: formatsFor('es-ES') } satisfies Record<
  Language,
  unknown
>;

/** `2027-02-01` as `01/02/2027`. */
export const printDay = (day: string): string => day.split('-').reverse().join('/');

export function printInstant(at: Instant, timeZone: string): string {
  const { date, time } = wallClock(at, timeZone);
  return `${printDay(date)} ${time}`;
}

import type { Job } from '../jobs/model';

const PASSENGER_TRANSPORT_VAT_PERCENT = 10;
const ZONES_WITHOUT_VAT = ['Atlantic/Canary', 'Africa/Ceuta'];

/** The rate to assume where no tariff states one. The Canaries, Ceuta and Melilla have taxes of their own. */
export const usualVatPercent = (timeZone: string): number =>
  ZONES_WITHOUT_VAT.includes(timeZone) ? 0 : PASSENGER_TRANSPORT_VAT_PERCENT;

export const vatPercentOf = ({ tariff, timeZone }: Pick<Job, 'tariff' | 'timeZone'>): number =>
  tariff?.vatPercent ?? usualVatPercent(timeZone);

/** The part of a price that is not VAT. A refund rounds as its charge did, so the two cancel out. */
export function netCents(grossCents: number, vatPercent: number): number {
  const net = Math.round((Math.abs(grossCents) * 10_000) / (10_000 + Math.round(vatPercent * 100)));
  return grossCents < 0 ? 0 - net : net;
}

import { isDeepStrictEqual } from 'node:util';
import { blankTerms } from '@taxi/domain/billing/blank-terms';
import type { TariffTerms } from '@taxi/domain/billing/tariff';

export const PRICE_COLUMNS = [
  'dayRateEur',
  'nightRateEur',
  'startEur',
  'minimumEur',
  'waitingRateEur',
] as const;
export type Prices = Partial<Pick<TariffTerms, (typeof PRICE_COLUMNS)[number]>>;

/** The tariff in force with a row's prices. Undefined if they change nothing, or a first one has no price per km. */
export function repriced(
  inForce: TariffTerms | null | undefined,
  prices: Prices,
  timeZone: string,
): TariffTerms | undefined {
  if (!inForce && !prices.dayRateEur) return undefined;
  const before = inForce ?? blankTerms(timeZone);
  const terms = { ...before, ...prices };
  if (before.nightRateEur === before.dayRateEur) terms.nightRateEur = prices.nightRateEur ?? terms.dayRateEur;
  return isDeepStrictEqual(terms, inForce) ? undefined : terms;
}

import { z } from 'zod';
import { toCents, toEuros } from '../common/money';
import type { Job } from '../jobs/model';
import { type Measures, type PricedJob, quoteJob } from './fare';
import { isPaidByClient } from './split';

/** A difference is large when it passes both the amount and the share. */
const LARGE = { distance: { amount: 1, share: 0.1 }, fare: { amount: 1, share: 0.05 } };

export const Warning = z.enum([
  'distance_differs',
  'fare_differs',
  'price_differs',
  'over_cap',
  'far_from_route',
  'waiting_too_long',
  'large_tolls',
  'tolls_on_free_route',
  'overlaps',
  'written_afterwards',
  'late_report',
]);
export type Warning = z.infer<typeof Warning>;

type Cap = Pick<Job, 'capEur' | 'capKm'>;

export interface Declared extends Measures {
  fareEur: number;
  gpsKm: number | null;
}

const differs = (declared: number, expected: number | null, { amount, share }: typeof LARGE.fare) =>
  expected !== null &&
  Math.abs(toCents(declared) - toCents(expected)) > toCents(Math.max(amount, expected * share));

/** By how much the policy's caps are passed; null for a cap that holds or is not set. */
export function capExcess(
  { capEur, capKm }: Cap,
  { fareEur, distanceKm }: Pick<Declared, 'fareEur' | 'distanceKm'>,
) {
  return {
    eur:
      capEur !== null && !isPaidByClient({ capEur }) && fareEur > capEur
        ? toEuros(toCents(fareEur) - toCents(capEur))
        : null,
    km: capKm !== null && distanceKm > capKm ? Math.round((distanceKm - capKm) * 1000) / 1000 : null,
  };
}

/** Holds what the driver declared against the GPS, the agreed price and the policy's caps. */
export function checkCompletion(job: PricedJob & Cap & Pick<Job, 'fixedPriceEur'>, declared: Declared) {
  const quote = quoteJob(job, declared);
  const excess = capExcess(job, declared);
  const warnings: Warning[] = [];
  if (differs(declared.distanceKm, declared.gpsKm, LARGE.distance)) warnings.push('distance_differs');
  if (differs(declared.fareEur, quote?.fareEur ?? null, LARGE.fare)) warnings.push('fare_differs');
  if ((job.fixedPriceEur ?? declared.fareEur) !== declared.fareEur) warnings.push('price_differs');
  if (excess.eur !== null || excess.km !== null) warnings.push('over_cap');
  return { quote, excess, warnings };
}

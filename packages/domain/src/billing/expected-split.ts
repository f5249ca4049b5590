import type { Job } from '../jobs/model';
import { expectedFareEur, tripOf } from '../roads/quote';
import { type Split, splitFare } from './split';

/** What a job should come to, before its ride: its fixed price, or else the tariff's for its trip. */
export const expectedPriceEur = (job: Job): number | null =>
  job.fixedPriceEur ?? expectedFareEur(job, tripOf(job));

/** Null unless the client is expected to pay a part. */
export function expectedSplit(job: Job): Split | null {
  const fareEur = expectedPriceEur(job) ?? 0;
  const split = splitFare(job, { fareEur, distanceKm: tripOf(job).distanceKm });
  return split.clientEur > 0 ? split : null;
}

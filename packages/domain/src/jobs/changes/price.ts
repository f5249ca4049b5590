import type { Role } from '../../orgs/model';
import { estimateTrip } from '../../roads/trip';
import { type Job, placesOf } from '../model';

type Route = Parameters<typeof placesOf>[0];

/** Nobody else has agreed to the price yet, or there is no company to agree to it. */
export const isPriceOpen = (job: Pick<Job, 'status' | 'assistanceOrgId'>): boolean =>
  job.status === 'received' || job.assistanceOrgId === null;

/** A trip is another one once its length has changed by both of these. */
const ANOTHER_TRIP = { km: 1, share: 0.1 };

export function isAnotherTrip(before: Route, after: Route): boolean {
  const from = estimateTrip(placesOf(before)).distanceKm;
  const by = Math.abs(estimateTrip(placesOf(after)).distanceKm - from);
  return by > Math.max(ANOTHER_TRIP.km, from * ANOTHER_TRIP.share);
}

/**
 * When the company asks for another trip, it goes by the tariff until a new price is agreed.
 * A provider cannot leave an agreement by moving a pin: it offers another price instead.
 */
export const fixedPriceAfter = (job: Job, rerouted: Route, by: Role = 'operator'): number | null =>
  by === 'operator' && job.fixedPriceEur !== null && !isPriceOpen(job) && isAnotherTrip(job, rerouted)
    ? null
    : job.fixedPriceEur;

export const priceDetails = (job: Job, to: number | null) => ({
  changes: [{ field: 'fixedPriceEur', from: job.fixedPriceEur, to }],
});

import { estimateTrip } from '../../roads/trip';
import { type Job, placesOf } from '../model';

/** Nobody else has agreed to the price yet, or there is no company to agree to it. */
export const isPriceOpen = (job: Pick<Job, 'status' | 'assistanceOrgId'>): boolean =>
  job.status === 'received' || job.assistanceOrgId === null;

/** A trip is another one once its length has changed by both of these. */
const ANOTHER_TRIP = { km: 1, share: 0.1 };

/** An agreed price was for the trip as it stood. Another trip goes by the tariff until a new one is agreed. */
export function fixedPriceAfter(job: Job, rerouted: Parameters<typeof placesOf>[0]): number | null {
  if (job.fixedPriceEur === null || isPriceOpen(job)) return job.fixedPriceEur;
  const from = estimateTrip(placesOf(job)).distanceKm;
  const by = Math.abs(estimateTrip(placesOf(rerouted)).distanceKm - from);
  return by > Math.max(ANOTHER_TRIP.km, from * ANOTHER_TRIP.share) ? null : job.fixedPriceEur;
}

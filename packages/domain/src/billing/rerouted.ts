import { fixedPriceAfter } from '../jobs/changes/price';
import { destinationOf, type Job, pickupOf } from '../jobs/model';
import { destinationFields, isSameSpot } from '../jobs/stops';
import type { Role } from '../orgs/model';
import type { Trip } from '../roads/trip';
import { estimateBaseLegs } from './base-legs';

/** The job as it would be priced with other places. `quote` is the trip through them. */
export function reroutedJob(job: Job, places: Partial<Job>, quote: Trip, by?: Role): Job {
  const moved = { ...job, ...places };
  const ends = { pickup: pickupOf(moved), destination: destinationOf(moved) };
  const hasMoved =
    !isSameSpot(ends.pickup, pickupOf(job)) || !isSameSpot(ends.destination, destinationOf(job));
  const baseLegs =
    places.baseLegs ??
    (job.baseLegs && hasMoved
      ? estimateBaseLegs(job.tariff, { base: job.baseLegs.base, ...ends })
      : job.baseLegs);
  return { ...moved, quote, baseLegs, fixedPriceEur: fixedPriceAfter(job, moved, by) };
}

export const jobIfApproved = (job: Job, proposal: NonNullable<Job['proposedDest']>): Job =>
  reroutedJob(job, { ...destinationFields(proposal), baseLegs: proposal.baseLegs }, proposal.quote);

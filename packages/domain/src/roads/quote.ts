import { type PricedJob, quoteJob } from '../billing/fare';
import { type Job, placesOf } from '../jobs/model';
import { estimateTrip, type Trip } from './trip';

export type QuotedJob = Pick<Job, 'quote'> & Parameters<typeof placesOf>[0];

/** A job stored before quotes were kept has none, and gets the estimate. */
export const tripOf = (job: QuotedJob): Trip => job.quote ?? estimateTrip(placesOf(job));

/** The tariff's fare for the trip with no waiting, at the rate of its scheduled time. Null without a tariff. */
export const expectedFareEur = (
  job: Omit<PricedJob, 'boardedAt'> & Pick<Job, 'scheduledAt'>,
  { distanceKm }: Pick<Trip, 'distanceKm'>,
): number | null =>
  quoteJob({ ...job, fixedPriceEur: null, boardedAt: job.scheduledAt }, { distanceKm, waitingMin: 0 })
    ?.fareEur ?? null;

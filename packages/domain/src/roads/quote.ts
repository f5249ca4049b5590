import { bandAt, quoteAtBand } from '../billing/fare';
import { type Job, placesOf } from '../jobs/model';
import { estimateTrip, type Trip } from './trip';

export type QuotedJob = Pick<Job, 'quote'> & Parameters<typeof placesOf>[0];

/** A job stored before quotes were kept has none, and gets the estimate. */
export const tripOf = (job: QuotedJob): Trip => job.quote ?? estimateTrip(placesOf(job));

/** The fare for the trip with no waiting, at the rate of its scheduled time. Null without a tariff. */
export function expectedFareEur(
  { tariff, scheduledAt, timeZone }: Pick<Job, 'tariff' | 'scheduledAt' | 'timeZone'>,
  { distanceKm }: Pick<Trip, 'distanceKm'>,
): number | null {
  return (
    tariff &&
    quoteAtBand(tariff, bandAt(tariff, scheduledAt, timeZone), { distanceKm, waitingMin: 0 }).fareEur
  );
}

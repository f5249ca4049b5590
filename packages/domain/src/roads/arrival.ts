import { z } from 'zod';
import { Id, Timestamp } from '../common/fields';
import type { Point } from '../common/geo';
import { addMs, type Instant, later, MINUTE, msBetween } from '../common/time';
import { arrivalDueAt } from '../jobs/attention';
import { destinationOf, type Job, pickupOf } from '../jobs/model';
import { isBeforeArrival } from '../jobs/status';
import { stopsAhead } from '../jobs/stops';
import { type Trip, TripSource } from './trip';

/** Less than this is within the error of any forecast. */
const LATE_BY_MS = 5 * MINUTE;

export const Arrival = z.object({
  jobId: Id,
  to: z.enum(['pickup', 'destination']),
  at: Timestamp,
  distanceKm: z.number().describe('Still to drive.'),
  source: TripSource,
  willBeLate: z.boolean().describe('For the pickup: over five minutes after the promised or booked time.'),
});
export type Arrival = z.infer<typeof Arrival>;

/** The places that the taxi has to drive through to arrive. None without a driver, while it waits on site, and once it has ended. */
export function headingOf(job: Job): Point[] {
  if (job.status === 'passenger_on_board') return [...stopsAhead(job), destinationOf(job)];
  return job.driverId !== null && isBeforeArrival(job.status) ? [pickupOf(job)] : [];
}

/** `trip` runs from where the taxi was at `fixAt`. One that has not set off could leave now at the earliest. */
export function arrivalOf(job: Job, trip: Trip, fixAt: Instant, now: Instant): Arrival {
  const left = job.status === 'assigned' ? now : fixAt;
  const at = later(addMs(left, trip.durationMin * MINUTE), addMs(now, MINUTE));
  const isToPickup = isBeforeArrival(job.status);
  return {
    jobId: job.id,
    to: isToPickup ? 'pickup' : 'destination',
    at,
    distanceKm: trip.distanceKm,
    source: trip.source,
    willBeLate: isToPickup && msBetween(arrivalDueAt(job), at) > LATE_BY_MS,
  };
}

import { addMs, type Instant, MINUTE, msBetween, toInstant } from '../common/time';
import type { Job } from './model';
import { isFinal } from './status';

export const UNANSWERED_AFTER_MIN = 2;
/** A job wanted further ahead than this when it is ordered is a booking, not a call for now. */
export const BOOKING_NOTICE_MS = 60 * MINUTE;
export const DUE_SOON_MS = 30 * MINUTE;
/** How many times longer a booking may go unanswered than a call for now. */
const BOOKING_PATIENCE = 10;
/** How long a pickup "now" may take before it is late, when no time was promised. */
const UNPROMISED_ARRIVAL_MS = 30 * MINUTE;

export const isBooking = (job: Pick<Job, 'createdAt' | 'scheduledAt'>): boolean =>
  msBetween(job.createdAt, job.scheduledAt) > BOOKING_NOTICE_MS;

/** A booking that has its provider and is still over an hour away. Lists set these apart. */
export const isForLater = (job: Job, now: Instant): boolean =>
  (job.status === 'accepted' || job.status === 'assigned') &&
  msBetween(now, job.scheduledAt) > BOOKING_NOTICE_MS &&
  msBetween(now, arrivalDueAt(job)) > BOOKING_NOTICE_MS;

/** The job at the top of a list that does so. */
export const firstForNow = (jobs: Job[] | undefined, now: Instant): Job | undefined =>
  jobs?.find((job) => !isForLater(job, now)) ?? jobs?.[0];

export const dueSoonAt = (job: Pick<Job, 'scheduledAt'>): Instant => addMs(job.scheduledAt, -DUE_SOON_MS);

/** The taxi is late for the pickup after this. */
export const arrivalDueAt = (job: Pick<Job, 'promisedAt' | 'createdAt' | 'scheduledAt'>): Instant =>
  job.promisedAt ?? addMs(job.scheduledAt, isBooking(job) ? 0 : UNPROMISED_ARRIVAL_MS);

/** When a request has waited too long, given the minutes that a call for now may wait. */
export function unansweredAt(job: Pick<Job, 'createdAt' | 'scheduledAt'>, minutes: number): Instant {
  const wait = minutes * MINUTE;
  if (!isBooking(job)) return addMs(job.createdAt, wait);
  // A booking that has come close is as urgent as a call for now.
  return toInstant(
    Math.min(Date.parse(job.createdAt) + wait * BOOKING_PATIENCE, Date.parse(dueSoonAt(job)) + wait),
  );
}

export type Urgency =
  'needs_taxi' | 'cancel_requested' | 'no_show' | 'unanswered' | 'late' | 'due_without_driver';

/** Why a job needs someone now, or null. */
export function urgencyOf(job: Job, now: Instant): Urgency | null {
  if (isFinal(job.status)) return job.needsTaxi ? 'needs_taxi' : null;
  if (job.cancelRequestReason !== null) return 'cancel_requested';
  if (job.noShowAt !== null && job.status === 'on_site') return 'no_show';

  if (job.status === 'received') return now >= unansweredAt(job, UNANSWERED_AFTER_MIN) ? 'unanswered' : null;
  if (job.onSiteAt !== null) return null;

  const dueIn = msBetween(now, job.scheduledAt);
  if (now > arrivalDueAt(job)) return 'late';
  return job.driverId === null && dueIn <= DUE_SOON_MS ? 'due_without_driver' : null;
}

import { type Instant, MINUTE, msBetween } from '../common/time';
import type { Member, Vehicle } from '../orgs/model';
import type { Job } from './model';
import { isFinal, isHeld } from './status';

export const UNANSWERED_AFTER_MS = 2 * MINUTE;
/** A job wanted further ahead than this when it is ordered is a booking, not a call for now. */
export const BOOKING_NOTICE_MS = 60 * MINUTE;
export const DUE_SOON_MS = 30 * MINUTE;
const BOOKING_UNANSWERED_AFTER_MS = 15 * MINUTE;
/** How long a pickup "now" may take before it is late, when no time was promised. */
const UNPROMISED_ARRIVAL_MS = 30 * MINUTE;

export const isBooking = (job: Pick<Job, 'createdAt' | 'scheduledAt'>): boolean =>
  msBetween(job.createdAt, job.scheduledAt) > BOOKING_NOTICE_MS;

export type Urgency = 'cancel_requested' | 'no_show' | 'unanswered' | 'late' | 'due_without_driver';

/** Why a job needs someone now, or null. */
export function urgencyOf(job: Job, now: Instant): Urgency | null {
  if (isFinal(job.status)) return null;
  if (job.cancelRequestReason !== null) return 'cancel_requested';
  if (job.noShowAt !== null && job.status === 'on_site') return 'no_show';

  const dueIn = msBetween(now, job.scheduledAt);
  if (job.status === 'received') {
    const patience =
      isBooking(job) && dueIn > DUE_SOON_MS ? BOOKING_UNANSWERED_AFTER_MS : UNANSWERED_AFTER_MS;
    return msBetween(job.createdAt, now) >= patience ? 'unanswered' : null;
  }
  if (job.onSiteAt !== null) return null;

  const isLate = job.promisedAt
    ? now > job.promisedAt
    : -dueIn > (isBooking(job) ? 0 : UNPROMISED_ARRIVAL_MS);
  if (isLate) return 'late';
  return job.driverId === null && dueIn <= DUE_SOON_MS ? 'due_without_driver' : null;
}

/** Flags an open job whose driver or vehicle has been deactivated under it. */
export function strandedBy(job: Job, driver?: Member, vehicle?: Vehicle): 'driver' | 'vehicle' | null {
  if (!isHeld(job.status)) return null;
  if (driver && !(driver.active && driver.drives)) return 'driver';
  return vehicle && !vehicle.active ? 'vehicle' : null;
}

import { addMs, DAY, type Instant, later } from '../common/time';
import type { Job } from '../jobs/model';
import type { Actor } from '../orgs/access';

/** Long enough to print the route sheet, and for a phone that was off overnight to send its taps. */
export const LINK_OUTLIVES_JOB_MS = DAY;
/** A job that nobody ever closes must not keep its client on show for good. */
const LINK_OUTLIVES_SILENCE_MS = 7 * DAY;

/**
 * What a job's links can still do. A job that the company takes back is out of their sight at once, but its driver
 * may have ridden on out of coverage, and can still say so.
 */
export function linkReach(job: Job, now: Instant): 'job' | 'late_report' | 'nothing' {
  const expiry = job.closedAt
    ? addMs(job.closedAt, LINK_OUTLIVES_JOB_MS)
    : addMs(later(job.scheduledAt, job.updatedAt), LINK_OUTLIVES_SILENCE_MS);
  if (now >= expiry) return 'nothing';
  const isWithdrawn = job.cancelledBy === 'operator' || job.nextJobId !== null;
  if (!isWithdrawn || job.completion) return 'job';
  return job.driverId ? 'late_report' : 'nothing';
}

/** Whoever holds a link is the provider's office and its driver at once, for that job alone. */
export const linkActor = (job: Job, driverId: string | null): Actor & { id: string } => ({
  id: driverId ?? job.id,
  userId: null,
  orgId: job.providerOrgId,
  role: 'dispatcher',
  isAdmin: false,
  drives: true,
  displayName: (driverId && job.driverName) ?? job.providerName,
  linkedJobId: job.id,
});

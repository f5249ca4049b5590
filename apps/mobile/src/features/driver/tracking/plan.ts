import type { Job } from '@taxi/domain/jobs/model';
import { isRide } from '@taxi/domain/jobs/status';
import type { Member } from '@taxi/domain/orgs/model';

export interface Ride {
  jobId: string;
  /** Set once the passenger is on board: from then on the kilometres are measured. */
  boardedAt: string | null;
}

/** Why the position is followed. With no rides, the driver has chosen to share it between jobs. */
export interface TrackingPlan {
  rides: Ride[];
  /** Followed only to see that it can be: nothing is sent. */
  isTrial?: true;
}

/** What to follow the position for, or null when it must not be followed at all. */
export function trackingPlan(
  driver: Pick<Member, 'id' | 'onDuty'>,
  jobs: readonly Pick<Job, 'id' | 'driverId' | 'status' | 'boardedAt'>[],
  sharesBetweenJobs: boolean,
): TrackingPlan | null {
  if (!driver.onDuty) return null;
  const rides = jobs
    .filter((job) => job.driverId === driver.id && isRide(job.status))
    .map((job) => ({ jobId: job.id, boardedAt: job.boardedAt }));
  return rides.length > 0 || sharesBetweenJobs ? { rides } : null;
}

import type { JobFilter } from '@taxi/domain/api/jobs';
import { inListOrder } from '@taxi/domain/jobs/list-order';
import type { Job } from '@taxi/domain/jobs/model';
import { isInSight, stageOf } from '@taxi/domain/jobs/status';

/** The device holds every open job, so it can list them by itself, in the server's order. */
export function openView(jobs: Job[], { view, driverId }: JobFilter): Job[] {
  return jobs
    .filter((job) => {
      const stage = stageOf(job.status);
      return (view === 'open' ? isInSight(job) : stage === view) && (!driverId || job.driverId === driverId);
    })
    .sort(inListOrder(view ?? 'all'));
}

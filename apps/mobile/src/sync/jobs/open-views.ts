import type { JobFilter } from '@taxi/domain/api/jobs';
import type { Job } from '@taxi/domain/jobs/model';
import { isInSight, stageOf } from '@taxi/domain/jobs/status';

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

const newestFirst = (a: Job, b: Job) => compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id);

const driverlessFirst = (a: Job, b: Job) =>
  Number(a.driverId !== null) - Number(b.driverId !== null) ||
  compareText(a.scheduledAt, b.scheduledAt) ||
  compareText(a.id, b.id);

/** The device holds every open job, so it can list them by itself, in the server's order. */
export function openView(jobs: Job[], { view, driverId }: JobFilter): Job[] {
  return jobs
    .filter((job) => {
      const stage = stageOf(job.status);
      return (view === 'open' ? isInSight(job) : stage === view) && (!driverId || job.driverId === driverId);
    })
    .sort(view === 'active' ? driverlessFirst : newestFirst);
}

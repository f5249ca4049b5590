import type { JobFilter } from '@taxi/domain/api/jobs';
import { inListOrder } from '@taxi/domain/jobs/list-order';
import type { Job } from '@taxi/domain/jobs/model';
import { isInSight, stageOf } from '@taxi/domain/jobs/status';
import type { JobsById } from './job-store';

/** The device holds every open job, so it can list them by itself, in the server's order. */
export function openView(jobs: Job[], { view, driverId }: JobFilter): Job[] {
  return jobs
    .filter((job) => {
      const stage = stageOf(job.status);
      return (view === 'open' ? isInSight(job) : stage === view) && (!driverId || job.driverId === driverId);
    })
    .sort(inListOrder(view ?? 'all'));
}

// Any change makes a new map of jobs, so no view here can be out of date.
const viewsOf = new WeakMap<JobsById, Record<string, Job[]>>();

/** Sorts once for all who show a view, however often they redraw. */
export function sharedOpenView(jobs: JobsById, filter: JobFilter): Job[] {
  const views = viewsOf.get(jobs) ?? {};
  viewsOf.set(jobs, views);
  return (views[[filter.view, filter.driverId].join()] ??= openView([...jobs.values()], filter));
}

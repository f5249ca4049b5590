import type { Job } from '@taxi/domain/jobs/model';
import { isInSight } from '@taxi/domain/jobs/status';
import { createStore } from 'zustand/vanilla';

export type JobsById = ReadonlyMap<string, Job>;

/**
 * The one copy of each job, whether it came by a list, the socket or the answer to a write. A job
 * keeps its identity until its version changes, so that a change redraws only its own card.
 */
export function createJobStore(onChange?: (before: Job | undefined, after: Job | undefined) => void) {
  const state = createStore<{ jobs: JobsById }>(() => ({ jobs: new Map() }));
  const get = (id: string) => state.getState().jobs.get(id);

  // Kept after a job's removal too, so that a slow answer cannot bring it back.
  const lastNews = new Map<string, { version: number; tick: number }>();
  let ticks = 0;
  // Stored by an earlier app, a job may lack fields that the server's copy of the same version has.
  const restored = new WeakSet<Job>();
  const isSame = (known?: Job, job?: Job) =>
    known?.version === job?.version &&
    !(known && restored.has(known) && JSON.stringify(known) !== JSON.stringify(job));

  function write(changes: [id: string, job: Job | undefined][]) {
    const before = state.getState().jobs;
    const changed = changes.filter(([id, job]) => !isSame(before.get(id), job));
    for (const [id, job] of changes) {
      lastNews.set(id, { version: job?.version ?? lastNews.get(id)?.version ?? -1, tick: ++ticks });
    }
    if (changed.length === 0) return;
    const jobs = new Map(before);
    for (const [id, job] of changed) {
      if (job) jobs.set(id, job);
      else jobs.delete(id);
    }
    state.setState({ jobs });
  }

  function announce(id: string, job: Job | undefined) {
    const before = get(id);
    write([[id, job]]);
    if (before !== get(id)) onChange?.(before, job);
  }

  const isNewer = (job: Job) => job.version > (lastNews.get(job.id)?.version ?? -1);

  return {
    state,
    get,
    /** News of a change: the higher version wins. */
    hear(job: Job) {
      if (isNewer(job)) announce(job.id, job);
    },
    remove: (id: string) => announce(id, undefined),

    /**
     * Call before asking the server. Its answer then overrules all that was known before, even a higher
     * version (the server may have been restored from a backup), but not what was heard meanwhile.
     */
    beginRead() {
      const began = ticks;
      const isUntouched = (id: string) => (lastNews.get(id)?.tick ?? 0) <= began;
      const winners = (jobs: Job[]) =>
        jobs.filter((job) => isUntouched(job.id) || isNewer(job)).map((job): [string, Job] => [job.id, job]);
      return {
        found: (jobs: Job[]) => write(winners(jobs)),
        missing: (id: string) => isUntouched(id) && write([[id, undefined]]),
        /** An open job that is not among these has ended or gone to someone else. */
        foundAllOpen(jobs: Job[]) {
          const listed = new Set(jobs.map((job) => job.id));
          write(winners(jobs));
          for (const job of state.getState().jobs.values()) {
            if (isInSight(job) && !listed.has(job.id) && isUntouched(job.id)) announce(job.id, undefined);
          }
        },
      };
    },

    reset(jobs: Job[]) {
      lastNews.clear();
      state.setState({ jobs: new Map() });
      write(jobs.map((job) => [job.id, job]));
      for (const job of jobs) restored.add(job);
    },
  };
}

export type JobStore = ReturnType<typeof createJobStore>;

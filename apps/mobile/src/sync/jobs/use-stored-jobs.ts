import type { Job } from '@taxi/domain/jobs/model';
import { useState } from 'react';
import { useStore } from 'zustand';
import { jobStore } from './app-jobs';
import type { JobsById } from './job-store';

// zustand's `useShallow` does this too, but copies both lists into maps to compare them.
function keepingWhileSame() {
  let last: Job[] | undefined;
  return <Jobs extends Job[] | undefined>(jobs: Jobs) => {
    const isSame = jobs?.length === last?.length && jobs?.every((job, index) => job === last?.[index]);
    if (!isSame) last = jobs;
    return last as Jobs;
  };
}

/** Redraws only when the chosen jobs change. */
export function useStoredJobs<Jobs extends Job[] | undefined>(choose: (jobs: JobsById) => Jobs) {
  const [keep] = useState(keepingWhileSame);
  return useStore(jobStore.state, ({ jobs }) => keep(choose(jobs)));
}

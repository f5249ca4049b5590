import type { Job } from '@taxi/domain/jobs/model';
import { createContext, use } from 'react';
import type { useMyJobs } from '../use-my-jobs';

interface HeldJobs {
  query: ReturnType<typeof useMyJobs>;
  inHand: Job | undefined;
  choose: (jobId: string) => void;
}

/** Carries the jobs past the screen's frame, so that a step redraws only the parts that show them. */
export const HeldJobsContext = createContext<HeldJobs | null>(null);

export function useHeldJobs() {
  const held = use(HeldJobsContext);
  if (!held) throw new Error('This belongs inside My jobs.');
  return held;
}

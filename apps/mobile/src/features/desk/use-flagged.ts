import { useMemo } from 'react';
import type { DeskFacts } from '@taxi/domain/jobs/needs-attention';
import type { Arrival } from '@taxi/domain/roads/arrival';
import { useArrivals } from '@/parts/roads/queries';

const runningLate = (arrivals: Arrival[]) =>
  arrivals.filter(({ willBeLate }) => willBeLate).map(({ jobId }) => jobId);

/** The ids of the jobs that need attention for a reason that the job itself does not show. */
export function useFlagged(): DeskFacts['flagged'] {
  const willBeLate = useArrivals(runningLate);
  return useMemo(() => ({ will_be_late: willBeLate }), [willBeLate]);
}

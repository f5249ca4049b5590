import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Attention } from '@taxi/domain/jobs/needs-attention';

interface Desk {
  /** Most urgent first. Undefined until the open jobs are known. */
  rows: Attention[] | undefined;
  byJob: ReadonlyMap<string, Attention>;
  /** The jobs that need attention or have an alert waiting. */
  count: number;
}

/** Worked out once, by `DeskRuntime`, for the navigation, the lists and the map. */
export const useDesk = create<Desk>(() => ({ rows: undefined, byJob: new Map(), count: 0 }));

/** Redraws only when this job or its reason changes. */
export const useAttentionOn = (jobId: string) => useDesk(useShallow(({ byJob }) => byJob.get(jobId)));

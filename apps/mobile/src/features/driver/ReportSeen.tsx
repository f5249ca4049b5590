import { jobsApi } from '@taxi/domain/api/jobs';
import type { Job } from '@taxi/domain/jobs/model';
import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';
import { api } from '@/sync';
import { useInForeground } from '@/parts/use-in-foreground';

const ignoreResults = () => null;

/** Tells the server that these assignments have been before the driver's eyes, so nobody is alerted. */
export function ReportSeen({ jobs }: { jobs: readonly Job[] }) {
  // A tap's frame does not wait for it.
  return <Reports jobs={useDeferredValue(jobs)} />;
}

function Reports({ jobs }: { jobs: readonly Job[] }) {
  const isFocused = useIsFocused();
  const inForeground = useInForeground();
  // As queries, they are sent once for each assignment and tried again when the connection returns.
  useQueries({
    // Nobody reads the answers, so they redraw nothing.
    combine: ignoreResults,
    queries: jobs
      .filter(({ status }) => status === 'assigned')
      .map(({ id, assignedAt }) => ({
        queryKey: ['seen', id, assignedAt],
        queryFn: () => api(jobsApi.markSeen, { params: { id } }).then(() => true),
        enabled: isFocused && inForeground,
        staleTime: 'static' as const,
      })),
  });
  return null;
}

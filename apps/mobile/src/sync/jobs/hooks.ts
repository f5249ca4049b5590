import type { JobFilter } from '@taxi/domain/api/jobs';
import type { Job, JobDetail } from '@taxi/domain/jobs/model';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { usePendingOn } from '../queue/hooks';
import { withPendingActions, type TimelineEvent } from '@taxi/client/queue/overlay';
import { useMember } from '../session/hooks';
import { jobStore } from './app-jobs';
import { sharedOpenView } from './open-views';
import { isNarrowed, jobListQuery, openJobsQuery, timelineQuery } from './queries';
import { useStoredJobs } from './use-stored-jobs';

/** Jobs as the server has them, with this device's pending actions on top. */
export function useJobs(filter: JobFilter = {}) {
  const isOpenView = filter.view !== undefined && filter.view !== 'done' && !isNarrowed(filter);
  const open = useQuery({ ...openJobsQuery, enabled: isOpenView });
  const list = useInfiniteQuery({
    ...jobListQuery(filter),
    enabled: !isOpenView,
    // A search keeps its results on screen while the next letter's are on their way.
    placeholderData: isNarrowed(filter) ? keepPreviousData : undefined,
  });
  const member = useMember();

  const serverJobs = useStoredJobs((jobs) => {
    if (isOpenView) return open.data && sharedOpenView(jobs, filter);
    const ids = list.data?.pages.flatMap((page) => page.ids);
    return ids && [...new Set(ids)].flatMap((id) => jobs.get(id) ?? []);
  });
  const actions = usePendingOn(serverJobs);
  const data: Job[] | undefined = useMemo(() => {
    const jobs = serverJobs?.map((job) => withPendingActions(job, actions, member).job);
    // A pending completion takes its job off the open lists.
    return isOpenView ? jobs?.filter((job) => job.status !== 'completed') : jobs;
  }, [serverJobs, actions, member, isOpenView]);

  const query = isOpenView ? open : list;
  const hasMore = !isOpenView && list.hasNextPage;
  return {
    data,
    error: query.error,
    refetch: query.refetch,
    hasMore,
    loadMore: () => void (hasMore && list.fetchNextPage({ cancelRefetch: false })),
  };
}

/** The known jobs that pass a test. It redraws only when those change, so a row of a list can use it. */
export const useJobsWhere = (test: (job: Job) => boolean) =>
  useStoredJobs((jobs) => [...jobs.values()].filter(test));

export type ShownJobDetail = Omit<JobDetail, 'events'> & { events: TimelineEvent[] };

/** A job that is in any list shows at once, offline too. Its timeline follows. */
export function useJob(id: string) {
  const { data: timeline, error, refetch } = useQuery(timelineQuery(id));
  const serverJob = useStore(jobStore.state, ({ jobs }) => jobs.get(id));
  const member = useMember();
  const actions = usePendingOn([{ id }]);

  const data = useMemo((): ShownJobDetail | undefined => {
    if (!serverJob) return undefined;
    const { job, events, signature } = withPendingActions(serverJob, actions, member);
    return {
      ...job,
      events: [...(timeline?.events ?? []), ...events],
      signature: signature ?? timeline?.signature ?? null,
    };
  }, [serverJob, timeline, actions, member]);

  return { data, error, refetch, timeline: timeline ? 'loaded' : error ? 'failed' : 'loading' } as const;
}

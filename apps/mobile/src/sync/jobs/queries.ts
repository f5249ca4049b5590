import { jobsApi, type JobFilter } from '@taxi/domain/api/jobs';
import { MINUTE } from '@taxi/domain/common/time';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { KEPT_OFFLINE } from '../cache/query-client';
import { api } from '../device';
import { hasCode } from '@taxi/client/http/api-error';
import { readAllPages } from '../http/pages';
import { jobKeys, jobStore } from './app-jobs';

// The jobs themselves go to the job store. These queries keep only what it cannot know.

export const openJobsQuery = queryOptions({
  queryKey: jobKeys.open,
  meta: KEPT_OFFLINE,
  // The socket, or else polling, keeps it current.
  staleTime: Infinity,
  async queryFn({ signal }) {
    const read = jobStore.beginRead();
    read.foundAllOpen(
      await readAllPages((page) => api(jobsApi.list, { query: { view: 'open', ...page } }, { signal })),
    );
    return { isLoaded: true };
  },
});

export const isNarrowed = ({ q, from, to, with: other }: JobFilter) => Boolean(q || from || to || other);

export const jobListQuery = (filter: JobFilter) =>
  infiniteQueryOptions({
    queryKey: [...jobKeys.lists, filter],
    ...(isNarrowed(filter) ? { gcTime: MINUTE } : { meta: KEPT_OFFLINE }),
    initialPageParam: null as string | null,
    async queryFn({ pageParam, signal }) {
      const read = jobStore.beginRead();
      const query = { ...filter, cursor: pageParam ?? undefined };
      const { items, nextCursor } = await api(jobsApi.list, { query }, { signal });
      read.found(items);
      return { ids: items.map((job) => job.id), nextCursor };
    },
    getNextPageParam: (page) => page.nextCursor,
  });

export const timelineQuery = (id: string) =>
  queryOptions({
    queryKey: jobKeys.timeline(id),
    meta: KEPT_OFFLINE,
    gcTime: 60 * MINUTE,
    async queryFn({ signal }) {
      const read = jobStore.beginRead();
      try {
        const { events, signature, ...job } = await api(jobsApi.get, { params: { id } }, { signal });
        read.found([job]);
        return { events, signature };
      } catch (error) {
        if (hasCode(error, 'not_found')) read.missing(id);
        throw error;
      }
    },
  });

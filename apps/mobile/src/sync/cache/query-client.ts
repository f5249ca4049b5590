import { DAY, SECOND } from '@taxi/domain/common/time';
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { isRefusal } from '@taxi/client/http/api-error';

const RETRY_INTERVAL_MS = 20 * SECOND;

/** As a query's `meta`: its data is stored on the device, and shown when the app starts offline. */
export const KEPT_OFFLINE = { keptOffline: true };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The browser's idea of being online is not asked. A query says at once that it failed, and tries again later.
      networkMode: 'always',
      retry: false,
      refetchInterval: ({ state: { error } }) => (error && !isRefusal(error) ? RETRY_INTERVAL_MS : false),
      refetchOnWindowFocus: false,
      gcTime: DAY,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Invalidating alone would settle for a first fetch that is under way, and may predate the change. */
export async function refetchAfterChange(queryKey: QueryKey) {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

/** For a change that may have been missed. A first fetch is not held up: it ends, shows, and is made again. */
export async function refetchInCase(isConcerned: (query: Query) => boolean) {
  const firstFetches = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: (query) => isConcerned(query) && query.state.data === undefined,
  });
  await Promise.all([
    queryClient.invalidateQueries({ predicate: isConcerned }),
    ...firstFetches.map(async ({ promise, queryKey }) => {
      await Promise.allSettled([promise]);
      await queryClient.invalidateQueries({ queryKey, exact: true });
    }),
  ]);
}

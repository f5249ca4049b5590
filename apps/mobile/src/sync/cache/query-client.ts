import { DAY } from '@taxi/domain/common/time';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

/** As a query's `meta`: its data is stored on the device, and shown when the app starts offline. */
export const KEPT_OFFLINE = { keptOffline: true };

export const queryClient = new QueryClient({
  defaultOptions: {
    // The browser's idea of being online is not asked: a query fails fast, and runs again on reconnection.
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: DAY },
    mutations: { networkMode: 'always' },
  },
});

/** Invalidating alone would settle for a first fetch that is under way, and may predate the change. */
export async function refetchAfterChange(queryKey: QueryKey) {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

import { DAY, SECOND } from '@taxi/domain/common/time';
import { Job } from '@taxi/domain/jobs/model';
import { isInSight } from '@taxi/domain/jobs/status';
import {
  dehydrateQuery,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { z } from 'zod';
import type { DeviceStorage } from '@taxi/client/storage/types';
import { version as appVersion } from '../../../package.json';
import { jobKeys } from '../jobs/app-jobs';
import type { JobStore } from '../jobs/job-store';
import { readJson } from '@taxi/client/parse-json';

const SAVE_INTERVAL_MS = SECOND;
const ENDED_JOBS_KEPT = 100;

const Snapshot = z.object({
  scope: z.string(),
  appVersion: z.string(),
  jobs: z.array(Job),
  queries: z.array(z.custom<DehydratedState['queries'][number]>()),
});

interface Dependencies {
  storage: DeviceStorage;
  queryClient: QueryClient;
  jobStore: JobStore;
  userId: string;
  /** Whose view of the data this is. A snapshot of any other is ignored. */
  scope: string;
}

function jobsWorthKeeping(jobStore: JobStore) {
  const jobs = [...jobStore.state.getState().jobs.values()];
  const ended = jobs.filter((job) => !isInSight(job)).sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
  return [...jobs.filter(isInSight), ...ended.slice(0, ENDED_JOBS_KEPT)];
}

function queriesWorthKeeping(queryClient: QueryClient) {
  // Without an age limit, the timeline of every job ever opened would pass from one start to the next.
  const isInUse = (query: Query) => query.isActive() || Date.now() - query.state.dataUpdatedAt < DAY;
  return queryClient
    .getQueryCache()
    .getAll()
    .filter((query) => query.meta?.keptOffline === true && query.state.data !== undefined && isInUse(query));
}

function withLastGoodData(query: Query) {
  const stored = dehydrateQuery(query);
  // A refetch that failed offline leaves the last good data, which is what the next start needs.
  const good = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  return { ...stored, state: { ...stored.state, ...good } };
}

// Neither a job nor a query's state is changed in place, so a save encodes only what is new since the last.
const encoded = new WeakMap<object, string>();

function encodeOnce(source: object, contents = () => source) {
  const text = encoded.get(source) ?? JSON.stringify(contents());
  encoded.set(source, text);
  return text;
}

function encodeSnapshot({ scope, jobStore, queryClient }: Dependencies) {
  const jobs = jobsWorthKeeping(jobStore).map((job) => encodeOnce(job));
  const queries = queriesWorthKeeping(queryClient).map((query) =>
    encodeOnce(query.state, () => withLastGoodData(query)),
  );
  return `{"scope":${JSON.stringify(scope)},"appVersion":"${appVersion}","jobs":[${jobs.join()}],"queries":[${queries.join()}]}`;
}

/** Fills the caches from the device, and from then on stores them as they change. */
export async function openStoredCache(dependencies: Dependencies) {
  const { storage, queryClient, jobStore, userId, scope } = dependencies;
  const key = `cache:${userId}`;
  const snapshot = readJson(Snapshot, await storage.getItem(key));
  if (snapshot?.scope === scope) {
    jobStore.reset(snapshot.jobs);
    // Another version's queries hold answers in shapes that no schema here vouches for.
    const queries = snapshot.queries.filter(
      ({ queryKey }) => snapshot.appVersion === appVersion || queryKey.join() === jobKeys.open.join(),
    );
    hydrate(queryClient, { queries });
  }

  let isOpen = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let savedAt = -Infinity;

  async function save() {
    savedAt = performance.now();
    clearTimeout(timer);
    timer = undefined;
    if (!isOpen) return;
    // A full disk costs the next offline start its data, but must not hold up the queue.
    await storage.setItem(key, encodeSnapshot(dependencies)).catch(console.warn);
  }

  function saveSoon() {
    timer ??= setTimeout(() => void save(), Math.max(0, savedAt + SAVE_INTERVAL_MS - performance.now()));
  }

  const unsubscribers = [
    jobStore.state.subscribe(saveSoon),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success' && event.query.meta?.keptOffline)
        saveSoon();
    }),
  ];

  return {
    save,
    /** Passengers' details don't stay on a device after its user has left. */
    async closeAndErase() {
      isOpen = false;
      clearTimeout(timer);
      for (const unsubscribe of unsubscribers) unsubscribe();
      queryClient.clear();
      jobStore.reset([]);
      await storage.removeItem(key);
    },
  };
}

import { jobsApi } from '@taxi/domain/api/jobs';
import { canSeeJob, sideOf } from '@taxi/domain/jobs/visibility';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { jobPageJson } from '../../core/jobs/json';
import { cursorAfter, findJobs, type Listed } from './list';

const KEPT_BYTES = 16_000_000;

const isSame = (a: Listed[], b: Listed[]) =>
  a.length === b.length && a.every(({ id, version }, at) => b[at]?.version === version && b[at].id === id);

/** The database names the jobs and their versions every time. While it names the same ones, the page is the same. */
export function registerList(context: Context): void {
  const { api, bus, jobs } = context;
  const lastPages = new LRUCache<string, { listed: Listed[]; json: Buffer }>({
    maxSize: KEPT_BYTES,
    max: 10_000,
    sizeCalculation: ({ json }) => json.buffer.byteLength,
  });
  bus.on('gap', () => lastPages.clear());

  api.handle(jobsApi.list, async ({ actor, query }) => {
    const listed = await findJobs(context, actor, query);
    const key = `${actor.role === 'driver' ? actor.id : actor.orgId} ${query.view ?? 'all'} ${query.limit}`;
    const lastPage = lastPages.get(key);
    if (lastPage && isSame(lastPage.listed, listed)) return lastPage.json;

    const items = await jobs.atLeast(listed.slice(0, query.limit));
    const last = listed.length > query.limit ? items.at(-1) : undefined;
    // A job may have been reassigned since it was listed.
    const visible = items.filter((job) => canSeeJob(actor, job));
    const json = jobPageJson(sideOf(actor), visible, last ? cursorAfter(last, query) : null);
    lastPages.set(key, { listed, json });
    return json;
  });
}

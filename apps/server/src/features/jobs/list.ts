import type { Page, PageQuery } from '@taxi/domain/api/endpoint';
import type { JobFilter } from '@taxi/domain/api/jobs';
import { Id, Timestamp } from '@taxi/domain/common/fields';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { queryWords } from '@taxi/domain/jobs/search';
import { canSeeJob, partyFields } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { CompiledQuery } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { snakeCase } from '../../db/columns';
import { readCursor, writeCursor } from '../../db/paging';
import { searchQuery, tellingWords } from './search';

const ORDERS = {
  newest: { keys: ['created_at', 'id'], direction: 'desc', position: z.tuple([Timestamp, Id]) },
  lastEnded: { keys: ['closed_at', 'id'], direction: 'desc', position: z.tuple([Timestamp, Id]) },
  driverlessThenSoonest: {
    keys: ['(driver_id is not null)', 'scheduled_at', 'id'],
    direction: 'asc',
    position: z.tuple([z.boolean(), Timestamp, Id]),
  },
} as const;

const VIEWS = {
  all: { where: 'true', ...ORDERS.newest },
  open: { where: `(stage = 'incoming' or stage = 'active')`, ...ORDERS.newest },
  incoming: { where: `stage = 'incoming'`, ...ORDERS.newest },
  active: { where: `stage = 'active'`, ...ORDERS.driverlessThenSoonest },
  done: { where: `stage = 'done'`, ...ORDERS.lastEnded },
};

/** Two sizes of page keep the statements few and their plans reusable. */
const rowsToRead = (limit: number) => (limit <= 50 ? 51 : 501);
// A common word fills its page by walking down the list, however long the history, where the index would
// name every match in it. A sample of the first jobs tells common from rare.
const SAMPLED_JOBS = 600;
const COMMON_HITS = 6;
const MAX_WALKED_JOBS = 12_000;
const ID_LENGTH = 36;

function conditions(actor: Actor, filter: JobFilter & PageQuery) {
  const view = VIEWS[filter.view ?? 'all'];
  const values: unknown[] = [];
  const bind = (value: unknown) => `$${values.push(value)}`;
  const { own, other } = partyFields(actor);

  const where = [
    actor.role === 'driver' ? `driver_id = ${bind(actor.id)}` : `${snakeCase(own)} = ${bind(actor.orgId)}`,
    view.where,
  ];
  if (filter.driverId) where.push(`driver_id = ${bind(filter.driverId)}`);
  if (filter.with) where.push(`${snakeCase(other)} = ${bind(filter.with)}`);
  if (filter.from) where.push(`scheduled_at >= ${bind(filter.from)}`);
  if (filter.to) where.push(`scheduled_at < ${bind(filter.to)}`);
  if (filter.cursor) {
    const position = readCursor<unknown[]>(view.position, filter.cursor).map(bind);
    where.push(`(${view.keys.join()}) ${view.direction === 'asc' ? '>' : '<'} (${position.join()})`);
  }
  const orderBy = view.keys.map((key) => `${key} ${view.direction}`).join();
  return { view, values, where: where.join(' and '), orderBy };
}

/** The database names the jobs and their versions; the jobs themselves mostly come from memory. */
export async function listJobs(
  { db, jobs }: Pick<Context, 'db' | 'jobs'>,
  actor: Actor,
  filter: JobFilter & PageQuery,
): Promise<Page<JobRecord>> {
  const { view, values, where, orderBy } = conditions(actor, filter);
  const ordered = (limit: number) => `order by ${orderBy} limit ${limit}`;
  const page = ordered(rowsToRead(filter.limit));

  // The best way through the history depends on a filter's values, so such a list is planned afresh.
  const isFiltered = Boolean(filter.from ?? filter.to ?? filter.with ?? filter.driverId);

  async function versionsFrom(source: string, parameters: unknown[]) {
    const text = `select array_to_string(array(select id::text || version::text from ${source}), ' ') as list`;
    const [row] = isFiltered
      ? (await db.sql.executeQuery<{ list: string }>(CompiledQuery.raw(text, parameters))).rows
      : await db.prepared<{ list: string }>(text, parameters);
    const entries = row?.list ? row.list.split(' ') : [];
    return entries.map((entry) => ({
      id: entry.slice(0, ID_LENGTH),
      version: Number(entry.slice(ID_LENGTH)),
    }));
  }

  async function search(text: string) {
    const words = queryWords(text);
    if (words.length === 0) return [];
    const parameters = [...values, searchQuery(actor.orgId, words)];
    const matches = `terms @@ $${parameters.length}::tsquery`;

    const walk = (count: number) => {
      const firstJobs = `select id, version, driver_id, created_at, scheduled_at, closed_at from jobs
        where ${where} ${ordered(count)}`;
      return versionsFrom(
        `(${firstJobs}) jobs where (select ${matches} from job_search where job_id = id) ${page}`,
        parameters,
      );
    };
    let early = await walk(SAMPLED_JOBS);
    if (early.length >= COMMON_HITS && early.length <= filter.limit) early = await walk(MAX_WALKED_JOBS);
    if (early.length > filter.limit) return early;

    // `offset 0` fixes the order of work: the index first, then only the jobs that it names.
    const hits = `select job_id, terms from job_search where terms @@ $${parameters.length + 1}::tsquery offset 0`;
    return versionsFrom(
      `(${hits}) hits, lateral (select * from jobs where id = job_id offset 0) jobs where ${matches} and ${where} ${page}`,
      [...parameters, searchQuery(actor.orgId, tellingWords(words))],
    );
  }

  const listed = await (filter.q ? search(filter.q) : versionsFrom(`jobs where ${where} ${page}`, values));
  const items = await jobs.atLeast(listed.slice(0, filter.limit));
  const last = listed.length > filter.limit ? items.at(-1) : undefined;
  // A job may have been reassigned since it was listed.
  return {
    items: items.filter((job) => canSeeJob(actor, job)),
    nextCursor: last ? writeCursor(positionOf(last, view.keys)) : null,
  };
}

function positionOf(job: JobRecord, keys: readonly string[]): unknown[] {
  const values: Record<string, unknown> = {
    id: job.id,
    created_at: job.createdAt,
    closed_at: job.closedAt,
    scheduled_at: job.scheduledAt,
    '(driver_id is not null)': job.driverId !== null,
  };
  return keys.map((key) => values[key]);
}

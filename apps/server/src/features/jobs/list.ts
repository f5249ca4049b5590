import type { PageQuery } from '@taxi/domain/api/endpoint';
import type { JobFilter } from '@taxi/domain/api/jobs';
import { Id, Timestamp } from '@taxi/domain/common/fields';
import { LIST_ORDERS, type ListView, placeInList, type SortKey } from '@taxi/domain/jobs/list-order';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { queryWords } from '@taxi/domain/jobs/search';
import { partyFields } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { CompiledQuery } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { snakeCase } from '../../db/columns';
import { readCursor, writeCursor } from '../../db/paging';
import { searchQuery, tellingWords } from './search';

const SORT_KEYS: Record<SortKey, { sql: string; inCursor: z.ZodType }> = {
  createdAt: { sql: 'created_at', inCursor: Timestamp },
  closedAt: { sql: 'closed_at', inCursor: Timestamp },
  scheduledAt: { sql: 'scheduled_at', inCursor: Timestamp },
  hasDriver: { sql: '(driver_id is not null)', inCursor: z.boolean() },
  id: { sql: 'id', inCursor: Id },
};

function orderOf(view: ListView) {
  const { keys, direction } = LIST_ORDERS[view];
  const position = z.tuple(keys.map((key) => SORT_KEYS[key].inCursor) as [z.ZodType]);
  return { keys: keys.map((key) => SORT_KEYS[key].sql), direction, position };
}

const VIEWS = {
  all: { where: 'true', ...orderOf('all') },
  open: { where: `(stage = 'incoming' or stage = 'active')`, ...orderOf('open') },
  incoming: { where: `stage = 'incoming'`, ...orderOf('incoming') },
  active: { where: `stage = 'active'`, ...orderOf('active') },
  done: { where: `stage = 'done'`, ...orderOf('done') },
};
const IN_OPERATORS_SIGHT = `(stage <> 'done' or needs_taxi)`;

/** Two sizes of page keep the statements few and their plans reusable. */
const rowsToRead = (limit: number) => (limit <= 50 ? 51 : 501);
// A search walks down the list, which is quick for a common word or a short list, and asks the index for a rare
// word. Each statement looks at no more jobs than this, so none holds up the embedded database.
const FIRST_WALK = 600;
const LATER_WALKS = 2500;
const MOST_HITS = 2000;
const FIND_HITS = `select job_id as id from job_search where terms @@ $1::tsquery limit ${MOST_HITS + 1}`;
const ID_LENGTH = 36;

function conditions(actor: Actor, filter: JobFilter & PageQuery) {
  const view = VIEWS[filter.view ?? 'all'];
  const values: unknown[] = [];
  const bind = (value: unknown) => `$${values.push(value)}`;
  const { own, other } = partyFields(actor);

  const where = [
    actor.role === 'driver' ? `driver_id = ${bind(actor.id)}` : `${snakeCase(own)} = ${bind(actor.orgId)}`,
    filter.view === 'open' && actor.role === 'operator' ? IN_OPERATORS_SIGHT : view.where,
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
  const page = `order by ${orderBy} limit ${rowsToRead(filter.limit)}`;
  return { values, where: where.join(' and '), orderBy, page };
}

type Dependencies = Pick<Context, 'db' | 'jobs'>;
export type Listed = { id: string; version: number };

/** One statement, which gives the jobs that each source names. */
async function versionsFrom({ db }: Dependencies, filter: JobFilter, sources: string[], values: unknown[]) {
  const lists = sources.map(
    (source) => `array_to_string(array(select id::text || version::text from ${source}), ' ')`,
  );
  const text = `select ${lists.join(` || ',' || `)} as lists`;
  // The best way through the history depends on a filter's values, so such a list is planned afresh.
  const isFiltered = Boolean(filter.from ?? filter.to ?? filter.with ?? filter.driverId);
  const [row] = isFiltered
    ? (await db.sql.executeQuery<{ lists: string }>(CompiledQuery.raw(text, values))).rows
    : await db.prepared<{ lists: string }>(text, values);
  const parse = (entry: string): Listed => ({
    id: entry.slice(0, ID_LENGTH),
    version: Number(entry.slice(ID_LENGTH)),
  });
  return (row?.lists ?? '').split(',').map((list) => (list ? list.split(' ').map(parse) : []));
}

async function listAll(dependencies: Dependencies, actor: Actor, filter: JobFilter & PageQuery) {
  const { values, where, page } = conditions(actor, filter);
  const [listed = []] = await versionsFrom(dependencies, filter, [`jobs where ${where} ${page}`], values);
  return listed;
}

async function search(
  dependencies: Dependencies,
  actor: Actor,
  filter: JobFilter & PageQuery,
  words: string[],
) {
  if (words.length === 0) return [];
  const query = searchQuery(actor.orgId, words);
  const matches = (parameter: number) =>
    `(select terms @@ $${parameter}::tsquery from job_search where job_id = id)`;

  /** Gives the matches among the next jobs, and the last of those jobs unless the list ended there. */
  async function walk(count: number, cursor: string | undefined) {
    const { values, where, orderBy, page } = conditions(actor, { ...filter, cursor });
    const next = `jobs where ${where} order by ${orderBy}`;
    const stretch = `(select id, version, driver_id, created_at, scheduled_at, closed_at from ${next} limit ${count}) jobs`;
    const sources = [
      `${stretch} where ${matches(values.length + 1)} ${page}`,
      `${next} limit 1 offset ${count - 1}`,
    ];
    const [found = [], last = []] = await versionsFrom(dependencies, filter, sources, [...values, query]);
    return { found, last };
  }

  /** Undefined if the words are too common for that. */
  async function askIndex() {
    const hits = await dependencies.db.prepared<{ id: string }>(FIND_HITS, [
      searchQuery(actor.orgId, tellingWords(words)),
    ]);
    if (hits.length > MOST_HITS) return undefined;
    if (hits.length === 0) return [];
    const { values, where, page } = conditions(actor, filter);
    // `offset 0` fixes the order of work: only the jobs that the index has named are read.
    const named = `unnest($${values.length + 2}::uuid[]) hit, lateral (select * from jobs where id = hit offset 0) jobs`;
    const source = `${named} where ${where} and ${matches(values.length + 1)} ${page}`;
    return (
      await versionsFrom(dependencies, filter, [source], [...values, query, hits.map(({ id }) => id)])
    )[0];
  }

  let { found, last } = await walk(FIRST_WALK, filter.cursor);
  const isDone = () => found.length > filter.limit || last.length === 0;
  const indexed = isDone() ? undefined : await askIndex();
  if (indexed) return indexed;
  while (!isDone()) {
    const [reached] = await dependencies.jobs.atLeast(last);
    const next = await walk(LATER_WALKS, reached && cursorAfter(reached, filter));
    [found, last] = [[...found, ...next.found], next.last];
  }
  return found;
}

/** The jobs of a page with their versions, and at least one more if there is another page. */
export const findJobs = (
  dependencies: Dependencies,
  actor: Actor,
  filter: JobFilter & PageQuery,
): Promise<Listed[]> =>
  filter.q ? search(dependencies, actor, filter, queryWords(filter.q)) : listAll(dependencies, actor, filter);

export const cursorAfter = (job: JobRecord, { view }: JobFilter) =>
  writeCursor(placeInList(view ?? 'all', job));

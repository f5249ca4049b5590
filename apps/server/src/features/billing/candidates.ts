import { MAX_STATEMENT_LINES } from '@taxi/domain/api/billing';
import { addMonths, type Month } from '@taxi/domain/billing/month';
import { Refusal } from '@taxi/domain/common/refusals';
import { addMs, DAY, type Instant } from '@taxi/domain/common/time';
import { type RawBuilder, sql } from 'kysely';
import type { Executor } from '../../db/database';
import { SETTLED_AFTER_MS } from './charge-indexes';
import { indexRanges } from './index-ranges';
import { ofDriver, ofOwner, ofPayer, type Scope } from './scope';

// Nothing here knows what is billed. It only narrows down the jobs that the ledger is asked about, by two facts:
// a charge is dated no earlier than its job's creation, and no later than its job's last change.

export interface MonthRange {
  from: Month;
  to: Month;
}

/** More than any time zone's offset, any instance's clock error and any transaction's length. */
export const SLACK_MS = DAY;

/** Subqueries named `jobs`, which between them hold, once each, the ended jobs that changed since `since`. */
export async function* endedJobs(executor: Executor, scope: Scope, since: Instant, createdBefore: Instant) {
  const after = addMs(since, -SETTLED_AFTER_MS);
  const isChosen = sql`${ofPayer(scope)} and ${ofDriver(scope)} and created_at < ${createdBefore}`;
  yield sql`(
    select jobs.* from late_charges cross join lateral (select * from jobs where id = job_id offset 0) as jobs
    where at >= ${since} and closed_at <= ${after} and ${ofOwner(scope)} and ${isChosen}
  ) as jobs`;
  const where = sql`${ofOwner(scope)} and stage = 'done'`;
  for await (const jobs of indexRanges(executor, { table: 'jobs', where, column: 'closed_at', after })) {
    const changed = sql`(updated_at >= ${since} or id in (select job_id from late_charges where at >= ${since}))`;
    yield sql`(select * from ${jobs} where ${isChosen} and ${changed}) as jobs`;
  }
}

/** The last closing of each provider in the scope that has closed a month. */
export async function loadClosings(executor: Executor, { providerOrgId, payerIds }: Scope) {
  const providers = providerOrgId
    ? sql`${providerOrgId}`
    : sql`select provider_org_id from provider_links where assistance_org_id = ${payerIds?.[0]}`;
  return executor.sql
    .selectFrom('closedMonths')
    .select(['providerOrgId', 'closedThrough', 'closedAt'])
    .where(sql<boolean>`provider_org_id in (${providers})`)
    .execute();
}

/**
 * Every job that may have an entry in these months: those with a stored one, those that may be dated in an
 * open month, and those that changed since the provider last closed.
 */
export async function findCandidates(executor: Executor, scope: Scope, { from, to }: MonthRange) {
  const ids = new Set<string>();
  async function add(column: string, rows: RawBuilder<unknown>) {
    const query = sql<{
      ids: string | null;
    }>`select string_agg(${sql.id(column)}::text, ',') as ids from ${rows}`;
    for (const id of (await query.execute(executor.sql)).rows[0]?.ids?.split(',') ?? []) ids.add(id);
    if (ids.size <= MAX_STATEMENT_LINES) return;
    const detail = `At most ${MAX_STATEMENT_LINES} jobs are read at once: choose one organisation, or an earlier month.`;
    throw new Refusal('too_large', { detail });
  }

  // Jobs before entries, so that a month that closes meanwhile is found through one or the other.
  const closings = await loadClosings(executor, scope);
  const closed = closings.filter(({ closedThrough }) => closedThrough >= to).map((one) => one.providerOrgId);
  if (!closed.includes(scope.providerOrgId ?? '')) {
    const carriedSince = closings
      .filter(({ closedThrough }) => closedThrough >= addMonths(from, -1) && closedThrough < to)
      .map(({ closedAt }) => closedAt);
    const [earliest = ''] = [`${from}-01`, ...carriedSince].sort();
    const end = addMs(`${addMonths(to, 1)}-01`, SLACK_MS);
    for await (const jobs of endedJobs(executor, scope, addMs(earliest, -SLACK_MS), end))
      await add('id', sql`${jobs} where provider_org_id <> all(${closed})`);
  }

  // A range of months is read only to close them, and open months store little.
  const months = from === to ? sql`month = ${to}` : sql`month between ${from} and ${to}`;
  const stored = {
    table: 'statement_entries',
    where: sql`${ofOwner(scope)} and ${months}`,
    column: 'job_id',
  };
  const isDrivers = sql`(select ${ofDriver(scope)} from jobs where id = job_id)`;
  for await (const entries of indexRanges(executor, stored))
    await add(
      'job_id',
      sql`${entries} where ${ofPayer(scope)} ${scope.driverId ? sql`and ${isDrivers}` : sql``}`,
    );
  return [...ids];
}

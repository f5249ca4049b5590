import type { Entry } from '@taxi/domain/billing/ledger';
import { addMonths, type Month } from '@taxi/domain/billing/month';
import type { BilledJob, Review } from '@taxi/domain/billing/statement';
import { DAY, toInstant } from '@taxi/domain/common/time';
import { COMPLETION_EDIT_WINDOW_MS } from '@taxi/domain/jobs/actions';
import { CompiledQuery, sql } from 'kysely';
import { snakeCase } from '../../db/columns';
import type { Executor, Transaction } from '../../db/database';
import { inScope, type Scope } from './scope';

export interface MonthRange {
  from: Month;
  to: Month;
}

/** More than any time zone's offset, any instance's clock error and any transaction's length. */
const SLACK_MS = DAY;

const interval = (ms: number) => sql`${ms}::float8 * interval '1 millisecond'`;

/** For `jobs left join completions`: whether a job is charged for, and when. */
export const IS_BILLED = sql`jobs.stage = 'done' and (jobs.status = 'completed' or jobs.cancel_charge_eur > 0)`;
export const BILLED_AT = sql`coalesce(completions.dropoff_at, jobs.status_at)`;

/**
 * Every job that may have an entry in these months, roughly in order of time: those with a stored one,
 * those dated in an open month, and those that changed since the provider last closed. The ledger decides.
 */
export async function findCandidates(
  executor: Executor,
  scope: Scope,
  { from, to }: MonthRange,
  limit: number,
) {
  const start = toInstant(Date.parse(`${from}-01`) - SLACK_MS);
  const end = toInstant(Date.parse(`${addMonths(to, 1)}-01`) + SLACK_MS);
  const { rows } = await sql<{ ids: string | null }>`
    with candidates (id, at) as (
      select job_id, at from statement_entries
      where ${inScope('statement_entries', scope)} and month between ${from} and ${to}
      union all
      select jobs.id, ${BILLED_AT} from jobs left join completions on completions.job_id = jobs.id
      where ${inScope('jobs', scope)} and ${IS_BILLED}
        and jobs.closed_at >= ${start} and jobs.created_at < ${end} and ${BILLED_AT} between ${start} and ${end}
        and not exists (
          select from closed_months where provider_org_id = jobs.provider_org_id and closed_through >= ${to}
        )
      union all
      select jobs.id, jobs.status_at from closed_months join jobs using (provider_org_id)
      where ${inScope('jobs', scope)} and ${IS_BILLED}
        and closed_through >= ${addMonths(from, -1)} and closed_through < ${to}
        and jobs.updated_at >= closed_months.closed_at - ${interval(SLACK_MS)}
        and jobs.closed_at >= closed_months.closed_at - ${interval(COMPLETION_EDIT_WINDOW_MS + SLACK_MS)}
    )
    select string_agg(id::text, ',') as ids
    from (select id from candidates group by id order by min(at) limit ${limit}) as ordered`.execute(
    executor.sql,
  );
  return rows[0]?.ids?.split(',') ?? [];
}

/** A job with all that is stored about its billing, as of one instant. */
export interface Ledger {
  job: BilledJob;
  closedThrough: Month | null;
  stored: Entry[];
  reviews: (Review & { entryId: string })[];
}

const JOB_FIELDS = [
  'id',
  'providerOrgId',
  'providerName',
  'providerTaxId',
  'assistanceOrgId',
  'customerName',
  'customerTaxId',
  'timeZone',
  'caseRef',
  'clientName',
  'clientPhone',
  'pickupAddress',
  'destAddress',
  'driverName',
  'vehiclePlate',
  'capEur',
  'capKm',
  'tariff',
  'boardedAt',
  'statusAt',
  'cancelOutcome',
  'cancelChargeEur',
] satisfies (keyof BilledJob)[];
const COMPLETION_FIELDS = ['dropoffAt', 'distanceKm', 'gpsKm', 'waitingMin', 'fareEur', 'tollsEur'];
const ENTRY_FIELDS = [
  'id',
  'jobId',
  'month',
  'kind',
  'at',
  'distanceKm',
  'waitingMin',
  'fareEur',
  'tollsEur',
  'reason',
];
const REVIEW_FIELDS = ['entryId', 'state', 'reason', 'fareEur', 'tollsEur'];

const columns = (table: string, fields: string[]) =>
  fields.map((field) => `${table}.${snakeCase(field)} as "${field}"`).join(', ');

const ofTheJob = (aggregate: string, table: string, fields: string[]) =>
  `(select ${aggregate}(item) from (select ${columns(table, fields)} from ${table} where job_id = jobs.id) as item)`;

// One statement, so that a month closing meanwhile is seen either wholly or not at all.
// One JSON value, since the embedded database's driver is slow at rows of many columns.
const SELECT_LEDGERS = `select json_agg(ledger) as ledgers from (
  select ${columns('jobs', JOB_FIELDS)},
    ${ofTheJob('row_to_json', 'completions', COMPLETION_FIELDS)} as completion,
    ${ofTheJob('json_agg', 'statement_entries', ENTRY_FIELDS)} as stored,
    ${ofTheJob('json_agg', 'statement_reviews', REVIEW_FIELDS)} as reviews,
    closed_months.closed_through as "closedThrough"
  from unnest($1::uuid[]) as wanted (id)
    cross join lateral (select * from jobs where id = wanted.id offset 0) as jobs
    left join closed_months using (provider_org_id)
) as ledger`;

type Row = BilledJob &
  Pick<Ledger, 'closedThrough'> & { [List in 'stored' | 'reviews']: Ledger[List] | null };

function ledgerOf(job: Row): Ledger {
  // Times inside JSON come in PostgreSQL's own spelling.
  job.statusAt = toInstant(job.statusAt);
  job.boardedAt &&= toInstant(job.boardedAt);
  if (job.completion) job.completion.dropoffAt = toInstant(job.completion.dropoffAt);
  for (const entry of job.stored ?? []) entry.at = toInstant(entry.at);
  return { job, closedThrough: job.closedThrough, stored: job.stored ?? [], reviews: job.reviews ?? [] };
}

export async function loadLedgers({ sql }: Executor, jobIds: string[]): Promise<Ledger[]> {
  // Planned afresh: closing a first month fills a table that a kept plan would go on scanning whole.
  const { rows } = await sql.executeQuery<{ ledgers: Row[] | null }>(
    CompiledQuery.raw(SELECT_LEDGERS, [jobIds]),
  );
  return rows[0]?.ledgers?.map(ledgerOf) ?? [];
}

/** The last closed month of each provider that the caller deals with, itself included. */
export async function loadClosedMonths(executor: Executor, orgId: string): Promise<Map<string, Month>> {
  const rows = await executor.prepared<{ id: string; month: Month }>(
    `select provider_org_id as id, closed_through as month from closed_months
     where provider_org_id in (select $1::uuid union all select provider_org_id from provider_links where assistance_org_id = $1)`,
    [orgId],
  );
  return new Map(rows.map(({ id, month }) => [id, month]));
}

/** Keeps a provider's closings and adjustments apart. Completions and edits never wait for it. */
export const lockLedgers = (tx: Transaction, providerOrgId: string) =>
  tx.prepared('select pg_advisory_xact_lock(hashtextextended($1, 0))', [`ledgers ${providerOrgId}`]);

import { CHARGE_COMPLETION_FIELDS, type ChargedJob, payerOf } from '@taxi/domain/billing/charge';
import { entriesOf } from '@taxi/domain/billing/ledger';
import { BILLED_FIELDS, type BilledJob } from '@taxi/domain/billing/line-facts';
import type { Ledger } from '@taxi/domain/billing/lines';
import { toInstant } from '@taxi/domain/common/time';
import type { Side } from '@taxi/domain/jobs/visibility';
import { ERASED } from '@taxi/domain/privacy/erased';
import { CompiledQuery } from 'kysely';
import { snakeCase } from '../../db/columns';
import type { Executor, Transaction } from '../../db/database';

export const ENTRY_FIELDS = [
  'id',
  'jobId',
  'month',
  'kind',
  'at',
  'distanceKm',
  'waitingMin',
  'fareEur',
  'tollsEur',
  'collectedEur',
  'reason',
  'declared',
  'follows',
  'facts',
] as const;
const REVIEW_FIELDS = ['entryId', 'state', 'reason', 'fareEur', 'tollsEur', 'jobEntries'];

export const columns = (table: string, fields: readonly string[]) =>
  fields.map((field) => `${table}.${snakeCase(field)} as "${field}"`).join(', ');

/** A subquery that gives a job's rows of another table as JSON. */
export const ofTheJob = (aggregate: string, table: string, fields: readonly string[], where = 'true') =>
  `(select ${aggregate}(item) from (select ${columns(table, fields)} from ${table} where job_id = jobs.id and ${where}) as item)`;

export const COMPLETION = `${ofTheJob('row_to_json', 'completions', CHARGE_COMPLETION_FIELDS)} as completion`;

// No ride lasts a day, which bounds the search.
const OVERLAPS = `coalesce((
  select true from ride_spans as own cross join lateral (
    select from ride_spans where driver_id = own.driver_id and job_id <> own.job_id and dropoff_at > own.boarded_at
      and boarded_at < own.dropoff_at and boarded_at > own.boarded_at - interval '1 day'
    order by boarded_at desc limit 1
  ) as other
  where own.job_id = jobs.id
), false)`;

// One statement, so that a month closing meanwhile is seen either wholly or not at all.
// One JSON value, since the embedded database's driver is slow at rows of many columns.
const SELECT_LEDGERS = `select json_agg(ledger) as ledgers from (
  select ${columns('jobs', BILLED_FIELDS)}, ${COMPLETION}, ${OVERLAPS} as "overlaps",
    jobs.is_erased_for_provider as "isErasedForProvider",
    ${ofTheJob('json_agg', 'statement_entries', ENTRY_FIELDS)} as stored,
    ${ofTheJob('json_agg', 'statement_reviews', REVIEW_FIELDS)} as reviews,
    closed_months.closed_through as "closedThrough"
  from unnest($1::uuid[]) as wanted (id)
    cross join lateral (select * from jobs where id = wanted.id offset 0) as jobs
    left join closed_months using (provider_org_id)
) as ledger`;

const SELECT_FIRMS = `select id, name, tax_id as "taxId" from organisations where id = any($1::uuid[])
  union all select id, name, tax_id from customers where id = any($1::uuid[])`;

type Row = BilledJob & { isErasedForProvider: boolean } & Pick<Ledger, 'closedThrough'> & {
    [List in 'stored' | 'reviews']: Ledger[List] | null;
  };

export interface Firm {
  id: string;
  name: string;
  taxId: string;
}

/** Organisations and saved customers, by id. */
export const loadFirms = (executor: Executor, ids: string[]) => executor.prepared<Firm>(SELECT_FIRMS, [ids]);

/** Times inside JSON come in PostgreSQL's own spelling. */
export function respellCharge(job: ChargedJob): void {
  job.statusAt = toInstant(job.statusAt);
  if (job.completion) job.completion.dropoffAt = toInstant(job.completion.dropoffAt);
}

function ledgerOf(job: Row, firms: Map<string | null, Firm>): Ledger {
  respellCharge(job);
  for (const step of ['enRouteAt', 'onSiteAt', 'boardedAt'] as const) job[step] &&= toInstant(job[step]);
  const { closedThrough } = job;
  const stored = job.stored ?? [];
  for (const entry of stored) entry.at = toInstant(entry.at);
  const [provider, payer] = [firms.get(job.providerOrgId), firms.get(payerOf(job))];
  const parties = {
    providerName: provider?.name ?? job.providerName,
    providerTaxId: provider?.taxId ?? job.providerTaxId,
    customerName: payer?.name ?? job.customerName,
    customerTaxId: payer?.taxId ?? job.customerTaxId,
  };
  const entries = entriesOf(job, stored, closedThrough);
  return { job, parties, closedThrough, stored, entries, reviews: job.reviews ?? [] };
}

/** Pass the same `firms` with every batch of one statement, so that it names each firm one way. */
export async function loadLedgers(
  executor: Executor,
  side: Side,
  jobIds: string[],
  firms = new Map<string | null, Firm>(),
): Promise<Ledger[]> {
  // Planned afresh: closing a first month fills a table that a kept plan would go on scanning whole.
  const { rows } = await executor.sql.executeQuery<{ ledgers: Row[] | null }>(
    CompiledQuery.raw(SELECT_LEDGERS, [jobIds]),
  );
  const jobs = rows[0]?.ledgers ?? [];
  for (const job of jobs)
    if (side === 'provider' && job.isErasedForProvider)
      Object.assign(job, { clientName: ERASED, clientPhone: '' });
  const unknown = jobs
    .flatMap((job) => [job.providerOrgId, payerOf(job)])
    .filter((id): id is string => id !== null && !firms.has(id));
  if (unknown.length > 0) for (const firm of await loadFirms(executor, unknown)) firms.set(firm.id, firm);
  return jobs.map((job) => ledgerOf(job, firms));
}

/** Keeps a provider's closings, adjustments and changes of customer apart. Completions and edits never wait for it. */
export const lockLedgers = (tx: Transaction, providerOrgId: string) =>
  tx.prepared('select pg_advisory_xact_lock(hashtextextended($1, 0))', [`ledgers ${providerOrgId}`]);

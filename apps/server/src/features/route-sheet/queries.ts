import { MAX_SHEETS_PER_FILE } from '@taxi/domain/api/route-sheets';
import type { Parties } from '@taxi/domain/billing/line-facts';
import { Refusal } from '@taxi/domain/common/refusals';
import { addMs, DAY, fromWallClock } from '@taxi/domain/common/time';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { jobAsSeenBy, type Side, signatureAsSeenBy } from '@taxi/domain/jobs/visibility';
import type { Organisation } from '@taxi/domain/orgs/model';
import { ERASED } from '@taxi/domain/privacy/erased';
import { beforeEvents } from '@taxi/domain/route-sheet/earlier';
import type { SheetJob } from '@taxi/domain/route-sheet/template';
import { anyOf } from '../../db/columns';
import type { Executor } from '../../db/database';
import { groupBy, inSlices } from '../../runtime/slices';
import { loadJobs, loadSignatures } from '../../core/jobs/queries';

const JOBS_PER_READ = 50;

// A closed month keeps what it was closed with, which in release 0.1.0 was the job's own copy.
const SELECT_PARTIES = `select jobs.id, coalesce(
    (select coalesce(facts -> 'parties', '{}') from statement_entries join closed_months using (provider_org_id)
      where job_id = jobs.id and month <= closed_through and not follows order by month limit 1),
    jsonb_strip_nulls(jsonb_build_object(
      'providerName', provider.name, 'providerTaxId', provider.tax_id,
      'customerName', coalesce(company.name, customer.name), 'customerTaxId', coalesce(company.tax_id, customer.tax_id)
    ))
  ) as parties
  from jobs join organisations provider on provider.id = jobs.provider_org_id
    left join organisations company on company.id = jobs.assistance_org_id
    left join customers customer on customer.id = jobs.customer_id
  where jobs.id = any($1::uuid[])`;

type SignedJob = JobRecord & SheetJob;
type Restatement = (executor: Executor, jobs: SignedJob[]) => Promise<SignedJob[]>;

/** With both firms' names and tax IDs as each job's statement gives them. */
export const withParties: Restatement = async (executor, jobs) => {
  const rows = await executor.prepared<{ id: string; parties: Partial<Parties> }>(SELECT_PARTIES, [
    jobs.map(({ id }) => id),
  ]);
  const partiesOf = new Map(rows.map(({ id, parties }) => [id, parties]));
  // A customer who was also the client stays erased.
  return jobs.map((job) => (job.customerName === ERASED ? job : { ...job, ...partiesOf.get(job.id) }));
};

/** With each job's completion as it was at that version. */
export const atVersions =
  (versionOf: (jobId: string) => number | undefined): Restatement =>
  async ({ sql }, jobs) => {
    const isLater = (jobId: string, version: number) => version > (versionOf(jobId) ?? Infinity);
    const changedIds = jobs.filter(({ id, version }) => isLater(id, version)).map(({ id }) => id);
    if (changedIds.length === 0) return jobs;
    const events = await sql
      .selectFrom('jobEvents')
      .select(['jobId', 'jobVersion', 'type', 'details'])
      .where('jobId', '=', anyOf(changedIds))
      .where('details', 'is not', null)
      .orderBy('jobVersion', 'desc')
      .execute();
    const since = groupBy(
      events.filter(({ jobId, jobVersion }) => isLater(jobId, jobVersion)),
      ({ jobId }) => jobId,
    );
    return jobs.map((job) => beforeEvents(job, since.get(job.id) ?? []));
  };

/** These jobs in this order, read as they are needed. Too many are refused at once, before any is sent. */
export function sheetJobs(
  executor: Executor,
  side: Side,
  ids: string[],
  restate: Restatement,
): AsyncIterable<SheetJob> {
  if (ids.length > MAX_SHEETS_PER_FILE) {
    throw new Refusal('too_large', { detail: `A file holds at most ${MAX_SHEETS_PER_FILE} route sheets.` });
  }
  return (async function* () {
    for await (const batch of inSlices(ids, JOBS_PER_READ)) {
      const jobs = await loadJobs(executor, batch);
      const signatures = await loadSignatures(executor, batch);
      jobs.sort((a, b) => batch.indexOf(a.id) - batch.indexOf(b.id));
      const signed = jobs.map((job) => ({ ...job, signature: signatures.get(job.id) }));
      for (const job of await restate(executor, signed))
        yield { ...jobAsSeenBy(side, job), signature: signatureAsSeenBy(side, job, job.signature) };
    }
  })();
}

/** The provider's jobs of that day that have a driver and were not called off for nothing. */
export async function jobsOfDay(
  { sql }: Executor,
  { id, timeZone }: Organisation,
  day: string,
): Promise<string[]> {
  const jobs = await sql
    .selectFrom('jobs')
    .select('id')
    .where('providerOrgId', '=', id)
    .where('scheduledAt', '>=', fromWallClock(day, '00:00', timeZone))
    .where('scheduledAt', '<', fromWallClock(addMs(day, DAY).slice(0, 10), '00:00', timeZone))
    .where('assignedAt', 'is not', null)
    .where((job) => job.or([job('status', '<>', 'cancelled'), job('cancelOutcome', 'is not', null)]))
    .orderBy('scheduledAt')
    .orderBy('id')
    .execute();
  return jobs.map((job) => job.id);
}

import { found } from '@taxi/domain/common/refusals';
import { fieldsWhere } from '@taxi/domain/jobs/fields';
import { Completion, type Job, type JobDetail, JobEvent, type JobRecord } from '@taxi/domain/jobs/model';
import type { HeldJob } from '@taxi/domain/jobs/vehicle-choice';
import {
  canSeeJob,
  jobAsSeenBy,
  sideOf,
  signatureAsSeenBy,
  timelineAsSeenBy,
} from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { anyOf, snakeCase } from '../../db/columns';
import type { Executor } from '../../db/database';

/** The fields of a JobRecord that are columns of `jobs`. */
export const JOB_COLUMNS = fieldsWhere(() => true).filter((field) => field !== 'completion');

export const selectList = (fields: readonly string[]) =>
  fields.map((field) => `${snakeCase(field)} as "${field}"`).join(', ');

const SELECT_JOBS = `select ${selectList(JOB_COLUMNS)} from jobs where id = any($1::uuid[])`;
const SELECT_COMPLETIONS = `select ${selectList(Completion.keyof().options)} from completions where job_id = any($1::uuid[])`;
const SELECT_TIMELINE = `select ${selectList(JobEvent.keyof().options)} from job_events
  where job_id = $1 and job_version <= $2 order by job_version, id`;

/** In no particular order; ids that do not exist are left out. */
export async function loadJobs(executor: Executor, ids: string[]): Promise<JobRecord[]> {
  const jobs = await executor.prepared<JobRecord>(SELECT_JOBS, [ids]);
  // Read second, so that a completion is never older than the version it is shown with.
  const completedIds = jobs
    .filter((job) => job.status === 'completed' || job.lateAcceptedAt !== null)
    .map(({ id }) => id);
  const completions =
    completedIds.length > 0 ? await executor.prepared<Completion>(SELECT_COMPLETIONS, [completedIds]) : [];
  const completionOf = new Map(completions.map((completion) => [completion.jobId, completion]));
  return jobs.map((job) => ({ ...job, completion: completionOf.get(job.id) ?? null }));
}

export async function loadJob(executor: Executor, id: string): Promise<JobRecord | undefined> {
  const [job] = await loadJobs(executor, [id]);
  return job;
}

export function visibleTo(actor: Actor, job: JobRecord | undefined): JobRecord {
  return found(job && canSeeJob(actor, job) ? job : null);
}

/** Oldest first, with nothing taken out. */
export const loadTimeline = (executor: Executor, job: Pick<Job, 'id' | 'version'>): Promise<JobEvent[]> =>
  executor.prepared<JobEvent>(SELECT_TIMELINE, [job.id, job.version]);

export async function loadSignatures(
  { sql }: Executor,
  jobIds: string[],
): Promise<Map<string, string | null>> {
  const rows = await sql
    .selectFrom('completions')
    .select(['jobId', 'signature'])
    .where('jobId', '=', anyOf(jobIds))
    .execute();
  return new Map(rows.map(({ jobId, signature }) => [jobId, signature]));
}

export async function loadJobDetail(executor: Executor, actor: Actor, id: string): Promise<JobDetail> {
  const job = visibleTo(actor, await loadJob(executor, id));
  const events = timelineAsSeenBy(actor, job, await loadTimeline(executor, job));
  const signature = job.completion && (await loadSignatures(executor, [id])).get(id);
  const side = sideOf(actor);
  return { ...jobAsSeenBy(side, job), events, signature: signatureAsSeenBy(side, job, signature) };
}

const SELECT_HELD = `select ${selectList(['id', 'status', 'scheduledAt', 'driverId', 'vehicleId'])}
  from jobs where stage = 'active' and driver_id is not null`;

/** The assigned and active jobs of these vehicles. */
export const jobsOfVehicles = (executor: Executor, vehicleIds: string[]) =>
  executor.prepared<HeldJob>(`${SELECT_HELD} and vehicle_id = any($1::uuid[])`, [vehicleIds]);

/** The assigned and active jobs of this provider. */
export const jobsHeldAt = (executor: Executor, providerOrgId: string) =>
  executor.prepared<HeldJob>(`${SELECT_HELD} and provider_org_id = $1`, [providerOrgId]);

/** The assigned and active jobs of these drivers. */
export const heldJobs = (executor: Executor, driverIds: string[]) =>
  executor.prepared<HeldJob & { driverId: string }>(`${SELECT_HELD} and driver_id = any($1::uuid[])`, [
    driverIds,
  ]);

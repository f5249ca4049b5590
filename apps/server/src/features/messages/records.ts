import type { JobRecord } from '@taxi/domain/jobs/model';
import { sideOf } from '@taxi/domain/jobs/visibility';
import type { Message, MessageRecord } from '@taxi/domain/messages/model';
import { canReadMessage, messageAsSeenBy } from '@taxi/domain/messages/rules';
import type { Actor } from '@taxi/domain/orgs/access';
import { loadJobs } from '../../core/jobs/queries';
import { anyOf } from '../../db/columns';
import type { Executor } from '../../db/database';
import { groupBy } from '../../runtime/slices';

declare module '../../db/tables' {
  interface Tables {
    jobMessages: MessageRecord;
  }
}

const EARLIER_JOBS = `with recursive earlier (id) as (
    select $1::uuid union all select previous_job_id from earlier join jobs using (id) where previous_job_id is not null
  ) select id from earlier`;

const loadMessages = ({ sql }: Executor, jobIds: string[]) =>
  sql.selectFrom('jobMessages').selectAll().where('jobId', '=', anyOf(jobIds)).orderBy('id').execute();

/** What this viewer may read, oldest first. A company's notes follow its request from provider to provider. */
export async function loadThread(
  executor: Executor,
  viewer: Actor,
  job: JobRecord,
): Promise<MessageRecord[]> {
  const earlier =
    job.previousJobId && sideOf(viewer) === 'assistance'
      ? await executor.prepared<{ id: string }>(EARLIER_JOBS, [job.previousJobId])
      : [];
  const messages = await loadMessages(
    executor,
    [job, ...earlier].map(({ id }) => id),
  );
  return messages.filter(
    (message) => (message.jobId === job.id || !message.shared) && canReadMessage(viewer, job, message),
  );
}

export async function exportedMessages(
  executor: Executor,
  admin: Actor,
  jobIds: string[],
): Promise<Message[]> {
  const byJob = groupBy(await loadMessages(executor, jobIds), ({ jobId }) => jobId);
  return (await loadJobs(executor, [...byJob.keys()])).flatMap((job) =>
    (byJob.get(job.id) ?? [])
      .filter((message) => canReadMessage(admin, job, message))
      .map((message) => messageAsSeenBy(admin, job, message)),
  );
}

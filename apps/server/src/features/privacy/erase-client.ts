import { privacyApi } from '@taxi/domain/api/privacy';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import { canSeeJob } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { eraseClient, eventWithoutClient, withoutClient } from '@taxi/domain/privacy/erase-client';
import { isSamePhone, MIN_NATIONAL_DIGITS, phoneDigits } from '@taxi/domain/privacy/phone';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { loadJobs } from '../../core/jobs/queries';
import { searchQuery } from '../jobs';
import { loadTimelines } from './timelines';

async function findClientsJobs(tx: Transaction, admin: Actor, phone: string): Promise<JobRecord[]> {
  const ending = phoneDigits(phone).slice(-MIN_NATIONAL_DIGITS);
  if (!ending) return [];
  const candidates = await tx.prepared<{ id: string }>(
    'select job_id as id from job_search where terms @@ $1::tsquery',
    [searchQuery(admin.orgId, [ending])],
  );
  const jobs = await loadJobs(
    tx,
    candidates.map(({ id }) => id),
  );
  return jobs.filter((job) => canSeeJob(admin, job) && isSamePhone(job.clientPhone, phone));
}

/** The copies that the job store does not write: in past events, statement reasons and the drawn signature. */
async function eraseCopies(tx: Transaction, jobs: JobRecord[]) {
  const timelines = await loadTimelines(tx, jobs);
  for (const job of jobs) {
    for (const event of timelines.get(job.id) ?? []) {
      if (!event.reason && !event.details && event.type !== 'pickup_suggestion') continue;
      await tx.sql
        .updateTable('jobEvents')
        .set(eventWithoutClient(event, job))
        .where((row) => row.and({ jobId: job.id, id: event.id }))
        .execute();
    }
    for (const table of ['statementEntries', 'statementReviews'] as const) {
      const reasons = await tx.sql.selectFrom(table).select('reason').where('jobId', '=', job.id).execute();
      for (const { reason } of reasons) {
        if (!reason) continue;
        await tx.sql
          .updateTable(table)
          .set({ reason: withoutClient(reason, job) })
          .where('jobId', '=', job.id)
          .where('reason', '=', reason)
          .execute();
      }
    }
    await tx.sql.updateTable('completions').set({ signature: null }).where('jobId', '=', job.id).execute();
  }
}

export function registerClientErasure({ api, jobs }: Context): void {
  api.write(
    privacyApi.eraseClient,
    async ({ tx, actor, body, now }) => {
      const found = await findClientsJobs(tx, actor, body.clientPhone);
      const ended = found.filter(({ status }) => isFinal(status));
      if (!body.preview && ended.length > 0) {
        // Their bodies hold the job as it was. The erasure itself is delivered like any other change.
        for (const { id } of ended)
          await tx.sql.deleteFrom('webhookDeliveries').where('jobId', '=', id).execute();
        await jobs.commitIn(
          tx,
          ended.map((job) => eraseClient({ actor, now }, job)),
        );
        await eraseCopies(tx, ended);
      }
      return {
        clientNames: [...new Set(ended.map(({ clientName }) => clientName))].sort(),
        endedJobs: ended.length,
        openJobs: found.length - ended.length,
      };
    },
    { isConfidential: true },
  );
}

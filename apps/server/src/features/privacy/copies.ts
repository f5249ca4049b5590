import type { JobEvent, JobRecord } from '@taxi/domain/jobs/model';
import type { Actor } from '@taxi/domain/orgs/access';
import { erasesForBoth } from '@taxi/domain/privacy/erase-client';
import { type Client, eventWithoutClient, withoutClient } from '@taxi/domain/privacy/without-client';
import { anyOf, asColumns } from '../../db/columns';
import type { Transaction } from '../../db/database';
import { loadTimelines } from './timelines';

// Every copy of a client's details outside the job's own row is erased here. Add a new table to its list.

/** Tables with a `jobId` and a `reason`, which stays without the client's name and number. */
const WITH_REASONS = ['statementEntries', 'statementReviews'] as const;
/** Tables with a `jobId`, whose rows go whole. A delivery's body holds the job as it was. */
const DELETED = ['webhookDeliveries'] as const;

const UPDATE_EVENTS = `update job_events event
  set (from_value, to_value, reason, lat, lng, details) = (new.from_value, new.to_value, new.reason, new.lat, new.lng, new.details)
  from json_populate_recordset(null::job_events, $2) new
  where event.job_id = any($1::uuid[]) and event.id = new.id`;

export async function eraseFromReasons({ sql }: Transaction, jobs: JobRecord[], client: Client) {
  const ids = anyOf(jobs.map(({ id }) => id));
  for (const table of WITH_REASONS) {
    const rows = await sql.selectFrom(table).select(['jobId', 'reason']).where('jobId', '=', ids).execute();
    for (const { jobId, reason } of rows) {
      if (!reason || withoutClient(reason, client) === reason) continue;
      await sql
        .updateTable(table)
        .set({ reason: withoutClient(reason, client) })
        .where('jobId', '=', jobId)
        .where('reason', '=', reason)
        .execute();
    }
  }
}

export async function eraseCopies(tx: Transaction, jobs: JobRecord[], client: Client) {
  const ids = jobs.map(({ id }) => id);
  const events = [...(await loadTimelines(tx, jobs)).values()]
    .flat()
    .filter(({ type, reason, details }: JobEvent) => reason || details || type === 'pickup_suggestion')
    .map((event) => asColumns(eventWithoutClient(event, client), { keepNulls: false }));
  if (events.length > 0) await tx.prepared(UPDATE_EVENTS, [ids, JSON.stringify(events)]);

  for (const table of DELETED) await tx.sql.deleteFrom(table).where('jobId', '=', anyOf(ids)).execute();
  await tx.sql.updateTable('completions').set({ signature: null }).where('jobId', '=', anyOf(ids)).execute();
}

/** Call it once the jobs' rows are locked, so that nothing is added behind it. */
export async function eraseMessagesAndPhotos({ sql }: Transaction, admin: Actor, jobs: JobRecord[]) {
  const all = anyOf(jobs.map(({ id }) => id));
  const forBoth = anyOf(jobs.filter((job) => erasesForBoth(admin, job)).map(({ id }) => id));
  await sql.deleteFrom('jobPhotos').where('jobId', '=', forBoth).execute();
  await sql
    .deleteFrom('jobMessages')
    .where('jobId', '=', all)
    .where((row) => row('jobId', '=', forBoth).or('assistanceOrgId', 'is', null))
    .execute();
  // What is left is the company's own copy.
  await sql.updateTable('jobMessages').set({ providerOrgId: null }).where('jobId', '=', all).execute();
}

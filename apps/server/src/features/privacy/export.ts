import { Readable } from 'node:stream';
import { privacyApi } from '@taxi/domain/api/privacy';
import type { Instant } from '@taxi/domain/common/time';
import type { JobDetail } from '@taxi/domain/jobs/model';
import { jobAsSeenBy, sideOf, signatureAsSeenBy, timelineAsSeenBy } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import { anyOf } from '../../db/columns';
import type { Database } from '../../db/database';
import { loadDirectory, loadProfile } from '../../core/providers';
import { selectVehicles } from '../../core/vehicles';
import { loadJobs, loadSignatures } from '../../core/jobs/queries';
import { accountRecords, invoiceFiles } from '../billing';
import { exportedMessages } from '../messages';
import { exportedPhotos } from '../photos';
import { selectLinks } from '../orgs';
import { selectMembers } from '../../core/organisations';
import { loadTimelines } from './timelines';

const JOBS_PER_BATCH = 100;
const CHUNK_LENGTH = 100_000;

const ownColumn = (admin: Actor) => (sideOf(admin) === 'assistance' ? 'assistanceOrgId' : 'providerOrgId');

async function shortLists({ db, organisations }: Context, admin: Actor, now: Instant) {
  const { sql } = db;
  const { orgId } = admin;
  const own = ownColumn(admin);
  return {
    exportedAt: now,
    organisation: await organisations.get(orgId),
    members: await selectMembers(db).where('orgId', '=', orgId).execute(),
    vehicles: await selectVehicles(db, orgId).execute(),
    savedPlaces: await sql.selectFrom('savedPlaces').selectAll().where('orgId', '=', orgId).execute(),
    links: await selectLinks(db, admin).execute(),
    ...(own === 'assistanceOrgId'
      ? { providers: await loadDirectory(db, orgId) }
      : { profile: await loadProfile(db, orgId) }),
    webhooks: await sql
      .selectFrom('webhooks')
      .select(['id', 'url', 'active', 'createdAt'])
      .where('orgId', '=', orgId)
      .execute(),
    escalation: await sql
      .selectFrom('linkEscalations')
      .selectAll()
      .where('assistanceOrgId', '=', orgId)
      .execute(),
    tariffs: await sql.selectFrom('tariffs').selectAll().where(own, '=', orgId).execute(),
    ...(await accountRecords(db, admin)),
  };
}

/** Oldest first. */
async function* jobIdBatches(db: Database, admin: Actor): AsyncGenerator<string[]> {
  const own = db.sql
    .selectFrom('jobs')
    .select(['createdAt', 'id'])
    .where(ownColumn(admin), '=', admin.orgId)
    .orderBy('createdAt')
    .orderBy('id')
    .limit(JOBS_PER_BATCH);
  for (let page = own; ;) {
    const listed = await page.execute();
    const last = listed.at(-1);
    if (!last) return;
    yield listed.map(({ id }) => id);
    page = own.where((row) => row(row.refTuple('createdAt', 'id'), '>', row.tuple(last.createdAt, last.id)));
  }
}

/** Each exactly as this admin sees it in the app. */
async function jobDetails(db: Database, admin: Actor, ids: string[]): Promise<JobDetail[]> {
  const jobs = (await loadJobs(db, ids)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  const timelines = await loadTimelines(db, jobs);
  const signatures = await loadSignatures(db, ids);
  return jobs.map((job) => ({
    ...jobAsSeenBy(sideOf(admin), job),
    events: timelineAsSeenBy(admin, job, timelines.get(job.id) ?? []),
    signature: signatureAsSeenBy(sideOf(admin), job, signatures.get(job.id)),
  }));
}

/** The lists that grow with the jobs, each read for a few jobs at a time. */
function longLists(
  db: Database,
  admin: Actor,
): Record<string, (jobIds: string[]) => Promise<object[]> | AsyncIterable<object>> {
  const rowsOf = (table: 'statementEntries' | 'statementReviews') => (jobIds: string[]) =>
    db.sql.selectFrom(table).selectAll().where('jobId', '=', anyOf(jobIds)).execute();
  return {
    statementEntries: rowsOf('statementEntries'),
    statementReviews: rowsOf('statementReviews'),
    jobs: (ids) => jobDetails(db, admin, ids),
    messages: (ids) => exportedMessages(db, admin, ids),
    photos: (ids) => exportedPhotos(db, admin, ids),
  };
}

/** Years of jobs need not fit in memory, so the file is written as it is read. */
async function* exportJson(db: Database, admin: Actor, head: object) {
  yield JSON.stringify(head).slice(0, -1);
  for (const [name, read] of Object.entries(longLists(db, admin))) {
    yield `,"${name}":[`;
    let separator = '\n';
    for await (const jobIds of jobIdBatches(db, admin)) {
      // A space keeps the download from being taken for a stalled one.
      let text = ' ';
      for await (const item of await read(jobIds)) {
        text += separator + JSON.stringify(item);
        separator = ',\n';
        if (text.length < CHUNK_LENGTH) continue;
        yield text;
        text = ' ';
      }
      yield text;
    }
    yield '\n]';
  }
  yield ',"invoiceFiles":[';
  let separator = '\n';
  for await (const file of invoiceFiles(db, admin)) {
    yield separator + JSON.stringify(file);
    separator = ',\n';
  }
  yield '\n]}\n';
}

export function registerExport(context: Context): void {
  context.api.handle(privacyApi.export, async ({ actor, now, reply }) => {
    const head = await shortLists(context, actor, now);
    reply.header('content-disposition', `attachment; filename="taxi-dispatch-${now.slice(0, 10)}.json"`);
    return Readable.from(exportJson(context.db, actor, head), { objectMode: false });
  });
}

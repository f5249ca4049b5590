import { Readable } from 'node:stream';
import { privacyApi } from '@taxi/domain/api/privacy';
import type { Instant } from '@taxi/domain/common/time';
import type { JobDetail } from '@taxi/domain/jobs/model';
import { jobAsSeenBy, sideOf, signatureAsSeenBy, timelineAsSeenBy } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { selectVehicles } from '../../core/vehicles';
import { loadJobs, loadSignatures } from '../../core/jobs/queries';
import { selectLinks } from '../orgs';
import { selectMembers } from '../../core/organisations';
import { loadTimelines } from './timelines';

const JOBS_PER_BATCH = 200;

const ownColumn = (admin: Actor) => (sideOf(admin) === 'assistance' ? 'assistanceOrgId' : 'providerOrgId');

async function everythingButJobs({ db, organisations }: Context, admin: Actor, now: Instant) {
  const { sql } = db;
  const { orgId } = admin;
  const own = ownColumn(admin);
  const ownJobIds = sql.selectFrom('jobs').select('id').where(own, '=', orgId);
  return {
    exportedAt: now,
    organisation: await organisations.get(orgId),
    members: await selectMembers(db).where('orgId', '=', orgId).execute(),
    vehicles: await selectVehicles(db, orgId).execute(),
    links: await selectLinks(db, admin).execute(),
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
    statementEntries: await sql.selectFrom('statementEntries').selectAll().where(own, '=', orgId).execute(),
    statementReviews: await sql
      .selectFrom('statementReviews')
      .selectAll()
      .where('jobId', 'in', ownJobIds)
      .execute(),
  };
}

/** Oldest first, each exactly as this admin sees it in the app. */
async function* jobBatches(db: Database, admin: Actor): AsyncGenerator<JobDetail[]> {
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
    const ids = listed.map(({ id }) => id);
    const jobs = (await loadJobs(db, ids)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    const timelines = await loadTimelines(db, jobs);
    const signatures = await loadSignatures(db, ids);
    yield jobs.map((job) => ({
      ...jobAsSeenBy(sideOf(admin), job),
      events: timelineAsSeenBy(admin, job, timelines.get(job.id) ?? []),
      signature: signatureAsSeenBy(sideOf(admin), job, signatures.get(job.id)),
    }));
    page = own.where((row) => row(row.refTuple('createdAt', 'id'), '>', row.tuple(last.createdAt, last.id)));
  }
}

/** Years of jobs need not fit in memory, so the file is written as it is read. */
async function* exportJson(head: object, batches: AsyncIterable<JobDetail[]>) {
  yield `${JSON.stringify(head).slice(0, -1)},"jobs":[`;
  let separator = '\n';
  for await (const jobs of batches) {
    yield separator + jobs.map((job) => JSON.stringify(job)).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}

export function registerExport(context: Context): void {
  context.api.handle(privacyApi.export, async ({ actor, now, reply }) => {
    const head = await everythingButJobs(context, actor, now);
    reply.header('content-disposition', `attachment; filename="taxi-dispatch-${now.slice(0, 10)}.json"`);
    return Readable.from(exportJson(head, jobBatches(context.db, actor)), { objectMode: false });
  });
}

import { jobsApi } from '@taxi/domain/api/jobs';
import { ridesApi } from '@taxi/domain/api/rides';
import { found } from '@taxi/domain/common/refusals';
import { askForCorrection, reportLate } from '@taxi/domain/jobs/changes/driver-reports';
import {
  acceptReport,
  addCharge,
  declineReport,
  type Reporter,
  reportToAccept,
} from '@taxi/domain/jobs/changes/settle';
import { type Claim, claimsOn } from '@taxi/domain/jobs/driver-claims';
import type { JobEvent, JobRecord } from '@taxi/domain/jobs/model';
import type { Context } from '../../context';
import { VEHICLE_FIELDS } from '../../core/vehicles';
import { loadJobs, loadSignatures, loadTimeline } from '../../core/jobs/queries';
import type { Executor } from '../../db/database';
import { pageFrom, readCursor, TimeAndId } from '../../db/paging';
import { jobChangeRoutes } from './change-route';

/** Narrows the search by the index; `claimsOn` decides. */
const MAY_BE_OPEN = `select report.id, report.job_id as "jobId", report.received_at as "receivedAt"
  from members join job_events report on report.actor_id = members.id join jobs on jobs.id = report.job_id
  where members.org_id = $1 and report.type in ('late_report', 'correction_request')
    and (report.received_at, report.id) > ($2, $3)
    and (report.type = 'correction_request' or report.details #> '{report,completion}' is not null
      or (report.to_value = 'passenger_on_board' and not exists (select from completions where job_id = jobs.id))
      or (report.details #> '{report,noShow}' = 'true' and jobs.status <> 'completed' and coalesce(jobs.cancel_charge_eur, 0) = 0))
    and not exists (
      select from job_events answer where answer.job_id = report.job_id and (
        (answer.type in ('report_accepted', 'report_declined') and answer.from_value = report.id::text)
        or (report.type = 'correction_request' and answer.type = 'completion_edit' and answer.job_version > report.job_version)
      )
    )
  order by report.received_at, report.id limit $4`;
const FROM_THE_START = ['-infinity', '00000000-0000-0000-0000-000000000000'];

async function loadReporter(tx: Executor, job: JobRecord, report: JobEvent): Promise<Reporter | undefined> {
  // A no-show that a dispatcher reported is their driver's.
  const driverId = report.onBehalf ? job.driverId : report.actorId;
  const driver = await tx.sql
    .selectFrom('members')
    .select(['id', 'displayName', 'defaultVehicleId'])
    .where('id', '=', driverId)
    .executeTakeFirst();
  if (!driver) return undefined;
  const vehicle = await tx.sql
    .selectFrom('vehicles')
    .select(VEHICLE_FIELDS)
    .where('id', '=', job.formerVehicleIds[driver.id] ?? driver.defaultVehicleId ?? job.vehicleId)
    .executeTakeFirst();
  return { driver, vehicle, signature: (await loadSignatures(tx, [job.id])).get(job.id) ?? null };
}

/** What drivers report after the fact, and the dispatcher's answers. */
export function registerClaimRoutes(context: Context): void {
  const { api, db, jobs } = context;
  const route = jobChangeRoutes(context);

  /** Work that was done while they were a member still counts after they have been deactivated. */
  async function formerMember(userId: string, jobId: string) {
    const { providerOrgId } = found(await jobs.load(jobId));
    const member = await db.sql
      .selectFrom('members')
      .select(['id', 'userId', 'orgId', 'role', 'isAdmin', 'drives', 'displayName'])
      .where((row) => row.and({ userId, orgId: providerOrgId, active: false }))
      .executeTakeFirst();
    return member && { ...member, role: 'driver' as const };
  }

  // Keyed by member like the other queued actions, so a repeat is still known after signing in again.
  api.handle(jobsApi.lateReport, async ({ caller, params, body, now, request }) => {
    const actor = found((caller.userId && (await formerMember(caller.userId, params.id))) || caller.actor);
    await context.idempotently<null, unknown>(request, found(actor.id), {
      run: (receipt) =>
        jobs.change(
          params.id,
          (job) => reportLate({ actor, now }, job, body),
          receipt && (() => receipt(null)),
        ),
      replay: () => null,
    });
    return { received: true as const };
  });

  route.decided(ridesApi.askForCorrection, (call, job) => askForCorrection(call, job, call.body));
  route.decided(ridesApi.addCharge, (call, job) => addCharge(call, job, call.body));

  route.transacted(ridesApi.declineReport, async (call, job, tx) =>
    declineReport(call, job, await loadTimeline(tx, job), call.body),
  );

  route.transacted(ridesApi.acceptReport, async (call, job, tx) => {
    const timeline = await loadTimeline(tx, job);
    const reporter = await loadReporter(tx, job, reportToAccept(call, job, timeline, call.body));
    const change = acceptReport(call, job, timeline, call.body, reporter);
    // An edit keeps the row's signature and GPS distance, but this is another completion altogether.
    if (job.completion) await tx.sql.deleteFrom('completions').where('jobId', '=', job.id).execute();
    return change;
  });

  api.handle(ridesApi.openClaims, async ({ actor, query: { cursor, limit } }) => {
    const reports = await db.prepared<Pick<JobEvent, 'id' | 'jobId' | 'receivedAt'>>(MAY_BE_OPEN, [
      actor.orgId,
      ...(cursor ? readCursor(TimeAndId, cursor) : FROM_THE_START),
      limit + 1,
    ]);
    const page = pageFrom(reports, limit, ({ receivedAt, id }) => [receivedAt, id]);
    const open = new Map<string, { kind: Claim['kind']; driverName: string; caseRef: string }>();
    for (const job of await loadJobs(db, [...new Set(page.items.map(({ jobId }) => jobId))])) {
      for (const { event, kind } of claimsOn(job, await loadTimeline(db, job)))
        open.set(event.id, { kind, driverName: event.actorName, caseRef: job.caseRef });
    }
    const items = page.items.flatMap((report) => {
      const claim = open.get(report.id);
      return claim ? { ...report, ...claim } : [];
    });
    return { items, nextCursor: page.nextCursor };
  });
}

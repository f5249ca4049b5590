import { deskApi } from '@taxi/domain/api/desk';
import { Alert } from '@taxi/domain/jobs/alerts';
import { stillStands } from '@taxi/domain/jobs/open-alerts';
import type { Context } from '../../context';
import { alertsAsKeptBy } from '../../core/jobs/provider-copies';
import { anyOf } from '../../db/columns';
import { pageFrom, readCursor, TimeAndId } from '../../db/paging';

const UNANSWERED = `select alerts.id as "alertId", jobs.id, jobs.version
  from alerts join jobs on jobs.id = alerts.job_id
  where alerts.id = any($1::uuid[]) and not exists (
    select from job_events answer join members on members.id = answer.actor_id
    where answer.job_id = alerts.job_id and answer.type not in ('seen', 'owner')
      and members.org_id = alerts.org_id and members.role <> 'driver'
      and (answer.job_version > alerts.job_version or answer.received_at > alerts.created_at)
    offset 0
  ) and not exists (
    select from alerts again
    where again.job_id = alerts.job_id and again.is_open and again.created_at > alerts.created_at
      and (array[again.kind, alerts.kind] <@ '{late_pickup,late_pickup_undone}' or (
        alerts.role is not null and (again.kind, again.org_id, again.role, again.member_id, again.except_member_id)
          is not distinct from (alerts.kind, alerts.org_id, alerts.role, alerts.member_id, alerts.except_member_id)
      ))
    offset 0
  )`;

/**
 * Keeps the alerts that still wait, and closes the others: those whose job the office has since worked on, or that
 * were overtaken or repeated. Doing so on reading keeps it off the path of every change to a job.
 */
export async function keepWaiting<Row extends Alert>({ db, jobs }: Context, alerts: Row[]): Promise<Row[]> {
  if (alerts.length === 0) return [];
  const unanswered = await db.prepared<{ alertId: string; id: string; version: number }>(UNANSWERED, [
    alerts.map(({ id }) => id),
  ]);
  const theirJobs = await jobs.atLeast(unanswered);
  const jobOf = new Map(unanswered.map(({ alertId }, index) => [alertId, theirJobs[index]]));
  function waits({ id, kind }: Alert) {
    const job = jobOf.get(id);
    return job !== undefined && stillStands(kind, job);
  }
  const closed = alerts.filter((alert) => !waits(alert)).map(({ id }) => id);
  if (closed.length > 0)
    await db.sql.updateTable('alerts').set({ isOpen: false }).where('id', '=', anyOf(closed)).execute();
  return alerts.filter(waits);
}

export function registerOpenAlerts(context: Context): void {
  const { api, db, bus } = context;

  api.handle(deskApi.openAlerts, async ({ actor, query: { limit, cursor } }) => {
    const position = cursor ? readCursor(TimeAndId, cursor) : null;
    const rows = await db.sql
      .selectFrom('alerts')
      .select(Alert.keyof().options)
      .where('orgId', '=', actor.orgId)
      .where((row) => row.ref('isOpen'))
      .where((row) => row.or([row('role', 'is not', null), row('memberId', '=', actor.id)]))
      .where('exceptMemberId', 'is distinct from', actor.id)
      .where((row) =>
        position ? row(row.refTuple('createdAt', 'id'), '<', row.tuple(...position)) : row.lit(true),
      )
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(limit + 1)
      .execute();
    const { items, nextCursor } = pageFrom(rows, limit, ({ createdAt, id }) => [createdAt, id]);
    return { items: await alertsAsKeptBy(db, actor.orgId, await keepWaiting(context, items)), nextCursor };
  });

  api.write(deskApi.dealWithAlerts, async ({ tx, actor: { orgId }, body }) => {
    await tx.sql
      .updateTable('alerts')
      .set({ isOpen: false })
      .where('id', '=', anyOf(body.ids))
      .where('orgId', '=', orgId)
      .execute();
    tx.afterCommit(() => bus.publish('changed', { topic: 'alerts', orgIds: [orgId] }));
  });
}

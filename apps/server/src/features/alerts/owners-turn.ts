import { addMs, msBetween, SECOND } from '@taxi/domain/common/time';
import { OWNERS_TURN_MS } from '@taxi/domain/jobs/open-alerts';
import type { Context } from '../../context';
import type { AlertRow } from '../../core/alerts';
import { keepWaiting } from './open-alerts';

const LOOK_EVERY_MS = 10 * SECOND;

const OWNER_IS_THERE = `select from jobs join members on members.id = jobs.owner_id
  where jobs.id = $1 and members.id = $2 and members.active and not members.away
    and exists (select from sessions where sessions.user_id = members.user_id)`;

const A_COLLEAGUE = 'select from members where org_id = $1 and id <> $2 and active limit 1';

/** What the owner has caused is in good hands already. */
const isOwnersAlone = ({ isOpen, role, memberId, exceptMemberId }: AlertRow) =>
  isOpen && role === null && memberId !== exceptMemberId;

/** An alert for a request's owner goes to every operator once the owner has left, or has let their turn pass. */
export function registerOwnersTurn(context: Context): void {
  const { db, tasks, alerts, clock } = context;

  const watch = tasks.define<{ alertId: string }>('alerts.owners-turn', async ({ alertId }) => {
    const alert = await db.sql.selectFrom('alerts').selectAll().where('id', '=', alertId).executeTakeFirst();
    if (!alert || !isOwnersAlone(alert) || (await keepWaiting(context, [alert])).length === 0)
      return undefined;

    const leftMs = msBetween(clock.now(), addMs(alert.createdAt, OWNERS_TURN_MS));
    if (leftMs > 0 && (await db.prepared(OWNER_IS_THERE, [alert.jobId, alert.memberId])).length > 0)
      return { retryAfterMs: Math.min(leftMs, LOOK_EVERY_MS) };
    if ((await db.prepared(A_COLLEAGUE, [alert.orgId, alert.memberId])).length > 0)
      await db.transaction((tx) => alerts.passToOperators(tx, alertId));
    return undefined;
  });

  alerts.addDelivery((alert) => (isOwnersAlone(alert) ? [watch({ alertId: alert.id })] : []));
}

import { addMs, msBetween, SECOND } from '@taxi/domain/common/time';
import { OWNERS_TURN_MS } from '@taxi/domain/jobs/open-alerts';
import type { Context } from '../../context';
import type { AlertRow } from '../../core/alerts';
import { keepWaiting } from './open-alerts';

const LOOK_EVERY_MS = 10 * SECOND;

const OWNER_AT_WORK = `select members.id from jobs join members on members.id = jobs.owner_id
  where jobs.id = $1 and members.active and not members.away
    and exists (select from sessions where sessions.user_id = members.user_id)`;

const A_COLLEAGUE = 'select from members where org_id = $1 and id <> $2 and active limit 1';

/** What the owner has caused is in good hands already, and a handover concerns nobody else. */
const isOwnersAlone = ({ kind, isOpen, role, memberId, exceptMemberId }: AlertRow) =>
  isOpen &&
  role === null &&
  memberId !== exceptMemberId &&
  kind !== 'handed_over' &&
  kind !== 'shift_handed_over';

/** An alert follows its request's owner, and goes to every operator once they have left or let their turn pass. */
export function registerOwnersTurn(context: Context): void {
  const { db, tasks, alerts, clock } = context;

  const watch = tasks.define<{ alertId: string }>('alerts.owners-turn', async ({ alertId }) => {
    const alert = await db.sql.selectFrom('alerts').selectAll().where('id', '=', alertId).executeTakeFirst();
    if (!alert || !isOwnersAlone(alert) || (await keepWaiting(context, [alert])).length === 0)
      return undefined;

    const leftMs = msBetween(clock.now(), addMs(alert.createdAt, OWNERS_TURN_MS));
    const [owner] = leftMs > 0 ? await db.prepared<{ id: string }>(OWNER_AT_WORK, [alert.jobId]) : [];
    if (owner?.id === alert.memberId) return { retryAfterMs: Math.min(leftMs, LOOK_EVERY_MS) };
    if (owner) await db.transaction((tx) => alerts.passOn(tx, alertId, { memberId: owner.id }));
    else if ((await db.prepared(A_COLLEAGUE, [alert.orgId, alert.memberId])).length > 0)
      await db.transaction((tx) => alerts.passOn(tx, alertId, { role: 'operator' }));
    return undefined;
  });

  alerts.addDelivery((alert) => (isOwnersAlone(alert) ? [watch({ alertId: alert.id })] : []));
}

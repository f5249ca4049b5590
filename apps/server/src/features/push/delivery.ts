import type { PushDevice } from '@taxi/domain/api/notifications';
import type { Language } from '@taxi/domain/common/fields';
import { addMs, HOUR, type Instant } from '@taxi/domain/common/time';
import { type Alert, alertText } from '@taxi/domain/jobs/alerts';
import type { Context } from '../../context';
import { alertsAsKeptBy } from '../../core/jobs/provider-copies';
import { createSharedWrite } from '../../db/shared-statement';
import { bulkWrite } from '../../db/bulk-write';
import type { PushGateway } from './gateway';
import { noteOutcome } from './outcomes';

/** An alert older than this would wake someone for nothing. */
const PUSH_LIFE_MS = HOUR;

const ALERTS_WITH_DEVICES = `alerts
  join members on members.org_id = alerts.org_id and members.active
    and (members.role = alerts.role or members.id = alerts.member_id)
    and members.id is distinct from alerts.except_member_id
  join push_tokens on push_tokens.member_id = members.id`;

const FIND_PUSHES = `select alerts.id as "alertId", session_id as "sessionId", device
  from ${ALERTS_WITH_DEVICES} where alerts.id = any($1::uuid[])`;

// Asked again at each attempt, since the member or the device may have gone meanwhile.
const LOAD_PUSH = `select alerts.id, kind, job_id as "jobId", scheduled_at as "scheduledAt",
    pickup_address as "pickupAddress", pickup_time_zone as "pickupTimeZone",
    alerts.created_at as "createdAt", token, device, refused_at as "refusedAt",
    alerts.org_id as "orgId", language, time_zone as "timeZone"
  from ${ALERTS_WITH_DEVICES}
  join users on users.id = members.user_id
  join organisations on organisations.id = alerts.org_id
  where alerts.id = $1 and session_id = $2`;

interface PushIds {
  alertId: string;
  sessionId: string;
}

type Push = Alert & {
  orgId: string;
  token: string;
  refusedAt: Instant | null;
  device: PushDevice;
  language: Language;
  timeZone: string;
};

/** One task commits with each alert, and makes one for each device, so that each is retried by itself. */
export function registerDelivery({ db, tasks, alerts, clock, log }: Context, gateway: PushGateway): void {
  const toDevice = tasks.define<PushIds>('push.device', async ({ alertId, sessionId }, { attempt }) => {
    const [push] = await db.prepared<Push>(LOAD_PUSH, [alertId, sessionId]);
    if (!push) return undefined;
    const expiresAt = addMs(push.createdAt, PUSH_LIFE_MS);
    if (clock.now() >= expiresAt) return undefined;

    const { device, language, timeZone, jobId, kind } = push;
    const [alert = push] = await alertsAsKeptBy(db, push.orgId, [push]);
    const message = {
      ...alertText(alert, language, timeZone),
      data: { alertId, jobId, kind },
      expiresAt: new Date(expiresAt),
    };
    const result = await gateway.send(device, message, attempt);
    await noteOutcome(db, push, result, clock.now());
    if ('reason' in result)
      log.warn({ platform: device.platform, attempt, ...result }, 'a push was not delivered');
    return result.outcome === 'retry' ? { retryAfterMs: Math.min(result.afterMs, PUSH_LIFE_MS) } : undefined;
  });

  const fanOut = createSharedWrite(db, async (executor, alertIds: string[]) => {
    const pushes = await executor.prepared<PushIds & Pick<Push, 'device'>>(FIND_PUSHES, [alertIds]);
    const rows = pushes
      .filter(({ device }) => gateway.canReach(device))
      .map(({ alertId, sessionId }) => toDevice({ alertId, sessionId }, { lane: `push ${sessionId}` }));
    await bulkWrite(executor, [{ tasks: rows }]);
    tasks.wakeFor(rows);
    return undefined;
  });

  const toAudience = tasks.define<{ alertId: string }>('push.alert', ({ alertId }) => fanOut(alertId));
  alerts.addDelivery(({ id }) => [toAudience({ alertId: id })]);
}

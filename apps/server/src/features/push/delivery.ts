import { addMs, HOUR, msBetween } from '@taxi/domain/common/time';
import { alertText } from '@taxi/domain/jobs/alerts';
import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import type { PushGateway } from './gateway';

/** An alert older than this would wake someone for nothing. */
const PUSH_LIFE_MS = HOUR;

/** Joins an alert to the devices of the active members in its audience. */
const devicesFor = ({ sql }: Executor, alertId: string) =>
  sql
    .selectFrom('alerts')
    .innerJoin('members', (join) =>
      join
        .onRef('members.orgId', '=', 'alerts.orgId')
        .on('members.active', '=', true)
        .on((row) =>
          row.or([
            row('members.role', '=', row.ref('alerts.role')),
            row('members.id', '=', row.ref('alerts.memberId')),
          ]),
        )
        .onRef('members.id', 'is distinct from', 'alerts.exceptMemberId'),
    )
    .innerJoin('pushTokens', 'pushTokens.memberId', 'members.id')
    .where('alerts.id', '=', alertId);

/** One task commits with each alert, and makes one for each device, so that each is retried by itself. */
export function registerDelivery({ db, tasks, alerts, clock, log }: Context, gateway: PushGateway): void {
  const toDevice = tasks.define<{ alertId: string; sessionId: string }>(
    'push.device',
    async (ids, { attempt }) => {
      const target = await devicesFor(db, ids.alertId)
        .where('sessionId', '=', ids.sessionId)
        .innerJoin('users', 'users.id', 'members.userId')
        .innerJoin('organisations', 'organisations.id', 'alerts.orgId')
        .selectAll('alerts')
        .select(['token', 'device', 'language', 'timeZone'])
        .executeTakeFirst();
      if (!target) return undefined;

      const { token, device, language, timeZone, ...alert } = target;
      const expiresAt = addMs(alert.createdAt, PUSH_LIFE_MS);
      if (msBetween(clock.now(), expiresAt) <= 0) return undefined;

      const data = { alertId: alert.id, jobId: alert.jobId, kind: alert.kind };
      const message = { ...alertText(alert, language, timeZone), data, expiresAt: new Date(expiresAt) };
      const result = await gateway.send(device, message, attempt);
      if (result.outcome === 'token_invalid')
        await db.sql.deleteFrom('pushTokens').where('token', '=', token).execute();
      if ('reason' in result)
        log.warn({ platform: device.platform, attempt, ...result }, 'a push was not delivered');
      return result.outcome === 'retry'
        ? { retryAfterMs: Math.min(result.afterMs, PUSH_LIFE_MS) }
        : undefined;
    },
  );

  const toAudience = tasks.define<{ alertId: string }>('push.alert', async ({ alertId }) => {
    const devices = await devicesFor(db, alertId).select(['sessionId', 'device']).execute();
    const pushes = devices
      .filter(({ device }) => gateway.canReach(device))
      .map(({ sessionId }) => toDevice({ alertId, sessionId }, { lane: `push ${sessionId}` }));
    if (pushes.length > 0) await db.transaction((tx) => tasks.enqueue(tx, ...pushes));
    return undefined;
  });

  alerts.addDelivery(({ id }) => [toAudience({ alertId: id })]);
}

import { type PushObstacle, pushApi } from '@taxi/domain/api/notifications';
import { addMs, MINUTE } from '@taxi/domain/common/time';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import { type Limit, spend } from '../../runtime/limits';
import { newId } from '../../runtime/secrets';
import type { PushGateway } from './gateway';
import { noteOutcome } from './outcomes';

const TESTS_PER_MEMBER: Limit = { name: 'test pushes', max: 20, perMs: 10 * MINUTE };

const TEST_TEXT = {
  en: { title: 'Test alert', body: 'A new job will sound like this.' },
  es: { title: 'Aviso de prueba', body: 'Así sonará un servicio nuevo.' },
};

/** From the least bad to the worst. A driver with several devices is as reachable as the best one. */
const OBSTACLES = [null, 'muted', 'refused', 'not_set_up', 'no_device'] as const;

/** Whether pushes get through: tried by each person on their own device, and listed for dispatchers. */
export function registerReach({ api, db }: Context, gateway: PushGateway): void {
  function obstacleOf({
    device,
    refusedAt,
  }: { device: Tables['pushTokens']['device'] | null } & Pick<
    Tables['pushTokens'],
    'refusedAt'
  >): PushObstacle | null {
    if (!device) return 'no_device';
    if (!gateway.canReach(device)) return 'not_set_up';
    if (refusedAt) return 'refused';
    return device.muted ? 'muted' : null;
  }

  api.handle(pushApi.unreachable, async ({ actor }) => {
    const devices = await db.sql
      .selectFrom('members')
      .leftJoin('pushTokens', 'pushTokens.memberId', 'members.id')
      .select(['members.id', 'device', 'refusedAt'])
      .where((row) => row.and({ orgId: actor.orgId, active: true, drives: true }))
      .execute();

    const best = new Map<string, PushObstacle | null>();
    for (const row of devices) {
      const [obstacle, known] = [obstacleOf(row), best.get(row.id)];
      if (known === undefined || OBSTACLES.indexOf(obstacle) < OBSTACLES.indexOf(known))
        best.set(row.id, obstacle);
    }
    return [...best].flatMap(([memberId, obstacle]) => (obstacle ? [{ memberId, obstacle }] : []));
  });

  api.handle(pushApi.test, async ({ caller, actor, now }) => {
    await spend(db, TESTS_PER_MEMBER, actor.id, now);
    const alertId = newId();
    const target = await db.sql
      .selectFrom('pushTokens')
      .innerJoin('members', 'members.id', 'pushTokens.memberId')
      .innerJoin('users', 'users.id', 'members.userId')
      .select(['token', 'device', 'refusedAt', 'users.language'])
      .where('sessionId', '=', caller.credentialId)
      .executeTakeFirst();
    if (!target) return { alertId, outcome: 'no_device' as const };
    if (!gateway.canReach(target.device)) return { alertId, outcome: 'not_set_up' as const };

    const message = {
      ...TEST_TEXT[target.language],
      data: { alertId, kind: 'test' as const },
      expiresAt: new Date(addMs(now, MINUTE)),
    };
    const result = await gateway.send(target.device, message, 1);
    await noteOutcome(db, target, result, now);
    const outcomes = { sent: 'sent', token_invalid: 'no_device', retry: 'busy', refused: 'refused' } as const;
    return { alertId, outcome: outcomes[result.outcome] };
  });
}

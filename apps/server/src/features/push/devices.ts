import { ECDH } from 'node:crypto';
import { pushApi, type PushDevice } from '@taxi/domain/api/notifications';
import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields, enforce } from '@taxi/domain/common/refusals';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { PushGateway } from './gateway';

function checkBrowserKey(p256dh: string): void {
  try {
    ECDH.convertKey(p256dh, 'prime256v1', 'base64url');
  } catch {
    throw badFields(fieldError('keys.p256dh', 'invalid'));
  }
}

const tokenOf = (device: PushDevice) => (device.platform === 'web' ? device.endpoint : device.token);

/** A session has one device, and a device the session that registered it last. */
async function store({ sql }: Transaction, row: Omit<Tables['pushTokens'], 'refusedAt'>): Promise<void> {
  const { sessionId, token } = row;
  const session = await sql
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  enforce(session ? null : 'unauthenticated');
  await sql
    .insertInto('pushTokens')
    .values(row)
    .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
    .execute();
  // A locked one is being taken over by another session, and waiting for it could deadlock.
  const earlier = sql
    .selectFrom('pushTokens')
    .select('token')
    .where('sessionId', '=', sessionId)
    .where('token', '<>', token);
  await sql.deleteFrom('pushTokens').where('token', 'in', earlier.forUpdate().skipLocked()).execute();
}

export function registerDevices({ api, db }: Context, gateway: PushGateway): void {
  api.handle(pushApi.webKey, async () => ({ publicKey: (await gateway.vapid()).publicKey }));

  api.handle(pushApi.register, async ({ body: device, caller, actor, now }) => {
    if (device.platform === 'web') {
      checkBrowserKey(device.keys.p256dh);
      await gateway.guard.enforce('endpoint', device.endpoint);
    }
    const holder = { sessionId: caller.credentialId, memberId: actor.id };
    await db.transaction((tx) => store(tx, { token: tokenOf(device), device, ...holder, updatedAt: now }));
    return { deliverable: gateway.canReach(device) };
  });

  api.write(pushApi.unregister, async ({ tx, caller }) => {
    await tx.sql.deleteFrom('pushTokens').where('sessionId', '=', caller.credentialId).execute();
  });
}

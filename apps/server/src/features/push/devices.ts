import { ECDH } from 'node:crypto';
import { pushApi, type PushDevice } from '@taxi/domain/api/notifications';
import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields } from '@taxi/domain/common/refusals';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import type { PushGateway } from './gateway';

function checkBrowserKey(p256dh: string): void {
  try {
    ECDH.convertKey(p256dh, 'prime256v1', 'base64url');
  } catch {
    throw badFields(fieldError('keys.p256dh', 'invalid'));
  }
}

const tokenOf = (device: PushDevice) => (device.platform === 'web' ? device.endpoint : device.token);

async function forgetDeviceOf({ sql }: Transaction, sessionId: string): Promise<void> {
  await sql.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
}

/** A session has one device, and a device the session that registered it last. */
export function registerDevices({ api, db }: Context, gateway: PushGateway): void {
  api.handle(pushApi.webKey, async () => ({ publicKey: (await gateway.vapid()).publicKey }));

  api.handle(pushApi.register, async ({ body: device, caller, actor, now }) => {
    if (device.platform === 'web') {
      checkBrowserKey(device.keys.p256dh);
      await gateway.guard.enforce('endpoint', device.endpoint);
    }
    const holder = { sessionId: caller.credentialId, memberId: actor.id, device, updatedAt: now };
    await db.transaction(async (tx) => {
      await forgetDeviceOf(tx, holder.sessionId);
      await tx.sql
        .insertInto('pushTokens')
        .values({ token: tokenOf(device), ...holder })
        .onConflict((conflict) => conflict.column('token').doUpdateSet(holder))
        .execute();
    });
    return { deliverable: gateway.canReach(device) };
  });

  api.write(pushApi.unregister, ({ tx, caller }) => forgetDeviceOf(tx, caller.credentialId));
}

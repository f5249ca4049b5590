import type { PushDevice } from '@taxi/domain/api/notifications';
import { generateVAPIDKeys } from 'web-push';
import type { Context } from '../../context';
import { DestinationGuard } from '../../outbound/destination-guard';
import { GuardedClient } from '../../outbound/guarded-client';
import { generatedKey } from '../../runtime/secrets';
import { apnsSender } from './senders/apns';
import { fcmSender } from './senders/fcm';
import { backoffMs, type PushMessage, type PushOutcome } from './senders/sender';
import { type Vapid, webPushSender } from './senders/web-push';

/** Push services want some contact even from a server that has no public address. */
const NO_CONTACT = 'mailto:taxi-dispatch@example.com';

export type PushGateway = ReturnType<typeof createPushGateway>;

/** The three push services behind one door. */
export function createPushGateway({ config: { push, publicUrl }, db, clock, background }: Context) {
  const now = () => new Date(clock.now());
  const contact = push.web.contact ?? (publicUrl.startsWith('https:') ? publicUrl : NO_CONTACT);
  let known: Vapid | undefined;
  const vapid = async () => (known ??= { contact, ...(await generatedKey(db, 'vapid', generateVAPIDKeys)) });

  const guard = new DestinationGuard(push.web.allowedHosts);
  const senders = {
    android: push.fcm && fcmSender(push.fcm, now),
    ios: push.apns && apnsSender(push.apns, now),
    web: webPushSender(vapid, new GuardedClient(guard), now),
  };
  for (const sender of Object.values(senders)) if (sender) background.onClose(sender.close);

  function handOver(device: PushDevice, message: PushMessage, attempt: number) {
    if (device.platform === 'android') return senders.android?.send(device, message, attempt);
    if (device.platform === 'ios') return senders.ios?.send(device, message, attempt);
    return senders.web.send(device, message, attempt);
  }

  return {
    guard,
    vapid,
    canReach: ({ platform }: PushDevice): boolean => senders[platform] !== undefined,

    async send(device: PushDevice, message: PushMessage, attempt: number): Promise<PushOutcome> {
      try {
        return (await handOver(device, message, attempt)) ?? { outcome: 'refused', reason: 'no credentials' };
      } catch (error) {
        // Never the error itself, which may quote the device's address or our credentials.
        const { code, name } = error as NodeJS.ErrnoException;
        return { outcome: 'retry', afterMs: backoffMs(attempt), reason: `no answer (${code ?? name})` };
      }
    },
  };
}

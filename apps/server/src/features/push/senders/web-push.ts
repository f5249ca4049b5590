import { HOUR } from '@taxi/domain/common/time';
import { LRUCache } from 'lru-cache';
import { encrypt, getVapidHeaders, type PushSubscription, type VapidKeys } from 'web-push';
import type { GuardedClient } from '../../../outbound/guarded-client';
import { retryAfterMs } from '../../../outbound/retry-after';
import { backoffMs, RATE_LIMITED_WAIT_MS, secondsToLive, type PushSender } from './sender';

const ENCODING = 'aes128gcm';

export interface Vapid extends VapidKeys {
  /** Where a push service can reach whoever runs this server. */
  contact: string;
}

/** Sends to browsers. The library signs and encrypts; the guarded client sends, as users give the address. */
export function webPushSender(
  loadVapid: () => Promise<Vapid>,
  client: GuardedClient,
  now: () => Date,
): PushSender<PushSubscription> {
  // A signature lasts 12 hours, and Apple asks for a new one at most once an hour.
  const authorizations = new LRUCache<string, string>({
    max: 100,
    ttl: 6 * HOUR,
    async fetchMethod(origin) {
      const { contact, publicKey, privateKey } = await loadVapid();
      return getVapidHeaders(origin, contact, publicKey, privateKey, ENCODING).Authorization;
    },
  });

  return {
    async send({ endpoint, keys }, message, attempt) {
      const { title, body, data } = message;
      const { statusCode, headers } = await client.post(
        endpoint,
        {
          authorization: await authorizations.forceFetch(new URL(endpoint).origin),
          'content-encoding': ENCODING,
          'content-type': 'application/octet-stream',
          ttl: String(secondsToLive(message, now())),
          urgency: 'high',
        },
        encrypt(keys.p256dh, keys.auth, JSON.stringify({ title, body, data }), ENCODING).cipherText,
      );
      if (statusCode < 300) return { outcome: 'sent' };
      if (statusCode === 404 || statusCode === 410) return { outcome: 'token_invalid' };

      const reason = String(statusCode);
      const asked = retryAfterMs(headers['retry-after'], now());
      if (statusCode === 429) return { outcome: 'retry', afterMs: asked ?? RATE_LIMITED_WAIT_MS, reason };
      if (statusCode >= 500) return { outcome: 'retry', afterMs: asked ?? backoffMs(attempt), reason };
      return { outcome: 'refused', reason };
    },
    close: () => client.close(),
  };
}

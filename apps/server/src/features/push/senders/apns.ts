import { createSigner } from 'fast-jwt';
import { Agent, request } from 'undici';
import { z } from 'zod';
import { OUTBOUND_TIMEOUT_MS } from '../../../outbound/guarded-client';
import type { ApnsConfig } from '../config';
import { backoffMs, type PushSender } from './sender';

/** Apple refuses a provider token older than 60 minutes, and a new one sooner than 20. */
const PROVIDER_TOKEN_LIFE_MS = 40 * 60_000;
const SERVER_ERROR_WAIT_MS = 15 * 60_000;
/** Apple treats frequent reconnection as an attack. */
const IDLE_CONNECTION_MS = 60 * 60_000;

const errorAnswer = z.object({ reason: z.string() }).catch({ reason: '' });

interface AppleDevice {
  token: string;
  environment: keyof ApnsConfig['urls'];
}

/** Sends to iPhones through the Apple Push Notification service, over HTTP/2. */
export function apnsSender(config: ApnsConfig, now: () => Date): PushSender<AppleDevice> {
  const agent = new Agent({ allowH2: true, keepAliveTimeout: IDLE_CONNECTION_MS });
  const sign = createSigner({ key: config.key, algorithm: 'ES256', kid: config.keyId, iss: config.teamId });
  let provider: { jwt: string; renewAt: number } | undefined;

  function providerToken(): string {
    const time = now().getTime();
    if (!provider || time >= provider.renewAt) {
      provider = { jwt: sign({ iat: Math.floor(time / 1000) }), renewAt: time + PROVIDER_TOKEN_LIFE_MS };
    }
    return provider.jwt;
  }

  return {
    async send({ token, environment }, message, attempt) {
      const jwt = providerToken();
      const { statusCode, body } = await request(new URL(`/3/device/${token}`, config.urls[environment]), {
        method: 'POST',
        dispatcher: agent,
        signal: AbortSignal.timeout(OUTBOUND_TIMEOUT_MS),
        headers: {
          authorization: `bearer ${jwt}`,
          'apns-topic': config.bundleId,
          'apns-push-type': 'alert',
          'apns-priority': '10',
          'apns-expiration': String(Math.floor(message.expiresAt.getTime() / 1000)),
          'apns-collapse-id': message.data.alertId,
        },
        // expo-notifications hands the app only the top-level `body` object.
        body: JSON.stringify({
          aps: { alert: { title: message.title, body: message.body }, sound: 'default' },
          body: message.data,
        }),
      });
      const { reason: cause } = errorAnswer.parse(await body.json().catch(() => null));
      if (statusCode === 200) return { outcome: 'sent' };
      // Each token is stored with its environment, so a bad one is not merely at the wrong host.
      if (statusCode === 410 || cause === 'BadDeviceToken') return { outcome: 'token_invalid' };

      const reason = `${statusCode} ${cause}`.trim();
      if (statusCode >= 500) return { outcome: 'retry', afterMs: SERVER_ERROR_WAIT_MS, reason };
      const expired = cause === 'ExpiredProviderToken';
      if (expired && provider?.jwt === jwt) provider = undefined;
      if (expired || statusCode === 429 || cause === 'IdleTimeout') {
        return { outcome: 'retry', afterMs: backoffMs(attempt), reason };
      }
      return { outcome: 'refused', reason };
    },
    close: () => agent.destroy(),
  };
}

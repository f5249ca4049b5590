import { channelOf } from '@taxi/domain/jobs/alert-sounds';
import { createSigner } from 'fast-jwt';
import { z } from 'zod';
import type { ApnsConfig } from '../../../settings/push';
import { Http2Client } from './http2-client';
import { backoffMs, type PushSender } from './sender';

/** Apple refuses a provider token older than 60 minutes, and a new one sooner than 20. */
const PROVIDER_TOKEN_LIFE_MS = 40 * 60_000;
const SERVER_ERROR_WAIT_MS = 15 * 60_000;

const errorAnswer = z.object({ reason: z.string() }).catch({ reason: '' });

interface AppleDevice {
  token: string;
  environment: keyof ApnsConfig['urls'];
}

/** Sends to iPhones through the Apple Push Notification service, over HTTP/2. */
export function apnsSender(config: ApnsConfig, now: () => Date): PushSender<AppleDevice> {
  const hosts = {
    production: new Http2Client(config.urls.production),
    sandbox: new Http2Client(config.urls.sandbox),
  };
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
      const headers = {
        authorization: `bearer ${jwt}`,
        'apns-topic': config.bundleId,
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-expiration': String(Math.floor(message.expiresAt.getTime() / 1000)),
        'apns-collapse-id': message.data.alertId,
      };
      const { status, body } = await hosts[environment].post(`/3/device/${token}`, headers, {
        aps: {
          alert: { title: message.title, body: message.body },
          sound: channelOf(message.data.kind).sound,
          // Otherwise the Driving Focus and the notification summary would hold it back.
          'interruption-level': 'time-sensitive',
        },
        // expo-notifications hands the app only this top-level object.
        body: message.data,
      });
      const { reason: cause } = errorAnswer.parse(body);
      if (status === 200) return { outcome: 'sent' };
      // Each token is stored with its environment, so a bad one is not merely at the wrong host.
      if (status === 410 || cause === 'BadDeviceToken') return { outcome: 'token_invalid' };

      const reason = `${status} ${cause}`.trim();
      if (status >= 500) return { outcome: 'retry', afterMs: SERVER_ERROR_WAIT_MS, reason };
      const expired = cause === 'ExpiredProviderToken';
      if (expired && provider?.jwt === jwt) provider = undefined;
      if (expired || status === 429 || cause === 'IdleTimeout') {
        return { outcome: 'retry', afterMs: backoffMs(attempt), reason };
      }
      return { outcome: 'refused', reason };
    },
    close: () => Object.values(hosts).forEach((host) => host.close()),
  };
}

import { channelOf } from '@taxi/domain/jobs/alert-sounds';
import { gaxios, JWT } from 'google-auth-library';
import { Agent, request } from 'undici';
import { z } from 'zod';
import { OUTBOUND_TIMEOUT_MS } from '../../../outbound/guarded-client';
import { retryAfterMs } from '../../../outbound/retry-after';
import type { FcmConfig } from '../../../settings/push';
import { backoffMs, RATE_LIMITED_WAIT_MS, secondsToLive, type PushSender } from './sender';

const errorDetail = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string() })).default([]),
});

const errorAnswer = z
  .object({ error: z.object({ message: z.string(), details: z.array(errorDetail).default([]) }) })
  .catch({ error: { message: '', details: [] } });

/** `INVALID_ARGUMENT` also answers a bad payload, and 404 a wrong project: neither may cost a token. */
function blamesToken({ error }: z.output<typeof errorAnswer>): boolean {
  return error.details.some(
    ({ errorCode, fieldViolations }) =>
      errorCode === 'UNREGISTERED' ||
      (errorCode === 'INVALID_ARGUMENT' && /registration token/i.test(error.message)) ||
      fieldViolations.some(({ field }) => field === 'message.token'),
  );
}

/** OAuth answers a revoked key or a deleted account with 400 or 401, and would do so at every retry. */
function nullIfKeyRefused(error: unknown): null {
  if (error instanceof gaxios.GaxiosError && (error.status === 400 || error.status === 401)) return null;
  throw error;
}

/** Sends to Android phones through Firebase Cloud Messaging's HTTP v1 API. */
export function fcmSender({ account, url }: FcmConfig, now: () => Date): PushSender<{ token: string }> {
  const agent = new Agent();
  const auth = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: {
      timeout: OUTBOUND_TIMEOUT_MS,
      // The library ignores the token address that the key file names.
      fetchImplementation: (_url, init) => fetch(account.token_uri, init),
    },
  });

  return {
    async send({ token }, message, attempt) {
      const access = await auth.getAccessToken().catch(nullIfKeyRefused);
      if (!access) return { outcome: 'refused', reason: "Google refused the service account's key" };
      const { statusCode, headers, body } = await request(
        new URL(`/v1/projects/${account.project_id}/messages:send`, url),
        {
          method: 'POST',
          dispatcher: agent,
          signal: AbortSignal.timeout(OUTBOUND_TIMEOUT_MS),
          headers: { authorization: `Bearer ${access.token}`, 'content-type': 'application/json' },
          body: JSON.stringify({
            message: {
              token,
              android: { priority: 'high', ttl: `${secondsToLive(message, now())}s` },
              // FCM keeps only the last of the messages with `notification` for a phone out of coverage, and
              // throttles them. expo-notifications shows a data message by these four names instead.
              data: {
                ...message.data,
                title: message.title,
                message: message.body,
                channelId: channelOf(message.data.kind).id,
                // A repeat after a lost answer replaces the notification with the same tag.
                tag: message.data.alertId,
              },
            },
          }),
        },
      );
      const answer = errorAnswer.parse(await body.json().catch(() => null));
      if (statusCode === 200) return { outcome: 'sent' };
      if (blamesToken(answer)) return { outcome: 'token_invalid' };

      const reason = `${statusCode} ${answer.error.details[0]?.errorCode ?? ''}`.trim();
      const asked = retryAfterMs(headers['retry-after'], now());
      if (statusCode === 429) return { outcome: 'retry', afterMs: asked ?? RATE_LIMITED_WAIT_MS, reason };
      if (statusCode >= 500)
        return { outcome: 'retry', afterMs: Math.max(asked ?? 0, backoffMs(attempt)), reason };
      return { outcome: 'refused', reason };
    },
    close: () => agent.destroy(),
  };
}

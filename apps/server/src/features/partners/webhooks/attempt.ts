import type { WebhookDelivery } from '@taxi/domain/api/partners';
import { Webhook as Signer } from 'standardwebhooks';
import { RefusedDestination } from '../../../outbound/destination-guard';
import type { GuardedClient } from '../../../outbound/guarded-client';
import { retryAfterMs } from '../../../outbound/retry-after';

export interface Attempt extends Pick<WebhookDelivery, 'responseStatus' | 'failure'> {
  /** The wait that the receiver asked for. */
  askedWaitMs?: number;
}

interface Message {
  id: string;
  url: string;
  secret: string;
  body: string;
}

function failureOf(error: unknown): Attempt['failure'] {
  if (error instanceof RefusedDestination) return 'private_host';
  return error instanceof Error && error.name === 'TimeoutError' ? 'timeout' : 'unreachable';
}

/** Signs and posts a message once, as Standard Webhooks describes. */
export async function attemptDelivery(
  client: GuardedClient,
  { id, url, secret, body }: Message,
  now: Date,
): Promise<Attempt> {
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'taxi-dispatch',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new Signer(secret).sign(id, now, body),
  };
  try {
    const answer = await client.post(url, headers, body);
    return {
      responseStatus: answer.statusCode,
      failure: answer.statusCode < 300 ? null : 'bad_status',
      askedWaitMs: retryAfterMs(answer.headers['retry-after'], now),
    };
  } catch (error) {
    return { responseStatus: null, failure: failureOf(error) };
  }
}

import { withJitter } from '../../../outbound/retry-after';

export interface PushMessage {
  title: string;
  body: string;
  /** A test has no job. */
  data: { alertId: string; jobId?: string; kind: string };
  /** After this the news is stale, and the service drops it rather than wake a phone. */
  expiresAt: Date;
}

export type PushOutcome =
  | { outcome: 'sent' }
  /** The service says that this device will never be reached again. */
  | { outcome: 'token_invalid' }
  | { outcome: 'retry'; afterMs: number; reason: string }
  /** Our request or credentials are at fault: a repeat would fail too, and the token is kept. */
  | { outcome: 'refused'; reason: string };

export interface PushSender<Device> {
  /** `attempt` counts from 1. Throws when the service cannot be reached. */
  send(device: Device, message: PushMessage, attempt: number): Promise<PushOutcome>;
  close: () => unknown;
}

export const RATE_LIMITED_WAIT_MS = 60_000;

/** Doubles from 10 s, as Firebase asks. */
export const backoffMs = (attempt: number) => withJitter(10_000 * 2 ** (attempt - 1));

export const secondsToLive = (message: PushMessage, now: Date) =>
  Math.max(0, Math.ceil((message.expiresAt.getTime() - now.getTime()) / 1000));

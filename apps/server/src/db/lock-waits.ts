import { setTimeout as sleep } from 'node:timers/promises';
import { DatabaseUnavailable } from './driver';

/**
 * Work that waits for a lock inside PostgreSQL keeps a connection and its own locks, and so holds up others.
 * It waits there only this long, then gives everything back and tries again from outside.
 */
export const LOCK_TIMEOUT_MS = 50;
const FIRST_PAUSE_MS = 10;
const LONGEST_PAUSE_MS = 500;
const PATIENCE_MS = 10_000;

const LOCK_NOT_AVAILABLE = '55P03';
const DEADLOCK = '40P01';

export const isLocked = (error: unknown): boolean =>
  [LOCK_NOT_AVAILABLE, DEADLOCK].includes((error as { code?: string } | null)?.code ?? '');

/** Repeats a statement or a whole transaction for as long as it meets a lock. */
export async function untilUnlocked<T>(attempt: () => Promise<T>): Promise<T> {
  let giveUpAt: number | undefined;
  for (let pauseMs = FIRST_PAUSE_MS; ; pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS)) {
    try {
      return await attempt();
    } catch (cause) {
      if (!isLocked(cause)) throw cause;
      giveUpAt ??= performance.now() + PATIENCE_MS;
      if (performance.now() > giveUpAt)
        throw new DatabaseUnavailable(`A row stayed locked for ${PATIENCE_MS / 1000} s.`, { cause });
    }
    await sleep(pauseMs * (0.5 + Math.random()));
  }
}

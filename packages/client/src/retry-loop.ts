import { SECOND } from '@taxi/domain/common/time';
import { ApiError, hasCode } from './http/api-error';

const LONGEST_WAIT_MS = 20 * SECOND;

/** Doubles from a second. Half of it is left to chance, so that a fleet does not come back all at once. */
export const backoffMs = (failures: number) =>
  Math.min(LONGEST_WAIT_MS, SECOND * 2 ** failures) * (0.5 + Math.random() / 2);

interface Options {
  onSettled?: (failed: boolean) => void;
  backoff?: typeof backoffMs;
}

/** Runs `work` on demand, never twice at once, and again on a timer for as long as it throws. */
export function createRetryLoop(work: () => Promise<void>, { onSettled, backoff = backoffMs }: Options = {}) {
  let running: Promise<void> | undefined;
  let isWanted = false;
  let isStopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function attempt() {
    clearTimeout(timer);
    try {
      await work();
      failures = 0;
      if (!isStopped) onSettled?.(false);
    } catch (error) {
      onSettled?.(true);
      // Only a new sign-in can help after a 401, and it runs the work again.
      if (isStopped || hasCode(error, 'unauthenticated')) return;
      const askedMs = error instanceof ApiError ? error.retryAfterMs : 0;
      timer = setTimeout(() => void run(), askedMs + backoff(failures++));
    }
  }

  async function attemptWhileWanted() {
    while (isWanted && !isStopped) {
      isWanted = false;
      await attempt();
    }
    running = undefined;
  }

  /** Resolves, and never rejects, once an attempt that began after this call has ended. */
  async function run(): Promise<void> {
    if (isStopped) return;
    isWanted = true;
    await (running ??= attemptWhileWanted());
  }

  return {
    run,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}

import { DAY, HOUR, MINUTE, SECOND } from '@taxi/domain/common/time';
import { withJitter } from '../../../outbound/retry-after';

const FIRST_WAITS_MS = [5 * SECOND, 30 * SECOND, 2 * MINUTE, 10 * MINUTE, 30 * MINUTE, HOUR];
const LONGEST_WAIT_MS = 2 * HOUR;
const RETRIED_FOR_MS = DAY;

/** The wait after a failed attempt, counted from 1, or null once a whole day has been tried. */
export function retryWaitMs(attempt: number, elapsedMs: number, askedWaitMs = 0): number | null {
  if (elapsedMs >= RETRIED_FOR_MS) return null;
  const scheduled = withJitter(FIRST_WAITS_MS[attempt - 1] ?? LONGEST_WAIT_MS);
  return Math.min(Math.max(scheduled, askedWaitMs), RETRIED_FOR_MS - elapsedMs);
}

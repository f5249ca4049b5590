import { addMs, DAY, type Instant, MINUTE, msBetween } from '../common/time';
import { dueSoonAt, isBooking, unansweredAt } from '../jobs/attention';
import type { Job } from '../jobs/model';
import type { Waits } from './settings';

const SLOWEST_RING_MS = 30 * MINUTE;
/** Long enough for a call to ring out. */
export const CALL_GAP_MIN = 1.5;
/** Counted from the first call. */
const CALLS_AFTER_MIN = [0, CALL_GAP_MIN, 6];
/** Each of those calls goes to the next person. */
export const MAX_ON_CALL = CALLS_AFTER_MIN.length;

function ringGapMs(waitedMs: number): number {
  if (waitedMs < 0) return Math.min(SLOWEST_RING_MS, Math.max(MINUTE, -waitedMs));
  if (waitedMs < 10 * MINUTE) return MINUTE;
  return waitedMs < 60 * MINUTE ? 5 * MINUTE : SLOWEST_RING_MS;
}

/** When an unanswered request rings again. Null once it is answered, or a day after its pickup was due. */
export function nextRingAt(job: Job, lastRingAt: Instant): Instant | null {
  if (job.status !== 'received') return null;
  const urgentSince = isBooking(job) ? dueSoonAt(job) : job.createdAt;
  const waitedMs = msBetween(urgentSince, lastRingAt);
  return waitedMs < DAY ? addMs(lastRingAt, ringGapMs(waitedMs)) : null;
}

/** When whoever is on call is texted, then phoned. The text and the first call come before the request may move on. */
export function wakeUpTimes(job: Job, waits: Waits): [text: Instant, ...calls: Instant[]] {
  const fifth = waits.escalateAfterMin / 5;
  const text = Math.min(waits.remindAfterMin, 2 * fifth);
  const firstCall = text + Math.min(1, fifth);
  return [
    unansweredAt(job, text),
    ...CALLS_AFTER_MIN.map((minutes) => unansweredAt(job, firstCall + minutes)),
  ];
}

import { addMs, type Instant, MINUTE, msBetween } from '@taxi/domain/common/time';
import { nextRingAt } from '@taxi/domain/escalation/waking';
import type { Context } from '../../context';

/** Each reminder commits the timer for the next one, so the series survives restarts and never doubles. */
export function registerRinging({ alerts, tasks, jobs, clock }: Context): void {
  const ringAgain = tasks.define<{ jobId: string; lastAt: Instant }>(
    'waking.ring',
    async ({ jobId, lastAt }) => {
      const job = await jobs.load(jobId);
      const at = job && nextRingAt(job, lastAt);
      if (!at) return undefined;
      const earlyByMs = msBetween(clock.now(), at);
      // A booking may be brought forward meanwhile.
      if (earlyByMs > 0) return { retryAfterMs: Math.min(earlyByMs, MINUTE) };
      await alerts.raiseOnce('still_waiting', job, lastAt);
      return undefined;
    },
  );

  alerts.addDelivery(({ kind, jobId, createdAt }) =>
    kind === 'still_waiting'
      ? [ringAgain({ jobId, lastAt: createdAt }, { runAt: addMs(createdAt, MINUTE) })]
      : [],
  );
}

import { type Instant, msBetween } from '@taxi/domain/common/time';
import { type Deadline, deadlinesOf } from '@taxi/domain/escalation/deadlines';
import { MIN_WAIT_MIN } from '@taxi/domain/escalation/settings';
import { currentAssignment } from '@taxi/domain/jobs/changes/driver-reports';
import type { Job } from '@taxi/domain/jobs/model';
import { strandedBy } from '@taxi/domain/jobs/stranded';
import { hasAccount } from '@taxi/domain/orgs/membership';
import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { loadTimeline } from '../../core/jobs/queries';
import { selectMembers } from '../../core/organisations';
import { loadFleet } from '../../core/stranded';
import { forwardAutomatically } from './auto-forward';
import { loadWaits } from './settings';

/** Timers are set for these, so that a change reads no settings. One that finds itself early waits on. */
export const SHORTEST_WAITS = { remindAfterMin: MIN_WAIT_MIN, escalateAfterMin: MIN_WAIT_MIN };

type Timer = Pick<Deadline, 'kind' | 'occasion'> & { jobId: string };

/** Whatever the driver has done since the assignment shows it, as does making the assignment themselves. */
async function driverKnows(executor: Executor, job: Job): Promise<boolean> {
  const timeline = currentAssignment(await loadTimeline(executor, job));
  if (timeline.some(({ actorId }) => actorId === job.driverId)) return true;
  // A driver with no account is told by word of mouth.
  const driver = await selectMembers(executor).where('id', '=', job.driverId).executeTakeFirst();
  return driver !== undefined && !hasAccount(driver);
}

const isStranded = async (executor: Executor, job: Job, now: Instant) =>
  strandedBy(job, await loadFleet(executor, job.providerOrgId, [job]), now) !== null;

/** A timer is never cancelled: when it comes due it looks at the job, and ends if its deadline is gone. */
export function registerTimers(context: Context): void {
  const { db, jobs, tasks, alerts, clock } = context;

  const timer = tasks.define<Timer>('escalation.timer', async ({ jobId, kind, occasion }) => {
    const job = await jobs.load(jobId);
    if (!job) return undefined;
    const waits = job.status === 'received' ? await loadWaits(db, job) : SHORTEST_WAITS;
    const deadline = deadlinesOf(job, waits).find((due) => due.kind === kind && due.occasion === occasion);
    if (!deadline) return undefined;

    const earlyByMs = msBetween(clock.now(), deadline.at);
    if (earlyByMs > 0) return { retryAfterMs: earlyByMs };
    if (kind === 'unseen' && (await driverKnows(db, job))) return undefined;
    if (kind === 'stranded' && !(await isStranded(db, job, clock.now()))) return undefined;

    await alerts.raiseOnce(kind, job, occasion);
    return kind === 'unanswered' ? forwardAutomatically(context, job) : undefined;
  });

  jobs.addEffect(({ before, after, events }) => {
    const isDriversOwn = events.some(({ actorId }) => actorId === after.driverId);
    const alreadySet = before ? deadlinesOf(before, SHORTEST_WAITS) : [];
    const timers = deadlinesOf(after, SHORTEST_WAITS)
      .filter(({ kind }) => kind !== 'unseen' || !isDriversOwn)
      .filter(
        ({ kind, at, occasion }) =>
          !alreadySet.some((set) => set.kind === kind && set.at === at && set.occasion === occasion),
      )
      .map(({ kind, at, occasion }) => timer({ jobId: after.id, kind, occasion }, { runAt: at }));
    return timers.length > 0 ? { rows: { tasks: timers } } : undefined;
  });
}

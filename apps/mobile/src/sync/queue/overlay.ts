import type { Job, JobEvent } from '@taxi/domain/jobs/model';
import { STEP_TIME } from '@taxi/domain/jobs/status';
import type { Member } from '@taxi/domain/orgs/model';
import { isPending, stillApplies, targetOf, type QueuedAction } from './action';

export type TimelineEvent = JobEvent & { /** Still on this device. */ pending?: true };

function apply(job: Job, { intent, at }: QueuedAction, member: Member): Job {
  switch (intent.kind) {
    case 'step':
      return { ...job, status: intent.toStatus, statusAt: at, [STEP_TIME[intent.toStatus]]: at };
    case 'no_show':
      return { ...job, noShowAt: at };
    case 'completion': {
      const { signature: _signature, notes = '', gpsKm = null, ...figures } = intent.completion;
      const completion = { ...figures, notes, gpsKm, jobId: job.id, enteredBy: member.id, enteredAt: at };
      return { ...job, status: 'completed', statusAt: at, closedAt: at, completion };
    }
  }
}

function eventOf({ id, intent, at, place }: QueuedAction, before: Job, member: Member): TimelineEvent {
  const isReport = intent.kind === 'no_show';
  return {
    id,
    jobId: before.id,
    type: isReport ? 'no_show' : 'status',
    fromValue: isReport ? null : before.status,
    toValue: targetOf(intent) ?? null,
    reason: (isReport && intent.reason) || null,
    actorId: member.id,
    actorName: member.displayName,
    actorRole: member.role,
    onBehalf: member.id !== before.driverId,
    at,
    claimedAt: at,
    receivedAt: at,
    timeFlag: null,
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    details: null,
    pending: true,
  };
}

/** A job as it will be once its pending actions arrive, and what they add to its detail. */
export function withPendingActions(serverJob: Job, actions: QueuedAction[], member: Member) {
  let job = serverJob;
  let signature: string | null | undefined;
  const events: TimelineEvent[] = [];
  for (const action of actions) {
    if (action.job.id !== job.id || !isPending(action) || !stillApplies(action, job)) continue;
    if (action.intent.kind === 'completion') signature = action.intent.completion.signature;
    events.push(eventOf(action, job, member));
    job = apply(job, action, member);
  }
  return { job, events, signature };
}

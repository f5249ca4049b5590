import { later } from '@taxi/domain/common/time';
import { mayDo } from '@taxi/domain/jobs/actions';
import { advanceJob } from '@taxi/domain/jobs/changes/advance';
import type { JobChange } from '@taxi/domain/jobs/changes/change';
import { recordCompletion } from '@taxi/domain/jobs/changes/complete';
import { reportNoShow } from '@taxi/domain/jobs/changes/driver-reports';
import { undoStep } from '@taxi/domain/jobs/changes/step-corrections';
import { tapStop } from '@taxi/domain/jobs/changes/trip';
import { BLANK_JOB } from '@taxi/domain/jobs/fields';
import type { Job, JobEvent, JobRecord } from '@taxi/domain/jobs/model';
import type { Actor } from '@taxi/domain/orgs/access';
import { isPending, ruleFor, stillApplies, type QueuedAction } from './action';

export type TimelineEvent = JobEvent & { /** Still on this device. */ pending?: true };

/** What the server will make of an action, by the server's own rules. */
function decide(job: JobRecord, { intent, at, place }: QueuedAction, actor: Actor): JobChange | null {
  const act = { actor, now: later(at, job.statusAt) };
  const tap = { version: job.version, at, ...place };
  switch (intent.kind) {
    case 'step':
      return advanceJob(act, job, { toStatus: intent.toStatus, ...tap });
    case 'undo':
      return undoStep(act, job, tap);
    case 'stop':
      return tapStop(act, job, { index: intent.index, undo: intent.undo, ...tap });
    case 'no_show':
      return reportNoShow(act, job, { reason: intent.reason, ...tap });
    case 'hand_back':
      // The job stays with its driver until the office knows, since nobody else is coming for the client.
      return null;
    case 'completion':
      // Its figures are the server's to judge, by the server's clock.
      return recordCompletion(act, job, { ...intent.completion, ...tap });
  }
}

/** A job as it will be once its pending actions arrive, and what they add to its detail. */
export function withPendingActions(serverJob: Job, actions: QueuedAction[], actor: Actor) {
  let job = serverJob;
  let signature: string | null | undefined;
  const events: TimelineEvent[] = [];
  for (const action of actions) {
    if (action.job.id !== job.id || !isPending(action) || !stillApplies(action, job)) continue;
    if (!mayDo(actor, job, ruleFor(action.intent), action.at)) continue;
    const change = decide({ ...BLANK_JOB, ...job }, action, actor);
    if (!change) continue;
    // A write that needs a connection must still name the version that the server has.
    job = { ...job, ...change.patch, version: job.version };
    signature = change.signature ?? signature;
    events.push(
      ...change.events.map((event) => ({ ...event, id: action.id, jobId: job.id, pending: true as const })),
    );
  }
  return { job, events, signature };
}

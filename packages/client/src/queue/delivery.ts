import { jobsApi } from '@taxi/domain/api/jobs';
import { ridesApi } from '@taxi/domain/api/rides';
import { tripsApi } from '@taxi/domain/api/trips';
import type { FieldError } from '@taxi/domain/common/field-errors';
import { hasFigures } from '@taxi/domain/jobs/driver-claims';
import type { Job } from '@taxi/domain/jobs/model';
import { STEP_TIME } from '@taxi/domain/jobs/status';
import { hasCode, isRefusal } from '../http/api-error';
import type { Api } from '../http/client';
import { stillApplies, targetOf, type ActionState, type ParkedReason, type QueuedAction } from './action';

/** What the server made of an action. Each function here throws when it is worth trying again. */
export type Verdict =
  | { is: 'applied' | 'made_for_them' | 'resend'; job: Job }
  /** A job to hand back had already left its driver. */
  | { is: 'needless'; job?: Job }
  | { is: 'refused'; errors: FieldError[] }
  | { is: 'parked'; reason: ParkedReason; job?: Job };

function send(api: Api, { id, job, intent, at, place, version }: QueuedAction) {
  const params = { id: job.id };
  const tap = { version, at, ...place };
  // A resend after a conflict is another request, and needs another key.
  const options = { idempotencyKey: `${id}-${version}` };
  switch (intent.kind) {
    case 'step':
      return api(jobsApi.advance, { params, body: { toStatus: intent.toStatus, ...tap } }, options);
    case 'undo':
      return api(ridesApi.undo, { params, body: { version, at } }, options);
    case 'stop':
      return api(
        tripsApi.tapStop,
        {
          params,
          body: {
            index: intent.index,
            stop: { lat: intent.lat, lng: intent.lng },
            undo: intent.undo,
            ...tap,
          },
        },
        options,
      );
    case 'completion':
      return api(jobsApi.complete, { params, body: { ...intent.completion, ...tap } }, options);
    case 'hand_back':
      return api(ridesApi.handBack, { params, body: { reason: intent.reason, version } }, options);
    case 'no_show':
      return api(jobsApi.reportNoShow, { params, body: { reason: intent.reason, ...tap } }, options);
  }
}

export async function deliver(api: Api, action: QueuedAction): Promise<Verdict> {
  try {
    return { is: 'applied', job: await send(api, action) };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const verdict = await reconcile(api, action, error.errors);
    const hasLeft = verdict.is === 'parked' && verdict.reason !== 'moved_on';
    return hasLeft && action.intent.kind === 'hand_back' ? { is: 'needless', job: verdict.job } : verdict;
  }
}

/** Looks at the job as it is now, to decide what becomes of an action that was turned down. */
export async function reconcile(api: Api, action: QueuedAction, errors: FieldError[]): Promise<Verdict> {
  let job: Job;
  let signature: string | null;
  try {
    const {
      events: _events,
      signature: drawn,
      ...current
    } = await api(jobsApi.get, { params: { id: action.job.id } });
    job = current;
    signature = drawn;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { is: 'parked', reason: hasCode(error, 'not_found') ? 'reassigned' : 'no_access' };
  }

  if (job.driverId !== action.job.driverId) return { is: 'parked', reason: 'reassigned', job };
  if (isAlreadyMade(action, job, signature))
    return { is: 'made_for_them', job: await claimTapTime(api, action, job) };
  if (stillApplies(action, job)) {
    if (job.version !== action.version) return { is: 'resend', job };
    if (action.intent.kind === 'completion') return { is: 'refused', errors };
  }
  const reason = job.status === 'cancelled' || job.status === 'completed' ? job.status : 'moved_on';
  return { is: 'parked', reason, job };
}

function isAlreadyMade({ intent }: QueuedAction, job: Job, signature: string | null) {
  switch (intent.kind) {
    case 'step':
      return job[STEP_TIME[intent.toStatus]] !== null;
    case 'stop':
      return intent.undo === (job.stopTimes?.[intent.index] === undefined);
    case 'no_show':
      return job.noShowAt !== null;
    case 'undo':
      return job[STEP_TIME[intent.step]] === null;
    case 'completion':
      // Someone else's figures don't replace the driver's, nor does the signature that they lack.
      return hasFigures(job, intent.completion) && (!intent.completion.signature || signature !== null);
  }
}

/** The driver was there first, and their drop-off may well be before the boarding time put in for them. */
async function claimTapTime(api: Api, { id, intent, at }: QueuedAction, job: Job) {
  if (intent.kind !== 'step' || at >= (job[STEP_TIME[intent.toStatus]] ?? at)) return job;
  const request = { params: { id: job.id }, body: { toStatus: intent.toStatus, at } };
  try {
    return await api(jobsApi.correctStepTime, request, { idempotencyKey: `${id}-time` });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return job;
  }
}

export async function sendLateReport(
  api: Api,
  { id, job, intent, at, place }: QueuedAction,
  reason: ParkedReason,
): Promise<ActionState> {
  const body = {
    toStatus: targetOf(intent),
    at,
    ...place,
    ...(intent.kind === 'undo' && { undo: true }),
    ...(intent.kind === 'stop' && { stop: intent.index, undo: intent.undo }),
    ...(intent.kind === 'completion' && { completion: intent.completion }),
    ...(intent.kind === 'no_show' && { noShow: true }),
    ...('reason' in intent && { reason: intent.reason }),
  } as const;
  try {
    await api(jobsApi.lateReport, { params: { id: job.id }, body }, { idempotencyKey: `${id}-late` });
    return { is: 'parked', reason, report: 'sent' };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { is: 'parked', reason: hasCode(error, 'not_found') ? 'no_access' : reason, report: 'refused' };
  }
}

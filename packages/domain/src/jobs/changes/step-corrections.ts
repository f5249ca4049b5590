import { fieldError } from '../../common/field-errors';
import { badFields, Refusal } from '../../common/refusals';
import { type Instant, later, startOfMinute } from '../../common/time';
import type { StepCorrection, StepTime, Undo } from '../inputs';
import type { Job, JobEvent, JobRecord } from '../model';
import { type DriverStep, isRide, nextStep, STEP_BEFORE, STEP_TIME, timeOfStatus } from '../status';
import { stepTime } from '../timing';
import {
  type Act,
  changed,
  driverTap,
  eventOf,
  type JobChange,
  type JobPatch,
  noted,
  permit,
} from './change';
import { currentAssignment } from './driver-reports';

/** Takes back the last driver step. The timeline keeps the step, and that it was taken back. */
export function undoStep(act: Act, job: JobRecord, { version, at, reason }: Undo): JobChange {
  permit(act, job, 'undo', version);
  if (!isRide(job.status)) throw new Refusal('illegal_transition');
  if (!reason && act.actor.id !== job.driverId) throw badFields(fieldError('reason', 'required'));

  const status = STEP_BEFORE[job.status];
  const patch: JobPatch = { status, statusAt: timeOfStatus(job, status) ?? job.statusAt };
  patch[STEP_TIME[job.status]] = null;
  if (job.status === 'on_site') patch.noShowAt = null;
  if (job.status === 'passenger_on_board') patch.stopTimes = [];
  const fields = { fromValue: job.status, toValue: status, reason: reason || null };
  return changed(act, job, patch, eventOf(act, 'undo', { ...driverTap(act, job, { at }), ...fields }));
}

/** The event of a step that stands, and not of an earlier one that was taken back. */
const standingStep = (job: JobRecord, timeline: JobEvent[], step: DriverStep) =>
  job[STEP_TIME[step]] === null
    ? undefined
    : currentAssignment(timeline)
        .filter(({ type, toValue }) => type === 'status' && toValue === step)
        .at(-1);

/** A step's new time, and its event if that must move with it. */
export interface Retiming {
  change: JobChange;
  retimed: JobEvent | null;
}

function retimeStep(act: Act, job: JobRecord, step: DriverStep, at: string, reason?: string): JobChange {
  const field = STEP_TIME[step];
  const patch: JobPatch = job.status === step ? { statusAt: at } : {};
  patch[field] = at;
  const details = { changes: [{ field, from: job[field], to: at }] };
  const fields = { fromValue: job[field], toValue: at, details, reason: reason ?? null };
  return changed(act, job, patch, eventOf(act, 'step_time', fields));
}

/**
 * A dispatcher made a step for a driver who had already tapped it out of coverage. The earlier tap becomes
 * the step's time, so that a true drop-off is not refused as being before boarding.
 */
export function correctStepTime(
  act: Act,
  job: JobRecord,
  timeline: JobEvent[],
  { toStatus, at }: StepTime,
): Retiming {
  permit(act, job, 'correctStepTime');
  const step = standingStep(job, timeline, toStatus);
  const previousAt = timeOfStatus(job, STEP_BEFORE[toStatus]);
  if (!step || !previousAt) throw new Refusal('illegal_transition');

  const time = stepTime(at, previousAt, act.now);
  if (!step.onBehalf || time.at >= step.at) return { change: noted(job), retimed: null };
  return { change: retimeStep(act, job, toStatus, time.at), retimed: { ...step, ...time } };
}

export const stepTimeRange = (job: Job, step: DriverStep, now: Instant) => ({
  earliest: timeOfStatus(job, STEP_BEFORE[step]) ?? job.createdAt,
  latest: timeOfStatus(job, nextStep(step)) ?? job.completion?.dropoffAt ?? now,
});

/** A dispatcher gives a step its true time, which must lie between its neighbours'. */
export function setStepTime(
  act: Act,
  job: JobRecord,
  timeline: JobEvent[],
  { toStatus, at: typed, reason, version }: StepCorrection,
): Retiming {
  permit(act, job, 'setStepTime', version);
  const current = job[STEP_TIME[toStatus]];
  if (current === null) throw new Refusal('illegal_transition');

  const { earliest, latest } = stepTimeRange(job, toStatus, act.now);
  // The form has no seconds, so the minute of the step before is valid.
  if (typed < startOfMinute(earliest) || typed > later(latest, earliest))
    throw badFields(fieldError('at', 'out_of_order'));

  const at = later(typed, earliest);
  if (at === current) return { change: noted(job), retimed: null };
  const step = standingStep(job, timeline, toStatus);
  return {
    change: retimeStep(act, job, toStatus, at, reason),
    retimed: step?.at === current ? { ...step, at, timeFlag: null } : null,
  };
}

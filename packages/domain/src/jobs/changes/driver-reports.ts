import { enforce } from '../../common/refusals';
import type { LateReport, NoShowReport, StepTime } from '../inputs';
import type { JobEvent, JobRecord } from '../model';
import { type DriverStep, STEP_TIME } from '../status';
import { stepTime } from '../timing';
import { canSeeJob, onceHeld } from '../visibility';
import {
  type Act,
  changed,
  driverTap,
  eventOf,
  type JobChange,
  type JobPatch,
  noted,
  permit,
  placeOf,
} from './change';

export function reportNoShow(act: Act, job: JobRecord, input: NoShowReport): JobChange {
  permit(act, job, 'reportNoShow', input.version);
  const event = eventOf(act, 'no_show', { ...driverTap(act, job, input), reason: input.reason || null });
  return changed(act, job, { noShowAt: event.at }, event);
}

/** The events since the job was last assigned. */
export const currentAssignment = <Event extends Pick<JobEvent, 'type'>>(timeline: Event[]): Event[] =>
  timeline.slice(Math.max(0, timeline.map(({ type }) => type).lastIndexOf('assignment')));

export function markSeen(act: Act, job: JobRecord, timeline: JobEvent[]): JobChange {
  permit(act, job, 'markSeen');
  const isSeen = currentAssignment(timeline).some(({ type }) => type === 'seen');
  return isSeen ? noted(job) : noted(job, eventOf(act, 'seen'));
}

const TIME_BEFORE = {
  en_route: 'assignedAt',
  on_site: 'enRouteAt',
  passenger_on_board: 'onSiteAt',
} as const satisfies Record<DriverStep, keyof JobRecord>;

/**
 * A dispatcher made a step for a driver who had already tapped it out of coverage. The earlier tap becomes
 * the step's time, so that a true drop-off is not refused as being before boarding.
 */
export function correctStepTime(
  act: Act,
  job: JobRecord,
  timeline: JobEvent[],
  { toStatus, at }: StepTime,
): { change: JobChange; retimed: JobEvent | null } {
  permit(act, job, 'correctStepTime');
  const step = currentAssignment(timeline).find(
    ({ type, toValue }) => type === 'status' && toValue === toStatus,
  );
  const previousAt = job[TIME_BEFORE[toStatus]];
  enforce(step && previousAt ? null : 'illegal_transition');

  const time = stepTime(at, previousAt ?? at, act.now);
  if (!step?.onBehalf || time.at >= step.at) return { change: noted(job), retimed: null };

  const patch: JobPatch = job.status === toStatus ? { statusAt: time.at } : {};
  patch[STEP_TIME[toStatus]] = time.at;
  const details = { changes: [{ field: STEP_TIME[toStatus], from: step.at, to: time.at }] };
  const event = eventOf(act, 'step_time', { fromValue: step.at, toValue: time.at, details });
  return { change: changed(act, job, patch, event), retimed: { ...step, ...time } };
}

/** Keeps what a driver did on a job that had been taken from them, and never revives the job. */
export function reportLate(act: Act, job: JobRecord, report: LateReport): JobChange {
  const { actor, now } = act;
  if (actor.id === null || !onceHeld(actor.id, job))
    enforce(canSeeJob(actor, job) ? 'forbidden' : 'not_found');

  const { toStatus, noShow, at, lat, lng, reason, completion: nested, ...typed } = report;
  const completion = nested ?? (Object.keys(typed).length > 0 ? typed : undefined);
  const event = eventOf(act, 'late_report', {
    ...stepTime(at, job.createdAt, now),
    ...placeOf({ lat, lng }),
    toValue: toStatus ?? (completion ? 'completed' : null),
    reason: reason || null,
    details: { report: { noShow, completion } },
  });
  return noted(job, event);
}

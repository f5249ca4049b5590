import { enforce } from '../../common/refusals';
import { mayGetAnotherTaxi } from '../driver-claims';
import type { LateReport, NoShowReport } from '../inputs';
import type { JobEvent, JobRecord } from '../model';
import { stepTime } from '../timing';
import { canSeeJob, onceHeld } from '../visibility';
import {
  type Act,
  changed,
  driverTap,
  eventOf,
  type JobChange,
  moveTo,
  type NewEvent,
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

/** The job goes back to waiting for a driver. Only the provider sees why. */
export function handBack(act: Act, job: JobRecord, input: { reason: string; version: number }): JobChange {
  permit(act, job, 'handBack', input.version);
  const { event, patch } = moveTo(act, job, 'accepted', stepTime(null, job.statusAt, act.now));
  const crew = {
    driverId: null,
    driverName: null,
    vehicleId: null,
    vehiclePlate: null,
    vehicleModel: null,
    licenceNumber: null,
    licenceTown: null,
  };
  const times = { promisedAt: null, assignedAt: null, enRouteAt: null, onSiteAt: null, noShowAt: null };
  const explanation = eventOf(act, 'hand_back', { fromValue: job.driverName, reason: input.reason });
  return changed(act, job, { ...patch, ...crew, ...times }, explanation, event);
}

export function askForCorrection(act: Act, job: JobRecord, { reason }: { reason: string }): JobChange {
  permit(act, job, 'askForCorrection');
  return noted(job, eventOf(act, 'correction_request', { reason }));
}

/** A report is the provider's own, but a company that is finding another taxi must hear that its client has one. */
function newsForCompany(act: Act, job: JobRecord, { toValue, at, details }: NewEvent): NewEvent[] {
  const isPickup = toValue === 'passenger_on_board' || toValue === 'completed';
  if (!isPickup || !mayGetAnotherTaxi(job)) return [];
  return [eventOf(act, details?.report?.undo ? 'late_pickup_undone' : 'late_pickup', { at })];
}

/** Keeps what a driver did on a job that had been taken from them, and never revives the job. */
export function reportLate(act: Act, job: JobRecord, report: LateReport): JobChange {
  const { actor, now } = act;
  if (actor.id === null || !onceHeld(actor.id, job))
    enforce(canSeeJob(actor, job) ? 'forbidden' : 'not_found');

  const { toStatus, noShow, stop, undo, at, lat, lng, reason, completion: nested, ...atTheTop } = report;
  const { gpsKm, gpsEstimated, signature, ...typed } = { ...atTheTop, ...nested };
  const completion = Object.keys(typed).length > 0 ? typed : undefined;
  const event = eventOf(act, 'late_report', {
    ...stepTime(at, job.createdAt, now),
    ...placeOf({ lat, lng }),
    toValue: toStatus ?? (completion ? 'completed' : null),
    reason: reason || null,
    details: {
      report: { noShow, stop, undo, completion, gpsKm, gpsEstimated, signature: signature || undefined },
    },
  });
  return noted(job, event, ...newsForCompany(act, job, event));
}

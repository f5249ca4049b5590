import { enforce, found, Refusal } from '../../common/refusals';
import { addMs, DAY, type Instant, startOfMinute } from '../../common/time';
import type { Member, Vehicle } from '../../orgs/model';
import { type Claim, claimsOn, mayEndAsNoShow } from '../driver-claims';
import { type ClaimAcceptance, type ClaimRefusal, CompletionData, type LateCharge } from '../inputs';
import type { JobEvent, JobRecord } from '../model';
import { DriverStep, isFinal, STEP_TIME } from '../status';
import { dropoffError } from '../timing';
import { vehicleFields } from './assign';
import {
  type Act,
  changed,
  differences,
  eventOf,
  type JobChange,
  type JobPatch,
  moveTo,
  type NewEvent,
  noted,
  permit,
} from './change';
import { completionOf } from './complete';

/** The reason of a cancellation that a late no-show brings about, for the app to translate. */
export const NOBODY_THERE = 'Nobody there';

/** What the database says about whoever made a report. */
export interface Reporter {
  driver: Pick<Member, 'id' | 'displayName'>;
  /** The car that they had for this job. */
  vehicle: Vehicle | undefined;
  /** The signature now on the job. */
  signature: string | null;
}

function crewOf(job: JobRecord, { driver, vehicle }: Reporter): JobPatch {
  if (driver.id === job.driverId) return {};
  if (!vehicle) throw new Refusal('vehicle_unavailable');
  return { driverId: driver.id, driverName: driver.displayName, ...vehicleFields(vehicle) };
}

/** When the reporter took each step, whether it arrived in time or late. One that is out of order is left blank. */
function trueTimes(job: JobRecord, timeline: JobEvent[], report: JobEvent, endedAt: Instant): JobPatch {
  const own = timeline.slice(0, timeline.indexOf(report)).filter(({ actorId }) => actorId === report.actorId);
  const times: JobPatch = {};
  let next = endedAt;
  for (const step of [...DriverStep.options].reverse()) {
    const tap = own
      .filter(({ type, fromValue, toValue }) => (type === 'undo' ? fromValue : toValue) === step)
      .at(-1);
    const isTakenBack = tap?.type === 'undo' || tap?.details?.report?.undo;
    const isOnTheJob = report.actorId === job.driverId && tap?.type !== 'late_report';
    const at = isOnTheJob ? job[STEP_TIME[step]] : isTakenBack ? null : (tap?.at ?? null);
    const isInOrder = at !== null && startOfMinute(at) <= next;
    times[STEP_TIME[step]] = isInOrder ? at : null;
    if (isInOrder) next = at;
  }
  return { ...times, assignedAt: job.assignedAt && job.assignedAt <= next ? job.assignedAt : next };
}

/** An open job ends as the report says. One that has ended keeps its status. */
function ending(act: Act, job: JobRecord, status: 'completed' | 'cancelled', at: Instant) {
  if (isFinal(job.status)) return { patch: {}, events: [] };
  const reason = status === 'cancelled' ? NOBODY_THERE : null;
  const { event, patch } = moveTo(act, job, status, { at, reason, onBehalf: true });
  const cancellation = reason && { cancelReason: reason, cancelledBy: act.actor.role };
  return { patch: { ...patch, ...cancellation }, events: [event] };
}

const acceptance = (act: Act, report: JobEvent, toValue: string, details: NewEvent['details']) =>
  eventOf(act, 'report_accepted', { fromValue: report.id, toValue, details });

function acceptRide(
  act: Act,
  job: JobRecord,
  timeline: JobEvent[],
  { event: report, figures }: Extract<Claim, { kind: 'ride' }>,
  reporter: Reporter,
): JobChange {
  // A phone's clock can be years out, and the drop-off decides the month.
  const isPossible = !dropoffError(
    figures.dropoffAt,
    { boardedAt: addMs(job.createdAt, -DAY) },
    report.receivedAt,
  );
  const dropoffAt = isPossible ? figures.dropoffAt : report.at;
  const { gpsKm, gpsEstimated, signature } = report.details?.report ?? {};
  const completion = {
    ...completionOf(act, job, { ...figures, dropoffAt, gpsKm, gpsEstimated }),
    enteredBy: reporter.driver.id,
  };
  const end = ending(act, job, 'completed', report.at);
  const patch: JobPatch = {
    ...end.patch,
    ...crewOf(job, reporter),
    ...trueTimes(job, timeline, report, dropoffAt),
    // The ride is billed instead of any charge for its cancellation.
    cancelOutcome: null,
    cancelChargeEur: null,
    completion,
    lateAcceptedAt: act.now,
    needsTaxi: false,
  };

  const { driverName, cancelChargeEur } = patch;
  const changes = [
    ...differences(job, { driverName, cancelChargeEur }),
    ...(job.completion ? differences(job.completion, { ...figures, dropoffAt }) : []),
  ];
  const replaced = job.completion && {
    completion: CompletionData.parse(job.completion),
    gpsKm: job.completion.gpsKm,
    gpsEstimated: job.completion.gpsEstimated,
    signature: reporter.signature,
  };
  const event = acceptance(act, report, 'completed', { changes, ...(replaced && { replaced }) });
  return {
    ...changed(act, job, patch, event, ...end.events),
    signature: signature ?? (reporter.driver.id === job.driverId ? reporter.signature : null),
  };
}

function acceptNoShow(
  act: Act,
  job: JobRecord,
  timeline: JobEvent[],
  report: JobEvent,
  reporter: Reporter,
  chargeEur: number | null,
): JobChange {
  const end = ending(act, job, 'cancelled', report.at);
  const patch: JobPatch = {
    ...end.patch,
    ...crewOf(job, reporter),
    ...trueTimes(job, timeline, report, report.at),
    noShowAt: report.at,
    cancelOutcome: 'no_show',
    cancelChargeEur: chargeEur,
    lateAcceptedAt: act.now,
    needsTaxi: false,
  };
  const changes = differences(job, { driverName: patch.driverName, cancelChargeEur: chargeEur });
  return changed(act, job, patch, acceptance(act, report, 'no_show', { changes }), ...end.events);
}

/** The report that a dispatcher wants to accept, once it is clear that they may. */
export function reportToAccept(act: Act, job: JobRecord, timeline: JobEvent[], input: ClaimAcceptance) {
  permit(act, job, 'answerReport', input.version);
  return found(timeline.find(({ id }) => id === input.eventId));
}

/** Puts a late ride or no-show on the job, and so on the statement. It replaces whatever was billed before. */
export function acceptReport(
  act: Act,
  job: JobRecord,
  timeline: JobEvent[],
  input: ClaimAcceptance,
  reporter: Reporter | undefined,
): JobChange {
  const report = reportToAccept(act, job, timeline, input);
  const claim = claimsOn(job, timeline).find(({ event }) => event === report);
  if (reporter && claim?.kind === 'ride') return acceptRide(act, job, timeline, claim, reporter);

  const isUncharged = report.type === 'no_show' && job.status === 'cancelled' && mayEndAsNoShow(job);
  if (!reporter || !(claim?.kind === 'no_show' || isUncharged)) throw new Refusal('nothing_to_accept');
  const chargeEur = input.chargeEur ?? (job.tariff?.noShowFeeEur || null);
  return acceptNoShow(act, job, timeline, report, reporter, chargeEur);
}

/** Takes a claim off the dispatcher's list. A ride or a no-show can still be accepted later. */
export function declineReport(
  act: Act,
  job: JobRecord,
  timeline: JobEvent[],
  input: ClaimRefusal,
): JobChange {
  permit(act, job, 'answerReport');
  const claim = claimsOn(job, timeline).find(({ event }) => event.id === input.eventId);
  enforce(claim ? null : 'nothing_to_accept');
  const fields = { fromValue: input.eventId, toValue: claim?.kind, reason: input.reason || null };
  return claim?.isDeclined ? noted(job) : noted(job, eventOf(act, 'report_declined', fields));
}

/** The charge that was forgotten when the job was cancelled. */
export function addCharge(act: Act, job: JobRecord, { outcome, chargeEur, version }: LateCharge): JobChange {
  permit(act, job, 'addCharge', version);
  const details = { changes: differences(job, { cancelChargeEur: chargeEur }) };
  const patch = {
    cancelOutcome: outcome,
    cancelChargeEur: chargeEur,
    lateAcceptedAt: act.now,
    needsTaxi: false,
  };
  return changed(act, job, patch, eventOf(act, 'late_charge', { toValue: outcome, details }));
}

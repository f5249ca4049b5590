import { z } from 'zod';
import { Id, Timestamp } from '../common/fields';
import { CompletionData } from './inputs';
import type { Job, JobEvent } from './model';

export const ClaimKind = z.enum(['ride', 'no_show', 'correction', 'boarding']);

/** What a driver has reported and only a dispatcher can settle. */
export type Claim<Event = JobEvent> = { event: Event; isDeclined: boolean } & (
  { kind: 'ride'; figures: CompletionData } | { kind: 'no_show' | 'correction' | 'boarding' }
);

export const OpenClaim = z.object({
  id: Id.describe("The report's event on the timeline."),
  jobId: Id,
  kind: ClaimKind,
  driverName: z.string(),
  caseRef: z.string(),
  receivedAt: Timestamp,
});

/** True when a completion says the same as the one on the job. */
export function hasFigures({ completion }: Pick<Job, 'completion'>, figures: CompletionData): boolean {
  const names = ['dropoffAt', 'distanceKm', 'waitingMin', 'tollsEur', 'fareEur', 'signedBy'] as const;
  return (
    completion?.notes === (figures.notes ?? '') && names.every((name) => completion[name] === figures[name])
  );
}

export const mayEndAsNoShow = (job: Job): boolean =>
  job.completion === null && job.status !== 'passenger_on_board' && !job.cancelChargeEur;

export const mayGetAnotherTaxi = (job: Job): boolean => job.needsTaxi || job.nextJobId !== null;

/** The driver's word, unless taken back, that they picked the client up although the job had been called off. */
export function latePickupOf(job: Job, timeline: JobEvent[]): JobEvent | null {
  const last = timeline.filter(({ type }) => type === 'late_pickup' || type === 'late_pickup_undone').at(-1);
  return last?.type === 'late_pickup' && mayGetAnotherTaxi(job) ? last : null;
}

function claimOf<Event extends JobEvent>(job: Job, event: Event, after: Event[]): Claim<Event> | null {
  const isAnswered = (type: JobEvent['type']) =>
    after.some((answer) => answer.type === type && answer.fromValue === event.id);
  const claim = { event, isDeclined: isAnswered('report_declined') };

  if (event.type === 'correction_request') {
    const isOvertaken = after.some(({ type }) => type === 'completion_edit' || type === 'correction_request');
    return isOvertaken ? null : { ...claim, kind: 'correction' };
  }
  if (event.type !== 'late_report' || isAnswered('report_accepted')) return null;

  const figures = CompletionData.safeParse(event.details?.report?.completion).data;
  if (figures) {
    const signsFor = event.details?.report?.signature && job.completion?.enteredBy !== event.actorId;
    return hasFigures(job, figures) && !signsFor ? null : { ...claim, kind: 'ride', figures };
  }
  if (event.toValue === 'passenger_on_board' && !event.details?.report?.undo) {
    const isTheirs = job.driverId === event.actorId && job.status !== 'cancelled';
    const isOver = after.some(
      ({ actorId, toValue, details }) =>
        actorId === event.actorId &&
        details?.report &&
        (toValue === 'completed' || toValue === 'passenger_on_board'),
    );
    return isTheirs || isOver || job.completion ? null : { ...claim, kind: 'boarding' };
  }
  const passengerTurnedUp = after.some(
    ({ actorId, details }) => actorId === event.actorId && details?.report?.completion,
  );
  return event.details?.report?.noShow && mayEndAsNoShow(job) && !passengerTurnedUp
    ? { ...claim, kind: 'no_show' }
    : null;
}

/** The claims on a job that have not been granted, oldest first. */
export const claimsOn = <Event extends JobEvent>(job: Job, timeline: Event[]): Claim<Event>[] =>
  timeline.flatMap((event, index) =>
    event.type === 'late_report' || event.type === 'correction_request'
      ? (claimOf(job, event, timeline.slice(index + 1)) ?? [])
      : [],
  );

import { later, msBetween, SECOND } from '@taxi/domain/common/time';
import type { JobDetail, JobEvent } from '@taxi/domain/jobs/model';
import { isFinal, type JobStatus } from '@taxi/domain/jobs/status';
import { CLOCK_TOLERANCE_MS } from '@taxi/domain/location/positions';
import { expect } from 'vitest';
import { targetOf } from '@taxi/client/queue/action';
import type { Shift, Tap } from './shift';

export type Fate = 'applied' | 'taken back' | 'made for them' | 'parked' | 'corrected';

const isEventFor =
  ({ intent }: Tap) =>
  (event: JobEvent) => {
    if (intent.kind === 'no_show') return event.type === 'no_show';
    if (intent.kind === 'undo') return event.type === 'undo' && event.fromValue === intent.step;
    return event.type === 'status' && event.toValue === targetOf(intent);
  };

/** A step that the dispatcher made has the driver's time, unless theirs was later or out of order. */
function wasMadeForThem(tap: Tap, job: JobDetail, { leftOnPhone }: Shift) {
  const { intent } = tap;
  if (intent.kind === 'undo') {
    // Someone else took the step back, or it never arrived in the first place.
    const neverArrived = leftOnPhone.some(
      (parked) => parked.job.id === job.id && targetOf(parked.intent) === intent.step,
    );
    const isCleared = ({ type, onBehalf }: JobEvent) =>
      (type === 'undo' && onBehalf) || type === 'assignment';
    return neverArrived || job.events.filter(isCleared).length > 1;
  }
  // After an undo that came too late, their own first tap still stands.
  const undoWasParked = leftOnPhone.some(
    (parked) => parked.job.id === job.id && parked.intent.kind === 'undo',
  );
  if (undoWasParked && job.events.some(isEventFor(tap))) return true;

  const steps = job.events.filter(({ type }) => type === 'status' || type === 'assignment');
  return steps.some(
    (event, index) =>
      event.onBehalf && isEventFor(tap)(event) && event.at <= later(tap.at, steps[index - 1]!.at),
  );
}

function fateOf(tap: Tap, shift: Shift, driverId: string): Fate {
  const { jobs, leftOnPhone, takenAway } = shift;
  const job = jobs.find(({ id }) => id === tap.jobId)!;
  const fromThisTap = job.events.filter(
    ({ actorId, claimedAt }) => actorId === driverId && claimedAt === tap.at,
  );
  const applied = fromThisTap.filter(isEventFor(tap));
  const reports = fromThisTap.filter(({ type }) => type === 'late_report');
  const parked = leftOnPhone.filter(({ job: { id }, at }) => id === tap.jobId && at === tap.at);
  expect(applied.length, 'times applied').toBeLessThanOrEqual(1);

  if (parked.length > 0) {
    const boardedForThem = job.events.some(
      ({ onBehalf, toValue }) => onBehalf && toValue === 'passenger_on_board',
    );
    const hasCause =
      takenAway.has(job.id) ||
      (tap.intent.kind === 'no_show' && boardedForThem) ||
      (tap.intent.kind === 'undo' && job.events.some(({ onBehalf }) => onBehalf));
    expect(hasCause, 'a tap is parked only when it can no longer apply').toBe(true);
    expect(parked).toMatchObject([{ intent: tap.intent, state: { is: 'parked', report: 'sent' } }]);
    expect(reports).toMatchObject([{ toValue: targetOf(tap.intent) ?? null }]);
    const { completion, signature } = reports[0]!.details?.report ?? {};
    if (tap.intent.kind === 'completion') expect({ ...completion, signature }).toEqual(tap.intent.completion);
    return 'parked';
  }
  expect(reports).toEqual([]);
  if (tap.wasCorrected) {
    expect(applied).toEqual([]);
    return 'corrected';
  }
  const [event] = applied;
  if (!event) {
    expect(
      wasMadeForThem(tap, job, shift),
      'a tap that is neither applied nor parked was made for them',
    ).toBe(true);
    return 'made for them';
  }
  if (event.timeFlag === null) expect(event.at).toBe(tap.at);
  if (tap.intent.kind === 'completion' && !job.lateAcceptedAt)
    expect({ ...job.completion, signature: job.signature }).toMatchObject(tap.intent.completion);
  return tap.intent.kind === 'undo' ? 'taken back' : 'applied';
}

/** Checks that every tap of a shift was applied once with its time, or parked with its data. */
export function audit(shift: Shift, driverId: string): Fate[] {
  for (const { events } of shift.jobs) {
    const statuses = events
      .filter(({ type }) => type === 'status')
      .map(({ toValue }) => toValue as JobStatus);
    expect(statuses.slice(0, -1).filter(isFinal), 'no job is revived').toEqual([]);
    for (const { claimedAt } of events.filter(
      ({ actorId, type, toValue }) =>
        actorId === driverId && !['step_time', 'hand_back'].includes(type) && toValue !== 'accepted',
    )) {
      expect(
        shift.taps.map(({ at }) => at),
        'every event of the driver is a tap of theirs',
      ).toContain(claimedAt);
    }
  }
  for (const { at, trueAt = at } of shift.taps) {
    expect(Math.abs(msBetween(trueAt, at)), 'error of the stamp').toBeLessThan(
      CLOCK_TOLERANCE_MS + 10 * SECOND,
    );
  }
  return shift.taps.map((tap) => fateOf(tap, shift, driverId));
}

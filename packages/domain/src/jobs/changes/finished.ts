import type { z } from 'zod';
import { fieldError } from '../../common/field-errors';
import { Id, Timestamp } from '../../common/fields';
import { badFields, found, Refusal } from '../../common/refusals';
import {
  addMs,
  DAY,
  fromWallClock,
  HOUR,
  type Instant,
  later,
  msBetween,
  wallClock,
} from '../../common/time';
import type { Member, Vehicle } from '../../orgs/model';
import { CompletionData, PhoneInJob } from '../inputs';
import { Job, type JobRecord } from '../model';
import { dropoffError } from '../timing';
import { vehicleFields } from './assign';
import { type Act, changed, differences, eventOf, type JobChange, permit } from './change';
import { completeJob } from './complete';
import { createJob, type Order } from './create';

const MAX_DAYS_BACK = 366;
const LONGEST_NIGHT_RIDE_MS = 16 * HOUR;

export const FinishedRide = PhoneInJob.extend({
  scheduledAt: Timestamp.nullish().describe('Left out means when the passenger boarded.'),
  driverId: Id,
  vehicleId: Id,
  boardedAt: Timestamp,
  ...CompletionData.omit({ notes: true }).shape,
});
export type FinishedRide = z.infer<typeof FinishedRide>;

export const RideCorrection = FinishedRide.pick({ driverId: true, vehicleId: true, boardedAt: true }).extend({
  version: Job.shape.version,
});
export type RideCorrection = z.infer<typeof RideCorrection>;

/** The drop-off at this HH:MM: on the day of boarding, or on the next for a ride that can have passed midnight. */
export function dropoffAtClock(boardedAt: Instant, time: string, timeZone: string): Instant {
  const { date } = wallClock(boardedAt, timeZone);
  const sameDay = fromWallClock(date, time, timeZone);
  const nextDay = fromWallClock(addMs(date, DAY).slice(0, 10), time, timeZone);
  return msBetween(boardedAt, nextDay) <= LONGEST_NIGHT_RIDE_MS ? nextDay : sameDay;
}

interface Crew {
  driver: Member | undefined;
  vehicle: Vehicle | undefined;
}

/** Who drove, in what, and from when. Nothing is known of the time before boarding. */
function startOf(act: Act, { driver, vehicle }: Crew, boardedAt: Instant) {
  if (!driver?.drives) throw new Refusal('driver_unavailable');
  if (!vehicle) throw new Refusal('vehicle_unavailable');
  const notYet = dropoffError(boardedAt, { boardedAt: null }, act.now);
  if (notYet) throw badFields(fieldError('boardedAt', notYet.code, notYet.limit));
  if (boardedAt < addMs(act.now, -MAX_DAYS_BACK * DAY))
    throw badFields(fieldError('boardedAt', 'over_a_year_past'));
  return {
    createdAt: boardedAt,
    acceptedAt: boardedAt,
    assignedAt: boardedAt,
    boardedAt,
    driverId: driver.id,
    driverName: driver.displayName,
    ...vehicleFields(vehicle),
  };
}

/**
 * A job that is born completed. It has happened, so nothing is asked of the driver or the car as they are
 * today, and its timeline has none of the events that alert anyone.
 */
export function writeDownRide(act: Act, order: Order, crew: Crew, ride: FinishedRide): JobChange {
  const { boardedAt, dropoffAt } = ride;
  const start = startOf(act, crew, boardedAt);
  // The drop-off decides the month, so a slip in its day would bill the ride in another.
  if (msBetween(boardedAt, dropoffAt) > DAY) throw badFields(fieldError('dropoffAt', 'day_after_boarding'));

  const { after: ordered } = createJob(act, order, { ...ride, scheduledAt: ride.scheduledAt ?? boardedAt });
  const riding: JobRecord = {
    ...ordered,
    writtenAfterwards: true,
    status: 'passenger_on_board',
    statusAt: boardedAt,
    ...start,
  };
  const boarding = eventOf(act, 'status', { toValue: riding.status, at: boardedAt, onBehalf: true });
  const figures = { ...ride, notes: '', at: later(dropoffAt, boardedAt), version: riding.version };
  const { after, events } = completeJob(act, riding, figures);
  return {
    before: null,
    after: { ...after, version: ordered.version },
    patch: null,
    events: [boarding, ...events],
  };
}

/** Puts right a slip in writing a ride down. Its drop-off moves with its boarding. */
export function correctRide(act: Act, job: JobRecord, crew: Crew, input: RideCorrection): JobChange {
  permit(act, job, 'correctRide', input.version);
  const start = startOf(act, crew, input.boardedAt);
  const { driverName, vehiclePlate, boardedAt } = start;
  const moved = (at: Instant) => addMs(at, msBetween(found(job.boardedAt), boardedAt));
  const completion = { ...found(job.completion), dropoffAt: moved(found(job.completion).dropoffAt) };
  const notYet = dropoffError(completion.dropoffAt, start, act.now);
  if (notYet) throw badFields({ ...notYet, field: 'boardedAt' });

  const patch = { ...start, completion, scheduledAt: moved(job.scheduledAt), statusAt: moved(job.statusAt) };
  const changes = differences(job, { driverName, vehiclePlate, boardedAt });
  return changed(act, job, patch, eventOf(act, 'ride_correction', { details: { changes } }));
}

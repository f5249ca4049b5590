import { enforce, Refusal } from '../../common/refusals';
import type { Instant } from '../../common/time';
import type { Member, Vehicle } from '../../orgs/model';
import { canDrive, driverRefusal } from '../assignment';
import type { Assignment, Take } from '../inputs';
import type { JobRecord } from '../model';
import {
  competingJobs,
  type HeldJob,
  isInAnothersUse,
  suits,
  vehiclePicker,
  vehicleRefusal,
} from '../vehicle-choice';
import { advanceJob } from './advance';
import {
  type Act,
  changed,
  differences,
  eventOf,
  type JobChange,
  type JobPatch,
  merged,
  moveTo,
  noted,
  officeTap,
  permit,
} from './change';
import { checkedPromise, promiseEvents } from './promise';

/** What the database says while the driver's and the vehicle's rows are locked, which makes the rules hold under races. */
export interface Crew {
  driver: Member | undefined;
  /** The assigned and active jobs of this driver and of this vehicle. */
  held: HeldJob[];
  vehicle: Vehicle | undefined;
}

export type NamedVehicle = Pick<Vehicle, 'id' | 'plate' | 'model' | 'licenceNumber' | 'licenceTown'>;

/** What a job copies from its car. */
export const vehicleFields = ({ id, plate, model, licenceNumber, licenceTown }: NamedVehicle) => ({
  vehicleId: id,
  vehiclePlate: plate,
  vehicleModel: model,
  licenceNumber: licenceNumber || null,
  licenceTown: licenceTown || null,
});

function usable(
  act: Act,
  job: JobRecord,
  driverId: string | null,
  { vehicle, held }: Pick<Crew, 'vehicle' | 'held'>,
) {
  if (!vehicle) throw new Refusal('vehicle_unavailable');
  enforce(vehicleRefusal(vehicle, job));
  enforce(isInAnothersUse(vehicle.id, driverId, competingJobs(job, held, act.now)) ? 'vehicle_in_use' : null);
  return vehicle;
}

const vehicleChange = (act: Act, job: JobRecord, vehicle: Vehicle, reason: string | null = null) =>
  eventOf(act, 'vehicle_change', { fromValue: job.vehiclePlate, toValue: vehicle.plate, reason });

/** Giving a job to the driver who has it leaves the ride where it is. */
function keepDriver(act: Act, job: JobRecord, vehicle: Vehicle, promisedAt: Instant | null): JobChange {
  const events = promiseEvents(act, job, promisedAt);
  if (vehicle.id !== job.vehicleId) events.unshift(vehicleChange(act, job, vehicle));
  return events.length > 0
    ? changed(act, job, { ...vehicleFields(vehicle), promisedAt }, ...events)
    : noted(job);
}

export function assignJob(
  act: Act,
  job: JobRecord,
  crew: Crew,
  input: Pick<Assignment, 'version' | 'promisedAt'>,
): JobChange {
  permit(act, job, 'assign', input.version);
  const { driver, held } = crew;
  const newPromise = checkedPromise(act, input.promisedAt);
  if (!driver) throw new Refusal('driver_unavailable');
  const otherJobs = held.filter(({ id, driverId }) => driverId === driver.id && id !== job.id);
  enforce(driverRefusal(driver, otherJobs.length, job));
  const vehicle = usable(act, job, driver.id, crew);
  if (driver.id === job.driverId) return keepDriver(act, job, vehicle, newPromise ?? job.promisedAt);

  const tap = officeTap(act, job, {});
  const move = moveTo(act, job, 'assigned', tap);
  const events = [
    eventOf(act, 'assignment', { ...tap, fromValue: job.driverName, toValue: driver.displayName }),
  ];
  if (job.status !== 'assigned') events.push(move.event);
  // The time was promised for the driver who had the job.
  const promisedAt = newPromise ?? (job.driverId ? null : job.promisedAt);
  if (job.promisedAt) events.push(...promiseEvents(act, job, promisedAt));

  const patch: JobPatch = {
    ...move.patch,
    ...vehicleFields(vehicle),
    driverId: driver.id,
    driverName: driver.displayName,
    pencilledDriverId: null,
    promisedAt,
    assignedAt: move.event.at,
    enRouteAt: null,
    onSiteAt: null,
    noShowAt: null,
  };
  return changed(act, job, patch, ...events);
}

/** The car that the Assign sheet would preselect. When there is none, the refusal says why. */
function usualVehicle(act: Act, job: JobRecord, { driver, held }: Omit<Crew, 'vehicle'>, fleet: Vehicle[]) {
  const vehicle = driver && vehiclePicker(job, fleet, competingJobs(job, held, act.now))(driver).vehicle;
  if (vehicle || fleet.length === 0) return vehicle;
  if (fleet.every((one) => vehicleRefusal(one, job))) throw new Refusal('not_enough_seats');
  throw new Refusal(fleet.some((one) => suits(one, job)) ? 'vehicle_in_use' : 'no_accessible_vehicle');
}

/** An owner-driver accepts a job and assigns it to themselves in one step. */
export function takeJob(
  act: Act,
  job: JobRecord,
  crew: Omit<Crew, 'vehicle'>,
  fleet: Vehicle[],
  input: Take,
): JobChange {
  permit(act, job, 'take', input.version);
  const vehicle = input.vehicleId
    ? fleet.find(({ id }) => id === input.vehicleId)
    : usualVehicle(act, job, crew, fleet);
  if (job.status === 'accepted') return assignJob(act, job, { ...crew, vehicle }, input);

  const accepted = advanceJob(act, job, { toStatus: 'accepted', version: job.version });
  const { after } = accepted;
  return merged(
    act,
    job,
    accepted,
    assignJob(act, after, { ...crew, vehicle }, { ...input, version: after.version }),
  );
}

export function changeVehicle(
  act: Act,
  job: JobRecord,
  crew: Pick<Crew, 'vehicle' | 'held'>,
  { reason, version }: { reason: string; version: number },
): JobChange {
  permit(act, job, 'changeVehicle', version);
  enforce(crew.vehicle?.id === job.vehicleId ? 'same_vehicle' : null);
  const vehicle = usable(act, job, job.driverId, crew);
  return changed(act, job, vehicleFields(vehicle), vehicleChange(act, job, vehicle, reason));
}

/** An open job follows a correction of its car's plate, model or licence. */
export function followVehicle(act: Act, job: JobRecord, vehicle: NamedVehicle): JobChange[] {
  const fields = vehicleFields(vehicle);
  const changes = differences(job, fields);
  if (changes.length === 0) return [];
  return [changed(act, job, fields, eventOf(act, 'vehicle_correction', { details: { changes } }))];
}

/** Any active driver will do, even one off duty or at the limit. Null rubs the name out. */
export function pencilIn(
  act: Act,
  job: JobRecord,
  driver: Member | null | undefined,
  version: number,
): JobChange {
  permit(act, job, 'pencil', version);
  if (driver === undefined || (driver && !canDrive(driver, job))) throw new Refusal('driver_unavailable');
  const event = eventOf(act, 'pencil', { toValue: driver?.displayName ?? null });
  return changed(act, job, { pencilledDriverId: driver?.id ?? null }, event);
}

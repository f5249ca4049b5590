import type { TariffTerms } from '../../billing/tariff';
import { enforce, Refusal } from '../../common/refusals';
import type { Member, Vehicle } from '../../orgs/model';
import { bestVehicle, canDrive, driverRefusal, vehicleChangeRefusal, vehicleRefusal } from '../assignment';
import type { Assignment, Take } from '../inputs';
import type { JobRecord } from '../model';
import { advanceJob } from './advance';
import {
  type Act,
  changed,
  eventOf,
  type JobChange,
  type JobPatch,
  merged,
  moveTo,
  officeTap,
  permit,
} from './change';

/** What the database says while the driver's row is locked, which makes the limit hold under races. */
export interface Crew {
  driver: Member | undefined;
  /** The jobs that the driver holds, this one left out. */
  otherJobs: number;
  vehicle: Vehicle | undefined;
  /** The tariff in force for the job's time; the first assignment fixes it. */
  tariff: TariffTerms | null;
}

const vehicleFields = ({ id, plate, model }: Vehicle): JobPatch => ({
  vehicleId: id,
  vehiclePlate: plate,
  vehicleModel: model,
});

export function assignJob(
  act: Act,
  job: JobRecord,
  { driver, otherJobs, vehicle, tariff }: Crew,
  input: Pick<Assignment, 'version' | 'promisedAt'>,
): JobChange {
  permit(act, job, 'assign', input.version);
  if (!driver) throw new Refusal('driver_unavailable');
  enforce(driverRefusal(driver, otherJobs, job));
  if (!vehicle) throw new Refusal('vehicle_unavailable');
  enforce(vehicleRefusal(vehicle, job));

  const tap = officeTap(act, job, {});
  const move = moveTo(act, job, 'assigned', tap);
  const events = [
    eventOf(act, 'assignment', { ...tap, fromValue: job.driverName, toValue: driver.displayName }),
  ];
  if (job.status !== 'assigned') events.push(move.event);

  const formerDrivers = new Set(job.driverId ? [...job.formerDriverIds, job.driverId] : []);
  formerDrivers.delete(driver.id);
  const patch: JobPatch = {
    ...move.patch,
    ...vehicleFields(vehicle),
    driverId: driver.id,
    driverName: driver.displayName,
    formerDriverIds: [...formerDrivers],
    pencilledDriverId: null,
    promisedAt: input.promisedAt ?? job.promisedAt,
    tariff: job.driverId ? job.tariff : tariff,
    assignedAt: move.event.at,
    enRouteAt: null,
    onSiteAt: null,
    noShowAt: null,
  };
  return changed(act, job, patch, ...events);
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
  // Falling back to a car that is too small lets the refusal name the real cause.
  const usual = (crew.driver && bestVehicle(crew.driver, fleet, job)) ?? fleet.find(({ active }) => active);
  const vehicle = input.vehicleId ? fleet.find(({ id }) => id === input.vehicleId) : usual;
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
  vehicle: Vehicle | undefined,
  { reason, version }: { reason: string; version: number },
): JobChange {
  permit(act, job, 'changeVehicle', version);
  if (!vehicle) throw new Refusal('vehicle_unavailable');
  enforce(vehicleChangeRefusal(vehicle, job));
  const event = eventOf(act, 'vehicle_change', {
    fromValue: job.vehiclePlate,
    toValue: vehicle.plate,
    reason,
  });
  return changed(act, job, vehicleFields(vehicle), event);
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

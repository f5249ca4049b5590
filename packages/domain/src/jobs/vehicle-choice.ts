import { HOUR, type Instant, msBetween } from '../common/time';
import { Equipment, type Vehicle } from '../orgs/model';
import type { Job } from './model';
import { isHeld, isRide } from './status';

/** As much of a job as says who has which car, and when. */
export type HeldJob = Pick<Job, 'id' | 'status' | 'scheduledAt' | 'driverId' | 'vehicleId'>;

/** Under way, or due within the hour. Only such jobs compete for a car: later bookings may share it. */
export const needsCarNow = (job: Pick<Job, 'status' | 'scheduledAt'>, now: Instant): boolean =>
  isRide(job.status) || msBetween(now, job.scheduledAt) <= HOUR;

/** Those of `jobs` that need their cars at the same time as `job` does. */
export const competingJobs = (job: HeldJob, jobs: HeldJob[], now: Instant): HeldJob[] =>
  needsCarNow(job, now)
    ? jobs.filter((other) => other.id !== job.id && isHeld(other.status) && needsCarNow(other, now))
    : [];

export const isInAnothersUse = (vehicleId: string, driverId: string | null, competing: HeldJob[]): boolean =>
  competing.some((other) => other.vehicleId === vehicleId && other.driverId !== driverId);

export function vehicleRefusal(vehicle: Vehicle, job: Pick<Job, 'providerOrgId' | 'passengers'>) {
  if (vehicle.orgId !== job.providerOrgId || !vehicle.active) return 'vehicle_unavailable';
  return vehicle.seats < job.passengers ? 'not_enough_seats' : null;
}

export const missingEquipment = (vehicle: Vehicle, job: Pick<Job, 'needs'>): Equipment[] =>
  Equipment.options.filter((item) => job.needs.includes(item) && !vehicle.equipment.includes(item));

/**
 * Whether the app may choose this car unasked. A child seat can be moved to any car, and a ramp cannot.
 * A dispatcher can still choose a car without one, since they may know that the chair folds.
 */
export const suits = (vehicle: Vehicle, job: Job): boolean =>
  !vehicleRefusal(vehicle, job) && !missingEquipment(vehicle, job).includes('wheelchair');

/**
 * Returns the car to preselect for each driver: the one that they are driving, else their own, else a free
 * one. Among free ones it prefers the best equipped, then one that is nobody's own, then the smallest.
 */
export function vehiclePicker(
  job: Job,
  vehicles: Vehicle[],
  competing: HeldJob[],
  spokenFor = new Set<string | null>(),
) {
  const suitable = new Map(vehicles.filter((one) => suits(one, job)).map((one) => [one.id, one]));
  const inUse = new Set(competing.map(({ vehicleId }) => vehicleId));
  const drivenBy = new Map(competing.map(({ driverId, vehicleId }) => [driverId, vehicleId]));
  const [spare] = [...suitable.values()]
    .filter(({ id }) => !inUse.has(id))
    .sort(
      (a, b) =>
        missingEquipment(a, job).length - missingEquipment(b, job).length ||
        Number(spokenFor.has(a.id)) - Number(spokenFor.has(b.id)) ||
        a.seats - b.seats,
    );

  return (driver: { id: string; defaultVehicleId: string | null }) => {
    const usual = [
      driver.id === job.driverId ? job.vehicleId : null,
      drivenBy.get(driver.id),
      driver.defaultVehicleId,
    ];
    const own = usual
      .map((id) => suitable.get(id ?? ''))
      .find((one) => one && !(inUse.has(one.id) && isInAnothersUse(one.id, driver.id, competing)));
    return { vehicle: own ?? spare, mustSwapCars: !own && usual.some(Boolean) };
  };
}

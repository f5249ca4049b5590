import { z } from 'zod';
import { Id, Timestamp } from '../common/fields';
import { distanceKm } from '../common/geo';
import type { RefusalCode } from '../common/refusals';
import type { Instant } from '../common/time';
import { isFresh, type Position } from '../location/positions';
import { type Member, Vehicle } from '../orgs/model';
import { type Job, pickupOf } from './model';

export const MAX_JOBS_PER_DRIVER = 3;
/** When choosing, a job already in hand weighs as much as this much distance. */
const KM_PER_HELD_JOB = 15;
const KM_WHEN_UNKNOWN = 10;

export const canDrive = (member: Member, job: Pick<Job, 'providerOrgId'>): boolean =>
  member.orgId === job.providerOrgId && member.active && member.drives;

/** `otherJobs` leaves out the job being assigned, which does not count against its own driver. */
export function driverRefusal(driver: Member, otherJobs: number, job: Pick<Job, 'providerOrgId'>) {
  if (!canDrive(driver, job)) return 'driver_unavailable';
  if (!driver.onDuty) return 'driver_off_duty';
  return otherJobs >= MAX_JOBS_PER_DRIVER ? 'driver_at_limit' : null;
}

export function vehicleRefusal(vehicle: Vehicle, job: Pick<Job, 'providerOrgId' | 'passengers'>) {
  if (vehicle.orgId !== job.providerOrgId || !vehicle.active) return 'vehicle_unavailable';
  return vehicle.seats < job.passengers ? 'not_enough_seats' : null;
}

export const vehicleChangeRefusal = (vehicle: Vehicle, job: Job): RefusalCode | null =>
  vehicle.id === job.vehicleId ? 'same_vehicle' : vehicleRefusal(vehicle, job);

/** The driver's own car when it fits, else the smallest that does. */
export function bestVehicle(
  driver: Pick<Member, 'defaultVehicleId'>,
  vehicles: Vehicle[],
  job: Job,
): Vehicle | null {
  let smallest: Vehicle | null = null;
  for (const vehicle of vehicles) {
    if (vehicleRefusal(vehicle, job)) continue;
    if (vehicle.id === driver.defaultVehicleId) return vehicle;
    if (!smallest || vehicle.seats < smallest.seats) smallest = vehicle;
  }
  return smallest;
}

export const DriverOption = z.object({
  id: Id,
  displayName: z.string(),
  jobCount: z.int(),
  distanceKm: z
    .number()
    .nullable()
    .describe('To the pickup; null without a position from the last 10 minutes.'),
  positionAt: Timestamp.nullable(),
  vehicleId: Id.nullable().describe('The vehicle to preselect with this driver.'),
  refusal: z.enum(['driver_unavailable', 'driver_off_duty', 'driver_at_limit']).nullable(),
});
export type DriverOption = z.infer<typeof DriverOption>;

export const AssignOptions = z.object({
  drivers: z.array(DriverOption).describe('Best first; those who cannot be picked come last.'),
  vehicles: z.array(
    Vehicle.extend({ refusal: z.enum(['vehicle_unavailable', 'not_enough_seats']).nullable() }),
  ),
});
export type AssignOptions = z.infer<typeof AssignOptions>;

export interface Candidate {
  driver: Member;
  /** The jobs that the driver holds, this one left out. */
  otherJobs: number;
  position: Position | null;
}

export function assignOptions(
  job: Job,
  candidates: Candidate[],
  vehicles: Vehicle[],
  now: Instant,
): AssignOptions {
  const vehiclesById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  const spare = bestVehicle({ defaultVehicleId: null }, vehicles, job);

  const ranked = candidates.map(({ driver, otherJobs, position }) => {
    const km = position && isFresh(position, now) ? distanceKm(position, pickupOf(job)) : null;
    const own = vehiclesById.get(driver.defaultVehicleId ?? '');
    const ownFits = own !== undefined && !vehicleRefusal(own, job);
    const refusal = driverRefusal(driver, otherJobs, job);
    const option: DriverOption = {
      id: driver.id,
      displayName: driver.displayName,
      jobCount: otherJobs + Number(driver.id === job.driverId),
      distanceKm: km === null ? null : Math.round(km * 10) / 10,
      positionAt: position?.at ?? null,
      vehicleId: (ownFits ? own : spare)?.id ?? null,
      refusal,
    };
    const rank = [
      refusal !== null,
      driver.id === job.driverId,
      driver.id !== job.pencilledDriverId,
      own !== undefined && !ownFits,
      (km ?? KM_WHEN_UNKNOWN) + otherJobs * KM_PER_HELD_JOB,
    ].map(Number);
    return { option, rank };
  });
  ranked.sort((a, b) => a.rank.reduce((order, value, index) => order || value - (b.rank[index] ?? 0), 0));

  return {
    drivers: ranked.map(({ option }) => option),
    vehicles: vehicles.map((vehicle) => ({ ...vehicle, refusal: vehicleRefusal(vehicle, job) })),
  };
}

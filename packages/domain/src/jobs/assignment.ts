import { z } from 'zod';
import { Id, Timestamp } from '../common/fields';
import { distanceKm } from '../common/geo';
import type { Instant } from '../common/time';
import { isFresh, type Position } from '../location/positions';
import { Equipment, type Member, Vehicle } from '../orgs/model';
import { estimateTrip, type Trip } from '../roads/trip';
import { type Job, type JobRecord, pickupOf } from './model';
import {
  competingJobs,
  type HeldJob,
  missingEquipment,
  vehiclePicker,
  vehicleRefusal,
} from './vehicle-choice';

export const MAX_JOBS_PER_DRIVER = 3;
/** When choosing, a job already in hand weighs as much as this many minutes of driving. */
const MIN_PER_HELD_JOB = 30;
const LEAST_MIN_WHEN_UNKNOWN = 25;

export const canDrive = (member: Member, job: Pick<Job, 'providerOrgId'>): boolean =>
  member.orgId === job.providerOrgId && member.active && member.drives;

/** `otherJobs` leaves out the job being assigned, which does not count against its own driver. */
export function driverRefusal(
  driver: Member,
  otherJobs: number,
  job: Pick<Job, 'providerOrgId'>,
): DriverOption['refusal'] {
  if (!canDrive(driver, job)) return 'driver_unavailable';
  if (!driver.onDuty) return 'driver_off_duty';
  return otherJobs >= MAX_JOBS_PER_DRIVER ? 'driver_at_limit' : null;
}

export const DriverOption = z.object({
  id: Id,
  displayName: z.string(),
  jobCount: z.int(),
  distanceKm: z
    .number()
    .nullable()
    .describe('To the pickup; null without a position from the last 10 minutes.'),
  roadMin: z.int().nullable().describe('Minutes to the pickup, where the way by road is known.'),
  positionAt: Timestamp.nullable(),
  vehicleId: Id.nullable().describe('The vehicle to preselect with this driver.'),
  refusal: z.enum(['driver_unavailable', 'driver_off_duty', 'driver_at_limit']).nullable(),
});
export type DriverOption = z.infer<typeof DriverOption>;

export const VehicleOption = Vehicle.extend({
  refusal: z.enum(['vehicle_unavailable', 'not_enough_seats']).nullable(),
  usedBy: z
    .array(Id.nullable())
    .describe('The drivers who need it at the same time as this job. Any other is refused it.'),
  missingEquipment: z.array(Equipment).describe('What the job needs and the vehicle lacks.'),
});
export type VehicleOption = z.infer<typeof VehicleOption>;

export const AssignOptions = z.object({
  drivers: z.array(DriverOption).describe('Best first; those who cannot be picked come last.'),
  vehicles: z.array(VehicleOption),
});
export type AssignOptions = z.infer<typeof AssignOptions>;

export function vehicleOptions(
  job: Job,
  vehicles: Vehicle[],
  held: HeldJob[],
  now: Instant,
): VehicleOption[] {
  const users = new Map<string | null, VehicleOption['usedBy']>();
  for (const { vehicleId, driverId } of competingJobs(job, held, now))
    users.set(vehicleId, [...(users.get(vehicleId) ?? []), driverId]);
  return vehicles.map((vehicle) => ({
    ...vehicle,
    refusal: vehicleRefusal(vehicle, job),
    usedBy: users.get(vehicle.id) ?? [],
    missingEquipment: missingEquipment(vehicle, job),
  }));
}

export interface Candidate {
  driver: Member;
  position: Position | null;
  /** From that position to the pickup. Estimated when left out. */
  approach?: Trip;
}

/** `held` are the assigned and active jobs of the job's provider. */
export function assignOptions(
  job: Job & Partial<Pick<JobRecord, 'formerDriverIds'>>,
  { candidates, vehicles, held }: { candidates: Candidate[]; vehicles: Vehicle[]; held: HeldJob[] },
  now: Instant,
): AssignOptions {
  const loads = new Map<string | null, number>();
  for (const { id, driverId } of held) if (id !== job.id) loads.set(driverId, (loads.get(driverId) ?? 0) + 1);
  const spokenFor = new Set(candidates.map(({ driver }) => (driver.onDuty ? driver.defaultVehicleId : null)));
  const pickVehicle = vehiclePicker(job, vehicles, competingJobs(job, held, now), spokenFor);

  const drivers = candidates.map(({ driver, position, approach }) => {
    const otherJobs = loads.get(driver.id) ?? 0;
    const from = position && isFresh(position, now) ? position : null;
    const km = from && distanceKm(from, pickupOf(job));
    const trip = from && (approach ?? estimateTrip([from, pickupOf(job)]));
    return { driver, position, otherJobs, km, trip, refusal: driverRefusal(driver, otherJobs, job) };
  });
  // A driver who could be anywhere comes after everyone who can be placed and is no busier.
  const minWhenUnknown = Array.from({ length: MAX_JOBS_PER_DRIVER }, (_, load) =>
    drivers.reduce(
      (farthest, { trip, otherJobs, refusal }) =>
        trip === null || refusal || otherJobs > load ? farthest : Math.max(farthest, trip.durationMin + 1),
      LEAST_MIN_WHEN_UNKNOWN,
    ),
  );

  const ranked = drivers.map(({ driver, position, otherJobs, km, trip, refusal }) => {
    const { vehicle, mustSwapCars } = pickVehicle(driver);
    const hasItNow = driver.id === job.driverId;
    const option: DriverOption = {
      id: driver.id,
      displayName: driver.displayName,
      jobCount: otherJobs + Number(hasItNow),
      distanceKm: km === null ? null : Math.round(km * 10) / 10,
      roadMin: trip?.source === 'roads' ? trip.durationMin : null,
      positionAt: position?.at ?? null,
      vehicleId: vehicle?.id ?? null,
      refusal,
    };
    const rank = [
      refusal !== null,
      hasItNow,
      driver.id !== job.pencilledDriverId,
      job.formerDriverIds?.includes(driver.id) === true,
      !vehicle,
      vehicle ? missingEquipment(vehicle, job).length : 0,
      mustSwapCars,
      (trip?.durationMin ?? minWhenUnknown[otherJobs] ?? LEAST_MIN_WHEN_UNKNOWN) +
        otherJobs * MIN_PER_HELD_JOB,
      km ?? 0,
    ].map(Number);
    return { option, rank };
  });
  ranked.sort((a, b) => a.rank.reduce((order, value, index) => order || value - (b.rank[index] ?? 0), 0));

  return { drivers: ranked.map(({ option }) => option), vehicles: vehicleOptions(job, vehicles, held, now) };
}

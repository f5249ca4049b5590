import type { Instant } from '../common/time';
import type { Member, Vehicle } from '../orgs/model';
import { canDrive } from './assignment';
import type { Job } from './model';
import { isHeld } from './status';
import { competingJobs, type HeldJob, isInAnothersUse, needsCarNow, vehicleRefusal } from './vehicle-choice';

export type Stranding =
  | 'driver'
  | 'driver_off_duty'
  | 'vehicle'
  | 'vehicle_too_small'
  | 'vehicle_shared'
  | 'pencilled_driver'
  | 'pencilled_off_duty'
  | 'no_vehicle';

/** A provider's people and cars, those deactivated included, and its jobs. An empty list flags nothing. */
export interface Fleet {
  members: Member[];
  vehicles: Vehicle[];
  held: HeldJob[];
}

function whileWaiting(job: Job, { members, vehicles }: Fleet, now: Instant): Stranding | null {
  const pencilled = job.pencilledDriverId && members.find(({ id }) => id === job.pencilledDriverId);
  if (pencilled && !canDrive(pencilled, job)) return 'pencilled_driver';
  if (vehicles.length > 0 && vehicles.every((vehicle) => vehicleRefusal(vehicle, job))) return 'no_vehicle';
  // A booking is often pencilled in for someone whose shift has not begun.
  return pencilled && !pencilled.onDuty && needsCarNow(job, now) ? 'pencilled_off_duty' : null;
}

function whileHeld(job: Job, { members, vehicles, held }: Fleet, now: Instant): Stranding | null {
  const driver = members.find(({ id }) => id === job.driverId);
  if (driver && !canDrive(driver, job)) return 'driver';
  const vehicle = vehicles.find(({ id }) => id === job.vehicleId);
  if (vehicle && !vehicle.active) return 'vehicle';
  if (vehicle && vehicle.seats < job.passengers) return 'vehicle_too_small';
  if (vehicle && isInAnothersUse(vehicle.id, job.driverId, competingJobs(job, held, now)))
    return 'vehicle_shared';
  return driver && !driver.onDuty ? 'driver_off_duty' : null;
}

/** What has happened to the driver or the car that an open job counts on, or null. */
export function strandedBy(job: Job, fleet: Fleet, now: Instant): Stranding | null {
  if (job.status === 'accepted') return whileWaiting(job, fleet, now);
  return isHeld(job.status) ? whileHeld(job, fleet, now) : null;
}

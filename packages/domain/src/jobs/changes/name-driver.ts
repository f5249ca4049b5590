import type { Member } from '../../orgs/model';
import type { Take } from '../inputs';
import type { JobRecord } from '../model';
import { advanceJob } from './advance';
import { followVehicle, type NamedVehicle, vehicleFields } from './assign';
import {
  type Act,
  changed,
  eventOf,
  type JobChange,
  merged,
  moveTo,
  noted,
  permit,
  providerTap,
} from './change';
import { checkedPromise, promiseEvents } from './promise';

export interface NamedCrew {
  driver: Pick<Member, 'id' | 'displayName'>;
  vehicle: NamedVehicle;
}

/**
 * A provider with no account says who drives and in which car, and accepts the job if it has not yet. Its fleet is
 * not managed here, so no limit applies. Naming them again corrects them, and leaves the ride where it is.
 */
export function nameDriver(act: Act, job: JobRecord, crew: NamedCrew, input: Take): JobChange {
  permit(act, job, 'nameDriver', input.version);
  if (job.status === 'received') {
    const accepted = advanceJob(act, job, { ...input, toStatus: 'accepted' });
    const { after } = accepted;
    return merged(act, job, accepted, nameDriver(act, after, crew, { version: after.version }));
  }

  const { driver, vehicle } = crew;
  const tap = providerTap(act, job, {});
  const promisedAt = checkedPromise(act, input.promisedAt) ?? job.promisedAt;
  const fields = {
    driverId: driver.id,
    driverName: driver.displayName,
    ...vehicleFields(vehicle),
    promisedAt,
  };
  const events = promiseEvents(act, job, promisedAt);
  if (driver.id !== job.driverId)
    events.push(
      eventOf(act, 'assignment', { ...tap, fromValue: job.driverName, toValue: driver.displayName }),
    );
  if (job.status === 'accepted') {
    const { event, patch } = moveTo(act, job, 'assigned', tap);
    return changed(act, job, { ...patch, ...fields, assignedAt: event.at }, ...events, event);
  }

  if (vehicle.id !== job.vehicleId)
    events.push(
      eventOf(act, 'vehicle_change', { ...tap, fromValue: job.vehiclePlate, toValue: vehicle.plate }),
    );
  else events.push(...followVehicle(act, job, vehicle).flatMap((correction) => correction.events));
  return events.length > 0 ? changed(act, job, fields, ...events) : noted(job);
}

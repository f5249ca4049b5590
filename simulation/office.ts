import { jobsApi } from '@taxi/domain/api/jobs';
import { isFinal, nextStep } from '@taxi/domain/jobs/status';
import type { Job } from '@taxi/domain/jobs/model';
import type { Vehicle } from '@taxi/domain/orgs/model';
import {
  addMember,
  addVehicle,
  advance,
  assign,
  buildWorld,
  complete,
  type Site,
  type Staff,
  type World,
} from '../apps/server/test/builders';

export interface Fleet extends World {
  colleague: Staff;
  spareVehicle: Vehicle;
}

export async function buildFleet(site: Site): Promise<Fleet> {
  const world = await buildWorld(site);
  const [colleague, spareVehicle] = await Promise.all([
    addMember(site, world.dispatcher, 'driver'),
    addVehicle(world.dispatcher),
  ]);
  return { ...world, colleague, spareVehicle };
}

export const currentJob = ({ dispatcher }: World, { id }: Pick<Job, 'id'>) =>
  dispatcher.call(jobsApi.get, { params: { id } });

export function changeVehicle({ dispatcher, vehicle, spareVehicle }: Fleet, { id, version, vehicleId }: Job) {
  const other = vehicleId === vehicle.id ? spareVehicle : vehicle;
  return dispatcher.call(jobsApi.changeVehicle, {
    params: { id },
    body: { vehicleId: other.id, reason: 'Flat tyre', version },
  });
}

export const cancel = ({ dispatcher }: World, job: Job) =>
  advance(dispatcher, job, 'cancelled', { reason: 'The client found a lift' });

export interface Meddling {
  appliesTo(job: Job): boolean;
  /** A tap on the job may rightly be parked after it. */
  takesJobAway?: true;
  make(fleet: Fleet, job: Job): Promise<unknown>;
}

const isOpen = (job: Job) => !isFinal(job.status);
const isBeforeBoarding = (job: Job) => isOpen(job) && job.status !== 'passenger_on_board';

/** What an office does to a job while its driver cannot see. */
export const MEDDLINGS: Meddling[] = [
  { appliesTo: isOpen, make: changeVehicle },
  {
    appliesTo: isOpen,
    make: ({ operator }, { id, version }) =>
      operator.call(jobsApi.edit, { params: { id }, body: { notes: `Note ${version}`, version } }),
  },
  {
    appliesTo: isBeforeBoarding,
    make: ({ dispatcher }, job) => advance(dispatcher, job, nextStep(job.status)!),
  },
  { appliesTo: isOpen, takesJobAway: true, make: cancel },
  {
    appliesTo: isBeforeBoarding,
    takesJobAway: true,
    make: (fleet, job) =>
      assign({ ...fleet, driver: job.driverId === fleet.driver.id ? fleet.colleague : fleet.driver }, job),
  },
  { appliesTo: isBeforeBoarding, takesJobAway: true, make: assign },
  {
    appliesTo: (job) => job.status === 'passenger_on_board',
    takesJobAway: true,
    make: ({ dispatcher }, job) => complete(dispatcher, job, { fareEur: 1 }),
  },
];

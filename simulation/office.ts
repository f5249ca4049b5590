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
  /** Two drivers cannot share a car, so the colleague has a usual and a spare one too. */
  colleaguesVehicles: [Vehicle, Vehicle];
}

export async function buildFleet(site: Site): Promise<Fleet> {
  const world = await buildWorld(site);
  const [colleague, spareVehicle, ...colleaguesVehicles] = await Promise.all([
    addMember(site, world.dispatcher, 'driver'),
    addVehicle(world.dispatcher),
    addVehicle(world.dispatcher),
    addVehicle(world.dispatcher),
  ]);
  return { ...world, colleague, spareVehicle, colleaguesVehicles };
}

export const giveToColleague = (fleet: Fleet, job: Job) =>
  assign({ ...fleet, driver: fleet.colleague, vehicle: fleet.colleaguesVehicles[0] }, job);

function otherVehicle(fleet: Fleet, { driverId, vehicleId }: Job): Vehicle {
  const [usual, spare] =
    driverId === fleet.driver.id ? [fleet.vehicle, fleet.spareVehicle] : fleet.colleaguesVehicles;
  return vehicleId === usual.id ? spare : usual;
}

export const currentJob = ({ dispatcher }: World, { id }: Pick<Job, 'id'>) =>
  dispatcher.call(jobsApi.get, { params: { id } });

export function changeVehicle(fleet: Fleet, job: Job) {
  const { id, version } = job;
  return fleet.dispatcher.call(jobsApi.changeVehicle, {
    params: { id },
    body: { vehicleId: otherVehicle(fleet, job).id, reason: 'Flat tyre', version },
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
    make: (fleet, job) => (job.driverId === fleet.driver.id ? giveToColleague : assign)(fleet, job),
  },
  {
    // Assigning to the same driver changes only the car, so no tap may be parked for it.
    appliesTo: isBeforeBoarding,
    make: (fleet, job) =>
      assign(
        {
          ...fleet,
          driver: job.driverId === fleet.driver.id ? fleet.driver : fleet.colleague,
          vehicle: otherVehicle(fleet, job),
        },
        job,
      ),
  },
  {
    appliesTo: (job) => job.status === 'passenger_on_board',
    takesJobAway: true,
    make: ({ dispatcher }, job) => complete(dispatcher, job, { fareEur: 1 }),
  },
];

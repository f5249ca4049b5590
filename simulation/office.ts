import { jobsApi } from '@taxi/domain/api/jobs';
import { membersApi } from '@taxi/domain/api/orgs';
import { ridesApi } from '@taxi/domain/api/rides';
import { isHeld, isRide, nextStep } from '@taxi/domain/jobs/status';
import type { Job } from '@taxi/domain/jobs/model';
import type { Vehicle } from '@taxi/domain/orgs/model';
import {
  addMember,
  addVehicle,
  advance,
  assign,
  buildWorld,
  complete,
  jobIn,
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

export const setActive = ({ dispatcher, driver }: World, active: boolean) =>
  dispatcher.call(membersApi.update, {
    params: { id: driver.id },
    body: active ? { active, onDuty: true } : { active },
  });

/** The dispatcher accepts every late ride and no-show that is waiting. */
export async function acceptLateReports(fleet: Fleet, { id: onlyJobId }: Pick<Job, 'id'>) {
  for (;;) {
    const { items } = await fleet.dispatcher.call(ridesApi.openClaims);
    const claim = items.find(({ jobId, kind }) => jobId === onlyJobId && kind !== 'boarding');
    if (!claim) return;
    const { id, version } = await currentJob(fleet, { id: claim.jobId });
    await fleet.dispatcher.call(ridesApi.acceptReport, {
      params: { id },
      body: { eventId: claim.id, version, chargeEur: 15 },
    });
  }
}

export interface Meddling {
  appliesTo(job: Job): boolean;
  /** A tap on the job may rightly be parked after it. */
  takesJobAway?: true;
  /** The rules may turn it down with one of these. */
  mayMeet?: string[];
  make(fleet: Fleet, job: Job): Promise<unknown>;
}

const isOpen = (job: Job) => isHeld(job.status);
const isBeforeBoarding = (job: Job) => isOpen(job) && job.status !== 'passenger_on_board';

const CLASHES = ['vehicle_in_use', 'driver_unavailable', 'driver_at_limit', 'same_vehicle'];

/** What an office does to a job while its driver cannot see. */
export const MEDDLINGS: Meddling[] = [
  { appliesTo: isOpen, mayMeet: CLASHES, make: changeVehicle },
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
    mayMeet: CLASHES,
    make: (fleet, job) => (job.driverId === fleet.driver.id ? giveToColleague : assign)(fleet, job),
  },
  {
    // Assigning to the same driver changes only the car, so no tap may be parked for it.
    appliesTo: isBeforeBoarding,
    mayMeet: CLASHES,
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
  {
    appliesTo: (job) => isRide(job.status),
    takesJobAway: true,
    make: ({ dispatcher }, { id, version }) =>
      dispatcher.call(ridesApi.undo, { params: { id }, body: { reason: 'A slip', version } }),
  },
  { appliesTo: (job) => job.status === 'accepted', mayMeet: CLASHES, make: giveToColleague },
  { appliesTo: () => true, takesJobAway: true, make: acceptLateReports },
  {
    // Another request comes in, and a tired dispatcher gives the colleague the car that this job has.
    appliesTo: isOpen,
    mayMeet: CLASHES,
    async make(fleet, { vehicleId }) {
      const vehicle = { ...fleet.vehicle, id: vehicleId! };
      await assign({ ...fleet, driver: fleet.colleague, vehicle }, await jobIn(fleet, 'accepted'));
    },
  },
];

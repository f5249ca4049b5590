import type { Instant } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { type Fleet, strandedBy } from '@taxi/domain/jobs/stranded';
import type { Member, Vehicle } from '@taxi/domain/orgs/model';
import { anyOf } from '../db/columns';
import type { Executor, Transaction } from '../db/database';
import type { Alerts } from './alerts';
import { jobsOfVehicles, loadJobs } from './jobs/queries';
import { selectMembers } from './organisations';
import { selectVehicles } from './vehicles';

/** As much of a provider's fleet as these jobs count on. */
export async function loadFleet(executor: Executor, orgId: string, jobs: Job[]): Promise<Fleet> {
  const driverIds = jobs.flatMap((job) => job.driverId ?? job.pencilledDriverId ?? []);
  return {
    members: await selectMembers(executor).where('id', '=', anyOf(driverIds)).execute(),
    vehicles: await selectVehicles(executor, orgId).execute(),
    held: await jobsOfVehicles(
      executor,
      jobs.flatMap(({ vehicleId }) => vehicleId ?? []),
    ),
  };
}

const asBefore = <Row extends { id: string }>(rows: Row[], before: Row) =>
  rows.map((row) => (row.id === before.id ? before : row));

/** Call it once a member or a vehicle has been changed, with what it was: it alerts about each job left worse off. */
export async function alertAboutStranded(
  alerts: Alerts,
  tx: Transaction,
  before: Member | Vehicle,
  now: Instant,
) {
  const isVehicle = 'plate' in before;
  const candidates = await tx.sql
    .selectFrom('jobs')
    .select('id')
    .where('providerOrgId', '=', before.orgId)
    .where('stage', '=', 'active')
    .where((job) =>
      isVehicle
        ? job.or([job('vehicleId', '=', before.id), job('vehicleId', 'is', null)])
        : job.or({ driverId: before.id, pencilledDriverId: before.id }),
    )
    .execute();
  if (candidates.length === 0) return;

  const jobs = await loadJobs(
    tx,
    candidates.map(({ id }) => id),
  );
  const fleet = await loadFleet(tx, before.orgId, jobs);
  const fleetBefore = isVehicle
    ? { ...fleet, vehicles: asBefore(fleet.vehicles, before) }
    : { ...fleet, members: asBefore(fleet.members, before) };
  const stranded = jobs.filter((job) => {
    const cause = strandedBy(job, fleet, now);
    return cause !== null && cause !== strandedBy(job, fleetBefore, now);
  });
  if (stranded.length > 0) await alerts.raiseIn(tx, 'stranded', stranded);
}

import { jobsApi } from '@taxi/domain/api/jobs';
import { enforce } from '@taxi/domain/common/refusals';
import { isProxy } from '@taxi/domain/jobs/actions';
import { assignOptions, vehicleOptions } from '@taxi/domain/jobs/assignment';
import { permit } from '@taxi/domain/jobs/changes/change';
import { assignJob, changeVehicle, pencilIn, takeJob } from '@taxi/domain/jobs/changes/assign';
import { nameDriver } from '@taxi/domain/jobs/changes/name-driver';
import { type JobRecord, pickupOf } from '@taxi/domain/jobs/model';
import { isFresh } from '@taxi/domain/location/positions';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { changeMember } from '../orgs';
import { activeVehicles, selectVehicles } from '../../core/vehicles';
import { PATIENCE_MS } from '../../core/roads';
import { latestPositions } from '../../core/positions';
import { selectMembers } from '../../core/organisations';
import { jobChangeRoutes } from './change-route';
import { namedCrew } from './named-crew';
import { heldJobs, jobsHeldAt, jobsOfVehicles, visibleTo } from '../../core/jobs/queries';

/** The lock makes assignments to one driver take turns, so that each counts the ones before it. */
const lockDriver = (tx: Transaction, job: JobRecord, id: string) =>
  selectMembers(tx)
    .where('id', '=', id)
    .where('orgId', '=', job.providerOrgId)
    .forNoKeyUpdate()
    .executeTakeFirst();

/** The same for vehicles: the one named, or all that are active. Always locked after the driver, and in order. */
async function lockVehicles(tx: Transaction, job: JobRecord, id: string | undefined) {
  const fleet = await selectVehicles(tx, job.providerOrgId)
    .where((row) => (id ? row('id', '=', id) : row('active', '=', true)))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return {
    fleet,
    vehicle: fleet[0],
    held: await jobsOfVehicles(
      tx,
      fleet.map((one) => one.id),
    ),
  };
}

async function crewFor(tx: Transaction, job: JobRecord, driverId: string, vehicleId: string | undefined) {
  const driver = await lockDriver(tx, job, driverId);
  const { held, ...vehicles } = await lockVehicles(tx, job, vehicleId);
  return {
    ...vehicles,
    driver,
    held: [...(await heldJobs(tx, [driverId])), ...held.filter((other) => other.driverId !== driverId)],
  };
}

export function registerAssignmentRoutes(context: Context): void {
  const { api, db, jobs } = context;
  const route = jobChangeRoutes(context);

  route.transacted(jobsApi.assign, async (call, job, tx) =>
    assignJob(call, job, await crewFor(tx, job, call.body.driverId, call.body.vehicleId), call.body),
  );

  route.transacted(jobsApi.take, async (call, job, tx) => {
    if (call.actor.linkedJobId || isProxy(call.actor, job)) {
      permit(call, job, 'nameDriver', call.body.version);
      return nameDriver(call, job, await namedCrew(context, tx, job, call.body, call.now), call.body);
    }
    permit(call, job, 'take', call.body.version);
    const crew = await crewFor(tx, job, call.actor.id, call.body.vehicleId);
    // Whoever takes a job is at work. If the job is refused, this is rolled back with it.
    if (crew.driver?.onDuty === false)
      crew.driver = await changeMember(context, tx, crew.driver, { onDuty: true });
    return takeJob(call, job, crew, crew.fleet, call.body);
  });

  route.transacted(jobsApi.changeVehicle, async (call, job, tx) =>
    changeVehicle(call, job, await lockVehicles(tx, job, call.body.vehicleId), call.body),
  );

  route.transacted(jobsApi.pencil, async (call, job, tx) => {
    const { driverId, version } = call.body;
    return pencilIn(call, job, driverId === null ? null : await lockDriver(tx, job, driverId), version);
  });

  api.handle(jobsApi.assignOptions, async ({ actor, params, now }) => {
    const job = visibleTo(actor, await jobs.load(params.id));
    enforce(actor.role === 'dispatcher' ? null : 'forbidden');

    const drivers = await selectMembers(db)
      .where((row) => row.and({ orgId: actor.orgId, active: true, drives: true }))
      .orderBy('displayName')
      .execute();
    const driverIds = drivers.map(({ id }) => id);
    const [held, positions, vehicles] = await Promise.all([
      jobsHeldAt(db, actor.orgId),
      latestPositions(db, driverIds),
      activeVehicles(db, actor.orgId),
    ]);
    const fixes = drivers
      .flatMap(({ id, onDuty }) => (onDuty && positions.get(id)) || [])
      .filter((fix) => isFresh(fix, now));
    const trips = await context.roads.approaches(fixes, pickupOf(job), PATIENCE_MS.list);
    const approaches = new Map(fixes.map(({ memberId }, index) => [memberId, trips[index]]));
    const candidates = drivers.map((driver) => ({
      driver,
      position: positions.get(driver.id) ?? null,
      approach: approaches.get(driver.id),
    }));
    return assignOptions(job, { candidates, vehicles, held }, now);
  });

  api.handle(jobsApi.vehicleOptions, async (call) => {
    const { actor, params, now } = call;
    const job = visibleTo(actor, await jobs.load(params.id));
    permit(call, job, 'changeVehicle');
    const [vehicles, held] = await Promise.all([
      activeVehicles(db, actor.orgId),
      jobsHeldAt(db, actor.orgId),
    ]);
    return { vehicles: vehicleOptions(job, vehicles, held, now) };
  });
}

import { jobsApi } from '@taxi/domain/api/jobs';
import { enforce } from '@taxi/domain/common/refusals';
import { assignOptions } from '@taxi/domain/jobs/assignment';
import { assignJob, changeVehicle, pencilIn, takeJob } from '@taxi/domain/jobs/changes/assign';
import type { JobRecord } from '@taxi/domain/jobs/model';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { tariffFor } from '../billing';
import { activeVehicles, findVehicle } from '../../core/vehicles';
import { latestPositions } from '../../core/positions';
import { selectMembers } from '../../core/organisations';
import { jobChangeRoutes } from './change-route';
import { heldJobs, visibleTo } from '../../core/jobs/queries';

/** The lock makes assignments to one driver take turns, so that each counts the ones before it. */
const lockDriver = (tx: Transaction, job: JobRecord, id: string) =>
  selectMembers(tx)
    .where('id', '=', id)
    .where('orgId', '=', job.providerOrgId)
    .forNoKeyUpdate()
    .executeTakeFirst();

async function crewFor(tx: Transaction, job: JobRecord, driverId: string) {
  const driver = await lockDriver(tx, job, driverId);
  const otherJobs = (await heldJobs(tx, [driverId])).filter(({ id }) => id !== job.id).length;
  return {
    driver,
    otherJobs,
    tariff: await tariffFor(tx, job.providerOrgId, job.assistanceOrgId, job.scheduledAt),
  };
}

export function registerAssignmentRoutes(context: Context): void {
  const { api, db, jobs } = context;
  const route = jobChangeRoutes(context);

  route.transacted(jobsApi.assign, async (call, job, tx) => {
    const crew = await crewFor(tx, job, call.body.driverId);
    return assignJob(
      call,
      job,
      { ...crew, vehicle: await findVehicle(tx, job.providerOrgId, call.body.vehicleId) },
      call.body,
    );
  });

  route.transacted(jobsApi.take, async (call, job, tx) =>
    takeJob(
      call,
      job,
      await crewFor(tx, job, call.actor.id),
      await activeVehicles(tx, job.providerOrgId),
      call.body,
    ),
  );

  route.transacted(jobsApi.changeVehicle, async (call, job, tx) =>
    changeVehicle(call, job, await findVehicle(tx, job.providerOrgId, call.body.vehicleId), call.body),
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
      heldJobs(db, driverIds),
      latestPositions(db, driverIds),
      activeVehicles(db, actor.orgId),
    ]);
    const otherJobs = new Map<string, number>();
    for (const { id, driverId } of held)
      if (id !== job.id) otherJobs.set(driverId, (otherJobs.get(driverId) ?? 0) + 1);

    const candidates = drivers.map((driver) => ({
      driver,
      otherJobs: otherJobs.get(driver.id) ?? 0,
      position: positions.get(driver.id) ?? null,
    }));
    return assignOptions(job, candidates, vehicles, now);
  });
}

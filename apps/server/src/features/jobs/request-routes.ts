import { customersApi } from '@taxi/domain/api/accounts';
import { jobsApi } from '@taxi/domain/api/jobs';
import { createJob, noTaxiNeeded } from '@taxi/domain/jobs/changes/create';
import {
  acceptPickup,
  declineCancel,
  editRequest,
  promiseArrival,
  requestCancel,
} from '@taxi/domain/jobs/changes/edit';
import { correctRide, type RideCorrection, writeDownRide } from '@taxi/domain/jobs/changes/finished';
import { namePrice } from '@taxi/domain/jobs/changes/name-price';
import type { Context } from '../../context';
import { selectMembers } from '../../core/organisations';
import { requireSensible } from '../../core/jobs/sensible-request';
import { findVehicle } from '../../core/vehicles';
import type { Executor } from '../../db/database';
import { requireOpenMonth } from '../billing';
import { jobChangeRoutes } from './change-route';
import { companyOrder, forwarding, phoneInOrder } from './ordering';
import { loadTimeline } from '../../core/jobs/queries';

const crewOf = async (
  executor: Executor,
  orgId: string,
  { driverId, vehicleId }: Omit<RideCorrection, 'version'>,
) => ({
  driver: await selectMembers(executor)
    .where((row) => row.and({ id: driverId, orgId }))
    .executeTakeFirst(),
  vehicle: await findVehicle(executor, orgId, vehicleId),
});

/** Ordering a taxi, and changing the order. */
export function registerRequestRoutes(context: Context): void {
  const { db, jobs } = context;
  const route = jobChangeRoutes(context);

  route.custom(jobsApi.create, async (call, receipt) => {
    const { actor, body, now } = call;
    requireSensible(body, now);
    const order = await companyOrder(context, db, actor.orgId, body.providerOrgId, body.scheduledAt ?? now);
    return jobs.commit(createJob(call, order, body), receipt);
  });

  route.custom(jobsApi.phoneIn, async (call, receipt) => {
    const { actor, body, now } = call;
    requireSensible(body, now);
    const order = await phoneInOrder(context, db, body, actor.orgId, body.scheduledAt ?? now);
    return jobs.commit(createJob(call, order, body), receipt);
  });

  route.custom(customersApi.finishedRide, async (call, receipt) => {
    const { actor, body, now } = call;
    requireSensible({ ...body, scheduledAt: null }, now);
    const order = await phoneInOrder(context, db, body, actor.orgId, body.scheduledAt ?? body.boardedAt);
    return jobs.commit(writeDownRide(call, order, await crewOf(db, actor.orgId, body), body), receipt);
  });

  route.transacted(customersApi.correctRide, async (call, job, tx) => {
    const change = correctRide(call, job, await crewOf(tx, job.providerOrgId, call.body), call.body);
    await requireOpenMonth(tx, job);
    return change;
  });

  route.transacted(jobsApi.forward, (call, job, tx) => forwarding(context, tx, call, job, call.body));

  route.transacted(jobsApi.edit, async (call, job, tx) => {
    const vehicle = job.vehicleId ? await findVehicle(tx, job.providerOrgId, job.vehicleId) : undefined;
    const change = editRequest(call, job, vehicle?.seats, call.body);
    requireSensible(change.after, call.now, job);
    return change;
  });

  route.transacted(jobsApi.acceptPickup, async (call, job, tx) => {
    const { lat = null, lng = null } =
      (await loadTimeline(tx, job)).findLast(({ type }) => type === 'pickup_suggestion') ?? {};
    return acceptPickup(call, job, lat === null || lng === null ? null : { lat, lng }, call.body.version);
  });

  route.decided(jobsApi.promise, (call, job) =>
    promiseArrival(call, job, call.body.promisedAt, call.body.version),
  );
  route.decided(jobsApi.namePrice, (call, job) =>
    namePrice(call, job, call.body.fixedPriceEur, call.body.version),
  );
  route.decided(jobsApi.requestCancel, (call, job) =>
    requestCancel(call, job, call.body.reason, call.body.version),
  );
  route.decided(jobsApi.noTaxiNeeded, (call, job) => noTaxiNeeded(call, job, call.body.version));
  route.decided(jobsApi.declineCancel, (call, job) => declineCancel(call, job, call.body.version));
}

import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { found, Refusal } from '@taxi/domain/common/refusals';
import { followVehicle } from '@taxi/domain/jobs/changes/assign';
import { plateKey, type Vehicle } from '@taxi/domain/orgs/model';
import type { Context } from '../../context';
import { type Transaction, violatedUnique } from '../../db/database';
import { pageById } from '../../db/paging';
import { newId } from '../../runtime/secrets';
import { ownedIn } from '../../core/organisations';
import { selectVehicles, VEHICLE_FIELDS } from '../../core/vehicles';
import { loadJobs } from '../../core/jobs/queries';
import { alertAboutStranded } from '../../core/stranded';

function refuseTakenPlate(error: unknown): never {
  throw violatedUnique(error) === 'vehicles_plate' ? new Refusal('plate_taken') : error;
}

/** Locked, so that a driver's tap at the same moment waits, and does not make the admin's save fail. */
async function lockOpenJobs(tx: Transaction, vehicle: Vehicle) {
  const open = await tx.sql
    .selectFrom('jobs')
    .select('id')
    .where((job) => job.and({ providerOrgId: vehicle.orgId, vehicleId: vehicle.id, stage: 'active' }))
    .forNoKeyUpdate()
    .execute();
  return loadJobs(
    tx,
    open.map(({ id }) => id),
  );
}

export function registerFleet({ api, db, bus, jobs, alerts }: Context): void {
  const tellEveryone = (tx: Transaction, orgId: string) =>
    tx.afterCommit(() => bus.publish('changed', { topic: 'vehicles', orgIds: [orgId], withDrivers: true }));

  api.handle(vehiclesApi.list, ({ actor, query }) => pageById(selectVehicles(db, actor.orgId), 'id', query));

  api.write(vehiclesApi.create, ({ tx, actor: { orgId }, body }) => {
    tellEveryone(tx, orgId);
    return tx.sql
      .insertInto('vehicles')
      .values({
        model: '',
        licenceNumber: '',
        licenceTown: '',
        equipment: [],
        ...body,
        id: newId(),
        orgId,
        plateKey: plateKey(body.plate),
        active: body.active ?? true,
      })
      .returning(VEHICLE_FIELDS)
      .executeTakeFirstOrThrow()
      .catch(refuseTakenPlate);
  });

  api.write(
    vehiclesApi.update,
    async (call) => {
      const { tx, actor, params, body, now } = call;
      const { orgId } = actor;
      const before = found(
        await selectVehicles(tx, orgId).where('id', '=', params.id).forNoKeyUpdate().executeTakeFirst(),
      );
      tellEveryone(tx, orgId);
      const vehicle = await tx.sql
        .updateTable('vehicles')
        .set({ ...body, orgId, plateKey: body.plate && plateKey(body.plate) })
        .where('id', '=', before.id)
        .returning(VEHICLE_FIELDS)
        .executeTakeFirstOrThrow()
        .catch(refuseTakenPlate);

      const changes = (await lockOpenJobs(tx, vehicle)).flatMap((job) => followVehicle(call, job, vehicle));
      if (changes.length > 0) await jobs.commitIn(tx, changes);
      await alertAboutStranded(alerts, tx, before, now);
      return vehicle;
    },
    ownedIn(db, 'vehicles'),
  );
}

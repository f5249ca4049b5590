import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { found, Refusal } from '@taxi/domain/common/refusals';
import { plateKey } from '@taxi/domain/orgs/model';
import type { Context } from '../../context';
import { type Transaction, violatedUnique } from '../../db/database';
import { pageById } from '../../db/paging';
import { newId } from '../../runtime/secrets';
import { ownedIn } from '../../core/organisations';
import { selectVehicles, VEHICLE_FIELDS } from '../../core/vehicles';

function refuseTakenPlate(error: unknown): never {
  throw violatedUnique(error) === 'vehicles_plate' ? new Refusal('plate_taken') : error;
}

export function registerFleet({ api, db, bus }: Context): void {
  const tellEveryone = (tx: Transaction, orgId: string) =>
    tx.afterCommit(() => bus.publish('changed', { topic: 'vehicles', orgIds: [orgId], withDrivers: true }));

  api.handle(vehiclesApi.list, ({ actor, query }) => pageById(selectVehicles(db, actor.orgId), 'id', query));

  api.write(vehiclesApi.create, ({ tx, actor: { orgId }, body }) => {
    tellEveryone(tx, orgId);
    return tx.sql
      .insertInto('vehicles')
      .values({
        model: '',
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
    async ({ tx, actor: { orgId }, params: { id }, body }) => {
      tellEveryone(tx, orgId);
      const vehicle = await tx.sql
        .updateTable('vehicles')
        .set({ ...body, orgId, plateKey: body.plate && plateKey(body.plate) })
        .where((row) => row.and({ id, orgId }))
        .returning(VEHICLE_FIELDS)
        .executeTakeFirst()
        .catch(refuseTakenPlate);
      return found(vehicle);
    },
    ownedIn(db, 'vehicles'),
  );
}

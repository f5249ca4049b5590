import { MAX_SAVED_PLACES, savedPlaceMatcher } from '@taxi/domain/addresses/saved-places';
import { placesApi } from '@taxi/domain/api/places';
import { found, Refusal } from '@taxi/domain/common/refusals';
import type { Context } from '../../context';
import { ownedIn } from '../../core/organisations';
import type { Executor, Transaction } from '../../db/database';
import { pageById } from '../../db/paging';
import { newId } from '../../runtime/secrets';
import { createSharedCache } from '../../runtime/shared-cache';

const FIELDS = ['id', 'name', 'address', 'lat', 'lng'] as const;

const selectPlaces = ({ sql }: Executor, orgId: string) =>
  sql.selectFrom('savedPlaces').select(FIELDS).where('orgId', '=', orgId);

/** Adds the routes, and gives each organisation's matcher. */
export function registerSavedPlaces({ api, db, bus }: Context) {
  const matchers = createSharedCache({ db, bus }, 'saved-places', async (executor, orgId) =>
    savedPlaceMatcher(await selectPlaces(executor, orgId).orderBy('name').execute()),
  );
  async function announce(tx: Transaction, orgId: string) {
    await matchers.invalidate(tx, orgId);
    tx.afterCommit(() => bus.publish('changed', { topic: 'organisation', orgIds: [orgId] }));
  }

  api.handle(placesApi.list, ({ actor, query }) => pageById(selectPlaces(db, actor.orgId), 'id', query));

  api.write(placesApi.create, async ({ tx, actor: { orgId }, body }) => {
    const last = selectPlaces(tx, orgId)
      .offset(MAX_SAVED_PLACES - 1)
      .limit(1);
    if (await last.executeTakeFirst()) throw new Refusal('limit_reached');
    await announce(tx, orgId);
    return tx.sql
      .insertInto('savedPlaces')
      .values({ ...body, id: newId(), orgId })
      .returning(FIELDS)
      .executeTakeFirstOrThrow();
  });

  api.write(
    placesApi.update,
    async ({ tx, actor: { orgId }, params: { id }, body }) => {
      await announce(tx, orgId);
      const update = tx.sql.updateTable('savedPlaces').set({ ...body, orgId });
      return found(
        await update
          .where((row) => row.and({ id, orgId }))
          .returning(FIELDS)
          .executeTakeFirst(),
      );
    },
    ownedIn(db, 'savedPlaces'),
  );

  api.write(
    placesApi.remove,
    async ({ tx, actor: { orgId }, params: { id } }) => {
      await announce(tx, orgId);
      const deletion = tx.sql.deleteFrom('savedPlaces').where((row) => row.and({ id, orgId }));
      found(await deletion.returning('id').executeTakeFirst());
    },
    ownedIn(db, 'savedPlaces'),
  );

  return matchers;
}

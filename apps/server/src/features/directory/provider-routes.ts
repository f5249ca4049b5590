import { directoryApi } from '@taxi/domain/api/directory';
import { found, Refusal } from '@taxi/domain/common/refusals';
import { Standing } from '@taxi/domain/directory/provider';
import type { Context } from '../../context';
import { isLinked, lockOrganisation } from '../../core/organisations';
import { loadDirectory, loadProvider } from '../../core/providers';
import { addProviders, changed, detailsOf, saveListed, saveStanding } from './store';

export function registerProviderRoutes({ api, db, bus, organisations }: Context): void {
  const refreshScreens = (orgId: string) => () => bus.publish('changed', { topic: 'links', orgIds: [orgId] });

  api.handle(directoryApi.list, async ({ actor }) => ({
    items: await loadDirectory(db, actor.orgId),
    nextCursor: null,
  }));

  api.write(directoryApi.create, async ({ tx, actor: { orgId }, body, now }) => {
    await lockOrganisation(tx, orgId);
    const [id] = await addProviders(tx, orgId, [detailsOf(body)], now);
    tx.afterCommit(refreshScreens(orgId));
    return found(await loadProvider(tx, orgId, found(id)));
  });

  api.write(
    directoryApi.update,
    async ({ tx, actor: { orgId }, params: { id }, body }) => {
      await lockOrganisation(tx, orgId);
      const provider = changed(found(await loadProvider(tx, orgId, id)), body);
      if (Object.keys(body).some((field) => !(field in Standing.shape))) {
        if (provider.hasAccount)
          throw new Refusal('forbidden', { detail: 'A provider with an account keeps its own details.' });
        await saveListed(tx, organisations, orgId, [provider]);
      } else await saveStanding(tx, orgId, id, provider);
      tx.afterCommit(refreshScreens(orgId));
      return found(await loadProvider(tx, orgId, id));
    },
    { isVisible: (actor, id) => isLinked(db, actor.orgId, id) },
  );
}

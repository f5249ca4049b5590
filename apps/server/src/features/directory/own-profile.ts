import { directoryApi } from '@taxi/domain/api/directory';
import { enforce } from '@taxi/domain/common/refusals';
import type { Context } from '../../context';
import { lockOrganisation } from '../../core/organisations';
import { loadProfile } from '../../core/providers';
import { selectLinks } from '../orgs';
import { saveProfile, withWholeArea } from './store';

export function registerOwnProfile({ api, db, bus }: Context): void {
  api.handle(directoryApi.ownProfile, ({ actor }) => loadProfile(db, actor.orgId));

  api.write(directoryApi.updateOwnProfile, async ({ tx, actor, body }) => {
    enforce(
      actor.isAdmin || Object.keys(body).every((field) => field === 'closedUntil') ? null : 'forbidden',
    );
    await lockOrganisation(tx, actor.orgId);
    const profile = withWholeArea({ ...(await loadProfile(tx, actor.orgId)), ...body });
    await saveProfile(tx, actor.orgId, profile);

    const links = await selectLinks(tx, actor).where('active', '=', true).execute();
    const orgIds = [actor.orgId, ...links.map((link) => link.assistanceOrgId)];
    tx.afterCommit(() => bus.publish('changed', { topic: 'links', orgIds }));
    return profile;
  });
}

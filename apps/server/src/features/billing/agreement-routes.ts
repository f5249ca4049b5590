import { tariffsApi } from '@taxi/domain/api/billing';
import { found, Refusal } from '@taxi/domain/common/refusals';
import { partyFields } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import { lockOrganisation } from '../../core/organisations';
import type { Executor, Transaction } from '../../db/database';
import { agreeTo, loadChanges, type OpenChange } from './agreements';
import { refreshScreens } from './refresh-screens';

const SELECT_OFFERER = `select provider_org_id as id from tariffs
  where id = $1 and (provider_org_id = $2 or coalesce(assistance_org_id, customer_id, $2) = $2
    and provider_org_id in (select provider_org_id from provider_links where assistance_org_id = $2 and active))`;

const offererOf = async (executor: Executor, { orgId }: Actor, tariffId: string) =>
  (await executor.prepared<{ id: string }>(SELECT_OFFERER, [tariffId, orgId]))[0]?.id;

const decline = ({ sql }: Transaction, { tariffId, assistanceOrgId }: OpenChange) =>
  sql
    .insertInto('declinedTariffs')
    .values({ tariffId, assistanceOrgId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export function registerAgreementRoutes({ api, db, bus }: Context): void {
  api.handle(tariffsApi.changes, async ({ actor, now }) => {
    const changes = await loadChanges(db, { [partyFields(actor).own]: actor.orgId }, now);
    return changes.map(({ endsOn: _endsOn, ...change }) => change);
  });

  for (const [endpoint, answer] of [
    [tariffsApi.accept, agreeTo],
    [tariffsApi.decline, decline],
  ] as const) {
    api.write(
      endpoint,
      async ({ tx, actor, params: { id }, now }) => {
        const providerOrgId = found(await offererOf(tx, actor, id));
        await lockOrganisation(tx, providerOrgId);
        const changes = await loadChanges(tx, { providerOrgId, assistanceOrgId: actor.orgId }, now);
        const change = changes.find(({ tariffId }) => tariffId === id);
        if (!change) throw new Refusal('not_on_offer');
        await answer(tx, change);
        tx.afterCommit(() => refreshScreens(bus, [providerOrgId, actor.orgId]));
      },
      { isVisible: async (actor, id) => Boolean(await offererOf(db, actor, id)) },
    );
  }
}

import { tariffsApi } from '@taxi/domain/api/billing';
import { billedTo } from '@taxi/domain/billing/customer';
import { MAX_TARIFFS } from '@taxi/domain/billing/tariff';
import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields, found, Refusal } from '@taxi/domain/common/refusals';
import type { Instant } from '@taxi/domain/common/time';
import type { Actor } from '@taxi/domain/orgs/access';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { pageById } from '../../db/paging';
import { isLinked } from '../../core/organisations';
import { refreshLinkedScreens } from './refresh-screens';
import { requireCustomer } from './customers';
import { saveTariff, tariffOf } from './tariffs';

/** A company sees its own tariffs, and a linked provider's default for as long as that prices its jobs. */
function visibleTariffs(executor: Executor, { role, orgId }: Actor, now: Instant) {
  const tariffs = executor.sql.selectFrom('tariffs').selectAll();
  if (role !== 'operator') return tariffs.where('providerOrgId', '=', orgId);
  return tariffs.where(sql<boolean>`
    provider_org_id in (select provider_org_id from provider_links where assistance_org_id = ${orgId})
    and (assistance_org_id = ${orgId} or assistance_org_id is null and customer_id is null and exists (
      select from provider_links link join organisations provider on provider.id = link.provider_org_id
      where link.assistance_org_id = ${orgId} and link.provider_org_id = tariffs.provider_org_id and link.active
        and not exists (
          select from tariffs own
          where own.provider_org_id = link.provider_org_id and own.assistance_org_id = ${orgId}
            and own.starts_on <= (${now}::timestamptz at time zone provider.time_zone)::date
        )
    ))`);
}

export function registerTariffRoutes({ api, db, bus, clock }: Context): void {
  api.handle(tariffsApi.list, async ({ actor, query, now }) => {
    const { items, nextCursor } = await pageById(visibleTariffs(db, actor, now), 'id', query);
    return { items: items.map(tariffOf), nextCursor };
  });

  api.write(tariffsApi.save, async ({ tx, actor: { orgId }, body }) => {
    if (body.assistanceOrgId && !(await isLinked(tx, body.assistanceOrgId, orgId)))
      throw new Refusal('not_linked');
    if (body.assistanceOrgId && body.customerId) throw badFields(fieldError('customerId', 'invalid'));
    const payer = body.customerId ? billedTo(await requireCustomer(tx, orgId, body.customerId)) : {};
    const tariff = await saveTariff(tx, orgId, { ...body, ...payer });
    const kept = await tx.sql.selectFrom('tariffs').select('id').where('providerOrgId', '=', orgId).execute();
    if (kept.length > MAX_TARIFFS) throw new Refusal('limit_reached');
    tx.afterCommit(() => refreshLinkedScreens({ db, bus }, orgId));
    return tariff;
  });

  api.write(
    tariffsApi.remove,
    async ({ tx, actor: { orgId }, params: { id } }) => {
      const removal = tx.sql.deleteFrom('tariffs').where((row) => row.and({ id, providerOrgId: orgId }));
      found(await removal.returning('id').executeTakeFirst());
      tx.afterCommit(() => refreshLinkedScreens({ db, bus }, orgId));
    },
    {
      isVisible: async (actor, id) =>
        Boolean(await visibleTariffs(db, actor, clock.now()).where('id', '=', id).executeTakeFirst()),
    },
  );
}

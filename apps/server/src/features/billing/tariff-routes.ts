import { tariffsApi } from '@taxi/domain/api/billing';
import { MainPrices } from '@taxi/domain/billing/agreement';
import { billedTo } from '@taxi/domain/billing/customer';
import { MAX_TARIFFS, type NewTariff } from '@taxi/domain/billing/tariff';
import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields, found, Refusal } from '@taxi/domain/common/refusals';
import type { Instant } from '@taxi/domain/common/time';
import type { Actor } from '@taxi/domain/orgs/access';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { BY_NAME } from '../../core/providers';
import { isLinked, lockOrganisation } from '../../core/organisations';
import type { Executor, Transaction } from '../../db/database';
import { pageById } from '../../db/paging';
import type { Tables } from '../../db/tables';
import { holdAgreedTariffs } from './agreements';
import { requireBookkeeper } from './bookkeeper';
import { requireCustomer } from './customers';
import type { AnnounceOffers } from './offer-mail';
import { refreshLinkedScreens } from './refresh-screens';
import { saveTariff, tariffOf, tariffsFor } from './tariffs';

/** What a company has agreed to. Where it has no copies: its own tariffs, and the default while that prices its jobs. */
function tariffsOfCompany(executor: Executor, companyId: string, now: Instant) {
  const tariffs = sql<Tables['tariffs']>`(
    select id, provider_org_id, assistance_org_id, null::uuid as customer_id, starts_on, terms
    from agreed_tariffs where assistance_org_id = ${companyId}
    union all
    select tariffs.id, provider_org_id, tariffs.assistance_org_id, customer_id, starts_on, terms
    from provider_links link join tariffs using (provider_org_id) join organisations provider on provider.id = provider_org_id
    where link.assistance_org_id = ${companyId} and customer_id is null
      and not exists (select from agreed_tariffs where provider_org_id = provider.id and assistance_org_id = ${companyId})
      and (tariffs.assistance_org_id = ${companyId} or tariffs.assistance_org_id is null and link.active and not exists (
        select from tariffs where provider_org_id = provider.id and assistance_org_id = ${companyId}
          and starts_on <= (${now}::timestamptz at time zone provider.time_zone)::date
      ))
  )`;
  return executor.sql.selectFrom(tariffs.as('tariffs')).selectAll();
}

function visibleTariffs(executor: Executor, { role, orgId }: Actor, now: Instant, otherId?: string) {
  const [companyId, providerId] = role === 'operator' ? [orgId, otherId] : [otherId, orgId];
  const tariffs = companyId
    ? tariffsOfCompany(executor, companyId, now)
    : executor.sql.selectFrom('tariffs').selectAll();
  return providerId ? tariffs.where('providerOrgId', '=', providerId) : tariffs;
}

/** Before a change to a provider's list. One made by the company needs no accepting. */
async function openList(tx: Transaction, actor: Actor, providerOrgId: string): Promise<void> {
  await requireBookkeeper(tx, actor, providerOrgId);
  await (actor.role === 'operator' ? lockOrganisation : holdAgreedTariffs)(tx, providerOrgId);
}

async function payerNamed(
  tx: Transaction,
  { role, orgId }: Actor,
  { assistanceOrgId, customerId }: NewTariff,
) {
  if (role === 'operator') return { assistanceOrgId: orgId, customerId: null };
  if (assistanceOrgId && !(await isLinked(tx, assistanceOrgId, orgId))) throw new Refusal('not_linked');
  if (assistanceOrgId && customerId) throw badFields(fieldError('customerId', 'invalid'));
  return customerId ? billedTo(await requireCustomer(tx, orgId, customerId)) : {};
}

const SELECT_PROVIDERS = `select id as "providerOrgId", name, listed_by is null as "hasAccount" from organisations
  where id in (select provider_org_id from provider_links where assistance_org_id = $1 and active)
  order by id`;

export function registerTariffRoutes({ api, db, bus, clock }: Context, announceOffers: AnnounceOffers): void {
  api.handle(tariffsApi.list, async ({ actor, query, now }) => {
    const { items, nextCursor } = await pageById(visibleTariffs(db, actor, now, query.with), 'id', query);
    return { items: items.map(tariffOf), nextCursor };
  });

  api.handle(tariffsApi.inForce, async ({ actor: { orgId }, now }) => {
    type Row = { providerOrgId: string; name: string; hasAccount: boolean };
    const providers = await db.prepared<Row>(SELECT_PROVIDERS, [orgId]);
    providers.sort((a, b) => BY_NAME.compare(a.name, b.name));
    const terms = await tariffsFor(
      db,
      providers.map((one) => one.providerOrgId),
      orgId,
      now,
    );
    const Prices = MainPrices.nullable();
    return providers.map((provider) => ({
      ...provider,
      prices: Prices.parse(terms.get(provider.providerOrgId) ?? null),
    }));
  });

  api.write(tariffsApi.save, async ({ tx, actor, body: { providerOrgId: named = actor.orgId, ...body } }) => {
    const providerOrgId = actor.role === 'operator' ? named : actor.orgId;
    await openList(tx, actor, providerOrgId);
    const tariff = await saveTariff(tx, providerOrgId, { ...body, ...(await payerNamed(tx, actor, body)) });
    const kept = await tx.sql
      .selectFrom('tariffs')
      .select('id')
      .where('providerOrgId', '=', providerOrgId)
      .execute();
    if (kept.length > MAX_TARIFFS) throw new Refusal('limit_reached');
    await announceOffers(tx, providerOrgId);
    tx.afterCommit(() => refreshLinkedScreens({ db, bus }, providerOrgId));
    return tariff;
  });

  api.write(
    tariffsApi.remove,
    async ({ tx, actor, params: { id }, now }) => {
      const { providerOrgId } = found(
        await visibleTariffs(tx, actor, now).where('id', '=', id).executeTakeFirst(),
      );
      await openList(tx, actor, providerOrgId);
      await tx.sql.deleteFrom('tariffs').where('id', '=', id).execute();
      await announceOffers(tx, providerOrgId);
      tx.afterCommit(() => refreshLinkedScreens({ db, bus }, providerOrgId));
    },
    {
      isVisible: async (actor, id) =>
        Boolean(await visibleTariffs(db, actor, clock.now()).where('id', '=', id).executeTakeFirst()),
    },
  );
}

import { linksApi } from '@taxi/domain/api/orgs';
import { found, Refusal } from '@taxi/domain/common/refusals';
import { HOUR } from '@taxi/domain/common/time';
import type { Act } from '@taxi/domain/jobs/changes/change';
import { partyFields } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import type { Executor, Transaction } from '../../db/database';
import { pageById } from '../../db/paging';
import { type Limit, spend } from '../../runtime/limits';
import { newCode } from '../../runtime/secrets';

const CODE_TRIES: Limit = { name: 'link codes', max: 200, perMs: HOUR };

export const selectLinks = ({ sql }: Executor, actor: Actor) =>
  sql
    .selectFrom('providerLinks')
    .innerJoin('organisations as assistance', 'assistance.id', 'assistanceOrgId')
    .innerJoin('organisations as provider', 'provider.id', 'providerOrgId')
    .select([
      'assistanceOrgId',
      'assistance.name as assistanceName',
      'assistance.taxId as assistanceTaxId',
      'assistance.phone as assistancePhone',
      'providerOrgId',
      'provider.name as providerName',
      'provider.phone as providerPhone',
      'active',
    ])
    .where(partyFields(actor).own, '=', actor.orgId);

const findLink = (executor: Executor, actor: Actor, otherOrgId: string) =>
  selectLinks(executor, actor).where(partyFields(actor).other, '=', otherOrgId).executeTakeFirst();

async function findProvider({ sql }: Executor, code: string) {
  const provider = await sql
    .selectFrom('organisations')
    .select(['id as providerOrgId', 'name as providerName'])
    .where('linkCode', '=', code)
    .where('listedBy', 'is', null)
    .executeTakeFirst();
  if (!provider) throw new Refusal('invalid_link_code');
  return provider;
}

export async function setLink(
  bus: Context['bus'],
  tx: Transaction,
  assistanceOrgId: string,
  providerOrgId: string,
  active: boolean,
) {
  await tx.sql
    .insertInto('providerLinks')
    .values({ assistanceOrgId, providerOrgId, active })
    .onConflict((conflict) => conflict.columns(['assistanceOrgId', 'providerOrgId']).doUpdateSet({ active }))
    .execute();
  tx.afterCommit(() => bus.publish('changed', { topic: 'links', orgIds: [assistanceOrgId, providerOrgId] }));
}

export function registerLinks({ api, db, bus }: Context): void {
  const countTry = ({ actor, now }: Act) => spend(db, CODE_TRIES, actor.orgId, now);

  api.handle(linksApi.code, async ({ actor }) => {
    const row = await db.sql
      .selectFrom('organisations')
      .select('linkCode')
      .where('id', '=', actor.orgId)
      .executeTakeFirst();
    return { code: found(row?.linkCode) };
  });

  api.write(linksApi.renewCode, async ({ tx, actor }) => {
    const code = newCode();
    await tx.sql.updateTable('organisations').set({ linkCode: code }).where('id', '=', actor.orgId).execute();
    return { code };
  });

  api.handle(linksApi.preview, async (call) => {
    await countTry(call);
    return findProvider(db, call.query.code);
  });

  api.write(
    linksApi.create,
    async ({ tx, actor, body }) => {
      const { providerOrgId } = await findProvider(tx, body.code);
      await setLink(bus, tx, actor.orgId, providerOrgId, true);
      return found(await findLink(tx, actor, providerOrgId));
    },
    { before: countTry },
  );

  api.handle(linksApi.list, ({ actor, query }) =>
    pageById(selectLinks(db, actor), partyFields(actor).other, query),
  );

  api.write(
    linksApi.unlink,
    async ({ tx, actor, params }) => {
      const link = found(await findLink(tx, actor, params.id));
      await setLink(bus, tx, link.assistanceOrgId, link.providerOrgId, false);
    },
    { isVisible: async (actor, id) => Boolean(await findLink(db, actor, id)) },
  );
}

import { escalationApi } from '@taxi/domain/api/escalation';
import { enforce } from '@taxi/domain/common/refusals';
import { type CompanyEscalation, DEFAULT_WAITS, type Waits } from '@taxi/domain/escalation/settings';
import type { Job } from '@taxi/domain/jobs/model';
import type { Context } from '../../context';
import { bulkWrite } from '../../db/bulk-write';
import type { Executor } from '../../db/database';

export async function loadWaits({ sql }: Executor, { assistanceOrgId, providerOrgId }: Job): Promise<Waits> {
  const waits = await sql
    .selectFrom('linkEscalations')
    .select(['remindAfterMin', 'escalateAfterMin'])
    .where('assistanceOrgId', '=', assistanceOrgId)
    .where('providerOrgId', '=', providerOrgId)
    .executeTakeFirst();
  return waits ?? DEFAULT_WAITS;
}

/** Providers that the company has not placed come last, by name. */
export async function loadEscalation({ sql }: Executor, orgId: string): Promise<CompanyEscalation> {
  const company = await sql
    .selectFrom('companyEscalations')
    .select('autoForward')
    .where('assistanceOrgId', '=', orgId)
    .executeTakeFirst();
  const providers = await sql
    .selectFrom('providerLinks as link')
    .innerJoin('organisations as provider', 'provider.id', 'link.providerOrgId')
    .leftJoin('linkEscalations as own', (join) =>
      join
        .onRef('own.assistanceOrgId', '=', 'link.assistanceOrgId')
        .onRef('own.providerOrgId', '=', 'link.providerOrgId'),
    )
    .select(({ fn, lit }) => [
      'link.providerOrgId',
      'provider.name as providerName',
      fn.coalesce('remindAfterMin', lit(DEFAULT_WAITS.remindAfterMin)).as('remindAfterMin'),
      fn.coalesce('escalateAfterMin', lit(DEFAULT_WAITS.escalateAfterMin)).as('escalateAfterMin'),
      fn.coalesce('takesForwarded', lit(true)).as('takesForwarded'),
    ])
    .where('link.assistanceOrgId', '=', orgId)
    .where('link.active', '=', true)
    .orderBy('place')
    .orderBy('provider.name')
    .execute();
  return { autoForward: company?.autoForward ?? false, providers };
}

export function registerSettings({ api, db }: Context): void {
  api.handle(escalationApi.get, ({ actor }) => loadEscalation(db, actor.orgId));

  api.write(escalationApi.save, async ({ tx, actor, body: { autoForward, providers } }) => {
    const assistanceOrgId = actor.orgId;
    // First, because its row lock puts two admins' saves in order.
    await tx.sql
      .insertInto('companyEscalations')
      .values({ assistanceOrgId, autoForward })
      .onConflict((conflict) => conflict.column('assistanceOrgId').doUpdateSet({ autoForward }))
      .execute();

    const linked = new Set(
      (await loadEscalation(tx, assistanceOrgId)).providers.map((link) => link.providerOrgId),
    );
    enforce(providers.every(({ providerOrgId }) => linked.has(providerOrgId)) ? null : 'not_linked');

    await tx.sql.deleteFrom('linkEscalations').where('assistanceOrgId', '=', assistanceOrgId).execute();
    await bulkWrite(tx, [
      { linkEscalations: providers.map((provider, place) => ({ ...provider, assistanceOrgId, place })) },
    ]);
    return loadEscalation(tx, assistanceOrgId);
  });
}

import { escalationApi } from '@taxi/domain/api/escalation';
import { enforce } from '@taxi/domain/common/refusals';
import { DEFAULT_WAITS, type LinkedProvider, type Waits } from '@taxi/domain/escalation/settings';
import type { Job } from '@taxi/domain/jobs/model';
import type { Context } from '../../context';
import { BY_NAME } from '../../core/providers';
import { bulkWrite } from '../../db/bulk-write';
import type { Executor } from '../../db/database';

export async function loadWaits(executor: Executor, { assistanceOrgId, providerOrgId }: Job): Promise<Waits> {
  const [waits] = await executor.prepared<Waits>(
    `select remind_after_min as "remindAfterMin", escalate_after_min as "escalateAfterMin"
     from link_escalations where assistance_org_id = $1 and provider_org_id = $2`,
    [assistanceOrgId, providerOrgId],
  );
  return waits ?? DEFAULT_WAITS;
}

export async function forwardsAutomatically(executor: Executor, orgId: string): Promise<boolean> {
  const rows = await executor.prepared(
    'select from company_escalations where assistance_org_id = $1 and auto_forward',
    [orgId],
  );
  return rows.length > 0;
}

/** In the company's order. Those that it has not placed come last, by name. */
export async function loadProviders({ sql }: Executor, orgId: string): Promise<LinkedProvider[]> {
  const providers = await sql
    .selectFrom('providerLinks as link')
    .innerJoin('organisations as provider', 'provider.id', 'link.providerOrgId')
    .leftJoin('linkEscalations as own', (join) =>
      join
        .onRef('own.assistanceOrgId', '=', 'link.assistanceOrgId')
        .onRef('own.providerOrgId', '=', 'link.providerOrgId'),
    )
    .select((row) => [
      'link.providerOrgId',
      'provider.name as providerName',
      row.fn.coalesce('remindAfterMin', row.lit(DEFAULT_WAITS.remindAfterMin)).as('remindAfterMin'),
      row.fn.coalesce('escalateAfterMin', row.lit(DEFAULT_WAITS.escalateAfterMin)).as('escalateAfterMin'),
      row.fn.coalesce('takesForwarded', row.lit(true)).as('takesForwarded'),
      row('place', 'is not', null).$castTo<boolean>().as('isPlaced'),
    ])
    .where('link.assistanceOrgId', '=', orgId)
    .where('link.active', '=', true)
    .orderBy('place')
    .execute();
  const unplaced = providers.filter(({ isPlaced }) => !isPlaced);
  unplaced.sort((a, b) => BY_NAME.compare(a.providerName, b.providerName));
  return [...providers.filter(({ isPlaced }) => isPlaced), ...unplaced];
}

export function registerSettings({ api, db }: Context): void {
  api.handle(escalationApi.get, async ({ actor }) => ({
    autoForward: await forwardsAutomatically(db, actor.orgId),
    providers: await loadProviders(db, actor.orgId),
  }));

  api.write(escalationApi.save, async ({ tx, actor, body: { autoForward, providers } }) => {
    const assistanceOrgId = actor.orgId;
    // First, because its row lock puts two admins' saves in order.
    await tx.sql
      .insertInto('companyEscalations')
      .values({ assistanceOrgId, autoForward })
      .onConflict((conflict) => conflict.column('assistanceOrgId').doUpdateSet({ autoForward }))
      .execute();

    const linked = new Set((await loadProviders(tx, assistanceOrgId)).map((link) => link.providerOrgId));
    enforce(providers.every(({ providerOrgId }) => linked.has(providerOrgId)) ? null : 'not_linked');

    await tx.sql.deleteFrom('linkEscalations').where('assistanceOrgId', '=', assistanceOrgId).execute();
    await bulkWrite(tx, [
      {
        linkEscalations: providers.map(({ isPlaced, ...provider }, place) => ({
          ...provider,
          assistanceOrgId,
          place: isPlaced ? place : null,
        })),
      },
    ]);
    return { autoForward, providers: await loadProviders(tx, assistanceOrgId) };
  });
}

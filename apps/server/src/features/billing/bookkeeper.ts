import { enforce } from '@taxi/domain/common/refusals';
import { type Actor, isPermitted } from '@taxi/domain/orgs/access';
import type { Executor } from '../../db/database';

/** A provider keeps its own books. While it has no account, the company that listed it does, with the billing right. */
export async function requireBookkeeper(
  { sql }: Executor,
  actor: Actor,
  providerOrgId: string,
): Promise<void> {
  if (actor.role === 'dispatcher' && actor.orgId === providerOrgId) return;
  const listed = await sql
    .selectFrom('organisations')
    .select('id')
    .where((row) => row.and({ id: providerOrgId, listedBy: actor.orgId }))
    .where('id', 'not in', sql.selectFrom('mergedProviders').select('recordId'))
    .executeTakeFirst();
  enforce(listed && isPermitted({ actor, userId: actor.userId }, 'assistanceBilling') ? null : 'forbidden');
}

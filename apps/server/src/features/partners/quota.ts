import { enforce } from '@taxi/domain/common/refusals';
import type { SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../../db/database';
import { lockOrganisation } from '../../core/organisations';

/** Refuses one more of something that an organisation has `max` of. The lock makes the limit hold under races. */
export async function enforceQuota<DB, Table extends keyof DB>(
  tx: Transaction,
  orgId: string,
  existing: SelectQueryBuilder<DB, Table, unknown>,
  max: number,
): Promise<void> {
  await lockOrganisation(tx, orgId);
  enforce((await existing.execute()).length < max ? null : 'limit_reached');
}

import type { Context } from '../../../context';
import type { Transaction } from '../../../db/database';
import { createSharedCache } from '../../../runtime/shared-cache';

export type Subscriptions = ReturnType<typeof createSubscriptions>;

/** Each organisation's active webhooks. Every change of a job asks, so the answer is kept in memory. */
export function createSubscriptions(context: Context) {
  const activeIds = createSharedCache(context, 'webhooks', async ({ sql }, orgId) => {
    const webhooks = await sql
      .selectFrom('webhooks')
      .select('id')
      .where('orgId', '=', orgId)
      .where('active', '=', true)
      .execute();
    return webhooks.map(({ id }) => id);
  });

  return {
    ...activeIds,
    async setActive(
      tx: Transaction,
      { id, orgId }: { id: string; orgId: string },
      active: boolean,
    ): Promise<void> {
      await tx.sql.updateTable('webhooks').set({ active }).where('id', '=', id).execute();
      await activeIds.invalidate(tx, orgId);
    },
  };
}

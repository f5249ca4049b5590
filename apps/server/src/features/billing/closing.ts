import type { Entry } from '@taxi/domain/billing/ledger';
import { addMonths, type Month } from '@taxi/domain/billing/month';
import type { BilledJob } from '@taxi/domain/billing/statement';
import type { Instant } from '@taxi/domain/common/time';
import { bulkWrite } from '../../db/bulk-write';
import type { Database, Executor } from '../../db/database';
import type { Tables } from '../../db/tables';
import { inSlices } from '../../runtime/slices';
import { loadClosedMonths, lockLedgers } from './ledger-queries';
import { forEachEntry, requireRevision } from './statements';
import { createRevision } from './summary';

const FIRST_MONTH = '1970-01';

export const entryRow = (
  entry: Entry,
  { providerOrgId, assistanceOrgId }: BilledJob,
): Tables['statementEntries'] => ({
  ...entry,
  providerOrgId,
  assistanceOrgId,
});

export interface Closing {
  providerOrgId: string;
  month: Month;
  /** The revision of the month that the provider saw. */
  revision?: string;
  now: Instant;
}

/**
 * Stores the open entries of every month up to this one. A completion or an edit that commits after its
 * job was read here needs no lock: it differs from what is stored, and so is an entry of the next month.
 */
export async function closeMonth(db: Database, closing: Closing): Promise<void> {
  const { providerOrgId, month, now } = closing;
  const lastClosed = async (executor: Executor) =>
    (await loadClosedMonths(executor, providerOrgId)).get(providerOrgId);
  const before = await lastClosed(db);
  if (before !== undefined && before >= month) return;

  const rows: Tables['statementEntries'][] = [];
  const revision = createRevision();
  const months = { from: before ? addMonths(before, 1) : FIRST_MONTH, to: month };
  await forEachEntry(db, { actor: { orgId: providerOrgId, role: 'dispatcher' } }, months, (entry, ledger) => {
    if (entry.month === month) revision.add(entry);
    if (!ledger.stored.includes(entry)) rows.push(entryRow(entry, ledger.job));
  });

  const wasOvertaken = await db.transaction(async (tx) => {
    await lockLedgers(tx, providerOrgId);
    if ((await lastClosed(tx)) !== before) return true;
    requireRevision(revision.value(), closing.revision);
    for await (const statementEntries of inSlices(rows)) await bulkWrite(tx, [{ statementEntries }]);
    const mark = { closedThrough: month, closedAt: now };
    await tx.sql
      .insertInto('closedMonths')
      .values({ providerOrgId, ...mark })
      .onConflict((conflict) => conflict.column('providerOrgId').doUpdateSet(mark))
      .execute();
    return false;
  });
  if (wasOvertaken) await closeMonth(db, closing);
}

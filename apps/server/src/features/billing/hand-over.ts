import { addMonths, monthAt } from '@taxi/domain/billing/month';
import type { Instant } from '@taxi/domain/common/time';
import { bulkWrite } from '../../db/bulk-write';
import { anyOf } from '../../db/columns';
import type { Transaction } from '../../db/database';
import { loadClosings } from './candidates';
import { entryRow } from './closing';
import { loadLedgers, lockLedgers } from './ledger-queries';

/** From a company's record of a provider to that provider's own organisation. */
export interface Handover {
  companyId: string;
  from: string;
  to: string;
}

/** The prices that the company had for its record take the place of any between it and the provider. */
export async function handOverTariffs(
  { sql }: Transaction,
  { companyId, from, to }: Handover,
): Promise<void> {
  const tables = ['agreedTariffs', 'tariffs'] as const;
  const idsIn = (table: (typeof tables)[number]) =>
    sql.selectFrom(table).select('id').where('providerOrgId', '=', from);
  if (!(await idsIn('tariffs').unionAll(idsIn('agreedTariffs')).executeTakeFirst())) return;
  for (const table of tables) {
    await sql
      .deleteFrom(table)
      .where('providerOrgId', '=', to)
      .where('assistanceOrgId', '=', companyId)
      .execute();
    await sql
      .updateTable(table)
      .set({ providerOrgId: to, assistanceOrgId: companyId })
      .where('providerOrgId', '=', from)
      .execute();
  }
}

// $1 is the record, $2 the provider and $3 the company.
const LEAVE_INVOICED_MONTHS = `update statement_entries set month = $5 where job_id = any($4::uuid[]) and month in (
    select month from invoices where provider_org_id = $2 and assistance_org_id = $3
    except select month from invoices where provider_org_id = $1
  )`;

/**
 * Call it before the jobs themselves move. The provider has closed other months than its record, so each entry
 * that this would carry to another month is stored where it is. Only one that no invoice covers, in a month
 * that the provider has already invoiced to this company, goes to the first open month.
 */
export async function handOverLedgers(
  tx: Transaction,
  { companyId, from, to }: Handover,
  jobIds: string[],
  now: Instant,
): Promise<void> {
  await lockLedgers(tx, to);
  const [{ closedThrough } = { closedThrough: '' }] = await loadClosings(tx, { providerOrgId: to });
  const statementEntries = (await loadLedgers(tx, 'assistance', jobIds)).flatMap((ledger) =>
    ledger.entries
      .filter(({ month, at }) => month <= closedThrough || month !== monthAt(at, ledger.job.timeZone))
      .filter(({ id }) => !ledger.stored.some((stored) => stored.id === id))
      .map((entry) => entryRow(entry, ledger)),
  );
  // A closing under way has not seen these jobs. As late charges, the next month finds what it missed.
  await bulkWrite(tx, [{ statementEntries, lateCharges: jobIds.map((jobId) => ({ jobId, at: now })) }]);
  await tx.sql
    .updateTable('statementEntries')
    .set({ providerOrgId: to })
    .where('jobId', '=', anyOf(jobIds))
    .execute();
  if (closedThrough)
    await tx.prepared(LEAVE_INVOICED_MONTHS, [from, to, companyId, jobIds, addMonths(closedThrough, 1)]);
}

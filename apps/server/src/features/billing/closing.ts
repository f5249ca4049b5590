import { type Entry, isFirstCharge } from '@taxi/domain/billing/ledger';
import { factsIn, type Ledger } from '@taxi/domain/billing/lines';
import { addMonths, type Month } from '@taxi/domain/billing/month';
import { enforce } from '@taxi/domain/common/refusals';
import type { Instant } from '@taxi/domain/common/time';
import { asColumns, snakeCase } from '../../db/columns';
import type { Database, Executor, Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { inSlices } from '../../runtime/slices';
import { loadClosings } from './candidates';
import { ENTRY_FIELDS, loadLedgers, lockLedgers } from './ledger-queries';
import { forEachEntry, requireRevision } from './statements';
import { createRevision } from './summary';

const FIRST_MONTH = '1970-01';

type EntryRow = Tables['statementEntries'];

export function entryRow(entry: Entry, ledger: Ledger): EntryRow {
  const { providerOrgId, assistanceOrgId, customerId } = ledger.job;
  return { ...entry, facts: factsIn(ledger, entry), providerOrgId, assistanceOrgId, customerId };
}

const COLUMNS = [...ENTRY_FIELDS, 'providerOrgId', 'assistanceOrgId', 'customerId'].map(snakeCase).join(', ');

// Left out: a job given to a customer since it was read, and an entry that another closing stored first.
const FREEZE = `insert into statement_entries (${COLUMNS})
  select ${COLUMNS} from json_populate_recordset(null::statement_entries, $1) as entry
  where (select (assistance_org_id, customer_id) is not distinct from (entry.assistance_org_id, entry.customer_id)
    from jobs where id = entry.job_id)
  on conflict do nothing`;

export interface Closing {
  providerOrgId: string;
  month: Month;
  /** The revision of the month that the provider saw. */
  revision?: string;
  now: Instant;
  /** Runs in the transaction that closes them, with the months that have lines. */
  onClosed?: (tx: Transaction, months: Month[]) => Promise<void>;
}

/**
 * Stores the open entries of every month up to this one, a few in each transaction, and then marks it closed.
 * An entry means the same whether it is stored or not, so a closing that stops halfway can simply be run again.
 * A completion or an edit that commits after its job was read needs no lock: it differs from what is stored,
 * and so is an entry of the next month.
 */
export async function closeMonth(db: Database, closing: Closing): Promise<void> {
  const { providerOrgId, month, now } = closing;
  const lastClosed = async (executor: Executor) =>
    (await loadClosings(executor, { providerOrgId }))[0]?.closedThrough;
  const before = await lastClosed(db);
  if (before !== undefined && before >= month) return;

  const rows: EntryRow[] = [];
  const revision = createRevision();
  const billedMonths = new Set<Month>();
  const months = { from: before ? addMonths(before, 1) : FIRST_MONTH, to: month };
  await forEachEntry(db, { providerOrgId }, months, (entry, ledger) => {
    billedMonths.add(entry.month);
    if (entry.month === month) revision.add(entry);
    if (!ledger.stored.some(({ id }) => id === entry.id)) rows.push(entryRow(entry, ledger));
  });

  /** Does nothing, and answers false, if another closing has finished first. */
  const unlessOvertaken = (work: (tx: Transaction) => Promise<unknown>) =>
    db.transaction(async (tx) => {
      await lockLedgers(tx, providerOrgId);
      if ((await lastClosed(tx)) !== before) return false;
      requireRevision(revision.value(), closing.revision);
      await work(tx);
      return true;
    });

  for await (const slice of inSlices(rows)) {
    const json = JSON.stringify(slice.map((row) => asColumns(row, { keepNulls: false })));
    if (!(await unlessOvertaken((tx) => tx.prepared(FREEZE, [json])))) return closeMonth(db, closing);
  }
  const mark = { closedThrough: month, closedAt: now };
  const isClosed = await unlessOvertaken(async (tx) => {
    await tx.sql
      .insertInto('closedMonths')
      .values({ providerOrgId, ...mark })
      .onConflict((conflict) => conflict.column('providerOrgId').doUpdateSet(mark))
      .execute();
    await closing.onClosed?.(tx, [...billedMonths]);
  });
  if (!isClosed) await closeMonth(db, closing);
}

/** Refuses a job that has been closed in a month, and keeps it from being closed until this commits. */
export async function requireOpenMonth(
  tx: Transaction,
  job: { id: string; providerOrgId: string },
): Promise<void> {
  await lockLedgers(tx, job.providerOrgId);
  const [ledger] = await loadLedgers(tx, 'provider', [job.id]);
  enforce(ledger?.stored.some(isFirstCharge) ? 'already_billed' : null);
}

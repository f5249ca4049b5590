import { MAX_STATEMENT_LINES } from '@taxi/domain/api/billing';
import { type Entry, openEntry } from '@taxi/domain/billing/ledger';
import type { Month } from '@taxi/domain/billing/month';
import { lineOf, type Statement, type StatementLine } from '@taxi/domain/billing/statement';
import { Refusal } from '@taxi/domain/common/refusals';
import type { Executor } from '../../db/database';
import { inSlices } from '../../runtime/slices';
import {
  findCandidates,
  type Ledger,
  loadClosedMonths,
  loadLedgers,
  type MonthRange,
} from './ledger-queries';
import type { Scope } from './scope';
import { createSummariser } from './summary';

/** The stored entries, then the one that the job still has to put on an open month. */
export function entriesOf({ job, stored, closedThrough }: Ledger): Entry[] {
  const open = openEntry(job, stored, closedThrough);
  return open ? [...stored, open] : stored;
}

export const lineIn = ({ job, reviews }: Ledger, entry: Entry): StatementLine =>
  lineOf(
    entry,
    job,
    reviews.find(({ entryId }) => entryId === entry.id),
  );

/** Visits each entry of these months. It reads in batches and holds nothing between them. */
export async function forEachEntry(
  executor: Executor,
  scope: Scope,
  months: MonthRange,
  visit: (entry: Entry, ledger: Ledger) => void,
): Promise<void> {
  const jobIds = await findCandidates(executor, scope, months, MAX_STATEMENT_LINES + 1);
  if (jobIds.length > MAX_STATEMENT_LINES) {
    const detail = `At most ${MAX_STATEMENT_LINES} jobs are read at once: choose one organisation, or an earlier month.`;
    throw new Refusal('too_large', { detail });
  }
  scope.admit?.(jobIds.length);
  for await (const batch of inSlices(jobIds)) {
    for (const ledger of await loadLedgers(executor, batch)) {
      for (const entry of entriesOf(ledger)) {
        if (entry.month >= months.from && entry.month <= months.to) visit(entry, ledger);
      }
    }
  }
}

const compare = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** A job's charge comes before its adjustments, and each in the order made. */
const placeOf = ({ jobId, kind, id }: StatementLine) =>
  `${jobId}${Number(kind === 'adjustment')}${id.padStart(44)}`;
const inOrder = (a: StatementLine, b: StatementLine) =>
  compare(a.at, b.at) || compare(placeOf(a), placeOf(b));

export async function readStatement(executor: Executor, scope: Scope, month: Month): Promise<Statement> {
  // Read first, so that a month shown as closed always has its frozen lines.
  const summariser = createSummariser(month, await loadClosedMonths(executor, scope.actor.orgId));
  const lines: StatementLine[] = [];
  await forEachEntry(executor, scope, { from: month, to: month }, (entry, ledger) => {
    const line = lineIn(ledger, entry);
    lines.push(line);
    summariser.add(line, ledger.job);
  });
  return { ...summariser.finish(scope), lines: lines.sort(inOrder) };
}

export const withoutLines = ({ lines: _lines, ...summary }: Statement) => summary;

export function requireRevision(actual: string, expected: string | undefined): void {
  if (expected !== undefined && expected !== actual) throw new Refusal('statement_changed');
}

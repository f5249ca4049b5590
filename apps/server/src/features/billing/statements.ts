import type { Entry } from '@taxi/domain/billing/ledger';
import { factsIn, type Ledger, lineOf } from '@taxi/domain/billing/lines';
import type { Month } from '@taxi/domain/billing/month';
import type { Statement, StatementLine } from '@taxi/domain/billing/statement';
import { Refusal } from '@taxi/domain/common/refusals';
import type { Executor } from '../../db/database';
import { groupBy, inSlices } from '../../runtime/slices';
import { findCandidates, loadClosings, type MonthRange } from './candidates';
import { type Firm, loadLedgers } from './ledger-queries';
import { isInScope, type Scope } from './scope';
import { createSummariser } from './summary';

export type Visitor = (entry: Entry, ledger: Ledger) => unknown;

/** Visits each entry of these months. It reads in slices and holds nothing between them. */
export async function forEachEntry(
  executor: Executor,
  scope: Scope,
  months: MonthRange,
  visit: Visitor,
): Promise<void> {
  const jobIds = await findCandidates(executor, scope, months);
  scope.admit?.(jobIds.length);
  const firms = new Map<string | null, Firm>();
  for await (const slice of inSlices(jobIds)) {
    for (const ledger of await loadLedgers(executor, scope.side ?? 'provider', slice, firms)) {
      if (!isInScope(scope, ledger.job)) continue;
      for (const entry of ledger.entries) {
        if (entry.month >= months.from && entry.month <= months.to) visit(entry, ledger);
      }
    }
  }
}

const compare = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** A job's charge comes first, then its adjustments and then its corrections, each in the order made. */
const placeOf = ({ jobId, kind, id }: StatementLine) =>
  `${jobId}${['adjustment', 'correction'].indexOf(kind) + 1}${id.padStart(44)}`;
export const inOrder = (a: StatementLine, b: StatementLine) =>
  compare(a.at, b.at) || compare(placeOf(a), placeOf(b));

/** A day at a time, since sorting a large month at once would stall the server. */
async function sorted(lines: StatementLine[]): Promise<StatementLine[]> {
  const days = [...groupBy(lines, ({ at }) => at.slice(0, 10))].sort(([a], [b]) => compare(a, b));
  const result: StatementLine[] = [];
  for await (const slice of inSlices(days, lines.length > 5000 ? 1 : undefined))
    for (const [, ofDay] of slice) for (const line of ofDay.sort(inOrder)) result.push(line);
  return result;
}

export async function readStatement(
  executor: Executor,
  scope: Scope,
  month: Month,
  visit?: Visitor,
): Promise<Statement> {
  // Read first, so that a month shown as closed always has its frozen lines.
  const closings = await loadClosings(executor, scope);
  const summariser = createSummariser(
    month,
    new Map(closings.map((one) => [one.providerOrgId, one.closedThrough])),
  );
  const lines: StatementLine[] = [];
  await forEachEntry(executor, scope, { from: month, to: month }, (entry, ledger) => {
    const facts = factsIn(ledger, entry);
    const line = lineOf(ledger, entry, facts);
    lines.push(line);
    summariser.add(line, facts.parties);
    visit?.(entry, ledger);
  });
  return { lines: await sorted(lines), ...summariser.finish(scope) };
}

export const withoutLines = ({ lines: _lines, ...summary }: Statement) => summary;

export function requireRevision(actual: string, expected: string | undefined): void {
  if (expected !== undefined && expected !== actual) throw new Refusal('statement_changed');
}

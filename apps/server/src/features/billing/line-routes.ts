import { statementsApi } from '@taxi/domain/api/billing';
import { type Amounts, hasSameAmounts } from '@taxi/domain/billing/charge';
import { adjustmentOf, adjustmentRefusal, jobIdOf } from '@taxi/domain/billing/ledger';
import { type Ledger, lineOf } from '@taxi/domain/billing/lines';
import { type JobLines, type StatementLine, totalsOf } from '@taxi/domain/billing/statement';
import { enforce, found, Refusal } from '@taxi/domain/common/refusals';
import { canSeeJob, sideOf } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import { bulkWrite } from '../../db/bulk-write';
import type { Executor, Transaction } from '../../db/database';
import type { Call } from '../../http/api';
import { requireBookkeeper } from './bookkeeper';
import { entryRow } from './closing';
import { loadLedgers, lockLedgers } from './ledger-queries';
import { refreshScreens } from './refresh-screens';
import { saveReviews, type Verdict } from './reviews';
import { inOrder } from './statements';

async function findLedger(executor: Executor, actor: Actor, jobId: string) {
  const [ledger] = await loadLedgers(executor, sideOf(actor), [jobId]);
  return ledger && canSeeJob(actor, ledger.job) ? ledger : undefined;
}

async function findEntry(executor: Executor, actor: Actor, id: string) {
  // Drivers see no statements, not even of their own jobs.
  const ledger = actor.role === 'driver' ? undefined : await findLedger(executor, actor, jobIdOf(id));
  const entry = ledger?.entries.find((candidate) => candidate.id === id);
  return ledger && entry && { ledger, entry };
}

function linesOf(ledger: Ledger): JobLines {
  const lines = ledger.entries.map((entry) => lineOf(ledger, entry));
  return {
    lines: lines.sort((a, b) => a.month.localeCompare(b.month) || inOrder(a, b)),
    totals: totalsOf(lines),
  };
}

/** A dispute that the provider answered keeps its reason, as the record of why the job was adjusted. */
const approvalOf = ({ review, disputeAnswered, disputeReason }: StatementLine) =>
  disputeAnswered || review === 'settled'
    ? ({ state: 'settled', reason: disputeReason } as const)
    : ({ state: 'approved', reason: null } as const);

export function registerLineRoutes({ api, db, bus }: Context): void {
  const visibility = {
    isVisible: async (actor: Actor, id: string) => Boolean(await findEntry(db, actor, id)),
  };

  api.handle(
    statementsApi.ofJob,
    async ({ actor, params }) => linesOf(found(await findLedger(db, actor, params.id))),
    { isVisible: async (actor, id) => Boolean(await findLedger(db, actor, id)) },
  );

  async function review(
    { tx, actor, params, now }: Omit<Call<typeof statementsApi.approve>, 'body'> & { tx: Transaction },
    seen: Amounts | undefined,
    verdictOn: (line: StatementLine) => Pick<Verdict, 'state' | 'reason'>,
  ) {
    const { ledger, entry } = found(await findEntry(tx, actor, params.id));
    if (seen && !hasSameAmounts(seen, entry)) throw new Refusal('statement_changed');
    const line = lineOf(ledger, entry);
    const { state, reason } = verdictOn(line);
    await saveReviews(
      tx,
      [line],
      { state, reason, reviewedBy: actor.id, reviewedAt: now },
      { overrule: true, jobEntries: new Map([[line.jobId, ledger.entries.length]]) },
    );
    tx.afterCommit(() => refreshScreens(bus, [line.providerOrgId, line.assistanceOrgId]));
    return { ...line, review: state, disputeReason: reason, disputeAnswered: false };
  }

  api.write(statementsApi.approve, (call) => review(call, call.body.seen, approvalOf), visibility);
  api.write(
    statementsApi.dispute,
    (call) => review(call, call.body.seen, () => ({ state: 'disputed', reason: call.body.reason })),
    visibility,
  );

  api.write(
    statementsApi.adjust,
    async ({ tx, actor, params, body }) => {
      const { providerOrgId } = found(await findEntry(tx, actor, params.id)).ledger.job;
      await requireBookkeeper(tx, actor, providerOrgId);
      await lockLedgers(tx, providerOrgId);
      const { ledger, entry } = found(await findEntry(tx, actor, params.id));
      const { totalEur } = linesOf(ledger).totals;
      if ((body.seenTotalEur ?? totalEur) !== totalEur) throw new Refusal('statement_changed');
      enforce(adjustmentRefusal(ledger.entries, body));
      const adjustment = adjustmentOf(entry, ledger, body);
      await bulkWrite(tx, [{ statementEntries: [entryRow(adjustment, ledger)] }]);
      tx.afterCommit(() => refreshScreens(bus, [providerOrgId, ledger.job.assistanceOrgId]));
      return lineOf(ledger, adjustment);
    },
    visibility,
  );
}

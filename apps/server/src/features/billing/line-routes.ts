import { statementsApi } from '@taxi/domain/api/billing';
import { adjustmentOf, adjustmentRefusal, type Amounts, jobIdOf } from '@taxi/domain/billing/ledger';
import { hasSameAmounts } from '@taxi/domain/billing/statement';
import { enforce, found, Refusal } from '@taxi/domain/common/refusals';
import { canSeeJob } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import { bulkWrite } from '../../db/bulk-write';
import type { Executor, Transaction } from '../../db/database';
import type { Call } from '../../http/api';
import { refreshScreens } from './refresh-screens';
import { entryRow } from './closing';
import { loadLedgers, lockLedgers } from './ledger-queries';
import { saveReviews, settleDispute, type Verdict } from './reviews';
import { entriesOf, lineIn } from './statements';

async function findEntry(executor: Executor, actor: Actor, id: string) {
  const [ledger] = await loadLedgers(executor, [jobIdOf(id)]);
  // Drivers see no statements, not even of their own jobs.
  if (!ledger || !canSeeJob(actor, { ...ledger.job, driverId: null })) return undefined;
  const entries = entriesOf(ledger);
  const entry = entries.find((candidate) => candidate.id === id);
  return entry && { ledger, entries, entry };
}

export function registerLineRoutes({ api, db, bus }: Context): void {
  const visibility = {
    isVisible: async (actor: Actor, id: string) => Boolean(await findEntry(db, actor, id)),
  };

  async function review(
    { tx, actor, params, now }: Omit<Call<typeof statementsApi.approve>, 'body'> & { tx: Transaction },
    seen: Amounts | undefined,
    { state, reason }: Pick<Verdict, 'state' | 'reason'>,
  ) {
    const { ledger, entry } = found(await findEntry(tx, actor, params.id));
    if (seen && !hasSameAmounts(seen, entry)) throw new Refusal('statement_changed');
    const line = lineIn(ledger, entry);
    await saveReviews(
      tx,
      [line],
      { state, reason, reviewedBy: actor.id, reviewedAt: now },
      { overrule: true },
    );
    tx.afterCommit(() => refreshScreens(bus, [line.providerOrgId, line.assistanceOrgId]));
    return { ...line, review: state, disputeReason: reason };
  }

  api.write(
    statementsApi.approve,
    (call) => review(call, call.body.seen, { state: 'approved', reason: null }),
    visibility,
  );
  api.write(
    statementsApi.dispute,
    (call) => review(call, call.body.seen, { state: 'disputed', reason: call.body.reason }),
    visibility,
  );

  api.write(
    statementsApi.adjust,
    async ({ tx, actor, params, body }) => {
      await lockLedgers(tx, actor.orgId);
      const { ledger, entries, entry } = found(await findEntry(tx, actor, params.id));
      enforce(adjustmentRefusal(entries, body));
      const adjustment = adjustmentOf(entry, entries, body, ledger.closedThrough);
      await bulkWrite(tx, [{ statementEntries: [entryRow(adjustment, ledger.job)] }]);
      await settleDispute(tx, entry);
      tx.afterCommit(() => refreshScreens(bus, [actor.orgId, ledger.job.assistanceOrgId]));
      return lineIn(ledger, adjustment);
    },
    visibility,
  );
}

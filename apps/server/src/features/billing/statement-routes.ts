import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { EXPORT_TYPES, type StatementScope, statementsApi } from '@taxi/domain/api/billing';
import { monthAt } from '@taxi/domain/billing/month';
import { hasDifferences, type Statement, type StatementLine } from '@taxi/domain/billing/statement';
import { found, Refusal } from '@taxi/domain/common/refusals';
import type { Actor } from '@taxi/domain/orgs/access';
import type { FastifyReply } from 'fastify';
import { sideOf } from '@taxi/domain/jobs/visibility';
import type { Context } from '../../context';
import { bulkWrite } from '../../db/bulk-write';
import type { Call } from '../../http/api';
import { languageOf, sendFile } from '../../http/files';
import { createAllowance } from './allowance';
import { refreshScreens, refreshLinkedScreens } from './refresh-screens';
import { closeMonth } from './closing';
import { fileNameOf, statementFile } from './exports/file';
import { statementJson } from './exports/json';
import { saveReviews, type Verdict } from './reviews';
import { scopeOf } from './scope';
import { readStatement, requireRevision, type Visitor, withoutLines } from './statements';
import { collectSheets } from './exports/sheets';

export function registerStatementRoutes({ api, db, bus, idempotently, organisations }: Context): void {
  const take = createAllowance();

  async function read(
    { actor, reply }: { actor: Actor; reply: FastifyReply },
    query: StatementScope,
    visit?: Visitor,
  ): Promise<Statement> {
    const scope = await scopeOf(db, actor, query.with);
    // A caller who hangs up does not stop the reading, so the jobs are held until both have ended.
    const admit = (jobs: number) => {
      const giveBack = take(actor.orgId, jobs);
      void Promise.allSettled([reading, finished(reply.raw)]).then(giveBack);
    };
    const reading = readStatement(db, { ...scope, admit }, query.month, visit);
    return reading;
  }

  api.handle(statementsApi.get, async (call) => {
    const { format } = call.query;
    const sheets =
      format === 'pdf' && call.query.sheets === 'true' ? collectSheets(db, sideOf(call.actor)) : undefined;
    const statement = await read(call, call.query, sheets?.visit);
    if (format === 'json') return Readable.from(statementJson(statement), { objectMode: false });

    const language = await languageOf(db, call);
    const file = { name: fileNameOf(statement, language), extension: format, type: EXPORT_TYPES[format] };
    return sendFile(call.reply, file, statementFile(statement, format, language, sheets?.of(statement)));
  });

  api.handle(statementsApi.summary, async (call) => withoutLines(await read(call, call.query)));

  /** In batches with no transaction, which would hold the embedded database; a retry does what is left. */
  function reviewAll(
    call: Call<typeof statementsApi.approveAll> | Call<typeof statementsApi.disputeAll>,
    verdict: Pick<Verdict, 'state' | 'reason'>,
    isSkipped?: (line: StatementLine) => boolean,
  ) {
    const { request, actor, body, now } = call;
    return idempotently<number, { lines: number }>(request, actor.id, {
      async run(receipt) {
        const jobEntries = new Map<string, number>();
        const statement = await read(call, body, ({ jobId }, { entries }) =>
          jobEntries.set(jobId, entries.length),
        );
        requireRevision(statement.revision, body.revision);
        const pending = statement.lines.filter((line) => line.review === 'pending' && !isSkipped?.(line));
        const signed = { ...verdict, reviewedBy: actor.id, reviewedAt: now };
        const lines = await saveReviews(db, pending, signed, { overrule: false, jobEntries });
        if (receipt) await bulkWrite(db, [receipt(lines)]);
        refreshScreens(bus, [actor.orgId, ...statement.accounts.map((account) => account.providerOrgId)]);
        return { lines };
      },
      replay: (lines) => ({ lines }),
    });
  }

  api.handle(statementsApi.approveAll, (call) =>
    reviewAll(
      call,
      { state: 'approved', reason: null },
      call.body.withoutDifferences ? hasDifferences : undefined,
    ),
  );
  api.handle(statementsApi.disputeAll, (call) =>
    reviewAll(call, { state: 'disputed', reason: call.body.reason }),
  );

  // Closing a closed month changes nothing, so a repeat needs no stored outcome.
  api.handle(statementsApi.close, async ({ actor, body, now }) => {
    const { timeZone } = found(await organisations.get(actor.orgId));
    if (body.month > monthAt(now, timeZone)) throw new Refusal('month_in_future');
    await closeMonth(db, { ...body, providerOrgId: actor.orgId, now });
    await refreshLinkedScreens({ db, bus }, actor.orgId);
  });
}

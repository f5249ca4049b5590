import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import {
  EXPORT_TYPES,
  type ExportFormat,
  type StatementScope,
  statementsApi,
} from '@taxi/domain/api/billing';
import { isFirstCharge } from '@taxi/domain/billing/ledger';
import { monthAt } from '@taxi/domain/billing/month';
import type { Statement } from '@taxi/domain/billing/statement';
import type { Language } from '@taxi/domain/common/fields';
import { found, Refusal } from '@taxi/domain/common/refusals';
import type { Actor } from '@taxi/domain/orgs/access';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../context';
import { bulkWrite } from '../../db/bulk-write';
import type { Call } from '../../http/api';
import { languageOf, sendFile } from '../../http/files';
import { sheetJobs } from '../route-sheet';
import { createAllowance } from './allowance';
import { refreshScreens, refreshLinkedScreens } from './refresh-screens';
import { closeMonth } from './closing';
import { statementCsv } from './exports/csv';
import { statementJson } from './exports/json';
import { statementPdf } from './exports/pdf';
import { WORDS } from './exports/words';
import { statementXlsx } from './exports/xlsx';
import { saveReviews, type Verdict } from './reviews';
import { readStatement, requireRevision, withoutLines } from './statements';

export function registerStatementRoutes({ api, db, bus, idempotently, organisations }: Context): void {
  const take = createAllowance();

  function read(
    { actor, reply }: { actor: Actor; reply: FastifyReply },
    scope: StatementScope,
  ): Promise<Statement> {
    // A caller who hangs up does not stop the reading, so the jobs are held until both have ended.
    const admit = (jobs: number) => {
      const giveBack = take(jobs);
      void Promise.allSettled([reading, finished(reply.raw)]).then(giveBack);
    };
    const reading = readStatement(db, { actor, counterpart: scope.with, admit }, scope.month);
    return reading;
  }

  function exported(statement: Statement, format: ExportFormat, language: Language, withSheets: boolean) {
    if (format === 'csv') return statementCsv(statement, language);
    if (format === 'xlsx') return statementXlsx(statement, language);
    const billed = statement.lines.filter(
      (line) => withSheets && (isFirstCharge(line) || line.kind === 'correction'),
    );
    return statementPdf(statement, sheetJobs(db, [...new Set(billed.map(({ jobId }) => jobId))]), language);
  }

  api.handle(statementsApi.get, async (call) => {
    const { format, month, sheets } = call.query;
    const statement = await read(call, call.query);
    if (format === 'json') return Readable.from(statementJson(statement), { objectMode: false });

    const language = await languageOf(db, call);
    const [only, another] = statement.accounts;
    const parties = only && !another ? [only.providerName, only.customerName] : [];
    const file = {
      name: [WORDS[language].fileName, month, ...parties],
      extension: format,
      type: EXPORT_TYPES[format],
    };
    return sendFile(call.reply, file, exported(statement, format, language, sheets === 'true'));
  });

  api.handle(statementsApi.summary, async (call) => withoutLines(await read(call, call.query)));

  /** In batches with no transaction, which would hold the embedded database; a retry does what is left. */
  function reviewAll(
    call: Call<typeof statementsApi.approveAll>,
    verdict: Pick<Verdict, 'state' | 'reason'>,
  ) {
    const { request, actor, body, now } = call;
    return idempotently<number, { lines: number }>(request, actor.id, {
      async run(receipt) {
        const statement = await read(call, body);
        requireRevision(statement.revision, body.revision);
        const pending = statement.lines.filter((line) => line.review === 'pending');
        const signed = { ...verdict, reviewedBy: actor.id, reviewedAt: now };
        const lines = await saveReviews(db, pending, signed, { overrule: false });
        if (receipt) await bulkWrite(db, [receipt(lines)]);
        refreshScreens(bus, [actor.orgId, ...statement.accounts.map((account) => account.providerOrgId)]);
        return { lines };
      },
      replay: (lines) => ({ lines }),
    });
  }

  api.handle(statementsApi.approveAll, (call) => reviewAll(call, { state: 'approved', reason: null }));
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

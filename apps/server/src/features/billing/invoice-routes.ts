import { Readable } from 'node:stream';
import { invoicesApi } from '@taxi/domain/api/accounts';
import { EXPORT_TYPES } from '@taxi/domain/api/billing';
import { USUAL_PAYMENT_DAYS } from '@taxi/domain/billing/customer';
import { type Invoice, notCoveredBy, paymentsRefusal, vatRowsOf } from '@taxi/domain/billing/invoice';
import { sumOf } from '@taxi/domain/billing/ledger';
import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields, enforce, found, Refusal } from '@taxi/domain/common/refusals';
import { addMs, DAY, type Instant, wallClock } from '@taxi/domain/common/time';
import { sideOf } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { type Executor, type Transaction, violatedUnique } from '../../db/database';
import { pageById } from '../../db/paging';
import type { Call } from '../../http/api';
import { languageOf, sendFile } from '../../http/files';
import { newId } from '../../runtime/secrets';
import { requireBookkeeper } from './bookkeeper';
import { selectClaimedInvoices } from './claimed-invoices';
import { selectCustomers } from './customers';
import { invoicesTable } from './exports/accounts';
import { tableCsv } from './exports/csv';
import { WORDS } from './exports/words';
import { sheetOf, workbook } from './exports/workbook';
import { findInvoice, invoiceOf, readBalances, selectInvoices } from './invoices';
import { refreshScreens } from './refresh-screens';
import { readStatement } from './statements';

const MAX_EXPORTED = 20_000;

type Saving = Call<typeof invoicesApi.save>;

/** What the record takes from its statement, which is closed and so cannot change afterwards. */
async function draftOf(executor: Executor, { actor, body }: Saving) {
  const [orgId, payerId] = actor.role === 'operator' ? [body.with, actor.orgId] : [actor.orgId, body.with];
  await requireBookkeeper(executor, actor, orgId);
  const { month, number, issuedOn } = body;
  const statement = await readStatement(executor, { providerOrgId: orgId, payerIds: [payerId] }, month);
  const [account] = statement.accounts;
  if (!account) throw badFields(fieldError('with', 'invalid'));
  enforce(account.closed ? null : 'month_open');
  const claimed = await selectClaimedInvoices(executor, orgId, month)
    .where('assistanceOrgId', '=', payerId)
    .execute();
  const totalEur = sumOf([account.totals.totalEur, ...claimed.map((one) => -one.totalEur)], Number);
  enforce(claimed.length > 0 && totalEur === 0 ? 'already_billed' : null);

  const customer = await selectCustomers(executor, orgId)
    .where((row) => row.or({ id: payerId, assistanceOrgId: payerId }))
    .executeTakeFirst();
  const dueOn =
    body.dueOn ?? addMs(issuedOn, (customer?.paymentDays ?? USUAL_PAYMENT_DAYS) * DAY).slice(0, 10);
  if (dueOn < issuedOn) throw badFields(fieldError('dueOn', 'before_issue'));
  const { providerName, providerTaxId, assistanceOrgId, customerId } = account;
  // A customer saved in passing often gets its tax ID only now, after the month has closed.
  const { name: customerName, taxId: customerTaxId } =
    customer?.id === customerId ? customer : { name: account.customerName, taxId: account.customerTaxId };
  return {
    ...{ providerOrgId: orgId, assistanceOrgId, customerId, month, number, issuedOn, dueOn },
    parties: {
      providerName,
      providerTaxId,
      customerName,
      customerTaxId,
      customerAddress: customer?.address ?? '',
    },
    rates: notCoveredBy(
      claimed.flatMap(({ rates }) => rates),
      vatRowsOf(statement.lines),
    ),
    totalEur,
  };
}

async function replacePdf(tx: Transaction, invoiceId: string, base64: string | null) {
  await tx.sql.deleteFrom('invoiceFiles').where('invoiceId', '=', invoiceId).execute();
  if (base64 === null) return;
  const pdf = Buffer.from(base64, 'base64');
  if (!pdf.subarray(0, 1024).includes('%PDF-')) throw badFields(fieldError('pdf', 'not_a_pdf'));
  await tx.sql.insertInto('invoiceFiles').values({ invoiceId, pdf }).execute();
}

export function registerInvoiceRoutes({ api, db, bus, organisations }: Context): void {
  const visibility = {
    isVisible: async (actor: Actor, id: string) => Boolean(await findInvoice(db, actor, id)),
  };
  const todayOf = async ({ orgId }: Actor, now: Instant, executor: Executor) =>
    wallClock(now, found(await organisations.get(orgId, executor)).timeZone).date;

  /** Both sides may record a payment at once, so changes to one invoice take turns. */
  async function lockInvoice(tx: Transaction, actor: Actor, id: string): Promise<Invoice> {
    found(await selectInvoices(tx, actor).where('id', '=', id).forNoKeyUpdate().executeTakeFirst());
    const invoice = found(await findInvoice(tx, actor, id));
    tx.afterCommit(() => refreshScreens(bus, [invoice.providerOrgId, invoice.assistanceOrgId]));
    return invoice;
  }

  api.handle(invoicesApi.list, async ({ actor, query }) => {
    const all = selectInvoices(db, actor);
    const page = await pageById(
      query.month ? all.where('month', '=', query.month) : all,
      'id',
      query,
      'desc',
    );
    return { ...page, items: page.items.map(invoiceOf) };
  });

  api.handle(invoicesApi.balances, async ({ actor, now }) =>
    readBalances(db, actor, await todayOf(actor, now, db)),
  );

  api.handle(invoicesApi.export, async (call) => {
    const { from, to, format } = call.query;
    if (to < from) throw badFields(fieldError('to', 'invalid'));
    const rows = await selectInvoices(db, call.actor)
      .where((row) => row.between('issuedOn', from, to))
      .orderBy('issuedOn')
      .orderBy('number')
      .limit(MAX_EXPORTED + 1)
      .execute();
    if (rows.length > MAX_EXPORTED)
      throw new Refusal('too_large', { detail: `A file holds at most ${MAX_EXPORTED} invoices.` });
    const language = await languageOf(db, call);
    const table = invoicesTable(rows.map(invoiceOf), WORDS[language]);
    const file = { name: [table.name, from, to], extension: format, type: EXPORT_TYPES[format] };
    return sendFile(
      call.reply,
      file,
      format === 'csv' ? tableCsv(table, language) : workbook([sheetOf(table)]),
    );
  });

  // The statement is read before the transaction, which it would otherwise hold for as long as that takes.
  const drafts = new WeakMap<Saving['request'], Awaited<ReturnType<typeof draftOf>>>();
  api.write(
    invoicesApi.save,
    async ({ tx, actor, body, request }) => {
      const { rates, ...draft } = found(drafts.get(request));
      const { number, issuedOn, dueOn, parties } = draft;
      const { id } = await tx.sql
        .insertInto('invoices')
        .values({ id: newId(), ...draft, rates: sql`${JSON.stringify(rates)}` })
        .onConflict((conflict) =>
          conflict.constraint('invoices_one_a_statement').doUpdateSet({ number, issuedOn, dueOn, parties }),
        )
        .returning('id')
        .executeTakeFirstOrThrow()
        .catch((error: unknown) => {
          throw violatedUnique(error) === 'invoices_number' ? new Refusal('invoice_number_taken') : error;
        });
      if (body.pdf !== undefined) await replacePdf(tx, id, body.pdf);
      return lockInvoice(tx, actor, id);
    },
    { before: async (call) => void drafts.set(call.request, await draftOf(db, call)) },
  );

  api.write(
    invoicesApi.remove,
    async ({ tx, actor, params }) => {
      const { id, payments, providerOrgId } = await lockInvoice(tx, actor, params.id);
      await requireBookkeeper(tx, actor, providerOrgId);
      enforce(payments.length > 0 ? 'invoice_has_payments' : null);
      await tx.sql.deleteFrom('invoices').where('id', '=', id).execute();
    },
    visibility,
  );

  api.handle(
    invoicesApi.pdf,
    async ({ actor, params, reply }) => {
      const { id, number, providerName } = found(await findInvoice(db, actor, params.id));
      const stored = db.sql.selectFrom('invoiceFiles').select('pdf').where('invoiceId', '=', id);
      const file = { name: [providerName, number], extension: 'pdf', type: EXPORT_TYPES.pdf };
      const { pdf } = found(await stored.executeTakeFirst());
      return sendFile(reply, file, Readable.from(pdf));
    },
    visibility,
  );

  api.write(
    invoicesApi.pay,
    async ({ tx, actor, params, body: { seenOwedEur, ...payment }, now }) => {
      const { id, totalEur, owedEur, payments } = await lockInvoice(tx, actor, params.id);
      if (payment.paidOn > (await todayOf(actor, now, tx))) throw badFields(fieldError('paidOn', 'not_yet'));
      enforce((seenOwedEur ?? owedEur) === owedEur ? null : 'statement_changed');
      enforce(paymentsRefusal(totalEur, [...payments, payment]));
      await tx.sql
        .insertInto('payments')
        .values({ id: newId(), invoiceId: id, recordedBy: sideOf(actor), ...payment })
        .execute();
      return found(await findInvoice(tx, actor, id));
    },
    visibility,
  );

  api.write(
    invoicesApi.removePayment,
    async ({ tx, actor, params }) => {
      const { id, totalEur, payments } = await lockInvoice(tx, actor, params.id);
      const payment = found(payments.find((one) => one.id === params.paymentId));
      enforce(payment.recordedBy === sideOf(actor) ? null : 'forbidden');
      enforce(
        paymentsRefusal(
          totalEur,
          payments.filter((one) => one !== payment),
        ),
      );
      await tx.sql.deleteFrom('payments').where('id', '=', payment.id).execute();
      return found(await findInvoice(tx, actor, id));
    },
    visibility,
  );
}

import { buffer } from 'node:stream/consumers';
import type { customersApi } from '@taxi/domain/api/accounts';
import type { statementsApi } from '@taxi/domain/api/billing';
import type { Month } from '@taxi/domain/billing/month';
import { PRINT_FORMAT } from '@taxi/domain/billing/print-format';
import type { Statement } from '@taxi/domain/billing/statement';
import type { Language } from '@taxi/domain/common/fields';
import { found, Refusal } from '@taxi/domain/common/refusals';
import { DAY } from '@taxi/domain/common/time';
import type { MailDelivery } from '@taxi/domain/orgs/model';
import type { Context } from '../../context';
import { nameForMail } from '../../core/mail/messages';
import { bulkWrite } from '../../db/bulk-write';
import type { Database } from '../../db/database';
import type { Call } from '../../http/api';
import { languageOf } from '../../http/files';
import { networkOf, spend } from '../../runtime/limits';
import { findCustomer } from './customers';
import { statementFile } from './exports/file';
import { collectSheets } from './exports/sheets';
import { WORDS } from './exports/words';
import { type Scope, scopeOf } from './scope';
import { readStatement } from './statements';

/** These keep a mail under the 10 MB that most relays take, and its making within a minute. */
const MAX_JOBS = 3000;
const MAX_JOBS_WITH_SHEETS = 300;

// Anyone who can found a firm could otherwise mail strangers under the server's sender.
const BY_SENDER = { name: 'statement mail', max: 200, perMs: DAY };
const BY_RECIPIENT = { name: 'statement mail to one address', max: 10, perMs: DAY };

function wordsOf({ month, closed, totals }: Statement, sender: string, language: Language) {
  const format = PRINT_FORMAT[language];
  const [name, when, total] = [nameForMail(sender), format.month(month), format.euros(totals.totalEur)];
  return {
    en: {
      subject: `Statement for ${when} from ${name}`,
      text: `${name} sends you its statement for ${when}, attached.\n\nJobs: ${totals.jobs}\nTotal: ${total}\n\n${closed ? '' : 'The month is still open, so these figures may change. '}A statement is not an invoice.`,
    },
    es: {
      subject: `Liquidación de ${when} de ${name}`,
      text: `${name} te envía adjunta su liquidación de ${when}.\n\nServicios: ${totals.jobs}\nTotal: ${total}\n\n${closed ? '' : 'El mes sigue abierto, así que las cifras pueden cambiar. '}Una liquidación no es una factura.`,
    },
  }[language];
}

function admit(jobs: number): void {
  if (jobs > MAX_JOBS)
    throw new Refusal('too_large', {
      detail: `A statement of over ${MAX_JOBS} jobs is downloaded, not mailed.`,
    });
}

/** Counts one mail that a person asked for. */
export async function spendStatementMail(
  db: Database,
  { actor, request, now }: Pick<Call<typeof statementsApi.mailToProvider>, 'actor' | 'request' | 'now'>,
  email: string,
) {
  if (email === '') throw new Refusal('no_email');
  for (const sender of [actor.orgId, networkOf(request.ip)]) await spend(db, BY_SENDER, sender, now);
  await spend(db, BY_RECIPIENT, `${actor.orgId} ${email}`, now);
}

/** The words and the files of a mail with this month's statement. */
export async function statementMail(
  db: Database,
  scope: Scope,
  month: Month,
  { sender, language }: { sender: string; language: Language },
) {
  const sheets = collectSheets(db, 'provider');
  const statement = await readStatement(db, { ...scope, admit }, month, sheets.visit);
  if (statement.lines.length === 0)
    throw new Refusal('not_found', { detail: 'Nothing was billed in that month.' });
  const sheetJobs = statement.totals.jobs <= MAX_JOBS_WITH_SHEETS ? sheets.of(statement) : undefined;
  const attachments = [];
  for (const format of ['pdf', 'xlsx'] as const) {
    const content = await buffer(statementFile(statement, format, language, sheetJobs));
    attachments.push({ filename: `${WORDS[language].fileName}-${month}.${format}`, content });
  }
  return { ...wordsOf(statement, sender, language), attachments };
}

export function mailStatement(
  { db, mailer, organisations, idempotently }: Context,
  call: Call<typeof customersApi.mailStatement>,
) {
  const { actor, caller, params, body, request } = call;
  return idempotently<MailDelivery, { delivery: MailDelivery }>(request, actor.id, {
    async run(receipt) {
      const { id, email } = found(await findCustomer(db, actor.orgId, params.id));
      await spendStatementMail(db, call, email);
      const mail = await statementMail(db, await scopeOf(db, actor, id), body.month, {
        sender: found(await organisations.get(actor.orgId)).name,
        language: await languageOf(db, { query: body, caller }),
      });
      const delivery = await mailer.deliver({ ...mail, to: email, replyTo: actor.email });
      if (receipt) await bulkWrite(db, [receipt(delivery)]);
      return { delivery };
    },
    replay: (delivery) => ({ delivery }),
  });
}

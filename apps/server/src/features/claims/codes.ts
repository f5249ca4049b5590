import { claimsApi } from '@taxi/domain/api/claims';
import { fieldError } from '@taxi/domain/common/field-errors';
import { Email } from '@taxi/domain/common/fields';
import { internationalNumber } from '@taxi/domain/common/phone';
import { badFields, enforce, found } from '@taxi/domain/common/refusals';
import { addMs, DAY, HOUR, type Instant, MINUTE } from '@taxi/domain/common/time';
import { isPermitted, type Principal } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import { chatNumber } from '../../core/texts/spending';
import { isLinked } from '../../core/organisations';
import type { Executor } from '../../db/database';
import { expireRows } from '../../db/table-slices';
import { type Limit, spend } from '../../runtime/limits';
import { hashSecret, newCode } from '../../runtime/secrets';
import { contactHash, recordsWithContact, selectUnclaimed, type Unclaimed } from './records';
import { codeMessage, handOverMessage } from './words';

const CODE_MINUTES = 30;
const HANDED_CODE_MS = 7 * DAY;
const PER_PERSON: Limit = { name: 'claim codes of a person', max: 10, perMs: HOUR };
const PER_CONTACT: Limit = { name: 'claim codes to a contact', max: 5, perMs: DAY };

/** A newcomer, or the admin of a provider. */
export const requireClaimant = (caller: Principal): void =>
  enforce(!caller.actor || isPermitted(caller, 'providerAdmin') ? null : 'forbidden');

async function issueCode({ sql }: Executor, records: Unclaimed[], expiresAt: Instant): Promise<string> {
  const code = newCode();
  const codeHash = hashSecret(code);
  await sql
    .insertInto('claimCodes')
    .values(
      records.map((record) => ({
        codeHash,
        expiresAt,
        providerOrgId: record.id,
        contactHash: contactHash(record),
      })),
    )
    .execute();
  return code;
}

export async function recordsOfCode(executor: Executor, code: string, now: Instant): Promise<Unclaimed[]> {
  const issued = await selectUnclaimed(executor)
    .innerJoin('claimCodes', 'claimCodes.providerOrgId', 'record.id')
    .select('contactHash')
    .where('codeHash', '=', hashSecret(code))
    .where('expiresAt', '>', now)
    .execute();
  const records = issued.filter((record) => record.contactHash === contactHash(record));
  enforce(records.length > 0 ? null : 'invalid_claim');
  return records;
}

function contactFrom(typed: string): string {
  const isAddress = typed.includes('@');
  const contact = isAddress ? Email.safeParse(typed).data : internationalNumber(typed);
  if (!contact) throw badFields(fieldError('contact', isAddress ? 'bad_email' : 'bad_phone'));
  return contact;
}

export function registerCodes({ api, db, config, clock, mailer, texts, background }: Context): void {
  async function sendCode(to: string): Promise<void> {
    const records = await recordsWithContact(db, to);
    const [first] = records;
    if (!first) return;
    const code = await issueCode(db, records, addMs(clock.now(), CODE_MINUTES * MINUTE));
    const message = codeMessage(first.language, code, CODE_MINUTES);
    if (to.includes('@')) mailer.send({ to, ...message });
    else await texts.send(first.companyId, { to, write: () => message.text, isCourtesy: true });
  }

  api.write(claimsApi.requestCode, async ({ tx, caller, body, now }) => {
    requireClaimant(caller);
    const contact = contactFrom(body.contact);
    enforce(contact.includes('@') || texts.isOn ? null : 'cannot_text');
    await spend(tx, PER_PERSON, caller.userId, now);
    await spend(tx, PER_CONTACT, contact, now);
    // Apart from the answer, so that not even its timing tells who is in a directory.
    tx.afterCommit(() => background.start('send a claim code', () => sendCode(contact)));
  });

  api.write(
    claimsApi.handOver,
    async ({ tx, actor, params, now }) => {
      const own = selectUnclaimed(tx).where('company.id', '=', actor.orgId);
      const record = found(await own.where('record.id', '=', params.id).executeTakeFirst());
      const code = await issueCode(tx, [record], addMs(now, HANDED_CODE_MS));
      const message = handOverMessage(record.language, record.companyName, code, `${config.publicUrl}/app/`);
      return { code, message, phone: chatNumber(record.phone) };
    },
    { isConfidential: true, isVisible: ({ orgId }, id) => isLinked(db, orgId, id) },
  );

  background.addChore('expire claim codes', () => expireRows(db, 'claimCodes', 'expiresAt', clock.now()));
}

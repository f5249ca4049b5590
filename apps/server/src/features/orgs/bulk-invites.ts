import { setTimeout as sleep } from 'node:timers/promises';
import { invitesApi } from '@taxi/domain/api/orgs';
import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields } from '@taxi/domain/common/refusals';
import { SECOND } from '@taxi/domain/common/time';
import type { Invite } from '@taxi/domain/orgs/model';
import { MAX_INVITES_AT_ONCE, pastedAddresses } from '@taxi/domain/orgs/pasted-addresses';
import type { Context } from '../../context';
import type { Mail, Mailer } from '../../core/mail/mailer';
import { makeInvites } from './make-invites';

/** Relays turn away a sender that opens more connections than this. */
const MAILS_AT_ONCE = 3;
const PATIENCE_MS = 5 * SECOND;

/** Notes on each invite how its mail went. Those still waiting when patience runs out go on, as `delayed`. */
function mailInTurn(mailer: Mailer, made: { invite: Invite; mail: Mail }[]): Promise<unknown> {
  for (const { invite } of made) invite.delivery = 'delayed';
  const waiting = made.values();
  const senders = Array.from({ length: MAILS_AT_ONCE }, async () => {
    for (const { invite, mail } of waiting) invite.delivery = await mailer.deliver(mail);
  });
  return Promise.race([Promise.all(senders), sleep(PATIENCE_MS, undefined, { ref: false })]);
}

export function registerBulkInvites(context: Context): void {
  context.api.write(invitesApi.createMany, async (call) => {
    const { tx, actor, body } = call;
    const { emails, mistyped } = pastedAddresses(body.emails);
    if (emails.length === 0) throw badFields(fieldError('emails', 'bad_email'));
    if (emails.length > MAX_INVITES_AT_ONCE)
      throw badFields(fieldError('emails', 'too_many', MAX_INVITES_AT_ONCE));

    const members = await tx.sql
      .selectFrom('members')
      .innerJoin('users', 'users.id', 'userId')
      .select('email')
      .where((row) => row.and({ orgId: actor.orgId, active: true }))
      .where('email', 'in', emails)
      .execute();
    const alreadyMembers = members.map(({ email }) => email);
    const newcomers = emails.filter((email) => !alreadyMembers.includes(email));

    const made = await makeInvites(context, call, newcomers, body.role);
    tx.afterCommit(() => mailInTurn(context.mailer, made));
    return { invited: made.map(({ invite }) => invite), alreadyMembers, mistyped };
  });
}

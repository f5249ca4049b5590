import { enforce, found } from '@taxi/domain/common/refusals';
import { addMs, DAY } from '@taxi/domain/common/time';
import { ROLES_OF } from '@taxi/domain/orgs/membership';
import type { Role } from '@taxi/domain/orgs/model';
import type { Context } from '../../context';
import { inviteMail, nameForMail } from '../../core/mail/messages';
import { withdrawInvites } from '../../core/organisations';
import { bulkWrite } from '../../db/bulk-write';
import { hashSecret, newCode, newId } from '../../runtime/secrets';
import { findUser } from './founding';
import { INVITE_DAYS, type Inviting, spendInvites } from './invite-limits';

/** The address is part of the hash, so a code works for nobody else. */
export const hashInvite = (email: string, code: string) => hashSecret(`invite ${email} ${code}`);

/** Stores an invite for each address, and gives each with the mail that the caller is to send. */
export async function makeInvites(
  { config, organisations }: Context,
  call: Inviting,
  emails: string[],
  role: Role,
  memberId: string | null = null,
) {
  const { tx, now } = call;
  const { orgId, userId } = call.actor;
  const organisation = found(await organisations.get(orgId, tx));
  enforce(ROLES_OF[organisation.type].includes(role) ? null : 'role_mismatch');
  if (emails.length === 0) return [];
  await spendInvites(config, call, emails);

  // A new invite replaces the old one, so that a corrected role is the only one on offer.
  await withdrawInvites(tx, orgId, ...emails);
  const terms = { orgId, role, expiresAt: addMs(now, INVITE_DAYS * DAY), usedAt: null };
  const invites = emails.map((email) => ({ ...terms, id: newId(), email, code: newCode() }));
  await bulkWrite(tx, [
    {
      invites: invites.map(({ code, ...invite }) => ({
        ...invite,
        memberId,
        codeHash: hashInvite(invite.email, code),
      })),
    },
  ]);

  const { language } = await findUser(tx, userId);
  const invitation = {
    role,
    organisation: nameForMail(organisation.name),
    days: INVITE_DAYS,
    url: `${config.publicUrl}/app/`,
  };
  return invites.map((invite) => ({
    invite,
    mail: { to: invite.email, ...inviteMail(language, { ...invitation, code: invite.code }) },
  }));
}

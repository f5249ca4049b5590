import { invitesApi } from '@taxi/domain/api/orgs';
import { enforce, found, Refusal } from '@taxi/domain/common/refusals';
import { addMs, DAY } from '@taxi/domain/common/time';
import { ROLES_OF } from '@taxi/domain/orgs/membership';
import type { Context } from '../../context';
import { pageById } from '../../db/paging';
import { hashSecret, newCode, newId } from '../../runtime/secrets';
import { answerWithDelivery } from '../../core/mail/mailer';
import { inviteMail, nameForMail } from '../../core/mail/messages';
import { addMember } from './change-member';
import { findUser } from './founding';
import { INVITE_DAYS, spendInvite } from './invite-limits';
import { ownedIn, withdrawInvites } from '../../core/organisations';

const FIELDS = ['id', 'orgId', 'role', 'email', 'expiresAt', 'usedAt'] as const;

/** The address is part of the hash, so a code works for nobody else. */
const hashInvite = (email: string, code: string) => hashSecret(`invite ${email} ${code}`);

export function registerInvites(context: Context): void {
  const { api, db, clock, config, mailer, organisations, background } = context;

  api.write(invitesApi.create, async (call) => {
    const { tx, now } = call;
    const { orgId, userId } = call.actor;
    const { email, role } = call.body;
    const organisation = found(await organisations.get(orgId, tx));
    enforce(ROLES_OF[organisation.type].includes(role) ? null : 'role_mismatch');
    await spendInvite(config, call);

    // A new invite replaces the old one, so that a corrected role is the only one on offer.
    await withdrawInvites(tx, orgId, email);
    const code = newCode();
    const invite = await tx.sql
      .insertInto('invites')
      .values({
        id: newId(),
        codeHash: hashInvite(email, code),
        orgId,
        role,
        email,
        expiresAt: addMs(now, INVITE_DAYS * DAY),
      })
      .returning(FIELDS)
      .executeTakeFirstOrThrow();

    const { language } = await findUser(tx, userId);
    const invitation = {
      code,
      role,
      organisation: nameForMail(organisation.name),
      days: INVITE_DAYS,
      url: `${config.publicUrl}/app/`,
    };
    const mail = { to: email, ...inviteMail(language, invitation) };
    return answerWithDelivery(tx, mailer, mail, { ...invite, code });
  });

  api.handle(invitesApi.list, ({ actor, query, now }) => {
    const open = db.sql
      .selectFrom('invites')
      .select(FIELDS)
      .where('usedAt', 'is', null)
      .where('expiresAt', '>', now);
    return pageById(open.where('orgId', '=', actor.orgId), 'id', query);
  });

  api.write(
    invitesApi.revoke,
    async ({ tx, actor: { orgId }, params: { id } }) => {
      found(
        await tx.sql
          .deleteFrom('invites')
          .where((row) => row.and({ id, orgId }))
          .returning('id')
          .executeTakeFirst(),
      );
    },
    ownedIn(db, 'invites'),
  );

  api.write(invitesApi.accept, async ({ tx, caller: { userId }, actor, body: { code, ...details }, now }) => {
    enforce(actor ? 'already_member' : null);
    const { email } = await findUser(tx, userId);
    const invite = await tx.sql
      .updateTable('invites')
      .set({ usedAt: now })
      .where('codeHash', '=', hashInvite(email, code))
      .where('usedAt', 'is', null)
      .where('expiresAt', '>', now)
      .returning(['orgId', 'role'])
      .executeTakeFirst();
    if (!invite) throw new Refusal('invalid_invite');
    return addMember(context, tx, { ...details, ...invite, userId });
  });

  background.addChore('expire invites', () =>
    db.sql.deleteFrom('invites').where('expiresAt', '<', clock.now()).execute(),
  );
}

import { invitesApi } from '@taxi/domain/api/orgs';
import { enforce, found, Refusal } from '@taxi/domain/common/refusals';
import type { Context } from '../../context';
import { pageById } from '../../db/paging';
import { answerWithDelivery } from '../../core/mail/mailer';
import { addMember } from './change-member';
import { findUser } from './founding';
import { hashInvite, makeInvites } from './make-invites';
import { ownedIn } from '../../core/organisations';

const FIELDS = ['id', 'orgId', 'role', 'email', 'expiresAt', 'usedAt'] as const;

export function registerInvites(context: Context): void {
  const { api, db, clock, mailer, background } = context;

  api.write(invitesApi.create, async (call) => {
    const [made] = await makeInvites(context, call, [call.body.email], call.body.role);
    const { invite, mail } = found(made);
    return answerWithDelivery(call.tx, mailer, mail, invite);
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

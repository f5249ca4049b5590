import { invitesApi } from '@taxi/domain/api/orgs';
import { enforce, found, Refusal } from '@taxi/domain/common/refusals';
import { hasAccount } from '@taxi/domain/orgs/membership';
import type { Context } from '../../context';
import { type Transaction, violatedUnique } from '../../db/database';
import { pageById } from '../../db/paging';
import { answerWithDelivery } from '../../core/mail/mailer';
import { addMember, changeMember } from './change-member';
import { findUser } from './founding';
import { hashInvite, makeInvites } from './make-invites';
import { ownedIn, selectMembers } from '../../core/organisations';

const FIELDS = ['id', 'orgId', 'role', 'email', 'expiresAt', 'usedAt'] as const;

async function findDriverWithNoApp(tx: Transaction, orgId: string, id: string) {
  const member = await selectMembers(tx)
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return member?.active && !hasAccount(member) ? member : undefined;
}

export function registerInvites(context: Context): void {
  const { api, db, clock, mailer, background } = context;

  api.write(invitesApi.create, async (call) => {
    const { email, role, memberId } = call.body;
    if (memberId) {
      found(await findDriverWithNoApp(call.tx, call.actor.orgId, memberId));
      enforce(role === 'driver' ? null : 'role_mismatch');
    }
    const [made] = await makeInvites(context, call, [email], role, memberId);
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
      .returning(['orgId', 'role', 'memberId'])
      .executeTakeFirst();
    if (!invite) throw new Refusal('invalid_invite');
    const { orgId, role, memberId } = invite;
    if (!memberId) return addMember(context, tx, { ...details, orgId, role, userId });

    const driver = await findDriverWithNoApp(tx, orgId, memberId);
    if (!driver) throw new Refusal('invalid_invite');
    await tx.sql
      .updateTable('members')
      .set({ userId })
      .where('id', '=', memberId)
      .execute()
      .catch((error: unknown) => {
        throw violatedUnique(error) ? new Refusal('already_member') : error;
      });
    await tx.sql.deleteFrom('users').where('id', '=', driver.userId).execute();
    return changeMember(context, tx, driver, details.phone ? { phone: details.phone } : {});
  });

  background.addChore('expire invites', () =>
    db.sql.deleteFrom('invites').where('expiresAt', '<', clock.now()).execute(),
  );
}

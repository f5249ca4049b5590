import { partnerInvitesApi } from '@taxi/domain/api/partner-invites';
import { found } from '@taxi/domain/common/refusals';
import { addMs, DAY } from '@taxi/domain/common/time';
import type { Context } from '../../context';
import { answerWithDelivery } from '../../core/mail/mailer';
import { nameForMail, partnerInviteMail } from '../../core/mail/messages';
import { pageById } from '../../db/paging';
import { newId } from '../../runtime/secrets';
import { findUser, foundingRights } from './founding';
import { INVITE_DAYS, spendInvites } from './invite-limits';
import { ownedIn } from '../../core/organisations';

const FIELDS = ['id', 'email', 'expiresAt'] as const;

export function registerPartnerInvites(context: Context): void {
  const { api, db, clock, config, mailer, organisations, background } = context;

  api.write(partnerInvitesApi.create, async (call) => {
    const { tx, actor, body, now } = call;
    await spendInvites(config, call, [body.email]);
    const expiresAt = addMs(now, INVITE_DAYS * DAY);
    const invite = await tx.sql
      .insertInto('partnerInvites')
      .values({ id: newId(), orgId: actor.orgId, email: body.email, expiresAt })
      .onConflict((conflict) => conflict.columns(['email', 'orgId']).doUpdateSet({ expiresAt }))
      .returning(FIELDS)
      .executeTakeFirstOrThrow();

    const content = partnerInviteMail((await findUser(tx, actor.userId)).language, {
      organisation: nameForMail(found(await organisations.get(actor.orgId, tx)).name),
      days: INVITE_DAYS,
      url: `${config.publicUrl}/app/`,
    });
    return answerWithDelivery(tx, mailer, { to: body.email, ...content }, invite);
  });

  api.handle(partnerInvitesApi.list, ({ actor, query, now }) => {
    const open = db.sql.selectFrom('partnerInvites').select(FIELDS).where('expiresAt', '>', now);
    return pageById(open.where('orgId', '=', actor.orgId), 'id', query);
  });

  api.write(
    partnerInvitesApi.revoke,
    async ({ tx, actor: { orgId }, params: { id } }) => {
      const own = tx.sql.deleteFrom('partnerInvites').where((row) => row.and({ id, orgId }));
      found(await own.returning('id').executeTakeFirst());
    },
    ownedIn(db, 'partnerInvites'),
  );

  api.handle(partnerInvitesApi.founding, async ({ caller, now }) =>
    foundingRights(config, db, (await findUser(db, caller.userId)).email, now),
  );

  background.addChore('expire partner invites', () =>
    db.sql.deleteFrom('partnerInvites').where('expiresAt', '<', clock.now()).execute(),
  );
}

import { membersApi } from '@taxi/domain/api/orgs';
import { enforce } from '@taxi/domain/common/refusals';
import type { Instant } from '@taxi/domain/common/time';
import { deletedAccountEmail } from '@taxi/domain/privacy/erased';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { noAccountEmail, ownedIn, selectMembers } from '../../core/organisations';
import type { Transaction } from '../../db/database';
import { pageById } from '../../db/paging';
import { newId } from '../../runtime/secrets';
import { addMember, changeMember } from './change-member';

/** A deleted account is listed only while it holds a job, which the Inbox must flag. */
const isWorthListing = sql<boolean>`(
  active
  or not exists (select from users where users.id = user_id and email like ${deletedAccountEmail('%')})
  or exists (select from jobs where driver_id = members.id and stage = 'active')
  or exists (select from jobs where pencilled_driver_id = members.id)
)`;

export async function addDriverWithNoAccount(
  context: Context,
  tx: Transaction,
  driver: { orgId: string; displayName?: string },
  now: Instant,
) {
  const userId = newId();
  await tx.sql
    .insertInto('users')
    .values({ id: userId, email: noAccountEmail(userId), language: 'es', createdAt: now })
    .execute();
  return addMember(context, tx, { ...driver, userId, role: 'driver' });
}

export function registerMembers(context: Context): void {
  const { api, db } = context;

  api.handle(membersApi.list, ({ actor, query }) =>
    pageById(selectMembers(db).where('orgId', '=', actor.orgId).where(isWorthListing), 'id', query),
  );

  api.write(membersApi.addDriver, async ({ tx, actor: { orgId }, body, now }) => {
    return changeMember(context, tx, await addDriverWithNoAccount(context, tx, { orgId }, now), body);
  });

  api.write(
    membersApi.update,
    async ({ tx, actor, params, body }) => {
      const setsOnlyDuty = actor.role === 'dispatcher' && Object.keys(body).join() === 'onDuty';
      if (!actor.isAdmin && !setsOnlyDuty)
        enforce((await ownedIn(tx, 'members').isVisible(actor, params.id)) ? 'forbidden' : 'not_found');
      return changeMember(context, tx, { id: params.id, orgId: actor.orgId }, body);
    },
    ownedIn(db, 'members'),
  );
}

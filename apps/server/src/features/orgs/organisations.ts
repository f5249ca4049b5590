import { membersApi, orgsApi } from '@taxi/domain/api/orgs';
import { enforce } from '@taxi/domain/common/refusals';
import { roleRefusal, ROLES_OF } from '@taxi/domain/orgs/membership';
import { DEFAULT_TIME_ZONE } from '@taxi/domain/orgs/model';
import { deletedAccountEmail } from '@taxi/domain/privacy/erased';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { pageById } from '../../db/paging';
import { newCode, newId } from '../../runtime/secrets';
import { addMember, changeMember } from './change-member';
import { ORGANISATION_FIELDS, ownedIn, selectMembers } from '../../core/organisations';

/** A deleted account is listed only while it holds a job, which the Inbox must flag. */
const isWorthListing = sql<boolean>`(
  active
  or not exists (select from users where users.id = user_id and email like ${deletedAccountEmail('%')})
  or exists (select from jobs where driver_id = members.id and stage = 'active')
)`;

export function registerOrganisations(context: Context): void {
  const { api, db, bus, organisations } = context;

  api.write(orgsApi.create, async ({ tx, caller, actor, body, now }) => {
    const { type, name, taxId, phone = '', timeZone = DEFAULT_TIME_ZONE, displayName, drives = false } = body;
    const founder = { role: ROLES_OF[type][0], isAdmin: true, drives };
    enforce(actor ? 'already_member' : roleRefusal(founder, type));

    const linkCode = type === 'provider' ? newCode() : null;
    const organisation = await tx.sql
      .insertInto('organisations')
      .values({ id: newId(), type, name, taxId, phone, timeZone, linkCode, createdAt: now })
      .returning(ORGANISATION_FIELDS)
      .executeTakeFirstOrThrow();
    await addMember(context, tx, { ...founder, userId: caller.userId, orgId: organisation.id, displayName });
    return organisation;
  });

  api.write(orgsApi.update, async ({ tx, actor: { orgId }, body }) => {
    await organisations.invalidate(tx, orgId);
    tx.afterCommit(() =>
      bus.publish('changed', { topic: 'organisation', orgIds: [orgId], withDrivers: true }),
    );
    return tx.sql
      .updateTable('organisations')
      .set({ ...body, id: orgId })
      .where('id', '=', orgId)
      .returning(ORGANISATION_FIELDS)
      .executeTakeFirstOrThrow();
  });

  api.handle(membersApi.list, ({ actor, query }) =>
    pageById(selectMembers(db).where('orgId', '=', actor.orgId).where(isWorthListing), 'id', query),
  );

  api.write(
    membersApi.update,
    ({ tx, actor, params, body }) => changeMember(context, tx, { id: params.id, orgId: actor.orgId }, body),
    ownedIn(db, 'members'),
  );
}

import type { Actor } from '@taxi/domain/orgs/access';
import { Organisation } from '@taxi/domain/orgs/model';
import { sql as raw } from 'kysely';
import type { Database, Executor, Transaction } from '../db/database';
import type { Bus } from '../runtime/bus';
import { createSharedCache, type SharedCache } from '../runtime/shared-cache';

export const ORGANISATION_FIELDS = Organisation.keyof().options;

export type Organisations = SharedCache<Organisation>;

export const createOrganisations = (dependencies: { db: Database; bus: Bus }): Organisations =>
  createSharedCache(dependencies, 'organisations', ({ sql }, id) =>
    sql.selectFrom('organisations').select(ORGANISATION_FIELDS).where('id', '=', id).executeTakeFirst(),
  );

/** Makes the transactions that check one of an organisation's rules take turns. */
export const lockOrganisation = ({ sql }: Transaction, id: string) =>
  sql.selectFrom('organisations').select('id').where('id', '=', id).forNoKeyUpdate().execute();

export const withdrawInvites = ({ sql }: Transaction, orgId: string, ...emails: string[]) =>
  sql
    .deleteFrom('invites')
    .where('orgId', '=', orgId)
    .where('email', 'in', emails)
    .where('usedAt', 'is', null)
    .execute();

/** Every member has a user. That of a driver with no account has an address which no mail can reach. */
export const noAccountEmail = (userId: string): string => `${userId}@no-account.invalid`;
const shownEmail = raw<string>`case when email like ${raw.lit(noAccountEmail('%'))} then '' else email end`;

export const selectMembers = ({ sql }: Executor) =>
  sql
    .selectFrom('members')
    .selectAll()
    .select((member) =>
      member
        .selectFrom('users')
        .select(shownEmail.as('email'))
        .whereRef('users.id', '=', 'members.userId')
        .$asScalar()
        .$notNull()
        .as('email'),
    );

export async function isLinked(
  { sql }: Executor,
  assistanceOrgId: string,
  providerOrgId: string,
): Promise<boolean> {
  const link = await sql
    .selectFrom('providerLinks')
    .select('active')
    .where('assistanceOrgId', '=', assistanceOrgId)
    .where('providerOrgId', '=', providerOrgId)
    .executeTakeFirst();
  return link?.active ?? false;
}

/** The route option for a path whose `:id` names a row that an organisation owns. */
export const ownedIn = (
  { sql }: Executor,
  table: 'members' | 'vehicles' | 'invites' | 'partnerInvites' | 'apiKeys' | 'webhooks' | 'savedPlaces',
) => ({
  isVisible: async ({ orgId }: Actor, id: string) =>
    Boolean(
      await sql
        .selectFrom(table)
        .select('id')
        .where('id', '=', id)
        .where('orgId', '=', orgId)
        .executeTakeFirst(),
    ),
});

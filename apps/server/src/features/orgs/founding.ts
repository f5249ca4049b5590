import { Refusal } from '@taxi/domain/common/refusals';
import type { Instant } from '@taxi/domain/common/time';
import type { Config } from '../../config';
import type { Executor, Transaction } from '../../db/database';
import { isFounder } from '../../settings/founders';

const MAX_INVITERS_SHOWN = 20;
const NOT_A_FOUNDER =
  'On this server only the addresses in FOUNDERS, or someone invited as a partner, can found an organisation.';

export const findUser = ({ sql }: Executor, id: string) =>
  sql.selectFrom('users').select(['email', 'language']).where('id', '=', id).executeTakeFirstOrThrow();

/** A partner invite needs no code: signing in has proved the address. */
export async function foundingRights({ founders }: Config, executor: Executor, email: string, now: Instant) {
  const invitedBy = await executor.sql
    .selectFrom('partnerInvites')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .select(['orgId', 'name', 'type'])
    .where('partnerInvites.email', '=', email)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt')
    .limit(MAX_INVITERS_SHOWN)
    .execute();
  return { mayFound: invitedBy.length > 0 || isFounder(founders, email), invitedBy };
}

/** Refuses a stranger. Otherwise uses up the founder's invites, and answers who sent them. */
export async function admitFounder(config: Config, tx: Transaction, userId: string, now: Instant) {
  const { email } = await findUser(tx, userId);
  const { mayFound, invitedBy } = await foundingRights(config, tx, email, now);
  if (!mayFound) throw new Refusal('forbidden', { detail: NOT_A_FOUNDER });
  await tx.sql.deleteFrom('partnerInvites').where('email', '=', email).execute();
  return invitedBy;
}

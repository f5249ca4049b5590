import { privacyApi } from '@taxi/domain/api/privacy';
import type { Instant } from '@taxi/domain/common/time';
import { hasAccount } from '@taxi/domain/orgs/membership';
import type { Member } from '@taxi/domain/orgs/model';
import { deletedAccountEmail, ERASED } from '@taxi/domain/privacy/erased';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { newToken } from '../../runtime/secrets';
import { changeMember } from '../orgs';
import { selectMembers } from '../../core/organisations';
import { createPositionErasure } from './erase-positions';

async function isLastMember(tx: Transaction, { id, orgId }: Member): Promise<boolean> {
  const colleagues = await selectMembers(tx)
    .where((row) => row.and({ orgId, active: true }))
    .where('id', '<>', id)
    .execute();
  return !colleagues.some(hasAccount);
}

/** With nobody left to look after it, an organisation must neither get requests nor let anything in or out. */
async function closeOrganisation({ callers, bus }: Context, tx: Transaction, orgId: string, now: Instant) {
  const { sql } = tx;
  await sql.updateTable('members').set({ isAdmin: false }).where('orgId', '=', orgId).execute();
  await sql.updateTable('webhooks').set({ active: false }).where('orgId', '=', orgId).execute();
  await sql.deleteFrom('providerProfiles').where('providerOrgId', '=', orgId).execute();
  await sql.deleteFrom('invites').where('orgId', '=', orgId).execute();
  await sql.deleteFrom('partnerInvites').where('orgId', '=', orgId).execute();
  await sql
    .updateTable('organisations')
    .set({ linkCode: newToken() })
    .where('id', '=', orgId)
    .where('type', '=', 'provider')
    .execute();
  const keys = await sql
    .updateTable('apiKeys')
    .set({ revokedAt: now })
    .where('orgId', '=', orgId)
    .returning('tokenHash')
    .execute();
  await callers.revoke(
    tx,
    keys.map(({ tokenHash }) => tokenHash),
  );
  const links = await sql
    .updateTable('providerLinks')
    .set({ active: false })
    .where((link) => link.or({ assistanceOrgId: orgId, providerOrgId: orgId }))
    .returning(['assistanceOrgId', 'providerOrgId'])
    .execute();
  tx.afterCommit(() =>
    bus.publish('changed', { topic: 'links', orgIds: links.flatMap((link) => Object.values(link)) }),
  );
}

/** Past jobs are their organisations' records, and keep the name that they were made with. All else goes. */
export function registerAccountDeletion(context: Context): void {
  const erasePositions = createPositionErasure(context);
  context.api.write(privacyApi.deleteAccount, async ({ tx, caller: { userId }, now }) => {
    const { sql } = tx;
    for (const member of await selectMembers(tx).where('userId', '=', userId).execute()) {
      if (member.active && (await isLastMember(tx, member)))
        await closeOrganisation(context, tx, member.orgId, now);
      const leaving = member.active ? { active: false, onDuty: false } : {};
      await changeMember(context, tx, member, { ...leaving, isAdmin: false, displayName: ERASED, phone: '' });
      await erasePositions(tx, member);
    }

    const email = sql.selectFrom('users').select('email').where('id', '=', userId);
    await sql.deleteFrom('invites').where('email', '=', email).execute();
    await sql.deleteFrom('partnerInvites').where('email', '=', email).execute();
    await sql.deleteFrom('signInCodes').where('email', '=', email).execute();
    await sql
      .updateTable('users')
      .set({ email: deletedAccountEmail(userId) })
      .where('id', '=', userId)
      .execute();
    const sessions = await sql
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .returning('tokenHash')
      .execute();
    await context.callers.revoke(
      tx,
      sessions.map(({ tokenHash }) => tokenHash),
    );
  });
}

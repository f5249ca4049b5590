import { authApi } from '@taxi/domain/api/auth';
import { addMs, type Instant } from '@taxi/domain/common/time';
import type { Context } from '../../context';
import { expireRows } from '../../db/table-slices';
import type { Transaction } from '../../db/database';
import { pageById } from '../../db/paging';
import { hashSecret, newId, newToken } from '../../runtime/secrets';
import { SESSION_IDLE_MS } from '../../core/callers';
import { changeMember } from '../orgs';

const MAX_USER_AGENT_LENGTH = 300;

export async function openSession(
  { sql }: Transaction,
  userId: string,
  userAgent: string | undefined,
  now: Instant,
): Promise<string> {
  const token = newToken();
  await sql
    .insertInto('sessions')
    .values({
      id: newId(),
      tokenHash: hashSecret(token),
      userId,
      userAgent: userAgent?.slice(0, MAX_USER_AGENT_LENGTH) ?? '',
      createdAt: now,
      lastUsedAt: now,
    })
    .execute();
  return token;
}

export function registerSessions(context: Context): void {
  const { api, db, clock, callers, background } = context;

  async function endSessions(tx: Transaction, userId: string, which: '=' | '<>', sessionId: string) {
    const ended = await tx.sql
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', which, sessionId)
      .returning('tokenHash')
      .execute();
    await callers.revoke(
      tx,
      ended.map(({ tokenHash }) => tokenHash),
    );
  }

  api.write(authApi.signOut, async ({ tx, caller, actor, now }) => {
    await endSessions(tx, caller.userId, '=', caller.credentialId);
    if (!actor?.onDuty) return;
    const elsewhere = await tx.sql
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', caller.userId)
      .where('lastUsedAt', '>', addMs(now, -SESSION_IDLE_MS))
      .executeTakeFirst();
    // No job can reach a driver who is signed in nowhere.
    if (!elsewhere) await changeMember(context, tx, actor, { onDuty: false }, { evenOnARide: true });
  });
  api.write(authApi.signOutOthers, ({ tx, caller }) =>
    endSessions(tx, caller.userId, '<>', caller.credentialId),
  );

  api.handle(authApi.sessions, ({ caller, query, now }) => {
    const sessions = db.sql
      .selectFrom('sessions')
      .select((session) => [
        'id',
        'userAgent',
        'createdAt',
        'lastUsedAt',
        session('id', '=', caller.credentialId).$castTo<boolean>().as('current'),
      ])
      .where('userId', '=', caller.userId)
      .where('lastUsedAt', '>', addMs(now, -SESSION_IDLE_MS));
    return pageById(sessions, 'id', query, 'desc');
  });

  background.addChore('expire sessions', () =>
    expireRows(db, 'sessions', 'lastUsedAt', addMs(clock.now(), -SESSION_IDLE_MS)),
  );
}

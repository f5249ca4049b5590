import { authApi } from '@taxi/domain/api/auth';
import { addMs, type Instant } from '@taxi/domain/common/time';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { pageById } from '../../db/paging';
import { hashSecret, newId, newToken } from '../../runtime/secrets';
import { SESSION_IDLE_MS } from '../../core/callers';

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

export function registerSessions({ api, db, clock, callers, background }: Context): void {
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

  api.write(authApi.signOut, ({ tx, caller }) => endSessions(tx, caller.userId, '=', caller.credentialId));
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
    db.sql.deleteFrom('sessions').where('lastUsedAt', '<', addMs(clock.now(), -SESSION_IDLE_MS)).execute(),
  );
}

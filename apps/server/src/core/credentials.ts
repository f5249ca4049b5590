import type { Instant } from '@taxi/domain/common/time';
import { type Actor, systemActor } from '@taxi/domain/orgs/access';
import type { Member } from '@taxi/domain/orgs/model';
import { anyOf } from '../db/columns';
import type { Executor } from '../db/database';
import { selectMembers } from './organisations';

export type Credential = { id: string; lastUsedAt: Instant | null } & (
  { userId: string } | { apiKey: Actor }
);

/** Sessions and API keys, by the hash of their token. */
export async function loadCredentials(
  { sql }: Executor,
  tokenHashes: string[],
): Promise<Map<string, Credential>> {
  const sessions = await sql
    .selectFrom('sessions')
    .select(['tokenHash', 'id', 'userId', 'lastUsedAt'])
    .where('tokenHash', '=', anyOf(tokenHashes))
    .execute();
  const credentials = new Map<string, Credential>(
    sessions.map(({ tokenHash, ...session }) => [tokenHash, session]),
  );
  if (tokenHashes.every((tokenHash) => credentials.has(tokenHash))) return credentials;

  const keys = await sql
    .selectFrom('apiKeys')
    .selectAll()
    .where('tokenHash', '=', anyOf(tokenHashes))
    .where('revokedAt', 'is', null)
    .execute();
  for (const { tokenHash, id, orgId, name, lastUsedAt } of keys) {
    const apiKey = { ...systemActor(orgId), id, displayName: name };
    credentials.set(tokenHash, { id, lastUsedAt, apiKey });
  }
  return credentials;
}

/** By user id. */
export async function loadActiveMembers(executor: Executor, userIds: string[]): Promise<Map<string, Member>> {
  const members = await selectMembers(executor)
    .where('userId', '=', anyOf(userIds))
    .where('active', '=', true)
    .execute();
  return new Map(members.map((member) => [member.userId, member]));
}

import { DAY, HOUR, type Instant, msBetween } from '@taxi/domain/common/time';
import type { Principal } from '@taxi/domain/orgs/access';
import type { Member } from '@taxi/domain/orgs/model';
import { anyOf } from '../db/columns';
import { createSharedLookup, createSharedWrite } from '../db/shared-statement';
import type { Database, Transaction } from '../db/database';
import type { Background } from '../runtime/background';
import type { Bus } from '../runtime/bus';
import type { Clock } from '../runtime/clock';
import { hashSecret } from '../runtime/secrets';
import { createSharedCache } from '../runtime/shared-cache';
import { type Credential, loadActiveMembers, loadCredentials } from './credentials';

declare module '../runtime/bus' {
  interface BusMessages {
    /** Whoever has one of these token hashes or member ids no longer has the access they had. */
    accessLost: string[];
  }
}

export const API_KEY_PREFIX = 'tdk_';
export const SESSION_IDLE_MS = 60 * DAY;
const TOUCH_INTERVAL_MS = HOUR;

export interface Caller extends Principal {
  /** The user's id, or the API key's. */
  id: string;
  /** The session's id, or the API key's. */
  credentialId: string;
  tokenHash: string;
}

export type Callers = ReturnType<typeof createCallers>;

/** Turns a bearer token into who is calling. */
export function createCallers(dependencies: {
  db: Database;
  bus: Bus;
  clock: Clock;
  background: Background;
}) {
  const { db, bus, clock, background } = dependencies;
  // After a restart a whole fleet signs back in at once, so lookups share their queries.
  const findCredential = createSharedLookup((tokenHashes) => loadCredentials(db, tokenHashes));
  const findMember = createSharedLookup((userIds) => loadActiveMembers(db, userIds));
  const credentials = createSharedCache(dependencies, 'credentials', (_db, tokenHash) =>
    findCredential(tokenHash),
  );
  const memberships = createSharedCache(dependencies, 'memberships', async (_db, userId) => ({
    member: await findMember(userId),
  }));

  const recorderOfUse = (table: 'sessions' | 'apiKeys') =>
    createSharedWrite(db, ({ sql }, uses: { id: string; at: Instant }[]) =>
      sql
        .updateTable(table)
        .set({ lastUsedAt: uses.at(-1)?.at })
        .where('id', '=', anyOf(uses.map(({ id }) => id)))
        .execute(),
    );
  const [recordSessionUse, recordKeyUse] = [recorderOfUse('sessions'), recorderOfUse('apiKeys')];

  function touch(credential: Credential, now: Instant) {
    credential.lastUsedAt = now;
    const recordUse = 'userId' in credential ? recordSessionUse : recordKeyUse;
    background.start('record the use of a token', () => recordUse({ id: credential.id, at: now }));
  }

  async function identifyByHash(tokenHash: string): Promise<Caller | undefined> {
    const credential = credentials.peek(tokenHash) ?? (await credentials.get(tokenHash));
    if (!credential) return undefined;

    const now = clock.now();
    const idleMs = credential.lastUsedAt ? msBetween(credential.lastUsedAt, now) : Infinity;
    if ('userId' in credential && idleMs > SESSION_IDLE_MS) return undefined;
    if (idleMs > TOUCH_INTERVAL_MS) touch(credential, now);

    const credentialId = credential.id;
    if ('apiKey' in credential)
      return { id: credentialId, credentialId, tokenHash, userId: null, actor: credential.apiKey };
    const { userId } = credential;
    const membership = memberships.peek(userId) ?? (await memberships.get(userId));
    return { id: userId, credentialId, tokenHash, userId, actor: membership?.member ?? null };
  }

  return {
    identify: (token: string) => identifyByHash(hashSecret(token)),
    identifyByHash,

    /** Call it in the transaction that deletes sessions or revokes API keys. */
    async revoke(tx: Transaction, tokenHashes: string[]): Promise<void> {
      await credentials.invalidate(tx, ...tokenHashes);
      await bus.publishOnCommit(tx, 'accessLost', tokenHashes);
    },

    /** Call it in the transaction that adds or changes a member. */
    async memberChanged(tx: Transaction, before: Member | null, after: Member): Promise<void> {
      await memberships.invalidate(tx, after.userId);
      if (before?.active && (!after.active || before.role !== after.role))
        await bus.publishOnCommit(tx, 'accessLost', [after.id]);
      tx.afterCommit(() =>
        bus.publish('changed', { topic: 'members', orgIds: [after.orgId], memberIds: [after.id] }),
      );
    },
  };
}

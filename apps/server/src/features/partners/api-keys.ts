import { ApiKey, apiKeysApi, MAX_API_KEYS } from '@taxi/domain/api/partners';
import { found } from '@taxi/domain/common/refusals';
import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { pageById } from '../../db/paging';
import { hashSecret, newId, newToken } from '../../runtime/secrets';
import { API_KEY_PREFIX } from '../../core/callers';
import { ownedIn } from '../../core/organisations';
import { enforceQuota } from './quota';

const keysInForce = ({ sql }: Executor, orgId: string) =>
  sql
    .selectFrom('apiKeys')
    .select(ApiKey.keyof().options)
    .where('orgId', '=', orgId)
    .where('revokedAt', 'is', null);

export function registerApiKeys({ api, db, callers }: Context): void {
  api.write(
    apiKeysApi.create,
    async ({ tx, actor: { orgId }, body: { name }, now }) => {
      await enforceQuota(tx, orgId, keysInForce(tx, orgId), MAX_API_KEYS);
      const key = API_KEY_PREFIX + newToken();
      const apiKey = { id: newId(), name, createdAt: now, lastUsedAt: null };
      await tx.sql
        .insertInto('apiKeys')
        .values({ ...apiKey, orgId, tokenHash: hashSecret(key) })
        .execute();
      return { ...apiKey, key };
    },
    { isConfidential: true },
  );

  api.handle(apiKeysApi.list, ({ actor, query }) => pageById(keysInForce(db, actor.orgId), 'id', query));

  api.write(
    apiKeysApi.revoke,
    async ({ tx, actor, params, now }) => {
      const revoked = await tx.sql
        .updateTable('apiKeys')
        .set({ revokedAt: now })
        .where('id', '=', params.id)
        .where('orgId', '=', actor.orgId)
        .returning('tokenHash')
        .executeTakeFirst();
      await callers.revoke(tx, [found(revoked).tokenHash]);
    },
    ownedIn(db, 'apiKeys'),
  );
}

import { randomBytes } from 'node:crypto';
import { MAX_WEBHOOKS, Webhook, WebhookDelivery, webhooksApi } from '@taxi/domain/api/partners';
import { found } from '@taxi/domain/common/refusals';
import type { Actor } from '@taxi/domain/orgs/access';
import type { Context } from '../../../context';
import type { Executor } from '../../../db/database';
import { pageById } from '../../../db/paging';
import type { DestinationGuard } from '../../../outbound/destination-guard';
import { newId } from '../../../runtime/secrets';
import { ownedIn } from '../../../core/organisations';
import { enforceQuota } from '../quota';
import type { SendTask } from './sender';
import type { Subscriptions } from './subscriptions';

const DELIVERY_FIELDS = WebhookDelivery.keyof().options;

const webhooksOf = ({ sql }: Executor, orgId: string) =>
  sql.selectFrom('webhooks').select(Webhook.keyof().options).where('orgId', '=', orgId);

const ownWebhook = async (executor: Executor, { orgId }: Actor, id: string) =>
  found(await webhooksOf(executor, orgId).where('id', '=', id).executeTakeFirst());

export function registerWebhookRoutes(
  { api, db, tasks }: Context,
  {
    guard,
    subscriptions,
    sendTask,
  }: { guard: DestinationGuard; subscriptions: Subscriptions; sendTask: SendTask },
): void {
  const owned = ownedIn(db, 'webhooks');

  api.write(
    webhooksApi.create,
    async ({ tx, actor: { orgId }, body: { url }, now }) => {
      await enforceQuota(tx, orgId, webhooksOf(tx, orgId), MAX_WEBHOOKS);
      const secret = `whsec_${randomBytes(32).toString('base64')}`;
      const webhook = { id: newId(), url, secret, active: true, createdAt: now };
      await tx.sql
        .insertInto('webhooks')
        .values({ ...webhook, orgId })
        .execute();
      await subscriptions.invalidate(tx, orgId);
      return webhook;
    },
    // A slow name server must not hold a transaction open.
    { before: ({ body }) => guard.enforce('url', body.url) },
  );

  api.handle(webhooksApi.list, ({ actor, query }) => pageById(webhooksOf(db, actor.orgId), 'id', query));

  api.write(
    webhooksApi.update,
    async ({ tx, actor, params, body: { active } }) => {
      const webhook = await ownWebhook(tx, actor, params.id);
      await subscriptions.setActive(tx, { id: webhook.id, orgId: actor.orgId }, active);
      return { ...webhook, active };
    },
    owned,
  );

  api.write(
    webhooksApi.remove,
    async ({ tx, actor, params }) => {
      const { id } = await ownWebhook(tx, actor, params.id);
      await tx.sql.deleteFrom('webhookDeliveries').where('webhookId', '=', id).execute();
      await tx.sql.deleteFrom('webhooks').where('id', '=', id).execute();
      await subscriptions.invalidate(tx, actor.orgId);
    },
    owned,
  );

  api.handle(
    webhooksApi.deliveries,
    async ({ actor, params, query }) => {
      const { id } = await ownWebhook(db, actor, params.id);
      const log = db.sql.selectFrom('webhookDeliveries').select(DELIVERY_FIELDS).where('webhookId', '=', id);
      return pageById(query.state ? log.where('state', '=', query.state) : log, 'id', query, 'desc');
    },
    owned,
  );

  api.write(
    webhooksApi.resend,
    async ({ tx, actor, params, now }) => {
      const { id: webhookId } = await ownWebhook(tx, actor, params.id);
      const task = sendTask({ id: params.deliveryId, webhookId });
      const delivery = await tx.sql
        .updateTable('webhookDeliveries')
        .set({ state: 'pending', taskId: task.id, nextAttemptAt: now, waitsFor: null })
        .where('id', '=', params.deliveryId)
        .where('webhookId', '=', webhookId)
        .returning(DELIVERY_FIELDS)
        .executeTakeFirst();
      await tasks.enqueue(tx, task);
      return found(delivery);
    },
    owned,
  );
}

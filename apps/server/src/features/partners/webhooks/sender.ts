import { addMs, msBetween } from '@taxi/domain/common/time';
import type { Context } from '../../../context';
import type { GuardedClient } from '../../../outbound/guarded-client';
import type { TaskRow } from '../../../runtime/tasks';
import { attemptDelivery } from './attempt';
import { retryWaitMs } from './retry-schedule';
import type { Subscriptions } from './subscriptions';

const GONE = 410;

const LOAD = `select delivery.id, webhook_id as "webhookId", org_id as "orgId", url, secret, active, body
  from webhook_deliveries delivery join webhooks on webhooks.id = webhook_id
  where delivery.id = $1 and task_id = $2 and state = 'pending'`;

const RECORD = `update webhook_deliveries
  set attempts = attempts + 1, state = $3, response_status = $4, failure = $5, attempted_at = $6, next_attempt_at = $7
  where id = $1 and task_id = $2`;

type Pending = Record<'id' | 'webhookId' | 'orgId' | 'url' | 'secret' | 'body', string> & { active: boolean };

/** Makes the task that sends a delivery until it arrives. */
export type SendTask = (delivery: { id: string; webhookId: string }) => TaskRow;

export function defineSendTask(
  { db, tasks, clock }: Context,
  client: GuardedClient,
  subscriptions: Subscriptions,
): SendTask {
  const send = tasks.define<{ id: string }>('webhook', async ({ id }, task) => {
    const [pending] = await db.prepared<Pending>(LOAD, [id, task.id]);
    if (!pending) return undefined;
    if (!pending.active) {
      const paused = { state: 'failed', failure: 'paused', nextAttemptAt: null } as const;
      await db.sql.updateTable('webhookDeliveries').set(paused).where('id', '=', id).execute();
      return undefined;
    }

    const { responseStatus, failure, askedWaitMs } = await attemptDelivery(
      client,
      pending,
      new Date(clock.now()),
    );
    const isGone = responseStatus === GONE;
    if (isGone) {
      await db.transaction((tx) =>
        subscriptions.setActive(tx, { id: pending.webhookId, orgId: pending.orgId }, false),
      );
    }

    const now = clock.now();
    const waitMs =
      failure && !isGone ? retryWaitMs(task.attempt, msBetween(task.createdAt, now), askedWaitMs) : null;
    const ending = failure ? 'failed' : 'delivered';
    const [state, nextAttemptAt] = waitMs === null ? [ending, null] : ['pending', addMs(now, waitMs)];
    await db.prepared(RECORD, [id, task.id, state, responseStatus, failure, now, nextAttemptAt]);
    return waitMs === null ? undefined : { retryAfterMs: waitMs };
  });

  // A lane for each receiver, so that one which hangs holds up only its own deliveries.
  return ({ id, webhookId }) => send({ id }, { lane: `webhook ${webhookId}` });
}

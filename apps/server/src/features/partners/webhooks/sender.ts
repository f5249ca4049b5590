import { addMs, type Instant, msBetween } from '@taxi/domain/common/time';
import type { Context } from '../../../context';
import { webhookBodyFor } from '../../../core/jobs/provider-copies';
import type { Transaction } from '../../../db/database';
import type { GuardedClient } from '../../../outbound/guarded-client';
import type { TaskRow } from '../../../runtime/tasks';
import { attemptDelivery } from './attempt';
import { HAS_EARLIER, stopWaitingFor, endedButAwaited, waitForEarlier } from './order';
import { retryWaitMs } from './retry-schedule';
import type { Subscriptions } from './subscriptions';

const GONE = 410;

const LOAD = `select delivery.id, webhook_id as "webhookId", org_id as "orgId", url, secret, active, body,
    ${HAS_EARLIER} as "hasEarlier"
  from webhook_deliveries delivery join webhooks on webhooks.id = webhook_id
  where delivery.id = $1 and task_id = $2 and state = 'pending'`;

const RECORD = `update webhook_deliveries
  set attempts = attempts + 1, state = $3, response_status = $4, failure = $5, attempted_at = $6, next_attempt_at = $7
  where id = $1 and task_id = $2`;

type Pending = Record<'id' | 'webhookId' | 'orgId' | 'url' | 'secret' | 'body', string> &
  Record<'active' | 'hasEarlier', boolean>;

/** Makes the task that sends a delivery until it arrives, or until a day after `since`, which is now by default. */
export type SendTask = (delivery: { id: string; webhookId: string; since?: Instant }) => TaskRow;

export function defineSendTask(
  { db, tasks, clock, background }: Context,
  client: GuardedClient,
  subscriptions: Subscriptions,
): SendTask {
  // A lane for each receiver, so that one which hangs holds up only its own deliveries.
  const sendTask: SendTask = ({ id, webhookId, since }) =>
    send({ id, since }, { lane: `webhook ${webhookId}` });

  async function sendThoseBehind(tx: Transaction, id: string) {
    for (const next of await stopWaitingFor(tx, id)) {
      const task = sendTask(next);
      await tx.sql
        .updateTable('webhookDeliveries')
        .set({ taskId: task.id })
        .where('id', '=', next.id)
        .execute();
      await tasks.enqueue(tx, task);
    }
  }

  const send = tasks.define<{ id: string; since?: Instant }>('webhook', async ({ id, since }, task) => {
    const [pending] = await db.prepared<Pending>(LOAD, [id, task.id]);
    if (!pending) return undefined;
    if (!pending.active) {
      const paused = { state: 'failed', failure: 'paused', nextAttemptAt: null } as const;
      await db.transaction(async (tx) => {
        await tx.sql.updateTable('webhookDeliveries').set(paused).where('id', '=', id).execute();
        await sendThoseBehind(tx, id);
      });
      return undefined;
    }
    if (pending.hasEarlier && (await waitForEarlier(db, id))) return undefined;

    const { responseStatus, failure, askedWaitMs } = await attemptDelivery(
      client,
      { ...pending, body: await webhookBodyFor(db, pending.orgId, pending.body) },
      new Date(clock.now()),
    );
    const isGone = responseStatus === GONE;
    const now = clock.now();
    const triedForMs = msBetween(since ?? task.createdAt, now);
    const waitMs = failure && !isGone ? retryWaitMs(task.attempt, triedForMs, askedWaitMs) : null;
    const ending = failure ? 'failed' : 'delivered';
    const [state, nextAttemptAt] = waitMs === null ? [ending, null] : ['pending', addMs(now, waitMs)];
    if (isGone) {
      await db.transaction((tx) =>
        subscriptions.setActive(tx, { id: pending.webhookId, orgId: pending.orgId }, false),
      );
    }
    await db.transaction(async (tx) => {
      await tx.prepared(RECORD, [id, task.id, state, responseStatus, failure, now, nextAttemptAt]);
      if (waitMs === null) await sendThoseBehind(tx, id);
    });
    return waitMs === null ? undefined : { retryAfterMs: waitMs };
  });

  background.addChore('send stranded webhook deliveries', async () => {
    for (const { id } of await endedButAwaited(db)) await db.transaction((tx) => sendThoseBehind(tx, id));
  });
  return sendTask;
}

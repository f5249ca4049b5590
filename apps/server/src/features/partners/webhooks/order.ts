import type { Instant } from '@taxi/domain/common/time';
import type { Executor } from '../../../db/database';

// A receiver gets one job's changes in order: a delivery with an earlier one still pending gives up its task,
// and the end of that one gives it a new task.

const EARLIER = `from webhook_deliveries earlier
  where earlier.job_id = delivery.job_id and earlier.webhook_id = delivery.webhook_id and earlier.state = 'pending'
    and (coalesce(earlier.job_version, 0), earlier.id) < (coalesce(delivery.job_version, 0), delivery.id)`;

/** A condition on a row named `delivery`. */
export const HAS_EARLIER = `exists (select ${EARLIER})`;

// The lock keeps the earlier one from ending until it can see who waits for it.
const WAIT = `update webhook_deliveries delivery
  set waits_for = (select id ${EARLIER} order by coalesce(job_version, 0) desc, id desc limit 1 for share)
  where id = $1 returning waits_for is not null as waits`;

const STOP_WAITING = `update webhook_deliveries set waits_for = null where waits_for = $1 and state = 'pending'
  returning id, webhook_id as "webhookId", next_attempt_at as since`;

const ENDED_BUT_AWAITED = `select distinct waits_for as id from webhook_deliveries delivery
  where waits_for is not null and state = 'pending'
    and not exists (select from webhook_deliveries where id = delivery.waits_for and state = 'pending')`;

/** False if there is none left to wait for. */
export async function waitForEarlier(executor: Executor, id: string): Promise<boolean> {
  const [delivery] = await executor.prepared<{ waits: boolean }>(WAIT, [id]);
  return delivery?.waits ?? true;
}

/** Call it in the transaction that ends this delivery, after that change. Gives those that need a task. */
export const stopWaitingFor = (executor: Executor, id: string) =>
  executor.prepared<{ id: string; webhookId: string; since: Instant }>(STOP_WAITING, [id]);

/** Those that were deleted, or ended in some other way than by their task. */
export const endedButAwaited = (executor: Executor) =>
  executor.prepared<{ id: string }>(ENDED_BUT_AWAITED, []);

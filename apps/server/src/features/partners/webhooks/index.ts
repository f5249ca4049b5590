import { addMs, DAY } from '@taxi/domain/common/time';
import type { Context } from '../../../context';
import { forEachSliceOf } from '../../../db/table-slices';
import { DestinationGuard } from '../../../outbound/destination-guard';
import { GuardedClient } from '../../../outbound/guarded-client';
import { registerOutbox } from './outbox';
import { registerWebhookRoutes } from './routes';
import { defineSendTask } from './sender';
import { createSubscriptions } from './subscriptions';

const LOG_KEPT_MS = 7 * DAY;

export function registerWebhooks(context: Context): void {
  const { config, db, clock, background } = context;
  const guard = new DestinationGuard(config.webhookAllowHosts);
  const client = new GuardedClient(guard);
  const subscriptions = createSubscriptions(context);
  const sendTask = defineSendTask(context, client, subscriptions);

  registerOutbox(context, subscriptions, sendTask);
  registerWebhookRoutes(context, { guard, subscriptions, sendTask });

  background.onClose(() => client.close());
  background.addChore('expire webhook deliveries', () =>
    forEachSliceOf(db, 'webhookDeliveries', (slice) =>
      db.sql
        .deleteFrom('webhookDeliveries')
        .where(slice)
        .where('createdAt', '<', addMs(clock.now(), -LOG_KEPT_MS))
        // One that was sent again is kept for as long as it is being retried.
        .where((row) =>
          row.or([
            row('nextAttemptAt', 'is', null),
            row('nextAttemptAt', '<', addMs(clock.now(), -LOG_KEPT_MS)),
          ]),
        )
        .execute(),
    ),
  );
}

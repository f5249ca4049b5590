import { alertsApi } from '@taxi/domain/api/jobs';
import { pushApi, type PushDevice } from '@taxi/domain/api/notifications';
import type { ServerMessage } from '@taxi/domain/api/socket';
import type { Alert } from '@taxi/domain/jobs/alerts';
import type { PushMessage } from '@/platform/push/message';
import {
  showsNotifications,
  type NotificationPermission,
  type SystemNotifications,
} from '@/platform/push/types';
import type { DeviceStorage } from '@taxi/client/storage/types';
import type { Api } from '@taxi/client/http/client';

/** `wasMissed` marks a message that was found by asking, some time after it was sent. */
export type MessageListener = (message: PushMessage, wasMissed: boolean) => void;

export interface PushChannel {
  /** Gets ready to receive, at launch and after every gap. Resolves with whether messages will come. */
  register(): Promise<boolean>;
  onMessage(listener: MessageListener): () => void;
}

interface PlatformDependencies {
  api: Api;
  notifications: SystemNotifications;
  storage: DeviceStorage;
}

const REGISTERED_KEY = 'push-registered';

/** Tells the server whether and where to push to this device. Resolves with whether pushes will come. */
export async function registerDevice(
  { api, notifications, storage }: PlatformDependencies,
  known?: PushDevice,
) {
  const permission = await notifications.permission();
  if (!showsNotifications(permission)) {
    if (await storage.getItem(REGISTERED_KEY))
      await api(pushApi.unregister, undefined, { idempotencyKey: null });
    await storage.removeItem(REGISTERED_KEY);
    return false;
  }
  const device = known ?? (await notifications.subscribe(async () => (await api(pushApi.webKey)).publicKey));
  await storage.setItem(REGISTERED_KEY, 'yes');
  const body = { ...device, muted: permission === 'muted' || undefined };
  return (await api(pushApi.register, { body }, { idempotencyKey: null })).deliverable;
}

/** Alerts through FCM, APNs or Web Push, which reach a closed app too. */
export function platformChannel(dependencies: PlatformDependencies): PushChannel {
  const { notifications } = dependencies;
  /** What the server was last told, which is also what dispatchers are shown. */
  let told: { permission: NotificationPermission; isDeliverable: boolean } | undefined;

  async function tellServer(device?: PushDevice) {
    const permission = await notifications.permission();
    if (told?.permission !== permission) {
      told = { permission, isDeliverable: await registerDevice(dependencies, device) };
    }
    return told.isDeliverable;
  }

  return {
    register: () => tellServer(),
    onMessage(listener) {
      const stopPushes = notifications.onPush((message) => listener(message, false));
      const stopRenewals = notifications.onNewSubscription((device) => {
        told = undefined;
        // On failure the next `register` tries again.
        tellServer(device).catch(() => {});
      });
      return () => {
        stopPushes();
        stopRenewals();
      };
    },
  };
}

interface LocalChannelDependencies {
  api: Api;
  storage: DeviceStorage;
  memberId: string;
  onServerMessage: (listener: (message: ServerMessage) => void) => () => void;
  textOf: (alert: Alert) => { title: string; body: string };
  isStillNews: (alert: Alert) => boolean;
}

/** After a long gap, more than this would bury the ones that matter. */
const MOST_MISSED_ALERTS = 10;

/** The same alerts from the socket and from polling, with no outside service. */
export function localChannel(dependencies: LocalChannelDependencies): PushChannel {
  const { api, storage, memberId, onServerMessage, textOf, isStillNews } = dependencies;
  const startKey = `alerts-since:${memberId}`;
  const listeners = new Set<MessageListener>();
  const messageOf = (alert: Alert) => ({
    ...textOf(alert),
    data: { alertId: alert.id, jobId: alert.jobId, kind: alert.kind },
  });

  return {
    async register() {
      const { items } = await api(alertsApi.list, { query: {} });
      const since = await storage.getItem(startKey);
      // What happened before this device's first sign-in is history.
      if (since === null) await storage.setItem(startKey, items[0]?.createdAt ?? '');
      const missed = items
        .filter((alert, index) => index === items.findIndex(({ jobId }) => jobId === alert.jobId))
        .filter((alert) => since !== null && alert.createdAt > since && isStillNews(alert))
        .slice(0, MOST_MISSED_ALERTS)
        .reverse();
      for (const alert of missed) for (const listener of listeners) listener(messageOf(alert), true);
      return true;
    },
    onMessage(listener) {
      listeners.add(listener);
      const stop = onServerMessage((message) => {
        if (message.type === 'alert') listener(messageOf(message.alert), false);
      });
      return () => {
        listeners.delete(listener);
        stop();
      };
    },
  };
}

import { PushDevice } from '@taxi/domain/api/notifications';
import type { PushMessage } from './message';
import type { SystemNotifications } from './types';
import { notificationOptions } from './web-notification';

// Pushes go to the service worker, which shows them by itself.

const isAvailable = 'Notification' in window && 'serviceWorker' in navigator;

async function activeWorker() {
  const registration = isAvailable ? await navigator.serviceWorker.getRegistration() : undefined;
  return registration?.active ? registration : undefined;
}

export const notifications: SystemNotifications = {
  permission() {
    if (!isAvailable) return Promise.resolve('unavailable');
    return Promise.resolve(Notification.permission === 'default' ? 'undecided' : Notification.permission);
  },
  prepare: () => Promise.resolve(),
  async requestPermission() {
    if (isAvailable) await Notification.requestPermission();
  },

  async subscribe(webKey) {
    const { pushManager } = await navigator.serviceWorker.ready;
    const options = { userVisibleOnly: true, applicationServerKey: await webKey() };
    const subscription = await pushManager.subscribe(options).catch(async (error: unknown) => {
      // A subscription made with another server key stands in the way of a new one.
      if (!(error instanceof DOMException && error.name === 'InvalidStateError')) throw error;
      await (await pushManager.getSubscription())?.unsubscribe();
      return pushManager.subscribe(options);
    });
    return PushDevice.parse({ platform: 'web', ...subscription.toJSON() });
  },
  onNewSubscription: () => () => {},
  async unsubscribe() {
    const registration = await activeWorker();
    for (const shown of (await registration?.getNotifications()) ?? []) shown.close();
    await (await registration?.pushManager.getSubscription())?.unsubscribe();
  },

  onPush: () => () => {},
  showsPushesUnheard: () => false,
  // The worker claims each push that it shows, so there is none on show that the app does not know of.
  isShowing: () => Promise.resolve(false),
  async show(message) {
    const registration = await activeWorker();
    await registration?.showNotification(message.title, notificationOptions(message));
    return registration !== undefined;
  },
  onTap(listener) {
    if (!isAvailable) return () => {};
    const hear = ({ data }: MessageEvent<PushMessage['data']>) => listener(data);
    navigator.serviceWorker.addEventListener('message', hear);
    return () => navigator.serviceWorker.removeEventListener('message', hear);
  },
};

import type { NotificationBehavior, NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

type Notification = { request: Omit<NotificationRequestInput, 'trigger'> & { trigger: object | null } };
type Response = { notification: Notification };

function emitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
    subscribe: (listener: (event: Event) => void) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

const [taps, arrivals] = [emitter<Response>(), emitter<Notification>()];
const tokens = emitter<{ type: string; data: string }>();
let handler: { handleNotification(notification: Notification): Promise<NotificationBehavior> } | undefined;
let lastResponse: Response | null = null;

/** With no token, as in a build without push credentials, alerts come through the local channel. */
export const pushService = { isAllowed: true, token: null as string | null };

/** What is in the phone's notification tray. */
export const tray: Notification['request'][] = [];

export function tapNotification(request: Notification['request']) {
  lastResponse = { notification: { request } };
  taps.emit(lastResponse);
}

/** While the app is in front, its handler decides whether a notification shows. */
async function arrive(request: Notification['request']) {
  arrivals.emit({ request });
  if ((await handler?.handleNotification({ request }))?.shouldShowBanner) tray.push(request);
}

export const deliverPush = (content: NotificationRequestInput['content']) =>
  arrive({ identifier: 'from-the-service', content, trigger: { type: 'push' } });

export const renewPushToken = (data: string) => tokens.emit({ type: Platform.OS, data });

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = (next: typeof handler) => void (handler = next);
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => ({
  granted: pushService.isAllowed,
  canAskAgain: pushService.isAllowed,
});
export const requestPermissionsAsync = getPermissionsAsync;

export async function getDevicePushTokenAsync() {
  if (!pushService.token) throw new Error('This build has no push service.');
  return { type: Platform.OS, data: pushService.token };
}
export const addPushTokenListener = tokens.subscribe;
export const addNotificationReceivedListener = arrivals.subscribe;
export const unregisterForNotificationsAsync = async () => void (pushService.token = null);

export const scheduleNotificationAsync = arrive;
export const getPresentedNotificationsAsync = async () => tray.map((request) => ({ request }));
export const dismissAllNotificationsAsync = async () => void tray.splice(0);

export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => void (lastResponse = null);
export const addNotificationResponseReceivedListener = taps.subscribe;

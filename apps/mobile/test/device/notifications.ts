import type {
  NotificationBehavior,
  NotificationChannelInput,
  NotificationRequestInput,
} from 'expo-notifications';
import { AppState, Platform } from 'react-native';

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
export const pushService = { isAllowed: true, isMuted: false, token: null as string | null };

export const channels = new Map<string, NotificationChannelInput>();

/** What is in the phone's notification tray. */
export const tray: Notification['request'][] = [];

export function tapNotification(request: Notification['request']) {
  lastResponse = { notification: { request } };
  taps.emit(lastResponse);
}

function present(request: Notification['request']) {
  const place = tray.findIndex(({ identifier }) => identifier === request.identifier);
  tray[place < 0 ? tray.length : place] = request;
}

/** While the app is in front, its handler decides whether a notification shows. */
async function arrive(request: Notification['request']) {
  arrivals.emit({ request });
  if ((await handler?.handleNotification({ request }))?.shouldShowBanner) present(request);
}

/** Both systems name a push after its alert. Behind another app they show it by themselves. */
export async function deliverPush(content: NotificationRequestInput['content']) {
  const request = { identifier: String(content.data?.alertId), content, trigger: { type: 'push' } };
  if (AppState.currentState === 'background') present(request);
  // A data message skips the handler, and shows nothing.
  else if (Platform.OS === 'android') arrivals.emit({ request });
  else await arrive(request);
}

export const renewPushToken = (data: string) => tokens.emit({ type: Platform.OS, data });

export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted' };
export const setNotificationHandler = (next: typeof handler) => void (handler = next);
export const setNotificationChannelAsync = async (id: string, channel: NotificationChannelInput) =>
  void channels.set(id, channel);
export async function getNotificationChannelAsync(id: string) {
  const channel = channels.get(id);
  if (!channel) return null;
  const importance = pushService.isMuted ? AndroidImportance.LOW : channel.importance;
  return { id, importance, sound: channel.sound ? 'custom' : 'default' };
}
export const getPermissionsAsync = async () => ({
  granted: pushService.isAllowed,
  status: pushService.isAllowed ? 'granted' : 'denied',
  canAskAgain: pushService.isAllowed,
  ios: Platform.OS === 'ios' ? { allowsSound: !pushService.isMuted } : undefined,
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

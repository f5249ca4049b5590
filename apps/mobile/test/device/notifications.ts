import type { NotificationRequestInput } from 'expo-notifications';

type Response = { notification: { request: NotificationRequestInput } };

/** What is in the phone's notification tray. */
export const tray: NotificationRequestInput[] = [];
const tapListeners = new Set<(response: Response) => void>();

export const tapNotification = (request: NotificationRequestInput) =>
  tapListeners.forEach((listener) => listener({ notification: { request } }));

const silentSubscription = () => ({ remove() {} });

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => ({ granted: true, canAskAgain: true });
export const requestPermissionsAsync = getPermissionsAsync;

// As in a build without push credentials: alerts then come through the local channel.
export const getDevicePushTokenAsync = () => Promise.reject(new Error('This build has no push service.'));
export const addPushTokenListener = silentSubscription;
export const addNotificationReceivedListener = silentSubscription;
export const unregisterForNotificationsAsync = async () => {};

export const scheduleNotificationAsync = async (request: NotificationRequestInput) => void tray.push(request);
export const getPresentedNotificationsAsync = async () => tray.map((request) => ({ request }));
export const dismissAllNotificationsAsync = async () => void tray.splice(0);

export const getLastNotificationResponse = () => null;
export const clearLastNotificationResponse = () => {};
export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

import type { PushDevice } from '@taxi/domain/api/notifications';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { z } from 'zod';
import type { SystemNotifications } from './types';

/** The server's FCM messages name the same channel. */
const CHANNEL_ID = 'jobs';

const Data = z.object({ alertId: z.string(), jobId: z.string() });
const dataOf = ({ request }: Notifications.Notification) => Data.safeParse(request.content.data).data;

const isRemote = ({ request: { trigger } }: Notifications.Notification) =>
  trigger !== null && 'type' in trigger && trigger.type === 'push';

// A push to an open app goes through `onPush` like any other alert, and comes back as a local one.
Notifications.setNotificationHandler({
  handleNotification(notification) {
    const show = !isRemote(notification);
    return Promise.resolve({
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    });
  },
});

async function deviceOf({ data }: Notifications.DevicePushToken): Promise<PushDevice> {
  const token = String(data);
  if (Platform.OS === 'android') return { platform: 'android', token };
  const isDevelopment = (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
  return { platform: 'ios', token, environment: isDevelopment ? 'sandbox' : 'production' };
}

export const notifications: SystemNotifications = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undecided' : 'denied';
  },
  async requestPermission(label) {
    // Android 13 and later ask only once there is a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: label,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),

  subscribe: async () => deviceOf(await Notifications.getDevicePushTokenAsync()),
  onNewSubscription(listener) {
    const subscription = Notifications.addPushTokenListener((token) => void deviceOf(token).then(listener));
    return () => subscription.remove();
  },
  async unsubscribe() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onPush(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const { title, body } = notification.request.content;
      const data = dataOf(notification);
      if (data && isRemote(notification)) listener({ title: title ?? '', body: body ?? '', data });
    });
    return () => subscription.remove();
  },
  showsPushesUnheard: () => AppState.currentState === 'background',
  async isShowing(alertId) {
    // On Android, one that FCM showed by itself has lost its data, and has the tag in its identifier.
    return (await Notifications.getPresentedNotificationsAsync()).some(
      (shown) => dataOf(shown)?.alertId === alertId || shown.request.identifier.includes(alertId),
    );
  },
  async show({ title, body, data }) {
    await Notifications.scheduleNotificationAsync({
      identifier: data.alertId,
      content: { title, body, data, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
    return true;
  },
  onTap(listener) {
    let lastTapped: string | undefined;
    function take(response: Notifications.NotificationResponse | null) {
      const data = response && dataOf(response.notification);
      // The tap that started the app can come both ways, and would come again at the next sign-in.
      if (!data || data.alertId === lastTapped) return;
      lastTapped = data.alertId;
      Notifications.clearLastNotificationResponse();
      listener(data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

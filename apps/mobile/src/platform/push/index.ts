import type { PushDevice } from '@taxi/domain/api/notifications';
import { channelOf } from '@taxi/domain/jobs/alert-sounds';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { z } from 'zod';
import { createChannels, isAnyChannelSilent, isChannelBlocked } from './channels';
import type { SystemNotifications } from './types';

const Data = z.object({ alertId: z.string(), jobId: z.string().optional(), kind: z.string().optional() });
const dataOf = ({ request }: Notifications.Notification) => Data.safeParse(request.content.data).data;

const isRemote = ({ request: { trigger } }: Notifications.Notification) =>
  trigger !== null && 'type' in trigger && trigger.type === 'push';

// A push to an open app goes through `onPush` like any other alert, and comes back as a local one.
// Android never asks this handler about a data message.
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
    const { granted, status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'undecided' : 'denied';
    // On Android, `granted` stays true when the app's notifications are switched off as a whole.
    if (status !== Notifications.PermissionStatus.GRANTED) return 'denied';
    return ios?.allowsSound === false || (await isAnyChannelSilent()) ? 'muted' : 'granted';
  },
  prepare: createChannels,
  async requestPermission() {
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
  isShowing: async (alertId) =>
    (await Notifications.getPresentedNotificationsAsync()).some(
      (shown) => dataOf(shown)?.alertId === alertId,
    ),
  async show({ title, body, data }) {
    const { id: channelId, sound } = channelOf(data.kind);
    if (await isChannelBlocked(channelId)) return false;
    await Notifications.scheduleNotificationAsync({
      // A push has the same identifier, from FCM's `tag` or APNs' collapse id, so a late one replaces this.
      identifier: data.alertId,
      content: { title, body, data, sound: sound === 'default' || sound, interruptionLevel: 'timeSensitive' },
      trigger: Platform.OS === 'android' ? { channelId } : null,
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

import { ALERT_CHANNELS } from '@taxi/domain/jobs/alert-sounds';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ChannelNames } from './types';

// Android sorts notifications into channels, and its user can quieten each one while the app stays "allowed".

const { AndroidImportance } = Notifications;
const LONG_BUZZ = [0, 700, 300, 700, 300, 700, 300, 700];

/** For a channel that exists, this changes only the name. */
export async function createChannels(names: ChannelNames) {
  if (Platform.OS !== 'android') return;
  const { newJobs, changes } = ALERT_CHANNELS;
  const importance = AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(changes.id, { name: names.changes, importance });
  await Notifications.setNotificationChannelAsync(newJobs.id, {
    name: names.newJobs,
    importance,
    sound: newJobs.sound,
    vibrationPattern: LONG_BUZZ,
  });
}

const channel = async (id: string) =>
  Platform.OS === 'android' ? Notifications.getNotificationChannelAsync(id) : null;

export const isChannelBlocked = async (id: string) =>
  (await channel(id))?.importance === AndroidImportance.NONE;

export async function isAnyChannelSilent() {
  const channels = await Promise.all(Object.values(ALERT_CHANNELS).map(({ id }) => channel(id)));
  return channels.some((one) => one && (one.importance < AndroidImportance.DEFAULT || one.sound === null));
}

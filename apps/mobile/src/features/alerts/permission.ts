import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import { notifications } from '@/platform/push';
import type { NotificationPermission } from '@/platform/push/types';
import { storage } from '@/platform/storage';

export const permission = createStore<{ status?: NotificationPermission }>(() => ({}));

export async function refreshPermission() {
  const status = await notifications.permission();
  if (status !== permission.getState().status) permission.setState({ status });
  return status;
}

export async function askPermission() {
  await notifications.requestPermission();
  await refreshPermission();
}

const ASKED_KEY = 'notifications-asked';

/** A phone asks by itself only once, since Android takes a second refusal as final. A browser needs a tap. */
export async function prepareNotifications() {
  await notifications.prepare(i18n.t('alerts:channels', { returnObjects: true }));
  const isUndecided = (await refreshPermission()) === 'undecided';
  if (Platform.OS === 'web' || !isUndecided || (await storage.getItem(ASKED_KEY))) return;
  await storage.setItem(ASKED_KEY, 'yes');
  await askPermission();
}

/** Undefined until the system has answered. */
export const useNotificationPermission = () => useStore(permission, ({ status }) => status);

import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import { notifications } from '@/platform/push';
import type { NotificationPermission } from '@/platform/push/types';

export const permission = createStore<{ status?: NotificationPermission }>(() => ({}));

export async function refreshPermission() {
  const status = await notifications.permission();
  if (status !== permission.getState().status) permission.setState({ status });
}

export async function askPermission() {
  await notifications.requestPermission(i18n.t('alerts:channel'));
  await refreshPermission();
}

/** Undefined until the system has answered. */
export const useNotificationPermission = () => useStore(permission, ({ status }) => status);

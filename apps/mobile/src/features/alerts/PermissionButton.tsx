import { useTranslation } from 'react-i18next';
import { notifications } from '@/platform/push';
import { Button } from '@/ui';
import { askPermission, useNotificationPermission } from './permission';

/** The way to turn notifications on, where the system leaves one. */
export function PermissionButton() {
  const { t } = useTranslation('alerts');
  const status = useNotificationPermission();
  if (status === 'undecided')
    return <Button variant="secondary" label={t('turnOn')} onPress={askPermission} />;
  if ((status !== 'denied' && status !== 'muted') || !notifications.openSettings) return null;
  return <Button variant="secondary" label={t('openSettings')} onPress={notifications.openSettings} />;
}

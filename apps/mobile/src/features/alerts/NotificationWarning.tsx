import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { catchUp, POLL_INTERVAL_MS } from '@/sync';
import { Banner } from '@/ui';
import { useNotificationPermission } from './permission';
import { PermissionButton } from './PermissionButton';

/** While notifications are off it says so, and has the screen that shows it poll. */
export function NotificationWarning({ bleeds }: { bleeds?: boolean }) {
  const { t } = useTranslation('alerts');
  const status = useNotificationPermission();
  const isOff = status !== undefined && status !== 'granted';

  useEffect(() => {
    if (!isOff) return;
    const timer = setInterval(catchUp, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOff]);

  return (
    isOff && (
      <Banner
        bleeds={bleeds}
        tone="warning"
        icon={BellOff}
        message={t(status === 'muted' ? 'help.muted' : 'warning')}
        action={<PermissionButton />}
      />
    )
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { catchUp, POLL_INTERVAL_MS, useMember } from '@/sync';
import { Banner, IconButton, Row } from '@/ui';
import { setPreferences, usePreferences } from '@/ui/theme/preferences';
import { useNotificationPermission } from './permission';
import { PermissionButton } from './PermissionButton';

/** While notifications are off it says so until it is put away, and has its screen poll either way. */
export function NotificationWarning({ bleeds }: { bleeds?: boolean }) {
  const { t } = useTranslation(['alerts', 'desk']);
  const status = useNotificationPermission();
  const isOff = status !== undefined && status !== 'granted';
  const warning = `${useMember().id} ${status ?? ''}`;
  const isHidden = usePreferences(({ hiddenWarning }) => hiddenWarning === warning);

  useEffect(() => {
    if (!isOff) return;
    const timer = setInterval(catchUp, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOff]);

  const hide = (
    <IconButton
      icon={X}
      label={t('desk:alerts.hideWarning')}
      onPress={() => setPreferences({ hiddenWarning: warning })}
    />
  );
  return (
    isOff &&
    !isHidden && (
      <Banner
        bleeds={bleeds}
        tone="warning"
        icon={BellOff}
        message={t(status === 'muted' ? 'help.muted' : 'warning')}
        action={
          <Row>
            <PermissionButton />
            {hide}
          </Row>
        }
      />
    )
  );
}

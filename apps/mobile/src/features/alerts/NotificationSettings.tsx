import { useTranslation } from 'react-i18next';
import { Badge, Row, Section, Text } from '@/ui';
import { useNotificationPermission } from './permission';
import { PermissionButton } from './PermissionButton';

export function NotificationSettings() {
  const { t } = useTranslation('alerts');
  const status = useNotificationPermission();
  return (
    <Section
      title={t('title')}
      action={
        status && <Badge tone={status === 'granted' ? 'success' : 'warning'} label={t(`status.${status}`)} />
      }
    >
      {status && <Text color="textMuted">{t(`help.${status}`)}</Text>}
      <Row>
        <PermissionButton />
      </Row>
    </Section>
  );
}

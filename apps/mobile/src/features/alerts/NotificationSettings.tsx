import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Row, Section, Text } from '@/ui';
import { useNotificationPermission } from './permission';
import { PermissionButton } from './PermissionButton';

export function NotificationSettings() {
  const { t } = useTranslation(['alerts', 'phoneCheck']);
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
      <ListRow title={t('phoneCheck:title')} subtitle={t('phoneCheck:hint')} href="/phone-check" />
    </Section>
  );
}

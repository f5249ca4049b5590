import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { Alert } from '@taxi/domain/jobs/alerts';
import { useOnline } from '@/sync';
import { Button, IconButton } from '@/ui';
import { useDealWith } from './open-alerts';

export function DealWithButton({ alerts, iconOnly }: { alerts: Alert[]; iconOnly?: boolean }) {
  const { t } = useTranslation('desk');
  const { mutate, isPending } = useDealWith();
  const button = {
    icon: Check,
    label: t('alerts.dealWith'),
    disabled: !useOnline(),
    onPress: () => mutate(alerts),
  };
  return iconOnly ? <IconButton {...button} /> : <Button {...button} loading={isPending} />;
}

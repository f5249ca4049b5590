import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/ui';

/** A driver reaches a job only from their own list or an alert, so one that is missing was taken from them. */
export function NoLongerYours() {
  const { t } = useTranslation('dispatch');
  return (
    <EmptyState
      icon={UserRoundX}
      title={t('notYours.title')}
      message={t('notYours.message')}
      action={<Button variant="primary" label={t('notYours.back')} href="/my-jobs" />}
    />
  );
}

import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { useQueuedActions } from '@/sync';
import { Column, EmptyState, Screen } from '@/ui';
import { UnsentAction } from './UnsentAction';

export function NotSentScreen() {
  const { t } = useTranslation('sync', { keyPrefix: 'notSent' });
  const actions = useQueuedActions();
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      back="/"
      layout={actions.length === 0 ? 'page' : 'form'}
    >
      {actions.length === 0 ? (
        <EmptyState icon={CheckCheck} title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <Column role="list" gap="lg">
          {actions.map((action) => (
            <UnsentAction key={action.id} action={action} />
          ))}
        </Column>
      )}
    </Screen>
  );
}

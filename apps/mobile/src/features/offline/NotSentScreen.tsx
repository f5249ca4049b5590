import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { useOutgoing, useQueuedActions, useUnsentForms } from '@/sync';
import { Column, EmptyState, Screen, Section } from '@/ui';
import { UnsentAction } from './UnsentAction';
import { UnsentAddition } from './UnsentAddition';
import { UnsentForm } from './UnsentForm';
import { HowToUpdate } from './Waiting';

const useIsAllSent = () => useQueuedActions().length + useUnsentForms().length + useOutgoing().length === 0;

export function NotSentScreen() {
  const { t } = useTranslation('sync', { keyPrefix: 'notSent' });
  const isAllSent = useIsAllSent();
  return (
    <Screen title={t('title')} subtitle={t('subtitle')} back="/" layout={isAllSent ? 'page' : 'form'}>
      <HowToUpdate />
      {isAllSent ? (
        <EmptyState icon={CheckCheck} title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <UnsentList />
      )}
    </Screen>
  );
}

/** For someone who is no longer a member, and so cannot open the screen. */
export function NotSentSection() {
  const { t } = useTranslation('sync', { keyPrefix: 'notSent' });
  if (useIsAllSent()) return null;
  return (
    <Section title={t('title')}>
      <UnsentList />
    </Section>
  );
}

function UnsentList() {
  const forms = useUnsentForms();
  const actions = useQueuedActions();
  const outgoing = useOutgoing();
  return (
    <Column role="list" gap="lg">
      {forms.map((form) => (
        <UnsentForm key={form.job.id} form={form} />
      ))}
      {actions.map((action) => (
        <UnsentAction key={action.id} action={action} />
      ))}
      {outgoing.map((item) => (
        <UnsentAddition key={item.id} item={item} />
      ))}
    </Column>
  );
}

import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryPart, Section, SwitchRow } from '@/ui';
import { useEscalation, useSaveEscalation } from '../queries';
import { ProviderOrder } from './ProviderOrder';

export function EscalationSettings() {
  const { t } = useTranslation(['partners', 'directory']);
  const escalation = useEscalation();
  const { mutate: save } = useSaveEscalation();
  const settings = escalation.data;

  return (
    <>
      <Section title={t('escalation.title')} description={t('escalation.description')}>
        <QueryPart query={escalation}>
          {({ providers, autoForward }) =>
            providers.length === 0 ? (
              <EmptyState
                icon={Route}
                title={t('escalation.emptyTitle')}
                message={t('escalation.emptyMessage')}
                action={<Button variant="primary" label={t('directory:empty.open')} href="/providers" />}
              />
            ) : (
              <SwitchRow
                title={t('escalation.autoForward')}
                subtitle={t('escalation.autoForwardHint')}
                value={autoForward}
                onChange={(isOn) => save({ providers, autoForward: isOn })}
              />
            )
          }
        </QueryPart>
      </Section>
      {settings && settings.providers.length > 0 && (
        <Section title={t('escalation.order')} description={t('escalation.orderHint')}>
          <ProviderOrder
            providers={settings.providers}
            onChange={(providers) => save({ ...settings, providers })}
          />
        </Section>
      )}
    </>
  );
}

import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryView, Section, SwitchRow } from '@/ui';
import { useEscalation, useSaveEscalation } from '../queries';
import { ProviderOrder } from './ProviderOrder';

export function EscalationSettings() {
  const { t } = useTranslation('partners');
  const escalation = useEscalation();
  const { mutate: save } = useSaveEscalation();

  return (
    <QueryView query={escalation}>
      {(settings) =>
        settings.providers.length === 0 ? (
          <EmptyState
            icon={Route}
            title={t('escalation.emptyTitle')}
            message={t('escalation.emptyMessage')}
            action={<Button variant="primary" label={t('escalation.linkProvider')} href="/team" />}
          />
        ) : (
          <>
            <Section title={t('escalation.title')} description={t('escalation.description')}>
              <SwitchRow
                title={t('escalation.autoForward')}
                subtitle={t('escalation.autoForwardHint')}
                value={settings.autoForward}
                onChange={(autoForward) => save({ ...settings, autoForward })}
              />
            </Section>
            <Section title={t('escalation.order')} description={t('escalation.orderHint')}>
              <ProviderOrder
                providers={settings.providers}
                onChange={(providers) => save({ ...settings, providers })}
              />
            </Section>
          </>
        )
      }
    </QueryView>
  );
}

import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { openLink } from '@/platform/links';
import { useMe, useServerAddress } from '@/sync';
import { Button, IconButton, Screen, TabStrip, useLayout } from '@/ui';
import { ApiKeys } from './api-keys/ApiKeys';
import { EscalationSettings } from './escalation/EscalationSettings';
import { Webhooks } from './webhooks/Webhooks';

const TABS = ['escalation', 'keys', 'webhooks'] as const;

export function IntegrationsScreen({ tab }: { tab?: string }) {
  const { t } = useTranslation('partners');
  const { address } = useServerAddress();
  const isCompany = useMe().organisation?.type === 'assistance';
  const ReferenceButton = useLayout().isWide ? Button : IconButton;
  const current = isCompany ? (TABS.find((name) => name === tab) ?? 'escalation') : 'webhooks';

  return (
    <Screen
      title={t('title')}
      actions={
        <ReferenceButton icon={BookOpen} label={t('reference')} onPress={() => openLink(`${address}/docs`)} />
      }
      toolbar={
        isCompany && (
          <TabStrip
            tabs={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={current}
            onChange={(value) => router.setParams({ tab: value })}
          />
        )
      }
    >
      {current === 'escalation' && <EscalationSettings />}
      {current === 'keys' && <ApiKeys />}
      {current === 'webhooks' && <Webhooks />}
    </Screen>
  );
}

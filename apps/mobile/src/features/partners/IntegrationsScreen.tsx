import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { openLink } from '@/platform/links';
import { useMe, useServerAddress } from '@/sync';
import { Button, Columns, IconButton, Screen, TabStrip, useLayout, useTabParam } from '@/ui';
import { ApiKeys } from './api-keys/ApiKeys';
import { EscalationSettings } from './escalation/EscalationSettings';
import { Webhooks } from './webhooks/Webhooks';

const SECTIONS = { escalation: EscalationSettings, keys: ApiKeys, webhooks: Webhooks };
const TABS = Object.keys(SECTIONS) as (keyof typeof SECTIONS)[];

/** At a desk everything shows at once. Elsewhere each part is a tab. */
export function IntegrationsScreen() {
  const { t } = useTranslation('partners');
  const { address } = useServerAddress();
  const isCompany = useMe().organisation?.type === 'assistance';
  const { isWide, isDesk } = useLayout();
  const showsAll = isCompany && isDesk;
  const ReferenceButton = isWide ? Button : IconButton;
  const [tab, showTab] = useTabParam('tab', TABS, 'escalation');
  const CurrentSection = SECTIONS[isCompany ? tab : 'webhooks'];

  return (
    <Screen
      layout="page"
      title={t('title')}
      actions={
        <ReferenceButton icon={BookOpen} label={t('reference')} onPress={() => openLink(`${address}/docs`)} />
      }
      toolbar={
        isCompany &&
        !showsAll && (
          <TabStrip
            tabs={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={showTab}
          />
        )
      }
    >
      {showsAll ? (
        <Columns
          first={<EscalationSettings />}
          second={
            <>
              <ApiKeys />
              <Webhooks />
            </>
          }
        />
      ) : (
        <CurrentSection />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { useMember } from '@/sync';
import { Columns, Screen, TabStrip, useLayout, useTabParam } from '@/ui';
import { CompanySection } from './CompanySection';
import { LinksSection } from './LinksSection';
import { MembersSection } from './MembersSection';
import { VehiclesSection } from './VehiclesSection';

const SECTIONS = {
  members: MembersSection,
  vehicles: VehiclesSection,
  links: LinksSection,
  company: CompanySection,
};
const PARTS = Object.keys(SECTIONS) as (keyof typeof SECTIONS)[];

/** At a desk everything shows at once, in two columns. Elsewhere each part is a tab. */
export function TeamScreen() {
  const { t } = useTranslation('team');
  const { isDesk } = useLayout();
  const isProvider = useMember().role !== 'operator';
  const parts = PARTS.filter((part) => isProvider || part !== 'vehicles');
  const [current, showPart] = useTabParam('tab', parts, 'members');
  const title = t(isProvider ? 'providerTitle' : 'assistanceTitle');

  if (isDesk) {
    return (
      <Screen title={title} layout="page">
        <Columns
          first={
            <>
              <MembersSection />
              <CompanySection />
            </>
          }
          second={
            <>
              {isProvider && <VehiclesSection />}
              <LinksSection />
            </>
          }
        />
      </Screen>
    );
  }

  const CurrentSection = SECTIONS[current];
  return (
    <Screen
      title={title}
      toolbar={
        <TabStrip
          tabs={parts.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={current}
          onChange={showPart}
        />
      }
    >
      <CurrentSection />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { navigationApps } from '@/platform/links';
import { useMember } from '@/sync';
import { ChipGroup, Column, Field, Section, SwitchRow } from '@/ui';
import { DutySwitch } from './DutySwitch';
import { LocationBanner } from './LocationBanner';
import { useDriverPreferences } from './preferences';
import { SendPositionButton } from './SendPositionButton';

/** The driver's part of Settings. Nothing for someone who does not drive. */
export function DriverSettings() {
  const { t } = useTranslation('driver');
  const member = useMember();
  const { navigationApp, sharingMemberId } = useDriverPreferences();
  if (!member.drives) return null;

  return (
    <Section title={t('settings.title')} description={t('location.rule')}>
      <Column>
        <DutySwitch />
        <SwitchRow
          title={t('location.shareBetweenJobs')}
          subtitle={t('location.shareBetweenJobsHint')}
          value={sharingMemberId === member.id}
          onChange={(shares) => useDriverPreferences.setState({ sharingMemberId: shares ? member.id : null })}
        />
      </Column>
      <LocationBanner />
      {member.onDuty && (
        <Column align="flex-start">
          <SendPositionButton />
        </Column>
      )}
      <Field label={t('contact.navigateWith')}>
        <ChipGroup
          layout="grid"
          label={t('contact.navigateWith')}
          options={[
            { value: null, label: t('contact.askEachTime') },
            ...navigationApps.map((app) => ({ value: app, label: t(`contact.app.${app}`) })),
          ]}
          value={navigationApp}
          onChange={(app) => useDriverPreferences.setState({ navigationApp: app })}
        />
      </Field>
    </Section>
  );
}

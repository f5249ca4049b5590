import { useTranslation } from 'react-i18next';
import { DataCredits, SavedPlacesSection } from '@/features/addresses';
import { NotificationSettings } from '@/features/alerts';
import { OwnProfileSection } from '@/features/directory';
import { DriverSettings } from '@/features/driver';
import { OnCallSection } from '@/features/team';
import { useMember } from '@/sync';
import { Columns, Screen } from '@/ui';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';
import { ProfileSection } from './ProfileSection';
import { SessionsSection } from './SessionsSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const isDispatcher = useMember().role === 'dispatcher';
  const everyday = (
    <>
      <DriverSettings />
      <OwnProfileSection />
      <ProfileSection />
      {isDispatcher && <OnCallSection />}
      <DisplaySection />
      <NotificationSettings />
    </>
  );
  const occasional = (
    <>
      <SavedPlacesSection />
      <SessionsSection />
      <DataSection />
      <DataCredits />
    </>
  );
  return (
    <Screen title={t('title')} layout="page">
      <Columns first={everyday} second={occasional} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { DataCredits, SavedPlacesSection } from '@/features/addresses';
import { NotificationSettings } from '@/features/alerts';
import { DriverSettings } from '@/features/driver';
import { Columns, Screen } from '@/ui';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';
import { ProfileSection } from './ProfileSection';
import { SessionsSection } from './SessionsSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const everyday = (
    <>
      <DriverSettings />
      <ProfileSection />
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

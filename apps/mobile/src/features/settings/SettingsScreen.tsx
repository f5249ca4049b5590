import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { DataCredits } from '@/features/addresses';
import { NotificationSettings } from '@/features/alerts';
import { DriverSettings } from '@/features/driver';
import { useMember } from '@/sync';
import { Columns, Screen } from '@/ui';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';
import { ProfileSection } from './ProfileSection';
import { SessionsSection } from './SessionsSection';

interface Props {
  /** Handed in, since a driver does not download them. */
  office: Record<'OwnProfile' | 'OnCall' | 'SavedPlaces', ComponentType>;
}

export function SettingsScreen({ office }: Props) {
  const { t } = useTranslation('settings');
  const isDispatcher = useMember().role === 'dispatcher';
  const everyday = (
    <>
      <DriverSettings />
      <office.OwnProfile />
      <ProfileSection />
      {isDispatcher && <office.OnCall />}
      <DisplaySection />
      <NotificationSettings />
    </>
  );
  const occasional = (
    <>
      <office.SavedPlaces />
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

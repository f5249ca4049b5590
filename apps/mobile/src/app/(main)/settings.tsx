import { downloaded } from '@/shell/downloads';

const SettingsScreen = downloaded('member', 'SettingsScreen');
const OFFICE_SECTIONS = {
  OwnProfile: downloaded('office', 'OwnProfileSection'),
  OnCall: downloaded('office', 'OnCallSection'),
  SavedPlaces: downloaded('office', 'SavedPlacesSection'),
};

export default function SettingsRoute() {
  return <SettingsScreen office={OFFICE_SECTIONS} />;
}

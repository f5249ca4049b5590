import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/sync';
import { Banner } from '@/ui';

/** Says why Accept and Assign are disabled, for as long as they are. */
export function NeedsConnection() {
  const { t } = useTranslation('sync');
  return useOnline() ? null : <Banner bleeds tone="neutral" icon={WifiOff} message={t('needsConnection')} />;
}

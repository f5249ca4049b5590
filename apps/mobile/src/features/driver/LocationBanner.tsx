import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { locator } from '@/platform/location';
import { Banner, Button } from '@/ui';
import { askForLocation, useLocationAccess } from './tracking/access';

/** Says what is lost without the position. Nothing while the device gives it. */
export function LocationBanner({ isBrief }: { isBrief?: boolean }) {
  const { t } = useTranslation('driver');
  const access = useLocationAccess();
  if (access === null || access === 'granted') return null;

  const title = t(`location.${access}.title`);
  const message = t(`location.${access}.message`);
  if (access === 'undecided') {
    const allow = <Button label={t('location.allow')} onPress={() => void askForLocation()} />;
    return <Banner title={title} message={message} action={allow} />;
  }

  const { openSettings } = locator;
  const inFull = { title, message: openSettings ? message : `${message} ${t('location.browserHelp')}` };
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      {...(isBrief ? { message: t(`location.${access}.brief`) } : inFull)}
      action={
        openSettings && <Button label={t('location.openSettings')} onPress={() => void openSettings()} />
      }
    />
  );
}

import { Linking, Platform } from 'react-native';
import { loadPhoneRules } from './phone-rules';

export type NavigationApp = 'google' | 'waze' | 'apple';

// Web addresses open the app where it is installed and its site where it is not, with no permission needed.
const DIRECTIONS: Record<NavigationApp, (point: string) => string> = {
  google: (point) =>
    `https://www.google.com/maps/dir/?api=1&destination=${point}&travelmode=driving&dir_action=navigate`,
  waze: (point) => `https://waze.com/ul?ll=${point}&navigate=yes`,
  apple: (point) => `https://maps.apple.com/?daddr=${point}&dirflg=d`,
};

export const navigationApps: NavigationApp[] =
  Platform.OS === 'android' ? ['google', 'waze'] : ['google', 'waze', 'apple'];

/** Answers whether the device has something that opens the address. */
export const openLink = (url: string): Promise<boolean> =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

export const callPhone = (phone: string): Promise<boolean> =>
  loadPhoneRules().then(
    ({ numberToDial }) => openLink(`tel:${numberToDial(phone)}`),
    () => false,
  );

export const navigateWith = (app: NavigationApp, { lat, lng }: { lat: number; lng: number }) =>
  openLink(DIRECTIONS[app](encodeURIComponent(`${lat.toFixed(6)},${lng.toFixed(6)}`)));

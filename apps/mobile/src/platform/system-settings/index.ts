import { Linking, Platform } from 'react-native';

const ANDROID_PAGES = {
  location: 'LOCATION_SOURCE_SETTINGS',
  batterySaver: 'BATTERY_SAVER_SETTINGS',
  clock: 'DATE_SETTINGS',
  network: 'WIRELESS_SETTINGS',
  sound: 'SOUND_SETTINGS',
};

export type SettingsPage = keyof typeof ANDROID_PAGES | 'app';

/** iOS lets an app open only its own page, and some Android makers leave pages out. Browsers open none. */
export const openSystemSettings: ((page: SettingsPage) => Promise<void>) | undefined = (page) =>
  Platform.OS === 'android' && page !== 'app'
    ? Linking.sendIntent(`android.settings.${ANDROID_PAGES[page]}`).catch(() => Linking.openSettings())
    : Linking.openSettings();

import { directionsUrl, type NavigationApp } from '@taxi/client/directions';
import type { Point } from '@taxi/domain/common/geo';
import { Linking, Platform } from 'react-native';
import { loadPhoneRules } from './phone-rules';

export type { NavigationApp };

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

export const navigateWith = (app: NavigationApp, place: Point) => openLink(directionsUrl(app, place));

import type { Point } from '@taxi/domain/common/geo';

export type NavigationApp = 'google' | 'waze' | 'apple';

// Web addresses open the app where it is installed and its site where it is not, with no permission needed.
const DIRECTIONS: Record<NavigationApp, (point: string) => string> = {
  google: (point) =>
    `https://www.google.com/maps/dir/?api=1&destination=${point}&travelmode=driving&dir_action=navigate`,
  waze: (point) => `https://waze.com/ul?ll=${point}&navigate=yes`,
  apple: (point) => `https://maps.apple.com/?daddr=${point}&dirflg=d`,
};

export const directionsUrl = (app: NavigationApp, { lat, lng }: Point): string =>
  DIRECTIONS[app](encodeURIComponent(`${lat.toFixed(6)},${lng.toFixed(6)}`));

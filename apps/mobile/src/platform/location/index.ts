import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { openSystemSettings } from '../system-settings';
import { fixInTime, toFix } from './fix';
import type { LocationAccess, Locator } from './types';

const TASK = 'driver-position';
const FRESH_FIX_MS = 30_000;
const DENSE_INTERVAL_MS = 2_000;
const SPARSE_INTERVAL_MS = 10_000;
// Android's "Location Accuracy" dialog would come back with each fix, however often it was declined.
const ONE_FIX = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

// The screen and the background task both stop tracking, and stopping it twice is an error.
const switching = new Mutex();

async function accessFrom(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undecided';
  if (!permission.granted || !(await Location.hasServicesEnabledAsync())) return 'denied';
  const isApproximate = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

export const locator: Locator = {
  access: () => Location.getForegroundPermissionsAsync().then(accessFrom),

  // Updates that start in the foreground go on behind other apps, so "while using" is all we ask for.
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(accessFrom),

  currentFix: async () =>
    (await fixInTime(Location.getCurrentPositionAsync(ONE_FIX))) ??
    fixInTime(Location.getLastKnownPositionAsync({ maxAge: FRESH_FIX_MS })),

  deliverFixesTo(receiver) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
      if (!error) await receiver(data.locations.map(toFix));
    });
  },

  startTracking: ({ dense, notice }) =>
    switching
      .runExclusive(() =>
        Location.startLocationUpdatesAsync(TASK, {
          accuracy: dense ? Location.Accuracy.BestForNavigation : Location.Accuracy.High,
          timeInterval: dense ? DENSE_INTERVAL_MS : SPARSE_INTERVAL_MS,
          // Either default would silence a taxi that is standing still.
          distanceInterval: 0,
          pausesUpdatesAutomatically: false,
          activityType: Location.ActivityType.AutomotiveNavigation,
          showsBackgroundLocationIndicator: true,
          foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
        }),
      )
      // Android refuses if the app has just left the screen. Each return to it tries again.
      .catch(() => undefined),

  stopTracking: () =>
    switching.runExclusive(async () => {
      // Unlike `hasStartedLocationUpdatesAsync`, this needs no location permission.
      if (await TaskManager.isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
    }),

  openSettings: async () =>
    openSystemSettings?.((await Location.hasServicesEnabledAsync()) ? 'app' : 'location'),
};

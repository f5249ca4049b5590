import type { Point } from '@taxi/domain/common/geo';
import type { LocationObject, LocationOptions, LocationTaskOptions } from 'expo-location';
import { Platform } from 'react-native';
import { registeredTasks, runRegisteredTasks } from './tasks';

type Answer = 'granted' | 'denied';

const untouched = () => ({
  permission: 'granted' as Answer | 'undetermined',
  /** What the user answers when asked. */
  answer: 'granted' as Answer,
  /** How often the system has put a question of its own on the screen. */
  dialogs: 0,
  /** With none, a request for the position never returns. */
  position: null as Point | null,
});

export const gps = untouched();
export const resetGps = () => Object.assign(gps, untouched());
export const isTracking = () => registeredTasks.size > 0;

const located = ({ lat, lng }: Point, timestamp: number): LocationObject => ({
  coords: {
    latitude: lat,
    longitude: lng,
    accuracy: 5,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  },
  timestamp,
});

/** The system hands fixes to the background task, if one is running. */
export const deliverFixes = (fixes: (Point & { time: number })[]) =>
  runRegisteredTasks({ locations: fixes.map((fix) => located(fix, fix.time)) });

export const PermissionStatus = { UNDETERMINED: 'undetermined' };
export const Accuracy = { High: 4, BestForNavigation: 6 };
export const ActivityType = { AutomotiveNavigation: 2 };

export const hasServicesEnabledAsync = async () => true;

export const getForegroundPermissionsAsync = async () => ({
  status: gps.permission,
  granted: gps.permission === 'granted',
  canAskAgain: gps.permission === 'undetermined',
});

export async function requestForegroundPermissionsAsync() {
  if (gps.permission !== 'granted') gps.dialogs += 1;
  if (gps.permission === 'undetermined') gps.permission = gps.answer;
  return getForegroundPermissionsAsync();
}

function requirePermission() {
  if (gps.permission !== 'granted') throw new Error('Location permission is required to do this operation');
}

export async function getCurrentPositionAsync(options: LocationOptions): Promise<LocationObject> {
  requirePermission();
  // This phone has Google's Location Accuracy turned off.
  if (Platform.OS === 'android' && options.mayShowUserSettingsDialog !== false) gps.dialogs += 1;
  return gps.position ? located(gps.position, Date.now()) : new Promise(() => {});
}

export async function getLastKnownPositionAsync() {
  requirePermission();
  return null;
}

export async function startLocationUpdatesAsync(name: string, options: LocationTaskOptions) {
  requirePermission();
  if (Platform.OS === 'android' && !options.foregroundService) {
    throw new Error('Not authorized to use background location services');
  }
  registeredTasks.set(name, options);
}

export async function stopLocationUpdatesAsync(name: string) {
  if (!registeredTasks.delete(name)) throw new Error(`Task '${name}' not found`);
}

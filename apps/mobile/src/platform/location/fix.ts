import type { Fix } from './types';

const FIX_TIMEOUT_MS = 8_000;
/** What a fix of unknown accuracy counts as: enough for a marker, not for measuring. */
const UNKNOWN_ACCURACY_M = 500;

interface DevicePosition {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export const toFix = ({ coords, timestamp }: DevicePosition): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
  deviceTime: timestamp,
});

/** A request for a position can fail or never return; both become null. */
export function fixInTime(request: Promise<DevicePosition | null>): Promise<Fix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    request
      .then(
        (position) => resolve(position && toFix(position)),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timer));
  });
}

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** Milliseconds since the epoch, by the device's own clock. */
  deviceTime: number;
}

/** `approximate` is a granted permission whose fixes can be kilometres off. */
export type LocationAccess = 'granted' | 'approximate' | 'denied' | 'undecided';

export interface TrackingOptions {
  /** A fix every second or two, to measure a ride. Otherwise just enough for pings. */
  dense: boolean;
  /** What Android's notification says while the position is followed. */
  notice: { title: string; body: string };
}

export interface Locator {
  access: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** One fresh fix, or null when the device gives none in time. */
  currentFix: () => Promise<Fix | null>;
  /** Names the one receiver of fixes. Call it at module scope: a phone can deliver them with no screen. */
  deliverFixesTo: (receiver: (fixes: Fix[]) => Promise<void>) => void;
  /** Starts following the position, or applies new options. */
  startTracking: (options: TrackingOptions) => Promise<void>;
  stopTracking: () => Promise<void>;
  /** Opens the place where a refusal is undone. Browsers let no page do that. */
  openSettings?: () => Promise<void>;
}

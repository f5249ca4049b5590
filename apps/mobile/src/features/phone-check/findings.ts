import { askPermission } from '@/features/alerts';
import { askForLocation, startBackgroundTrial } from '@/features/driver';
import { locator } from '@/platform/location';
import { openSystemSettings, type SettingsPage } from '@/platform/system-settings';
import { playJobSound } from './probes';
import type { Finding } from './types';

export interface Remedy {
  label: 'openSettings' | 'turnOn' | 'continue' | 'start' | 'play';
  run: () => unknown;
}

const settings = (page: SettingsPage): Remedy | undefined =>
  openSystemSettings && { label: 'openSettings', run: () => openSystemSettings?.(page) };
const locationSettings: Remedy | undefined = locator.openSettings && {
  label: 'openSettings',
  run: locator.openSettings,
};

/** `open` waits for the person. A failure with no remedy here says what to do, and can be tried again. */
export const FINDINGS: Record<Finding, { verdict: 'passed' | 'failed' | 'open'; remedy?: Remedy }> = {
  push_arrived: { verdict: 'passed' },
  push_undecided: { verdict: 'failed', remedy: { label: 'turnOn', run: askPermission } },
  push_denied: { verdict: 'failed', remedy: settings('app') },
  push_unavailable: { verdict: 'failed' },
  push_no_device: { verdict: 'failed' },
  push_not_set_up: { verdict: 'failed' },
  push_refused: { verdict: 'failed' },
  push_busy: { verdict: 'failed' },
  push_lost: { verdict: 'failed', remedy: settings('app') },

  sound_heard: { verdict: 'passed' },
  sound_untried: { verdict: 'open', remedy: { label: 'play', run: playJobSound } },
  sound_played: { verdict: 'open' },
  sound_unheard: { verdict: 'failed', remedy: settings('sound') },
  sound_muted: { verdict: 'failed', remedy: settings('app') },
  sound_needs_notifications: { verdict: 'open' },

  location_precise: { verdict: 'passed' },
  location_undecided: { verdict: 'failed', remedy: { label: 'continue', run: askForLocation } },
  location_denied: { verdict: 'failed', remedy: locationSettings },
  location_approximate: { verdict: 'failed', remedy: locationSettings },
  location_weak: { verdict: 'failed', remedy: settings('location') },

  background_passed: { verdict: 'passed' },
  background_untried: { verdict: 'open', remedy: { label: 'start', run: startBackgroundTrial } },
  background_running: { verdict: 'open' },
  background_failed: { verdict: 'failed', remedy: settings('app') },
  background_needs_location: { verdict: 'open' },
  background_browser: { verdict: 'failed' },

  battery_off: { verdict: 'passed' },
  battery_saver: { verdict: 'failed', remedy: settings('batterySaver') },
  battery_restricted: { verdict: 'failed', remedy: settings('app') },

  clock_right: { verdict: 'passed' },
  clock_wrong: { verdict: 'failed', remedy: settings('clock') },

  connection_live: { verdict: 'passed' },
  connection_polling: { verdict: 'failed', remedy: settings('network') },
  connection_none: { verdict: 'failed', remedy: settings('network') },

  unfinished: { verdict: 'failed' },
};

import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/i18n';
import { storage } from '@/platform/storage';
import type { Scheme } from './tokens';

interface Preferences {
  theme: Scheme | 'system';
  /** Null follows the device. Once signed in, the account's language takes over. */
  language: Language | null;
  /** Single-key shortcuts get in the way of speech input, so WCAG asks that they can be turned off. */
  shortcutsEnabled: boolean;
  /** At a desk, jobs are listed as a table and not as cards. */
  prefersTable: boolean;
  /** Who put the warning about notifications away, and what it said. */
  hiddenWarning: string | null;
}

/** What this device remembers for whoever uses it. */
export const usePreferences = create(
  persist(
    (): Preferences => ({
      theme: 'system',
      language: null,
      shortcutsEnabled: true,
      prefersTable: false,
      hiddenWarning: null,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
    },
  ),
);

export const setPreferences = (change: Partial<Preferences>) => void usePreferences.setState(change);

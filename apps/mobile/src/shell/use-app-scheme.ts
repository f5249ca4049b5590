import { useLayoutEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { usePreferences } from '@/ui/theme/preferences';
import type { Scheme } from '@/ui/theme/tokens';

/** Light or dark: as chosen in Settings, or else as the device is. */
export function useAppScheme(): Scheme {
  const chosen = usePreferences((preferences) => preferences.theme);
  const ofDevice = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? ofDevice : chosen;

  useLayoutEffect(() => {
    // The browser draws scroll bars and date pickers to match.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
  }, [scheme]);

  return scheme;
}

import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import '@/i18n';
import { ThemeProvider } from '@/ui';
import { fontFiles } from '@/ui/font-files';
import { GestureRoot } from '@/ui/GestureRoot';
import { PageToasts } from '@/ui/toast/toaster';

export function AppProviders({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureRoot style={{ flex: 1 }}>
      <ThemeProvider scheme={scheme}>
        {children}
        <PageToasts />
      </ThemeProvider>
    </GestureRoot>
  );
}

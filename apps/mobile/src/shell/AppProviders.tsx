import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import '@/i18n';
import { ThemeProvider } from '@/ui';
import { fontFiles } from '@/ui/font-files';
import { ToastOutlet } from '@/ui/toast';

export function AppProviders({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider scheme={scheme}>
        {children}
        <ToastOutlet />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

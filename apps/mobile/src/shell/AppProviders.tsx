import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SyncProvider } from '@/sync/SyncProvider';
import { useSession } from '@/sync/session/hooks';
import { ThemeProvider } from '@/ui/theme/theme';
import { fontFiles } from '@/ui/theme/font-files';
import { GestureRoot } from '@/ui/layout/GestureRoot';
import { PageToasts } from '@/ui/feedback/toaster';
import { OverlayHost } from '@/ui/sheet/Overlay';
import { livery } from '@/ui/theme/tokens';
import { useAppLanguage } from './use-app-language';
import { useAppScheme } from './use-app-scheme';
import { useDeviceTimeZone } from './use-device-time-zone';

export function AppProviders({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const { status } = useSession();
  const scheme = useAppScheme();
  useAppLanguage();
  useDeviceTimeZone();

  const isReady = (fontsLoaded || fontError !== null) && status !== 'loading';
  return (
    <SyncProvider>
      {isReady && (
        <GestureRoot style={{ flex: 1, backgroundColor: livery.frame }}>
          <StatusBar style="light" />
          {/* In a browser, the router's own provider says that there is no notch. */}
          <SafeAreaProvider>
            <ThemeProvider scheme={scheme}>
              <OverlayHost>{children}</OverlayHost>
              <PageToasts />
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureRoot>
      )}
    </SyncProvider>
  );
}

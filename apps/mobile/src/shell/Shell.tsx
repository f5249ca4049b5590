import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertsRuntime } from '@/features/alerts';
import { CancelledNotices, DriverRuntime } from '@/features/driver';
import { PhotoRecovery } from '@/features/photos';
import { DRIVER_SHEETS, JobSheets } from '@/features/job/sheets/JobSheets';
import { OfflineBar } from '@/features/offline';
import { loadPhoneRules } from '@/platform/phone-rules';
import { useMember } from '@/sync';
import { makeStyles, ThemeProvider, useLayout } from '@/ui';
import { isDetail } from './screen-access';
import { ScreenStack } from './ScreenStack';
import { Shortcuts } from './Shortcuts';
import { SideRail } from './SideRail';
import { TabBar } from './TabBar';

/** The black frame around every signed-in screen. */
export function Shell({ forOffice }: { forOffice: ReactNode }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { role, drives } = useMember();
  const path = usePathname();
  const [showsShortcuts, setShowsShortcuts] = useState(false);
  // Fetched ahead, so that Call works in a tunnel.
  useEffect(() => void loadPhoneRules().catch(console.warn), []);
  const safeArea = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };

  return (
    <View style={[styles.frame, isWide && styles.wideFrame, safeArea]}>
      {isWide && (
        <ThemeProvider scheme="dark">
          <SideRail onShowShortcuts={() => setShowsShortcuts(true)} />
        </ThemeProvider>
      )}
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
        <OfflineBar />
        {drives && <CancelledNotices />}
        <ScreenStack />
      </KeyboardAvoidingView>
      {!isWide && !isDetail(path) && <TabBar />}
      <AlertsRuntime />
      <DriverRuntime />
      <PhotoRecovery />
      {role === 'driver' ? <JobSheets sheets={DRIVER_SHEETS} /> : forOffice}
      <Shortcuts isListOpen={showsShortcuts} setListOpen={setShowsShortcuts} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1 },
  wideFrame: { flexDirection: 'row' },
  page: { flex: 1, backgroundColor: colors.surface },
}));

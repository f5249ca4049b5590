import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOfflineAddresses } from '@/features/addresses';
import { AlertsRuntime } from '@/features/alerts';
import { DeskRuntime, StartAtAttention } from '@/features/desk';
import { CancelledNotices, DriverRuntime } from '@/features/driver';
import { PhotoRecovery } from '@/features/photos';
import { IncomingBell } from '@/features/inbox/IncomingBell';
import { JobSheets } from '@/features/job/sheets/JobSheets';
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
export function Shell() {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { role, drives } = useMember();
  const path = usePathname();
  const [showsShortcuts, setShowsShortcuts] = useState(false);
  useOfflineAddresses();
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
      {role !== 'driver' && (
        <>
          <DeskRuntime />
          <StartAtAttention />
        </>
      )}
      <JobSheets />
      {role === 'dispatcher' && <IncomingBell />}
      <Shortcuts isListOpen={showsShortcuts} setListOpen={setShowsShortcuts} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1 },
  wideFrame: { flexDirection: 'row' },
  page: { flex: 1, backgroundColor: colors.surface },
}));

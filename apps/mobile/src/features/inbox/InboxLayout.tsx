import { router, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { firstForNow, urgencyOf } from '@taxi/domain/jobs/attention';
import type { Stage } from '@taxi/domain/jobs/status';
import { NotificationWarning, SilenceNotice } from '@/features/alerts';
import { LayoutSwitch } from '@/features/desk';
import { ClosedNotice } from '@/features/directory';
import { JobWorkspace } from '@/features/job';
import { useInstant } from '@/parts/use-instant';
import { NeedsConnection } from '@/features/offline';
import { useUnreachableReady } from '@/parts/use-unreachable';
import { useJobs } from '@/sync';
import { Button, IconButton, Screen, TabStrip, useLayout, useShortcut, useTheme } from '@/ui';
import { OpenClaims } from './OpenClaims';
import { PrintDaySheet } from './PrintDaySheet';

const STAGES: Stage[] = ['incoming', 'active', 'done'];

export function InboxLayout() {
  const { t } = useTranslation('inbox');
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const [isPrinting, setPrinting] = useState(false);
  useUnreachableReady();
  const HeaderButton = isWide ? Button : IconButton;
  return (
    <Screen
      layout="fill"
      title={t('title')}
      actions={
        <>
          <SilenceNotice />
          <LayoutSwitch to="table" />
          <HeaderButton icon={Printer} label={t('printDay.title')} onPress={() => setPrinting(true)} />
          <HeaderButton
            icon={PhoneIncoming}
            label={t('phoneIn')}
            href="/requests/new"
            {...(isWide && { keyHint: 'N' })}
          />
        </>
      }
    >
      <NotificationWarning bleeds />
      <ClosedNotice />
      <NeedsConnection />
      <OpenClaims />
      <StageWorkspace>
        <Tabs
          tabBar={({ state }) => <StageTabs stage={STAGES[state.index] ?? 'incoming'} />}
          screenOptions={{
            headerShown: false,
            tabBarPosition: 'top',
            sceneStyle: { backgroundColor: colors.surface },
          }}
        >
          {STAGES.map((stage) => (
            <Tabs.Screen key={stage} name={stage} />
          ))}
        </Tabs>
      </StageWorkspace>
      {isPrinting && <PrintDaySheet onClose={() => setPrinting(false)} />}
    </Screen>
  );
}

/** A component of its own, so that a change in a job does not redraw the tabs inside it. */
function StageWorkspace({ children }: { children: ReactNode }) {
  const path = usePathname();
  const view = STAGES.find((stage) => path.endsWith(stage)) ?? 'incoming';
  return <JobWorkspace jobs={useJobs({ view })}>{children}</JobWorkspace>;
}

function StageTabs({ stage }: { stage: Stage }) {
  const { t } = useTranslation('inbox');
  const { isDesk } = useLayout();
  const now = useInstant();
  const jobs = {
    incoming: useJobs({ view: 'incoming' }).data,
    active: useJobs({ view: 'active' }).data,
    done: useJobs({ view: 'done' }).data,
  };

  // Naming the first job at once keeps the pane and its map from closing between tabs.
  const show = (next: Stage) =>
    router.navigate({
      pathname: `/inbox/${next}`,
      params: { job: isDesk ? firstForNow(jobs[next], now)?.id : undefined },
    });
  useShortcut('1', t('tab.incoming'), () => show('incoming'));
  useShortcut('2', t('tab.active'), () => show('active'));
  useShortcut('3', t('tab.done'), () => show('done'));

  const needsAttention = jobs.active?.some((job) => urgencyOf(job, now));
  return (
    <TabStrip
      value={stage}
      onChange={show}
      tabs={[
        { value: 'incoming', label: t('tab.incoming'), count: jobs.incoming?.length, countTone: 'accent' },
        {
          value: 'active',
          label: t('tab.active'),
          count: jobs.active?.length,
          countTone: needsAttention ? 'danger' : 'neutral',
        },
        { value: 'done', label: t('tab.done') },
      ]}
    />
  );
}

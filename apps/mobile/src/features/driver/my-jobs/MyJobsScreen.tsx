import FileText from 'lucide-react-native/icons/file-text';
import { memo, useEffect, useRef, useState, type ComponentRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { pickupTimeZone } from '@taxi/domain/common/zones';
import { useFormatIn } from '@/i18n/use-format';
import { useInstant } from '@/parts/use-instant';
import { Button, IconButton, makeStyles, Screen, Text, useLayout } from '@/ui';
import { BesideJobMap, MapOnTablet } from '../job-maps';
import { NextStepButton } from '../NextStepButton';
import { ReportSeen } from '../ReportSeen';
import { useMyJobs } from '../use-my-jobs';
import { Bookings } from './Bookings';
import { HeldJobsContext, useHeldJobs } from './held-jobs';
import { jobInHand } from './job-in-hand';
import { JobsToDo } from './JobsToDo';
import { RecentlyCompleted } from './RecentlyCompleted';

type Scroller = ComponentRef<typeof ScrollView>;

export function MyJobsScreen() {
  const query = useMyJobs();
  const jobs = query.data ?? [];
  const [chosenId, choose] = useState<string>();
  const inHand = jobInHand(jobs, chosenId);

  // Each step changes what matters most, and that is at the top.
  const scroller = useRef<Scroller>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0 }), [inHand?.id, inHand?.status, inHand?.noShowAt]);

  return (
    <HeldJobsContext value={{ query, inHand, choose }}>
      <Frame inHandId={inHand?.id} count={jobs.length} scroller={scroller} />
      <ReportSeen jobs={jobs} />
    </HeldJobsContext>
  );
}

type FrameProps = { inHandId: string | undefined; count: number; scroller: Ref<Scroller> };

const Frame = memo(function Frame({ inHandId, count, scroller }: FrameProps) {
  const { t } = useTranslation('driver');
  const styles = useStyles();
  const HeaderButton = useLayout().isWide ? Button : IconButton;
  const hasJob = inHandId !== undefined;
  return (
    <BesideJobMap jobId={inHandId}>
      <Screen
        layout="fill"
        title={t('title')}
        subtitle={count > 1 ? t('jobCount', { count }) : undefined}
        actions={hasJob && <HeaderButton icon={FileText} label={t('details')} href={`/jobs/${inHandId}`} />}
        footer={hasJob && <NextStep isOneOfSeveral={count > 1} />}
      >
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <JobsToDo />
          {hasJob && <MapOnTablet jobId={inHandId} />}
          <Bookings />
          <RecentlyCompleted />
        </ScrollView>
      </Screen>
    </BesideJobMap>
  );
});

function NextStep({ isOneOfSeveral }: { isOneOfSeveral: boolean }) {
  const { inHand } = useHeldJobs();
  const { zonedTime } = useFormatIn(inHand && pickupTimeZone(inHand), useInstant());
  if (!inHand) return null;
  return (
    <>
      {isOneOfSeveral && (
        <Text variant="smallStrong" align="center" numberOfLines={1}>
          {zonedTime(inHand.scheduledAt)} · {inHand.clientName}
        </Text>
      )}
      <NextStepButton job={inHand} />
    </>
  );
}

const useStyles = makeStyles(({ gutter, size, space }) => ({
  content: { flexGrow: 1, gap: space.xl, padding: gutter, maxWidth: size === 'desk' ? 720 : undefined },
}));

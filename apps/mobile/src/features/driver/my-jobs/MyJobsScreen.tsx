import type { Job } from '@taxi/domain/jobs/model';
import { isRide } from '@taxi/domain/jobs/status';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationWarning } from '@/features/alerts';
import { useFormat } from '@/i18n/use-format';
import { useMember } from '@/sync';
import { Button, Column, EmptyState, QueryView, Screen, Text } from '@/ui';
import { BesideJobMap } from '../BesideJobMap';
import { DutySwitch } from '../DutySwitch';
import { LocationBanner } from '../LocationBanner';
import { NextStepButton } from '../NextStepButton';
import { SendPositionButton } from '../SendPositionButton';
import { useMyJobs } from '../use-my-jobs';
import { useReportSeen } from '../use-report-seen';
import { Bookings } from './Bookings';
import { jobInHand } from './job-in-hand';
import { JobInHand } from './JobInHand';
import { RecentlyCompleted } from './RecentlyCompleted';
import { WaitingJob } from './WaitingJob';

export function MyJobsScreen() {
  const { t } = useTranslation('driver');
  const { onDuty } = useMember();
  const query = useMyJobs();
  const jobs = query.data ?? [];
  const [chosenId, choose] = useState<string>();
  const inHand = jobInHand(jobs, chosenId);
  const inRide = jobs.some(({ status }) => isRide(status));
  useReportSeen(jobs);

  return (
    <BesideJobMap jobId={inHand?.id}>
      <Screen
        title={t('title')}
        subtitle={jobs.length > 1 ? t('jobCount', { count: jobs.length }) : undefined}
        actions={inHand && <DetailsButton jobId={inHand.id} />}
        footer={inHand && <NextStep job={inHand} isOneOfSeveral={jobs.length > 1} />}
      >
        <Column gap="md">
          {(!inHand || !onDuty) && <DutySwitch />}
          {inRide && <LocationBanner />}
          <QueryView query={query}>
            {() =>
              inHand ? (
                jobs.map((job) =>
                  job === inHand ? (
                    <JobInHand key={job.id} job={job} />
                  ) : (
                    <WaitingJob key={job.id} job={job} onPress={() => choose(job.id)} />
                  ),
                )
              ) : (
                <EmptyState
                  icon={CarTaxiFront}
                  title={t('empty.title')}
                  message={t(onDuty ? 'empty.onDuty' : 'empty.offDuty')}
                  action={onDuty && <SendPositionButton />}
                />
              )
            }
          </QueryView>
          {inHand && onDuty && !inRide && <DutySwitch />}
          {onDuty && !inRide && <LocationBanner />}
          {onDuty && !inRide && <NotificationWarning />}
        </Column>
        <Bookings />
        <RecentlyCompleted />
      </Screen>
    </BesideJobMap>
  );
}

function DetailsButton({ jobId }: { jobId: string }) {
  const { t } = useTranslation('driver');
  return <Button label={t('details')} href={`/jobs/${jobId}`} />;
}

function NextStep({ job, isOneOfSeveral }: { job: Job; isOneOfSeveral: boolean }) {
  const { time } = useFormat();
  return (
    <>
      {isOneOfSeveral && (
        <Text variant="smallStrong" align="center" numberOfLines={1}>
          {time(job.scheduledAt)} · {job.clientName}
        </Text>
      )}
      <NextStepButton job={job} />
    </>
  );
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@taxi/domain/jobs/model';
import { isFinal, type JobStatus } from '@taxi/domain/jobs/status';
import { useFormat } from '@/i18n/use-format';
import { useArrivals } from '@/parts/roads/queries';
import { refetchAfterChange, useMember, useTrace } from '@/sync';
import { Column, StepBar, Text } from '@/ui';

const STEPS: JobStatus[] = ['received', 'accepted', 'assigned', 'en_route', 'on_site', 'passenger_on_board'];

/** Answers "where is my taxi?" at a glance: how many steps are done, and when it will get there. */
export function JobProgress({ job }: { job: Job }) {
  const isOffice = useMember().role !== 'driver';
  if (isFinal(job.status)) return null;
  return (
    <Column gap="xs">
      <StepBar steps={STEPS} current={job.status} />
      {isOffice && job.status === 'en_route' && <Forecast job={job} heading="pickup" />}
      {isOffice && job.status === 'passenger_on_board' && <Forecast job={job} heading="destination" />}
    </Column>
  );
}

function Forecast({ job, heading }: { job: Job; heading: 'pickup' | 'destination' }) {
  const { t } = useTranslation(['roads', 'job']);
  const { km, time } = useFormat();
  const arrival = useArrivals((arrivals) =>
    arrivals.find(({ jobId, to }) => jobId === job.id && to === heading),
  );
  // The open job follows each fix, while lists wait for the next poll.
  const fixAt = useTrace(job.id).data?.position?.at;
  useEffect(() => {
    if (fixAt) void refetchAfterChange(['arrivals']);
  }, [fixAt, job.version]);

  return (
    <Text variant="small" color={arrival?.willBeLate ? 'warning' : 'textMuted'}>
      {arrival
        ? [
            arrival.willBeLate
              ? t('willBeLate', { time: time(arrival.at) })
              : t(`arrival.${heading}`, { time: time(arrival.at) }),
            t(`left.${arrival.source}`, { distance: km(arrival.distanceKm) }),
          ].join(' · ')
        : t('job:assign.positionUnknown')}
    </Text>
  );
}

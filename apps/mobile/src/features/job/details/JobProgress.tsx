import { useTranslation } from 'react-i18next';
import { distanceKm } from '@taxi/domain/common/geo';
import { destinationOf, pickupOf, type Job } from '@taxi/domain/jobs/model';
import { isFinal, type JobStatus } from '@taxi/domain/jobs/status';
import { isFresh } from '@taxi/domain/location/positions';
import { useFormat } from '@/i18n/use-format';
import { useTrace } from '@/sync';
import { Column, StepBar, Text } from '@/ui';
import { useInstant } from '@/parts/use-instant';

const STEPS: JobStatus[] = ['received', 'accepted', 'assigned', 'en_route', 'on_site', 'passenger_on_board'];

/** Answers "where is my taxi?" at a glance: how many steps are done, and how far it has to go. */
export function JobProgress({ job }: { job: Job }) {
  if (isFinal(job.status)) return null;
  return (
    <Column gap="xs">
      <StepBar steps={STEPS} current={job.status} />
      {job.status === 'en_route' && <DistanceLeft job={job} to="pickup" />}
      {job.status === 'passenger_on_board' && <DistanceLeft job={job} to="destination" />}
    </Column>
  );
}

function DistanceLeft({ job, to }: { job: Job; to: 'pickup' | 'destination' }) {
  const { t } = useTranslation('job');
  const { km } = useFormat();
  const now = useInstant();
  const position = useTrace(job.id).data?.position;
  const goal = to === 'pickup' ? pickupOf(job) : destinationOf(job);
  return (
    <Text variant="small" color="textMuted">
      {position && isFresh(position, now)
        ? t(`distanceTo.${to}`, { distance: km(distanceKm(position, goal)) })
        : t('assign.positionUnknown')}
    </Text>
  );
}

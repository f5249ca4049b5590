import { useTranslation } from 'react-i18next';
import { urgencyOf } from '@taxi/domain/jobs/attention';
import type { Job } from '@taxi/domain/jobs/model';
import { isBeforeArrival, isFinal } from '@taxi/domain/jobs/status';
import { stopsOf } from '@taxi/domain/jobs/stops';
import { useJobFormat } from '@/i18n/use-format';
import { Badge, Column, RouteLine, Row, StatusChip, Text } from '@/ui';
import { CapBadges, NeedBadges, UrgencyBadge } from '@/parts/job/JobMarks';
import { RoughPinBadges } from '@/parts/job/RoughPins';
import { FareBadge, TripBadge } from '@/parts/roads/TripMarks';
import { useInstant } from '@/parts/use-instant';
import { JobProgress } from './JobProgress';

export function JobHeader({ job }: { job: Job }) {
  const { t } = useTranslation(['job', 'common']);
  const format = useJobFormat(job);
  const now = useInstant();
  const urgency = urgencyOf(job, now);
  const via = stopsOf(job).map(({ address, reachedAt }) =>
    reachedAt ? `${address} · ${format.time(reachedAt)}` : address,
  );
  return (
    <Column gap="md">
      <Row wrap justify="space-between">
        <Row align="baseline">
          <Text variant="display">{format.time(job.scheduledAt)}</Text>
          <Text color="textMuted">
            {[format.day(job.scheduledAt, now), format.zoneNote].filter(Boolean).join(' · ')}
          </Text>
        </Row>
        <Row wrap gap="xs" testID="status">
          {urgency && <UrgencyBadge job={job} urgency={urgency} />}
          <StatusChip status={job.status} />
        </Row>
      </Row>
      <JobProgress job={job} />
      <RouteLine large from={job.pickupAddress} via={via} to={job.destAddress} />
      <Row wrap gap="xs">
        <Badge label={t('common:passengers', { count: job.passengers })} />
        <TripBadge job={job} />
        {!isFinal(job.status) && <FareBadge job={job} />}
        {!isFinal(job.status) && <RoughPinBadges job={job} />}
        <NeedBadges needs={job.needs} />
        <CapBadges job={job} />
        {job.promisedAt && isBeforeArrival(job.status) && (
          <Badge tone="info" label={t('promise.by', { time: format.when(job.promisedAt, now) })} />
        )}
      </Row>
    </Column>
  );
}

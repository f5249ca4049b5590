import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { wallClock } from '@taxi/domain/common/time';
import { pickupTimeZone } from '@taxi/domain/common/zones';
import { isForLater, urgencyOf } from '@taxi/domain/jobs/attention';
import { inListOrder } from '@taxi/domain/jobs/list-order';
import { type Job, pickupOf } from '@taxi/domain/jobs/model';
import { isBeforeArrival } from '@taxi/domain/jobs/status';
import { useDesk, useReason } from '@/features/desk';
import { useInstant } from '@/parts/use-instant';
import { type MapMarker, MARKER_COLORS } from '@/platform/map';
import { useJobs } from '@/sync';

/** The clients who wait for a taxi now or will within the hour, most urgent first. */
export function usePickups(): Job[] {
  const now = useInstant();
  const { data: open } = useJobs({ view: 'open' });
  const byJob = useDesk((desk) => desk.byJob);
  return useMemo(() => {
    const calm = open?.filter(({ id }) => !byJob.has(id)).sort(inListOrder('active')) ?? [];
    return [...[...byJob.values()].map(({ job }) => job), ...calm].filter(
      (job) => isBeforeArrival(job.status) && !isForLater(job, now),
    );
  }, [open, byJob, now]);
}

export function usePickupMarkers(pickups: Job[]): MapMarker[] {
  const { t } = useTranslation('map');
  const now = useInstant();
  const byJob = useDesk((desk) => desk.byJob);
  const reasonOf = useReason();
  const pickup = t('pickup');
  return pickups.map((job) => {
    const attention = byJob.get(job.id);
    const isLate = urgencyOf(job, now) === 'late' || attention?.reason === 'will_be_late';
    return {
      id: job.id,
      kind: 'pickup',
      ...pickupOf(job),
      color: isLate ? MARKER_COLORS.red : job.driverId === null ? MARKER_COLORS.orange : MARKER_COLORS.grey,
      label: `${pickup} ${wallClock(job.scheduledAt, pickupTimeZone(job)).time}`,
      caption: attention ? reasonOf(attention).label : (job.driverName ?? undefined),
      detail: job.pickupAddress,
    };
  });
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@taxi/domain/jobs/model';
import { type Clash, clashWith, plannedDriverId, planOf, slotOf } from '@taxi/domain/jobs/plan';
import { useJobFormat } from '@/i18n/use-format';
import { now, useJobsWhere } from '@/sync';
import { Banner, Column } from '@/ui';

/** For any driver, what they already have that would keep them from this job. */
export function useClashes(job: Job) {
  const planned = useJobsWhere((other) => plannedDriverId(other) !== null);
  const plan = useMemo(() => planOf(planned), [planned]);
  return (driverId: string | null | undefined) => clashWith(slotOf(job), plan.get(driverId ?? null) ?? []);
}

export function useClashText({ kind, other }: Clash) {
  const { t } = useTranslation('plan');
  const { when, time } = useJobFormat(other);
  const { start, end } = slotOf(other);
  return t(`clash.${kind}`, {
    start: when(start, now()),
    end: time(end),
    from: other.pickupAddress,
    to: other.destAddress,
  });
}

/** For a sheet's footer: under a long list of drivers it would be out of sight. */
export const ClashBanner = ({ clash }: { clash: Clash }) => (
  <Column style={{ width: '100%' }}>
    <Banner tone="warning" message={useClashText(clash)} />
  </Column>
);

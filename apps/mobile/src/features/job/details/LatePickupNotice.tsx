import { useTranslation } from 'react-i18next';
import { latePickupOf } from '@taxi/domain/jobs/driver-claims';
import type { JobDetail } from '@taxi/domain/jobs/model';
import { useJobFormat } from '@/i18n/use-format';
import { useInstant } from '@/parts/use-instant';
import { Banner } from '@/ui';

export function LatePickupNotice({ job }: { job: JobDetail }) {
  const { t } = useTranslation('job', { keyPrefix: 'latePickup' });
  const format = useJobFormat(job);
  const now = useInstant();
  const pickup = latePickupOf(job, job.events);
  if (!pickup) return null;
  return (
    <Banner
      tone="warning"
      title={t('title', { name: job.providerName })}
      message={t(job.nextJobId ? 'afterSending' : 'beforeSending', { time: format.when(pickup.at, now) })}
    />
  );
}

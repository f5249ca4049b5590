import { useTranslation } from 'react-i18next';
import type { Job } from '@taxi/domain/jobs/model';
import { Banner } from '@/ui';
import { useOpenJobCount } from './use-open-job-count';

/** Shown before a change is saved that would leave open jobs without their driver or car. */
export function OpenJobsWarning({ isAffected }: { isAffected: (job: Job) => boolean }) {
  const { t } = useTranslation('dispatch');
  const count = useOpenJobCount(isAffected);
  return count > 0 && <Banner tone="warning" message={t('openJobs', { count })} />;
}

import { useTranslation } from 'react-i18next';
import type { Job } from '@taxi/domain/jobs/model';
import { useJobFormat } from '@/i18n/use-format';
import { useNow } from '@/ui';

/** One line that tells which job a sheet is about. */
export function useJobSummary(job: Job) {
  const { t } = useTranslation(['common', 'job']);
  const when = useJobFormat(job).when(job.scheduledAt, useNow());
  const needs = job.needs.map((need) => t(`job:need.${need}`));
  return [when, job.pickupAddress, t('passengers', { count: job.passengers }), ...needs].join(' · ');
}

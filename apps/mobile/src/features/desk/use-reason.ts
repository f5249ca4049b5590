import { useTranslation } from 'react-i18next';
import { MINUTE, msBetween } from '@taxi/domain/common/time';
import { arrivalDueAt } from '@taxi/domain/jobs/attention';
import { type Attention, isPressing } from '@taxi/domain/jobs/needs-attention';
import { useFormat } from '@/i18n/use-format';
import { useInstant } from '@/parts/use-instant';

/** Gives a reason its words and its tone. */
export function useReason() {
  const { t } = useTranslation(['attention', 'job']);
  const { duration } = useFormat();
  const now = useInstant();

  function wordsFor({ job, reason, stranding }: Attention) {
    if (reason === 'stranded' || reason === 'stranded_booking')
      return stranding ? t(`job:stranded.${stranding}`) : '';
    const since = reason === 'late' ? arrivalDueAt(job) : reason === 'unanswered' && job.createdAt;
    return since ? `${t(reason)} · ${duration(Math.max(1, msBetween(since, now) / MINUTE))}` : t(reason);
  }
  return (attention: Attention) =>
    ({ label: wordsFor(attention), tone: isPressing(attention.reason) ? 'danger' : 'warning' }) as const;
}

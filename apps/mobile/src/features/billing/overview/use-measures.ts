import type { Figures } from '@taxi/domain/billing/overview';
import { sideOf } from '@taxi/domain/jobs/visibility';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useMember } from '@/sync';

export interface Measure {
  key: Exclude<keyof Figures, 'answered'>;
  title: string;
  hint: string;
  format: (value: number) => string;
}

export function useSecondsText() {
  const { duration } = useFormat();
  return (seconds: number) => (seconds < 100 ? `${Math.round(seconds)} s` : duration(seconds / 60));
}

/** What the overview measures, in the words of the viewer's side. */
export function useMeasures({ rejections, answered }: Figures): Measure[] {
  const { t } = useTranslation('billing');
  const { euros, number, percent } = useFormat();
  const money = sideOf(useMember()) === 'provider' ? 'revenue' : 'spend';
  const span = useSecondsText();
  const share = percent(answered === 0 ? 0 : rejections / answered);
  return [
    { key: 'jobs', title: t('overview.jobs'), hint: t('overview.jobsHint'), format: number },
    { key: 'revenueEur', title: t(`overview.${money}`), hint: t('overview.moneyHint'), format: euros },
    { key: 'acceptSeconds', title: t('overview.accept'), hint: t('overview.median'), format: span },
    { key: 'arriveSeconds', title: t('overview.arrive'), hint: t('overview.arriveHint'), format: span },
    {
      key: 'rejections',
      title: t('overview.rejections'),
      hint: t('overview.rejectionShare', { share }),
      format: number,
    },
  ];
}

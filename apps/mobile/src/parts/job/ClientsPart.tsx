import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { expectedSplit } from '@taxi/domain/billing/expected-split';
import type { Split } from '@taxi/domain/billing/split';
import type { Job } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import { useFormat } from '@/i18n/use-format';
import { useMember } from '@/sync';
import { Banner } from '@/ui';

/** What the client must be told before the ride. */
export function ClientsPart({ split, isDriver }: { split: Split; isDriver?: boolean }) {
  const { t } = useTranslation('billing');
  const { euros } = useFormat();
  return (
    <Banner
      tone="warning"
      icon={HandCoins}
      title={t('price.clientPaysAbout', { amount: euros(split.clientEur) })}
      message={
        split.companyEur === 0
          ? t('price.wholeFare')
          : `${t('price.pastCap', { amount: euros(split.companyEur) })} ${t(`price.tellClient.${isDriver ? 'driver' : 'office'}`)}`
      }
    />
  );
}

export function ClientsPartOfJob({ job }: { job: Job }) {
  const isDriver = useMember().id === job.driverId;
  const split = isFinal(job.status) ? null : expectedSplit(job);
  return split && <ClientsPart split={split} isDriver={isDriver} />;
}

import Euro from 'lucide-react-native/icons/euro';
import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import { mayDo } from '@taxi/domain/jobs/actions';
import type { Job } from '@taxi/domain/jobs/model';
import { sideOf } from '@taxi/domain/jobs/visibility';
import { useFormat } from '@/i18n/use-format';
import { useJobWrite } from '@/parts/job/use-job-write';
import { useInstant } from '@/parts/use-instant';
import { useMember } from '@/sync';
import { Banner, Button, Row } from '@/ui';

export function PriceOffer({ job }: { job: Job }) {
  const { t } = useTranslation('billing');
  const { euros } = useFormat();
  const member = useMember();
  const { write, isWriting } = useJobWrite(job);
  const { priceOffer: offer } = job;
  if (!mayDo(member, job, 'namePrice', useInstant()) || !offer) return null;

  const isOurs = offer.by === sideOf(member);
  const name = offer.by === 'provider' ? job.providerName : job.customerName;
  const inWords = (eur: number | null) => (eur === null ? t('price.byTariff') : euros(eur));
  const answer = (label: string, fixedPriceEur: number | null) => (
    <Button label={label} disabled={isWriting} onPress={() => write(jobsApi.namePrice, { fixedPriceEur })} />
  );
  return (
    <Banner
      tone={isOurs ? 'info' : 'warning'}
      icon={Euro}
      title={t(isOurs ? 'price.offered' : 'price.offeredBy', { name, price: inWords(offer.fixedPriceEur) })}
      message={t('price.untilThen', { price: inWords(job.fixedPriceEur) })}
      action={
        <Row wrap>
          {answer(t(isOurs ? 'price.withdraw' : 'price.decline'), job.fixedPriceEur)}
          {!isOurs && answer(t('price.accept'), offer.fixedPriceEur)}
        </Row>
      }
    />
  );
}

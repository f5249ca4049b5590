import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { jobsApi } from '@taxi/domain/api/jobs';
import { asTyped, typedNumber } from '@taxi/domain/common/typed-number';
import { setsPriceAlone } from '@taxi/domain/jobs/changes/name-price';
import { isPriceOpen } from '@taxi/domain/jobs/changes/price';
import { NamedPrice } from '@taxi/domain/jobs/inputs';
import type { JobSheetProps } from '@/parts/job/open-sheet';
import { useMember } from '@/sync';
import { Banner, FormSheet, TextField, useSubmit, useZodForm } from '@/ui';
import { useJobSummary } from '../use-job-summary';
import { useReasonedWrite } from './use-reasoned-write';

const TypedPrice = z.object({ fixedPriceEur: typedNumber(NamedPrice.shape.fixedPriceEur, null) });

export function PriceSheet({ job, onClose }: JobSheetProps) {
  const { t, i18n } = useTranslation(['billing', 'job', 'common']);
  const { write } = useReasonedWrite({ job, onClose }, 'namePrice');
  const form = useZodForm(TypedPrice, { fixedPriceEur: asTyped(job.fixedPriceEur, i18n.language, 2) });
  const { submit, field } = useSubmit(form, (body) => write(jobsApi.namePrice, body));
  const isOffer = !setsPriceAlone(useMember(), job);
  return (
    <FormSheet
      control={form.control}
      title={t('job:action.namePrice')}
      subtitle={useJobSummary(job)}
      submitLabel={t(isOffer ? 'price.offer' : 'common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        {...field('fixedPriceEur')}
        autoFocus
        selectTextOnFocus
        kind="decimal"
        unit="€"
        label={t('job:field.fixedPriceEur')}
        hint={`${t('price.hint')} ${t('price.emptyIsTariff')}`}
      />
      {(isOffer || !isPriceOpen(job)) && (
        <Banner message={t(isOffer ? 'price.needsAnswer' : 'price.agreedByPhone')} />
      )}
    </FormSheet>
  );
}

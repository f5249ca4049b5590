import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { jobsApi } from '@taxi/domain/api/jobs';
import { Advance, CancelOutcome, CancelRequest } from '@taxi/domain/jobs/inputs';
import { asTyped, typedNumber } from '@taxi/domain/common/typed-number';
import { ChoiceField, TextField, useZodForm } from '@/ui';
import type { JobSheetProps } from '@/parts/job/open-sheet';
import { ReasonedSheet } from './ReasonedSheet';
import { SubmitButton } from '@/parts/SubmitButton';
import { useReasonedWrite } from './use-reasoned-write';

const Cancellation = z.object({
  reason: CancelRequest.shape.reason,
  outcome: CancelOutcome.nullable(),
  chargeEur: typedNumber(Advance.shape.chargeEur, null),
});

/** Without an outcome the charge is hidden, so whatever it holds must neither be sent nor stop the form. */
const ShownCancellation = z.preprocess(
  (values: z.input<typeof Cancellation>) => (values.outcome ? values : { ...values, chargeEur: '' }),
  Cancellation,
);

const USUAL_REASONS = ['clientCancelled', 'nobodyThere', 'breakdown', 'noDrivers'] as const;

/** The dispatcher's cancellation, which can put a charge on the statement. */
export function CancelSheet({ job, onClose }: JobSheetProps) {
  const { t, i18n } = useTranslation('job');
  const { write, isWriting } = useReasonedWrite({ job, onClose }, 'cancel');
  const isNoShow = job.noShowAt !== null && job.status === 'on_site';
  const form = useZodForm(ShownCancellation, {
    reason: job.cancelRequestReason ?? (isNoShow ? t('reason.nobodyThere') : ''),
    outcome: isNoShow ? 'no_show' : null,
    chargeEur: asTyped(job.tariff?.noShowFeeEur || null, i18n.language, 2),
  });
  const { control } = form;
  const outcome = useWatch({ control, name: 'outcome' });
  const submit = form.handleSubmit((cancellation) =>
    write(jobsApi.advance, { toStatus: 'cancelled', ...cancellation }),
  );
  return (
    <ReasonedSheet
      job={job}
      title={t('cancel.title')}
      onClose={onClose}
      footer={
        <SubmitButton variant="danger" label={t('cancel.confirm')} loading={isWriting} onPress={submit} />
      }
      control={control}
      name="reason"
      usual={USUAL_REASONS.map((reason) => t(`reason.${reason}`))}
      below={
        <>
          <ChoiceField
            control={control}
            name="outcome"
            label={t('cancel.outcome')}
            options={[null, ...CancelOutcome.options].map((value) => ({
              value,
              label: t(`outcome.${value ?? 'none'}`),
            }))}
          />
          {outcome && (
            <TextField
              control={control}
              name="chargeEur"
              kind="decimal"
              unit="€"
              optional
              label={t('cancel.charge')}
              hint={t('cancel.chargeHint')}
            />
          )}
        </>
      }
    />
  );
}

import { Adjustment, statementsApi } from '@taxi/domain/api/billing';
import type { StatementLine } from '@taxi/domain/billing/statement';
import { because, Euros } from '@taxi/domain/common/fields';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '@/i18n/use-format';
import { typedNumber } from '@taxi/domain/common/typed-number';
import { api } from '@/sync';
import { Banner, ChoiceField, Row, FormSheet, useSubmit, Text, TextField, toast, useZodForm } from '@/ui';
import { JobCharges } from '../JobCharges';
import { useJobLines } from '../queries';
import { useChangeAsSeen } from '../use-change-as-seen';

// A phone's decimal keypad has no minus sign, so the direction is chosen and the amounts are typed without one.
const SIGNS = { credit: -1, debit: 1, stand: 0 };
const Direction = z.enum(['credit', 'debit', 'stand']);

const AdjustmentForm = z
  .object({
    direction: Direction,
    fareEur: typedNumber(Euros, 0),
    tollsEur: typedNumber(Euros, 0),
    reason: Adjustment.shape.reason,
  })
  .refine(({ direction, fareEur, tollsEur }) => direction === 'stand' || fareEur + tollsEur > 0, {
    ...because('required'),
    path: ['fareEur'],
  })
  .transform(({ direction, fareEur, tollsEur, reason }) => ({
    fareEur: SIGNS[direction] * fareEur,
    tollsEur: SIGNS[direction] * tollsEur,
    reason,
  }));

export function AdjustmentSheet({ line, onClose }: { line: StatementLine; onClose: () => void }) {
  const { t } = useTranslation(['billing', 'common']);
  const { euros } = useFormat();
  const form = useZodForm(AdjustmentForm, { direction: 'credit', fareEur: '', tollsEur: '', reason: '' });
  const { control } = form;
  const direction = useWatch({ control, name: 'direction' });
  const isDisputed = line.review === 'disputed';
  const directions = Direction.options
    .filter((value) => isDisputed || value !== 'stand')
    .map((value) => ({ value, label: t(`statements.${value}`) }));

  const totalEur = useJobLines(line.jobId).data?.totals.totalEur;
  const adjust = useChangeAsSeen(totalEur, (body: Adjustment, seenTotalEur) =>
    api(statementsApi.adjust, { params: { id: line.id }, body: { ...body, seenTotalEur } }),
  );
  const { submit } = useSubmit(form, async (adjustment) => {
    await adjust.mutateAsync(adjustment);
    toast.success(t('statements.adjusted'));
    onClose();
  });

  return (
    <FormSheet
      control={form.control}
      title={t(isDisputed ? 'statements.answer' : 'statements.adjust')}
      subtitle={`${line.caseRef || line.customerName} · ${euros(line.totalEur)}`}
      onClose={onClose}
      submitLabel={t('common:save')}
      onSubmit={submit}
    >
      {isDisputed && (
        <Banner tone="warning" title={t('statements.disputeReason')} message={line.disputeReason ?? ''} />
      )}
      <JobCharges jobId={line.jobId} />
      <ChoiceField
        control={control}
        name="direction"
        label={t('statements.direction')}
        options={directions}
      />
      {direction !== 'stand' && (
        <Row gap="md" align="flex-start">
          <TextField
            grow
            control={control}
            name="fareEur"
            kind="decimal"
            unit="€"
            label={t('statements.fareChange')}
          />
          <TextField
            grow
            control={control}
            name="tollsEur"
            kind="decimal"
            unit="€"
            label={t('statements.tollsChange')}
          />
        </Row>
      )}
      <TextField multiline control={control} name="reason" label={t('statements.reason')} />
      <Text variant="small" color="textMuted">
        {t('statements.adjustmentHint')}
      </Text>
    </FormSheet>
  );
}

import { driverMonthsApi, DriverShare } from '@taxi/domain/api/accounts';
import type { DriverMonth } from '@taxi/domain/billing/driver-month';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { asTyped, typedNumber } from '@taxi/domain/common/typed-number';
import { useFormat } from '@/i18n/use-format';
import { useLanguage } from '@/i18n/use-language';
import { api } from '@/sync';
import { FormSheet, TextField, useSubmit, useZodForm } from '@/ui';
import { useBillingChange } from '../queries';

const Form = DriverShare.extend({ percent: typedNumber(DriverShare.shape.percent) });

export function ShareSheet({
  driver,
  month,
  onClose,
}: {
  driver: DriverMonth;
  month: string;
  onClose: () => void;
}) {
  const { t } = useTranslation(['accounts', 'common']);
  const format = useFormat();
  const form = useZodForm(Form, { fromMonth: month, percent: asTyped(driver.sharePercent, useLanguage()) });
  const save = useBillingChange((body: z.output<typeof Form>) =>
    api(driverMonthsApi.setShare, { params: { id: driver.driverId }, body }),
  );
  const { submit, field } = useSubmit(form, (share) => save.mutateAsync(share).then(onClose));
  return (
    <FormSheet
      control={form.control}
      title={t('drivers.setShare')}
      subtitle={driver.name}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        {...field('percent')}
        kind="decimal"
        unit="%"
        label={t('drivers.percent')}
        hint={t('drivers.percentHint', { month: format.month(month) })}
      />
    </FormSheet>
  );
}

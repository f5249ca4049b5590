import { invoicesApi } from '@taxi/domain/api/accounts';
import { type Invoice, NewPayment } from '@taxi/domain/billing/invoice';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { asTyped, typedNumber } from '@taxi/domain/common/typed-number';
import { useFormat } from '@/i18n/use-format';
import { useLanguage } from '@/i18n/use-language';
import { api } from '@/sync';
import { DateTimeField, FormSheet, TextField, toast, useSubmit, useZodForm } from '@/ui';
import { useOrganisationDay } from '../queries';
import { useChangeAsSeen } from '../use-change-as-seen';

// A phone's decimal keypad has no minus sign, so a payment takes the sign of what is owed.
const Form = NewPayment.extend({ amountEur: typedNumber(NewPayment.shape.amountEur.min(0)) });

export function PaymentForm({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { t } = useTranslation(['accounts', 'common']);
  const { euros } = useFormat();
  const { id, number, owedEur } = invoice;
  const amountEur = asTyped(Math.abs(owedEur), useLanguage(), 2);
  const form = useZodForm(Form, { amountEur, paidOn: useOrganisationDay().today, note: '' });
  const pay = useChangeAsSeen(owedEur, (payment: z.output<typeof Form>, seenOwedEur) => {
    const body = { ...payment, amountEur: Math.sign(seenOwedEur) * payment.amountEur, seenOwedEur };
    return api(invoicesApi.pay, { params: { id }, body });
  });
  const { submit, field } = useSubmit(
    form,
    async (payment) => {
      await pay.mutateAsync(payment);
      toast.success(t('payment.saved'));
      onClose();
    },
    { overpaid: 'amountEur' },
  );

  return (
    <FormSheet
      control={form.control}
      title={t('payment.record')}
      subtitle={`${t('invoice.title', { number })} · ${t('invoice.owed')}: ${euros(owedEur)}`}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField {...field('amountEur')} kind="decimal" unit="€" label={t('payment.amount')} />
      <DateTimeField control={form.control} name="paidOn" mode="date" label={t('payment.paidOn')} />
      <TextField {...field('note')} label={t('payment.note')} hint={t('payment.noteHint')} optional />
    </FormSheet>
  );
}

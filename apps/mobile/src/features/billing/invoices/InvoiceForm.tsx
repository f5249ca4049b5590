import { invoicesApi } from '@taxi/domain/api/accounts';
import { EXPORT_TYPES } from '@taxi/domain/api/billing';
import { payerOf } from '@taxi/domain/billing/charge';
import { USUAL_PAYMENT_DAYS } from '@taxi/domain/billing/customer';
import { type Invoice, InvoiceDetails, MAX_INVOICE_PDF_BYTES } from '@taxi/domain/billing/invoice';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { addDays } from '@/i18n/typed-date';
import { useFormat } from '@/i18n/use-format';
import { pickFile } from '@/platform/pick-file';
import { api, useMember } from '@/sync';
import {
  Button,
  DateTimeField,
  Field,
  FormSheet,
  Row,
  Text,
  TextField,
  toastError,
  useSubmit,
  useZodForm,
} from '@/ui';
import { SLOW_ANSWER_MS, useBillingChange, useCustomers, useOrganisationDay } from '../queries';

const Form = InvoiceDetails.required().extend({ pdf: z.string() });

type Subject = Pick<
  Invoice,
  'month' | 'providerOrgId' | 'providerName' | 'assistanceOrgId' | 'customerId' | 'customerName' | 'totalEur'
>;

/** `of` is a closed statement, or the invoice that it already has. */
export function InvoiceForm({ of, onClose }: { of: Subject & Partial<Invoice>; onClose: () => void }) {
  const { t } = useTranslation(['accounts', 'common']);
  const { euros, month } = useFormat();
  const { today } = useOrganisationDay();
  const payerId = payerOf(of) ?? '';
  const isOwn = useMember().orgId === of.providerOrgId;
  const customer = useCustomers().data?.find((one) => [one.id, one.assistanceOrgId].includes(payerId));
  const termDays = customer?.paymentDays ?? USUAL_PAYMENT_DAYS;
  const { number = '', issuedOn = today, dueOn = addDays(today, termDays) } = of;
  const form = useZodForm(Form, { number, issuedOn, dueOn, pdf: '' });
  const { control } = form;
  const pdf = useController({ control, name: 'pdf' });
  const [fileName, setFileName] = useState<string | null>(null);

  // The due date follows the invoice's until it is set by hand.
  useEffect(
    () =>
      form.subscribe({
        name: 'issuedOn',
        formState: { values: true },
        callback: ({ values, name }) => {
          if (name === 'issuedOn' && values.issuedOn && !of.id && !form.getFieldState('dueOn').isDirty)
            form.resetField('dueOn', { defaultValue: addDays(values.issuedOn, termDays) });
        },
      }),
    [form, of.id, termDays],
  );

  const save = useBillingChange((values: z.output<typeof Form>) => {
    const body = {
      ...values,
      pdf: values.pdf || undefined,
      month: of.month,
      with: isOwn ? payerId : of.providerOrgId,
    };
    return api(invoicesApi.save, { body }, { timeoutMs: SLOW_ANSWER_MS });
  });
  const { submit, field } = useSubmit(form, (values) => save.mutateAsync(values).then(onClose), {
    invoice_number_taken: 'number',
  });

  async function attach() {
    const file = await pickFile([EXPORT_TYPES.pdf]);
    if (!file) return;
    if (file.size > MAX_INVOICE_PDF_BYTES) {
      form.setError('pdf', { message: t('invoice.tooLarge', { limit: MAX_INVOICE_PDF_BYTES / 1e6 }) });
      return;
    }
    pdf.field.onChange(await file.base64());
    form.clearErrors('pdf');
    setFileName(file.name);
  }

  return (
    <FormSheet
      control={control}
      title={t(of.id ? 'invoice.edit' : 'invoice.record')}
      subtitle={`${isOwn ? of.customerName : of.providerName} · ${month(of.month)} · ${euros(of.totalEur)}`}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField {...field('number')} kind="code" label={t('invoice.number')} />
      <DateTimeField control={control} name="issuedOn" mode="date" label={t('invoice.issuedOn')} />
      <DateTimeField control={control} name="dueOn" mode="date" label={t('invoice.dueOn')} />
      <Field
        optional
        label={t('invoice.pdf')}
        error={pdf.fieldState.error?.message}
        hint={fileName ?? undefined}
      >
        <Row>
          <Button
            icon={Paperclip}
            label={t(fileName || of.hasPdf ? 'invoice.replacePdf' : 'invoice.attachPdf')}
            onPress={() => void attach().catch(toastError)}
          />
        </Row>
      </Field>
      <Text variant="small" color="textMuted">
        {t('invoice.issuedElsewhere')}
      </Text>
    </FormSheet>
  );
}

import { customersApi } from '@taxi/domain/api/accounts';
import { type Customer, CustomerDetails, USUAL_PAYMENT_DAYS } from '@taxi/domain/billing/customer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { typedNumber } from '@taxi/domain/common/typed-number';
import { api } from '@/sync';
import { FormSheet, SwitchField, TextField, useSubmit, useZodForm } from '@/ui';
import { useBillingChange } from '../queries';

const CustomerForm = CustomerDetails.extend({
  paymentDays: typedNumber(CustomerDetails.shape.paymentDays, USUAL_PAYMENT_DAYS),
  active: z.boolean(),
});

const BLANK = { name: '', taxId: '', address: '', email: '', paymentDays: USUAL_PAYMENT_DAYS, active: true };

interface CustomerSheetProps {
  /** Without an id, what a new customer starts from. */
  customer: Partial<Customer>;
  onSaved?: (customer: Customer) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function CustomerSheet({ customer, onSaved, onClose, children }: CustomerSheetProps) {
  const { t } = useTranslation(['accounts', 'common']);
  const { id, paymentDays, ...details } = { ...BLANK, ...customer };
  const form = useZodForm(CustomerForm, { ...details, paymentDays: String(paymentDays) });
  const save = useBillingChange((body: z.output<typeof CustomerForm>) =>
    id ? api(customersApi.update, { params: { id }, body }) : api(customersApi.create, { body }),
  );
  const { submit, field } = useSubmit(
    form,
    async (values) => {
      const saved = await save.mutateAsync(values);
      onSaved?.(saved);
      onClose();
    },
    { customer_exists: 'name' },
  );

  return (
    <FormSheet
      control={form.control}
      title={id ? details.name : t('customers.add')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField {...field('name')} kind="name" label={t('customers.name')} />
      <TextField {...field('taxId')} kind="code" label={t('customers.taxId')} optional />
      <TextField {...field('address')} label={t('customers.address')} optional />
      <TextField
        {...field('email')}
        kind="email"
        label={t('customers.email')}
        hint={t('customers.emailHint')}
        optional
      />
      <TextField {...field('paymentDays')} kind="integer" label={t('customers.paymentDays')} />
      {id !== undefined && (
        <SwitchField
          control={form.control}
          name="active"
          label={t('customers.active')}
          hint={t('customers.activeHint')}
        />
      )}
      {children}
    </FormSheet>
  );
}

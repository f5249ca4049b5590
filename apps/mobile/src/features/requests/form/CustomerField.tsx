import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CustomerChips } from '@/features/billing';
import { TextField } from '@/ui';
import type { RequestControl } from './values';

/** Who phoned: any name, or a saved customer. */
export function CustomerField({ control }: { control: RequestControl }) {
  const { t } = useTranslation('requests');
  const name = useController({ control, name: 'customerName' }).field;
  const id = useController({ control, name: 'customerId' }).field;
  return (
    <>
      <TextField
        control={control}
        name="customerName"
        kind="name"
        label={t('phoneIn.customer')}
        hint={t('phoneIn.customerHint')}
        optional
      />
      <CustomerChips
        typed={name.value}
        chosenId={id.value}
        onChoose={(customer) => {
          id.onChange(customer?.id ?? null);
          if (customer) name.onChange(customer.name);
        }}
      />
    </>
  );
}

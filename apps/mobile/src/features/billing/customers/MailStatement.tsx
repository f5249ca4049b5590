import { customersApi } from '@taxi/domain/api/accounts';
import type { Customer } from '@taxi/domain/billing/customer';
import type { MailDelivery } from '@taxi/domain/orgs/model';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { api } from '@/sync';
import { Button, ConfirmSheet, toast, toastError } from '@/ui';
import { SLOW_ANSWER_MS, useBillingChange } from '../queries';
import { CustomerSheet } from './CustomerSheet';

interface MailSheetProps {
  to: string;
  month: string;
  send: () => Promise<{ delivery: MailDelivery }>;
  onClose: () => void;
}

export function MailSheet({ to: email, month, send, onClose }: MailSheetProps) {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const mail = useBillingChange(send);
  const confirm = () =>
    mail.mutate(undefined, {
      onSuccess: ({ delivery }) =>
        toast[delivery === 'sent' ? 'success' : 'error'](t(`mail.${delivery}`, { email })),
      onError: toastError,
      onSettled: onClose,
    });
  return (
    <ConfirmSheet
      title={t('mail.question', { month: format.month(month) })}
      message={t('mail.message', { email })}
      confirmLabel={t('mail.send')}
      loading={mail.isPending}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}

/** A customer with no e-mail address is asked for one first. */
export function MailStatement({ customer, month }: { customer: Customer; month: string }) {
  const { t } = useTranslation('accounts');
  const [isAsking, setAsking] = useState(false);
  const { id, email } = customer;
  const send = () =>
    api(customersApi.mailStatement, { params: { id }, body: { month } }, { timeoutMs: SLOW_ANSWER_MS });
  const close = () => setAsking(false);
  return (
    <>
      <Button icon={Mail} label={t('mail.action')} onPress={() => setAsking(true)} />
      {isAsking &&
        (email === '' ? (
          <CustomerSheet customer={customer} onClose={close} />
        ) : (
          <MailSheet to={email} {...{ month, send }} onClose={close} />
        ))}
    </>
  );
}

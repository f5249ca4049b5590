import { statementsApi } from '@taxi/domain/api/billing';
import type { Account } from '@taxi/domain/billing/statement';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import { Button } from '@/ui';
import { MailSheet } from '../customers/MailStatement';
import { SLOW_ANSWER_MS } from '../queries';

export function MailToProvider({ account, month }: { account: Account; month: string }) {
  const { t } = useTranslation('accounts');
  const [isAsking, setAsking] = useState(false);
  const request = { params: { id: account.providerOrgId }, body: { month } };
  const send = () => api(statementsApi.mailToProvider, request, { timeoutMs: SLOW_ANSWER_MS });
  return (
    <>
      <Button icon={Mail} label={t('mail.action')} onPress={() => setAsking(true)} />
      {isAsking && (
        <MailSheet to={account.providerName} {...{ month, send }} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

import { statementsApi } from '@taxi/domain/api/billing';
import { payerOf } from '@taxi/domain/billing/charge';
import type { StatementSummary } from '@taxi/domain/billing/statement';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { api } from '@/sync';
import { Button, ConfirmSheet, toast, toastError } from '@/ui';
import { SLOW_ANSWER_MS, useBillingChange } from '../queries';

export function CloseMonth({ summary, isOver }: { summary: StatementSummary; isOver: boolean }) {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const [seenRevision, setSeenRevision] = useState<string | null>(null);
  const { month } = summary;
  const close = useBillingChange((revision: string) =>
    api(statementsApi.close, { body: { month, revision } }, { timeoutMs: SLOW_ANSWER_MS }),
  );
  const dismiss = () => setSeenRevision(null);
  const linesThatAre = (state: 'pending' | 'disputed') =>
    summary.accounts.reduce((count, account) => count + account[state], 0);
  const standing = [
    t('statements.closeTotal', { count: summary.totals.jobs, total: format.euros(summary.totals.totalEur) }),
    linesThatAre('disputed') > 0 && t('statements.disputedCount', { count: linesThatAre('disputed') }),
    linesThatAre('pending') > 0 && t('statements.pendingCount', { count: linesThatAre('pending') }),
  ];
  const withNoCustomer = summary.accounts.find((account) => payerOf(account) === null)?.totals;
  const paragraphs = [
    !!withNoCustomer?.fareEur &&
      t('statements.closeNoCustomer', { total: format.euros(withNoCustomer.totalEur) }),
    !isOver && t('statements.closeEarly'),
    t('statements.closeMessage'),
  ];

  return (
    <>
      <Button icon={Lock} label={t('statements.close')} onPress={() => setSeenRevision(summary.revision)} />
      {seenRevision !== null && (
        <ConfirmSheet
          destructive={!isOver}
          title={t('statements.closeTitle', { month: format.month(month) })}
          subtitle={standing.filter(Boolean).join(' · ')}
          message={paragraphs.filter(Boolean).join('\n\n')}
          confirmLabel={t('statements.close')}
          loading={close.isPending}
          onConfirm={() =>
            close.mutate(seenRevision, {
              onSuccess: () => toast.success(t('statements.closedToast')),
              onError: toastError,
              onSettled: dismiss,
            })
          }
          onClose={dismiss}
        />
      )}
    </>
  );
}

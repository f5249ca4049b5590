import { type StatementScope, statementsApi } from '@taxi/domain/api/billing';
import { sumOf } from '@taxi/domain/billing/ledger';
import { hasDifferences, type Statement } from '@taxi/domain/billing/statement';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { api } from '@/sync';
import { Button, ConfirmSheet, Row, toast, toastError } from '@/ui';
import { useBillingChange, useMay } from '../queries';
import { DisputeSheet } from './DisputeSheet';

const pendingIn = ({ lines }: Statement) => lines.filter((line) => line.review === 'pending');

/** Approves or disputes every line that awaits review, as they stood when the button was pressed. */
export function ReviewAll({ scope, statement }: { scope: StatementScope; statement: Statement }) {
  const { t } = useTranslation('billing');
  const { euros } = useFormat();
  const [asked, setAsked] = useState<{ to: 'approve' | 'approvePlain' | 'dispute'; seen: Statement } | null>(
    null,
  );
  const seen = asked?.seen ?? statement;
  const pending = pendingIn(seen);
  const body = { ...scope, revision: seen.revision };
  const mayApprove = useMay(statementsApi.approveAll);
  const withoutDifferences = asked?.to === 'approvePlain';
  const approve = useBillingChange(() =>
    api(statementsApi.approveAll, { body: { ...body, withoutDifferences } }),
  );
  const close = () => setAsked(null);
  if (pending.length === 0) return null;

  const plain = pending.filter((line) => !hasDifferences(line));
  const isMixed = plain.length > 0 && plain.length < pending.length;
  const approved = withoutDifferences ? plain : pending;
  const marked = approved.length - plain.length;
  const message = [
    t('statements.approveAllMessage', { total: euros(sumOf(approved, (line) => line.totalEur)) }),
    marked > 0 && t('statements.approveAllMarked', { count: marked }),
  ];
  const approveAll = () =>
    approve.mutate(undefined, {
      onSuccess: ({ lines }) => toast.success(t('statements.approved', { count: lines })),
      onError: toastError,
      onSettled: close,
    });

  return (
    <Row wrap style={{ flexShrink: 1 }}>
      {mayApprove && isMixed && (
        <Button
          variant="primary"
          icon={CheckCheck}
          label={t('statements.approvePlain')}
          onPress={() => setAsked({ to: 'approvePlain', seen: statement })}
        />
      )}
      {mayApprove && (
        <Button
          variant={isMixed ? 'secondary' : 'primary'}
          icon={isMixed ? undefined : CheckCheck}
          label={t('statements.approveAll')}
          onPress={() => setAsked({ to: 'approve', seen: statement })}
        />
      )}
      <Button
        label={t('statements.disputeAll')}
        onPress={() => setAsked({ to: 'dispute', seen: statement })}
      />
      <ConfirmSheet
        open={asked !== null && asked.to !== 'dispute'}
        title={t('statements.approveAllTitle', { count: approved.length })}
        message={message.filter(Boolean).join(' ')}
        confirmLabel={t('statements.approve')}
        loading={approve.isPending}
        onConfirm={approveAll}
        onClose={close}
      />
      {asked?.to === 'dispute' && (
        <DisputeSheet
          count={pending.length}
          send={(reason) => api(statementsApi.disputeAll, { body: { ...body, reason } })}
          onClose={close}
        />
      )}
    </Row>
  );
}

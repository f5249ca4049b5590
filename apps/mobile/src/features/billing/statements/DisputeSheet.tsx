import { Dispute } from '@taxi/domain/api/billing';
import { useTranslation } from 'react-i18next';
import { ReasonField } from '@/parts/ReasonField';
import { FormSheet, toast, useSubmit, useZodForm } from '@/ui';
import { useBillingChange } from '../queries';

const USUAL_REASONS = ['distance', 'tariff', 'waiting', 'cap'] as const;

interface DisputeSheetProps {
  count: number;
  subtitle?: string;
  send: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function DisputeSheet({ count, subtitle, send, onClose }: DisputeSheetProps) {
  const { t } = useTranslation('billing');
  const form = useZodForm(Dispute, { reason: '' });
  const dispute = useBillingChange(send);
  const { submit } = useSubmit(form, async ({ reason }) => {
    await dispute.mutateAsync(reason);
    toast.success(t('statements.disputed', { count }));
    onClose();
  });

  return (
    <FormSheet
      control={form.control}
      title={t('statements.disputeTitle', { count })}
      subtitle={subtitle}
      onClose={onClose}
      submitLabel={t('statements.dispute')}
      onSubmit={submit}
    >
      <ReasonField
        autoFocus
        control={form.control}
        name="reason"
        usual={USUAL_REASONS.map((key) => t(`statements.reasons.${key}`))}
      />
    </FormSheet>
  );
}

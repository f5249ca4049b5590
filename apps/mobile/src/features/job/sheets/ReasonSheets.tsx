import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import { CancelRequest } from '@taxi/domain/jobs/inputs';
import { Text, useZodForm } from '@/ui';
import type { JobSheetProps } from '@/parts/job/open-sheet';
import { ReasonedSheet } from './ReasonedSheet';
import { SubmitButton } from '@/parts/SubmitButton';
import { useReasonedWrite } from './use-reasoned-write';

const Reasoned = CancelRequest.pick({ reason: true });

const PROVIDER_REASONS = ['noDrivers', 'tooFar', 'noSuitableVehicle', 'capTooLow'] as const;
const COMPANY_REASONS = ['clientCancelled', 'otherTransport', 'carRepaired', 'duplicate'] as const;

export const RejectSheet = (props: JobSheetProps) => <ReasonSheet {...props} ending="reject" />;
export const WithdrawSheet = (props: JobSheetProps) => <ReasonSheet {...props} ending="cancel" />;
export const RequestCancelSheet = (props: JobSheetProps) => <ReasonSheet {...props} ending="requestCancel" />;

/** The endings that need nothing but a reason. */
function ReasonSheet({
  job,
  onClose,
  ending,
}: JobSheetProps & { ending: 'reject' | 'cancel' | 'requestCancel' }) {
  const { t } = useTranslation('job');
  const { write, isWriting } = useReasonedWrite({ job, onClose }, ending);
  const form = useZodForm(Reasoned, { reason: '' });
  const submit = form.handleSubmit(({ reason }) =>
    ending === 'requestCancel'
      ? write(jobsApi.requestCancel, { reason })
      : write(jobsApi.advance, { toStatus: ending === 'reject' ? 'rejected' : 'cancelled', reason }),
  );
  const usual = ending === 'reject' ? PROVIDER_REASONS : COMPANY_REASONS;
  return (
    <ReasonedSheet
      job={job}
      title={t(`${ending}.title`)}
      onClose={onClose}
      footer={
        <SubmitButton variant="danger" label={t(`${ending}.confirm`)} loading={isWriting} onPress={submit} />
      }
      control={form.control}
      name="reason"
      usual={usual.map((reason) => t(`reason.${reason}`))}
      above={ending === 'requestCancel' && <Text color="textMuted">{t('requestCancel.explanation')}</Text>}
    />
  );
}

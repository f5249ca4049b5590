import { isRide } from '@taxi/domain/jobs/status';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { updateMe, useMember } from '@/sync';
import { SwitchRow, toastError } from '@/ui';
import { useMyJobs } from './use-my-jobs';

export function DutySwitch() {
  const { t } = useTranslation('driver');
  const { onDuty } = useMember();
  const { data: jobs = [] } = useMyJobs();
  const change = useMutation({
    mutationFn: (next: boolean) => updateMe({ onDuty: next }),
    onError: toastError,
  });

  const inRide = jobs.some(({ status }) => isRide(status));
  const whileOn = inRide ? 'duty.inRide' : 'duty.on';
  const whileOff = inRide ? 'duty.unseen' : 'duty.off';
  return (
    <SwitchRow
      title={t('duty.label')}
      subtitle={t(onDuty ? whileOn : whileOff)}
      value={change.isPending ? change.variables : onDuty}
      disabled={onDuty && inRide}
      onChange={change.mutate}
    />
  );
}

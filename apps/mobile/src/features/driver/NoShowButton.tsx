import { mayDo } from '@taxi/domain/jobs/actions';
import { NoShowReport } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonField } from '@/parts/ReasonField';
import { haptics } from '@/platform/haptics';
import { now, queueNoShow, useMember } from '@/sync';
import { Button, FormSheet, Text, useSubmit, useZodForm } from '@/ui';
import { recorder } from './tracking/device';

const USUAL_REASONS = ['noAnswer', 'wrongPlace', 'left'] as const;

/** Shown at the pickup until a no-show has been reported. */
export function NoShowButton({ job }: { job: Job }) {
  const { t } = useTranslation('driver');
  const member = useMember();
  const [isOpen, setOpen] = useState(false);
  if (job.noShowAt || !mayDo(member, job, 'reportNoShow', now())) return null;
  return (
    <>
      <Button icon={UserX} label={t('noShow.open')} onPress={() => setOpen(true)} />
      {isOpen && <NoShowSheet job={job} onClose={() => setOpen(false)} />}
    </>
  );
}

function NoShowSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const { t } = useTranslation('driver');
  const form = useZodForm(NoShowReport.pick({ reason: true }), { reason: '' });
  const { submit } = useSubmit(form, async ({ reason }) => {
    await queueNoShow(job, reason || undefined, recorder.tapPosition());
    haptics.step();
    onClose();
  });

  return (
    <FormSheet
      control={form.control}
      title={t('noShow.title')}
      submitLabel={t('noShow.send')}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text>{t('noShow.explanation')}</Text>
      <ReasonField
        control={form.control}
        name="reason"
        usual={USUAL_REASONS.map((key) => t(`noShow.${key}`))}
        optional
      />
    </FormSheet>
  );
}

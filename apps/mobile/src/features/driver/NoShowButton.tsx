import { mayDo } from '@taxi/domain/jobs/actions';
import { NoShowReport } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/platform/haptics';
import { now, queueNoShow, useMember } from '@/sync';
import { Button, ChipGroup, FormSheet, Text, TextField, useSubmit, useZodForm } from '@/ui';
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
  const typedReason = useWatch({ control: form.control, name: 'reason' });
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
      <ChipGroup
        label={t('noShow.usual')}
        options={USUAL_REASONS.map((key) => ({ value: t(`noShow.${key}`), label: t(`noShow.${key}`) }))}
        value={typedReason}
        onChange={(reason) => form.setValue('reason', reason)}
      />
      <TextField control={form.control} name="reason" label={t('noShow.reason')} optional />
    </FormSheet>
  );
}

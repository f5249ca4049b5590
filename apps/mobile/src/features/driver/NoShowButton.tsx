import { mayDo } from '@taxi/domain/jobs/actions';
import { NoShowReport } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/platform/haptics';
import { now, queueNoShow, useMember } from '@/sync';
import { Button, Chip, Row, Sheet, showSaveError, Text, TextField, useZodForm } from '@/ui';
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
  const send = form.handleSubmit(({ reason }) =>
    queueNoShow(job, reason || undefined, recorder.tapPosition()).then(
      () => {
        haptics.step();
        onClose();
      },
      (error: unknown) => showSaveError(form, error),
    ),
  );

  return (
    <Sheet
      title={t('noShow.title')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          size="large"
          label={t('noShow.send')}
          loading={form.formState.isSubmitting}
          onPress={send}
        />
      }
    >
      <Text>{t('noShow.explanation')}</Text>
      <Row wrap>
        {USUAL_REASONS.map((key) => (
          <Chip
            key={key}
            label={t(`noShow.${key}`)}
            onPress={() => form.setValue('reason', t(`noShow.${key}`))}
          />
        ))}
      </Row>
      <TextField control={form.control} name="reason" label={t('noShow.reason')} optional />
    </Sheet>
  );
}

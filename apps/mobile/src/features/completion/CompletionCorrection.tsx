import { jobsApi } from '@taxi/domain/api/jobs';
import { addMs } from '@taxi/domain/common/time';
import { COMPLETION_EDIT_WINDOW_MS } from '@taxi/domain/jobs/actions';
import type { Completion, Job } from '@taxi/domain/jobs/model';
import { useTranslation } from 'react-i18next';
import { NeedsConnection } from '@/features/offline';
import { useFormat } from '@/i18n/use-format';
import { isConflict, useJobChange, useOnline } from '@/sync';
import { Banner, Button, showSaveError, TextField, toast, useShortcut } from '@/ui';
import { CompletionFields } from './CompletionFields';
import { CompletionFrame, leaveCompletion } from './CompletionFrame';
import { Total } from './Total';
import { toFormValues, type FormResult } from './typed-completion';
import { useCompletionForm } from './use-completion-form';

/** The dispatcher's edit. `job` is the job as it was opened, so that a colleague's edit is a conflict. */
export function CompletionCorrection({ job, completion }: { job: Job; completion: Completion }) {
  const { t, i18n } = useTranslation('completion');
  const { dateTime } = useFormat();
  const isOnline = useOnline();
  const form = useCompletionForm(job, toFormValues(completion, i18n.language));
  const { change, isPending } = useJobChange();

  const save = form.handleSubmit(async ({ signature: _signature, ...edit }: FormResult) => {
    try {
      await change(jobsApi.editCompletion, {
        params: { id: job.id },
        body: { ...edit, version: job.version },
      });
      toast.success(t('corrected'));
    } catch (error) {
      if (!isConflict(error)) {
        showSaveError(form, error);
        return;
      }
    }
    leaveCompletion(job.id);
  });
  useShortcut('$mod+Enter', t('saveEdit'), () => void save(), { enabled: isOnline && !isPending });

  return (
    <CompletionFrame
      job={job}
      title={t('editTitle')}
      footer={
        <>
          <NeedsConnection />
          <Total job={job} form={form} />
          <Button
            variant="primary"
            size="large"
            label={t('saveEdit')}
            loading={isPending}
            disabled={!isOnline}
            onPress={save}
          />
        </>
      }
    >
      <Banner
        message={t('editUntil', { time: dateTime(addMs(completion.enteredAt, COMPLETION_EDIT_WINDOW_MS)) })}
      />
      <CompletionFields job={job} form={form} gpsKm={completion.gpsKm} />
      <TextField control={form.control} name="notes" label={t('notes')} optional multiline />
      <TextField control={form.control} name="reason" label={t('reason')} optional />
    </CompletionFrame>
  );
}

import { jobsApi } from '@taxi/domain/api/jobs';
import { addMs } from '@taxi/domain/common/time';
import { COMPLETION_EDIT_WINDOW_MS } from '@taxi/domain/jobs/actions';
import type { Completion, Job } from '@taxi/domain/jobs/model';
import { useTranslation } from 'react-i18next';
import { DraftNotice, useDraft, useKeepDraft, type Draft } from '@/parts/drafts';
import { SubmitButton } from '@/parts/SubmitButton';
import { useFormat } from '@/i18n/use-format';
import { isConflict, useJobChange } from '@/sync';
import { Banner, showSaveError, TextField, toast } from '@/ui';
import { CompletionFields } from './CompletionFields';
import { CompletionFrame, leaveCompletion, UnfilledFrame } from './CompletionFrame';
import { Total } from './Total';
import {
  CompletionDraft,
  toFormValues,
  type FormResult,
  type FormValues,
} from '@taxi/client/completion/typed-completion';
import { useCompletionForm } from './use-completion-form';

interface Props {
  /** As it was opened, so that a colleague's edit is a conflict. */
  job: Job;
  completion: Completion;
  /** Must open the form again on the job as it now stands. The draft brings back what was typed. */
  onConflict: () => void;
}

/** The dispatcher's edit. */
export function CompletionCorrection(props: Props) {
  const { t } = useTranslation('completion');
  const draft = useDraft<FormValues>({ slot: 'correction', origin: props.job.id, schema: CompletionDraft });
  if (!draft.query.isSuccess)
    return <UnfilledFrame job={props.job} title={t('editTitle')} query={draft.query} />;
  return <Form {...props} draft={draft} />;
}

function Form({ job, completion, onConflict, draft }: Props & { draft: Draft<FormValues> }) {
  const { t, i18n } = useTranslation('completion');
  const { dateTime } = useFormat();
  const saved = toFormValues(completion, i18n.language);
  const form = useCompletionForm(job, { ...saved, ...draft.query.data });
  const { gpsKm, gpsEstimated = false } = completion;
  const measure = gpsKm === null ? null : { km: gpsKm, isEstimate: gpsEstimated };
  const keptDraft = useKeepDraft(form, draft, saved);
  const { change, isPending } = useJobChange();

  const save = form.handleSubmit(async ({ signature: _signature, ...edit }: FormResult) => {
    try {
      await change(jobsApi.editCompletion, {
        params: { id: job.id },
        body: { ...edit, version: job.version },
      });
    } catch (error) {
      if (isConflict(error)) onConflict();
      else showSaveError(form, error);
      return;
    }
    await draft.erase();
    toast.success(t('corrected'));
    leaveCompletion(job.id);
  });

  return (
    <CompletionFrame
      job={job}
      title={t('editTitle')}
      footer={
        <>
          <Total job={job} form={form} />
          <SubmitButton size="large" label={t('saveEdit')} loading={isPending} onPress={save} />
        </>
      }
    >
      <Banner
        message={t('editUntil', { time: dateTime(addMs(completion.enteredAt, COMPLETION_EDIT_WINDOW_MS)) })}
      />
      <DraftNotice {...keptDraft} />
      <CompletionFields job={job} form={form} measure={measure} />
      <TextField control={form.control} name="notes" label={t('notes')} optional multiline />
      <TextField control={form.control} name="reason" label={t('reason')} optional />
    </CompletionFrame>
  );
}

import { draftCompletion } from '@taxi/domain/billing/completion-draft';
import type { FieldError } from '@taxi/domain/common/field-errors';
import type { Job } from '@taxi/domain/jobs/model';
import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraft, useKeepDraft, type Draft } from '@/parts/drafts';
import { afterPaint, refuseTap, useGuardedPress } from '@/features/driver';
import { recorder } from '@/features/driver';
import { haptics } from '@/platform/haptics';
import { now, queueCompletion, useRefusedCompletion } from '@/sync';
import { Banner, MainButton, showSaveError, TextField, toast } from '@/ui';
import { CompletionFields } from './CompletionFields';
import { CompletionFrame, leaveCompletion, UnfilledFrame } from './CompletionFrame';
import { SignatureField } from './SignatureField';
import { Total } from './Total';
import { CompletionDraft, toFormValues, type FormResult, type FormValues } from './typed-completion';
import { useCompletionForm } from './use-completion-form';

interface Props {
  job: Job;
  /** False once the job has been cancelled, reassigned or completed beneath the open form. */
  stillApplies: boolean;
}

interface Start {
  filledIn: FormValues;
  gpsKm: number | null;
  errors?: FieldError[];
}

/** The form, filled in from a refused attempt, or else from the ride and whatever was typed before. */
export function NewCompletion({ job, stillApplies }: Props) {
  const { t, i18n } = useTranslation('completion');
  const draft = useDraft<FormValues>({ slot: 'completion', origin: job.id, schema: CompletionDraft });
  const refused = useRefusedCompletion(job.id);
  const start = useQuery({
    queryKey: ['completion-start', job.id],
    gcTime: 0,
    staleTime: 'static',
    async queryFn(): Promise<Start> {
      if (refused) {
        const { completion, errors } = refused;
        return {
          filledIn: toFormValues(completion, i18n.language),
          gpsKm: completion.gpsKm ?? null,
          errors,
        };
      }
      const gpsKm = await recorder.measuredKm(job.id);
      const filledIn = toFormValues(draftCompletion(job, { now: now(), gpsKm }), i18n.language);
      return { filledIn, gpsKm };
    },
  });
  if (!start.data || !draft.query.isSuccess)
    return <UnfilledFrame job={job} title={t('title')} query={start.data ? draft.query : start} />;
  return <Form {...{ job, stillApplies, draft }} start={start.data} />;
}

function Form({ job, stillApplies, start, draft }: Props & { start: Start; draft: Draft<FormValues> }) {
  const { t } = useTranslation('completion');
  const { filledIn, gpsKm, errors } = start;
  const form = useCompletionForm(job, { ...filledIn, ...draft.query.data });
  useKeepDraft(form, draft, filledIn);
  const { isSubmitting } = useFormState({ control: form.control });

  useEffect(() => errors && showSaveError(form, { errors }), [form, errors]);

  async function complete({ reason: _reason, signature, ...completion }: FormResult) {
    const declared = { ...completion, gpsKm, signature: signature || null };
    try {
      await queueCompletion(job, declared, recorder.tapPosition());
    } catch (error) {
      refuseTap();
      showSaveError(form, error);
      return;
    }
    haptics.success();
    if (stillApplies) toast.success(t('completed'));
    leaveCompletion(job.id);
    await draft.erase();
  }

  return (
    <CompletionFrame
      job={job}
      title={t('title')}
      footer={
        <>
          <Total job={job} form={form} />
          <CompleteButton onPress={form.handleSubmit(complete, refuseTap)} loading={isSubmitting} />
        </>
      }
    >
      {!stillApplies && !isSubmitting && <Banner tone="warning" message={t('changedMeanwhile')} />}
      <CompletionFields job={job} form={form} gpsKm={gpsKm} />
      <SignatureField form={form} />
      <TextField control={form.control} name="notes" label={t('notes')} optional multiline />
    </CompletionFrame>
  );
}

function CompleteButton({ onPress, loading }: { onPress: () => Promise<void>; loading: boolean }) {
  const { t } = useTranslation('completion');
  const press = useGuardedPress(() => !loading && afterPaint(() => void onPress()));
  return <MainButton size="huge" icon={Check} label={t('submit')} loading={loading} {...press} />;
}

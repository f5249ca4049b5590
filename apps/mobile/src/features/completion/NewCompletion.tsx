import type { FieldError } from '@taxi/domain/common/field-errors';
import { MINUTE, msBetween } from '@taxi/domain/common/time';
import { asTyped } from '@taxi/domain/common/typed-number';
import { destinationOf, pickupOf, type Job } from '@taxi/domain/jobs/model';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { afterPaint, recorder, refuseTap, useGuardedPress } from '@/features/driver';
import { PhotoButton, Photos } from '@/features/photos';
import { useFormat } from '@/i18n/use-format';
import { useDraft } from '@/parts/drafts';
import {
  CompletionDraft,
  toCompletion,
  type FormResult,
  type FormValues,
} from '@taxi/client/completion/typed-completion';
import { haptics } from '@/platform/haptics';
import {
  keepForm,
  now,
  queueCompletion,
  useJobsWhere,
  useKeptForm,
  useMember,
  useRefusedCompletion,
  type KeptForm,
} from '@/sync';
import { Banner, Button, MainButton, Row, showSaveError, TextField, toast, toastError } from '@/ui';
import { CompletionFields } from './CompletionFields';
import { CompletionFrame, leaveCompletion, UnfilledFrame } from './CompletionFrame';
import { openingForm } from '@taxi/client/completion/opening-form';
import { SignatureField } from './SignatureField';
import { Total } from './Total';
import { useCompletionForm } from './use-completion-form';

/** A form that is opened again after this long may have been opened too early the first time. */
const REOPENED_AFTER_MS = 2 * MINUTE;

const measureRide = (job: Job) => recorder.measure(job.id, { from: pickupOf(job), to: destinationOf(job) });

/** The form of a job that is in sight, as `openingForm` fills it in. */
export function NewCompletion({ job, stillApplies }: { job: Job; stillApplies: boolean }) {
  const { t, i18n } = useTranslation('completion');
  const member = useMember();
  const draft = useDraft<FormValues>({ slot: 'completion', origin: job.id, schema: CompletionDraft });
  const kept = useKeptForm(job.id);
  const refused = useRefusedCompletion(job.id);
  const start = useQuery({
    queryKey: ['completion-start', job.id],
    networkMode: 'always',
    gcTime: 0,
    staleTime: 'static',
    async queryFn() {
      const [measure, typed] = await Promise.all([measureRide(job), draft.read()]);
      const sources = {
        now: now(),
        language: i18n.language,
        measure,
        kept,
        refused: refused?.completion,
        draft: typed,
      };
      const opening = openingForm(job, sources);
      // A dispatcher who only looks in has nothing to keep, and a refused form is in the queue.
      if (opening.isTouched || (job.driverId === member.id && !refused)) await keepForm(opening);
      if (typed) await draft.erase();
      return { opening, errors: refused?.errors };
    },
  });
  if (!start.data) return <UnfilledFrame job={job} title={t('title')} query={start} />;
  return <CompletionForm {...start.data} job={job} onRide={stillApplies ? job : undefined} />;
}

interface FormProps {
  opening: KeptForm;
  job: KeptForm['job'];
  /** Left out once the job has been cancelled, reassigned or completed beneath the form. */
  onRide?: Job;
  errors?: FieldError[];
}

export function CompletionForm({ opening, job, onRide, errors }: FormProps) {
  const { t, i18n } = useTranslation(['completion', 'rides', 'photos']);
  const { time } = useFormat();
  const form = useCompletionForm(job, opening.values as FormValues);
  const { isSubmitting } = useFormState({ control: form.control });
  const [{ measure, takenAt }, setTaken] = useState<Pick<KeptForm, 'measure' | 'takenAt'>>(opening);
  const [openedAt] = useState(now);
  const isSent = useRef(false);
  const takesPhotos = useJobsWhere(({ id }) => id === job.id).length > 0;

  function keep(taken = { measure, takenAt }) {
    const values = form.getValues() as KeptForm['values'];
    if (!isSent.current) keepForm({ job, values, ...taken, isTouched: true }).catch(toastError);
  }
  const onEdit = useEffectEvent(() => keep());
  // Only an edit names a field.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ name }) => name && onEdit() }),
    [form],
  );
  useEffect(() => errors && showSaveError(form, { errors }), [form, errors]);

  async function takeNow(ride: Job) {
    const taken = { measure: await measureRide(ride), takenAt: now() };
    setTaken(taken);
    form.setValue('dropoffAt', taken.takenAt);
    if (taken.measure) form.setValue('distanceKm', asTyped(taken.measure.km, i18n.language));
    keep(taken);
  }

  async function complete(result: FormResult) {
    const completion = toCompletion(result, measure);
    isSent.current = true;
    try {
      await queueCompletion(job, completion, recorder.tapPosition());
    } catch (error) {
      isSent.current = false;
      refuseTap();
      showSaveError(form, error);
      return;
    }
    haptics.success();
    if (onRide) {
      toast.success(t('completed'));
      leaveCompletion(job.id);
    } else router.replace('/not-sent');
  }

  return (
    <CompletionFrame
      job={job}
      title={t('title')}
      footer={
        <>
          <Total job={job} form={form} />
          <CompleteButton onPress={() => form.handleSubmit(complete, refuseTap)()} loading={isSubmitting} />
        </>
      }
    >
      {!onRide && !isSubmitting && <Banner tone="warning" message={t('changedMeanwhile')} />}
      {onRide && msBetween(takenAt, openedAt) > REOPENED_AFTER_MS && (
        <Banner
          message={t('rides:takenEarlier', { time: time(takenAt) })}
          action={
            <Button label={t('rides:takeNow')} onPress={() => void takeNow(onRide).catch(toastError)} />
          }
        />
      )}
      <CompletionFields job={job} form={form} measure={measure} />
      {takesPhotos && (
        <>
          <Photos jobId={job.id} />
          <Row wrap>
            <PhotoButton job={job} label={t('photos:ofReceipt')} />
          </Row>
        </>
      )}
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

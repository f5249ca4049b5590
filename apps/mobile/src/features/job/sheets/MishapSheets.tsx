import { ridesApi } from '@taxi/domain/api/rides';
import { asTyped, typedNumber } from '@taxi/domain/common/typed-number';
import { pickupTimeZone } from '@taxi/domain/common/zones';
import { stepTimeRange } from '@taxi/domain/jobs/changes/step-corrections';
import {
  CancelOutcome,
  CorrectionRequest,
  HandBack,
  LateCharge,
  StepCorrection,
} from '@taxi/domain/jobs/inputs';
import { DriverStep, isRide, STEP_BEFORE, STEP_TIME } from '@taxi/domain/jobs/status';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useJobFormat } from '@/i18n/use-format';
import { refreshJobSheet, type JobSheetProps } from '@/parts/job/open-sheet';
import { ReasonField } from '@/parts/ReasonField';
import { SubmitButton } from '@/parts/SubmitButton';
import { changeJob, isConflict, now, queueHandBack, useMember } from '@/sync';
import { jobStore } from '@/sync/jobs/app-jobs';
import {
  ChoiceField,
  DateTimeField,
  FormSheet,
  MainButton,
  Text,
  TextField,
  toast,
  useSubmit,
  useZodForm,
} from '@/ui';
import { ReasonedSheet } from './ReasonedSheet';
import { useReasonedWrite } from './use-reasoned-write';

const Reasoned = HandBack.pick({ reason: true });

export function UndoSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation(['rides', 'common']);
  const { write, isWriting } = useReasonedWrite({ job, onClose }, 'undo');
  const form = useZodForm(Reasoned, { reason: '' });
  const submit = form.handleSubmit((body) => write(ridesApi.undo, body));
  if (!isRide(job.status)) return null;
  return (
    <ReasonedSheet
      job={job}
      title={t('undo.question', { step: t(`common:status.${job.status}`) })}
      onClose={onClose}
      footer={<SubmitButton label={t('undo.confirm')} loading={isWriting} onPress={submit} />}
      control={form.control}
      name="reason"
      usual={[t('undo.slip'), t('undo.wrongJob')]}
      above={
        <Text color="textMuted">
          {t('undo.explanation', { status: t(`common:status.${STEP_BEFORE[job.status]}`) })}
        </Text>
      }
    />
  );
}

export function HandBackSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation('rides', { keyPrefix: 'handBack' });
  const { role } = useMember();
  const form = useZodForm(Reasoned, { reason: '' });
  const { submit, isSubmitting } = useSubmit(form, async ({ reason }) => {
    await queueHandBack(job, reason);
    onClose();
    if (role === 'driver') router.navigate('/my-jobs');
  });
  return (
    <ReasonedSheet
      job={job}
      title={t('title')}
      onClose={onClose}
      footer={<MainButton variant="danger" label={t('confirm')} loading={isSubmitting} onPress={submit} />}
      control={form.control}
      name="reason"
      usual={[t('breakdown'), t('unwell'), t('tooLate')]}
      above={<Text color="textMuted">{t('explanation')}</Text>}
    />
  );
}

export function AskForCorrectionSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation('rides', { keyPrefix: 'correction' });
  const form = useZodForm(CorrectionRequest, { reason: '' });
  const { submit } = useSubmit(form, async (body) => {
    await changeJob(ridesApi.askForCorrection, { params: { id: job.id }, body });
    toast.success(t('done'));
    onClose();
  });
  return (
    <FormSheet
      control={form.control}
      title={t('title')}
      submitLabel={t('confirm')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField control={form.control} name="reason" label={t('explanation')} multiline autoFocus />
    </FormSheet>
  );
}

/** After a conflict, which `changeJob` has explained, the sheet stays with what was typed. */
function stayOpenOnConflict(jobId: string, error: unknown) {
  const latest = jobStore.get(jobId);
  if (!isConflict(error) || !latest) throw error;
  refreshJobSheet(latest);
}

const TypedStepTime = StepCorrection.omit({ version: true });

export function StepTimeSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation(['rides', 'common']);
  const taken = DriverStep.options.filter((one) => job[STEP_TIME[one]] !== null);
  const last = taken.at(-1) ?? 'en_route';
  const form = useZodForm(TypedStepTime, { toStatus: last, at: job[STEP_TIME[last]] ?? '', reason: '' });
  const { control } = form;
  const step = useWatch({ control, name: 'toStatus' });
  const recordedAt = job[STEP_TIME[step]];
  const { earliest, latest } = stepTimeRange(job, step, now());
  const { when } = useJobFormat(job);
  useEffect(() => form.setValue('at', recordedAt ?? ''), [form, recordedAt]);
  const { submit } = useSubmit(form, (typed) =>
    changeJob(ridesApi.setStepTime, {
      params: { id: job.id },
      body: { ...typed, version: job.version },
    }).then(onClose, (error: unknown) => stayOpenOnConflict(job.id, error)),
  );
  return (
    <FormSheet
      control={control}
      title={t('stepTime.title')}
      submitLabel={t('stepTime.confirm')}
      onSubmit={submit}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="toStatus"
        label={t('stepTime.step')}
        options={taken.map((value) => ({ value, label: t(`common:status.${value}`) }))}
      />
      <DateTimeField
        control={control}
        name="at"
        timeZone={pickupTimeZone(job)}
        label={t('stepTime.at', { from: when(earliest, now()), to: when(latest, now()) })}
      />
      <ReasonField control={control} name="reason" usual={[t('stepTime.late'), t('stepTime.early')]} />
    </FormSheet>
  );
}

const TypedCharge = LateCharge.pick({ outcome: true }).extend({
  chargeEur: typedNumber(LateCharge.shape.chargeEur),
});

export function AddChargeSheet({ job, onClose }: JobSheetProps) {
  const { t, i18n } = useTranslation(['rides', 'job']);
  const { write } = useReasonedWrite({ job, onClose }, 'addCharge');
  const form = useZodForm(TypedCharge, {
    outcome: job.cancelOutcome ?? (job.onSiteAt ? 'no_show' : 'late_cancellation'),
    chargeEur: asTyped(job.tariff?.noShowFeeEur || null, i18n.language, 2),
  });
  const { submit, field } = useSubmit(form, (body) => write(ridesApi.addCharge, body));
  return (
    <FormSheet
      control={form.control}
      title={t('charge.title')}
      submitLabel={t('charge.confirm')}
      onSubmit={submit}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="outcome"
        label={t('job:cancel.outcome')}
        options={CancelOutcome.options.map((value) => ({ value, label: t(`job:outcome.${value}`) }))}
      />
      <TextField
        {...field('chargeEur')}
        kind="decimal"
        unit="€"
        label={t('job:cancel.charge')}
        hint={t('charge.explanation')}
      />
    </FormSheet>
  );
}

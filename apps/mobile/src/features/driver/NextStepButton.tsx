import { mayDo } from '@taxi/domain/jobs/actions';
import type { Job } from '@taxi/domain/jobs/model';
import { doubtAboutSettingOff } from '@taxi/domain/jobs/setting-off';
import { nextStep, type DriverStep } from '@taxi/domain/jobs/status';
import { nextStop } from '@taxi/domain/jobs/stops';
import { router } from 'expo-router';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { now, queueStep, useJobs, useMember } from '@/sync';
import { ConfirmSheet } from '@/ui';
import { noteDrivenHere } from './preferences';
import { afterPaint, refuseTap, tapFailed } from './tap-guard';
import { GuardedButton } from './GuardedButton';
import { StopButton } from './StopButton';
import { recorder } from './tracking/device';
import { usePositionReady } from './tracking/use-position-ready';

const ICONS = { en_route: CarTaxiFront, on_site: MapPin, passenger_on_board: UserCheck, completed: Flag };

const DOUBLE_TAP_MS = 300;

function openCompletion(jobId: string) {
  haptics.step();
  afterPaint(() => router.push(`/jobs/${jobId}/completion`));
}

/** The driver's one large button; a plain one for a dispatcher acting for them; nothing for anyone else. */
export function NextStepButton({ job }: { job: Job }) {
  const { t } = useTranslation(['driver', 'common', 'rides']);
  const member = useMember();
  const isMine = job.driverId === member.id;
  const { when } = useJobFormat(job);
  const { data: held = [] } = useJobs({ view: 'active', driverId: job.driverId ?? undefined });
  const [asked, setAsked] = useState<{ jobId: string; doubt: 'too_early' | 'passenger_on_board' }>();
  usePositionReady(isMine && job.status === 'assigned');

  const step = nextStep(job.status);
  if (!step || !mayDo(member, job, step === 'completed' ? 'complete' : step, now())) return null;

  async function take(toStatus: DriverStep) {
    setAsked(undefined);
    await queueStep(job, toStatus, recorder.tapPosition());
    haptics.step();
    if (isMine) noteDrivenHere(job.id);
  }

  function press(toStatus: DriverStep) {
    const doubt = toStatus === 'en_route' && doubtAboutSettingOff(job, held, now());
    if (!doubt) return void take(toStatus).catch(tapFailed);
    refuseTap();
    // After a pause, so that the second half of a double tap cannot answer the question.
    setTimeout(() => setAsked({ jobId: job.id, doubt }), DOUBLE_TAP_MS);
  }

  const stop = nextStop(job);
  if (stop) return <StopButton job={job} stop={stop} isMine={isMine} onSkip={() => openCompletion(job.id)} />;

  const onBehalf =
    step === 'completed' ? t('completeOnBehalf') : t('stepOnBehalf', { status: t(`common:status.${step}`) });
  return (
    <>
      <GuardedButton
        variant={isMine ? 'primary' : 'secondary'}
        size={isMine ? 'huge' : 'regular'}
        icon={ICONS[step]}
        label={isMine ? t(`step.${step}`) : onBehalf}
        onPress={() => (step === 'completed' ? openCompletion(job.id) : press(step))}
      />
      {asked?.jobId === job.id && step === 'en_route' && (
        <ConfirmSheet
          title={t('rides:setOff.question')}
          message={t(`rides:setOff.${asked.doubt}`, { time: when(job.scheduledAt, now()) })}
          confirmLabel={t('step.en_route')}
          cancelLabel={t('rides:setOff.notYet')}
          onConfirm={() => void take(step).catch(tapFailed)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}

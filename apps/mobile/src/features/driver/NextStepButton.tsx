import { mayDo } from '@taxi/domain/jobs/actions';
import { MAX_JOBS_PER_DRIVER } from '@taxi/domain/jobs/assignment';
import type { Job } from '@taxi/domain/jobs/model';
import { nextStep, type DriverStep } from '@taxi/domain/jobs/status';
import { router } from 'expo-router';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/platform/haptics';
import { now, queueStep, useMember } from '@/sync';
import { Button, toastError } from '@/ui';
import { useDriverPreferences } from './preferences';
import { useTapGuard } from './tap-guard';
import { recorder } from './tracking/device';
import { usePositionReady } from './tracking/use-position-ready';
import { useReportSeen } from './use-report-seen';

const ICONS = { en_route: CarTaxiFront, on_site: MapPin, passenger_on_board: UserCheck, completed: Flag };

function noteDrivenHere(jobId: string) {
  useDriverPreferences.setState(({ drivenHere }) => ({
    drivenHere: [...new Set([jobId, ...drivenHere])].slice(0, MAX_JOBS_PER_DRIVER),
  }));
}

/** The driver's one large button; a plain one for a dispatcher acting for them; nothing for anyone else. */
export function NextStepButton({ job }: { job: Job }) {
  const { t } = useTranslation(['driver', 'common']);
  const member = useMember();
  const { isResting, guard } = useTapGuard();
  const [tapped, setTapped] = useState<{ job: Job; toStatus: DriverStep }>();
  const isMine = job.driverId === member.id;
  usePositionReady(isMine && job.status === 'assigned');
  useReportSeen(isMine ? [job] : []);

  const step = nextStep(job.status);
  if (!step || !mayDo(member, job, step === 'completed' ? 'complete' : step, now())) return null;

  function take(toStatus: DriverStep) {
    setTapped({ job, toStatus });
    if (isMine) noteDrivenHere(job.id);
    queueStep(job, toStatus, recorder.tapPosition()).catch((error: unknown) => {
      setTapped(undefined);
      haptics.refusal();
      toastError(error);
    });
  }

  // The button answers in the tap's own frame; the rest of the screen follows once the tap is stored.
  const shown = (isResting && tapped?.job === job && nextStep(tapped.toStatus)) || step;
  const onBehalf =
    shown === 'completed'
      ? t('completeOnBehalf')
      : t('stepOnBehalf', { status: t(`common:status.${shown}`) });
  return (
    <Button
      variant={isMine ? 'primary' : 'secondary'}
      size={isMine ? 'huge' : 'regular'}
      icon={ICONS[shown]}
      label={isMine ? t(`step.${shown}`) : onBehalf}
      disabled={isResting}
      onPress={guard(() => {
        haptics.step();
        if (step === 'completed') router.push(`/jobs/${job.id}/completion`);
        else take(step);
      })}
    />
  );
}

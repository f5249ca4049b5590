import { mayDo } from '@taxi/domain/jobs/actions';
import type { Job } from '@taxi/domain/jobs/model';
import { nextStep, type DriverStep } from '@taxi/domain/jobs/status';
import { router } from 'expo-router';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/platform/haptics';
import { now, queueStep, useMember } from '@/sync';
import { Button, toastError, type ButtonProps } from '@/ui';
import { noteDrivenHere } from './preferences';
import { afterPaint, refuseTap, useGuardedPress } from './tap-guard';
import { recorder } from './tracking/device';
import { usePositionReady } from './tracking/use-position-ready';

const ICONS = { en_route: CarTaxiFront, on_site: MapPin, passenger_on_board: UserCheck, completed: Flag };

function openCompletion(jobId: string) {
  haptics.step();
  afterPaint(() => router.push(`/jobs/${jobId}/completion`));
}

function refuse(error: unknown) {
  refuseTap();
  toastError(error);
}

/** The driver's one large button; a plain one for a dispatcher acting for them; nothing for anyone else. */
export function NextStepButton({ job }: { job: Job }) {
  const { t } = useTranslation(['driver', 'common']);
  const member = useMember();
  const isMine = job.driverId === member.id;
  usePositionReady(isMine && job.status === 'assigned');

  const step = nextStep(job.status);
  if (!step || !mayDo(member, job, step === 'completed' ? 'complete' : step, now())) return null;

  async function take(toStatus: DriverStep) {
    await queueStep(job, toStatus, recorder.tapPosition());
    haptics.step();
    if (isMine) noteDrivenHere(job.id);
  }

  const onBehalf =
    step === 'completed' ? t('completeOnBehalf') : t('stepOnBehalf', { status: t(`common:status.${step}`) });
  return (
    <GuardedButton
      variant={isMine ? 'primary' : 'secondary'}
      size={isMine ? 'huge' : 'regular'}
      icon={ICONS[step]}
      label={isMine ? t(`step.${step}`) : onBehalf}
      onPress={() => (step === 'completed' ? openCompletion(job.id) : void take(step).catch(refuse))}
    />
  );
}

/** Apart, so that the frame of a tap redraws nothing else. */
function GuardedButton({ onPress, ...button }: ButtonProps & { onPress: () => void }) {
  return <Button {...button} {...useGuardedPress(onPress)} />;
}

import { MINUTE, msBetween } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { isRide, type DriverStep } from '@taxi/domain/jobs/status';
import { lastStopReached } from '@taxi/domain/jobs/stops';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { now, queueStopUndo, queueUndo, useMember } from '@/sync';
import { ConfirmSheet } from '@/ui';
import { GuardedButton } from './GuardedButton';
import { tapFailed } from './tap-guard';

/** A slip is noticed at once. Later, the slip is more likely to be this button, and it would cost a true time. */
const SLIP_MS = 2 * MINUTE;

/** Takes back the driver's own last step, with no coverage too. */
export function UndoButton({ job }: { job: Job }) {
  const { t } = useTranslation(['rides', 'driver', 'trips']);
  const { time } = useJobFormat(job);
  const member = useMember();
  const [askedAbout, setAskedAbout] = useState<DriverStep>();
  const { status } = job;
  if (job.driverId !== member.id || !isRide(status)) return null;

  const stop = lastStopReached(job);
  if (stop) {
    return (
      <GuardedButton
        variant="ghost"
        icon={Undo2}
        label={t('undo.own', { step: t('trips:stop.reach', { number: stop.index + 1 }) })}
        onPress={() => void queueStopUndo(job, stop).then(haptics.step, tapFailed)}
      />
    );
  }

  function undo(step: DriverStep) {
    setAskedAbout(undefined);
    queueUndo(job, step).then(haptics.step, tapFailed);
  }

  const step = t(`driver:step.${status}`);
  return (
    <>
      <GuardedButton
        variant="ghost"
        icon={Undo2}
        label={t('undo.own', { step })}
        onPress={() => (msBetween(job.statusAt, now()) < SLIP_MS ? undo(status) : setAskedAbout(status))}
      />
      {askedAbout === status && (
        <ConfirmSheet
          destructive
          title={t('undo.question', { step })}
          message={t(status === 'passenger_on_board' ? 'undo.kmLost' : 'undo.timeLost', {
            time: time(job.statusAt),
          })}
          confirmLabel={t('undo.confirm')}
          onConfirm={() => undo(status)}
          onClose={() => setAskedAbout(undefined)}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import type { Job } from '@taxi/domain/jobs/model';
import type { Stranding } from '@taxi/domain/jobs/stranded';
import { CommandButton } from '@/parts/job/CommandButton';
import type { Command } from '@/parts/job/commands';
import { Banner, Button } from '@/ui';
import { useCrewNotes } from '../use-crew-notes';

const WAYS_OUT = {
  driver: 'reassign',
  driver_off_duty: 'reassign',
  vehicle: 'changeVehicle',
  vehicle_too_small: 'changeVehicle',
  vehicle_shared: 'changeVehicle',
  pencilled_driver: 'pencil',
  pencilled_off_duty: 'pencil',
  no_vehicle: 'cancel',
} as const satisfies Record<Stranding, Command>;

/** Says that a job has lost its driver or its car, beside the button that puts it right. */
export function StrandedNotice({ job }: { job: Job }) {
  const { t } = useTranslation(['job', 'dispatch']);
  const { stranded } = useCrewNotes(job);
  if (!stranded) return null;
  const wayOut = WAYS_OUT[stranded];
  // A ride with its passenger on board cannot be reassigned, only finished.
  const mustFinish = wayOut === 'reassign' && job.status === 'passenger_on_board';
  return (
    <Banner
      tone="danger"
      title={t(`stranded.${stranded}`)}
      message={t(`dispatch:advice.${mustFinish ? 'finish' : wayOut}`)}
      action={
        mustFinish ? (
          <Button label={t('dispatch:finish')} href={`/jobs/${job.id}/completion`} />
        ) : (
          <CommandButton command={wayOut} job={job} />
        )
      }
    />
  );
}

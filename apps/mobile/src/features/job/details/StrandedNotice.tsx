import { useTranslation } from 'react-i18next';
import type { Job } from '@taxi/domain/jobs/model';
import { WAYS_OUT } from '@taxi/domain/jobs/needs-attention';
import { CommandButton } from '@/parts/job/CommandButton';
import { Banner, Button } from '@/ui';
import { useCrewNotes } from '../use-crew-notes';

/** Says that a job has lost its driver or its car, beside the button that puts it right. */
export function StrandedNotice({ job }: { job: Job }) {
  const { t } = useTranslation(['job', 'dispatch']);
  const { stranded } = useCrewNotes(job);
  if (!stranded) return null;
  const action = WAYS_OUT[stranded];
  const wayOut = action === 'assign' ? 'reassign' : action;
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

import type { Job } from '@taxi/domain/jobs/model';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/ui';
import { ScheduledTime } from './ScheduledTime';

/** A job that is not the one in hand. Pressing it makes it so. */
export function WaitingJob({ job, onChoose }: { job: Job; onChoose: (jobId: string) => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<ScheduledTime job={job} />}
      title={job.pickupAddress}
      subtitle={`${t(`status.${job.status}`)} · ${job.clientName}`}
      onPress={() => onChoose(job.id)}
    />
  );
}

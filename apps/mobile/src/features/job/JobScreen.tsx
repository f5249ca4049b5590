import { useTranslation } from 'react-i18next';
import { NeedsConnection } from '@/features/offline';
import { useJob, useMember } from '@/sync';
import { Screen, useLayout } from '@/ui';
import { JobPane } from './details/JobPane';

export function JobScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation('job');
  const { isDesk } = useLayout();
  const { role } = useMember();
  const job = useJob(jobId).data;
  return (
    <Screen
      layout="fill"
      back="/"
      title={job?.caseRef ? t('titleWithCase', { caseRef: job.caseRef }) : t('title')}
    >
      {role !== 'driver' && <NeedsConnection />}
      <JobPane jobId={jobId} mapBeside={isDesk} />
    </Screen>
  );
}

import type { Job } from '@taxi/domain/jobs/model';
import type { ReactNode } from 'react';
import { BesideJobMap } from '@/features/driver/job-maps';
import { Column, goBack, Screen } from '@/ui';

export const leaveCompletion = (jobId: string) => goBack(`/jobs/${jobId}`);

export function CompletionFrame(props: { job: Job; title: string; footer: ReactNode; children: ReactNode }) {
  const { job, title, footer, children } = props;
  const subtitle = [job.clientName, job.caseRef].filter(Boolean).join(' · ');
  return (
    <BesideJobMap jobId={job.id}>
      <Screen title={title} subtitle={subtitle} back={`/jobs/${job.id}`} footer={footer}>
        <Column gap="lg">{children}</Column>
      </Screen>
    </BesideJobMap>
  );
}

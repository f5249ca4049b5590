import type { Job } from '@taxi/domain/jobs/model';
import type { ComponentProps, ReactNode } from 'react';
import { Column, goBack, QueryView, Screen } from '@/ui';

export const leaveCompletion = (jobId: string) => goBack(`/jobs/${jobId}`);

interface FrameProps {
  job: Job;
  title: string;
}

export function CompletionFrame(props: FrameProps & { footer?: ReactNode; children: ReactNode }) {
  const { job, title, footer, children } = props;
  const subtitle = [job.clientName, job.caseRef].filter(Boolean).join(' · ');
  return (
    <Screen title={title} subtitle={subtitle} back={`/jobs/${job.id}`} footer={footer}>
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}

/** The form's title and way back, while what fills it is being read from the device or could not be. */
export function UnfilledFrame({
  query,
  ...frame
}: FrameProps & Pick<ComponentProps<typeof QueryView>, 'query'>) {
  return (
    <CompletionFrame {...frame}>
      <QueryView query={query} loading={null}>
        {() => null}
      </QueryView>
    </CompletionFrame>
  );
}

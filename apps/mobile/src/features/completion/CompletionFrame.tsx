import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FormJob } from '@/sync';
import { Column, ErrorState, goBack, Screen } from '@/ui';

export const leaveCompletion = (jobId: string) => goBack(`/jobs/${jobId}`);

interface FrameProps {
  job: FormJob;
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
export function UnfilledFrame({ query, ...frame }: FrameProps & { query: UseQueryResult }) {
  return (
    <CompletionFrame {...frame}>
      {query.error && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
    </CompletionFrame>
  );
}

import { useMemo } from 'react';
import type { DeskFacts } from '@taxi/domain/jobs/needs-attention';
import type { Arrival } from '@taxi/domain/roads/arrival';
import type { Conversation } from '@taxi/domain/messages/model';
import { useConversations } from '@/features/messages';
import { useArrivals } from '@/parts/roads/queries';
import { useJobsWhere } from '@/sync';
import { useLiveOpenClaims } from './use-open-claims';

const runningLate = (arrivals: Arrival[]) =>
  arrivals.filter(({ willBeLate }) => willBeLate).map(({ jobId }) => jobId);

const talkedAbout = (conversations: Conversation[]) => ({
  unread_message: conversations.filter(({ unread }) => unread > 0).map(({ jobId }) => jobId),
  complaint: conversations.filter(({ complaintSince }) => complaintSince).map(({ jobId }) => jobId),
});

/** The ids of the jobs that need attention for a reason that the job itself does not show. */
export function useFlagged(): DeskFacts['flagged'] {
  const isAnyEnRoute = useJobsWhere(({ status }) => status === 'en_route').length > 0;
  const forecast = useArrivals(runningLate, isAnyEnRoute);
  const willBeLate = isAnyEnRoute ? forecast : undefined;
  const claims = useLiveOpenClaims();
  const byMessages = useConversations(talkedAbout);
  return useMemo(
    () => ({ will_be_late: willBeLate, late_report: claims?.map(({ jobId }) => jobId), ...byMessages }),
    [claims, willBeLate, byMessages],
  );
}

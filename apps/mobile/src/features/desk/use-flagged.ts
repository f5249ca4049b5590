import { useMemo } from 'react';
import type { DeskFacts } from '@taxi/domain/jobs/needs-attention';
import type { Arrival } from '@taxi/domain/roads/arrival';
import type { Conversation } from '@taxi/domain/messages/model';
import { useConversations } from '@/features/messages';
import { useArrivals } from '@/parts/roads/queries';

const runningLate = (arrivals: Arrival[]) =>
  arrivals.filter(({ willBeLate }) => willBeLate).map(({ jobId }) => jobId);

const talkedAbout = (conversations: Conversation[]) => ({
  unread_message: conversations.filter(({ unread }) => unread > 0).map(({ jobId }) => jobId),
  complaint: conversations.filter(({ complaintSince }) => complaintSince).map(({ jobId }) => jobId),
});

/** The ids of the jobs that need attention for a reason that the job itself does not show. */
export function useFlagged(): DeskFacts['flagged'] {
  const willBeLate = useArrivals(runningLate);
  const byMessages = useConversations(talkedAbout);
  return useMemo(() => ({ will_be_late: willBeLate, ...byMessages }), [willBeLate, byMessages]);
}

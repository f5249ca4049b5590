import { useQuery } from '@tanstack/react-query';
import { messagesApi } from '@taxi/domain/api/messages';
import { MINUTE } from '@taxi/domain/common/time';
import type { Conversation, Message } from '@taxi/domain/messages/model';
import { additionKeys, allPages, KEPT_OFFLINE, useReadHere } from '@/sync';

/** One request serves every job on the screen, and the socket says when to make it again. */
export const useConversations = <Selected>(select: (conversations: Conversation[]) => Selected) =>
  useQuery({
    queryKey: additionKeys.conversations,
    queryFn: () => allPages<Conversation>(messagesApi.conversations),
    select,
    staleTime: 5 * MINUTE,
    meta: KEPT_OFFLINE,
  }).data;

export function useMessages(jobId: string) {
  const query = useQuery({
    queryKey: additionKeys.messages(jobId),
    queryFn: () => allPages<Message>(messagesApi.list, {}, { id: jobId }),
    meta: KEPT_OFFLINE,
  });
  const readHere = useReadHere();
  const messages = query.data ?? [];
  return { query, messages, unread: messages.filter(({ id, unread }) => unread && !readHere.includes(id)) };
}

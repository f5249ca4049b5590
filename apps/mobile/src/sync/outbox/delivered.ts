import type { Delivered } from '@taxi/client/outbox/outbox';
import type { ServerMessage } from '@taxi/domain/api/socket';
import type { Message } from '@taxi/domain/messages/model';
import { isErased } from '@taxi/domain/privacy/erased';
import { queryClient, refetchAfterChange } from '../cache/query-client';

export const additionKeys = {
  conversations: ['conversations'],
  messages: (jobId: string) => ['messages', jobId],
  photos: (jobId: string) => ['photos', jobId],
};

const append = (queryKey: string[], item: { id: string }) =>
  queryClient.setQueryData<{ id: string }[]>(queryKey, (items = []) =>
    items.some(({ id }) => id === item.id) ? items : [...items, item],
  );

/** Shows what has left the outbox at once, without waiting for the socket. */
export function showDelivered(jobId: string, delivered: Delivered) {
  if ('photo' in delivered) append(additionKeys.photos(jobId), delivered.photo);
  else if ('message' in delivered) append(additionKeys.messages(jobId), delivered.message);
  else {
    queryClient.setQueryData<Message[]>(additionKeys.messages(jobId), (messages) =>
      messages?.map((message) =>
        delivered.readIds.includes(message.id) ? { ...message, unread: false } : message,
      ),
    );
    void refetchAfterChange(additionKeys.conversations);
  }
}

function outdatedBy(news: ServerMessage, memberId?: string): string[][] {
  const { conversations, messages, photos } = additionKeys;
  if (news.type === 'messages') return [messages(news.jobId), conversations];
  if (news.type === 'photos') return [photos(news.jobId)];
  if (news.type !== 'job') return [];
  const { job } = news;
  if (isErased(job)) return [messages(job.id), photos(job.id), conversations];
  // What was said before the job was theirs is news to its driver.
  return job.status === 'assigned' && job.driverId === memberId ? [conversations] : [];
}

export function refetchAdditionsAfter(news: ServerMessage, memberId?: string) {
  for (const key of outdatedBy(news, memberId)) void refetchAfterChange(key);
}

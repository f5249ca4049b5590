import { MAX_PAGE_SIZE } from '@taxi/domain/api/endpoint';
import type { Job } from '@taxi/domain/jobs/model';
import type { Message } from '@taxi/domain/messages/model';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useInForeground } from '@/parts/use-in-foreground';
import { isSomeoneThere, onPresence } from '@/platform/presence';
import { outbox } from '@/sync';
import { toastError } from '@/ui';

/** Passing over a job with the arrow keys is not reading it. */
const GLANCE_MS = 1000;

export async function markRead(job: Job, unread: Message[]) {
  const messageIds = unread.slice(0, MAX_PAGE_SIZE).map(({ id }) => id);
  if (messageIds.length > 0) await outbox().add(job, { kind: 'read', messageIds }).catch(toastError);
}

/**
 * Marks messages as read once they have been in front of the user for a moment. A screen left open must not do it:
 * reading ends the alert, which would then never reach a colleague.
 */
export function useReadOnSight(job: Job, unread: Message[], isShown = true) {
  const isFocused = useIsFocused();
  const isInSight = useInForeground() && isFocused && isShown;
  const newestId = unread.at(-1)?.id;
  const mark = useEffectEvent(() => void markRead(job, unread));
  useEffect(() => {
    if (!isInSight || !newestId) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const glance = () => (timer ??= setTimeout(() => mark(), GLANCE_MS));
    if (isSomeoneThere()) glance();
    const stopWatching = onPresence(glance);
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [isInSight, newestId]);
}

import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { onPresence } from '@/platform/presence';
import { ring } from '@/platform/ring';
import { useJobs } from '@/sync';
import { useTitleCount } from '@/ui';

const RING_EVERY_MS = 5000;
const LISTS_OF_INCOMING = ['/inbox/incoming', '/attention', '/table'];

/** Counts incoming jobs in the tab's title, and rings until each is seen here or answered by anyone. */
export function IncomingBell() {
  const incoming = useJobs({ view: 'incoming' }).data ?? [];
  const pathname = usePathname();
  const [seenIds, setSeenIds] = useState<ReadonlySet<string>>(new Set());
  useTitleCount(incoming.length);

  const unseen = incoming.filter(({ id }) => !seenIds.has(id));
  const isRinging = unseen.length > 0;
  const onScreen = unseen.filter(
    ({ id }) => LISTS_OF_INCOMING.includes(pathname) || pathname === `/jobs/${id}`,
  );
  const isOnScreen = onScreen.length > 0;

  useEffect(() => {
    if (!isRinging) return;
    ring();
    const timer = setInterval(ring, RING_EVERY_MS);
    return () => clearInterval(timer);
  }, [isRinging]);

  const markSeen = useEffectEvent(() => {
    const isSeen = (job: (typeof incoming)[number]) => seenIds.has(job.id) || onScreen.includes(job);
    setSeenIds(new Set(incoming.filter(isSeen).map(({ id }) => id)));
  });
  // A screen left open shows the job to nobody, so it takes a sign of someone in front of it.
  useEffect(() => (isOnScreen ? onPresence(() => markSeen()) : undefined), [isOnScreen]);

  return null;
}

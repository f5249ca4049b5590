import { useIsFetching } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { queryClient } from '@/sync';
import { useDesk } from './attention-store';

/** Later than this, the person is at work and the screen must not change under their hand. */
const SETTLING_IN_MS = 4000;

const useStart = create<{ home?: string }>(() => ({}));

/** Call it when the app opens on a role's home, and not on a link. */
export const noteStartAt = (home: string) => useStart.setState({ home });
const forgetStart = () => useStart.setState({ home: undefined });

/** Moves on from the home screen once the server has confirmed that something needs attention. */
export function StartAtAttention() {
  const home = useStart((start) => start.home);
  return usePathname() === home ? <AwaitingNews /> : null;
}

function AwaitingNews() {
  const fetches = useIsFetching();
  // A request that has only just come is the Inbox's everyday work.
  const isNeeded = useDesk(({ rows }) => rows?.some(({ reason }) => reason !== 'new_request'));
  const isKnown = isNeeded !== undefined;

  useEffect(() => {
    if (!isKnown) return;
    const timer = setTimeout(forgetStart, SETTLING_IN_MS);
    return () => clearTimeout(timer);
  }, [isKnown]);
  useEffect(() => forgetStart, []);

  useEffect(() => {
    if (!isKnown || fetches > 0) return;
    // One answer often leads to another request, or to a row, a moment later.
    const timer = setTimeout(() => {
      if (queryClient.isFetching() > 0) return;
      forgetStart();
      if (isNeeded) router.replace('/attention');
    }, 50);
    return () => clearTimeout(timer);
  }, [fetches, isKnown, isNeeded]);
  return null;
}

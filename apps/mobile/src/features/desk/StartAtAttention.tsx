import { useIsFetching } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { useDesk } from './attention-store';

/** Later than this, the person is at work and the screen must not change under their hand. */
const SETTLING_IN_MS = 2000;
/** One answer often leads to another request a moment later. */
const QUIET_MS = 50;

const useStart = create<{ home?: string }>(() => ({}));

/** Call it when the app opens on a role's home, and not on a link. */
export const noteStartAt = (home: string) => useStart.setState({ home });
const forgetStart = () => useStart.setState({ home: undefined });

/** Moves on from the home screen if, once the first answers are in, something needs attention. */
export function StartAtAttention() {
  const home = useStart((start) => start.home);
  return usePathname() === home ? <AwaitingNews /> : null;
}

function AwaitingNews() {
  const isFetching = useIsFetching() > 0;
  // A request that has only just come is the Inbox's everyday work.
  const isNeeded = useDesk(({ rows }) => rows?.some(({ reason }) => reason !== 'new_request'));
  const isKnown = isNeeded !== undefined;

  const decide = useEffectEvent(() => {
    forgetStart();
    if (isNeeded) router.replace('/attention');
  });
  useEffect(() => {
    const timer = isKnown ? setTimeout(() => decide(), SETTLING_IN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isKnown]);
  useEffect(() => {
    const timer = isKnown && !isFetching ? setTimeout(() => decide(), QUIET_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isKnown, isFetching]);
  useEffect(() => forgetStart, []);
  return null;
}

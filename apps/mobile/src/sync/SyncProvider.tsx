import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { queryClient } from './cache/query-client';
import { restoreFromDevice, session, signedIn } from './device';
import { stayCurrent } from './live/stay-current';
import { scopeOf } from './account';

export function SyncProvider({ children }: { children: ReactNode }) {
  const account = useStore(signedIn, (state) => state.account);
  const isPublished = useStore(session.state, ({ me }) => me !== null && scopeOf(me) === account?.scope);

  useEffect(() => void restoreFromDevice(), []);
  useEffect(() => (account && isPublished ? stayCurrent(account) : undefined), [account, isPublished]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

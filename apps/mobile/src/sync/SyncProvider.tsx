import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { i18n } from '@/i18n';
import { installForOffline, protectStorage } from '@/platform/offline-install';
import { toast } from '@/ui/feedback/toaster';
import { scopeOf } from './account';
import { queryClient } from './cache/query-client';
import { currentMe, restoreFromDevice, session, signedIn } from './device';
import { stayCurrent } from './live/stay-current';

const offerUpdate = (reload: () => void) =>
  toast.info(i18n.t('sync:updateReady'), {
    id: 'update',
    duration: Infinity,
    action: { label: i18n.t('sync:reload'), onClick: reload },
  });

export function SyncProvider({ children }: { children: ReactNode }) {
  const account = useStore(signedIn, (state) => state.account);
  // An account is opened a moment before the session names its person.
  const isReady = useStore(session.state, ({ me }) => me !== null && scopeOf(me) === account?.scope);
  const isDriver = useStore(session.state, ({ me }) => me?.member?.role === 'driver');

  useEffect(() => void restoreFromDevice(), []);
  useEffect(() => {
    if (isReady) installForOffline(isDriver, offerUpdate);
  }, [isReady, isDriver]);
  useEffect(() => {
    if (!account || !isReady) return;
    if (currentMe()?.member?.drives) protectStorage();
    return stayCurrent(account);
  }, [account, isReady]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

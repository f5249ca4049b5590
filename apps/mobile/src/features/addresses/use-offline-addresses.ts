import { isPermitted } from '@taxi/domain/orgs/access';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMe, useOnline } from '@/sync';
import { deviceGazetteer } from './device-gazetteer';
import { loadMatcher } from './load-matcher';
import { refreshRegion } from './stored-region';

const REFRESH_INTERVAL_MS = 60 * 60_000;

/** Keeps the region's addresses on the devices of those who type addresses, ready for a lost connection. */
export function useOfflineAddresses(): void {
  const { userId, member } = useMe();
  useQuery({
    queryKey: ['address-region'],
    queryFn: () => Promise.all([loadMatcher(), refreshRegion()]).then(() => true),
    enabled: isPermitted({ userId, actor: member }, 'officeMember'),
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnMount: 'always',
  });
}

/** Starts indexing as soon as a form is offline, so that the first letters typed need not wait for it. */
export function useWarmGazetteer(): void {
  const isOnline = useOnline();
  useEffect(() => {
    // A failure shows when a search needs the gazetteer.
    if (!isOnline) deviceGazetteer().catch(() => undefined);
  }, [isOnline]);
}

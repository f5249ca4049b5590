import { useQuery } from '@tanstack/react-query';
import { systemApi } from '@taxi/domain/api/system';
import { MapView, type MapProps } from '@/platform/map';
import { api, useOnline } from '@/sync';

/** The device's map, on the style that the server names. */
export function AppMap(props: Omit<MapProps, 'styleUrl' | 'isOnline'>) {
  const isOnline = useOnline();
  const { data, isPending, failureCount } = useQuery({
    queryKey: ['config'],
    queryFn: () => api(systemApi.config),
    staleTime: Infinity,
  });
  // Without an answer from the server there are no tiles either.
  const isAwaited = isPending && isOnline && failureCount === 0;
  return (
    <MapView {...props} isOnline={isOnline} styleUrl={isAwaited ? undefined : (data?.mapStyleUrl ?? null)} />
  );
}

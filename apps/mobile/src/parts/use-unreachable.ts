import { useQuery } from '@tanstack/react-query';
import { pushApi } from '@taxi/domain/api/notifications';
import { systemApi } from '@taxi/domain/api/system';
import { MINUTE } from '@taxi/domain/common/time';
import { useTranslation } from 'react-i18next';
import { api, queryClient, useMember } from '@/sync';

async function fetchObstacles() {
  const { demo } = await queryClient.query({
    staleTime: 'static',
    queryKey: ['config'],
    queryFn: () => api(systemApi.config),
  });
  // The demo's drivers are simulated, and have no phones to fail.
  const drivers = demo ? [] : await api(pushApi.unreachable);
  return Object.fromEntries(drivers.map(({ memberId, obstacle }) => [memberId, obstacle]));
}

const OBSTACLES = { queryKey: ['unreachable'], queryFn: fetchObstacles, staleTime: MINUTE };

/** Keeps the answer at hand, so that the Assign sheet's rows do not grow under the dispatcher's finger. */
export function useUnreachableReady() {
  useQuery({ ...OBSTACLES, refetchInterval: 5 * MINUTE, notifyOnChangeProps: [] });
}

/** Gives the words for why a push would not wake a driver, or nothing when it would. Only dispatchers are told. */
export function useUnreachable(): (memberId: string) => string | undefined {
  const { t } = useTranslation('phoneCheck');
  const me = useMember();
  const { data } = useQuery({ ...OBSTACLES, enabled: me.role === 'dispatcher' });
  return (memberId) => {
    const obstacle = memberId === me.id ? undefined : data?.[memberId];
    return obstacle && t(`unreachable.${obstacle}`);
  };
}

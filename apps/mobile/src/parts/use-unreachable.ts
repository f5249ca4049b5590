import { useQuery } from '@tanstack/react-query';
import { pushApi } from '@taxi/domain/api/notifications';
import { MINUTE } from '@taxi/domain/common/time';
import { useTranslation } from 'react-i18next';
import { api, useMember } from '@/sync';

/** Gives the words for why a push would not wake a driver, or nothing when it would. Only dispatchers are told. */
export function useUnreachable(): (memberId: string) => string | undefined {
  const { t } = useTranslation('phoneCheck');
  const me = useMember();
  const { data } = useQuery({
    queryKey: ['unreachable'],
    queryFn: () => api(pushApi.unreachable),
    select: (drivers) => new Map(drivers.map(({ memberId, obstacle }) => [memberId, obstacle])),
    enabled: me.role === 'dispatcher',
    staleTime: MINUTE,
    refetchInterval: MINUTE,
  });
  return (memberId) => {
    const obstacle = memberId === me.id ? undefined : data?.get(memberId);
    return obstacle && t(`unreachable.${obstacle}`);
  };
}

import { useQuery } from '@tanstack/react-query';
import { geocodeApi } from '@taxi/domain/api/geocode';
import { api, useMember } from '@/sync';

export const IMPORT_MAP_COMMAND = 'taxi-dispatch import-map spain';

/** True for an admin, who can see to it, when no map has been imported. */
export function useLacksMap(): boolean {
  const { isAdmin } = useMember();
  const { data } = useQuery({ queryKey: ['map-data'], queryFn: () => api(geocodeApi.map), enabled: isAdmin });
  return data?.extracts.length === 0;
}

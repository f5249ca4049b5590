import { useQuery } from '@tanstack/react-query';
import { placesApi } from '@taxi/domain/api/places';
import { allPages, refetchAfterChange } from '@/sync';

// The server announces a change to them as one to the organisation.
const KEY = ['organisation', 'places'];

export const useSavedPlaces = () =>
  useQuery({
    queryKey: KEY,
    queryFn: async () => (await allPages(placesApi.list)).sort((a, b) => a.name.localeCompare(b.name)),
  });

export const refreshSavedPlaces = () => refetchAfterChange(KEY);

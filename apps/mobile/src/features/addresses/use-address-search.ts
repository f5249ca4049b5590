import { savedPlaceMatcher } from '@taxi/domain/addresses/saved-places';
import type { Suggestion } from '@taxi/domain/addresses/suggestion';
import { geocodeApi } from '@taxi/domain/api/geocode';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api, queryClient, useMe, useOnline } from '@/sync';
import { deviceGazetteer } from './device-gazetteer';
import { useSavedPlaces } from './use-saved-places';

/** With a caller on the line, the device's own addresses are better than a longer wait. */
const SERVER_PATIENCE_MS = 3000;
const MIN_LENGTH = 3;

export interface Found {
  suggestions: Suggestion[];
  isFromDevice: boolean;
}

/** Two characters are enough for a road or a terminal, such as `A6` or `T4`. */
export const isSearchable = (text: string) => text.length >= MIN_LENGTH || /^[a-z]\d$/i.test(text);

/** Gives the query for a text: to the server, or to the device when the server does not answer. */
export function useAddressSearch() {
  const isOnline = useOnline();
  const { areaLat: lat = null, areaLng: lng = null } = useMe().organisation ?? {};
  const area = lat === null || lng === null ? undefined : { lat, lng };
  const saved = useSavedPlaces().data;

  async function search(q: string): Promise<Found> {
    const answer =
      isOnline &&
      (await api(geocodeApi.search, { query: { q } }, { timeoutMs: SERVER_PATIENCE_MS }).catch(
        () => false as const,
      ));
    if (answer) return { suggestions: answer, isFromDevice: false };
    const found = (await deviceGazetteer()).search(q, area);
    return { suggestions: savedPlaceMatcher(saved ?? [])(q, found), isFromDevice: true };
  }

  return (q: string) =>
    queryOptions({
      queryKey: ['geocode', q, isOnline, lat, lng],
      queryFn: () => search(q),
      staleTime: 10_000,
      gcTime: 60_000,
    });
}

/** Where to start looking for an address that has no pin yet. */
export function useRoughPlace(text: string, enabled: boolean) {
  const queryFor = useAddressSearch();
  async function placeNamedIn(q: string) {
    const [best] = isSearchable(q) ? (await queryClient.query(queryFor(q))).suggestions : [];
    const isTownOfIt = best?.precision === 'town' && best.address !== undefined;
    return best && (!best.guess || isTownOfIt) ? best : null;
  }
  return useQuery({
    enabled,
    queryKey: ['rough-place', text],
    queryFn: () => placeNamedIn(text.trim()).catch(() => null),
    gcTime: 0,
  });
}

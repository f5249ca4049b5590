import type { Suggestion } from '@taxi/domain/addresses/suggestion';
import { geocodeApi } from '@taxi/domain/api/geocode';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { api, queryClient, useMe, useOnline } from '@/sync';
import { deviceGazetteer } from './device-gazetteer';

/** With a caller on the line, the device's own addresses are better than a longer wait. */
const SERVER_PATIENCE_MS = 3000;
const MIN_LENGTH = 3;

export interface Found {
  suggestions: Suggestion[];
  isFromDevice: boolean;
}

/** Suggestions for what is being typed: from the server, or from the device when the server does not answer. */
export function useSuggestions(text: string, isWanted: boolean) {
  const isOnline = useOnline();
  const { areaLat: lat = null, areaLng: lng = null } = useMe().organisation ?? {};
  const q = text.trim();

  const search = async (): Promise<Found> => {
    const request = { query: { q } };
    const answer =
      isOnline &&
      (await api(geocodeApi.search, request, { timeoutMs: SERVER_PATIENCE_MS }).catch(() => false as const));
    if (answer) return { suggestions: answer, isFromDevice: false };
    const area = lat === null || lng === null ? undefined : { lat, lng };
    return { suggestions: (await deviceGazetteer()).search(q, area), isFromDevice: true };
  };
  const options = queryOptions({
    queryKey: ['geocode', q, isOnline, lat, lng],
    queryFn: search,
    networkMode: 'always',
    retry: false,
    staleTime: 10_000,
    gcTime: 60_000,
  });
  const isSearching = isWanted && q.length >= MIN_LENGTH;
  const { data, isError, isPlaceholderData } = useQuery({
    ...options,
    enabled: isSearching,
    placeholderData: keepPreviousData,
  });

  return {
    isSearching,
    isError,
    found: isSearching ? data : undefined,
    /** False while the list still shows what an earlier keystroke found. */
    isCurrent: isError || (!!data && !isPlaceholderData),
    /** The best match for the text as it is now, however fast it was typed. */
    best: () =>
      queryClient.query(options).then(
        ({ suggestions }) => suggestions[0],
        () => undefined,
      ),
  };
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { queryClient } from '@/sync';
import { isSearchable, useAddressSearch } from './use-address-search';

/** Suggestions for what is being typed. */
export function useSuggestions(text: string, isWanted: boolean) {
  const q = text.trim();
  const options = useAddressSearch()(q);
  const isSearching = isWanted && isSearchable(q);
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
    /** The suggestions for the text as it is now, however fast it was typed. */
    latest: () =>
      queryClient.query(options).then(
        ({ suggestions }) => suggestions,
        () => [],
      ),
  };
}

import { useMemo } from 'react';
import type { Provider } from '@taxi/domain/directory/provider';
import { searchKey } from '../search-key';

/** Those that have every word of the query, in their given order. */
export function useProviderSearch(providers: readonly Provider[], query: string): Provider[] {
  const texts = useMemo(
    () =>
      providers.map(({ name, baseLabel, phone, email, contactName, taxId }) =>
        searchKey([name, baseLabel, phone, email, contactName, taxId].join('|')),
      ),
    [providers],
  );
  return useMemo(() => {
    const words = query.split(' ').map(searchKey);
    return providers.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  }, [providers, texts, query]);
}

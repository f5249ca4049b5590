import { searchKey } from '@/parts/search-key';

type Criteria<Option> = {
  query: string;
  limit: number;
  selectedId: string | null | undefined;
  searchText: (option: Option) => string;
};

/** The first matches in their order. What is chosen is never out of sight. */
export function shortlist<Option extends { id: string }>(
  options: Option[],
  { query, limit, selectedId, searchText }: Criteria<Option>,
) {
  const wanted = searchKey(query);
  const matches = options.filter((option) => searchKey(searchText(option)).includes(wanted));
  const first = matches.slice(0, limit);
  const chosen = options.find(({ id }) => id === selectedId);
  return {
    shown: chosen && !first.includes(chosen) ? [chosen, ...first] : first,
    hiddenCount: matches.slice(limit).filter((option) => option !== chosen).length,
  };
}

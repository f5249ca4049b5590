import { searchKey } from '@/parts/search-key';

type Criteria<Option> = {
  query: string;
  limit: number;
  selectedId: string | null | undefined;
  searchText: (option: Option) => string;
};

/** In their order, except that `ana` finds Ana Gil before Mariana Roca. */
export function matching<Option>(options: Option[], query: string, searchText: (option: Option) => string) {
  const wanted = searchKey(query);
  const distanceOf = (option: Option) => {
    const text = searchKey(searchText(option));
    return text === wanted ? 0 : text.startsWith(wanted) ? 1 : 2;
  };
  return options
    .filter((option) => searchKey(searchText(option)).includes(wanted))
    .sort((a, b) => distanceOf(a) - distanceOf(b));
}

/** The first matches. What is chosen is never out of sight. */
export function shortlist<Option extends { id: string }>(
  options: Option[],
  { query, limit, selectedId, searchText }: Criteria<Option>,
) {
  const matches = matching(options, query, searchText);
  const first = matches.slice(0, limit);
  const chosen = options.find(({ id }) => id === selectedId);
  return {
    shown: chosen && !first.includes(chosen) ? [chosen, ...first] : first,
    hiddenCount: matches.slice(limit).filter((option) => option !== chosen).length,
  };
}

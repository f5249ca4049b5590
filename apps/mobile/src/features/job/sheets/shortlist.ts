type Criteria<Option> = {
  query: string;
  limit: number;
  selectedId: string | null | undefined;
  searchText: (option: Option) => string;
};

/** Without case, accents, spaces or dashes, so that `ines` finds Inés and `1234 abc` finds 1234-ABC. */
export const searchKey = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s-]/g, '')
    .toLowerCase();

/** The first matches in their order. What is chosen is never out of sight. */
export function shortlist<Option extends { id: string }>(
  options: Option[],
  { query, limit, selectedId, searchText }: Criteria<Option>,
): Option[] {
  const wanted = searchKey(query);
  const first = options.filter((option) => searchKey(searchText(option)).includes(wanted)).slice(0, limit);
  const chosen = options.find(({ id }) => id === selectedId);
  return chosen && !first.includes(chosen) ? [chosen, ...first] : first;
}

import type { ReactNode } from 'react';
import { SearchedList } from '@/parts/SearchedList';
import { activeFirst } from './queries';

interface RosterProps<Item> {
  items: Item[];
  searchLabel: string;
  searchText: (item: Item) => string;
  children: (item: Item) => ReactNode;
}

export function Roster<Item extends { active: boolean }>({ items, children, ...search }: RosterProps<Item>) {
  return (
    <SearchedList items={activeFirst(items)} {...search}>
      {(shown) => shown.map(children)}
    </SearchedList>
  );
}

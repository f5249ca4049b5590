import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { searchKey } from '@/parts/search-key';
import { Button, Column, Input, Text } from '@/ui';
import { activeFirst } from './queries';

const PAGE_SIZE = 20;

interface RosterProps<Item> {
  items: Item[];
  searchLabel: string;
  searchText: (item: Item) => string;
  children: (item: Item) => ReactNode;
}

/** A list that stays quick in a large fleet: past one page, it is searched or extended rather than drawn whole. */
export function Roster<Item extends { active: boolean }>({
  items,
  searchLabel,
  searchText,
  children,
}: RosterProps<Item>) {
  const { t } = useTranslation('team');
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const wanted = searchKey(query);
  const matches = activeFirst(items).filter((item) => searchKey(searchText(item)).includes(wanted));
  const hidden = matches.length - limit;
  return (
    <Column gap="sm">
      {items.length > PAGE_SIZE && (
        <Input
          hideLabel
          kind="search"
          icon={Search}
          label={searchLabel}
          placeholder={searchLabel}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {query !== '' && matches.length === 0 && <Text color="textMuted">{t('noMatches')}</Text>}
      <Column>{matches.slice(0, limit).map(children)}</Column>
      {hidden > 0 && <Button label={t('showMore', { hidden })} onPress={() => setLimit(limit * 2)} />}
    </Column>
  );
}

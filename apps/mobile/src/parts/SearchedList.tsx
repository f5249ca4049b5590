import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, Column, Input, Text } from '@/ui';
import { searchKey } from './search-key';

const PAGE_SIZE = 20;

interface SearchedListProps<Item> {
  items: readonly Item[];
  searchLabel: string;
  searchText: (item: Item) => string;
  /** For the field and the button, beside rows that run from edge to edge. */
  inset?: StyleProp<ViewStyle>;
  children: (shown: Item[]) => ReactNode;
}

/** A list that stays quick however long: past one page, it is searched or extended rather than drawn whole. */
export function SearchedList<Item>({
  items,
  searchLabel,
  searchText,
  inset,
  children,
}: SearchedListProps<Item>) {
  const { t } = useTranslation('team');
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const wanted = searchKey(query);
  const matches = items.filter((item) => wanted === '' || searchKey(searchText(item)).includes(wanted));
  const hidden = matches.length - limit;
  return (
    <Column gap="sm">
      {(items.length > PAGE_SIZE || query !== '') && (
        <Column gap="sm" style={inset}>
          <Input
            hideLabel
            kind="search"
            icon={Search}
            label={searchLabel}
            placeholder={searchLabel}
            value={query}
            onChangeText={setQuery}
          />
          {matches.length === 0 && <Text color="textMuted">{t('noMatches')}</Text>}
        </Column>
      )}
      <Column>{children(matches.slice(0, limit))}</Column>
      {hidden > 0 && (
        <Column style={inset}>
          <Button label={t('showMore', { hidden })} onPress={() => setLimit(limit * 2)} />
        </Column>
      )}
    </Column>
  );
}

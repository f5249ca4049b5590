import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Column, Input, Text } from '@/ui';
import { shortlist } from './shortlist';

const MOST_ROWS = 8;

type Props<Option> = {
  label: string;
  options: Option[];
  selectedId: string | null | undefined;
  searchText: (option: Option) => string;
  emptyMessage: string;
  children: (option: Option) => ReactNode;
};

/** A radio group that stays short for a fleet of hundreds: the first few, and a search for the rest. */
export function OptionList<Option extends { id: string }>({ label, options, ...props }: Props<Option>) {
  const { t } = useTranslation('job');
  const [query, setQuery] = useState('');
  const shown = shortlist(options, { query, limit: MOST_ROWS, ...props });
  return (
    <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280 }}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {options.length === 0 && <Banner tone="warning" message={props.emptyMessage} />}
      {options.length > MOST_ROWS && (
        <Input
          hideLabel
          kind="search"
          icon={Search}
          label={`${label}: ${t('assign.find', { count: options.length })}`}
          placeholder={t('assign.find', { count: options.length })}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <Column role="radiogroup" aria-label={label}>
        {shown.map(props.children)}
      </Column>
    </Column>
  );
}

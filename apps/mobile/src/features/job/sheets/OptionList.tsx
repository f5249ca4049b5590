import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Input, OptionRows, Text, useLayout, type OptionContent } from '@/ui';
import { matching, shortlist } from './shortlist';

const FIRST_ROWS = { phone: 4, wide: 8 };
const MORE_ROWS = 20;
const SEARCHABLE_FROM = 12;

type Props<Option> = {
  label: string;
  options: Option[];
  selectedId: string | null | undefined;
  searchText: (option: Option) => string;
  emptyMessage: string;
  describe: (option: Option) => OptionContent;
  /** Null when a search finds nothing that can be chosen. */
  onChange: (id: string | null) => void;
  autoFocus?: boolean;
};

/** A radio group that stays short for a fleet of hundreds: the first few, and a search for the rest. */
export function OptionList<Option extends { id: string }>({ label, options, ...props }: Props<Option>) {
  const { t } = useTranslation(['job', 'dispatch']);
  const { isPhone } = useLayout();
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(isPhone ? FIRST_ROWS.phone : FIRST_ROWS.wide);
  const { shown, hiddenCount } = shortlist(options, { query, limit, ...props });
  const invitation = t('assign.find', { count: options.length });

  // The choice follows the search, so that confirming never sends the job to someone who was not sought.
  function search(typed: string) {
    setQuery(typed);
    if (typed.trim() === '') return;
    const found = matching(options, typed, props.searchText).find(
      (option) => !props.describe(option).disabled,
    );
    props.onChange(found?.id ?? null);
  }

  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {options.length === 0 && <Banner tone="warning" message={props.emptyMessage} />}
      {options.length >= SEARCHABLE_FROM && (
        <Input
          hideLabel
          kind="search"
          icon={Search}
          label={`${label}: ${invitation}`}
          placeholder={invitation}
          value={query}
          onChangeText={search}
        />
      )}
      {query !== '' && !props.selectedId && <Text color="textMuted">{t('dispatch:noMatches')}</Text>}
      <OptionRows
        label={label}
        options={shown.map((option) => ({ value: option.id, ...props.describe(option) }))}
        value={props.selectedId}
        onChange={props.onChange}
        autoFocus={props.autoFocus}
      />
      {hiddenCount > 0 && (
        <Button
          variant="ghost"
          label={t('assign.showMore', { count: Math.min(hiddenCount, MORE_ROWS) })}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </Column>
  );
}

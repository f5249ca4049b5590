import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matching } from '@/features/job';
import { Icon, Input, KeyCap, makeStyles, OptionRows, Sheet, Text, Touchable, useShortcut } from '@/ui';

const MOST_ROWS = 12;

export type MenuOption = { value: string; title: string; count?: number };

type Props = {
  label: string;
  shortcut: string;
  /** Empty while nothing is chosen. */
  value: string;
  /** Called only when needed, since it goes through every job. */
  getOptions: () => MenuOption[];
  onChange: (value: string) => void;
};

/** A choice made by its key, a few letters and Enter. */
export function Menu(props: Props) {
  const { label, shortcut, value, getOptions } = props;
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  useShortcut(shortcut, label, () => setOpen(true));
  const chosen = value && (getOptions().find((option) => option.value === value)?.title ?? '…');
  const color = chosen ? 'surface' : 'text';
  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        style={[styles.button, !!chosen && styles.chosen]}
        activeStyle={chosen ? styles.chosen : undefined}
      >
        <Text variant="smallStrong" color={color} numberOfLines={1}>
          {chosen ? `${label}: ${chosen}` : label}
        </Text>
        <KeyCap label={shortcut} color={chosen ? color : 'textMuted'} />
        <Icon as={ChevronDown} size={14} color={color} />
      </Touchable>
      <Sheet width="narrow" open={isOpen} title={label} onClose={() => setOpen(false)}>
        <Choices
          {...props}
          onChange={(next) => {
            setOpen(false);
            props.onChange(next);
          }}
        />
      </Sheet>
    </>
  );
}

function Choices({ label, value, getOptions, onChange }: Props) {
  const { t } = useTranslation('desk', { keyPrefix: 'table' });
  // Kept as they were on opening, so that no row moves under the pointer.
  const [options] = useState(getOptions);
  const [query, setQuery] = useState('');
  const [marked, mark] = useState<string | undefined>(value);
  const matches = query ? matching(options, query, ({ title }) => title) : options;
  const shown = matches.slice(0, MOST_ROWS);
  const index = Math.max(
    0,
    shown.findIndex((option) => option.value === marked),
  );
  const current = shown[index]?.value;
  const step = (by: number) => mark(shown.at((index + by) % shown.length)?.value);
  return (
    <>
      <Input
        autoFocus
        hideLabel
        kind="search"
        icon={Search}
        label={t('find')}
        placeholder={t('find')}
        value={query}
        onChangeText={(typed) => {
          setQuery(typed);
          mark(undefined);
        }}
        onKeyPress={({ nativeEvent: { key } }) => {
          if (key === 'ArrowDown' || key === 'ArrowUp') step(key === 'ArrowDown' ? 1 : -1);
        }}
        onSubmitEditing={() => current !== undefined && onChange(current)}
      />
      <OptionRows
        label={label}
        options={shown.map(({ count, ...option }) => ({
          ...option,
          trailing: <Text color="textMuted">{count}</Text>,
        }))}
        value={current}
        onChange={onChange}
      />
      {shown.length === 0 && <Text color="textMuted">{t('noChoices')}</Text>}
      {matches.length > MOST_ROWS && (
        <Text color="textMuted">{t('moreChoices', { count: matches.length - MOST_ROWS })}</Text>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, controlHeight, radius, space }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 260,
    minHeight: controlHeight,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius,
  },
  chosen: { backgroundColor: colors.text, borderColor: colors.text },
}));

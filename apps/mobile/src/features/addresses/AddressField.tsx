import { isLink } from '@taxi/domain/addresses/pasted';
import { MAX_QUERY_LENGTH } from '@taxi/domain/addresses/suggestion';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useId, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputKeyPressEvent } from 'react-native';
import { Button, Input, makeStyles, Row, Text, type InputHandle } from '@/ui';
import { useBringToTop, type ViewHandle } from './AddressScrollView';
import { optionId, SuggestionList, type Place } from './SuggestionList';
import { useOfflineAddresses, useWarmGazetteer } from './use-offline-addresses';
import { useSuggestions } from './use-suggestions';

export interface AddressFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onPick: (place: Place) => void;
  /** Opens the manual pin. */
  onNotFound?: () => void;
  /** Offered while the field is empty. */
  recent?: readonly Place[];
  hint?: string;
  error?: string;
  autoFocus?: boolean;
  testID?: string;
  ref?: Ref<InputHandle>;
}

/** Closing at once would move whatever is being clicked below the list from under the pointer. */
const CLOSE_DELAY_MS = 250;
const keepsFocusInField = { onMouseDown: (event: { preventDefault(): void }) => event.preventDefault() };

/** An address with suggestions. Arrows move through them, Enter or Tab takes one, and Escape closes them. */
export function AddressField({
  value,
  onChangeText,
  onPick,
  onNotFound,
  recent = [],
  ...input
}: AddressFieldProps) {
  const { t } = useTranslation('addresses');
  const styles = useStyles();
  const listId = useId();
  const [isOpen, setOpen] = useState(false);
  const [chosen, setChosen] = useState<number>();
  const field = useRef<ViewHandle>(null);
  const bringToTop = useBringToTop();
  const edits = useRef(0);
  const closing = useRef<ReturnType<typeof setTimeout>>(undefined);
  const { isSearching, found, isCurrent, best } = useSuggestions(value, isOpen);
  useOfflineAddresses();
  useWarmGazetteer();

  const places: readonly Place[] = isOpen && value === '' ? recent : (found?.suggestions ?? []);
  const highlighted = chosen ?? (isSearching ? 0 : -1);
  const isNotFound = isSearching && isCurrent && places.length === 0;

  function show(open: boolean) {
    clearTimeout(closing.current);
    setOpen(open);
    setChosen(undefined);
  }

  function pick({ label, lat, lng, precision }: Place) {
    edits.current++;
    show(false);
    onPick({ label, lat, lng, precision });
  }

  function placeByHand() {
    show(false);
    onNotFound?.();
  }

  async function takeHighlighted(ifNone?: () => void) {
    const editsBefore = edits.current;
    const place = chosen === undefined ? isSearching && (await best()) : places[chosen];
    if (edits.current !== editsBefore) return;
    if (place) pick(place);
    else if (isSearching) ifNone?.();
  }

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey } = event.nativeEvent as { key: string; shiftKey?: boolean };
    if (key === 'Escape') show(false);
    if (key === 'Tab' && !shiftKey) void takeHighlighted();
    if (key !== 'ArrowDown' && key !== 'ArrowUp') return;
    event.preventDefault();
    if (places.length === 0) show(true);
    else
      setChosen(
        key === 'ArrowDown'
          ? (highlighted + 1) % places.length
          : (Math.max(0, highlighted) || places.length) - 1,
      );
  }

  const combobox = {
    'aria-autocomplete': 'list',
    'aria-controls': places.length ? listId : undefined,
    'aria-activedescendant': places[highlighted] ? optionId(listId, highlighted) : undefined,
    blurOnSubmit: false,
  };
  const note = isNotFound
    ? t(isLink(value) ? 'shortLink' : 'notFound')
    : found?.isFromDevice && t('fromDevice');

  return (
    <View ref={field} style={styles.field}>
      <Input
        {...input}
        {...combobox}
        role="combobox"
        aria-expanded={places.length > 0}
        autoCorrect={false}
        spellCheck={false}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={t('placeholder')}
        submitBehavior="submit"
        value={value}
        onChangeText={(text) => {
          edits.current++;
          show(true);
          onChangeText(text);
        }}
        onFocus={() => {
          show(isOpen || value === '');
          bringToTop?.(field.current);
        }}
        onBlur={() => (closing.current = setTimeout(() => setOpen(false), CLOSE_DELAY_MS))}
        onKeyPress={onKeyPress}
        onSubmitEditing={() => void takeHighlighted(placeByHand)}
      />
      {(places.length > 0 || isSearching) && (
        <View style={styles.panel} {...keepsFocusInField}>
          {places.length > 0 && (
            <SuggestionList
              id={listId}
              label={t(isSearching ? 'suggestions' : 'recent')}
              places={places}
              highlighted={highlighted}
              onPick={pick}
            />
          )}
          {isSearching && (
            <Row wrap justify="space-between" style={styles.footer}>
              <Text role="status" variant="small" color="textMuted" style={styles.note}>
                {note || (!found && t('searching'))}
              </Text>
              {onNotFound && (
                <Button
                  label={t('placeByHand')}
                  variant="ghost"
                  icon={MapPinPlus}
                  tabIndex={-1}
                  onPress={placeByHand}
                />
              )}
            </Row>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  field: { gap: space.xs },
  panel: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius,
    backgroundColor: colors.surface,
  },
  footer: { paddingLeft: space.md },
  note: { flexShrink: 1, paddingVertical: space.sm },
}));

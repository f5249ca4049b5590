import { isLink } from '@taxi/domain/addresses/pasted';
import { opensWithRoad } from '@taxi/domain/addresses/roads/road-query';
import { MAX_QUERY_LENGTH } from '@taxi/domain/addresses/suggestion';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useId, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Input, makeStyles, Row, Text, type InputHandle } from '@/ui';
import { useBringToTop, type ViewHandle } from './AddressScrollView';
import { optionId, SuggestionList } from './SuggestionList';
import { useAddressList, type AddressListOptions } from './use-address-list';
import { IMPORT_MAP_COMMAND, useLacksMap } from './use-lacks-map';
import { useOfflineAddresses, useWarmGazetteer } from './use-offline-addresses';

export interface AddressFieldProps extends AddressListOptions {
  label: string;
  hint?: string;
  error?: string;
  autoFocus?: boolean;
  testID?: string;
  ref?: Ref<InputHandle>;
}

const keepsFocusInField = { onMouseDown: (event: { preventDefault(): void }) => event.preventDefault() };

export function AddressField({
  onChangeText,
  onPick,
  onNotFound,
  recent,
  listRef,
  ...input
}: AddressFieldProps) {
  const { t } = useTranslation('addresses');
  const styles = useStyles();
  const listId = useId();
  const field = useRef<ViewHandle>(null);
  const bringToTop = useBringToTop();
  const list = useAddressList({ value: input.value, onChangeText, onPick, onNotFound, recent, listRef });
  const { search, places, highlighted, inputHandlers } = list;
  useOfflineAddresses();
  useWarmGazetteer();
  const lacksMap = useLacksMap();
  const hasNothingSure = search.isCurrent && places.every(({ guess }) => guess);

  function note() {
    if (search.isError) return t('unavailable');
    if (places[0]?.guess) return t('onlyGuesses');
    if (places.length > 0) return search.found?.isFromDevice && t('fromDevice');
    if (!search.isCurrent) return t('searching');
    if (opensWithRoad(input.value)) return t('unknownRoadPoint');
    return t(isLink(input.value) ? 'shortLink' : 'notFound');
  }

  // What only the web build knows.
  const combobox = {
    'aria-autocomplete': 'list',
    'aria-controls': places.length > 0 ? listId : undefined,
    'aria-activedescendant': places[highlighted] ? optionId(listId, highlighted) : undefined,
    blurOnSubmit: false,
  };

  return (
    <View ref={field} style={styles.field}>
      <Input
        {...input}
        {...combobox}
        {...inputHandlers}
        role="combobox"
        aria-expanded={places.length > 0}
        autoCorrect={false}
        spellCheck={false}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={t('placeholder')}
        submitBehavior="submit"
        onFocus={() => {
          inputHandlers.onFocus();
          bringToTop?.(field.current);
        }}
      />
      {(places.length > 0 || search.isSearching) && (
        <View style={styles.panel} {...keepsFocusInField}>
          {places.length > 0 && (
            <SuggestionList
              id={listId}
              label={t(search.isSearching ? 'suggestions' : 'recent')}
              places={places}
              highlighted={highlighted}
              onPick={list.pick}
            />
          )}
          {search.isSearching && (
            <Row wrap justify="space-between" style={styles.footer}>
              <Text role="status" variant="small" color="textMuted" style={styles.note}>
                {note()}
              </Text>
              {onNotFound && (
                <Button
                  label={t('placeByHand')}
                  variant="ghost"
                  icon={MapPinPlus}
                  tabIndex={-1}
                  onPress={list.placeByHand}
                />
              )}
            </Row>
          )}
          {search.isSearching && lacksMap && hasNothingSure && (
            <Text variant="small" color="textMuted" style={styles.advice}>
              {t('noMap', { command: IMPORT_MAP_COMMAND })}
            </Text>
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
  advice: { paddingHorizontal: space.md, paddingBottom: space.sm },
  note: { flexShrink: 1, paddingVertical: space.sm },
}));

import { wordMatcher } from '@taxi/domain/addresses/word-matcher';
import { useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { addressOf, type Place } from './place';
import { MAX_RECENT_PLACES, withRecent } from './recent-matches';
import { useSuggestions } from './use-suggestions';

export interface AddressListHandle {
  /** Takes what Tab would, if the field has the focus and its list is open. */
  takeHighlighted(): Promise<void> | undefined;
}

export interface AddressListOptions {
  value: string;
  onChangeText: (text: string) => void;
  onPick: (place: Place) => void;
  /** Opens the manual pin. */
  onNotFound?: () => void;
  /** Likeliest first. Offered while the field is empty, and then those that have the typed words. */
  recent: readonly Place[];
  listRef?: Ref<AddressListHandle>;
}

/** Closing at once would move whatever is being clicked below the list from under the pointer. */
const CLOSE_DELAY_MS = 250;

/**
 * The list under an address field. Arrows move through it, Enter or Tab takes from it, and Escape closes it.
 * A guess is highlighted only once someone moves to it.
 */
export function useAddressList({
  value,
  onChangeText,
  onPick,
  onNotFound,
  recent,
  listRef,
}: AddressListOptions) {
  // The list belongs to one text, so it closes by itself when the form puts another in the field.
  const [openFor, setOpenFor] = useState<string>();
  const [chosen, setChosen] = useState<number>();
  const isOpen = openFor === value;
  const search = useSuggestions(value, isOpen);
  const recall = useMemo(() => wordMatcher(recent), [recent]);
  const recalled = search.isSearching ? recall(value) : [];
  const places =
    isOpen && value === ''
      ? recent.slice(0, MAX_RECENT_PLACES)
      : withRecent(value, search.found?.suggestions ?? [], recalled);
  const highlighted = chosen ?? (search.isSearching && !places[0]?.guess ? 0 : -1);

  const changes = useRef(0);
  const hasFocus = useRef(false);
  const settledText = useRef('');
  const closing = useRef<ReturnType<typeof setTimeout>>(undefined);
  /** A floor or a landmark added to an address already chosen must not be lost on leaving the field. */
  const isAddition = () => settledText.current !== '' && value.startsWith(settledText.current);

  function show(text: string | undefined) {
    changes.current++;
    clearTimeout(closing.current);
    setOpenFor(text);
    setChosen(undefined);
  }

  function pick(place: Place) {
    const { lat, lng, precision } = place;
    show(undefined);
    onPick({ label: addressOf(place), lat, lng, precision });
  }

  function placeByHand() {
    show(undefined);
    onNotFound?.();
  }

  async function takeHighlighted(ifNone?: () => void) {
    const changesBefore = changes.current;
    const [best] =
      chosen === undefined && search.isSearching ? withRecent(value, await search.latest(), recalled) : [];
    const place = chosen === undefined ? !best?.guess && best : places[chosen];
    if (changes.current !== changesBefore) return;
    if (place) pick(place);
    else if (search.isSearching) ifNone?.();
  }

  const mayTakeOnLeaving = () => chosen !== undefined || (search.isSearching && !isAddition());
  useImperativeHandle(listRef, () => ({
    takeHighlighted: () => (hasFocus.current && mayTakeOnLeaving() ? takeHighlighted() : undefined),
  }));

  function moveHighlight(step: 1 | -1) {
    const from = highlighted < 0 && step < 0 ? 0 : highlighted;
    if (places.length === 0) show(value);
    else setChosen((from + step + places.length) % places.length);
  }

  const inputHandlers = {
    onChangeText(text: string) {
      if (!isOpen || !text.startsWith(settledText.current)) settledText.current = isOpen ? '' : value;
      show(text);
      onChangeText(text);
    },
    onFocus() {
      hasFocus.current = true;
      if (value === '') show('');
    },
    // Suggestions for a new text stay, since on a phone putting the keyboard away is how one reads them.
    onBlur() {
      hasFocus.current = false;
      if (value === '' || isAddition())
        closing.current = setTimeout(() => setOpenFor(undefined), CLOSE_DELAY_MS);
    },
    onKeyPress(event: TextInputKeyPressEvent) {
      const { key, shiftKey } = event.nativeEvent as { key: string; shiftKey?: boolean };
      if (key === 'Escape') show(undefined);
      if (key === 'Tab' && !shiftKey && mayTakeOnLeaving()) void takeHighlighted();
      if (key !== 'ArrowDown' && key !== 'ArrowUp') return;
      event.preventDefault();
      moveHighlight(key === 'ArrowDown' ? 1 : -1);
    },
    onSubmitEditing: () => void takeHighlighted(placeByHand),
  };

  return { search, places, highlighted, pick, placeByHand, inputHandlers };
}

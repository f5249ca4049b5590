import type { FlashListRef } from '@shopify/flash-list';
import { useNavigation, useRoute } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ComponentRef } from 'react';
import type { ScrollView } from 'react-native';

interface Place {
  /** The first row in view, in a list that draws only some of its rows. */
  row?: number;
  offset: number;
}

const placesByRoute = new Map<string, Place>();

/**
 * The web unmounts a screen while another lies over it. Its route keeps its key until it is closed, so Back
 * finds the place that was left, and a fresh visit starts at the top.
 */
function useKeptPlace(measure: () => Place | undefined) {
  const { key } = useRoute();
  const navigation = useNavigation();
  const [kept] = useState(() => placesByRoute.get(key));
  const keep = useEffectEvent(() => {
    const place = !navigation.isFocused() && measure();
    if (place) placesByRoute.set(key, place);
  });
  useEffect(() => void placesByRoute.delete(key), [key]);
  // A layout effect, to measure before the list has gone.
  useLayoutEffect(() => () => keep(), []);
  return kept;
}

/** Spread on a screen's FlashList, so that Back returns to the same row. */
export function useKeptListPlace<Item>() {
  const ref = useRef<FlashListRef<Item>>(null);
  const kept = useKeptPlace(() => {
    const list = ref.current;
    if (!list?.getAbsoluteLastScrollOffset()) return undefined;
    const row = Math.max(0, list.getFirstVisibleIndex());
    const top = (list.getLayout(row)?.y ?? 0) + list.getFirstItemOffset();
    return { row, offset: list.getAbsoluteLastScrollOffset() - top };
  });
  function onLoad() {
    if (kept?.row !== undefined)
      void ref.current?.scrollToIndex({ index: kept.row, viewOffset: kept.offset });
  }
  return { ref, onLoad };
}

/** Spread on a screen's ScrollView, so that Back returns to the same place. */
export function useKeptScrollPlace() {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);
  const kept = useKeptPlace(() => (offset.current > 0 ? { offset: offset.current } : undefined));
  useLayoutEffect(() => kept && ref.current?.scrollTo({ y: kept.offset, animated: false }), [kept]);
  return {
    ref,
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }: { nativeEvent: { contentOffset: { y: number } } }) {
      offset.current = nativeEvent.contentOffset.y;
    },
  };
}

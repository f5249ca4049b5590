import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect } from 'react';

/** Scrolls to the item that the keyboard has reached, unless it is in sight. -1 is none. */
export function useKeptInView<Item>(list: RefObject<FlashListRef<Item> | null>, index: number) {
  useEffect(() => {
    if (index === -1 || !list.current) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (index < startIndex || index > endIndex) void list.current.scrollToIndex({ index, viewPosition: 0.5 });
  }, [list, index]);
}

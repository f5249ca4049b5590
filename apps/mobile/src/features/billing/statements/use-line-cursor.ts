import type { FlashListRef } from '@shopify/flash-list';
import type { StatementLine } from '@taxi/domain/billing/statement';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayout, useListKeys } from '@/ui';

/**
 * Where the keyboard is in a statement. It is a position and not a line, so that when a reviewed line leaves the
 * list, Enter opens the next one.
 */
export function useLineCursor(lines: StatementLine[]) {
  const { t } = useTranslation('billing');
  const { isDesk } = useLayout();
  const list = useRef<FlashListRef<StatementLine>>(null);
  const [wanted, setWanted] = useState(-1);
  // A row takes the focus once, and not each time that scrolling brings it back.
  const [focusedId, setFocusedId] = useState<string>();
  const position = Math.min(wanted, lines.length - 1);
  const id = lines[position]?.id;

  function moveTo(index: number) {
    setWanted(index);
    setFocusedId(undefined);
  }

  useListKeys({ next: t('statements.nextLine'), previous: t('statements.previousLine') }, (by) => {
    if (lines.length === 0) return;
    const index = Math.max(0, Math.min(position + by, lines.length - 1));
    moveTo(index);
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });

  return { list, moveTo, idToFocus: isDesk && id !== focusedId ? id : undefined, onFocused: setFocusedId };
}

import { useLayout } from '../theme/theme';
import { useShortcut } from './use-shortcut';

/** J and K, or the arrows, move through a list at a desk. */
export function useListKeys(labels: { next: string; previous: string }, step: (by: 1 | -1) => void) {
  const options = { enabled: useLayout().isDesk };
  useShortcut('j', labels.next, () => step(1), options);
  useShortcut('k', labels.previous, () => step(-1), options);
  useShortcut('ArrowDown', labels.next, () => step(1), options);
  useShortcut('ArrowUp', labels.previous, () => step(-1), options);
}

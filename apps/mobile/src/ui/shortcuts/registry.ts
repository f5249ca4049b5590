import { create } from 'zustand';

export interface Shortcut {
  /** In tinykeys' notation: `n`, `ArrowDown`, `g i` for one key after another, `$mod+Enter`. */
  keys: string;
  /** Shown in the list under `?`. Shortcuts with the same label share a line. */
  label: string;
}

export interface ShortcutOptions {
  enabled?: boolean;
}

export const useShortcutRegistry = create<{ shortcuts: Shortcut[] }>(() => ({ shortcuts: [] }));

export function registerShortcut(shortcut: Shortcut) {
  useShortcutRegistry.setState(({ shortcuts }) => ({ shortcuts: [...shortcuts, shortcut] }));
  return () =>
    useShortcutRegistry.setState(({ shortcuts }) => ({
      shortcuts: shortcuts.filter((other) => other !== shortcut),
    }));
}

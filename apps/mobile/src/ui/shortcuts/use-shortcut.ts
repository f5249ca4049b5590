import type { ShortcutOptions } from './registry';

/** Binds keys in a browser while the screen is in front, and lists them under `?`. Phones have none. */
export function useShortcut(_keys: string, _label: string, _action: () => void, _options?: ShortcutOptions) {}

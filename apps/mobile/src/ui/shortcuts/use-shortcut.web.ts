import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { tinykeys } from 'tinykeys';
import { useIsFrontLayer } from '../layout/layers';
import { usePreferences } from '../theme/preferences';
import { registerShortcut, type ShortcutOptions } from './registry';

const FIELDS = 'input, textarea, select';
const ARROW_USERS = 'canvas, [role=radio]';
const SCROLLERS = 'div[tabindex="0"]:not([role])';
const SIDEWAYS_USERS = `${FIELDS}, ${ARROW_USERS}`;
/** From a search box, up and down move through its results. */
const UPRIGHT_USERS = `:is(${FIELDS}):not([inputmode=search]), ${ARROW_USERS}, ${SCROLLERS}`;

/** The elements that have their own use for a key. Any key that is not named here belongs to the fields. */
const KEY_USERS: Record<string, string> = {
  Enter: `${FIELDS}, a, button, [role=radio], [role=checkbox], [role=switch], [role=tab]`,
  Escape: '[role=combobox]',
  ArrowUp: UPRIGHT_USERS,
  ArrowDown: UPRIGHT_USERS,
  ArrowLeft: SIDEWAYS_USERS,
  ArrowRight: SIDEWAYS_USERS,
};

function isMeantForTarget({ target, key, ctrlKey, metaKey }: KeyboardEvent) {
  return !ctrlKey && !metaKey && target instanceof HTMLElement && target.matches(KEY_USERS[key] ?? FIELDS);
}

function spellingsOf(keys: string) {
  // The buttons say Ctrl, which must then work on a Mac too.
  if (keys.includes('$mod')) return ['Control', 'Meta'].map((modifier) => keys.replace('$mod', modifier));
  // Whether a symbol needs Shift depends on the keyboard: `/` does on a Spanish one.
  return /^\W$/.test(keys) ? [keys, `Shift+${keys}`] : [keys];
}

export function useShortcut(
  keys: string,
  label: string,
  action: () => void,
  { enabled = true }: ShortcutOptions = {},
) {
  const isAvailable = useIsFocused() && enabled;
  const isInFront = useIsFrontLayer();

  const onKeys = useEffectEvent((event: KeyboardEvent) => {
    if (!isInFront || !usePreferences.getState().shortcutsEnabled || isMeantForTarget(event)) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  });

  useEffect(() => {
    if (!isAvailable) return;
    const unregister = registerShortcut({ keys, label });
    // Captured, because react-native-web's inputs keep their key events from bubbling.
    const bindings = spellingsOf(keys).map(
      (spelling) => [spelling, (event: KeyboardEvent) => onKeys(event)] as const,
    );
    const unbind = tinykeys(window, Object.fromEntries(bindings), { capture: true });
    return () => {
      unregister();
      unbind();
    };
  }, [isAvailable, keys, label]);
}

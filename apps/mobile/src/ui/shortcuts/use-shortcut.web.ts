import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { tinykeys } from 'tinykeys';
import { useIsFrontLayer } from '../layers';
import { usePreferences } from '../preferences';
import { registerShortcut, type ShortcutOptions } from './registry';

/** Plain keys belong to the field being typed in, and Enter to the control that has the focus. */
function isMeantForTarget({ target, key, ctrlKey, metaKey }: KeyboardEvent) {
  if (ctrlKey || metaKey || !(target instanceof HTMLElement)) return false;
  if (target.matches('input, textarea, select')) return true;
  return (
    key === 'Enter' && target.matches('a, button, [role=radio], [role=checkbox], [role=switch], [role=tab]')
  );
}

/** Whether a symbol needs Shift depends on the keyboard: `/` does on a Spanish one. */
const spellingsOf = (keys: string) => (/^\W$/.test(keys) ? [keys, `Shift+${keys}`] : [keys]);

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

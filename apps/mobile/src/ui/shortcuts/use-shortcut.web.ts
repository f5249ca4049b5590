import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { tinykeys } from 'tinykeys';
import { useIsFrontLayer } from '../layers';
import { registerShortcut, type ShortcutOptions } from './registry';

/** Plain keys belong to the field being typed in, and Enter to the control that has the focus. */
function isMeantForTarget({ target, key, ctrlKey, metaKey }: KeyboardEvent) {
  if (ctrlKey || metaKey || !(target instanceof HTMLElement)) return false;
  if (target.matches('input, textarea, select')) return true;
  return (
    key === 'Enter' && target.matches('a, button, [role=radio], [role=checkbox], [role=switch], [role=tab]')
  );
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
    if (!isInFront || isMeantForTarget(event)) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  });

  useEffect(() => {
    if (!isAvailable) return;
    const unregister = registerShortcut({ keys, label });
    // Captured, because react-native-web's inputs keep their key events from bubbling.
    const unbind = tinykeys(window, { [keys]: (event) => onKeys(event) }, { capture: true });
    return () => {
      unregister();
      unbind();
    };
  }, [isAvailable, keys, label]);
}

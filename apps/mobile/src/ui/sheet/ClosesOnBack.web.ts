import { useEffect, useEffectEvent } from 'react';
import { useIsFrontLayer } from '../layers';

/** The browser's Back closes the sheet in front, rather than the screen beneath it and whatever was typed. */
export function ClosesOnBack({ onClose }: { onClose: () => void }) {
  const isInFront = useIsFrontLayer();
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onClose();
  });

  useEffect(() => {
    // Older browsers give a page no say in Back.
    if (!isInFront || !('navigation' in window)) return;
    const listener = (event: NavigateEvent) => onNavigate(event);
    window.navigation.addEventListener('navigate', listener);
    return () => window.navigation.removeEventListener('navigate', listener);
  }, [isInFront]);
  return null;
}

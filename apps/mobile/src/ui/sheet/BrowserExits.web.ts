import { useEffect, useEffectEvent } from 'react';
import { useIsFrontLayer } from '../layout/layers';
import type { PanelProps } from './types';

/** Back closes the sheet in front rather than the screen beneath it, and a reload asks before it loses text. */
export function BrowserExits({ dismissible, onClose }: Pick<PanelProps, 'dismissible' | 'onClose'>) {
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

  useEffect(() => {
    if (dismissible) return;
    const listener = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
  }, [dismissible]);
  return null;
}

import { useEffect } from 'react';

/** A browser drops the lock whenever the tab is hidden, so it is taken again on each return. */
export function KeepAwake(): null {
  useEffect(() => {
    let lock: Promise<WakeLockSentinel | undefined> | undefined;
    const hold = () => {
      if (document.hidden || !('wakeLock' in navigator)) return;
      // Battery saving can refuse it, and then the screen just dims.
      lock = navigator.wakeLock.request('screen').catch(() => undefined);
    };
    hold();
    document.addEventListener('visibilitychange', hold);
    return () => {
      document.removeEventListener('visibilitychange', hold);
      void lock?.then((held) => held?.release());
    };
  }, []);
  return null;
}

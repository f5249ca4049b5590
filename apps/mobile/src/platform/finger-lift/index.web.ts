import type { TouchEvent } from 'react';

/**
 * Props that press a button as the finger lifts from it. A browser's click comes only after it has played
 * the tap again as a mouse and moved the focus, which on a slow phone is a third of the wait.
 */
export const onFingerLift = (handler: () => void): object => ({
  onTouchEnd(event: TouchEvent) {
    const finger = event.changedTouches[0];
    // An event that cannot be cancelled ends a scroll.
    if (!finger || !event.cancelable || event.touches.length > 0) return;
    if (!event.currentTarget.contains(document.elementFromPoint(finger.clientX, finger.clientY))) return;
    event.preventDefault();
    handler();
  },
});

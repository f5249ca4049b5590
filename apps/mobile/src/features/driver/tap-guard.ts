import { create } from 'zustand';
import { onFingerLift } from '@/platform/finger-lift';
import { haptics } from '@/platform/haptics';
import { toastError } from '@/ui';

const REST_MS = 1000;

// One guard for the whole app: a second tap would land on the next step, or on the next screen's button.
const useRest = create<{ timer?: ReturnType<typeof setTimeout> }>(() => ({}));

function endRest() {
  clearTimeout(useRest.getState().timer);
  useRest.setState({ timer: undefined });
}

/** For a tap that came to nothing: the hand feels it, and can try again at once. */
export function refuseTap() {
  endRest();
  haptics.refusal();
}

export function tapFailed(error: unknown) {
  refuseTap();
  toastError(error);
}

/** The props of a ride's button: it fades in the frame of its tap, and for a moment no such button answers. */
export function useGuardedPress(handler: () => void) {
  const disabled = useRest(({ timer }) => timer !== undefined);
  function onPress() {
    if (useRest.getState().timer !== undefined) return;
    useRest.setState({ timer: setTimeout(endRest, REST_MS) });
    handler();
  }
  return { disabled, onPress, ...onFingerLift(onPress) };
}

/** Lets the button's answer reach the screen before work that would hold it up, such as opening a form. */
export const afterPaint = (work: () => void) => void requestAnimationFrame(() => setTimeout(work));

import { create } from 'zustand';

const REST_MS = 1000;

// One guard for the whole app: a second tap would land on the next step, or on the next screen's button.
const useResting = create(() => false);

/** `guard` wraps a handler so that for a moment after it has run, no guarded handler does. */
export function useTapGuard() {
  const isResting = useResting();
  const guard = (handler: () => void) => () => {
    if (useResting.getState()) return;
    useResting.setState(true);
    setTimeout(() => useResting.setState(false), REST_MS);
    handler();
  };
  return { isResting, guard };
}

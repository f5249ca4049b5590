import { useSyncExternalStore } from 'react';
import { createSignal } from '@/sync';

const REST_MS = 1000;

// One guard for the whole app: a second tap would land on the next step, or on the next screen's button.
let rest: ReturnType<typeof setTimeout> | undefined;
const restEnds = createSignal<[]>();

/** Also for a tap that came to nothing, which can be tried again at once. */
export function endRest() {
  clearTimeout(rest);
  rest = undefined;
  restEnds.emit();
}

/** Wraps a handler so that for a moment after it has run, no guarded handler does. */
export const guarded = (handler: () => void) => () => {
  if (rest !== undefined) return;
  rest = setTimeout(endRest, REST_MS);
  handler();
};

/** The start of a rest causes no redraw of its own: it shows with the outcome of the tap. */
export const useIsResting = () => useSyncExternalStore(restEnds.listen, () => rest !== undefined);

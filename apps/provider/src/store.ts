import { useLayoutEffect, useState } from 'preact/hooks';

/** State that lives outside the components, which redraw when it changes. */
export function createStore<State extends object>(state: State) {
  const listeners = new Set<(state: State) => void>();
  return {
    get: () => state,
    set(changes: Partial<State>) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener(state));
    },
    use(): State {
      const [, redraw] = useState(state);
      useLayoutEffect(() => {
        listeners.add(redraw);
        return () => listeners.delete(redraw);
      }, []);
      return state;
    },
  };
}

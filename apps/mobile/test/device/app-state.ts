import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** The preset's own never calls a listener. */
export const appState = {
  currentState: 'active',
  addEventListener(type: string, listener: (state: AppStateStatus) => void) {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

/** The user locks the screen or opens another app (`background`), or comes back (`active`). */
export function moveApp(currentState: AppStateStatus) {
  Object.assign(AppState, { currentState });
  [...listeners].forEach((listener) => listener(currentState));
}

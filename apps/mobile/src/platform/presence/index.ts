import { AppState } from 'react-native';

/** Calls back on signs of a person at the device. A phone locks itself, so an app in front is such a sign. */
export function onPresence(listener: () => void): () => void {
  if (AppState.currentState === 'active') listener();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

export const isSomeoneThere = (): boolean => AppState.currentState === 'active';

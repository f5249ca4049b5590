import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Only our own server can say whether it is reachable, so netinfo need not ask Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Calls `listener` whenever the connection may have come or gone: on netinfo's word, and on a return
 * to the foreground, since iOS misses changes made in the background.
 */
export function onConnectionHint(listener: () => void): () => void {
  const stopNetInfo = NetInfo.addEventListener(() => listener());
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopNetInfo();
    foreground.remove();
  };
}

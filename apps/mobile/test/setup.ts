import { afterEach, beforeEach, jest } from '@jest/globals';
import '@shopify/flash-list/jestSetup';
import { cleanup, configure } from '@testing-library/react-native';
// It puts the mocks that reanimated, worklets and gesture-handler ship in their place.
import 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';
import { sharedValues } from './device/animations';
import { appState, moveApp } from './device/app-state';
import { resetGps } from './device/gps';
import { phoneFetch, PhoneSocket, setAirplaneMode } from './device/network';
import { tray } from './device/notifications';
import { printDialogs } from './device/printer';

Object.assign(jest.requireMock<object>('react-native-reanimated'), sharedValues);

// Only a native view has a handle, and each bottom sheet would say so.
const { warn } = console;
console.warn = (...words: unknown[]) => {
  if (!String(words[0]).includes('scrollable node handle')) warn(...words);
};

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Node has these and Hermes does not, so code that leans on one must fail here too.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter']) {
  Reflect.deleteProperty(Intl, name);
}

Object.assign(globalThis, { fetch: phoneFetch, WebSocket: PhoneSocket });
Object.assign(AppState, appState);
const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: size, screen: size });
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // The server's answers and messages arrive when they please, not inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  setAirplaneMode(false);
  await jest.requireActual<typeof import('@/sync')>('@/sync').signOut();
  await cleanup();
  moveApp('active');
  resetGps();
  tray.length = 0;
  printDialogs.length = 0;
});

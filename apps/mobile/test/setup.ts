import { afterEach, beforeEach, jest } from '@jest/globals';
import '@shopify/flash-list/jestSetup';
import { cleanup, configure } from '@testing-library/react-native';
// It puts the mocks that reanimated, worklets and gesture-handler ship in their place.
import 'expo-router/testing-library';
import { AppState } from 'react-native';
import { sharedValues } from './device/animations';
import { appState, moveApp } from './device/app-state';
import { battery } from './device/battery';
import { resetGps } from './device/gps';
import { keychain } from './device/keychain';
import { phoneFetch, PhoneSocket, setAirplaneMode } from './device/network';
import { pushService, tray } from './device/notifications';
import { printDialogs } from './device/printer';
import { PHONE, setScreen } from './device/screen';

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
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  setScreen(PHONE);
  // The server's answers and messages arrive when they please, not inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  keychain.isLocked = false;
  setAirplaneMode(false);
  await jest.requireActual<typeof import('@/sync')>('@/sync').signOut();
  jest.requireActual<typeof import('@/ui')>('@/ui').toast.dismiss();
  await cleanup();
  moveApp('active');
  resetGps();
  Object.assign(pushService, { isAllowed: true, isMuted: false, token: null });
  Object.assign(battery, { isSaving: false, isOptimised: false });
  tray.length = 0;
  printDialogs.length = 0;
});

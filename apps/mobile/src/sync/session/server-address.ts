import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { storage } from '@/platform/storage';

const ADDRESS_KEY = 'server-address';

/** The web app talks to the server that served it. A phone has to be told. */
export const isAddressEditable = Platform.OS !== 'web';

// A web build made beside the phones' `.env` must not take their server for its own.
const builtIn =
  isAddressEditable || __DEV__ ? (Constants.expoConfig?.extra?.serverUrl as string | undefined) : undefined;

export const serverAddress = createStore(() => ({
  address: builtIn ?? (isAddressEditable ? '' : location.origin),
}));

export async function restoreServerAddress() {
  const address = await storage.getItem(ADDRESS_KEY);
  if (address) serverAddress.setState({ address });
}

export async function saveServerAddress(address: string) {
  await storage.setItem(ADDRESS_KEY, address);
  serverAddress.setState({ address });
}

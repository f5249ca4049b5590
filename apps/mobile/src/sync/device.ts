import { authApi, type Me } from '@taxi/domain/api/auth';
import { createStore } from 'zustand/vanilla';
import { tokenStore } from '@/platform/secure-store';
import { storage } from '@/platform/storage';
import { openAccount, scopeOf, type Account } from './account';
import { createApiClient, type ClientDependencies, type Outdated } from '@taxi/client/http/client';
import { createClock } from '@taxi/client/http/clock';
import { newId } from './new-id';
import { restoreServerAddress, serverAddress } from './session/server-address';
import { createSession } from './session/session';

// The parts of the data layer take their dependencies as arguments. Here they get the device's own.

export const clock = createClock(storage, () => Date.now());

/** `online` is whether our own server answered the last request; `live` whether the socket is up. */
export const connection = createStore(() => ({ online: true, live: false }));
const setOnline = (online: boolean) =>
  connection.getState().online !== online && connection.setState({ online });

/** It stays until the app restarts, as it does when updated. */
export const outdated = createStore<Outdated | null>(() => null);

export const signedIn = createStore<{ account: Account | null }>(() => ({ account: null }));

export const session = createSession({
  storage,
  tokenStore,
  fetchMe: (token): Promise<Me> => clientWith({ token: () => Promise.resolve(token) }).api(authApi.me),
  async switchAccount(me) {
    const previous = signedIn.getState().account;
    if (me && previous?.scope === scopeOf(me)) return;
    await previous?.close();
    const account =
      me && (await openAccount(me, clientWith({ token: () => session.tokenOf(me.userId) }).api, clock.now));
    signedIn.setState({ account });
  },
});

export const currentMe = () => session.state.getState().me;
export const currentAddress = () => serverAddress.getState().address;
export const currentToken = (): Promise<string> => session.tokenOf(currentMe()?.userId);

export function clientWith(overrides: Partial<ClientDependencies>): ReturnType<typeof createApiClient> {
  return createApiClient({
    fetch: (url, init) => fetch(url, init),
    address: currentAddress,
    token: currentToken,
    newKey: newId,
    clock,
    onAnswer: () => setOnline(true),
    onSilence: () => setOnline(false),
    onOutdated: (extent) => outdated.setState(extent),
    onTokenRefused: (token) => void session.expire(token),
    ...overrides,
  });
}

export const { api, apiFile } = clientWith({});

export async function restoreFromDevice() {
  await Promise.all([restoreServerAddress(), clock.restore()]);
  await session.restore();
}

/** A background task can start the app's code with no screen, and so with nothing restored yet. */
export async function currentAccount() {
  if (session.state.getState().status === 'loading') await restoreFromDevice();
  return signedIn.getState().account;
}

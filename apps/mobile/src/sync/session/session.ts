import { Me } from '@taxi/domain/api/auth';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { TokenStore } from '@/platform/secure-store/types';
import type { DeviceStorage } from '@taxi/client/storage/types';
import { ApiError } from '@taxi/client/http/api-error';
import { readJson } from '@taxi/client/parse-json';

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  me: Me | null;
  /** The server ended the session; the user did not ask to sign out. */
  expired: boolean;
}

export interface SessionDependencies {
  storage: DeviceStorage;
  tokenStore: TokenStore;
  fetchMe: (token: string) => Promise<Me>;
  /** Makes ready what belongs to this person, before any screen sees them. */
  switchAccount: (me: Me | null) => Promise<void>;
}

const ME_KEY = 'me';
/** Names whoever last signed out, for their other tabs to hear even with no connection. */
const SIGNED_OUT_KEY = 'signed-out';

/** Who is signed in. The app trusts its stored copy until the server itself refuses the token. */
export function createSession({ storage, tokenStore, fetchMe, switchAccount }: SessionDependencies) {
  const state = createStore<SessionState>(() => ({ status: 'loading', me: null, expired: false }));
  const currentMe = () => state.getState().me;
  const storedMe = async () => readJson(Me, await storage.getItem(ME_KEY)) ?? null;
  const changes = new Mutex();
  let knownToken: string | null = null;

  async function publish(me: Me | null, expired = false) {
    await switchAccount(me);
    state.setState({ status: me ? 'signedIn' : 'signedOut', me, expired });
  }

  async function begin(token: string) {
    const me = await fetchMe(token);
    // In this order, a crash never leaves one person's token beside another's name.
    await storage.removeItem(ME_KEY);
    await tokenStore.write(token);
    await storage.setItem(ME_KEY, JSON.stringify(me));
    if (currentMe()) await publish(null);
    knownToken = token;
    await publish(me);
  }

  async function end(expired: boolean) {
    const ended = knownToken;
    knownToken = null;
    await publish(null, expired);
    // Another tab may have signed someone else in since.
    const stored = await tokenStore.read().catch(() => ended);
    if (ended && stored && stored !== ended) return;
    await storage.removeItem(ME_KEY);
    await tokenStore.clear();
  }

  async function restore() {
    const me = await storedMe();
    // Undefined when the phone is locked: the token is still there, and is read when it is needed.
    const token = await tokenStore.read().catch(() => undefined);
    knownToken = token ?? null;
    if (token && !me) return begin(token).catch(() => publish(null));
    await publish(token === null ? null : me);
  }

  async function followOtherTab() {
    if ((await storage.getItem(SIGNED_OUT_KEY)) === currentMe()?.userId) await end(false);
  }
  storage.onChangeElsewhere(SIGNED_OUT_KEY, () => void changes.runExclusive(followOtherTab));

  return {
    state,
    restore: () => changes.runExclusive(restore),
    signIn: (token: string) => changes.runExclusive(() => begin(token)),
    signOut: () =>
      changes.runExclusive(async () => {
        const userId = currentMe()?.userId;
        await end(false);
        if (userId) await storage.setItem(SIGNED_OUT_KEY, userId);
      }),
    expire: (refusedToken: string) =>
      changes.runExclusive(async () => {
        if (refusedToken === knownToken) await end(true);
      }),

    /** Takes the server's newer word on the person who is signed in. */
    update: (me: Me) =>
      changes.runExclusive(async () => {
        if (me.userId !== currentMe()?.userId || JSON.stringify(me) === JSON.stringify(currentMe())) return;
        if ((await storedMe())?.userId === me.userId) await storage.setItem(ME_KEY, JSON.stringify(me));
        await publish(me);
      }),

    /** Names the user, so that what one person left to send never goes out as the next. */
    async tokenOf(userId: string | undefined) {
      if (!userId || userId !== currentMe()?.userId) throw new ApiError('unauthenticated', { status: 401 });
      knownToken ??= await tokenStore.read();
      if (!knownToken) throw new ApiError('unauthenticated', { status: 401 });
      return knownToken;
    },
  };
}

import type { Me } from '@taxi/domain/api/auth';
import { expect, test } from 'vitest';
import { createMemoryDevice } from '@taxi/client/storage/memory';
import { createSession } from './session';

const person = (email: string): Me => ({
  userId: crypto.randomUUID(),
  email,
  language: 'en',
  member: null,
  organisation: null,
});
const first = person('first@example.com');
const second = person('second@example.com');

function phone() {
  const device = createMemoryDevice();
  const world = { token: null as string | null, isLocked: false, isOffline: false };
  async function launch() {
    const session = createSession({
      storage: device.open(),
      tokenStore: {
        read: async () =>
          world.isLocked ? Promise.reject(new Error('User interaction is not allowed')) : world.token,
        write: async (token) => void (world.token = token),
        clear: async () => void (world.token = null),
      },
      fetchMe: async (token) =>
        world.isOffline ? Promise.reject(new Error('offline')) : token === 'first' ? first : second,
      switchAccount: async () => {},
    });
    await session.restore();
    return session;
  }
  return { world, launch };
}

test('the app starts signed in with no connection', async () => {
  const { world, launch } = phone();
  await (await launch()).signIn('first');
  world.isOffline = true;
  expect((await launch()).state.getState()).toMatchObject({ status: 'signedIn', me: first });
});

test('a secure store that throws signs nobody out, and is read again later', async () => {
  const { world, launch } = phone();
  await (await launch()).signIn('first');
  world.isLocked = true;
  const session = await launch();
  await expect(session.tokenOf(first.userId)).rejects.toThrow('interaction');
  expect(session.state.getState().status).toBe('signedIn');
  world.isLocked = false;
  expect(await session.tokenOf(first.userId)).toBe('first');
});

test('a refused token ends the session for good, and says that it expired', async () => {
  const { launch } = phone();
  const session = await launch();
  await session.signIn('first');
  await session.expire('first');
  expect(session.state.getState()).toEqual({ status: 'signedOut', me: null, expired: true });
  expect((await launch()).state.getState().status).toBe('signedOut');
});

test("nothing of the last person's reaches the next one's session", async () => {
  const session = await phone().launch();
  await session.signIn('first');
  await session.signIn('second');
  await session.expire('first');
  await session.update(first);
  await expect(session.tokenOf(first.userId)).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(session.state.getState().me).toEqual(second);
});

test("a tab whose session ends leaves another tab's sign-in alone", async () => {
  const { launch } = phone();
  const [tab, otherTab] = [await launch(), await launch()];
  await tab.signIn('first');
  await otherTab.signIn('second');
  await tab.signOut();
  expect((await launch()).state.getState().me).toEqual(second);
});

test("signing out with no connection signs out the person's other tabs", async () => {
  const { launch } = phone();
  const tab = await launch();
  await tab.signIn('first');
  const otherTab = await launch();
  await tab.signOut();
  await expect.poll(() => otherTab.state.getState().status).toBe('signedOut');
});

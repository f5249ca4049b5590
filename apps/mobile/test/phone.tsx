import { expect } from '@jest/globals';
import { act, cleanup, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import '@/features/driver/tracking/device';
import { setServerAddress, signIn } from '@/sync';
import { serverUrl } from './outside';

const routes = getMockContext('src/app');
const user = userEvent.setup();

type Name = string | RegExp;

/** Starts the app with its real routes, signed in as `person`, as if by a link to `path`. */
export async function launch(person: { token: string } | null, path = '/') {
  await cleanup();
  if (person) {
    await setServerAddress(serverUrl);
    await signIn(person.token);
  }
  await render(<ExpoRoot context={routes} location={path} />);
}

/** Of several alike, the last is the one in front, as in a sheet. */
export const find = async (role: string, name: Name) => (await screen.findAllByRole(role, { name })).at(-1)!;

export async function tap(name: Name, role = 'button') {
  await waitFor(async () => expect(await find(role, name)).toBeEnabled());
  await user.press(await find(role, name));
}

export async function type(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

export const sees = async (text: Name) => expect((await screen.findAllByText(text)).at(-1)).toBeOnTheScreen();

export const goTo = (path: string) => act(() => router.navigate(path));

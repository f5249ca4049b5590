import { expect } from '@jest/globals';
import { act, cleanup, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import '@/features/driver/tracking/device';
import { setServerAddress, signIn } from '@/sync';
import { disk } from './device/disk';
import { serverUrl } from './outside';

const routes = getMockContext('src/app');
// Loading a screen's code blocks the thread, for long on a cold cache, so it is done before any wait is timed.
routes.keys().forEach(routes);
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

/**
 * Of several alike, the last is the one in front, as in a sheet. A `getBy` query that fails prints the whole
 * screen, and doing so at each try of a wait would leave the app no time to run.
 */
function last<Element>(found: Element[], wanted: Name): Element {
  if (found.length === 0) throw new Error(`Not on the screen: ${wanted}`);
  return found.at(-1)!;
}

export const textsOnScreen = () =>
  screen.container
    .queryAll(({ type }) => type === 'Text')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));

const until = <Result,>(check: () => Result) =>
  waitFor(check, {
    onTimeout: (error) => new Error(`${error.stack}\n\nIt shows: ${textsOnScreen().join(' | ')}`),
  });

export const inFront = (role: string, name: Name) =>
  last(screen.queryAllByRole(role, { name }), `${role} ${name}`);

export const withId = (testId: string) => last(screen.queryAllByTestId(testId), testId);

export const find = (role: string, name: Name) => until(() => inFront(role, name));

export async function tap(name: Name, role = 'button') {
  const target = await until(() => {
    const candidate = inFront(role, name);
    expect(candidate).toBeEnabled();
    return candidate;
  });
  await user.press(target);
}

export async function type(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

export const sees = (text: Name) => until(() => last(screen.queryAllByText(text), text));

/** A part of the screen can be there before its data is, so it is looked up again until it has the text. */
export const shows = (part: () => ReturnType<typeof inFront>, text: Name) =>
  until(() => expect(part()).toHaveTextContent(text, { exact: false }));

export const jobDetails = () => withId('job-details');

/** Alerts from before a device's first look at them count as history, and never show. */
export const listensForAlerts = (member: { id: string }) =>
  waitFor(() => expect(disk.has(`alerts-since:${member.id}`)).toBe(true));

export const goTo = (path: string) => act(() => router.navigate(path));

import { useState } from 'react';
import { useStore } from 'zustand';
import { connection, outdated, session } from '../device';
import { isAddressEditable, serverAddress } from './server-address';

export const useSession = () => useStore(session.state);

export const useOnline = () => useStore(connection, ({ online }) => online);

export const useOutdated = () => useStore(outdated);

export const useServerAddress = () => ({
  address: useStore(serverAddress, ({ address }) => address),
  editable: isAddressEditable,
});

/** A signed-in screen is drawn once more on its way out after a sign-out, and keeps what it last had. */
export function useLastPresent<Value>(value: Value | null | undefined, name: string): Value {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  const present = value ?? last;
  if (!present) throw new Error(`This screen needs ${name}.`);
  return present;
}

export const useMe = () =>
  useLastPresent(
    useStore(session.state, ({ me }) => me),
    'a signed-in user',
  );

export const useMember = () =>
  useLastPresent(
    useStore(session.state, ({ me }) => me?.member),
    'a member of an organisation',
  );

import type { ServerMessage } from '@taxi/domain/api/socket';

function createSignal<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    listen(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const serverMessages = createSignal<ServerMessage>();

/** Messages may have been missed: the connection is back, or it is time to poll. */
export const catchUps = createSignal<void>();

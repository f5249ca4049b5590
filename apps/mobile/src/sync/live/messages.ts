import type { ServerMessage } from '@taxi/domain/api/socket';

function createSignal<Values extends unknown[]>() {
  const listeners = new Set<(...values: Values) => void>();
  return {
    emit: (...values: Values) => listeners.forEach((listener) => listener(...values)),
    listen: (listener: (...values: Values) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const serverMessages = createSignal<[ServerMessage]>();

/** Messages may have been missed: the connection is back, or it is time to poll. */
export const catchUps = createSignal<[]>();

/** The user has just acted on this job. */
export const ownChanges = createSignal<[jobId: string]>();

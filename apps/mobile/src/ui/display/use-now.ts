import { useSyncExternalStore } from 'react';

const TICK_MS = 15_000;
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach((notify) => notify()), TICK_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

const currentTick = () => Math.ceil(Date.now() / TICK_MS) * TICK_MS;

/** The time in epoch milliseconds, to a quarter of a minute, from one timer for the whole app. */
export const useNow = () => useSyncExternalStore(subscribe, currentTick);

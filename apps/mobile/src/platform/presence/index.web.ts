export function onPresence(listener: () => void): () => void {
  const listening = new AbortController();
  for (const type of ['pointermove', 'pointerdown', 'keydown']) {
    window.addEventListener(type, listener, { capture: true, signal: listening.signal });
  }
  return () => listening.abort();
}

const LINGERS_MS = 10_000;

/** Loading the page is the first sign. */
let lastSignAt = performance.now();
onPresence(() => (lastSignAt = performance.now()));

export const isSomeoneThere = (): boolean => performance.now() - lastSignAt < LINGERS_MS;

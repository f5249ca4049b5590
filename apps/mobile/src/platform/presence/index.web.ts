export function onPresence(listener: () => void): () => void {
  const listening = new AbortController();
  for (const type of ['pointermove', 'pointerdown', 'keydown']) {
    window.addEventListener(type, listener, { capture: true, signal: listening.signal });
  }
  return () => listening.abort();
}

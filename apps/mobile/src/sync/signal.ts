export function createSignal<Values extends unknown[]>() {
  const listeners = new Set<(...values: Values) => void>();
  return {
    emit: (...values: Values) => listeners.forEach((listener) => listener(...values)),
    listen: (listener: (...values: Values) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

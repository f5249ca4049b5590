import type { WebSocket as HostSocket } from 'ws';

declare const hostNetwork: { fetch: typeof fetch; WebSocket: typeof HostSocket };

/** For other people's requests, which the phone's airplane mode does not stop. */
export const hostFetch = hostNetwork.fetch;

const listeners = new Set<(state: { isConnected: boolean }) => void>();
const sockets = new Set<HostSocket>();
let isConnected = true;

export const phoneFetch: typeof fetch = (input, init) =>
  isConnected ? hostFetch(input, init) : Promise.reject(new TypeError('Network request failed'));

export class PhoneSocket extends hostNetwork.WebSocket {
  constructor(url: string) {
    super(url);
    // React Native's socket needs no error listener; this one throws without.
    this.on('error', () => {}).on('close', () => sockets.delete(this));
    sockets.add(this);
    if (!isConnected) this.terminate();
  }
}

export function setAirplaneMode(on: boolean) {
  isConnected = !on;
  if (on) sockets.forEach((socket) => socket.terminate());
  listeners.forEach((listener) => listener({ isConnected }));
}

export default {
  configure() {},
  addEventListener(listener: (state: { isConnected: boolean }) => void) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};

import { realFetch, RealSocket } from '../outside';

const listeners = new Set<(state: { isConnected: boolean }) => void>();
const sockets = new Set<PhoneSocket>();
let isConnected = true;

export const phoneFetch: typeof fetch = (input, init) =>
  isConnected ? realFetch(input, init) : Promise.reject(new TypeError('Network request failed'));

export class PhoneSocket extends RealSocket {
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

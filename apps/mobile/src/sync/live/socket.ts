import { ServerMessage, SOCKET_PATH, type ClientMessage } from '@taxi/domain/api/socket';
import { SECOND } from '@taxi/domain/common/time';
import { REQUEST_TIMEOUT_MS } from '@taxi/client/http/client';
import { backoffMs } from '@taxi/client/retry-loop';
import { readJson } from '@taxi/client/parse-json';

export const HEARTBEAT_MS = 25 * SECOND;

export interface SocketDependencies {
  open: (url: string) => Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose' | 'onerror'>;
  address: () => string;
  token: () => Promise<string>;
  /** `subscribed` comes after every reconnection, and means that anything may have been missed. */
  onMessage: (message: ServerMessage) => void;
  /** A connection was lost, or an attempt to make one failed. */
  onDown: (closeCode?: number) => void;
}

/** Keeps one subscribed WebSocket open until stopped. */
export function connectSocket({ open, address, token, onMessage, onDown }: SocketDependencies) {
  let socket: ReturnType<typeof open> | undefined;
  let phase: 'waiting' | 'connecting' | 'live' | 'pinged' | 'stopped' = 'waiting';
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function enter(next: typeof phase, waitMs: number, then: () => void) {
    phase = next;
    clearTimeout(timer);
    timer = setTimeout(then, waitMs);
  }

  const send = (message: ClientMessage) => socket?.send(JSON.stringify(message));

  function close() {
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function drop(closeCode?: number) {
    close();
    enter('waiting', backoffMs(failures++), connect);
    onDown(closeCode);
  }

  // A dead connection can look open for ever, and JavaScript sees no ping frames.
  function ping() {
    enter('pinged', REQUEST_TIMEOUT_MS, drop);
    send({ type: 'ping' });
  }

  function hear({ data }: MessageEvent) {
    const message = readJson(ServerMessage, String(data));
    if (!message) return;
    if (message.type === 'pong') failures = 0;
    if (message.type === 'subscribed' || message.type === 'pong') enter('live', HEARTBEAT_MS, ping);
    onMessage(message);
  }

  function connect() {
    enter('connecting', REQUEST_TIMEOUT_MS, drop);
    const opened = open(address().replace(/^http/, 'ws') + SOCKET_PATH);
    socket = opened;
    opened.onmessage = hear;
    opened.onclose = ({ code }) => drop(code);
    // A close follows every error.
    opened.onerror = () => {};
    opened.onopen = () =>
      token().then(
        (bearer) => socket === opened && send({ type: 'subscribe', channel: 'app', token: bearer }),
        () => socket === opened && drop(),
      );
  }

  connect();
  return {
    /** The network may have changed: test the connection, or try for one, without waiting. */
    check: () => {
      if (phase === 'live') ping();
      if (phase === 'waiting') connect();
    },
    stop() {
      phase = 'stopped';
      clearTimeout(timer);
      close();
    },
  };
}

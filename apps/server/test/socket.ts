import { EventEmitter, once } from 'node:events';
import { ServerMessage } from '@taxi/domain/api/socket';
import WebSocket from 'ws';
import type { Client } from './client';

type Of<Type> = Extract<ServerMessage, { type: Type }>;

/** Subscribes as this client, and keeps every message. */
export async function subscribe(
  { url, token }: Client,
  options: { channel?: 'jobs' | 'app'; since?: string } = {},
) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  const messages: ServerMessage[] = [];
  const arrivals = new EventEmitter();
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('error', () => undefined);
  socket.on('message', (data: Buffer) => {
    messages.push(ServerMessage.parse(JSON.parse(data.toString())));
    arrivals.emit('message');
  });
  const all = <Type extends ServerMessage['type']>(type: Type) =>
    messages.filter((message): message is Of<Type> => message.type === type);

  /** Waits for such a message, which may already have come. */
  async function receive<Type extends ServerMessage['type']>(
    type: Type,
    matches: (message: Of<Type>) => boolean = () => true,
  ) {
    const signal = AbortSignal.timeout(50_000);
    for (;;) {
      const message = all(type).find(matches);
      if (message) return message;
      await once(arrivals, 'message', { signal });
    }
  }

  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'subscribe', channel: 'app', token, ...options }));
  await Promise.race([receive('subscribed').catch(() => undefined), closed]);

  return {
    socket,
    closed,
    all,
    receive,
    /** Resolves once all that the server has sent so far has arrived. */
    async flush() {
      const pongs = all('pong').length;
      socket.send(JSON.stringify({ type: 'ping' }));
      await receive('pong', () => all('pong').length > pongs);
    },
  };
}

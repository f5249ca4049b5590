import websocket, { type WebSocket } from '@fastify/websocket';
import { SOCKET_CLOSE, SOCKET_PATH } from '@taxi/domain/api/socket';
import { Refusal } from '@taxi/domain/common/refusals';
import { SECOND } from '@taxi/domain/common/time';
import type { Context } from '../../context';
import { registerAppFeed, sendToApps } from './app-feed';
import { serveSocket } from './connection';
import { createJobFeed } from './job-feed';
import { createSubscribers } from './subscribers';

const MAX_MESSAGE_BYTES = 4096;
const MAX_SOCKETS = 50_000;
const PROBE_INTERVAL_S = 45;
const RECHECK_SIZE = 50;
const RESTARTING = 1012;
const GOODBYE_MS = SECOND;

export async function registerRealtime(context: Context): Promise<void> {
  const { http, bus, callers, background } = context;
  const subscribers = createSubscribers();

  // After a gap nothing is sent until each subscriber's access has been checked again.
  let gaps = 0;
  let gapsMended = 0;
  const canSend = () => bus.isCurrent && gapsMended === gaps;
  const jobFeed = createJobFeed(context, subscribers, canSend);
  registerAppFeed(bus, subscribers, canSend);

  async function mendGaps() {
    const target = gaps;
    if (gapsMended === target) return;
    const unchecked = [...subscribers.all];
    while (unchecked.length > 0) {
      await Promise.all(
        unchecked.splice(0, RECHECK_SIZE).map(async (subscriber) => {
          const actor = (await callers.identifyByHash(subscriber.tokenHash))?.actor;
          const isSame = actor?.id === subscriber.actor.id && actor.role === subscriber.actor.role;
          if (!isSame) subscribers.expel(subscriber, SOCKET_CLOSE.forbidden);
        }),
      );
    }
    gapsMended = Math.max(gapsMended, target);
    sendToApps(subscribers.all, { type: 'changed', topic: 'all' });
    await jobFeed.sweep();
  }
  bus.on('gap', () => (gaps += 1));
  background.every(SECOND / 4, 'bring sockets up to date', mendGaps);

  bus.on('accessLost', (keys) => {
    for (const key of keys) {
      for (const subscriber of subscribers.of(key)) {
        subscribers.expel(
          subscriber,
          key === subscriber.tokenHash ? SOCKET_CLOSE.unauthenticated : SOCKET_CLOSE.forbidden,
        );
      }
    }
  });

  await http.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    preClose() {
      for (const socket of http.websocketServer.clients) {
        socket.close(RESTARTING);
        setTimeout(() => socket.terminate(), GOODBYE_MS).unref();
      }
      http.websocketServer.close();
    },
  });

  http.route({
    method: 'GET',
    url: SOCKET_PATH,
    schema: { hide: true },
    handler() {
      throw new Refusal('invalid_request', { detail: 'Open this address as a WebSocket.' });
    },
    wsHandler(socket: WebSocket, request) {
      if (http.websocketServer.clients.size > MAX_SOCKETS) {
        socket.close(SOCKET_CLOSE.tooMany);
        return;
      }
      // TCP finds the phones that vanished without a word, at no cost to this process.
      request.socket.setKeepAlive(true, PROBE_INTERVAL_S * SECOND);
      serveSocket(context, subscribers, jobFeed, socket);
    },
  });
}

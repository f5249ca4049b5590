import type { WebSocket } from '@fastify/websocket';
import { ClientMessage, SOCKET_CLOSE } from '@taxi/domain/api/socket';
import { DAY, MINUTE, msBetween, SECOND } from '@taxi/domain/common/time';
import type { Context } from '../../context';
import type { createJobFeed } from './job-feed';
import { frameOf, send, type Subscriber, type Subscribers, TRY_AGAIN_LATER } from './subscribers';

const SUBSCRIBE_WITHIN_MS = 10 * SECOND;
const MAX_SOCKETS_PER_TOKEN = 50;
const MAX_MESSAGES_A_MINUTE = 120;
const MAX_REPLAY_MS = DAY;

const PONG = frameOf({ type: 'pong' });
const SUBSCRIBED = frameOf({ type: 'subscribed' });

function parse(data: unknown): ClientMessage | undefined {
  try {
    return ClientMessage.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** One client's side of the conversation: it subscribes once, then only pings. */
export function serveSocket(
  { callers, clock }: Context,
  subscribers: Subscribers,
  feed: ReturnType<typeof createJobFeed>,
  socket: WebSocket,
): void {
  const deadline = setTimeout(() => socket.close(SOCKET_CLOSE.unauthenticated), SUBSCRIBE_WITHIN_MS);
  const window = { messages: 0, endsAt: 0 };
  let subscriber: Subscriber | undefined;

  async function subscribe({ token, channel, since }: Extract<ClientMessage, { type: 'subscribe' }>) {
    // The second look comes from memory, so a sign-out cannot slip in between the answer and joining.
    const caller = (await callers.identify(token)) && (await callers.identify(token));
    if (socket.readyState !== socket.OPEN) return;
    const actor = caller?.actor;
    if (!caller || !actor?.id) {
      socket.close(caller ? SOCKET_CLOSE.forbidden : SOCKET_CLOSE.unauthenticated);
      return;
    }
    const { tokenHash } = caller;
    if (subscribers.of(tokenHash).size >= MAX_SOCKETS_PER_TOKEN) {
      socket.close(SOCKET_CLOSE.tooMany);
      return;
    }

    if (since && msBetween(since, clock.now()) > MAX_REPLAY_MS) {
      socket.close(SOCKET_CLOSE.awayTooLong);
      return;
    }

    clearTimeout(deadline);
    if (subscriber) subscribers.remove(subscriber);
    subscriber = { socket, actor: { ...actor, id: actor.id }, tokenHash, channel };
    subscribers.add(subscriber);
    send(socket, SUBSCRIBED);
    if (since) await feed.replay(subscriber, since);
  }

  socket.on('message', (data) => {
    if (performance.now() > window.endsAt)
      Object.assign(window, { messages: 0, endsAt: performance.now() + MINUTE });
    if (++window.messages > MAX_MESSAGES_A_MINUTE) return socket.close(SOCKET_CLOSE.tooMany);

    const message = parse(data);
    if (!message) socket.close(SOCKET_CLOSE.malformed);
    else if (message.type === 'ping') send(socket, PONG);
    else subscribe(message).catch(() => socket.close(TRY_AGAIN_LATER));
  });
  socket.on('close', () => {
    clearTimeout(deadline);
    if (subscriber) subscribers.remove(subscriber);
  });
}

import type { WebSocket } from '@fastify/websocket';
import type { ServerMessage } from '@taxi/domain/api/socket';
import type { Actor } from '@taxi/domain/orgs/access';

/** A client that falls this far behind is dropped; it catches up when it reconnects. */
export const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;
export const TRY_AGAIN_LATER = 1013;

export interface Subscriber {
  socket: WebSocket;
  actor: Actor & { id: string };
  tokenHash: string;
  channel: 'jobs' | 'app';
}

export const frameOf = (message: ServerMessage): Buffer => Buffer.from(JSON.stringify(message));

export function send(socket: WebSocket, frame: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

/** Lets a long run of messages go at the client's pace, so that it is not dropped for being behind. */
export async function roomToSend(socket: WebSocket): Promise<void> {
  // A ping is called back once all that was queued before it has left, or the socket has closed.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES / 4)
    await new Promise((resolve) => socket.ping('', false, resolve));
}

const NOBODY: ReadonlySet<Subscriber> = new Set();

function createIndex() {
  const groups = new Map<string, Set<Subscriber>>();
  return {
    get: (key: string | null): ReadonlySet<Subscriber> => groups.get(key ?? '') ?? NOBODY,
    add: (key: string, subscriber: Subscriber) =>
      groups.set(key, (groups.get(key) ?? new Set()).add(subscriber)),
    delete(key: string, subscriber: Subscriber) {
      const group = groups.get(key);
      if (group?.delete(subscriber) && group.size === 0) groups.delete(key);
    },
  };
}

export type Subscribers = ReturnType<typeof createSubscribers>;

/** This instance's sockets, indexed so that a message costs only as much as its audience. */
export function createSubscribers() {
  const all = new Set<Subscriber>();
  const offices = createIndex();
  const drivers = createIndex();
  const identities = createIndex();

  function update(operation: 'add' | 'delete', subscriber: Subscriber) {
    const { actor, tokenHash } = subscriber;
    all[operation](subscriber);
    (actor.role === 'driver' ? drivers : offices)[operation](actor.orgId, subscriber);
    identities[operation](actor.id, subscriber);
    identities[operation](tokenHash, subscriber);
  }
  const remove = (subscriber: Subscriber) => update('delete', subscriber);

  return {
    all: all as ReadonlySet<Subscriber>,
    add: (subscriber: Subscriber) => update('add', subscriber),
    remove,
    expel(subscriber: Subscriber, code: number) {
      remove(subscriber);
      subscriber.socket.close(code);
    },
    /** Operators, API keys and dispatchers. */
    officeOf: offices.get,
    driversOf: drivers.get,
    /** By member id or by token hash. */
    of: identities.get,
  };
}

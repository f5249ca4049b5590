import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Database, Transaction } from '../db/database';
import type { Background } from './background';
import { LEASE_MS, openPeerLink, sendToPeers } from './peer-link';
import { newId } from './secrets';

/** Topics and their payloads, which must survive JSON. A feature adds its own with `declare module`. */
export interface BusMessages {
  /** This instance may have missed messages, and should read what it holds again. */
  gap: null;
  hello: null;
  heard: { announcement: string };
}

type Message = { [Topic in keyof BusMessages]: [Topic, BusMessages[Topic]] }[keyof BusMessages];

interface Envelope {
  from: string;
  messages: Message[];
  /** Set when the sender waits to hear that this has arrived. */
  announcement?: string;
}

/** NOTIFY takes a database-wide lock, so messages gather this long and go outside the write's transaction. */
const GATHER_MS = 5;

export type Bus = Awaited<ReturnType<typeof createBus>>;

/** Tells this instance and all the others what has happened. */
export async function createBus(db: Database, background: Background, log: FastifyBaseLogger) {
  const from = newId();
  const local = new EventEmitter().setMaxListeners(0);
  const outgoing: Message[] = [];
  let hasPeers = false;
  let isSending = false;

  const deliver = ([topic, payload]: Message) => {
    try {
      local.emit(topic, payload);
    } catch (err) {
      log.error({ err, topic }, 'a bus listener failed');
    }
  };

  function send(message: Message) {
    outgoing.push(message);
    if (isSending) return;
    isSending = true;
    background.start('bus', async () => {
      try {
        while (outgoing.length > 0) {
          await sleep(GATHER_MS);
          await sendToPeers(db, JSON.stringify({ from, messages: outgoing.splice(0) } satisfies Envelope));
        }
      } finally {
        isSending = false;
      }
    });
  }

  const openListener = db.driver.openListener?.bind(db.driver);
  const link =
    openListener &&
    (await openPeerLink(openListener, log, {
      onPeers: (count) => (hasPeers = count > 0),
      onConnect() {
        deliver(['gap', null]);
        send(['hello', null]);
      },
      onText(text) {
        const envelope = JSON.parse(text) as Envelope;
        if (envelope.from === from) return;
        hasPeers = true;
        envelope.messages.forEach(deliver);
        if (envelope.announcement) send(['heard', { announcement: envelope.announcement }]);
      },
    }));
  if (link) background.onClose(() => link.close());

  // Answers can arrive before the commit has returned, so they are counted whoever is waiting.
  const answers = new LRUCache<string, number>({ max: 10_000 });
  local.on('heard', ({ announcement }: BusMessages['heard']) =>
    answers.set(announcement, (answers.get(announcement) ?? 0) + 1),
  );

  /** An instance that does not answer within its lease has stopped trusting its caches. */
  async function untilAllHaveHeard(announcement: string, countPeers: () => Promise<number>) {
    const signal = AbortSignal.timeout(LEASE_MS);
    try {
      const peers = await countPeers();
      while ((answers.get(announcement) ?? 0) < peers) await once(local, 'heard', { signal });
    } catch {
      if (!signal.aborted) await sleep(LEASE_MS);
    }
  }

  return {
    /** False while messages from other instances are being missed. */
    get isConnected() {
      return link?.isConnected ?? true;
    },
    /** False when an announcement may be on its way unheard, so nothing cached can be trusted. */
    get isCurrent() {
      return link?.hasLease ?? true;
    },

    on<Topic extends keyof BusMessages>(topic: Topic, listener: (payload: BusMessages[Topic]) => void): void {
      local.on(topic, listener);
    },

    /** At once here, and soon elsewhere. A hint: it is lost if this instance dies first. */
    publish(...message: Message): void {
      deliver(message);
      if (hasPeers) send(message);
    },

    /** Commits with the transaction, which does not return until every instance has acted on it. */
    async publishOnCommit(tx: Transaction, ...message: Message): Promise<void> {
      tx.afterCommit(() => deliver(message));
      if (!link) return;
      const announcement = newId();
      await sendToPeers(tx, JSON.stringify({ from, messages: [message], announcement } satisfies Envelope));
      tx.afterCommit(() => untilAllHaveHeard(announcement, link.countPeers));
    },
  };
}

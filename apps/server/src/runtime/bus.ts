import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Database, Transaction } from '../db/database';
import type { Background } from './background';
import { openPeerLink, otherLeases, outlastLeases, sendToPeers } from './peer-link';
import { newId } from './secrets';

/** Topics and their payloads, which must survive JSON. A feature adds its own with `declare module`. */
export interface BusMessages {
  /** This instance may have missed messages, and should read what it holds again. */
  gap: null;
  hello: null;
  heard: { receipt: string; by: string };
}

type Message = { [Topic in keyof BusMessages]: [Topic, BusMessages[Topic]] }[keyof BusMessages];

interface Envelope {
  from: string;
  messages: Message[];
  /** Set when the sender waits to hear that this has arrived. */
  receipt?: string;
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
    (await openPeerLink(from, openListener, log, {
      onPeers: (count) => (hasPeers = count > 0),
      onNewLease() {
        deliver(['gap', null]);
        send(['hello', null]);
      },
      onText(text) {
        const envelope = JSON.parse(text) as Envelope;
        if (envelope.from === from) return;
        hasPeers = true;
        envelope.messages.forEach(deliver);
        if (envelope.receipt) send(['heard', { receipt: envelope.receipt, by: from }]);
      },
    }));
  if (link) background.onClose(() => link.close());

  // A receipt can arrive before the commit has returned, so all are kept, whoever is waiting.
  const receipts = new LRUCache<string, true>({ max: 10_000 });
  local.on('heard', ({ receipt, by }: BusMessages['heard']) => receipts.set(receipt + by, true));

  /** Each instance that has a lease either says that it has heard, or stops trusting its memory when that ends. */
  async function untilAllHaveHeard(receipt: string) {
    const waits = (await otherLeases(db, from)).map(async ({ instance, leftMs }) => {
      const signal = AbortSignal.timeout(Math.max(0, leftMs));
      while (!receipts.has(receipt + instance) && !signal.aborted)
        await once(local, 'heard', { signal }).catch(() => undefined);
    });
    await Promise.all(waits);
  }

  return {
    /** While false, messages may be going unheard: nothing in memory can be trusted, not even who may see what. */
    get isCurrent() {
      return link?.hasLease() ?? true;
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
      const receipt = newId();
      await sendToPeers(tx, JSON.stringify({ from, messages: [message], receipt } satisfies Envelope));
      tx.afterCommit(() => untilAllHaveHeard(receipt).catch(outlastLeases));
    },
  };
}

import { MINUTE } from '@taxi/domain/common/time';
import { LRUCache } from 'lru-cache';
import type { Database, Executor, Transaction } from '../db/database';
import type { Bus } from './bus';

declare module './bus' {
  interface BusMessages {
    invalidate: { cache: string; keys: string[] };
  }
}

const MAX_ENTRIES = 120_000;
const KEPT_MS = 30 * MINUTE;

export interface SharedCache<Value> {
  /** Inside a transaction, pass it: what is read through it is not kept, since it may be rolled back. */
  get(key: string, executor?: Executor): Promise<Value | undefined>;
  /** The value if it is at hand, with no wait. */
  peek(key: string): Value | undefined;
  /** Call it in the transaction that changes the value. */
  invalidate(tx: Transaction, ...keys: string[]): Promise<void>;
}

/** A cache that is never stale on any instance once the transaction that changed a value has returned. */
export function createSharedCache<Value extends object>(
  { db, bus }: { db: Database; bus: Bus },
  name: string,
  load: (executor: Executor, key: string) => Promise<Value | undefined>,
): SharedCache<Value> {
  const values = new LRUCache<string, Value>({ max: MAX_ENTRIES, ttl: KEPT_MS, ttlResolution: 1000 });
  /** A load that an invalidation overtakes is taken off this list, and its result is not kept. */
  const loading = new Map<string, Promise<Value | undefined>>();

  bus.on('invalidate', ({ cache, keys }) => {
    if (cache !== name) return;
    for (const key of keys) {
      values.delete(key);
      loading.delete(key);
    }
  });
  bus.on('gap', () => {
    values.clear();
    loading.clear();
  });

  const peek = (key: string) => (bus.isCurrent ? values.get(key) : undefined);

  async function loadAndKeep(key: string) {
    const pending = load(db, key);
    loading.set(key, pending);
    try {
      const value = await pending;
      if (value && loading.get(key) === pending) values.set(key, value);
      return value;
    } finally {
      if (loading.get(key) === pending) loading.delete(key);
    }
  }

  return {
    peek,
    async get(key, executor = db) {
      return (
        peek(key) ??
        (executor === db && bus.isCurrent ? (loading.get(key) ?? loadAndKeep(key)) : load(executor, key))
      );
    },
    invalidate: (tx, ...keys) => bus.publishOnCommit(tx, 'invalidate', { cache: name, keys }),
  };
}

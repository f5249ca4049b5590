import { Refusal } from '@taxi/domain/common/refusals';
import type { Database, Executor } from './database';
import { isUnavailable } from './driver';
import { isLocked } from './lock-waits';

const MAX_SHARING = 200;
const MAX_WAITING = 20_000;

interface Waiter<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Whatever arrives while one statement is in the database goes into the next, so that busy callers share
 * a round trip and a disk flush, and a lone caller waits for nobody.
 */
function share<Item, Result>(
  run: (items: Item[]) => Promise<Result>,
  runAlone: (item: Item) => Promise<Result>,
): (item: Item) => Promise<Result> {
  const waiting: Waiter<Item, Result>[] = [];
  let isRunning = false;

  async function settle(batch: Waiter<Item, Result>[]): Promise<void> {
    try {
      const result = await run(batch.map(({ item }) => item));
      for (const waiter of batch) waiter.resolve(result);
    } catch (error) {
      if (isLocked(error)) {
        // They step out of the line, so that only the one whose row is locked goes on waiting.
        for (const { item, resolve, reject } of batch) runAlone(item).then(resolve, reject);
      } else if (batch.length === 1 || isUnavailable(error)) {
        for (const waiter of batch) waiter.reject(error);
      } else {
        // One bad item must not fail its neighbours.
        await settle(batch.slice(0, batch.length >> 1));
        await settle(batch.slice(batch.length >> 1));
      }
    }
  }

  async function runNext() {
    await settle(waiting.splice(0, MAX_SHARING));
    isRunning = waiting.length > 0;
    if (isRunning) schedule();
  }
  // Waiting for the end of this turn of the event loop gathers every request that has already arrived.
  const schedule = () => setImmediate(() => void runNext());

  return (item) =>
    new Promise((resolve, reject) => {
      if (waiting.length >= MAX_WAITING) throw new Refusal('unavailable');
      waiting.push({ item, resolve, reject });
      if (!isRunning) schedule();
      isRunning = true;
    });
}

/** One query for all who ask at once. Its one result goes to each of them. */
export const createSharedRead = <Item, Result>(read: (items: Item[]) => Promise<Result>) =>
  share(read, (item) => read([item]));

/** Group commit. `write` must be all or nothing, and use the executor that it is given. */
export const createSharedWrite = <Item, Result>(
  db: Database,
  write: (executor: Executor, items: Item[]) => Promise<Result>,
) =>
  share<Item, Result>(
    (items) => write(db.impatient, items),
    (item) => write(db, [item]),
  );

/** Finds one thing by its key, sharing the query with whoever else is looking. */
export function createSharedLookup<Value>(findAll: (keys: string[]) => Promise<Map<string, Value>>) {
  const find = createSharedRead(findAll);
  return async (key: string): Promise<Value | undefined> => (await find(key)).get(key);
}

import { Refusal } from '@taxi/domain/common/refusals';
import { isUnavailable } from './driver';

const MAX_BATCH = 200;
const MAX_WAITING = 20_000;

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Group commit: whatever arrives while one statement is in the database goes into the next, so that busy
 * callers share a round trip and a disk flush, and a lone caller waits for nobody.
 * `run` must be all or nothing; its one result goes to every caller in the batch.
 */
export function createBatcher<Item, Result>(
  run: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  const waiting: Waiter<Item, Result>[] = [];
  let isRunning = false;

  async function settle(batch: Waiter<Item, Result>[]): Promise<void> {
    try {
      const result = await run(batch.map(({ item }) => item));
      for (const waiter of batch) waiter.resolve(result);
    } catch (error) {
      if (batch.length === 1 || isUnavailable(error)) {
        for (const waiter of batch) waiter.reject(error);
      } else {
        // One bad item must not fail its neighbours.
        await settle(batch.slice(0, batch.length >> 1));
        await settle(batch.slice(batch.length >> 1));
      }
    }
  }

  async function runNext() {
    await settle(waiting.splice(0, MAX_BATCH));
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

/** Finds one thing by its key, sharing the query with whoever else is looking. */
export function createLookup<Value>(findAll: (keys: string[]) => Promise<Map<string, Value>>) {
  const find = createBatcher(findAll);
  return async (key: string): Promise<Value | undefined> => (await find(key)).get(key);
}

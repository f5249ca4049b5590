import { setImmediate } from 'node:timers/promises';

/** A few milliseconds of work, whatever is done with them. */
const SLICE_SIZE = 250;

/** Hands out a long list in slices, giving other requests a turn after each. */
export async function* inSlices<T>(items: readonly T[], size = SLICE_SIZE): AsyncGenerator<T[]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + size);
  }
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<T>(items: readonly T[], keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

import type { z } from 'zod';
import type { DeviceStorage } from './storage/types';
import { parseJson } from './parse-json';

/**
 * A list on the device, one line of JSON for each item. A line that this version cannot read is left
 * as it is, so that it neither blocks the others nor is lost.
 */
export function storedList<Schema extends z.ZodType>(storage: DeviceStorage, key: string, schema: Schema) {
  type Item = z.output<Schema>;

  function parse(text: string | null) {
    const items: Item[] = [];
    const unreadable: string[] = [];
    for (const line of text?.split('\n').filter(Boolean) ?? []) {
      const item = parseJson(schema, line);
      if (item === undefined) unreadable.push(line);
      else items.push(item);
    }
    return { items, unreadable };
  }

  return {
    read: async () => parse(await storage.getItem(key)).items,
    /** Resolves with the new list once it is stored. */
    async update(change: (items: Item[]) => Item[]) {
      let changed: Item[] = [];
      await storage.updateItem(key, (text) => {
        const { items, unreadable } = parse(text);
        changed = change(items);
        return [...unreadable, ...changed.map((item) => JSON.stringify(item))].join('\n');
      });
      return changed;
    },
    erase: () => storage.removeItem(key),
  };
}

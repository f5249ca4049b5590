import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createMemoryDevice } from './storage/memory';
import { storedList } from './stored-list';

test('any text comes back as it was stored, line breaks included', async () => {
  const texts = fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.constant('a\nb\r\n\u2028')));
  await fc.assert(
    fc.asyncProperty(texts, async (items) => {
      const list = storedList(createMemoryDevice().open(), 'list', z.string());
      await list.update(() => items);
      expect(await list.read()).toEqual(items);
    }),
    { seed: 3 },
  );
});

test('a line that cannot be read blocks nothing and is not thrown away', async () => {
  const device = createMemoryDevice(new Map([['list', '1\n{"from":"a newer version"}\n{"cut\n2']]));
  const list = storedList(device.open(), 'list', z.number());
  expect(await list.update((items) => [...items, 3])).toEqual([1, 2, 3]);
  expect(device.items.get('list')).toBe('{"from":"a newer version"}\n{"cut\n1\n2\n3');
});

import { DAY } from '@taxi/domain/common/time';
import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createMemoryDevice } from '@taxi/client/storage/memory';
import { createJobStore } from '../jobs/job-store';
import { KEPT_OFFLINE } from './query-client';
import { openStoredCache } from './stored-cache';

async function start(device = createMemoryDevice(), scope = 'as dispatcher') {
  const queryClient = new QueryClient();
  const cache = await openStoredCache({
    storage: device.open(),
    queryClient,
    jobStore: createJobStore(),
    userId: 'user',
    scope,
  });
  const fetch = (key: string, queryFn: () => unknown, meta?: typeof KEPT_OFFLINE) =>
    queryClient.prefetchQuery({ queryKey: [key], queryFn, meta });
  const keys = () =>
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey[0]);
  return { device, queryClient, cache, fetch, keys };
}

test('only what is marked for it, and was seen in the last day, reaches the next start', async () => {
  const { device, queryClient, cache, fetch } = await start();
  await fetch('vehicles', () => ['taxi'], KEPT_OFFLINE);
  await fetch('statement', () => ['line']);
  await fetch('old timeline', () => ['event'], KEPT_OFFLINE);
  queryClient.setQueryData(['old timeline'], ['event'], { updatedAt: Date.now() - DAY });
  await cache.save();
  expect((await start(device)).keys()).toEqual(['vehicles']);
});

test('a refetch that fails offline does not cost the next start its data', async () => {
  const { device, cache, fetch } = await start();
  await fetch('vehicles', () => ['taxi'], KEPT_OFFLINE);
  await fetch('vehicles', () => Promise.reject(new Error('offline')), KEPT_OFFLINE);
  await cache.save();
  expect((await start(device)).queryClient.getQueryState(['vehicles'])).toMatchObject({
    data: ['taxi'],
    error: null,
  });
});

test('what a person saw in another role is not shown in this one', async () => {
  const { device, cache, fetch } = await start();
  await fetch('members', () => ['everyone'], KEPT_OFFLINE);
  await cache.save();
  expect((await start(device, 'as driver')).keys()).toEqual([]);
});

test('once closed it is erased, and a late save does not write it back', async () => {
  const { device, cache, fetch, keys } = await start();
  await fetch('members', () => ['everyone'], KEPT_OFFLINE);
  await cache.closeAndErase();
  await cache.save();
  expect([keys(), device.items.size]).toEqual([[], 0]);
});

test('a damaged cache is an empty one', async () => {
  expect((await start(createMemoryDevice(new Map([['cache:user', '{"scope":']])))).keys()).toEqual([]);
});

test('a later save stores what has changed, beside what has not', async () => {
  const { device, cache, fetch } = await start();
  await fetch('members', () => ['everyone'], KEPT_OFFLINE);
  await fetch('vehicles', () => ['taxi'], KEPT_OFFLINE);
  await cache.save();
  await fetch('vehicles', () => ['taxi', 'van'], KEPT_OFFLINE);
  await cache.save();
  const { queryClient } = await start(device);
  expect(queryClient.getQueryData(['members'])).toEqual(['everyone']);
  expect(queryClient.getQueryData(['vehicles'])).toEqual(['taxi', 'van']);
});

import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { queryClient, refetchAfterChange, refetchInCase } from './query-client';

/** A list on screen. Each fetch reads the server as it begins, and arrives later. */
function watchVehicles(server: { plates: string }) {
  const shown: string[] = [];
  const queryFn = vi.fn(() => new Promise<string>((resolve) => setTimeout(resolve, 0, server.plates)));
  const stop = new QueryObserver(queryClient, { queryKey: ['vehicles'], queryFn }).subscribe(({ data }) => {
    if (data && data !== shown.at(-1)) shown.push(data);
  });
  onTestFinished(() => {
    stop();
    queryClient.clear();
  });
  return { shown, queryFn };
}

test('a change that is heard of during a first fetch replaces that fetch', async () => {
  const server = { plates: 'before' };
  const { shown } = watchVehicles(server);
  server.plates = 'after';
  await refetchAfterChange(['vehicles']);
  expect(shown).toEqual(['after']);
});

test('a change that was missed during a first fetch follows its answer', async () => {
  const server = { plates: 'before' };
  const { shown } = watchVehicles(server);
  server.plates = 'after';
  await refetchInCase(() => true);
  expect(shown).toEqual(['before', 'after']);
});

test('a list that has loaded is fetched once more, and no oftener', async () => {
  const { shown, queryFn } = watchVehicles({ plates: 'same' });
  await vi.waitFor(() => expect(shown).toEqual(['same']));
  await refetchInCase(() => true);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

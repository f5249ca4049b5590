import type { Job } from '@taxi/domain/jobs/model';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createJobStore } from './job-store';

const job = (id: string, version: number, status = 'assigned') => ({ id, version, status }) as Job;

test('the highest version wins, in whatever order the news arrives', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1 }), (versions) => {
      const store = createJobStore();
      for (const version of versions) store.hear(job('a', version));
      expect(store.get('a')?.version).toBe(Math.max(...versions));
    }),
    { seed: 3 },
  );
});

test('a change to one job leaves every other the same object, also across a refetch', () => {
  const store = createJobStore();
  store.reset([job('a', 1), job('b', 1)]);
  const untouched = store.get('b');
  store.hear(job('a', 2));
  store.beginRead().foundAllOpen([job('a', 2), job('b', 1)]);
  expect(store.get('b')).toBe(untouched);
});

test('a refetch that finds nothing new tells no screen', () => {
  const store = createJobStore();
  store.reset([job('a', 1)]);
  const redraw = vi.fn();
  store.state.subscribe(redraw);
  store.beginRead().foundAllOpen([job('a', 1)]);
  expect(redraw).not.toHaveBeenCalled();
});

test('a slow list undoes nothing that the socket said meanwhile', () => {
  const store = createJobStore();
  store.reset([job('changed', 1), job('removed', 1)]);
  const read = store.beginRead();
  store.hear(job('changed', 2));
  store.hear(job('new', 1));
  store.remove('removed');
  read.foundAllOpen([job('changed', 1), job('removed', 1)]);
  expect([...store.state.getState().jobs.values()]).toEqual([job('changed', 2), job('new', 1)]);
});

test('an open job that the server no longer lists is gone, and an ended one stays', () => {
  const store = createJobStore();
  store.reset([job('reassigned', 3), job('done', 7, 'completed')]);
  store.beginRead().foundAllOpen([]);
  expect([...store.state.getState().jobs.keys()]).toEqual(['done']);
});

test('a late answer does not bring back a removed job, but a new assignment does', () => {
  const store = createJobStore();
  store.hear(job('a', 5));
  store.remove('a');
  store.hear(job('a', 5));
  expect(store.get('a')).toBeUndefined();
  store.hear(job('a', 7));
  expect(store.get('a')?.version).toBe(7);
});

test('a server restored from a backup overrules a higher cached version', () => {
  const store = createJobStore();
  store.reset([job('a', 9)]);
  store.beginRead().foundAllOpen([job('a', 4)]);
  store.hear(job('a', 5));
  expect(store.get('a')?.version).toBe(5);
});

test("a job stored before a field existed gives way to the server's copy of the same version", () => {
  const store = createJobStore();
  store.reset([job('a', 1)]);
  store.beginRead().found([{ ...job('a', 1), notes: 'New here' }]);
  expect(store.get('a')?.notes).toBe('New here');
});

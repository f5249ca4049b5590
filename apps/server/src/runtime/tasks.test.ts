import { addMs, HOUR, MINUTE } from '@taxi/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server';
import { eventually } from '../../test/waiting';
import { readingsOf } from '../serving/metrics';

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
afterAll(() => server.close());
const { db, tasks } = server.context;

const enqueue = (...rows) => db.transaction((tx) => tasks.enqueue(tx, ...rows));
const after = server.passTime;

test('a task runs when it is due, again when it fails or asks to, and never if its transaction fails', async () => {
  const attempts = [];
  const flaky = tasks.define('flaky', async (_payload, { attempt }) => {
    attempts.push(attempt);
    if (attempt === 1) throw new Error('Not yet');
    return attempt === 2 ? { retryAfterMs: HOUR } : undefined;
  });
  const doomed = db.transaction((tx) =>
    tasks.enqueue(tx, flaky({})).then(() => Promise.reject(new Error('Rolled back'))),
  );
  await expect(doomed).rejects.toThrow('Rolled back');
  await enqueue(flaky({}, { runAt: addMs(server.clock.now(), HOUR) }));

  await after(50 * MINUTE);
  expect(attempts).toEqual([]);
  await after(10 * MINUTE);
  await after(MINUTE);
  await after(50 * MINUTE);
  expect(attempts).toEqual([1, 2]);
  await after(10 * MINUTE);
  await after(HOUR);
  expect(attempts).toEqual([1, 2, 3]);
});

test('a lane that hangs holds up no other', async () => {
  let release;
  const hanging = new Promise((resolve) => (release = resolve));
  const done = [];
  const call = tasks.define('call', async ({ to }) => void done.push(to === 'dead' ? await hanging : to));

  await enqueue(...Array.from({ length: 200 }, () => call({ to: 'dead' }, { lane: 'dead' })));
  await enqueue(call({ to: 'alive' }, { lane: 'alive' }));
  await eventually(() => expect(done).toEqual(['alive']));
  release('dead');
  await eventually(() => expect(done).toHaveLength(201));
});

test('a task that fails for good is kept and counted, and runs again when given a time', async () => {
  let isMended = false;
  let runs = 0;
  const broken = tasks.define('broken', async () => {
    runs += 1;
    if (!isMended) throw new Error('Always');
  });
  const failed = readingsOf(server.context).find(({ name }) => name === 'taxi_tasks_failed');
  await enqueue(broken({}));
  for (let hours = 0; hours < 45; hours++) await after(HOUR);
  expect([runs, await failed.read()]).toEqual([40, 1]);

  isMended = true;
  await db.prepared(`update tasks set run_at = now(), attempt = 0 where run_at = 'infinity'`, []);
  await after(0);
  expect([runs, await failed.read()]).toEqual([41, 0]);
});

import { jobsApi } from '@taxi/domain/api/jobs';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { advance, buildWorld, jobIn } from '../apps/server/test/builders';
import { startTestServer, type TestServer } from '../apps/server/test/server';
import { clear, type Weather } from './network';
import { createPhone } from './phone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function handBack(weather: Weather = () => 'dropped') {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'on_site');
  const phone = createPhone(server, world.driver);
  const app = await phone.launch();
  onTestFinished(app.kill);
  await app.refresh();
  phone.weather = weather;
  await app.queue.add(job, { kind: 'hand_back', reason: 'Flat tyre' });
  await app.queue.send();
  async function reconnect() {
    phone.weather = clear;
    await app.queue.send();
    return world.dispatcher.call(jobsApi.get, { params: job });
  }
  return { world, job, app, reconnect };
}

test('a job handed back with no coverage stays with its driver until the office knows', async () => {
  const { job, app, reconnect } = await handBack();
  expect(app.shown(job.id)).toMatchObject({ status: 'on_site' });
  expect(await reconnect()).toMatchObject({ status: 'accepted', driverId: null });
  expect(app.seen.actions).toEqual([]);
});

test('a lost answer hands it back once, and leaves nothing under Not sent', async () => {
  const { app, reconnect } = await handBack(() => 'answer_lost');
  const types = (await reconnect()).events.map(({ type }) => type);
  expect(types.filter((type) => type === 'hand_back' || type === 'late_report')).toEqual(['hand_back']);
  expect(app.seen.actions).toEqual([]);
});

test('a driver who goes on after all keeps the job', async () => {
  const { job, app, reconnect } = await handBack();
  await app.queue.add(job, { kind: 'step', toStatus: 'passenger_on_board' });
  expect(await reconnect()).toMatchObject({ status: 'passenger_on_board', driverId: job.driverId });
});

test('the office hears the reason even if it had marked the passenger as on board', async () => {
  const { world, job, reconnect } = await handBack();
  await advance(world.dispatcher, job, 'passenger_on_board');
  expect((await reconnect()).events).toContainEqual(
    expect.objectContaining({ type: 'late_report', reason: 'Flat tyre' }),
  );
});

import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { afterAll, expect, test } from 'vitest';
import { advance, assign, buildWorld, complete, jobIn } from '../../../test/builders';
import { startTestServer } from '../../../test/server';
import { subscribe } from '../../../test/socket';

const server = await startTestServer();
afterAll(() => server.close());

test('a request goes from the operator to a completed job, and everyone follows it live', async () => {
  const world = await buildWorld(server);
  const { operator, dispatcher, driver, vehicle } = world;
  const [atCompany, atProvider, inTheCar] = await Promise.all([
    subscribe(operator),
    subscribe(dispatcher),
    subscribe(driver),
  ]);

  let job = await jobIn(world, 'received');
  const params = { id: job.id };
  expect((await atProvider.receive('alert')).alert).toMatchObject({ kind: 'new_job', jobId: job.id });
  expect((await dispatcher.call(jobsApi.list, { query: { view: 'incoming' } })).items).toEqual([
    { ...job, ownerId: null },
  ]);

  job = await advance(dispatcher, job, 'accepted');
  const options = await dispatcher.call(jobsApi.assignOptions, { params });
  expect(options.drivers).toMatchObject([
    { id: driver.id, vehicleId: vehicle.id, distanceKm: null, refusal: null },
  ]);
  job = await assign(world, job);
  expect((await driver.call(alertsApi.list)).items).toMatchObject([{ kind: 'assigned' }]);

  job = await advance(driver, job, 'en_route', { lat: 40.4, lng: -3.7 });
  await driver.call(locationApi.ping, {
    body: { pings: [{ jobId: job.id, lat: 40.41, lng: -3.7, accuracyM: 8, at: server.clock.now() }] },
  });
  expect((await operator.call(locationApi.trace, { params })).position).toMatchObject({ lat: 40.41 });
  job = await advance(driver, job, 'on_site');
  job = await advance(driver, job, 'passenger_on_board');
  job = await complete(driver, job, { fareEur: 45.5 });

  const { events, signature, ...stored } = await dispatcher.call(jobsApi.get, { params });
  expect(stored).toEqual(job);
  expect(signature).toBeNull();
  expect(job.completion).toMatchObject({ fareEur: 45.5, enteredBy: driver.id });

  const statuses = [
    'received',
    'accepted',
    'assigned',
    'en_route',
    'on_site',
    'passenger_on_board',
    'completed',
  ];
  expect(events.filter(({ type }) => type === 'status').map(({ toValue }) => toValue)).toEqual(statuses);
  await Promise.all([atCompany.flush(), inTheCar.flush()]);
  expect(atCompany.all('job').map((message) => message.job.status)).toEqual(statuses);
  expect(inTheCar.all('job').map((message) => message.job.status)).toEqual(statuses.slice(2));
});

test('the OpenAPI document describes every endpoint', async () => {
  const document = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const { method, path, summary } of server.context.api.endpoints) {
    expect(document.paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary).toBe(summary);
  }
  expect(document.components.schemas.Job.required).toContain('version');
});

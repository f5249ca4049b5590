import { authApi } from '@taxi/domain/api/auth';
import { jobsApi } from '@taxi/domain/api/jobs';
import { invitesApi, membersApi, orgsApi } from '@taxi/domain/api/orgs';
import { apiKeysApi } from '@taxi/domain/api/partners';
import { trackingApi } from '@taxi/domain/api/tracking';
import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { DAY } from '@taxi/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { addMember, advance, assign, buildWorld, jobIn, requestDetails, signIn } from '../../test/builders';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(() => server.close());

const order = ({ dispatcher }, key) => ({
  key,
  body: { ...requestDetails(), providerOrgId: dispatcher.orgId },
});
const setOff = (job) => ({ key: 'tap', params: job, body: { toStatus: 'en_route', version: job.version } });

test('ten copies of one request at once create one job', async () => {
  const world = await buildWorld(server);
  const request = order(world, 'claim-1');
  const answers = await Promise.all(
    Array.from({ length: 10 }, () => world.operator.call(jobsApi.create, request)),
  );
  expect((await world.operator.call(jobsApi.list)).items).toEqual([answers[0]]);
  expect(new Set(answers.map((answer) => answer.id)).size).toBe(1);
});

test('a repeated tap gives the first outcome and one event, even after the job has moved on or from a new session', async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'assigned');
  const [first, twin] = await Promise.all([1, 2].map(() => world.driver.call(jobsApi.advance, setOff(job))));
  expect(twin).toEqual(first);

  await advance(world.driver, first, 'on_site');
  const again = await signIn(server, world.driver.email);
  expect(await again.call(jobsApi.advance, setOff(job))).toMatchObject({
    status: 'en_route',
    version: first.version,
  });
  expect(
    (await world.driver.call(jobsApi.get, { params: job })).events.filter(
      ({ toValue }) => toValue === 'en_route',
    ),
  ).toHaveLength(1);
});

test('any other write can be repeated from a new session, which is not shown a secret of the old one', async () => {
  const { operator, dispatcher } = await buildWorld(server);
  const vehicle = { key: 'car', body: { plate: '1234-ABC', model: 'Seat León', seats: 4 } };
  const first = await dispatcher.call(vehiclesApi.create, vehicle);
  expect(await (await signIn(server, dispatcher.email)).call(vehiclesApi.create, vehicle)).toEqual(first);

  const apiKey = { key: 'key', body: { name: 'Claims' } };
  const made = await operator.call(apiKeysApi.create, apiKey);
  expect(await operator.call(apiKeysApi.create, apiKey)).toEqual(made);
  expect(await (await signIn(server, operator.email)).refusal(apiKeysApi.create, apiKey)).toMatchObject({
    code: 'idempotency_key_reused',
    detail: expect.stringContaining('This was done'),
  });
  expect((await operator.call(apiKeysApi.list)).items).toHaveLength(1);
});

test('a replay checks access again', async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'assigned');
  const moved = await world.driver.call(jobsApi.advance, setOff(job));
  await assign({ ...world, driver: await addMember(server, world.dispatcher, 'driver') }, moved);
  expect(await world.driver.refusal(jobsApi.advance, setOff(job))).toMatchObject({ status: 404 });
});

test("someone who has moved to another organisation cannot replay the first one's answers", async () => {
  const world = await buildWorld(server);
  const leaver = await addMember(server, world.operator, 'operator');
  const request = { key: 'link', params: await jobIn(world, 'received') };
  await leaver.call(trackingApi.createLink, request);

  await world.operator.call(membersApi.update, { params: leaver, body: { active: false } });
  await leaver.call(orgsApi.create, { body: { type: 'assistance', name: 'Rival', taxId: 'B1' } });
  expect(await leaver.refusal(trackingApi.createLink, request)).toMatchObject({ status: 404 });
});

test('a refusal is repeated too, while a corrected request may use the key', async () => {
  const world = await buildWorld(server);
  const { dispatcher, driver, vehicle } = world;
  const job = await jobIn(world, 'accepted');
  const request = {
    key: 'assign',
    params: job,
    body: { driverId: driver.id, vehicleId: vehicle.id, version: job.version },
  };
  for (const onDuty of [false, true]) {
    await driver.call(authApi.updateMe, { body: { onDuty } });
    expect(await dispatcher.refusal(jobsApi.assign, request)).toMatchObject({ code: 'driver_off_duty' });
  }
  expect(
    await dispatcher.refusal(jobsApi.assign, {
      ...request,
      body: { ...request.body, promisedAt: server.clock.now() },
    }),
  ).toBeNull();
});

test('a key belongs to one caller and one request, and expires', async () => {
  const [world, other] = [await buildWorld(server), await buildWorld(server)];
  await world.operator.call(jobsApi.create, order(world, 'shared'));
  expect(await other.operator.refusal(jobsApi.create, order(other, 'shared'))).toBeNull();
  expect(await world.operator.refusal(jobsApi.create, order(world, 'shared'))).toMatchObject({
    status: 422,
    code: 'idempotency_key_reused',
  });

  server.clock.advance(4 * DAY);
  await server.context.background.runChores();
  expect(await world.operator.refusal(jobsApi.create, order(world, 'shared'))).toBeNull();
});

test('a repeated invite is the same invite, and nothing readable about people or secrets is kept', async () => {
  const world = await buildWorld(server);
  const request = { key: 'invite', body: { email: 'new.driver@example.com', role: 'driver' } };
  const invite = await world.dispatcher.call(invitesApi.create, request);
  expect(await world.dispatcher.call(invitesApi.create, request)).toEqual(invite);
  await world.operator.call(jobsApi.create, order(world, 'job'));

  const stored = JSON.stringify(
    await server.context.db.sql.selectFrom('idempotencyKeys').selectAll().execute(),
  );
  for (const secret of [invite.code, 'new.driver', 'Ortega', '600 111']) expect(stored).not.toContain(secret);
});

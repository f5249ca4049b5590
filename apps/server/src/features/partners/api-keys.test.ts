import { jobsApi } from '@taxi/domain/api/jobs';
import { membersApi } from '@taxi/domain/api/orgs';
import { apiKeysApi, MAX_API_KEYS, webhooksApi } from '@taxi/domain/api/partners';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMember, advance, buildWorld, jobIn } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { startTestServer } from '../../../test/server';
import { subscribe } from '../../../test/socket';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const body = { name: 'Claims system' };

test("a key has an operator's rights under its own name, and no more", async () => {
  const [world, other] = [await buildWorld(server), await buildWorld(server)];
  const claims = createClient(server.url, (await world.operator.call(apiKeysApi.create, { body })).key);

  const job = await jobIn({ ...world, operator: claims }, 'received');
  await advance(claims, job, 'cancelled', { reason: 'Car repaired' });
  const { events } = await world.dispatcher.call(jobsApi.get, { params: job });
  expect(events.map(({ actorName }) => actorName)).toEqual(['Claims system', 'Claims system']);

  expect(await claims.refusal(jobsApi.get, { params: await jobIn(other, 'received') })).toMatchObject({
    status: 404,
  });
  for (const endpoint of [apiKeysApi.list, webhooksApi.list, membersApi.list]) {
    expect(await claims.refusal(endpoint)).toMatchObject({ status: 403 });
  }
});

test('a key is shown once, and the database never holds it', async () => {
  const { operator } = await buildWorld(server);
  const { key, ...listed } = await operator.call(apiKeysApi.create, { body, key: 'once' });
  await operator.call(apiKeysApi.create, { body, key: 'once' });
  expect((await operator.call(apiKeysApi.list)).items).toEqual([listed]);
  for (const table of ['apiKeys', 'idempotencyKeys']) {
    expect(JSON.stringify(await server.context.db.sql.selectFrom(table).selectAll().execute())).not.toContain(
      key,
    );
  }
});

test("revoking a key cuts its calls and its socket at once, and only its company's admin can", async () => {
  const [world, other] = [await buildWorld(server), await buildWorld(server)];
  const { id, key } = await world.operator.call(apiKeysApi.create, { body });
  const claims = createClient(server.url, key);
  const socket = await subscribe(claims, { channel: 'jobs' });

  const colleague = await addMember(server, world.operator, 'operator');
  expect(await colleague.refusal(apiKeysApi.revoke, { params: { id } })).toMatchObject({ status: 403 });
  expect(await other.operator.refusal(apiKeysApi.revoke, { params: { id } })).toMatchObject({ status: 404 });
  expect(await world.dispatcher.refusal(apiKeysApi.create, { body })).toMatchObject({ status: 403 });
  expect(await claims.refusal(jobsApi.list)).toBeNull();

  await world.operator.call(apiKeysApi.revoke, { params: { id } });
  expect(await claims.refusal(jobsApi.list)).toMatchObject({ status: 401 });
  expect(await socket.closed).toBeGreaterThan(4000);
  expect((await world.operator.call(apiKeysApi.list)).items).toEqual([]);
});

test('keys are listed page by page', async () => {
  const { operator } = await buildWorld(server);
  for (const name of ['First', 'Second']) await operator.call(apiKeysApi.create, { body: { name } });
  const first = await operator.call(apiKeysApi.list, { query: { limit: 1 } });
  const rest = await operator.call(apiKeysApi.list, { query: { cursor: first.nextCursor } });
  expect([first.items, rest.items]).toMatchObject([[{ name: 'First' }], [{ name: 'Second' }]]);
});

test('the limit on keys holds under a race', async () => {
  const { operator } = await buildWorld(server);
  const tries = Array.from({ length: MAX_API_KEYS + 5 }, () => operator.refusal(apiKeysApi.create, { body }));
  expect((await Promise.all(tries)).filter(Boolean).map(({ code }) => code)).toEqual(
    Array(5).fill('limit_reached'),
  );
});

import { afterAll, expect, test } from 'vitest';
import { buildWorld, signIn } from '../../test/builders';
import { startTestServer } from '../../test/server';
import { tourApi } from '../../test/tour';

const server = await startTestServer({ env: { WEBHOOK_ALLOW_HOSTS: '127.0.0.1' } });
afterAll(() => server.close());

const nameOf = ({ method, path }) => `${method} ${path}`;

test('every route refuses a caller with no session, and shows another organisation nothing', async () => {
  const [world, other] = [await buildWorld(server), await buildWorld(server)];
  const outsiders = [other.operator, other.dispatcher, other.driver, await signIn(server)];
  const secrets = [world.operator.orgId, world.dispatcher.orgId, world.driver.id, world.vehicle.id, 'Ortega'];
  const visited = new Set();
  const faults = [];

  async function intrude(endpoint, input) {
    const { status } = await server.stranger.send(endpoint, input);
    if (status !== 401) faults.push(`${nameOf(endpoint)} answered ${status} with no session`);

    // Any other write acts on the caller's own organisation.
    if (!endpoint.params && endpoint.method !== 'GET') return;
    for (const outsider of outsiders) {
      const response = await outsider.send(endpoint, input);
      const text = await response.text();
      if (endpoint.params && response.status !== 404)
        faults.push(`${nameOf(endpoint)} answered an outsider ${response.status}`);
      if (secrets.some((secret) => text.includes(secret))) faults.push(`${nameOf(endpoint)} leaked`);
    }
  }

  await tourApi(server, world, async (who, endpoint, input) => {
    visited.add(nameOf(endpoint));
    if (endpoint.permission !== 'public') await intrude(endpoint, input);
    return who.call(endpoint, input);
  });

  expect([...new Set(faults)]).toEqual([]);
  expect(server.context.api.endpoints.map(nameOf).filter((name) => !visited.has(name))).toEqual([]);
});

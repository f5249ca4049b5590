import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(() => server.close());

test.each([
  ['an address past the limit', `/jobs?q=${'a'.repeat(17_000)}`, {}, 413, /too long/],
  ['a body that is not JSON', '/auth/code', { method: 'POST', body: 'email=a' }, 400, /application\/json/],
  ['a plain request for the socket', '/ws', {}, 400, /WebSocket/],
])('%s is answered as a problem that names the cause', async (_name, path, init, status, cause) => {
  const response = await fetch(server.url + path, init);
  expect(response.headers.get('content-type')).toMatch(/^application\/problem\+json/);
  expect(await response.json()).toMatchObject({ status, detail: expect.stringMatching(cause) });
  expect(response.status).toBe(status);
});

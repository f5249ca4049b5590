import { authApi } from '@taxi/domain/api/auth';
import { jobsApi } from '@taxi/domain/api/jobs';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from './client';

type Reply = (response: ServerResponse) => unknown;

const noContent: Reply = (response) => response.writeHead(204).end();
const hangUp: Reply = (response) => response.destroy();
const problem =
  (status: number, code: string, headers = {}): Reply =>
  (response) =>
    response.writeHead(status, headers).end(JSON.stringify({ title: code, status, code }));

/** A client, and a server that gives these replies in turn. */
async function answering(...replies: Reply[]) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => replies[requests.push(request) - 1]?.(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const heard = { onAnswer: vi.fn(), onSilence: vi.fn(), onTokenRefused: vi.fn() };
  const { api } = createApiClient({
    fetch,
    address: () => `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    token: () => Promise.resolve('secret'),
    newKey: () => crypto.randomUUID(),
    clock: { compare: () => () => {} },
    ...heard,
  });
  const markSeen = (id = 'a', options = {}) => api(jobsApi.markSeen, { params: { id } }, options);
  const keys = () => requests.map(({ headers }) => headers['idempotency-key']);
  return { api, markSeen, requests, keys, ...heard };
}

test('a request that gets no answer times out, and the app counts as offline', async () => {
  const { markSeen, onSilence } = await answering(() => {});
  await expect(markSeen('a', { timeoutMs: 20 })).rejects.toMatchObject({ code: 'timeout' });
  expect(onSilence).toHaveBeenCalled();
});

test('an answer that stalls half-way times out too', async () => {
  const { api } = await answering((response) => response.write('{"userId":'));
  await expect(api(authApi.me, undefined, { timeoutMs: 100 })).rejects.toMatchObject({ code: 'timeout' });
});

test.each([200, 401, 403, 404, 502, 511])(
  "a captive portal's page with status %i is no answer",
  async (status) => {
    const client = await answering((response) => response.writeHead(status).end('<h1>Hotel Wi-Fi</h1>'));
    await expect(client.markSeen()).rejects.toMatchObject({ code: 'offline', status: 0 });
    expect(client.onAnswer).not.toHaveBeenCalled();
    expect(client.onTokenRefused).not.toHaveBeenCalled();
  },
);

test('a cancelled request says nothing about the connection', async () => {
  const { markSeen, onSilence } = await answering(() => {});
  await expect(markSeen('a', { signal: AbortSignal.abort() })).rejects.toThrow();
  expect(onSilence).not.toHaveBeenCalled();
});

test('a refusal carries its code and the wait that it asks for, and shows that the server is there', async () => {
  const { markSeen, onAnswer } = await answering(problem(429, 'rate_limited', { 'retry-after': '7' }));
  await expect(markSeen()).rejects.toMatchObject({ code: 'rate_limited', status: 429, retryAfterMs: 7000 });
  expect(onAnswer).toHaveBeenCalled();
});

test('a refused token ends the session, and a wrong sign-in code does not', async () => {
  const { api, markSeen, onTokenRefused } = await answering(
    problem(401, 'wrong_code'),
    problem(401, 'unauthenticated'),
  );
  await expect(api(authApi.signIn, { body: { email: 'a@example.com', code: 'X' } })).rejects.toThrow();
  await expect(markSeen()).rejects.toThrow();
  expect(onTokenRefused.mock.calls).toEqual([['secret']]);
});

test('trying an unanswered write again reuses its key, and doing it anew does not', async () => {
  const { markSeen, keys } = await answering(hangUp, problem(503, 'unavailable'), noContent, noContent);
  for (let tries = 0; tries < 4; tries++) await markSeen().catch(() => {});
  const [first, second, third, fourth] = keys();
  expect([second, third]).toEqual([first, first]);
  expect(fourth).not.toBe(first);
});

test('a write that follows a different one is new, even if its twin went unanswered', async () => {
  const { markSeen, keys } = await answering(hangUp, noContent, noContent);
  for (const id of ['a', 'b', 'a']) await markSeen(id).catch(() => {});
  expect(new Set(keys()).size).toBe(3);
});

test("users' text stays text in a path and a query", async () => {
  const { api, markSeen, requests } = await answering(noContent, (response) =>
    response.end('{"items":[],"nextCursor":null}'),
  );
  await markSeen('../me?x');
  await api(jobsApi.list, { query: { q: '+34 600&view=done#ñ', from: undefined } });
  expect(requests.map(({ url }) => url)).toEqual([
    '/jobs/..%2Fme%3Fx/seen',
    '/jobs?q=%2B34+600%26view%3Ddone%23%C3%B1',
  ]);
});

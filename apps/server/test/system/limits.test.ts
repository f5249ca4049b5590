import { once } from 'node:events';
import { connect } from 'node:net';
import { MAX_PINGS_PER_BATCH } from '@taxi/domain/location/positions';
import { expect, test } from 'vitest';
import { MAX_BODY_BYTES } from '../../src/http/server';
import { buildWorld, requestDetails } from '../builders';
import { subscribe } from '../socket';
import { isLongRun } from './faults/trial';
import { sendRaw } from './fuzz/requests';
import { startServer } from './support/command';
import { newDatabase } from './support/database';
import { mailboxForTest } from './support/site';

const HEAP_CAP_MB = 192;
const AT_ONCE = 20;
const ENDLESS_BYTES = 2 ** 30;

/** Keeps sending after the headers, whatever the answer. Gives how many bytes the server let in. */
async function flood(url: string, head: string, chunk: string) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => undefined);
  const closed = new Promise((resolve) => socket.resume().on('close', resolve));
  socket.write(head);
  let sent = 0;
  for (; sent < ENDLESS_BYTES && !socket.destroyed; sent += chunk.length) {
    if (!socket.write(chunk)) await Promise.race([closed, once(socket, 'drain').catch(() => undefined)]);
  }
  socket.destroy();
  return sent;
}

test(`input past each limit is refused by a server with a ${HEAP_CAP_MB} MB heap`, async () => {
  const mailbox = await mailboxForTest();
  const { url } = await startServer({
    ...(await newDatabase('embedded')),
    SMTP_URL: mailbox.url,
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}`,
  });
  const { operator, dispatcher, driver } = await buildWorld({ url, mailbox });
  const post = (who: { token: string }, path: string, body: unknown) => ({
    method: 'POST',
    path,
    headers: {
      authorization: `Bearer ${who.token}`,
      'content-type': 'application/json',
      'idempotency-key': 'key',
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const get = (path: string) => ({
    method: 'GET',
    path,
    headers: { authorization: `Bearer ${operator.token}` },
  });
  const job = requestDetails({ providerOrgId: dispatcher.orgId });
  const ping = { lat: 40, lng: -3, at: new Date().toISOString() };
  const room = MAX_BODY_BYTES - 1000;

  const tooMuch = {
    'a long field': post(operator, '/jobs', { ...job, notes: 'é'.repeat(room / 2) }),
    'a long address': post(operator, '/auth/code', { email: `${'a.'.repeat(room / 2)}@` }),
    'a long number': post(operator, '/jobs', `{"passengers":${'9'.repeat(room)}}`),
    'a batch one too long': post(driver, '/pings', { pings: Array(MAX_PINGS_PER_BATCH + 1).fill(ping) }),
    'a huge batch of empty items': post(driver, '/pings', { pings: Array(Math.floor(room / 3)).fill({}) }),
    'a huge list of wrong items': post(operator, '/jobs', { ...job, needs: Array(room / 2).fill(0) }),
    'deep nesting': post(operator, '/jobs', `{"notes":${'['.repeat(room / 2)}${']'.repeat(room / 2)}}`),
    'a long search': get(`/geocode?q=${'a+'.repeat(7000)}`),
    'a huge page': get('/jobs?limit=1000000'),
  };
  for (const [name, request] of Object.entries(tooMuch)) {
    const started = performance.now();
    const answers = await Promise.all(Array.from({ length: AT_ONCE }, () => sendRaw(url, request)));
    if (isLongRun) console.log(`${name}: ${((performance.now() - started) / AT_ONCE).toFixed(1)} ms each`);
    for (const { status, text } of answers) {
      expect(status, name).toBe(400);
      expect(text.length, name).toBeLessThan(10_000);
    }
  }

  const start = `POST /jobs HTTP/1.1\r\nHost: x\r\nContent-Type: application/json\r\n`;
  const signedIn = `${start}Authorization: Bearer ${operator.token}\r\n`;
  const filler = ' '.repeat(0x10000);
  const floods = {
    headers: [`${start}X-Long: `, 'a'.repeat(0x10000)],
    'a declared body': [`${signedIn}Content-Length: ${ENDLESS_BYTES}\r\n\r\n`, filler],
    'a chunked body': [`${signedIn}Transfer-Encoding: chunked\r\n\r\n`, `10000\r\n${filler}\r\n`],
    "a stranger's body": [`${start}Content-Length: ${ENDLESS_BYTES}\r\n\r\n`, filler],
  };
  for (const [name, [head, chunk]] of Object.entries(floods)) {
    expect.soft(await flood(url, head!, chunk!), name).toBeLessThan(ENDLESS_BYTES / 10);
  }

  const listener = await subscribe(operator);
  listener.socket.send(filler);
  expect([1006, 1009]).toContain(await listener.closed);
  expect((await sendRaw(url, post(operator, '/jobs', job))).status).toBe(201);
});

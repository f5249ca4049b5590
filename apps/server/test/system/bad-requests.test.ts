import { once } from 'node:events';
import { ClientMessage } from '@taxi/domain/api/socket';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { z } from 'zod';
import { signIn } from '../builders';
import { isLongRun } from './faults/trial';
import { Dice } from './fuzz/dice';
import { badRequest, routesOf, sendRaw, type Route } from './fuzz/requests';
import { spoil, toJson, validValue } from './fuzz/values';
import { createWorld, STATUSES } from './fuzz/world';
import { startServer } from './support/command';
import { DATABASE_KINDS, newDatabase } from './support/database';
import { mailboxForTest } from './support/site';

const REQUESTS = isLongRun ? 100_000 : 12_000;
const ROUNDS_PER_ROUTE = isLongRun ? 21 : 7;
const AT_ONCE = 8;
/** When one of these succeeds it takes away what the others need, so they go last, in this order. */
const LAST = [
  '/statements/close',
  '/links/{id}',
  'DELETE /auth/sessions',
  'DELETE /me',
  'DELETE /auth/session',
];

const nameOf = ({ method, path }: Route) => `${method} ${path}`;
const lateness = (route: Route) => LAST.findIndex((ending) => nameOf(route).endsWith(ending));

async function sendBadMessages(url: string, token: string, count: number, dice: Dice) {
  const schema = z.toJSONSchema(ClientMessage, { io: 'input' });
  const closeCodes = new Set<number>();
  for (let sent = 0; sent < count; sent++) {
    const message = spoil(
      validValue(schema, '', (field) => ({ token })[field], dice),
      schema,
      dice,
    );
    const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
    await once(socket, 'open');
    socket.send(dice.chance(0.05) ? Buffer.from([0xff, 0]) : (toJson(message) ?? ''), {
      binary: dice.chance(0.05),
    });
    socket.once('message', () => socket.close(1000));
    closeCodes.add((await once(socket, 'close'))[0]);
  }
  return closeCodes;
}

test.for(DATABASE_KINDS)(`${REQUESTS} bad requests give no 5xx and no crash (%s)`, async (kind) => {
  const dice = new Dice(Number(process.env.SEED ?? kind.length + kind.charCodeAt(0)));
  const mailbox = await mailboxForTest();
  const server = await startServer({
    ...(await newDatabase(kind)),
    SMTP_URL: mailbox.url,
    RATE_LIMIT: '0',
    TRUST_PROXY: 'on',
    LOG_LEVEL: 'error',
    WEBHOOK_ALLOW_HOSTS: '127.0.0.1',
    WEB_PUSH_ALLOW_HOSTS: '127.0.0.1',
  });
  const world = await createWorld(server.url, mailbox, dice);
  const routes = routesOf(await (await fetch(`${server.url}/openapi.json`)).json());
  const share = Math.ceil(REQUESTS / (routes.length + 1));
  const failures = new Map<string, string>();
  const answers: Record<number, number> = {};
  const letIn = new Set<string>();

  const closeCodes = await sendBadMessages(server.url, world.callers[1]!, share, dice);

  for (const route of routes.toSorted((a, b) => lateness(a) - lateness(b))) {
    let callers = world.callers;
    // The routes before it may have deleted every account.
    if (nameOf(route) === LAST.at(-1))
      callers = [(await signIn({ url: server.url, mailbox })).token, ...callers];
    const admitted = new Set<string>();
    for (let round = 0; round < ROUNDS_PER_ROUTE; round++) {
      if (/^\/(jobs\/{|tracking|pings)/.test(route.path))
        await world.prepareJob(STATUSES[round % STATUSES.length]!);
      else if (round === 0 && lateness(route) < 0) await world.prepareJob('completed');
      const batch = Array.from({ length: Math.ceil(share / ROUNDS_PER_ROUTE) }, (_, index) => {
        const token = callers[index % callers.length]!;
        return { token, request: badRequest(route, token, world.knownFor(route), dice) };
      });
      const sendAll = async () => {
        for (let next; (next = batch.shift());) {
          const { status, text } = await sendRaw(server.url, next.request);
          answers[status] = (answers[status] ?? 0) + 1;
          if (status >= 500)
            failures.set(nameOf(route), `${next.request.path} ${next.request.body}`.slice(0, 600));
          if (status === 201) world.noteCreated(route, text);
          if (status !== 401 && status !== 403) admitted.add(next.token);
        }
      };
      await Promise.all(Array.from({ length: AT_ONCE }, sendAll));
      callers = admitted.size > 0 ? [...admitted] : callers;
    }
    if (admitted.size > 0) letIn.add(nameOf(route));
  }

  expect({ failures: Object.fromEntries(failures), errorLog: server.output.stderr.slice(0, 6000) }).toEqual({
    failures: {},
    errorLog: '',
  });
  expect(routes.map(nameOf).filter((name) => !letIn.has(name))).toEqual([]);
  expect([...closeCodes].filter((code) => code === 1006 || code === 1011)).toEqual([]);
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
  if (isLongRun)
    console.log(`${kind}: ${routes.length} routes and ${share} socket messages; answers`, answers);
});

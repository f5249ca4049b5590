import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../../test/outside/loopback';
import { blockThread } from '../../test/waiting';
import { readBeforeClosingIdleConnections } from './idle-connections';

const REQUEST = 'GET / HTTP/1.1\r\nHost: x\r\n\r\n';
const KEEP_ALIVE_MS = 100;
/** Node waits this much longer than it tells its clients. */
const NODE_MARGIN_MS = 1000;

test('a request that comes while the thread is busy is answered, and an idle connection is still closed', async () => {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (_request, response) => response.end());
  readBeforeClosingIdleConnections(server);
  onTestFinished(() => void server.close());
  const client = connect(await listenOnLoopback(server), '127.0.0.1');
  client.write(REQUEST);
  await once(client, 'data');

  await setImmediate();
  client.write(REQUEST);
  blockThread(2 * KEEP_ALIVE_MS + NODE_MARGIN_MS);
  expect(String(await once(client, 'data'))).toContain('200 OK');
  await once(client, 'close');
});

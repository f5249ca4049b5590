import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface Received {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface Answer {
  status: number;
  headers?: Record<string, string>;
  json?: unknown;
}

/** Starts a server on a free loopback port, and gives the port. */
export async function listenOnLoopback(server: Pick<Server, 'listen' | 'address'> & NodeJS.EventEmitter) {
  server.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

/** An `answer` that gives 'hang' leaves the caller waiting. */
export async function startLoopback(
  answer: (request: Received) => Answer | 'hang' = () => ({ status: 204 }),
) {
  const received: Received[] = [];
  // Closing idle connections could cross with a sender's next request, which a test would count as a failure.
  const server = createServer({ keepAliveTimeout: 0 }, async (request, response) => {
    const { method = '', url: path = '', headers } = request;
    const entry = { method, path, headers, body: await buffer(request) };
    received.push(entry);
    const reply = answer(entry);
    if (reply === 'hang') return;
    response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
    response.end(JSON.stringify(reply.json));
  });
  const port = await listenOnLoopback(server);
  function close() {
    server.closeAllConnections();
    server.close();
  }
  return { port, url: `http://127.0.0.1:${port}`, received, close };
}

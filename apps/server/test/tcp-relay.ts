import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Stands between a client and a loopback server, so that a test can cut or freeze the line. */
export async function startRelay(targetUrl: string) {
  const url = new URL(targetUrl);
  const targetPort = Number(url.port);
  const sockets = new Set<Socket>();
  let state: 'open' | 'frozen' | 'cut' = 'open';
  let greetingDelayMs = 0;

  function forward(from: Socket, to: Socket) {
    sockets.add(from);
    from.on('data', (chunk) => state === 'open' && to.write(chunk));
    from.on('error', () => undefined);
    from.on('close', () => sockets.delete(from) && to.destroy());
  }
  const server = createServer((client) => {
    if (state === 'cut') return client.destroy();
    const target = connect(targetPort, '127.0.0.1');
    forward(client, target);
    forward(target, client);
    if (greetingDelayMs === 0) return;
    target.pause();
    setTimeout(() => target.resume(), greetingDelayMs).unref();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.port = String((server.address() as AddressInfo).port);

  function set(next: typeof state) {
    state = next;
    if (next === 'cut') for (const socket of sockets) socket.destroy();
  }
  return {
    url: url.href,
    set,
    /** By these the server knows the connections that come through here. */
    ports: () => [...sockets].map((socket) => socket.localPort),
    /** As an overloaded server does: new connections are accepted at once, and answered this much later. */
    delayGreetings: (ms: number) => void (greetingDelayMs = ms),
    close() {
      set('cut');
      server.close();
    },
  };
}

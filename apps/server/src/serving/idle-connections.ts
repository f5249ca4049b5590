import type { Server } from 'node:http';
import type { Socket } from 'node:net';

/**
 * After the thread has been busy, Node runs its timers before it reads. It would then close a kept-alive
 * connection as idle, with a request that came in good time still unread in it.
 */
export function readBeforeClosingIdleConnections(server: Server): void {
  server.on('timeout', (socket: Socket) => {
    const { bytesRead } = socket;
    setImmediate(() => {
      if (socket.bytesRead === bytesRead) socket.destroy();
    });
  });
}

import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { hasErrorCode, OperatorError, plainSystemError } from '../operator-error';

/** Tries the address before anything slow is started, and turns port 0 into a real one for the public URL. */
export async function claimPort({ host, port }: { host: string; port: number }): Promise<number> {
  const server = createServer((socket) => socket.destroy());
  try {
    await once(server.listen(port, host), 'listening');
    return (server.address() as AddressInfo).port;
  } catch (error) {
    throw hasErrorCode(error, 'EADDRINUSE')
      ? new OperatorError(
          `Port ${port} is already in use; stop the program that has it, or set PORT to another.`,
        )
      : plainSystemError(error, `Cannot listen on HOST ${host}, PORT ${port}`);
  } finally {
    await new Promise((resolve) => server.close(resolve));
  }
}

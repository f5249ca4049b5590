import { once } from 'node:events';
import { chmod, mkdtemp, rm, symlink } from 'node:fs/promises';
import { createServer, Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { messageOf, OperatorError } from '../operator-error';
import { choreSchema, type Chore, type Report } from './chores';

const SOCKET_NAME = 'control.sock';
const MAX_SOCKET_PATH_BYTES = 100;

const answerSchema = z.object({ kind: z.enum(['progress', 'done', 'failed']), message: z.string() });
type Answer = z.infer<typeof answerSchema>;

/** A socket's path may be only about 100 bytes long, so a deep folder is reached through a short link. */
async function atSocketPath(dataDir: string, use: (path: string) => Promise<unknown>) {
  const path = join(dataDir, SOCKET_NAME);
  if (Buffer.byteLength(path) <= MAX_SOCKET_PATH_BYTES) return use(path);
  const folder = await mkdtemp(join(tmpdir(), 'taxi-'));
  await symlink(dataDir, join(folder, 'data'));
  return use(join(folder, 'data', SOCKET_NAME)).finally(() => rm(folder, { recursive: true }));
}

/**
 * Lets the owner of the data folder run chores in the server that holds its database.
 * The caller holds the folder's lock, so a socket already there is a dead server's. Returns the function that closes it.
 */
export async function openControlSocket(
  dataDir: string,
  run: (chore: Chore, report: Report) => Promise<string>,
) {
  async function answer(socket: Socket) {
    const send = (kind: Answer['kind'], message: string) =>
      socket.write(`${JSON.stringify({ kind, message })}\n`);
    try {
      const chore = choreSchema.parse(JSON.parse(await text(socket.iterator({ destroyOnReturn: false }))));
      send('done', await run(chore, (message) => send('progress', message)));
    } catch (error) {
      send('failed', messageOf(error));
    }
    socket.end();
  }
  const path = join(dataDir, SOCKET_NAME);
  const server = createServer(
    { allowHalfOpen: true },
    (socket) => void answer(socket.on('error', () => socket.destroy())),
  );
  await rm(path, { force: true });
  await atSocketPath(dataDir, (address) => once(server.listen(address), 'listening'));
  await chmod(path, 0o600);
  return async () => {
    await once(server.close(), 'close');
    await rm(path, { force: true });
  };
}

export async function askRunningServer(dataDir: string, chore: Chore, report: Report): Promise<string> {
  const socket = new Socket();
  await atSocketPath(dataDir, (address) => once(socket.connect(address), 'connect')).catch(() => {
    throw new OperatorError(
      `Another taxi-dispatch is starting or working in ${dataDir}; try again in a moment.`,
    );
  });
  socket.end(JSON.stringify(chore));
  for await (const line of createInterface({ input: socket })) {
    const { kind, message } = answerSchema.parse(JSON.parse(line));
    if (kind === 'done') return message;
    if (kind === 'failed') throw new OperatorError(message);
    report(message);
  }
  throw new OperatorError('The server stopped before it had finished; run the command again.');
}

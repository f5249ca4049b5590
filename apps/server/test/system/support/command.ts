import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { freePort } from '../../waiting';

export type Settings = Record<string, string>;

const BUILT_COMMAND = [process.execPath, fileURLToPath(new URL('../../../dist/main.js', import.meta.url))];
const READY = /is ready: (\S+)\/app\//;

/** Starts the built command with these settings and none of the developer's own. It ends with the test. */
export function spawnCommand(args: string[], settings: Settings, [program, ...prefix] = BUILT_COMMAND) {
  const env = { PATH: process.env.PATH, PORT: '0', MAP_STYLE_URL: 'none', ...settings };
  const child = spawn(program!, [...prefix, ...args], { env });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const ended = once(child, 'close').then(([exitCode]) => ({
    exitCode: exitCode as number | null,
    ...output,
  }));
  function signal(name: NodeJS.Signals) {
    child.kill(name);
    return ended;
  }
  onTestFinished(async () => void (await signal('SIGKILL')));
  return { child, output, ended, signal };
}

export const runCommand = (...parameters: Parameters<typeof spawnCommand>) =>
  spawnCommand(...parameters).ended;

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

export async function startServer(settings: Settings, subcommand = 'serve', command = BUILT_COMMAND) {
  const server = spawnCommand([subcommand], { PORT: String(await freePort()), ...settings }, command);
  const url = await new Promise<string>((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const [, address] = READY.exec(server.output.stdout) ?? [];
      if (address) resolve(address);
    });
    void server.ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return { ...server, url };
}

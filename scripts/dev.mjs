// The server, restarted on every change, and Expo's development server. `npm run dev -- demo` uses the demo's data.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { buildAll } from './build.mjs';
import { projectRoot, QUIET_EXPO } from './run.mjs';

const [command = 'serve'] = process.argv.slice(2);
const { PORT = '3000', EXPO_PORT = '8081' } = process.env;
const appFolder = join(projectRoot, 'apps/mobile');

// Links in mails, and the passenger's page, lead to the built pages.
await buildAll();

// Started directly, because npm would not pass a stop signal on to them.
const { resolve } = createRequire(join(appFolder, 'package.json'));
const children = [
  spawn(
    process.execPath,
    [resolve('tsx/cli'), 'watch', '--clear-screen=false', 'apps/server/src/main.ts', command],
    {
      cwd: projectRoot,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { CORS_ORIGIN: `http://localhost:${EXPO_PORT}`, ...process.env },
    },
  ),
  spawn(process.execPath, [resolve('expo/bin/cli'), 'start', `--port=${EXPO_PORT}`], {
    cwd: appFolder,
    stdio: 'inherit',
    env: { SERVER_URL: `http://127.0.0.1:${PORT}`, ...QUIET_EXPO, ...process.env },
  }),
];
const stop = () => children.forEach((child) => child.kill());
process.on('SIGINT', stop).on('SIGTERM', stop);
await Promise.race(children.map((child) => once(child, 'exit')));
stop();

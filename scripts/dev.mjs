// The server, restarted on every change, and Expo's development server. `npm run dev -- demo` uses the demo's data.
import { once } from 'node:events';
import { buildAll } from './build.mjs';
import { startNpm } from './run.mjs';

const [command = 'serve'] = process.argv.slice(2);
const EXPO_PORT = process.env.EXPO_PORT ?? 8081;
const serverUrl = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

// Links in mails, and the passenger's page, lead to the built pages.
await buildAll();
const children = [
  startNpm(['exec', '--', 'tsx', 'watch', '--clear-screen=false', 'apps/server/src/main.ts', command], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { CORS_ORIGIN: `http://localhost:${EXPO_PORT}` },
  }),
  startNpm(['exec', '--workspace=@taxi/mobile', '--', 'expo', 'start', `--port=${EXPO_PORT}`], {
    env: { SERVER_URL: process.env.SERVER_URL ?? serverUrl },
  }),
];
const stop = () => children.forEach((child) => child.kill());
process.on('SIGINT', stop).on('SIGTERM', stop);
await Promise.race(children.map((child) => once(child, 'exit')));
stop();

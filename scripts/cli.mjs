// The `taxi-dispatch` command from a checkout: installs and builds what is stale, then runs it in this process.
import { buildServer, buildPages } from './build.mjs';
import { installIfStale } from './install.mjs';

// npm passes a stop signal only to the shell in between, and Debian's dies without passing it on.
const shell = process.ppid;
const watch = setInterval(() => {
  if (process.ppid === shell || !process.env.npm_lifecycle_event) return;
  clearInterval(watch);
  process.kill(process.pid, 'SIGTERM');
}, 100).unref();

const [command = '', ...options] = process.argv.slice(2);
await installIfStale();
await buildServer();
if (['serve', 'demo'].includes(command) && !options.includes('--help')) await buildPages();
await import(new URL('../apps/server/dist/main.js', import.meta.url).href);

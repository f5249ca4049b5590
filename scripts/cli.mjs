// @ts-check
// The `taxi-dispatch` command from a checkout: installs and builds what is stale, then runs it in this process.
import { buildServer, buildPages } from './build.mjs';
import { installIfStale } from './install.mjs';

const [command = '', ...options] = process.argv.slice(2);
await installIfStale();
await buildServer();
if (['serve', 'demo'].includes(command) && !options.includes('--help')) await buildPages();
await import(new URL('../apps/server/dist/main.js', import.meta.url).href);

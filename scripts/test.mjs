import { once } from 'node:events';
import { buildAll } from './build.mjs';
import { findChromium, findPostgres } from './find-programs.mjs';
import { startNpm } from './run.mjs';

const chromium = findChromium();
const leftOut = [
  !findPostgres() && 'the tests on PostgreSQL: install version 15 or newer (Debian: apt install postgresql)',
  !chromium && 'the browser tests: install Chromium (Debian: apt install chromium) or set CHROMIUM_PATH',
].filter(Boolean);

if (process.env.CI === 'true' && leftOut.length > 0) {
  console.error(`CI may leave nothing out, and cannot run ${leftOut.join('; nor ')}.`);
  process.exit(1);
}

const suites = {
  'Rules, server and faults (Vitest)': ['exec', '--', 'vitest', 'run', '--project=!package'],
  'Screens on iOS and Android (Jest)': ['test', '--workspace=@taxi/mobile'],
  ...(chromium && { 'Browser (Playwright)': ['exec', '--', 'playwright', 'test'] }),
};

await buildAll();
const summary = [];
for (const [name, args] of Object.entries(suites)) {
  console.log(`\n${name}`);
  const [exitCode] = await once(startNpm(args, { env: { CHROMIUM_PATH: chromium } }), 'exit');
  summary.push(`${exitCode === 0 ? 'Passed' : 'FAILED'}: ${name}`);
  if (exitCode !== 0) process.exitCode = 1;
}
console.log(['', ...summary, ...leftOut.map((what) => `Left out ${what}.`)].join('\n'));

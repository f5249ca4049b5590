import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const projectRoot = fileURLToPath(new URL('..', import.meta.url));

/** Progress goes to stderr, which keeps stdout for the command's own result. */
export function progress(/** @type {string} */ message) {
  console.error(message);
}

export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// An outer npm passes its options on, and `--global` or `--prefix` would send our own install elsewhere.
const OUTER_NPM_OPTION = /^npm_config_(global|location|prefix|local_prefix|omit|dry_run|json|workspaces?)$/i;

/**
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export function startNpm(args, options = {}) {
  const inherited = Object.entries(process.env).filter(([name]) => !OUTER_NPM_OPTION.test(name));
  return spawn('npm', args, {
    cwd: projectRoot,
    stdio: 'inherit',
    shell: process.platform === 'win32',
    ...options,
    env: { ...Object.fromEntries(inherited), ...QUIET_EXPO, ...options.env },
  });
}

/** Runs one step of the set-up, and shows its output only if it fails. */
export async function setUpStep(/** @type {string} */ title, /** @type {string[]} */ npmArgs) {
  progress(`${title}…`);
  const started = Date.now();
  const child = startNpm(npmArgs, { stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += chunk));
  const heartbeat = setInterval(
    () => progress(`  still working (${Math.round((Date.now() - started) / 1000)} s)`),
    15_000,
  );
  const [exitCode] = await once(child, 'close');
  clearInterval(heartbeat);
  if (exitCode === 0) return;
  progress(`${output}\n${title} failed; the cause is above.`);
  process.exit(1);
}

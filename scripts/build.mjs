import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { installIfStale } from './install.mjs';
import { progress, projectRoot, setUpStep } from './run.mjs';

const COMMON_SOURCES = ['package.json', 'package-lock.json', 'scripts/build.mjs', 'packages'];
const NOT_SOURCE =
  /^(\.|(node_modules|dist|test|android|ios|expo-env\.d\.ts|maplibre-gl.*|outline)$)|\.test\.tsx?$/;
const COMPRESSIBLE = /\.(m?js|css|json|webmanifest|svg|ttf|otf|ico)$/;

/** @returns {string[]} */
function filesIn(/** @type {string} */ path, /** @type {RegExp} */ skip = /^$/) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !skip.test(name));
  return names.sort().flatMap((name) => filesIn(join(path, name), skip));
}

/**
 * @param {string} output
 * @param {string | string[]} sources
 * @param {(folder: string) => Promise<void>} build
 */
async function buildIfStale(output, sources, build) {
  const hash = createHash('sha256');
  for (const source of [sources, COMMON_SOURCES].flat()) {
    for (const file of filesIn(join(projectRoot, source), NOT_SOURCE)) {
      hash.update(relative(projectRoot, file)).update(readFileSync(file));
    }
  }
  const fingerprint = hash.digest('hex');
  const folder = join(projectRoot, output);
  const stamp = join(folder, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  rmSync(folder, { recursive: true, force: true });
  await build(folder);
  writeFileSync(stamp, fingerprint);
}

/** Our own code only. The libraries stay outside, as the package's dependencies. */
export function buildServer() {
  return buildIfStale('apps/server/dist', 'apps/server/src', async (folder) => {
    progress('Building the server…');
    const { build } = await import('esbuild');
    const { dependencies, optionalDependencies } = JSON.parse(
      readFileSync(join(projectRoot, 'package.json'), 'utf8'),
    );
    await build({
      entryPoints: ['main', 'routing-process'].map((name) => join(projectRoot, `apps/server/src/${name}.ts`)),
      outdir: folder,
      bundle: true,
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys({ ...dependencies, ...optionalDependencies }),
    });
  });
}

export async function buildPages() {
  await buildIfStale('apps/passenger/dist', 'apps/passenger', () =>
    setUpStep("Building the passenger's page", ['run', 'build', '--workspace=@taxi/passenger']),
  );
  await buildIfStale('apps/provider/dist', ['apps/provider', 'apps/passenger/src/styles'], () =>
    setUpStep("Building the provider's page", ['run', 'build', '--workspace=@taxi/provider']),
  );
  await buildIfStale('apps/mobile/dist/web', 'apps/mobile', async (folder) => {
    await setUpStep('Building the web app', ['run', 'build:web', '--workspace=@taxi/mobile']);
    progress('Compressing the web app…');
    const files = filesIn(folder).filter((file) => COMPRESSIBLE.test(file));
    await Promise.all(files.map(precompress));
  });
}

async function precompress(/** @type {string} */ file) {
  const content = readFileSync(file);
  writeFileSync(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(content));
}

export async function buildAll() {
  await installIfStale();
  await buildServer();
  await buildPages();
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildAll();

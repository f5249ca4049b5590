import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { OperatorError } from '../../operator-error';
import { buildConfig } from './valhalla-config';

/** Names the finished graph. A build makes a new folder, so the old graph serves until this file is replaced. */
const POINTER = 'current';

export async function currentGraph(roadsFolder: string): Promise<string | null> {
  const pointer = join(roadsFolder, POINTER);
  return existsSync(pointer) ? join(roadsFolder, await readFile(pointer, 'utf8')) : null;
}

export const tilesOf = (graph: string) => join(graph, 'tiles');
const extractsOf = (graph: string) => join(graph, 'extracts');

/** `madrid-latest.osm.pbf` and `madrid-270105.osm.pbf` are editions of one extract. */
export const extractName = (file: string) => basename(file).replace(/(-latest|-\d{6})?(\.osm)?\.pbf$/, '');

/** Null where the optional package is missing, or has no build that runs on this system. */
function tileBuilder(): string | null {
  try {
    const folder = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
    const program = join(folder, process.platform, process.arch, 'valhalla_build_tiles');
    return spawnSync(program, ['--version']).status === 0 ? program : null;
  } catch {
    return null;
  }
}

async function buildTiles(program: string, graph: string): Promise<void> {
  const extracts = (await readdir(extractsOf(graph))).map((name) => join(extractsOf(graph), name));
  const builder = spawn(program, [
    '--inline-config',
    JSON.stringify(buildConfig(tilesOf(graph))),
    ...extracts,
  ]);
  let lastWords = '';
  for (const output of [builder.stdout, builder.stderr])
    output.on('data', (chunk: Buffer) => (lastWords = (lastWords + String(chunk)).slice(-400)));
  const [code, signal] = (await once(builder, 'close')) as [number | null, string | null];
  if (code !== 0)
    throw new OperatorError(`The road graph could not be built (${signal ?? code}): ${lastWords.trim()}`);
}

interface Building {
  /** Whether an extract of an earlier import stays, by its name. */
  keeps?: (name: string) => boolean;
  /** Runs once the graph is built. If it fails, the old graph stays in use. */
  beforeUse?: () => Promise<unknown>;
}

/**
 * Builds one graph from these extracts and those of earlier imports, since graphs cannot be joined.
 * A running server takes it up within seconds. False where Valhalla cannot run, and distances stay estimates.
 */
export async function buildRoadGraph(
  roadsFolder: string,
  extracts: readonly string[],
  { keeps = () => true, beforeUse }: Building = {},
): Promise<boolean> {
  const program = tileBuilder();
  if (!program) return false;

  const previous = await currentGraph(roadsFolder);
  const kept = previous
    ? (await readdir(extractsOf(previous)))
        .filter((name) => keeps(extractName(name)))
        .map((name) => join(extractsOf(previous), name))
    : [];
  await mkdir(roadsFolder, { recursive: true });
  const graph = await mkdtemp(join(roadsFolder, 'graph-'));
  try {
    await Promise.all([mkdir(extractsOf(graph)), mkdir(tilesOf(graph))]);
    for (const [name, file] of new Map([...kept, ...extracts].map((file) => [extractName(file), file])))
      await copyFile(file, join(extractsOf(graph), `${name}.osm.pbf`), constants.COPYFILE_FICLONE);
    await buildTiles(program, graph);
    await beforeUse?.();
    await writeFile(join(graph, POINTER), basename(graph));
    await rename(join(graph, POINTER), join(roadsFolder, POINTER));
  } catch (error) {
    await rm(graph, { recursive: true, force: true });
    throw error;
  }

  // The previous graph, and any that an interrupted build left.
  for (const name of await readdir(roadsFolder))
    if (name.startsWith('graph-') && name !== basename(graph))
      await rm(join(roadsFolder, name), { recursive: true, force: true });
  return true;
}

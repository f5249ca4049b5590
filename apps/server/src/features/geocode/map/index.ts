import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isPostcode, type AddressEntry } from '@taxi/domain/addresses/entry';
import { buildRoadGraph, extractName } from '../../../core/roads/graph';
import { FolderInUse, lockFolder } from '../../../db/embedded/folder-lock';
import { OperatorError, plainSystemError } from '../../../operator-error';
import { batchesOf } from '../import/save-import';
import { download } from './download';
import { coveredBy, extractsOfRegion, GEOFABRIK_URL, REGION_NAMES } from './geofabrik';
import type { Report } from './progress';
import { readExtract } from './read-extract';
import { MAP_CREDIT, type PreparedMap } from './save-map';

export interface MapImport {
  /** Regions to download, and files. */
  sources: readonly string[];
  dataDir: string;
  roadsFolder: string;
  /** A server with Geofabrik's paths. */
  mirror?: string;
  /** Drops every extract imported earlier. */
  replace?: boolean;
  report: Report;
  save(map: PreparedMap): Promise<unknown>;
}

/** Counts entries as they pass. */
function tally() {
  const counts = {
    streets: 0,
    doors: 0,
    villages: 0,
    postcodes: 0,
    places: 0,
    'kilometre posts': 0,
    exits: 0,
  };
  return {
    *of(entries: Iterable<AddressEntry>) {
      for (const entry of entries) {
        const marks = entry.marks?.numbers.length ?? 0;
        counts[entry.kind === 'road' ? 'kilometre posts' : 'doors'] += marks;
        counts.exits += entry.exits?.numbers.length ?? 0;
        if (entry.kind === 'street') counts.streets++;
        else if (entry.kind === 'town') counts.villages++;
        else if (entry.kind !== 'road') counts[isPostcode(entry) ? 'postcodes' : 'places']++;
        yield entry;
      }
    },
    summary: () =>
      Object.entries(counts)
        .map(([what, count]) => `${count.toLocaleString('en')} ${what}`)
        .join(', '),
  };
}

/** Where each extract comes from, by its name. Every source is checked before a long download starts. */
function originsOf({
  sources,
  mirror = GEOFABRIK_URL,
}: MapImport): Map<string, { url?: string; path?: string }> {
  const origins = new Map<string, { url?: string; path?: string }>();
  for (const source of sources) {
    const remote = /[./\\]/.test(source) ? undefined : extractsOfRegion(source);
    if (!remote && !existsSync(source)) {
      throw new OperatorError(
        `Nothing was imported: "${source}" is neither a file nor a region. The regions are ${REGION_NAMES.join(', ')}.`,
      );
    }
    const found = remote?.map((path) => ({ url: `${mirror.replace(/\/+$/, '')}/${path}`, path: undefined }));
    for (const origin of found ?? [{ url: undefined, path: resolve(source) }]) {
      const name = extractName(origin.url ?? origin.path);
      const other = origins.get(name);
      if (other && (other.url ?? other.path) !== (origin.url ?? origin.path))
        throw new OperatorError(
          `Nothing was imported: two extracts are called "${name}". Rename or omit one.`,
        );
      origins.set(name, origin);
    }
  }
  return origins;
}

async function importInto(folder: string, work: string, options: MapImport): Promise<string> {
  const { report, replace = false } = options;
  const files = new Map<string, string>();
  for (const [name, { url, path = '' }] of originsOf(options))
    files.set(name, url ? await download(url, folder, report) : path);

  const map: PreparedMap = { extracts: [], replaces: replace ? 'all' : [...files.keys()].flatMap(coveredBy) };
  const summaries: string[] = [];
  for (const [name, path] of files) {
    report(`Reading ${path}…`);
    const counted = tally();
    const batches = batchesOf(counted.of(await readExtract(path, report)));
    const file = join(work, `${name}.jsonl`);
    await pipeline(function* () {
      for (const batch of batches) yield `${batch}\n`;
    }, createWriteStream(file));
    map.extracts.push({ name, file });
    summaries.push(`${name}: ${counted.summary()}`);
  }

  const save = () => {
    report('Saving…');
    return options.save(map);
  };
  report('Building the road graph…');
  const hasRoads = await buildRoadGraph(options.roadsFolder, [...files.values()], {
    keeps: (name) => map.replaces !== 'all' && !map.replaces.includes(name),
    beforeUse: save,
  });
  if (!hasRoads) await save();
  const roads = hasRoads
    ? 'The road graph is built.'
    : 'Valhalla does not run on this system, so distances stay estimates unless ROUTING_URL is set.';
  return [...summaries, roads, `Map data ${MAP_CREDIT}.`].join('\n');
}

/** Does the long work in the command's own process, so that a running server only has rows to store. */
export async function importMap(options: MapImport): Promise<string> {
  const folder = join(options.dataDir, 'maps');
  const work = join(folder, 'work');
  let unlock: (() => void) | undefined;
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    unlock = lockFolder(folder);
    await rm(work, { recursive: true, force: true });
    await mkdir(work);
    return await importInto(folder, work, options).finally(() => rm(work, { recursive: true, force: true }));
  } catch (error) {
    if (error instanceof FolderInUse) throw new OperatorError('Another import-map is running; wait for it.');
    throw plainSystemError(error, `The map could not be imported into ${folder}`);
  } finally {
    unlock?.();
  }
}

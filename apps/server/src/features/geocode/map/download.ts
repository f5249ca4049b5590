import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { messageOf, OperatorError } from '../../../operator-error';
import { inTenths, type Report } from './progress';

const MAX_FRUITLESS_TRIES = 3;
const RETRY_AFTER_MS = 1000;

async function md5Of(path: string): Promise<string> {
  const hash = createHash('md5');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

const sizeOf = async (path: string) => (existsSync(path) ? (await stat(path)).size : 0);

async function get(url: string, headers: Record<string, string> = {}): Promise<Response> {
  const response = await fetch(url, { headers });
  if (response.ok || response.status === 416) return response;
  await response.body?.cancel();
  throw new Error(`the server answered ${response.status}`);
}

/** Adds to the file whatever it lacks. */
async function fetchRest(url: string, path: string, report: Report): Promise<void> {
  const held = await sizeOf(path);
  const response = await get(url, held ? { range: `bytes=${held}-` } : {});
  if (response.status === 416 || !response.body) return;
  const isResumed = response.status === 206;
  let bytes = isResumed ? held : 0;
  const total = bytes + Number(response.headers.get('content-length'));
  const what = `${basename(url)} (${Math.ceil(total / 1e6).toLocaleString('en')} MB)`;
  report(isResumed ? `Resuming ${what} from ${Math.floor((100 * held) / total)} %…` : `Downloading ${what}…`);
  const progress = inTenths(report);
  await pipeline(
    response.body,
    async function* (chunks: AsyncIterable<Uint8Array>) {
      for await (const chunk of chunks) {
        bytes += chunk.length;
        progress(`${basename(url)}: downloading`, Math.min(1, bytes / total));
        yield chunk;
      }
    },
    createWriteStream(path, { flags: isResumed ? 'a' : 'w' }),
  );
}

async function fetchWhole(url: string, path: string, report: Report): Promise<void> {
  let most = await sizeOf(path);
  for (let fruitless = 1; ; fruitless++) {
    try {
      await fetchRest(url, path, report);
      return;
    } catch (error) {
      const size = await sizeOf(path);
      if (size > most) [most, fruitless] = [size, 0];
      if (fruitless >= MAX_FRUITLESS_TRIES) throw error;
      await sleep(RETRY_AFTER_MS * fruitless);
    }
  }
}

/**
 * Gives the path of today's edition of an extract. Each edition has a folder named after its checksum, so a download
 * is never resumed from another day's, and a whole one is not fetched again.
 */
export async function download(url: string, mapsFolder: string, report: Report): Promise<string> {
  try {
    const [checksum] = /^[0-9a-f]{32}\b/.exec(await (await get(`${url}.md5`)).text()) ?? [];
    if (!checksum) throw new Error('its checksum file holds no checksum');
    const editions = join(mapsFolder, basename(url, '.osm.pbf'));
    const path = join(editions, checksum, basename(url));
    if (!existsSync(path)) await rm(editions, { recursive: true, force: true });
    await mkdir(dirname(path), { recursive: true });
    await fetchWhole(url, path, report);
    if ((await md5Of(path)) === checksum) return path;
    await rm(path);
    throw new Error('it does not match its checksum');
  } catch (error) {
    const cause = messageOf(error instanceof TypeError ? (error.cause ?? error) : error);
    throw new OperatorError(
      `Nothing was imported, because ${url} could not be downloaded: ${cause}. Run the command again to carry on.`,
      { cause: error },
    );
  }
}

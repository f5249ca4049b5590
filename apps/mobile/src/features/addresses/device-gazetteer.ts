import type { AddressEntry } from '@taxi/domain/addresses/entry';
import type { Gazetteer } from '@taxi/domain/addresses/gazetteer';
import { inSlices, type Pacer } from '@taxi/domain/addresses/in-slices';
import { loadMatcher } from './load-matcher';
import { readManifest, readPage } from './stored-region';

const betweenFrames: Pacer = {
  nowMs: () => performance.now(),
  pause: () => new Promise((resolve) => setTimeout(resolve)),
};

let current: { revision: string | undefined; gazetteer: Promise<Gazetteer> } | undefined;

/** The bundled places and the stored region, indexed on first use and again when the region changes. */
export async function deviceGazetteer(): Promise<Gazetteer> {
  const [{ Gazetteer, starterEntries }, manifest] = await Promise.all([loadMatcher(), readManifest()]);
  const build = async () => {
    const gazetteer = new Gazetteer();
    const addAll = (entries: Iterable<AddressEntry>) =>
      inSlices(entries, (entry) => gazetteer.add(entry), betweenFrames);
    await addAll(starterEntries());
    for (let page = 0; manifest && page < manifest.pageCount; page++)
      await addAll(await readPage(manifest, page));
    return gazetteer;
  };
  if (!current || current.revision !== manifest?.revision) {
    current = { revision: manifest?.revision, gazetteer: build() };
    current.gazetteer.catch(() => (current = undefined));
  }
  return current.gazetteer;
}

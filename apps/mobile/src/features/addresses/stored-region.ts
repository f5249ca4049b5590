import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { geocodeApi } from '@taxi/domain/api/geocode';
import { z } from 'zod';
import { storage } from '@/platform/storage';
import { api } from '@/sync';

const MANIFEST_KEY = 'addresses.region';
const PAGE_TIMEOUT_MS = 60_000;

/** Pages are written to the shelf that is not in use, so a download cut short leaves the last region whole. */
const Manifest = z.object({ revision: z.string(), pageCount: z.int(), shelf: z.enum(['a', 'b']) });
type Manifest = z.infer<typeof Manifest>;

const pageKey = (shelf: Manifest['shelf'], page: number) => `${MANIFEST_KEY}.${shelf}.${page}`;

export async function readManifest(): Promise<Manifest | undefined> {
  return Manifest.safeParse(JSON.parse((await storage.getItem(MANIFEST_KEY)) ?? 'null')).data;
}

/** Pages were checked as they arrived; checking them again would double the time to load them. */
export async function readPage({ shelf }: Manifest, page: number): Promise<AddressEntry[]> {
  return JSON.parse((await storage.getItem(pageKey(shelf, page))) ?? '[]') as AddressEntry[];
}

/** Fetches the server's addresses for this region, unless the device has them already. */
export function refreshRegion(): Promise<void> {
  return storage.inOneTab(MANIFEST_KEY, async () => {
    const held = await readManifest();
    const fetchPage = (page: number) =>
      api(geocodeApi.region, { query: { page, unless: held?.revision } }, { timeoutMs: PAGE_TIMEOUT_MS });
    const first = await fetchPage(0);
    const { revision, pageCount } = first;
    if (revision === held?.revision) return;

    const shelf = held?.shelf === 'a' ? 'b' : 'a';
    for (let page = 0; page < pageCount; page++) {
      const answer = page === 0 ? first : await fetchPage(page);
      if (answer.revision !== revision) throw new Error('The addresses changed during their download.');
      await storage.setItem(pageKey(shelf, page), JSON.stringify(answer.entries));
    }
    await storage.setItem(MANIFEST_KEY, JSON.stringify({ revision, pageCount, shelf } satisfies Manifest));
    for (let page = 0; held && page < held.pageCount; page++)
      await storage.removeItem(pageKey(held.shelf, page));
  });
}

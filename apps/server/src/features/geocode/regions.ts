import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { inSlices } from '@taxi/domain/addresses/in-slices';
import { distanceKm, type Point } from '@taxi/domain/common/geo';
import { LRUCache } from 'lru-cache';
import type { LiveIndex } from './live-index';
import { betweenRequests } from './pacer';

export interface Region {
  revision: string;
  pages: AddressEntry[][];
}

/** In doors, with a name counting as ten: about a city of three million with its surroundings. */
export const MAX_REGION_WEIGHT = 500_000;
/** A phone parses a page between two frames. */
const PAGE_WEIGHT = 8000;
/** An organisation's area drifts with its pickups; on this grid its region seldom changes. */
const GRID_DEGREES = 0.25;
const CENTRE_OF_SPAIN = { lat: 40.42, lng: -3.7 };

const weightOf = (entry: AddressEntry) => 10 + (entry.marks?.numbers.length ?? 0);
const kmFrom = (centre: Point, entry: AddressEntry) =>
  entry.kind === 'road' ? 0 : distanceKm(centre, entry);
const onGrid = (degrees: number) => Math.round(degrees / GRID_DEGREES) * GRID_DEGREES;

/** As much of the imported data as a device should hold: all of it, or the roads and then what is nearest. */
export function cutRegion(
  entries: AddressEntry[],
  centre: Point,
): { pages: AddressEntry[][]; isWhole: boolean } {
  const isWhole = entries.reduce((sum, entry) => sum + weightOf(entry), 0) <= MAX_REGION_WEIGHT;
  const ordered = isWhole
    ? entries
    : entries
        .map((entry) => ({ entry, km: kmFrom(centre, entry) }))
        .sort((a, b) => a.km - b.km)
        .map(({ entry }) => entry);
  const pages: AddressEntry[][] = [];
  let weight = 0;
  for (const entry of ordered) {
    if (weight + weightOf(entry) > MAX_REGION_WEIGHT) break;
    if (weight >= pages.length * PAGE_WEIGHT) pages.push([]);
    pages.at(-1)?.push(entry);
    weight += weightOf(entry);
  }
  return { pages, isWhole };
}

/** Those near enough to be in the region. Sorting a whole country by distance would hold the server for seconds. */
async function nearEnough(
  index: LiveIndex,
  centre: Point,
): Promise<{ entries: AddressEntry[]; isAll: boolean }> {
  const rings: { weight: number; rows: [string, AddressEntry][] }[] = [];
  const file = (row: [string, AddressEntry]) => {
    const ring = (rings[Math.ceil(kmFrom(centre, row[1]))] ??= { weight: 0, rows: [] });
    ring.weight += weightOf(row[1]);
    ring.rows.push(row);
  };
  await inSlices(index.imported(), file, betweenRequests);
  let weight = 0;
  const inner = rings.filter((ring) => (weight += ring.weight) - ring.weight <= MAX_REGION_WEIGHT);
  // In id order, so that every instance cuts the same pages whatever order it loaded the rows in.
  const rows = inner.flatMap((ring) => ring.rows).sort(([a], [b]) => (a < b ? -1 : 1));
  return { entries: rows.map(([, entry]) => entry), isAll: weight <= MAX_REGION_WEIGHT };
}

export function createRegions(index: LiveIndex): (area: Point | undefined) => Promise<Region> {
  const regions = new LRUCache<string, Region, { importId: string; centre: Point }>({
    max: 100,
    ignoreFetchAbort: true,
    async fetchMethod(key, _stale, { context: { importId, centre } }) {
      const { entries, isAll } = await nearEnough(index, centre);
      return { revision: isAll ? importId : key, pages: cutRegion(entries, centre).pages };
    },
  });
  let cachedImportId: string | undefined;
  return async (area = CENTRE_OF_SPAIN) => {
    await index.catchUp();
    const importId = index.latest?.id ?? 'none';
    if (importId !== cachedImportId) regions.clear();
    cachedImportId = importId;
    const centre = { lat: onGrid(area.lat), lng: onGrid(area.lng) };
    return regions.forceFetch(`${importId}@${centre.lat},${centre.lng}`, { context: { importId, centre } });
  };
}

import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { distanceKm, type Point } from '@taxi/domain/common/geo';
import { LRUCache } from 'lru-cache';
import type { LiveIndex } from './live-index';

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
        .map((entry) => ({ entry, km: entry.kind === 'road' ? 0 : distanceKm(centre, entry) }))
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

export function createRegions(index: LiveIndex): (area: Point | undefined) => Promise<Region> {
  const regions = new LRUCache<string, Region>({ max: 100 });
  return async (area = CENTRE_OF_SPAIN) => {
    await index.catchUp();
    const importId = index.latest?.id ?? 'none';
    const centre = { lat: onGrid(area.lat), lng: onGrid(area.lng) };
    const key = `${importId}@${centre.lat},${centre.lng}`;
    let region = regions.get(key);
    if (!region) {
      // In id order, so that every instance cuts the same pages whatever order it loaded the rows in.
      const entries = [...index.imported].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, entry]) => entry);
      const { pages, isWhole } = cutRegion(entries, centre);
      region = { revision: isWhole ? importId : key, pages };
      regions.set(key, region);
    }
    return region;
  };
}

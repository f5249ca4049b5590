import { readFileSync } from 'node:fs';
import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { Gazetteer } from '@taxi/domain/addresses/gazetteer';
import { starterEntries } from '@taxi/domain/addresses/starter';
import { distanceKm, type Point } from '@taxi/domain/common/geo';
import { createOSMStream } from 'osm-pbf-parser-node';
import type { OsmObject } from '../src/features/geocode/map/pbf-file';
import { readExtract } from '../src/features/geocode/map/read-extract';
import { type Case, readRealRows, shareWithin } from './address-accuracy';
import { realDataFile } from './real-data';

const FOUND_WITHIN_KM = { doors: 0.15, posts: 0.5 };
const WRONG_FROM_KM = 25;

/** Every house number and every kilometre post of an extract as a query, read without the importer. */
async function casesIn(path: string): Promise<{ doors: Case[]; posts: Case[] }> {
  const positions = new Map<string, Point | undefined>();
  const cases = { doors: [] as Case[], posts: [] as Case[] };
  const firstOf = (keys: string[]) => keys.map((key) => positions.get(key)).find(Boolean);
  for await (const object of createOSMStream(path) as AsyncIterable<OsmObject>) {
    if (!object.type) continue;
    const point =
      object.type === 'node'
        ? { lat: object.lat, lng: object.lon }
        : firstOf(
            object.type === 'way'
              ? object.refs.map((ref) => `node${ref}`)
              : object.members.map(({ type, ref }) => `${type}${ref}`),
          );
    positions.set(`${object.type}${object.id}`, point);
    const { tags = {} } = object;
    const at = point ?? { lat: 0, lng: 0 };
    if (tags['addr:housenumber'])
      cases.doors.push({ query: `${tags['addr:street'] ?? ''} ${tags['addr:housenumber']}`, ...at });
    if (tags.highway === 'milestone' && tags.ref)
      cases.posts.push({ query: `${tags.ref.split(';')[0]} km ${tags.distance}`, ...at });
  }
  return cases;
}

/** Gives the first suggestion, from the starter places and these entries. */
export function gazetteerOf(entries: Iterable<AddressEntry> = []) {
  const gazetteer = new Gazetteer();
  for (const entry of [...starterEntries(), ...entries]) gazetteer.add(entry);
  return (query: string) => gazetteer.search(query)[0];
}

/** The share of an extract's doors or posts that are a sure first suggestion once it is imported. */
export async function coverageOf(extract: string, kind: 'doors' | 'posts') {
  const path = realDataFile(`osm/${extract}.osm.pbf`)!;
  const first = gazetteerOf(await readExtract(path, () => undefined));
  const cases = (await casesIn(path))[kind];
  const sure = (query: string) => [first(query)].find((found) => !found?.guess);
  return { share: await shareWithin(FOUND_WITHIN_KM[kind], cases, sure), count: cases.length };
}

export const postcodeRows = () =>
  readFileSync(realDataFile('geonames-postcodes-ES.txt')!, 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('\t'))
    .map((cells) => ({ code: cells[1]!, name: cells[2]!, lat: Number(cells[9]), lng: Number(cells[10]) }));

export const madridStreets = () =>
  readRealRows<'STREET' | 'LAT' | 'LON'>('madrid-streets.csv').map((row) => ({
    name: `${row.STREET} 12`,
    lat: Number(row.LAT),
    lng: Number(row.LON),
  }));

/** With nothing imported, the share of names whose sure first suggestion is far from everything so called. */
export function confidentlyWrong(places: (Point & { name: string })[], oneIn = 1) {
  const first = gazetteerOf();
  const byName = new Map<string, Point[]>();
  for (const place of places) byName.set(place.name, [...(byName.get(place.name) ?? []), place]);
  const sample = [...byName].filter((_, at) => at % oneIn === oneIn - 1);
  const wrong = sample.filter(([name, points]) => {
    const found = first(name);
    return found && !found.guess && points.every((point) => distanceKm(point, found) > WRONG_FROM_KM);
  });
  return { share: wrong.length / sample.length, count: sample.length };
}

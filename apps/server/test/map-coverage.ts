import type { Point } from '@taxi/domain/common/geo';
import { createOSMStream } from 'osm-pbf-parser-node';
import type { OsmObject } from '../src/features/geocode/map/pbf-file';
import type { Case } from './address-accuracy';

/** Every house number and every kilometre post of an extract as a query, read without the importer. */
export async function casesIn(path: string): Promise<{ doors: Case[]; posts: Case[] }> {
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

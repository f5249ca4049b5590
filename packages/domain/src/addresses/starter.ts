import type { AddressEntry } from './entry';
import { MADRID_LANDMARKS } from './madrid-landmarks';
import starterFile from './starter.json';

/** Rows rather than objects, which halves the file. `town` is blank when the place is the municipality. */
export type StarterTown = [
  name: string,
  town: string,
  lat: number,
  lng: number,
  population: number,
  ...aliases: string[],
];

/** Written by `npm run addresses:bundle`. */
export interface StarterFile {
  townsByProvince: Record<string, StarterTown[]>;
  entries: AddressEntry[];
}

/** What the matcher knows with nothing imported. Towns come first, since the rest lies in them. */
export function* starterEntries(): Generator<AddressEntry> {
  const { townsByProvince, entries } = starterFile as unknown as StarterFile;
  for (const [province, towns] of Object.entries(townsByProvince)) {
    for (const [name, town, lat, lng, population, ...aliases] of towns) {
      yield { kind: 'town', name, town: town || name, province, lat, lng, population, aliases };
    }
  }
  yield* MADRID_LANDMARKS;
  yield* entries;
}

import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { Gazetteer } from '@taxi/domain/addresses/gazetteer';
import { MADRID_LANDMARKS } from '@taxi/domain/addresses/madrid-landmarks';
import { markAt } from '@taxi/domain/addresses/marks';
import { starterEntries } from '@taxi/domain/addresses/starter';
import { keyOf } from '@taxi/domain/addresses/text/tokens';
import { distanceKm } from '@taxi/domain/common/geo';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  listedDoors,
  realAddressFiles,
  respelledCases,
  SAME_DOOR_KM,
  shareWithin,
  typedAddresses,
  typedKilometres,
} from '../../../test/address-accuracy';
import { realDataFile } from '../../../test/real-data';
import { MISSPELLINGS, RESPELLINGS } from '../../../test/respellings';
import { AddressBook } from './import/address-book';
import { readInto } from './import/read-into';

const files = realAddressFiles();

async function entriesOf(paths: string[]) {
  const book = new AddressBook();
  for (const path of paths) await readInto(book, path, () => undefined);
  return [...book.changedEntries()];
}

const pointsOf = (entry: AddressEntry) => [
  entry,
  ...(entry.marks?.numbers.map((_, at) => markAt(entry.marks!, at)) ?? []),
];

describe.skipIf(!files)('on real open data', () => {
  const gazetteer = new Gazetteer();
  /** What Tab takes. */
  const first = (query: string) =>
    gazetteer
      .search(query)
      .slice(0, 1)
      .find(({ guess }) => !guess);
  let entries: AddressEntry[];
  beforeAll(async () => {
    entries = await entriesOf(files!);
    for (const entry of [...starterEntries(), ...entries]) gazetteer.add(entry);
  });

  // These floors guard what is reached today, which docs/addresses.md reports.
  test('typed addresses and kilometres are found as often as before', async () => {
    expect(await shareWithin(0.15, Object.values(typedAddresses()).flat(), first)).toBeGreaterThan(0.935);
    expect(await shareWithin(1, Object.values(typedKilometres()).flat(), first)).toBeGreaterThan(0.8);
  });

  test('a listed door comes first however it is respelled', async () => {
    const doors = listedDoors().filter(({ town }) => town === 'Madrid');
    const share = (ways: typeof RESPELLINGS) =>
      shareWithin(
        SAME_DOOR_KM,
        Object.values(ways).flatMap((respell, seed) => respelledCases(doors, respell, 300, seed + 1)),
        first,
      );
    expect(await share(RESPELLINGS)).toBeGreaterThan(0.99);
    expect(await share(MISSPELLINGS)).toBeGreaterThan(0.95);
  });

  test('every starter landmark is within 300 m of its namesake', () => {
    const inMadrid = entries
      .filter(({ town }) => town === 'Madrid')
      .map((entry) => ({ entry, words: keyOf(entry.name).split('-') }));
    const strays = MADRID_LANDMARKS.filter((landmark) => {
      // Open data has Barajas's terminals only as their stations.
      const isTerminal = landmark.kind === 'airport';
      const words = keyOf(isTerminal ? landmark.name.replace(/ de Barajas|,.*/g, '') : landmark.name).split(
        '-',
      );
      const kind = isTerminal ? 'metro' : landmark.kind;
      return !inMadrid
        .filter((known) => known.entry.kind === kind && words.every((word) => known.words.includes(word)))
        .some(({ entry }) => pointsOf(entry).some((point) => distanceKm(point, landmark) <= 0.3));
    });
    expect(strays.map(({ name }) => name)).toEqual([]);
  });

  test.each(['ContenedoresRopa.csv', 'Hidrantes_Datos_Abiertos_2021.csv', 'calles_SER_2025.csv'])(
    "the doors of the city's %s are where the register has them",
    async (name) => {
      const cases = (await entriesOf([realDataFile(`import-samples/${name}`)!])).flatMap(
        ({ name, town, marks }) =>
          (marks?.numbers ?? []).map((number, at) => ({
            query: `${name} ${number}, ${town}`,
            ...markAt(marks!, at),
          })),
      );
      expect(cases.length).toBeGreaterThan(150);
      expect(await shareWithin(0.15, cases, first)).toBeGreaterThan(0.93);
    },
  );
});

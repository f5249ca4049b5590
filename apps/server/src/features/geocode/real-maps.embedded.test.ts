import { readFileSync } from 'node:fs';
import { Gazetteer } from '@taxi/domain/addresses/gazetteer';
import { starterEntries } from '@taxi/domain/addresses/starter';
import { distanceKm, type Point } from '@taxi/domain/common/geo';
import { describe, expect, test } from 'vitest';
import { readRealRows, shareWithin } from '../../../test/address-accuracy';
import { casesIn } from '../../../test/map-coverage';
import { realDataFile } from '../../../test/real-data';
import { AddressBook } from './import/address-book';
import { readInto } from './import/read-into';
import { readExtract } from './map/read-extract';

const postcodes = realDataFile('geonames-postcodes-ES.txt');

function gazetteerOf(entries: Iterable<Parameters<Gazetteer['add']>[0]> = []) {
  const gazetteer = new Gazetteer();
  for (const entry of [...starterEntries(), ...entries]) gazetteer.add(entry);
  return (query: string) => gazetteer.search(query)[0];
}

const postcodeRows = () =>
  readFileSync(postcodes!, 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('\t'))
    .map((cells) => ({ code: cells[1]!, name: cells[2]!, lat: Number(cells[9]), lng: Number(cells[10]) }));

/** The share of names whose sure first suggestion is over 25 km from everything so called. */
function shareConfidentlyWrong(places: (Point & { name: string })[], oneIn: number): number {
  const first = gazetteerOf();
  const byName = new Map<string, Point[]>();
  for (const place of places) byName.set(place.name, [...(byName.get(place.name) ?? []), place]);
  const sample = [...byName].filter((_, at) => at % oneIn === oneIn - 1);
  const wrong = sample.filter(([name, points]) => {
    const found = first(name);
    return found && !found.guess && points.every((point) => distanceKm(point, found) > 25);
  });
  return wrong.length / sample.length;
}

describe.skipIf(!postcodes)('on real open data', () => {
  test('with nothing imported, villages and streets are seldom confidently wrong', () => {
    const streets = readRealRows<'STREET' | 'LAT' | 'LON'>('madrid-streets.csv').map((row) => ({
      name: `${row.STREET} 12`,
      lat: Number(row.LAT),
      lng: Number(row.LON),
    }));
    expect(shareConfidentlyWrong(postcodeRows(), 8)).toBeLessThan(0.02);
    expect(shareConfidentlyWrong(streets, 4)).toBeLessThan(0.005);
  });

  test.each([
    ['las-palmas', 'doors', 0.15, 0.95],
    ['tarragona-roads', 'posts', 0.5, 0.97],
  ] as const)('the %s extract gives its %s', async (name, kind, km, floor) => {
    const path = realDataFile(`osm/${name}.osm.pbf`)!;
    const first = gazetteerOf(await readExtract(path, () => undefined));
    const cases = (await casesIn(path))[kind];
    const sure = (query: string) => [first(query)].find((found) => !found?.guess);
    expect(await shareWithin(km, cases, sure)).toBeGreaterThan(floor);
  });

  test("GeoNames's file gives its postcodes and villages", async () => {
    const book = new AddressBook();
    await readInto(book, postcodes!, () => undefined);
    const first = gazetteerOf(book.changedEntries());
    const cases = postcodeRows()
      .filter((_, at) => at % 20 === 0)
      .map((row) => ({ ...row, query: row.code }));
    expect(await shareWithin(25, cases, first)).toBeGreaterThan(0.95);
    expect(first('Belvis de Jarama')).toMatchObject({
      label: expect.stringContaining('Belvis de Jarama'),
      guess: false,
    });
  });
});

import { describe, expect, test } from 'vitest';
import { shareWithin } from '../../../test/address-accuracy';
import {
  confidentlyWrong,
  coverageOf,
  gazetteerOf,
  madridStreets,
  postcodeRows,
} from '../../../test/map-coverage';
import { realDataFile } from '../../../test/real-data';
import { AddressBook } from './import/address-book';
import { readInto } from './import/read-into';

const postcodes = realDataFile('geonames-postcodes-ES.txt');

describe.skipIf(!postcodes)('on real open data', () => {
  test('with nothing imported, villages and streets are seldom confidently wrong', () => {
    expect(confidentlyWrong(postcodeRows(), 8).share).toBeLessThan(0.02);
    expect(confidentlyWrong(madridStreets(), 4).share).toBeLessThan(0.005);
  });

  test.each([
    ['las-palmas', 'doors', 0.95],
    ['tarragona-roads', 'posts', 0.97],
  ] as const)('the %s extract gives its %s', async (name, kind, floor) => {
    expect((await coverageOf(name, kind)).share).toBeGreaterThan(floor);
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

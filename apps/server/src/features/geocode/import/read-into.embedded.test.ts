import { readFileSync, writeFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import sqlite from 'node-sqlite3-wasm';
import { ZipFile } from 'yazl';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { temporaryFolder } from '../../../../test/temporary-folder';
import { AddressBook } from './address-book';
import { parseNumber } from './cells';
import { readInto } from './read-into';

async function read(content: string | Buffer) {
  const path = join(temporaryFolder(), 'file.csv');
  writeFileSync(path, content);
  const book = new AddressBook();
  const summary = await readInto(book, path, () => undefined);
  return { summary, entries: [...book.changedEntries()] };
}

const CLEAN = 'LON,LAT,NUMBER,STREET,CITY,POSTCODE\n2.17,41.38,5,Calle de la Peña,Barcelona,08001\n';
const PEÑA = {
  kind: 'street',
  name: 'Calle de la Peña',
  town: 'Barcelona',
  lat: 41.38,
  lng: 2.17,
  marks: { numbers: [5], lats: [41.38], lngs: [2.17], postcodes: [8001] },
};

describe('a file gives the same doors however it was saved', () => {
  const semicolons = CLEAN.replaceAll(',', ';').replaceAll('.', ',');
  const feature = {
    type: 'Feature',
    properties: { number: '5', street: 'Calle de la Peña', city: 'Barcelona', postcode: '08001' },
    geometry: { type: 'Point', coordinates: [2.17, 41.38] },
  };
  test.each([
    ['clean', CLEAN],
    ['with a BOM and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['in Latin-1', Buffer.from(CLEAN, 'latin1')],
    ['in UTF-16 with tabs', Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
    ['with semicolons and decimal commas', semicolons],
    ['with a title and empty rows', `Callejero "2027"\n\n${semicolons.replace('\n', '\n;;;;;\n')}\n`],
    ['in capitals', CLEAN.toUpperCase()],
    ['with decomposed accents', CLEAN.normalize('NFD')],
    ['with accents once misread', CLEAN.replace('ñ', 'Ã±')],
    ['through a spreadsheet', CLEAN.replace(',5,', ',5.0,').replace('08001', '8001')],
    ['as GeoJSON', JSON.stringify({ type: 'FeatureCollection', features: [feature] })],
  ])('%s', async (_, content) => expect((await read(content)).entries).toEqual([PEÑA]));
});

test("the city's style: an inverted name, UTM and no town", async () => {
  const { entries } = await read(
    'gis_x;gis_y;calle;numero_finca\n440.291,3;4.474.254,6;FUENTES, CALLE, DE LAS;2\n',
  );
  expect(entries).toMatchObject([
    {
      name: 'Calle de las Fuentes',
      town: 'Madrid',
      lat: expect.closeTo(40.4168, 4),
      lng: expect.closeTo(-3.7038, 4),
    },
  ]);
});

test.each([
  [
    'Calle 28 de Febrero 3, 08001 Barcelona, Spain',
    { name: 'Calle 28 de Febrero', town: 'Barcelona', marks: { numbers: [3] } },
  ],
  [
    'Calle de Goya, 48 B, 2º, 28001, Madrid',
    { name: 'Calle de Goya', town: 'Madrid', marks: { numbers: [48], letters: ['b'] } },
  ],
  ['Plaza 2 de Mayo, Getafe', { kind: 'street', name: 'Plaza 2 de Mayo', town: 'Getafe' }],
  ['Hotel Central, Calle Mayor 3, 28013 Madrid', { kind: 'place', name: 'Hotel Central', town: 'Madrid' }],
  ['A-6 km 47,5', { kind: 'road', name: 'A-6', marks: { numbers: [47.5] } }],
])('the label "%s" is taken apart', async (label, entry) => {
  const record = JSON.stringify({ id: 'a', label, lat: 40.4, lng: -3.7 });
  expect((await read(`${record}\n${record}\n`)).entries).toMatchObject([entry]);
});

test.each(['"Escorial, El"', 'ESCORIAL (EL)', 'Ｅｌ Ｅｓｃｏｒｉａｌ'])(
  'the town %s is El Escorial',
  async (town) => {
    expect((await read(`name,city,lat,lng\nLonja,${town},40.58,-4.12`)).entries[0]?.town).toBe('El Escorial');
  },
);

test('namesakes in two villages of one municipality stay two streets', async () => {
  const rows = ['38.0,-1.1,1', '38.0,-1.1001,3', '37.9,-1.2,1', '37.9,-1.2001,5'].map(
    (row) => `${row},Calle Mayor,Murcia`,
  );
  const { entries } = await read(['lat,lon,number,street,city', ...rows].join('\n'));
  expect(entries.map(({ marks }) => marks?.numbers)).toEqual([
    [1, 3],
    [1, 5],
  ]);
});

test('skipped rows are counted by reason, with where to look', async () => {
  const rows = [
    '2.17,41.38,5,Calle de la Peña,Barcelona,',
    ',,7,Calle Sola,,',
    '41.38,2.17,7,Calle Sola,,',
    '2.1,41.3,abc,Calle Sola,,',
    '2,1,41,3,7,Calle Sola,Barcelona,08001',
  ];
  expect((await read(CLEAN + rows.join('\n'))).summary.split('\n')).toEqual([
    'file.csv: 1 rows taken (1 new, 0 updated, 0 already there), 5 skipped',
    '  1 × repeats an earlier row (first at row 3)',
    '  1 × no position (first at row 4)',
    '  1 × latitude and longitude are swapped (first at row 5)',
    '  1 × the door number is not valid (first at row 6)',
    '  1 × more cells than the header has (first at row 7)',
  ]);
});

test.each([
  ['', 'it is empty'],
  ['name,price\nA,1\n', 'its columns are not recognised'],
  ['PK\x03\x04\0\0', 'it is a damaged zip'],
  ['\0\0\0\r\n\tOSMHeader', 'load it with import-map'],
  ['\x1f\x8b\0\0', 'it is not text'],
  ['road,km,lat,lng\nA-6,x,40,-3\n', 'no usable row; 1 × the kilometre is not valid (first at row 2)'],
  [`${CLEAN}2.1,41.3,7,"Calle Cortada`, 'Quote Not Closed'],
  ['{"label":"a"}\n{"label":', 'line 2 is not valid JSON'],
])('a file that cannot be read says why: %j', async (content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test('a coordinate reads the same in Spanish and English notation', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -5e8, max: 5e8 }),
      fc.constantFrom('es', 'en'),
      fc.boolean(),
      (hundredths, locale, useGrouping) => {
        const text = (hundredths / 100).toLocaleString(locale, { minimumFractionDigits: 2, useGrouping });
        expect(parseNumber(text)).toBe(hundredths / 100);
      },
    ),
    { seed: 4 },
  );
});

test.each(['-3,7', '−3.7', '(3.7)', '3,7-'])('%s is west of Greenwich', (text) => {
  expect(parseNumber(text)).toBe(-3.7);
});

function zipOf(files: Record<string, string | Buffer>) {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files)) zip.addBuffer(Buffer.from(content), name);
  zip.end();
  return buffer(zip.outputStream);
}

test('a zip gives its address files, and passes over the notes beside them', async () => {
  const zip = await zipOf({ 'README.txt': 'Open data', 'es/doors.csv': CLEAN, '__MACOSX/._doors.csv': '\0' });
  expect((await read(zip)).entries).toEqual([PEÑA]);
  await expect(read(await zipOf({ 'a.csv': 'name,price\nA,1' }))).rejects.toThrow('a.csv: its columns');
  await expect(read(await zipOf({ 'a.shp': '' }))).rejects.toThrow('it holds no CSV');
});

test.each(['delete', 'wal'])('CartoCiudad is read as downloaded, in journal mode %s', async (mode) => {
  const path = join(temporaryFolder(), 'madrid.gpkg');
  const database = new sqlite.Database(path);
  database.exec(`pragma locking_mode = exclusive; pragma journal_mode = ${mode};
    create table gpkg_geometry_columns (table_name, column_name, geometry_type_name, srs_id);
    insert into gpkg_geometry_columns values ('manzana', 'geom', 'MULTIPOLYGON', 4258), ('portalpk_publi', 'geom', 'POINT', 4258);
    create table portalpk_publi (fid integer primary key, geom, tipo, tipo_vial, nombre_via, numero, extension,
      cod_postal, poblacion, municipio, ine_mun, provincia)`);
  const point = (x: number, y: number) =>
    Buffer.concat([
      Buffer.from('47500001a21000000101000000', 'hex'),
      Buffer.from(Float64Array.of(x, y).buffer),
    ]);
  for (const row of [
    [point(-3.7, 40.42), 'Portal', 'CALLE', 'EJEMPLO', '5', 'B', '28001'],
    [point(-4, 40.6), 'PK', 'AUTOVIA', 'A-6', '38', null, null],
    [null, 'Portal', 'CALLE', 'EJEMPLO', '7', null, '28001'],
  ])
    database.run(
      "insert into portalpk_publi values (null, ?, ?, ?, ?, ?, ?, ?, 'EL BARRIO', 'MADRID', '28079', 'Madrid')",
      row,
    );
  database.close();

  const { entries, summary } = await read(await zipOf({ 'MADRID/madrid.gpkg': readFileSync(path) }));
  expect(entries).toMatchObject([
    { name: 'Calle Ejemplo', town: 'Madrid', lat: 40.42, lng: -3.7, marks: { numbers: [5], letters: ['b'] } },
    { kind: 'road', name: 'A-6', marks: { numbers: [38], lats: [40.6] } },
  ]);
  expect(summary).toContain('1 × no position (first at MADRID/madrid.gpkg, portalpk_publi row 3)');
});

test("GeoNames's postcodes give the codes, and the villages that are not built in", async () => {
  const row = (code: string, name: string) =>
    `ES\t${code}\t${name}\tCyL\tCL\tSegovia\tSG\tSegovia\t40194\t40.95\t-4.12\t4\n`;
  const { entries } = await read(row('40001', 'Segovia') + row('40196', 'Venta Del Ejemplo, La (Barrio)'));
  expect(entries).toMatchObject([
    { postcode: 40001, town: 'Segovia' },
    { postcode: 40196 },
    { kind: 'town', name: 'La Venta del Ejemplo', town: 'Segovia', province: 'Segovia' },
  ]);
  const faultyFirst = row('40002', 'Segovia').replace('40.95', 'n/a') + row('40001', 'Segovia');
  expect((await read(`Postcodes\n${faultyFirst}`)).summary).toMatch(/1 skipped.*row 2/s);
});

test.each([
  ['36, 42', [36, 42]],
  ['36;42', [36, 42]],
  ['2 y 6', [2, 6]],
  ['30-32', [30, 32]],
  ['8-2', [8]],
  ['14, 2º B', [14]],
  ['5,0', [5]],
])('the door "%s" gives %j', async (number, numbers) => {
  const { entries } = await read(CLEAN.replace(',5,', `,"${number}",`));
  expect(entries[0]?.marks?.numbers).toEqual(numbers);
});

test('one kilometre in two regions is on two roads', async () => {
  const { entries } = await read('road,km,lat,lng\nA-123,5,37,-4\nA-123,5,42,-1\nA-123,5,37.001,-4');
  expect(entries.map(({ marks }) => marks?.lats)).toEqual([[37], [42]]);
});

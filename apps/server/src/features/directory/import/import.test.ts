import { buffer } from 'node:stream/consumers';
import { tariffsApi } from '@taxi/domain/api/billing';
import { directoryApi } from '@taxi/domain/api/directory';
import { escalationApi } from '@taxi/domain/api/escalation';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ZipFile } from 'yazl';
import { buildWorld, foundOrganisation } from '../../../../test/builders';
import { startTestServer } from '../../../../test/server';
import { findTown } from './towns';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const newCompany = () => foundOrganisation(server, 'assistance');
const upload = (operator, file, query) =>
  operator.call(directoryApi.import, { body: Buffer.from(file), query });
const listed = async (operator) => (await operator.call(directoryApi.list)).items;

const ROWS = [
  ['Nombre', 'Teléfono', 'Email', 'Latitud', 'Longitud', 'Radio (km)'],
  ['Taxi Bahía', 600111222, 'Bahia@example.com', 36.53, -6.29, 30],
  ['Taxi Muñoz', 600111333, '', 41.76, -2.46, 62.5],
];
const spanishCsv = ROWS.map((row) =>
  row.map((cell) => (typeof cell === 'number' ? String(cell).replace('.', ',') : cell)).join(';'),
).join('\r\n');

function workbook(sheetData) {
  const zip = new ZipFile();
  const parts = {
    'xl/workbook.xml':
      '<workbook xmlns:r="r"><sheets><sheet name="Red" sheetId="1" r:id="a"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels':
      '<Relationships><Relationship Id="a" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet1.xml"/></Relationships>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${sheetData}</sheetData></worksheet>`,
  };
  for (const [name, xml] of Object.entries(parts)) zip.addBuffer(Buffer.from(xml), name);
  zip.end();
  return buffer(zip.outputStream);
}
const cellXml = (value, at) =>
  typeof value === 'number'
    ? `<c r="${at}"><v>${value}</v></c>`
    : `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
const rowXml = (cells, index) =>
  `<row r="${index + 3}">${cells.map((cell, column) => cellXml(cell, `${'BCDEFG'[column]}${index + 3}`)).join('')}</row>`;

test.each([
  ['plain CSV', () => ROWS.join('\n')],
  [
    "Spanish Excel's CSV, under a title",
    () => Buffer.from(`Proveedores 2027;;\r\n;;\r\n${spanishCsv}\r\n;;;\r\n`, 'latin1'),
  ],
  ['a report with totals', () => [ROWS[0], ROWS[1], ROWS[0], ROWS[2], 'Total,,,78.29,-8.75,92.5'].join('\n')],
  ['Unicode text', () => Buffer.from(`\ufeff${spanishCsv.replaceAll(';', '\t')}`, 'utf16le')],
  ['English headings', () => ['NAME,Phone,E-mail,Lat,Lon,Radius', ...ROWS.slice(1)].join('\n')],
  ['a workbook', () => workbook(ROWS.map(rowXml).join(''))],
])('%s is previewed, imported, and adds nothing the second time', async (_kind, make) => {
  const [operator, file] = await Promise.all([newCompany(), make()]);
  const preview = await upload(operator, file, { preview: 'true' });
  expect(preview).toMatchObject({ added: 2, updated: 0, skipped: [] });
  expect(await listed(operator)).toEqual([]);

  expect(await upload(operator, file)).toEqual(preview);
  expect(await upload(operator, file)).toMatchObject({ added: 0, updated: 0, unchanged: 2, skipped: [] });
  expect(await listed(operator)).toMatchObject([
    {
      name: 'Taxi Bahía',
      phone: '600111222',
      email: 'bahia@example.com',
      baseLabel: 'Cádiz',
      baseLat: 36.53,
      baseLng: -6.29,
      radiusKm: 30,
    },
    { name: 'Taxi Muñoz', baseLabel: 'Soria', radiusKm: 62.5 },
  ]);
});

test('each skipped row has its number and its reason', async () => {
  const { operator } = await buildWorld(server, { name: 'Radio Taxi Sol' });
  const report = await upload(
    operator,
    `Proveedor;Móvil;Localidad;Radio;Horario;Plazas;Adaptado;Estado;Notas
    Taxi Uno;600111222;Soria;50 km;L-V 8-20;7 plazas;Sí;Baja;"dos
    líneas"

    ;600111223;Soria
    Corto;600;Soria
    Perdido;600111224;Villaninguna
    Dudoso;600111225;Sancti-Spíritus
    Sin base;600111226;
    Lejos;600111227;Soria;mucho
    TAXI UNO, S.L.;+34 600 11 12 22;Soria
    Radio Taxi Sol;600111228;Madrid
    Taxi Uno;600111229;Lugo;;consultar`,
  );
  expect(report.skipped.map(({ row, code }) => `${row} ${code}`)).toEqual([
    '4 no_name',
    '5 bad_phone',
    '6 unknown_town',
    '7 unsure_town',
    '8 no_base',
    '9 unreadable',
    '10 repeated',
    '11 has_account',
  ]);
  expect(report).toMatchObject({
    added: 2,
    ignoredColumns: ['Notas'],
    warnings: [{ row: 12, reason: '"consultar" cannot be read as Horario.' }],
  });
  expect((await listed(operator)).find(({ baseLabel }) => baseLabel === 'Soria')).toMatchObject({
    radiusKm: 50,
    seats: 7,
    paused: true,
    equipment: ['wheelchair'],
    hours: [{ days: [1, 2, 3, 4, 5], from: '08:00', to: '20:00' }],
  });
});

test('a row whose words could be headings is still a provider', async () => {
  const file = 'Nombre;Base;Estado\nTaxi 12;Soria;Activo\nProveedor 3;Lugo;Baja';
  expect(await upload(await newCompany(), file)).toMatchObject({ added: 2 });
});

test('a later file updates what it says, and keeps what it leaves blank', async () => {
  const operator = await newCompany();
  await upload(operator, spanishCsv);
  expect(
    await upload(operator, 'Nombre;Teléfono;Base\nTaxi Bahía;600999888;\nTaxi Muñoz;600111333;Teruel'),
  ).toMatchObject({ added: 0, updated: 2 });
  expect(await listed(operator)).toMatchObject([
    { phone: '600999888', email: 'bahia@example.com', baseLat: 36.53 },
    { baseLabel: 'Teruel', radiusKm: 62.5 },
  ]);
});

test('cells are read as an office fills them in', async () => {
  const operator = await newCompany();
  const file = `Nombre;Teléfono 1;Teléfono 2;Email;Plazas
    A;956 111 222;600111222;no tiene;9
    B;No;600111333;b@example.com otro@example.com;4 y 7
    C;600111444;600 111 444;Sin correo;6+1
    D;600111555;;taxi d@example.com;4`;
  expect(await upload(operator, file)).toMatchObject({ skipped: [{ name: 'D' }], warnings: [] });
  expect(await listed(operator)).toMatchObject([
    { phone: '956 111 222, 600111222', email: '', seats: 8 },
    { phone: '600111333', email: 'b@example.com', seats: 7 },
    { phone: '600111444', email: '', seats: 6 },
  ]);
});

test('a provider renamed in the file is the same one, unless others share its contact', async () => {
  const operator = await newCompany();
  await upload(operator, 'Nombre;Teléfono\nTaxi Paco;600111222\nLicencia 1;956111222');
  const file = 'Nombre;Teléfono\nAutotaxi Medina;600111222\nLicencia 2;956111222\nLicencia 1;956111222';
  expect((await upload(operator, file)).changes).toMatchObject([
    { name: 'Autotaxi Medina', formerName: 'Taxi Paco', isNew: false },
    { name: 'Licencia 2', isNew: true },
  ]);
  expect(await listed(operator)).toHaveLength(3);
});

test('prices become a tariff, and a later file changes only those that it gives', async () => {
  const operator = await newCompany();
  const tariffs = async () =>
    (await operator.call(tariffsApi.list)).items.sort((a, b) => a.dayRateEur - b.dayRateEur);
  const file = `Nombre;Base;€/km;Precio por km (noche);Mínimo;Espera (€/h);Km mínimo
    A;Soria;0,70 €;;15;18,50;20
    B;Telde;0,825;1,1;;;
    C;Lugo;0,9;;según;;
    D;Vigo;;;15;;`;
  expect(await upload(operator, file)).toMatchObject({
    added: 4,
    warnings: [
      { name: 'C', code: 'unreadable' },
      { name: 'C', code: 'prices_left_out' },
      { name: 'D', code: 'no_day_rate' },
    ],
    ignoredColumns: ['Km mínimo'],
  });
  expect(await upload(operator, file)).toMatchObject({ unchanged: 4 });
  expect(await upload(operator, 'Nombre;Tarifa (€/km)\nA;0,75\nB;0,85')).toMatchObject({ updated: 2 });
  expect(await tariffs()).toMatchObject([
    { dayRateEur: 0.75, nightRateEur: 0.75, minimumEur: 15, waitingRateEur: 18.5, vatPercent: 10 },
    { dayRateEur: 0.85, nightRateEur: 1.1, minimumEur: 0, vatPercent: 0 },
  ]);
});

test('an address that was cut short spoils its row', async () => {
  const report = await upload(await newCompany(), 'Nombre;Base;Correo\nA;Soria;paco@example');
  expect(report).toMatchObject({ added: 0, skipped: [{ value: 'paco@example' }] });
});

test('every list has the providers in the order of the alphabet', async () => {
  const operator = await newCompany();
  const names = ['Ávila', 'Taxi 2', 'Taxi 10', 'Zamora'];
  await upload(operator, ['Nombre;Base', ...names.map((name) => `${name};Soria`)].join('\n'));
  expect((await operator.call(tariffsApi.inForce)).map(({ name }) => name)).toEqual(names);
  expect((await operator.call(escalationApi.get)).providers.map((one) => one.providerName)).toEqual(names);
});

test('two people who import one file at once add each provider once', async () => {
  const operator = await newCompany();
  const file = [
    'Nombre,Teléfono',
    ...Array.from({ length: 600 }, (_, n) => `Taxi ${n},${600100000 + n}`),
  ].join('\n');
  await Promise.all([upload(operator, file), upload(operator, file)]);
  expect(await listed(operator)).toHaveLength(600);
});

test.each([
  ['is empty', () => '', 'unknown_headings'],
  ['has no headings', () => 'Taxi Uno,600111222', 'unknown_headings'],
  ['has an open quote', () => 'Nombre,Base\n"Taxi,Soria\nOtro,Lugo', 'unreadable_spreadsheet'],
  ['is an old workbook', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'unreadable_spreadsheet'],
  ['is a broken zip', () => 'PK\x03\x04', 'unreadable_spreadsheet'],
  ['has a cell far away', () => workbook(`<row r="900">${cellXml(1, 'ZZ900')}</row>`), 'too_large'],
  ['has too many rows', () => `Nombre,Base\n${'a,b\n'.repeat(5001)}`, 'limit_reached'],
])('a file that %s is refused', async (_fault, make, code) => {
  const body = Buffer.from(await make());
  expect(await (await newCompany()).refusal(directoryApi.import, { body })).toMatchObject({ code });
});

test.each([
  ['CADIZ', '', 36.5],
  ['S. Sebastián de los Reyes', 'Madrid', 40.55],
  ['Jerez', '', 36.7],
  ['Jerez de la Fra.', 'Cádiz', 36.7],
  ['Ejido, El', '', 36.8],
  ['Coruña (A)', '', 43.4],
  ['La Coruña', 'La Coruña', 43.4],
  ['Alicante/Alacant', '', 38.3],
  ['Gerona', 'Gerona', 42],
  ['Vitoria', 'Araba/Álava', 42.8],
  ['Palma de Mallorca', 'Baleares', 39.6],
  ['Las Palmas', '', 28.1],
  ['Mieres (Asturias)', '', 43.2],
  ['Mieres', 'Girona', 42.1],
  ['Madrid capital', '', 40.4],
  ['C/ Toledo 3, 42001 Soria', '', 41.8],
  ['Calle Mayor, Soria', '', 41.8],
])('%s (%s) is at latitude %f', async (town, province, lat) => {
  const found = await findTown(town, province);
  expect(Math.abs(found.lat - lat), JSON.stringify(found)).toBeLessThan(0.1);
});

test('a town is never put in another province, or on its capital', async () => {
  expect(await findTown('Almazán', 'Cádiz')).toBe('unknown_town');
  expect(await findTown('Villaninguna (Soria)', '')).toBe('unknown_town');
});

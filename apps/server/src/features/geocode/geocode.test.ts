import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_QUERY_LENGTH } from '@taxi/domain/addresses/suggestion';
import { geocodeApi } from '@taxi/domain/api/geocode';
import { jobsApi } from '@taxi/domain/api/jobs';
import { placesApi } from '@taxi/domain/api/places';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildWorld, foundOrganisation, requestDetails, type Staff } from '../../../test/builders';
import { startTestServer, type TestServer } from '../../../test/server';
import { temporaryFolder } from '../../../test/temporary-folder';
import { importAddresses } from './import';
import { batchesOf, saveImports } from './import/save-import';
import { LiveIndex } from './live-index';
import { cutRegion, MAX_REGION_WEIGHT } from './regions';

let server: TestServer;
let operator: Staff;
beforeAll(async () => {
  server = await startTestServer();
  operator = await foundOrganisation(server, 'assistance');
});
afterAll(() => server.close());

const search = (q: string, who = operator) => who.call(geocodeApi.search, { query: { q } });
const storedRows = () => server.context.db.sql.selectFrom('addresses').selectAll().orderBy('id').execute();
const doors = (...rows: string[]) => ['lat,lon,number,street,city', ...rows].join('\n');

function importFiles(contents: string[], credit?: string) {
  const paths = contents.map((content, index) => {
    const path = join(temporaryFolder(), `${index}.txt`);
    writeFileSync(path, content);
    return path;
  });
  return importAddresses(server.context.db, paths, () => undefined, credit);
}

test('towns are found with nothing imported, by members only', async () => {
  expect((await search('segovia'))[0]).toMatchObject({ label: 'Segovia', precision: 'town' });
  expect(await search('qwxzk')).toEqual([]);
  expect(await server.stranger.refusal(geocodeApi.search, { query: { q: 'segovia' } })).toMatchObject({
    status: 401,
  });
});

test('a query past the limit is refused by name', async () => {
  const refusal = await operator.refusal(geocodeApi.search, {
    query: { q: 'a'.repeat(MAX_QUERY_LENGTH + 1) },
  });
  expect(refusal).toMatchObject({ status: 400, errors: [{ field: 'q' }] });
});

test('a running server answers with an imported record, under its own id and label', async () => {
  const record = {
    label: 'Calle Ejemplo 5, 28001 Madrid, Spain',
    lat: 40.4231,
    lng: -3.689,
    id: 'addr-0001',
  };
  expect(await search('Calle Ejemplo 5')).toEqual([]);
  await importFiles([JSON.stringify([record])], 'Open Streets, CC BY 4.0');
  expect(await search('c/ ejemplo 5')).toEqual([{ ...record, precision: 'door', guess: false }]);
  expect(await operator.call(geocodeApi.credits)).toEqual(['Open Streets, CC BY 4.0']);
});

test('importing twice adds nothing, and a later file adds to a street and corrects it', async () => {
  const file = doors('40.4,-3.7,1,Calle del Zarzal,Madrid', '40.4,-3.7002,3,Calle del Zarzal,Madrid');
  await importFiles([file]);
  const rows = await storedRows();
  expect(await importFiles([file])).toContain('2 rows taken (0 new, 0 updated, 2 already there)');
  expect(await storedRows()).toEqual(rows);

  const later = doors('40.4001,-3.7002,3,CALLE ZARZAL,MADRID', '40.4,-3.7004,5,CALLE ZARZAL,MADRID');
  expect(await importFiles([later])).toContain('(1 new, 1 updated, 0 already there)');
  expect(await storedRows()).toHaveLength(rows.length);
  const restarted = new LiveIndex(server.context.db);
  await restarted.catchUp();
  for (const [number, lat] of [
    [1, 40.4],
    [3, 40.4001],
    [5, 40.4],
  ]) {
    const expected = [{ label: `Calle del Zarzal ${number}, Madrid`, lat, precision: 'door' }];
    expect(await search(`zarzal ${number}`)).toMatchObject(expected);
    expect(restarted.gazetteer.search(`zarzal ${number}`)).toMatchObject(expected);
  }
});

test('an import changes nothing if a later file is bad, if saving breaks off, or if another overtook it', async () => {
  await importFiles([doors('40.4,-3.7,1,Calle del Quejigo,Madrid')]);
  const rows = await storedRows();
  const entry = { kind: 'place', name: 'Venta Quemada', town: 'Madrid', lat: 40.4, lng: -3.7 } as const;
  function* breakingOff() {
    yield { ...entry, aliases: ['x'.repeat(600_000)] };
    throw new Error('The disk is full.');
  }

  await expect(importFiles([doors('40.4,-3.7,2,Calle del Quejigo,Madrid'), 'a,b\n1,2'])).rejects.toThrow(
    'Nothing was imported',
  );
  const save = (after: number, entries) =>
    saveImports(server.context.db, {
      after,
      imports: [{ credit: null, extract: null, batches: () => batchesOf(entries) }],
    });
  await expect(save(99, breakingOff())).rejects.toThrow('disk');
  await expect(save(0, [entry])).rejects.toThrow('another import');
  expect(await storedRows()).toEqual(rows);
});

test('each organisation is offered its own area first', async () => {
  await importFiles([
    doors('40.42,-3.7,3,Calle del Madroñal,Madrid', '40.95,-4.12,3,Calle del Madroñal,Segovia'),
  ]);
  const segovian = await foundOrganisation(server, 'provider');
  await server.context.db.transaction(async (tx) => {
    await tx.sql
      .updateTable('organisations')
      .set({ areaLat: 40.94, areaLng: -4.11 })
      .where('id', '=', segovian.orgId)
      .execute();
    await server.context.organisations.invalidate(tx, segovian.orgId);
  });
  expect((await search('madroñal 3', segovian))[0]?.label).toBe('Calle del Madroñal 3, Segovia');
  expect((await search('madroñal 3'))[0]?.label).toBe('Calle del Madroñal 3, Madrid');
});

test('a device downloads the region compressed, and again only after an import', async () => {
  await importFiles([doors('40.4,-3.7,1,Calle del Sabinar,Madrid')]);
  const response = await operator.send(geocodeApi.region);
  expect(response.headers.get('content-encoding')).toBe('gzip');
  const { revision, entries } = geocodeApi.region.response.parse(await response.json());
  expect(entries.map(({ name }) => name)).toContain('Calle del Sabinar');

  const refresh = () => operator.call(geocodeApi.region, { query: { unless: revision } });
  expect(await refresh()).toMatchObject({ revision, entries: [] });
  await importFiles([doors('40.4,-3.7,1,Calle del Enebral,Madrid')]);
  expect((await refresh()).entries).toHaveLength(entries.length + 1);
});

test('a country too large for a device is cut to its roads and what is nearest', () => {
  const numbers = Array.from({ length: MAX_REGION_WEIGHT * 0.4 }, (_, number) => number);
  const entry = (kind: 'street' | 'road', name: string, lat: number) => ({
    kind,
    name,
    town: '',
    lat,
    lng: -3,
    marks: { numbers, lats: [], lngs: [] },
  });
  const { pages, isWhole } = cutRegion(
    [entry('street', 'far', 37), entry('street', 'near', 40.1), entry('road', 'A-7', 36)],
    { lat: 40, lng: -3 },
  );
  expect({ isWhole, names: pages.flat().map(({ name }) => name) }).toEqual({
    isWhole: false,
    names: ['A-7', 'near'],
  });
});

test('a saved place is found by its own organisation alone, and does not take the place of its town', async () => {
  const stranger = await foundOrganisation(server, 'assistance');
  const body = { name: 'Depósito de Segovia', address: 'Polígono El Cerro, nave 4', lat: 40.93, lng: -4.11 };
  const label = 'Depósito de Segovia, Polígono El Cerro, nave 4';
  const labels = async (q: string, who = operator) => (await search(q, who)).map((found) => found.label);
  expect(await labels('deposito segovia')).not.toContain(label);
  const place = await operator.call(placesApi.create, { body });
  expect((await search('deposito segovia'))[0]).toMatchObject({ label, lat: 40.93, guess: false });
  expect((await labels('segovia')).slice(0, 2)).toEqual(['Segovia', label]);
  expect(await labels('deposito segovia', stranger)).not.toContain(label);
  await operator.call(placesApi.remove, { params: place });
  expect(await labels('deposito segovia')).not.toContain(label);
});

test('a rough pin is marked for the provider until it is moved', async () => {
  const world = await buildWorld(server);
  const body = { ...requestDetails(), providerOrgId: world.dispatcher.orgId };
  const job = await world.operator.call(jobsApi.create, {
    body: { ...body, pickupPrecision: 'town', destPrecision: 'street' },
  });
  const rough = { pickupPrecision: 'town', destPrecision: 'street' };
  expect(await world.dispatcher.call(jobsApi.get, { params: job })).toMatchObject(rough);
  const edit = { version: job.version, pickupLat: job.pickupLat + 0.01, destLat: job.destLat };
  expect(await world.operator.call(jobsApi.edit, { params: job, body: edit })).toMatchObject({
    ...rough,
    pickupPrecision: null,
  });
});

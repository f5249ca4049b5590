import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { geocodeApi } from '@taxi/domain/api/geocode';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { foundOrganisation, type Staff } from '../../../../test/builders';
import { OsmWriter } from '../../../../test/osm-writer';
import { listenOnLoopback } from '../../../../test/outside/loopback';
import { startTestServer, type TestServer } from '../../../../test/server';
import { temporaryFolder } from '../../../../test/temporary-folder';
import { currentGraph } from '../../../core/roads/graph';
import { importAddresses } from '../import';
import { importMap, type MapImport } from '.';
import { download } from './download';
import { saveMap } from './save-map';

let server: TestServer;
let operator: Staff;
beforeAll(async () => {
  server = await startTestServer();
  operator = await foundOrganisation(server, 'assistance');
});
afterAll(() => server.close());

const first = async (q: string) => (await operator.call(geocodeApi.search, { query: { q } }))[0];
const extracts = async () => (await operator.call(geocodeApi.map)).extracts;

/** A village with one street, a garage and a stretch of motorway, inside its own municipal boundary. */
function writeExtract(name: string, street: string, lat = 40.95): string {
  const path = join(temporaryFolder(), name);
  const osm = new OsmWriter(path);
  const at = (north: number, east: number) => ({ lat: lat + north / 1000, lng: -4.2 + east / 1000 });
  const door = (number: string) => ({
    'addr:street': street,
    'addr:housenumber': number,
    'addr:postcode': '40199',
  });
  osm.node(1, at(0, 0));
  osm.node(2, at(0, 2));
  osm.node(3, at(0.1, 0.5), door('36, 42'));
  osm.node(4, at(1, 1), { place: 'hamlet', name: 'Villaejemplo del Río' });
  osm.node(5, at(1, 2), { shop: 'car_repair', name: 'Zubizarreta' });
  osm.node(6, at(10, 0), { highway: 'milestone', ref: 'AP-61', distance: '80' });
  osm.node(7, at(19, 0), { highway: 'milestone', distance: '81' });
  osm.node(8, at(25, 0), { highway: 'motorway_junction', ref: '3' });
  [at(0.2, 1.4), at(0.2, 1.6), at(0.4, 1.6), at(0.4, 1.4)].forEach((corner, index) =>
    osm.node(10 + index, corner),
  );
  [at(-30, -30), at(-30, 30), at(30, 30), at(30, -30)].forEach((corner, index) =>
    osm.node(20 + index, corner),
  );
  osm.flush();
  osm.way(1, [1, 2], { highway: 'residential', name: street });
  osm.way(2, [6, 7, 8], { highway: 'motorway', ref: 'AP-61' });
  osm.way(3, [10, 11, 12, 13, 10]);
  osm.way(4, [20, 21, 22]);
  osm.way(5, [20, 23, 22]);
  osm.flush();
  osm.relation(1, [3], { type: 'multipolygon', building: 'yes', ...door('7') });
  osm.relation(2, [4, 5], { boundary: 'administrative', admin_level: '8', name: 'Valdeprueba' });
  osm.close();
  return path;
}

function run(sources: string[], options: Partial<MapImport> = {}) {
  const dataDir = options.dataDir ?? temporaryFolder();
  return importMap({
    sources,
    dataDir,
    roadsFolder: join(dataDir, 'roads'),
    // No test may fall back on the real server.
    mirror: 'http://127.0.0.1:0',
    report: () => undefined,
    save: (map) => saveMap(server.context.db, map),
    ...options,
  });
}

/** Serves files as Geofabrik does: `-latest` redirects to a dated name, which takes ranges. */
async function startMirror(files: Record<string, Buffer>) {
  const mirror = { url: '', ranges: [] as (string | undefined)[], cutsAfter: Infinity, isCorrupt: false };
  const http = createServer((request, response) => {
    const path = request.url!.slice(1);
    const content = files[path.replace(/-(latest|270105)\.osm\.pbf(\.md5)?$/, '')];
    if (!content) return void response.writeHead(404).end();
    if (path.endsWith('.md5'))
      return void response.end(`${createHash('md5').update(content).digest('hex')}  x\n`);
    if (path.includes('latest'))
      return void response.writeHead(302, { location: `/${path.replace('latest', '270105')}` }).end();
    mirror.ranges.push(request.headers.range);
    const from = Number(/\d+/.exec(request.headers.range ?? '0')![0]);
    if (from >= content.length) return void response.writeHead(416).end();
    const body = mirror.isCorrupt ? Buffer.alloc(content.length - from) : content.subarray(from);
    response.writeHead(from ? 206 : 200, { 'content-length': body.length });
    if (body.length <= mirror.cutsAfter) response.end(body);
    else response.write(body.subarray(0, mirror.cutsAfter), () => response.socket?.end());
    // Only once: fetch drops what it had buffered at a cut, which here may be all that it was sent.
    mirror.cutsAfter = Infinity;
  });
  mirror.url = `http://127.0.0.1:${await listenOnLoopback(http)}`;
  onTestFinished(() => void http.close().closeAllConnections());
  return mirror;
}

test('a running server finds everything in an extract, and credits OpenStreetMap', async () => {
  expect(await extracts()).toEqual([]);
  expect(await run([writeExtract('segovia-latest.osm.pbf', 'Calle del Zarzal')])).toContain(
    'segovia: 1 streets, 3 doors, 1 villages, 1 postcodes, 1 places, 2 kilometre posts, 1 exits',
  );
  for (const [query, label, precision] of [
    ['zarzal 42', 'Calle del Zarzal 42, 40199 Valdeprueba', 'door'],
    ['zarzal 7 valdeprueba', 'Calle del Zarzal 7, 40199 Valdeprueba', 'door'],
    ['villaejemplo del rio', 'Villaejemplo del Río, Valdeprueba', 'town'],
    ['taller zubizarreta', 'Taller Zubizarreta, Valdeprueba', 'place'],
    ['40199', '40199 Valdeprueba', 'town'],
    ['AP-61 km 80,5', 'AP-61 km 80.5', 'kilometre'],
    ['AP-61 salida 3', 'AP-61 salida 3', 'kilometre'],
    [
      '40.9645, -4.2001',
      'AP-61 km 80.5 (40.96450, -4.20010), Villaejemplo del Río, Valdeprueba',
      'coordinates',
    ],
  ])
    expect(await first(query!)).toMatchObject({ label, precision, guess: false });
  expect(await extracts()).toEqual(['segovia']);
  expect(await operator.call(geocodeApi.credits)).toEqual(['© OpenStreetMap contributors, ODbL']);
});

test('a new edition replaces the old one, another extract adds to it, and address files are left alone', async () => {
  const doors = join(temporaryFolder(), 'doors.csv');
  writeFileSync(doors, 'lat,lon,number,street,city\n40.9501,-4.1995,9,Calle del Zarzal,Valdeprueba');
  await run([writeExtract('segovia-latest.osm.pbf', 'Calle del Zarzal')]);
  await importAddresses(server.context.db, [doors], () => undefined);
  await run([writeExtract('segovia-270106.osm.pbf', 'Calle del Quejigal')]);
  await run([writeExtract('north.osm.pbf', 'Calle del Sabinar', 41.5)]);
  expect((await first('zarzal 42'))?.precision).toBe('street');
  for (const query of ['zarzal 9', 'quejigal 42', 'sabinar 42'])
    expect((await first(query))?.precision).toBe('door');

  await run([writeExtract('north.osm.pbf', 'Calle del Sabinar', 41.5)], { replace: true });
  expect([await extracts(), await first('quejigal 42')]).toEqual([['north'], undefined]);
  const stored = await server.context.db.sql.selectFrom('addresses').select('id').execute();
  expect(stored.filter(({ id }) => id.includes('quejigal'))).toEqual([]);
});

test('a failed import says why, and leaves the addresses and the road graph as they were', async () => {
  const dataDir = temporaryFolder();
  await run([writeExtract('north.osm.pbf', 'Calle del Sabinar', 41.5)], { dataDir });
  const graph = await currentGraph(join(dataDir, 'roads'));
  const good = writeExtract('north.osm.pbf', 'Calle del Enebral', 41.5);
  const bytes = readFileSync(good);
  const bad = join(temporaryFolder(), 'bad.osm.pbf');
  for (const [content, cause] of [
    [bytes.subarray(0, -20), 'damaged or cut short'],
    [Buffer.concat([bytes.subarray(0, 100), Buffer.alloc(500, 1)]), 'damaged or cut short'],
    [Buffer.from('<osm/>'), 'not an OpenStreetMap extract'],
    [Buffer.alloc(0), 'not an OpenStreetMap extract'],
  ] as const) {
    writeFileSync(bad, content);
    await expect(run([good, bad], { dataDir })).rejects.toThrow(cause);
  }
  await expect(run([good, 'narnia'], { dataDir })).rejects.toThrow('neither a file nor a region');
  await expect(run([good], { dataDir, save: () => Promise.reject(new Error('No room')) })).rejects.toThrow(
    'No room',
  );
  expect([(await first('sabinar 42'))?.precision, await first('enebral 42')]).toEqual(['door', undefined]);
  expect(await currentGraph(join(dataDir, 'roads'))).toBe(graph);
});

test('Spain is downloaded with the Canaries, and takes the place of a region', async () => {
  const content = (street: string, lat: number) => readFileSync(writeExtract('x.osm.pbf', street, lat));
  const { url: mirror } = await startMirror({
    'europe/spain/castilla-y-leon': content('Calle del Pinar', 41),
    'europe/spain': content('Calle del Hayedo', 41),
    'africa/canary-islands': content('Calle del Drago', 40),
  });
  await run(['Castilla y León'], { mirror, replace: true });
  expect(await extracts()).toEqual(['castilla-y-leon']);
  await run(['spain'], { mirror });
  expect(await extracts()).toEqual(['spain', 'canary-islands']);
  expect((await first('drago 7'))?.precision).toBe('door');
});

describe('a download', () => {
  const content = Buffer.from(Array.from({ length: 3000 }, (_, at) => at % 251));
  const fetchFrom = ({ url }: { url: string }, folder: string, name = 'spain') =>
    download(`${url}/${name}-latest.osm.pbf`, folder, () => undefined);

  test('carries on where it broke off, and is not repeated once whole', async () => {
    const mirror = Object.assign(await startMirror({ spain: content }), { cutsAfter: 2000 });
    const folder = temporaryFolder();
    const path = await fetchFrom(mirror, folder);
    expect(readFileSync(path)).toEqual(content);
    writeFileSync(path, content.subarray(0, 2500));
    await fetchFrom(mirror, folder);
    expect(readFileSync(await fetchFrom(mirror, folder))).toEqual(content);
    expect(mirror.ranges.slice(-2)).toEqual(['bytes=2500-', 'bytes=3000-']);
  });

  test('is thrown away if it fails its checksum, and a missing one says so', async () => {
    const mirror = Object.assign(await startMirror({ spain: content }), { isCorrupt: true });
    const folder = temporaryFolder();
    await expect(fetchFrom(mirror, folder)).rejects.toThrow('does not match its checksum');
    mirror.isCorrupt = false;
    expect(readFileSync(await fetchFrom(mirror, folder))).toEqual(content);
    await expect(fetchFrom(mirror, folder, 'atlantis')).rejects.toThrow('answered 404');
  });
});

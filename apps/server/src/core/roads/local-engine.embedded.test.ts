import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import pino from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createRoads, PATIENCE_MS } from '.';
import { realDataFile } from '../../../test/real-data';
import { temporaryFolder } from '../../../test/temporary-folder';
import { readConfig } from '../../config';
import { createBackground } from '../../runtime/background';
import { buildRoadGraph, currentGraph } from './graph';

const national = realDataFile('osm/spain-main-roads.osm.pbf');
const city = realDataFile('osm/las-palmas.osm.pbf');

const TO_SORIA = [
  { lat: 40.4168, lng: -3.7038 },
  { lat: 41.7636, lng: -2.4649 },
];
const ZARAGOZA = { lat: 41.6488, lng: -0.8891 };
const IN_LAS_PALMAS = [
  { lat: 28.12, lng: -15.43 },
  { lat: 28.1, lng: -15.42 },
];

test.skipIf(!national || !city)(
  'the engine takes up each import, outlives a failed one, and its own death',
  async () => {
    const folder = temporaryFolder();
    const log = pino({ level: 'silent' });
    const background = createBackground(log);
    onTestFinished(() => background.close());
    const roads = await createRoads({ config: readConfig({ ROADS_DIR: folder }), background, log });
    const sourceOf = async (places) => (await roads.route(places, PATIENCE_MS.screen)).source;
    expect(await sourceOf(TO_SORIA)).toBe('estimate');

    expect(await buildRoadGraph(folder, [national])).toBe(true);
    await expect.poll(() => sourceOf(TO_SORIA)).toBe('roads');
    const route = await roads.route(TO_SORIA, PATIENCE_MS.screen);
    expect(route.distanceKm).toBeCloseTo(231, -1);
    expect(route.line.length).toBeGreaterThan(10);
    expect(await sourceOf(IN_LAS_PALMAS)).toBe('estimate');

    const throughStop = [TO_SORIA[0], ZARAGOZA, TO_SORIA[1]];
    await expect.poll(() => sourceOf(throughStop)).toBe('roads');
    expect((await roads.route(throughStop, PATIENCE_MS.screen)).distanceKm).toBeCloseTo(470, -2);

    await buildRoadGraph(folder, [city]);
    await expect.poll(() => sourceOf(IN_LAS_PALMAS)).toBe('roads');
    const graph = await currentGraph(folder);
    const broken = join(folder, 'broken.osm.pbf');
    writeFileSync(broken, 'not a map');
    await expect(buildRoadGraph(folder, [broken])).rejects.toThrow('The road graph could not be built');
    expect(await currentGraph(folder)).toBe(graph);

    const children = execFileSync('ps', ['-ww', '-A', '-o', 'pid=,ppid=,args='], {
      encoding: 'utf8',
      maxBuffer: 1e8,
    });
    const [pid, parent] = children
      .split('\n')
      .find((line) => line.includes(graph))
      .trim()
      .split(/\s+/)
      .map(Number);
    expect(parent).toBe(process.pid);
    process.kill(pid, 'SIGKILL');
    await expect.poll(() => sourceOf(TO_SORIA.toReversed())).toBe('roads');

    // One origin in the sea must not cost the others their routes.
    const approaches = () =>
      roads.approaches([IN_LAS_PALMAS[0], { lat: 28.1, lng: -14.9 }], IN_LAS_PALMAS[1], PATIENCE_MS.screen);
    await expect
      .poll(async () => (await approaches()).map(({ source }) => source))
      .toEqual(['roads', 'estimate']);
  },
);

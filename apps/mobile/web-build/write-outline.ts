import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { outlineData } from '../src/platform/map/web/outline-data';

/** Four decimals of a degree are about ten metres, which is finer than the data. */
const shorten = (_key: string, value: unknown) =>
  typeof value === 'number' ? Math.round(value * 1e4) / 1e4 : value;

/** One GeoJSON file for each source of the outline's style. */
export function writeOutline(folder: string) {
  mkdirSync(folder, { recursive: true });
  for (const [id, data] of Object.entries(outlineData)) {
    writeFileSync(join(folder, `${id}.json`), JSON.stringify(data, shorten));
  }
}

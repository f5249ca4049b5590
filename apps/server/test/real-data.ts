import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const projectRoot = fileURLToPath(new URL('../../..', import.meta.url));

/**
 * The path of a file of real open data, which lives outside the project in `REAL_DATA_DIR`.
 * When it is missing, says so and gives undefined so that the caller can skip, unless `REAL_DATA_REQUIRED` is set.
 */
export function realDataFile(name: string): string | undefined {
  const path = resolve(projectRoot, process.env.REAL_DATA_DIR ?? '../shared/data', name);
  if (existsSync(path)) return path;
  if (process.env.REAL_DATA_REQUIRED === 'true') throw new Error(`The real data file ${path} is missing.`);
  console.warn(`Left out what needs ${name}: set REAL_DATA_DIR to the folder that holds it.`);
  return undefined;
}

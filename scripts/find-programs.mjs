import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const pathFolders = (process.env.PATH ?? '').split(delimiter);

/** The folder of PostgreSQL's server programs. Debian keeps them off the PATH. */
export function findPostgres() {
  const debian = '/usr/lib/postgresql';
  const debianFolders = (existsSync(debian) ? readdirSync(debian) : [])
    .filter((version) => Number(version) >= 15)
    .reverse()
    .map((version) => join(debian, version, 'bin'));
  return [...pathFolders, ...debianFolders].find((folder) => existsSync(join(folder, 'initdb')));
}

export function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  return [
    ...names.flatMap((name) => pathFolders.map((folder) => join(folder, name))),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ].find(existsSync);
}

/** Chromium without its own windows and toolbars, which cost more CPU than a test's page. */
export const findHeadlessShell = () =>
  pathFolders.map((folder) => join(folder, 'chromium-headless-shell')).find(existsSync);

import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { verifyBackup } from '../backup/format';
import { restore } from '../backup/restore';
import type { Config } from '../config';
import { type Driver, withConnection } from '../db/driver';
import { databaseFolder } from '../db/embedded';
import { FolderInUse } from '../db/embedded/folder-lock';
import { refuseNewer } from '../db/migrate';
import { migrations } from '../db/migrations';
import { openDriver, openMigratedDriver } from '../db/open';
import { OperatorError } from '../operator-error';
import { runChore, type Chore } from './chores';
import { askRunningServer } from './control-socket';

async function using(opening: Promise<Driver>, work: (driver: Driver) => Promise<string>) {
  const driver = await opening;
  return work(driver).finally(() => driver.close());
}

async function doChore(config: Config, open: (config: Config) => Promise<Driver>, chore: Chore) {
  try {
    return await using(open(config), (driver) => runChore(driver, chore, console.error));
  } catch (error) {
    if (error instanceof FolderInUse) return askRunningServer(config.dataDir, chore, console.error);
    throw error;
  }
}

export function importAddressesCommand(config: Config, files: string[], credit?: string): Promise<string> {
  return doChore(config, openMigratedDriver, {
    name: 'import-addresses',
    files: files.map((file) => resolve(file)),
    credit,
  });
}

export async function importMapCommand(
  config: Config,
  sources: string[],
  options: { replace?: boolean; mirror?: string },
): Promise<string> {
  const { importMap } = await import('../features/geocode/map');
  // A database that cannot be reached should say so now, not after an hour's work.
  if (config.databaseUrl) await (await openMigratedDriver(config)).close();
  return importMap({
    ...options,
    sources,
    dataDir: config.dataDir,
    roadsFolder: config.roadsFolder,
    report: console.error,
    save: (map) => doChore(config, openMigratedDriver, { name: 'save-map', ...map }),
  });
}

/** It does not migrate, so that a backup taken before an upgrade is of the data as it was. */
export function backupCommand(config: Config, file: string): Promise<string> {
  if (!config.databaseUrl && !existsSync(databaseFolder(config.dataDir))) {
    throw new OperatorError(
      `There is no database in ${config.dataDir}; set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  return doChore(config, openDriver, { name: 'backup', file: resolve(file) });
}

export async function restoreCommand(config: Config, file: string): Promise<string> {
  const header = await verifyBackup(file);
  refuseNewer('The backup', header.migrations, migrations);
  return using(openDriver(config), async (driver) => {
    const rows = await restore(driver, file, header, migrations);
    // Otherwise the server's first vacuum would read every table whole, while everyone waits.
    if (driver.kind === 'embedded') await withConnection(driver, (connection) => connection.query('vacuum'));
    return `Restored ${rows.toLocaleString('en')} rows from the backup of ${header.createdAt}.`;
  });
}

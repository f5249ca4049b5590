import { constants, readFileSync } from 'node:fs';
import { copyFile, mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hasErrorCode, OperatorError } from '../../operator-error';
import { type Driver, withConnection } from '../driver';

const CONTROL_FILE = join('global', 'pg_control');
const LOG_FOLDER = 'pg_wal';
const LOG_SEGMENT = /^[\dA-F]{24}$/;

/** A file that the database deletes meanwhile is not needed. */
function ignoreMissing(error: unknown): undefined {
  if (!hasErrorCode(error, 'ENOENT')) throw error;
}

/** Every file and folder but the log's segments, parents first. */
async function dataOf(folder: string) {
  const names = (await readdir(folder, { recursive: true })).sort();
  const entries = [];
  for (const name of names) {
    const status = await stat(join(folder, name)).catch(ignoreMissing);
    if (status && (status.isDirectory() || !name.startsWith(LOG_FOLDER)))
      entries.push({ name, isFolder: status.isDirectory(), bytes: status.size });
  }
  return entries;
}

export const bytesToCopy = async (folder: string): Promise<number> =>
  (await dataOf(folder)).reduce((sum, { bytes }) => sum + bytes, 0);

/**
 * Copies the folder of a running database without taking its connection, as PostgreSQL's own base backups do:
 * first the data, torn as it may be, then the log since the last checkpoint. Starting on the copy replays
 * that log, which gives the database as it was at one moment. No checkpoint may happen meanwhile.
 */
export async function copyLiveFolder(driver: Driver, folder: string, target: string): Promise<void> {
  const copy = (name: string) => copyFile(join(folder, name), join(target, name), constants.COPYFILE_FICLONE);
  // Read on the database's own thread, so never half-written.
  const readControl = () => readFileSync(join(folder, CONTROL_FILE));
  const control = readControl();

  await mkdir(target, { recursive: true, mode: 0o700 });
  for (const { name, isFolder } of await dataOf(folder))
    await (isFolder ? mkdir(join(target, name)) : copy(name).catch(ignoreMissing));

  const { rows } = await withConnection(driver, (connection) =>
    connection.query<{ first: string; last: string }>(
      'select redo_wal_file as first, pg_walfile_name(pg_current_wal_lsn()) as last from pg_control_checkpoint()',
    ),
  );
  const isNeeded = (segment: string) => rows.some(({ first, last }) => first <= segment && segment <= last);
  for (const segment of (await readdir(join(folder, LOG_FOLDER))).sort())
    if (LOG_SEGMENT.test(segment) && isNeeded(segment)) await copy(join(LOG_FOLDER, segment));

  if (!control.equals(readControl()))
    throw new OperatorError('The database changed too much while it was being copied; try again.');
  await writeFile(join(target, CONTROL_FILE), control);
}

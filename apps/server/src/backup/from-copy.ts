import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { promisify } from 'node:util';
import { freeBytes, MB } from '../db/disk';
import { OperatorError, plainSystemError } from '../operator-error';
import { DRAFT_SUFFIX } from './format';

/** A backup is smaller than this share of the database's files. */
const BACKUP_SHARE = 0.25;
/** For the log that the copy needs, and for the server to go on writing. */
const SPARE_BYTES = 96 * MB;

interface LiveDatabase {
  bytes: number;
  /** Makes this a data folder with the same contents. */
  copyTo: (dataDir: string) => Promise<void>;
}

async function requireRoom(file: string, databaseBytes: number) {
  const needed = databaseBytes * (1 + BACKUP_SHARE) + SPARE_BYTES;
  const free = await freeBytes(dirname(file));
  if (free >= needed) return;
  throw new OperatorError(
    `Cannot write ${file}: making it takes ${Math.ceil(needed / MB)} MB of disk space, and ${Math.floor(free / MB)} MB are free.`,
  );
}

/** This same program again, so it runs wherever the server does. */
async function runBackupCommand(dataDir: string, file: string, signal: AbortSignal): Promise<string> {
  const command = [...process.execArgv, ...process.argv.slice(1, 2), 'backup', file];
  const running = promisify(execFile)(process.execPath, command, { env: { DATA_DIR: dataDir }, signal });
  const { stdout } = await running.catch((cause: unknown) => {
    const { stderr } = cause as { stderr?: string };
    throw new OperatorError(stderr ? stderr.trim() : 'The backup was stopped before it had finished.', {
      cause,
    });
  });
  return stdout.trim();
}

/**
 * Backs up the embedded database of a running server. Its one connection cannot be spared for that long,
 * so another process reads a copy of its files, which lies beside `file` meanwhile. Gives the outcome in words.
 */
export async function backUpFromCopy(
  database: LiveDatabase,
  file: string,
  signal: AbortSignal,
): Promise<string> {
  const copy = `${file}.${randomUUID()}${DRAFT_SUFFIX}`;
  try {
    await requireRoom(file, database.bytes);
    await database.copyTo(copy);
    return await runBackupCommand(copy, file, signal);
  } catch (error) {
    throw plainSystemError(error, `Cannot write ${file}`);
  } finally {
    await rm(copy, { recursive: true, force: true, maxRetries: 3 }).catch(() => undefined);
  }
}

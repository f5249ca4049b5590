import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { DRAFT_SUFFIX } from './format';

const KEPT_BACKUPS = 7;
const DAILY_BACKUP = /^daily-\d{4}-\d\d-\d\d\.backup$/;
const FIRST_CHECK_MS = 30_000;
const CHECK_INTERVAL_MS = 15 * 60_000;

type BackUp = (file: string) => Promise<unknown>;

/** Makes today's backup if it is missing. Old ones go only after a new one is safe; other files are left alone. */
export async function backUpForToday(backUp: BackUp, folder: string, now: Date): Promise<string | undefined> {
  const file = join(folder, `daily-${now.toISOString().slice(0, 10)}.backup`);
  if (existsSync(file)) return undefined;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const interrupted = (await readdir(folder)).filter(
    (name) => name.startsWith('daily-') && name.endsWith(DRAFT_SUFFIX),
  );
  for (const name of interrupted) await rm(join(folder, name), { recursive: true, force: true });

  await backUp(file);
  const backups = (await readdir(folder)).filter((name) => DAILY_BACKUP.test(name)).sort();
  for (const name of backups.slice(0, -KEPT_BACKUPS)) await rm(join(folder, name));
  return file;
}

/** Returns the function that stops the schedule and waits for a backup under way. */
export function scheduleDailyBackups(backUp: BackUp, dataDir: string, logger: Logger): () => Promise<void> {
  let running = Promise.resolve();
  async function attempt() {
    try {
      const file = await backUpForToday(backUp, join(dataDir, 'backups'), new Date());
      if (file) logger.info({ file }, 'daily backup written');
    } catch (error) {
      logger.error({ err: error }, 'daily backup failed');
    }
  }
  const check = () => {
    running = running.then(attempt);
  };
  const timers = [setTimeout(check, FIRST_CHECK_MS), setInterval(check, CHECK_INTERVAL_MS)];
  return () => {
    timers.forEach(clearTimeout);
    return running;
  };
}

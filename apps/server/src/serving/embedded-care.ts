import type { Logger } from 'pino';
import { scheduleDailyBackups } from '../backup/daily';
import { backUpFromCopy } from '../backup/from-copy';
import { runChore } from '../cli/chores';
import { openControlSocket } from '../cli/control-socket';
import type { Context } from '../context';
import { databaseFolder } from '../db/embedded';
import { bytesToCopy, copyLiveFolder } from '../db/embedded/live-copy';
import { isUpkeepDue, runUpkeep, UPKEEP_CHECK_MS } from '../db/embedded/upkeep';

/** What PostgreSQL's own processes and its operator would do. Returns the function that stops it. */
export async function careForEmbedded(
  { config: { dataDir }, db: { driver }, background }: Context,
  logger: Logger,
) {
  const folder = databaseFolder(dataDir);
  const stopping = new AbortController();

  // Upkeep ends in a checkpoint, which would spoil a copy under way.
  let previous: Promise<unknown> = Promise.resolve();
  function oneAtATime(work: () => Promise<void>) {
    const done = previous.then(work);
    previous = done.catch(() => undefined);
    return done;
  }
  background.every(UPKEEP_CHECK_MS, 'database upkeep', async () => {
    if (await isUpkeepDue(driver)) await oneAtATime(() => runUpkeep(driver));
  });

  const copyTo = (target: string) => oneAtATime(() => copyLiveFolder(driver, folder, databaseFolder(target)));
  const backUp = async (file: string) =>
    backUpFromCopy({ bytes: await bytesToCopy(folder), copyTo }, file, stopping.signal);

  const stoppers = [scheduleDailyBackups(backUp, dataDir, logger)];
  // Windows has no socket files, and its named pipes are open to every user.
  if (process.platform !== 'win32') {
    stoppers.push(
      await openControlSocket(dataDir, (chore, report) =>
        chore.name === 'backup' ? backUp(chore.file) : runChore(driver, chore, report),
      ),
    );
  }
  return async () => {
    stopping.abort();
    await Promise.all(stoppers.map((stop) => stop()));
  };
}

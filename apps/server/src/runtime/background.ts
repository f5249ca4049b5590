import { HOUR, SECOND } from '@taxi/domain/common/time';
import type { FastifyBaseLogger } from 'fastify';
import { isUnavailable } from '../db/driver';

type Work = () => unknown;

const FIRST_CHORES_AFTER_MS = 5 * SECOND;

export type Background = ReturnType<typeof createBackground>;

/** Work that no request waits for. It never crashes the process, and shutdown waits for it. */
export function createBackground(log: FastifyBaseLogger) {
  const running = new Set<Promise<void>>();
  const timers: NodeJS.Timeout[] = [];
  const closers: Work[] = [];
  const chores = new Map<string, Work>();
  let isClosed = false;

  function run(name: string, work: Work): Promise<void> {
    if (isClosed) return Promise.resolve();
    const done = (async () => {
      try {
        await work();
      } catch (err) {
        log[isUnavailable(err) ? 'debug' : 'error']({ err, work: name }, 'background work failed');
      }
    })().finally(() => running.delete(done));
    running.add(done);
    return done;
  }

  /** Never overlaps itself. */
  function every(intervalMs: number, name: string, work: Work): void {
    let isBusy = false;
    const tick = () => {
      if (isBusy) return;
      isBusy = true;
      void run(name, work).then(() => (isBusy = false));
    };
    timers.push(setInterval(tick, intervalMs).unref());
  }

  async function runChores() {
    for (const [name, chore] of chores) await run(name, chore);
  }
  timers.push(setTimeout(() => void runChores(), FIRST_CHORES_AFTER_MS).unref());
  every(HOUR, 'chores', runChores);

  return {
    start: (name: string, work: Work): void => void run(name, work),
    every,
    /** Housekeeping that runs soon after a start and then hourly, on every instance. */
    addChore: (name: string, chore: Work): void => void chores.set(name, chore),
    chores,
    runChores,
    /** Runs at shutdown, once the work under way has ended; the last added runs first. */
    onClose: (closer: Work): void => void closers.unshift(closer),
    async close() {
      isClosed = true;
      timers.forEach(clearInterval);
      await Promise.all(running);
      for (const closer of closers) await closer();
    },
  };
}

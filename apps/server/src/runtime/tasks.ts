import { addMs, HOUR, type Instant, SECOND } from '@taxi/domain/common/time';
import type { FastifyBaseLogger } from 'fastify';
import { createSharedWrite } from '../db/shared-statement';
import { bulkWrite } from '../db/bulk-write';
import type { Database, Transaction } from '../db/database';
import type { Tables } from '../db/tables';
import type { Background } from './background';
import type { Clock } from './clock';
import { newId } from './secrets';

export type TaskRow = Tables['tasks'];

export interface TaskRun {
  id: string;
  /** 1 the first time. */
  attempt: number;
  createdAt: Instant;
}

/** Runs at least once, and must end within 30 seconds. It is tried again if it throws or asks to be. */
export type TaskHandler<Payload> = (
  payload: Payload,
  run: TaskRun,
) => Promise<{ retryAfterMs: number } | undefined>;

export interface TaskOptions {
  runAt?: Instant;
  /** Tasks of one lane share a few slots, so a receiver that hangs delays only its own. The kind by default. */
  lane?: string;
}

const POLL_MS = 500;
/** A task that an instance took and never finished comes due again after this. */
const LEASE_MS = 40 * SECOND;
const CLAIM_SIZE = 32;
const MAX_PER_LANE = 32;
const MAX_RUNNING = 1000;
const MAX_ATTEMPTS_AFTER_ERRORS = 40;
/** The time of a task that has failed for good. It is kept, so that it can be counted and run again. */
export const NEVER = 'infinity';

const CLAIM = `update tasks set run_at = $2, attempt = attempt + 1
  where id = any(array(
    select id from tasks where run_at <= $1 and lane <> all($3) order by run_at limit ${CLAIM_SIZE} for update skip locked
  ))
  returning id, kind, lane, payload, attempt, created_at as "createdAt"`;

export type Tasks = ReturnType<typeof createTasks>;

/** Durable work and timers. A task is a row, so it commits in the very statement that causes it. */
export function createTasks(db: Database, clock: Clock, background: Background, log: FastifyBaseLogger) {
  const handlers = new Map<string, TaskHandler<never>>();
  const running = new Map<Promise<void>, string>();
  const remove = createSharedWrite(db, (executor, ids: string[]) =>
    executor.prepared('delete from tasks where id = any($1::uuid[])', [ids]),
  );
  let claiming: Promise<void> | undefined;
  let mayHaveMore = false;
  let isStarted = false;

  async function nextRunOf(task: TaskRow): Promise<Instant | undefined> {
    try {
      const handler = handlers.get(task.kind);
      if (!handler) throw new Error('This version has no handler for the task.');
      const outcome = await handler(task.payload as never, task);
      return outcome && addMs(clock.now(), outcome.retryAfterMs);
    } catch (err) {
      const { id, kind, attempt } = task;
      const isLast = attempt >= MAX_ATTEMPTS_AFTER_ERRORS;
      log.error({ err, id, kind, attempt }, isLast ? 'a task failed for good' : 'a task failed');
      return isLast ? NEVER : addMs(clock.now(), Math.min(HOUR, 2 ** attempt * SECOND));
    }
  }

  async function perform(task: TaskRow) {
    const runAt = await nextRunOf(task);
    if (runAt) await db.sql.updateTable('tasks').set({ runAt }).where('id', '=', task.id).execute();
    else await remove(task.id);
  }

  function fullLanes(): string[] {
    const counts = new Map<string, number>();
    for (const lane of running.values()) counts.set(lane, (counts.get(lane) ?? 0) + 1);
    return [...counts].filter(([, count]) => count >= MAX_PER_LANE).map(([lane]) => lane);
  }

  async function claimDue() {
    while (mayHaveMore && isStarted && running.size < MAX_RUNNING) {
      mayHaveMore = false;
      const now = clock.now();
      const tasks = await db.prepared<TaskRow>(CLAIM, [now, addMs(now, LEASE_MS), fullLanes()]);
      mayHaveMore ||= tasks.length === CLAIM_SIZE;
      for (const task of tasks) {
        const done: Promise<void> = perform(task)
          // The lease brings the task back.
          .catch((err: unknown) => log.debug({ err }, 'could not record the outcome of a task'))
          .finally(() => running.delete(done));
        running.set(done, task.lane);
      }
      // A full claim suggests a backlog, which should drain as fast as slots come free.
      if (mayHaveMore) void Promise.race(running.keys()).then(wake);
    }
  }

  function claim(): Promise<void> {
    mayHaveMore = true;
    return (claiming ??= claimDue().finally(() => (claiming = undefined)));
  }
  const wake = () => background.start('tasks', claim);

  /** Call it once rows made by a defined task have been committed. */
  function wakeFor(rows: TaskRow[]) {
    if (rows.some(({ runAt, createdAt }) => runAt <= createdAt)) wake();
  }

  background.onClose(() => Promise.all(running.keys()));

  return {
    /** Registers a kind of task, and returns the maker of its rows. Payloads hold ids, never people's details. */
    define<Payload extends object>(kind: string, handler: TaskHandler<Payload>) {
      handlers.set(kind, handler);
      return (payload: Payload, { runAt, lane = kind }: TaskOptions = {}): TaskRow => {
        const createdAt = clock.now();
        return { id: newId(), kind, lane, payload, attempt: 0, runAt: runAt ?? createdAt, createdAt };
      };
    },

    /** For work that no change of a job causes; a job's effects return their rows instead. */
    async enqueue(tx: Transaction, ...rows: TaskRow[]): Promise<void> {
      await bulkWrite(tx, [{ tasks: rows }]);
      tx.afterCommit(() => wakeFor(rows));
    },
    wakeFor,

    /** Call it once every kind is defined. */
    start() {
      isStarted = true;
      background.every(POLL_MS, 'tasks', claim);
    },
    stop() {
      isStarted = false;
    },

    /** Resolves when nothing is due or running. */
    async settle(): Promise<void> {
      await claim();
      while (running.size > 0) {
        await Promise.all(running.keys());
        await claim();
      }
    },
  };
}

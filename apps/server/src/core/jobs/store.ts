import { found, Refusal } from '@taxi/domain/common/refusals';
import type { JobChange, JobPatch } from '@taxi/domain/jobs/changes/change';
import { isWhole } from '@taxi/domain/jobs/fields';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { keptErased } from '@taxi/domain/privacy/erase-client';
import { LRUCache } from 'lru-cache';
import { createSharedRead, createSharedWrite } from '../../db/shared-statement';
import { isStale, type Rows } from '../../db/bulk-write';
import type { Database, Executor, Transaction } from '../../db/database';
import type { Bus } from '../../runtime/bus';
import type { Tasks } from '../../runtime/tasks';
import { loadJobs } from './queries';
import { type JobWrite, writeJobs } from './rows';

declare module '../../runtime/bus' {
  interface BusMessages {
    job: JobRecord;
    /** The job's timeline grew while its version stayed. */
    timeline: JobRecord;
  }
}

export interface Consequences {
  /** Committed in the same statement as the change. */
  rows?: Rows;
  afterCommit?: () => void;
}

/** What else a change brings about. It runs for every change, so answer from memory when there is nothing to do. */
export type Effect = (
  change: JobChange,
  executor: Executor,
) => Consequences | undefined | Promise<Consequences | undefined>;

/** Fields that follow from a new or changed job, and are stored with it. Like an effect, it runs for every change. */
export type Amendment = (change: JobChange, executor: Executor) => Promise<JobPatch> | undefined;

/** Rows that the caller wants committed with the change, such as its idempotency receipt. */
export type RowsFor = (job: JobRecord) => Rows;

const CACHED_JOBS = 20_000;
const MAX_DECISIONS = 4;

export type JobStore = ReturnType<typeof createJobStore>;

/**
 * Every change of a job goes through here. Recent jobs are kept in memory; that is safe because a write
 * applies only to the version that it was decided on, and nothing is refused without asking the database.
 */
export function createJobStore({ db, bus, tasks }: { db: Database; bus: Bus; tasks: Tasks }) {
  const cache = new LRUCache<string, JobRecord>({ max: CACHED_JOBS });
  const amendments: Amendment[] = [];
  const effects: Effect[] = [];

  function remember(job: JobRecord): void {
    if (job.version > (cache.get(job.id)?.version ?? 0)) cache.set(job.id, job);
  }
  bus.on('job', (job) => (isWhole(job) ? remember(job) : cache.delete(job.id)));
  bus.on('gap', () => cache.clear());

  const loadBatch = createSharedRead(async (idLists: string[][]) => {
    const jobs = await loadJobs(db, idLists.flat());
    jobs.forEach(remember);
    return new Map(jobs.map((job) => [job.id, job]));
  });
  const load = async (id: string) => (await loadBatch([id])).get(id);
  const writeBatch = createSharedWrite(db, (executor, writes: JobWrite[]) => writeJobs(executor, writes));

  async function prepare(executor: Executor, decided: JobChange, rowsFor?: RowsFor) {
    let change = keptErased(decided);
    for (const amendment of amendments) {
      const amending = amendment(change, executor);
      if (!amending) continue;
      const fields = await amending;
      change = {
        ...change,
        after: { ...change.after, ...fields },
        patch: change.patch && { ...change.patch, ...fields },
      };
    }
    const rows: Rows[] = rowsFor ? [rowsFor(change.after)] : [];
    const followUps: (() => void)[] = [];
    for (const effect of effects) {
      const result = effect(change, executor);
      const consequences = result instanceof Promise ? await result : result;
      if (consequences?.rows) rows.push(consequences.rows);
      if (consequences?.afterCommit) followUps.push(consequences.afterCommit);
    }
    const committed = () => {
      if (change.after !== change.before) bus.publish('job', change.after);
      else if (change.events.length > 0) bus.publish('timeline', change.after);
      for (const followUp of followUps) followUp();
      for (const rowSet of rows) if (rowSet.tasks) tasks.wakeFor(rowSet.tasks);
    };
    return { change, rows, committed };
  }

  /** Stores one change, sharing a statement and a commit with whatever else is being stored. */
  async function commit(change: JobChange, rowsFor?: RowsFor): Promise<JobRecord> {
    const write = await prepare(db, change, rowsFor);
    await writeBatch(write);
    write.committed();
    return write.change.after;
  }

  function decideFromMemory(id: string, decide: (job: JobRecord) => JobChange): JobChange | undefined {
    const job = cache.get(id);
    try {
      const change = job && decide(job);
      // Without a patch there is no version check to catch a stale job.
      return change?.patch ? change : undefined;
    } catch (error) {
      if (error instanceof Refusal) return undefined;
      throw error;
    }
  }

  return {
    addAmendment: (amendment: Amendment): void => void amendments.push(amendment),
    addEffect: (effect: Effect): void => void effects.push(effect),
    commit,

    /** From the database, never from memory. */
    load,

    /** The jobs, in the order given, each at that version or a later one. */
    async atLeast(wanted: { id: string; version: number }[]): Promise<JobRecord[]> {
      const known = wanted.map(({ id, version }) => {
        const job = cache.get(id);
        return job && job.version >= version ? job : id;
      });
      const missing = known.filter((job) => typeof job === 'string');
      const loaded = missing.length > 0 ? await loadBatch(missing) : undefined;
      return known.map((job) => (typeof job === 'string' ? found(loaded?.get(job)) : job));
    },

    /** For a decision that needs nothing but the job. `decide` may run more than once. */
    async change(id: string, decide: (job: JobRecord) => JobChange, rowsFor?: RowsFor): Promise<JobRecord> {
      let change = decideFromMemory(id, decide);
      for (let decisions = 1; ; decisions++) {
        try {
          return await commit(change ?? decide(found(await load(id))), rowsFor);
        } catch (error) {
          if (!isStale(error)) throw error;
          if (decisions === MAX_DECISIONS) throw new Refusal('version_conflict');
          change = undefined;
        }
      }
    },

    /** For decisions that depend on other rows. `rowsFor` is given the last job, which is also returned. */
    async commitIn(tx: Transaction, changes: JobChange[], rowsFor?: RowsFor): Promise<JobRecord> {
      const last = found(changes.at(-1));
      const writes = [];
      for (const change of changes)
        writes.push(await prepare(tx, change, change === last ? rowsFor : undefined));
      await writeJobs(tx, writes).catch((error: unknown) => {
        throw isStale(error) ? new Refusal('version_conflict') : error;
      });
      for (const { committed } of writes) tx.afterCommit(committed);
      return found(writes.at(-1)).change.after;
    },
  };
}

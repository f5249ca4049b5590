import { setImmediate } from 'node:timers/promises';
import type { Instant } from '@taxi/domain/common/time';
import type { JobRecord } from '@taxi/domain/jobs/model';
import type { Context } from '../../context';
import { createSharedRead } from '../../db/shared-statement';
import { roomToSend, type Subscriber } from './subscribers';

/** A change can commit this long after the time that it carries. */
export const OVERLAP = `interval '15 seconds'`;
const JOBS_PER_TURN = 100;

// Instances' clocks differ, so this goes by `stored_at`, which the database sets. `since` may be a job's
// `updatedAt` from a clock that is ahead: then it counts from when that change was stored.
const STARTS = `select since - ${OVERLAP} as "receivedAt", least(since, (
    select min(stored_at) from (select stored_at from job_events where received_at >= since order by received_at limit 50) next
  )) - ${OVERLAP} as "storedAt"
  from unnest($1::timestamptz[]) with ordinality as asked (since, place) order by place`;

const CHANGES = `select id, version, "storedAt", "receivedAt",
    array[provider_org_id, assistance_org_id]::text[] as "orgIds", (former_driver_ids || driver_id)::text[] as "driverIds"
  from (
    select job_id, max(stored_at) as "storedAt", max(received_at) as "receivedAt" from job_events
    where stored_at > $1 or received_at > $2 group by job_id
  ) changed, lateral (select * from jobs where id = job_id offset 0) jobs
  where array[provider_org_id, assistance_org_id] && $3::uuid[]`;

interface Times {
  storedAt: Instant | null;
  receivedAt: Instant;
}
type Change = Times & Pick<JobRecord, 'id' | 'version'> & Record<'orgIds' | 'driverIds', (string | null)[]>;
type Start = Record<keyof Times, Instant>;

interface Return {
  subscriber: Subscriber;
  since: Instant;
}

const isAfter = (start: Start, change: Change) =>
  change.receivedAt > start.receivedAt || (change.storedAt ?? '') > start.storedAt;

const concerns = ({ actor }: Subscriber, change: Change) =>
  actor.role === 'driver' ? change.driverIds.includes(actor.id) : change.orgIds.includes(actor.orgId);

/**
 * Finds what changed while a subscriber was away. After a restart a whole fleet asks at once, so they share
 * their queries, and then take turns with each other and with everything else.
 */
export function createCatchUp({ db, jobs }: Pick<Context, 'db' | 'jobs'>) {
  const findChanges = createSharedRead(async (returns: Return[]) => {
    const starts = await db.prepared<Start>(STARTS, [returns.map(({ since }) => since)]);
    const earliest = (time: keyof Start) => starts.map((start) => start[time]).sort()[0];
    const orgIds = [...new Set(returns.map(({ subscriber }) => subscriber.actor.orgId))];
    const changes = await db.prepared<Change>(CHANGES, [
      earliest('storedAt'),
      earliest('receivedAt'),
      orgIds,
    ]);
    return (asked: Return) => {
      const start = starts[returns.indexOf(asked)] as Start;
      return changes.filter((change) => concerns(asked.subscriber, change) && isAfter(start, change));
    };
  });

  let line: Promise<unknown> = Promise.resolve();
  function inTurn<T>(work: () => T | Promise<T>): Promise<T> {
    const done = line.then(() => setImmediate()).then(work);
    line = done.catch(() => undefined);
    return done;
  }

  return async function catchUp(subscriber: Subscriber, since: Instant, tell: (job: JobRecord) => void) {
    const { socket } = subscriber;
    const asked = { subscriber, since };
    const changesFor = await findChanges(asked);
    const untold = await inTurn(() => changesFor(asked));
    while (untold.length > 0 && socket.readyState === socket.OPEN) {
      await roomToSend(socket);
      await inTurn(async () => (await jobs.atLeast(untold.splice(0, JOBS_PER_TURN))).forEach(tell));
    }
  };
}

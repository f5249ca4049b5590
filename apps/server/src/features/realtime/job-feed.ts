import { type Instant, SECOND } from '@taxi/domain/common/time';
import { isWhole } from '@taxi/domain/jobs/fields';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { canSeeJob, type Side, sideOf } from '@taxi/domain/jobs/visibility';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { jobJson } from '../../core/jobs/json';
import { frameOf, roomToSend, send, type Subscriber, type Subscribers } from './subscribers';

const SWEEP_INTERVAL_MS = 5 * SECOND;
/** A change can commit this long after the time that it carries. */
const OVERLAP = `interval '15 seconds'`;
const LOAD_SIZE = 500;

// Instances' clocks differ, so these go by `stored_at`, which the database sets.
const CHANGED_LATELY = `select job_id as id, max(job_version) as version from job_events
  where stored_at > now() - $1 * interval '1 millisecond' - ${OVERLAP} group by job_id`;
// `since` may be a job's `updatedAt` from a clock that is ahead: then it counts from when that change was stored.
const STORED_SINCE = `least($1::timestamptz, (select min(stored_at) from (select stored_at from job_events where received_at >= $1 offset 0) later))`;
const CHANGED_SINCE_FOR = `select id, version from jobs
  where id in (
    select job_id from job_events where stored_at > ${STORED_SINCE} - ${OVERLAP} or received_at > $1::timestamptz - ${OVERLAP}
  ) and $2 in (provider_org_id, assistance_org_id)`;

const FRAME_START = Buffer.from('{"type":"job","job":');
const FRAME_END = Buffer.from('}');
const jobFrame = (side: Side, job: JobRecord) => Buffer.concat([FRAME_START, jobJson(side, job), FRAME_END]);

export const watchersOf = (subscribers: Subscribers, job: JobRecord): Subscriber[] =>
  [
    ...new Set([
      ...subscribers.officeOf(job.providerOrgId),
      ...subscribers.officeOf(job.assistanceOrgId),
      ...subscribers.of(job.driverId),
    ]),
  ].filter(({ actor }) => canSeeJob(actor, job));

/**
 * Sends each change of a job to whoever may see it. The bus brings nearly all of them; a sweep of recent
 * events finds those whose instance died before it could tell, or that came while this one was not listening.
 */
export function createJobFeed(
  { db, bus, jobs, background }: Context,
  subscribers: Subscribers,
  canSend: () => boolean,
) {
  const sentVersions = new LRUCache<string, number>({ max: 200_000 });
  let sweptUntil = performance.now();

  function sendRemoval({ socket, actor }: Subscriber, job: JobRecord) {
    if (!canSeeJob(actor, job)) send(socket, frameOf({ type: 'job_removed', jobId: job.id }));
  }

  function broadcast(job: JobRecord) {
    const sentVersion = sentVersions.get(job.id) ?? 0;
    if (!canSend() || sentVersion >= job.version) return;
    sentVersions.set(job.id, job.version);
    if (subscribers.all.size === 0) return;

    const frames: Partial<Record<Side, Buffer>> = {};
    for (const { socket, actor } of watchersOf(subscribers, job)) {
      send(socket, (frames[sideOf(actor)] ??= jobFrame(sideOf(actor), job)));
    }
    const isAssignment = job.status === 'assigned' && job.statusAt >= job.updatedAt;
    const mayHaveChangedDriver =
      isAssignment || !job.driverId || job.lateAcceptedAt || sentVersion < job.version - 1;
    for (const memberId of mayHaveChangedDriver ? job.formerDriverIds : []) {
      for (const subscriber of subscribers.of(memberId)) sendRemoval(subscriber, job);
    }
  }

  async function* loadInBatches(wanted: { id: string; version: number }[]) {
    for (let start = 0; start < wanted.length; start += LOAD_SIZE) {
      yield* await jobs.atLeast(wanted.slice(start, start + LOAD_SIZE));
    }
  }

  async function sweep() {
    if (!canSend()) return;
    const startedAt = performance.now();
    if (subscribers.all.size > 0) {
      const changed = await db.prepared<{ id: string; version: number }>(CHANGED_LATELY, [
        startedAt - sweptUntil,
      ]);
      const unsent = changed.filter(({ id, version }) => (sentVersions.get(id) ?? 0) < version);
      for await (const job of loadInBatches(unsent)) broadcast(job);
    }
    if (canSend()) sweptUntil = startedAt;
  }

  bus.on('job', (job) => {
    if (isWhole(job)) broadcast(job);
    else
      background.start("read an older instance's job", async () =>
        (await jobs.atLeast([job])).forEach(broadcast),
      );
  });
  background.every(SWEEP_INTERVAL_MS, 'sweep for missed changes', sweep);

  return {
    sweep,
    /** Sends one subscriber what changed while it was away. */
    async replay(subscriber: Subscriber, since: Instant): Promise<void> {
      const { socket, actor } = subscriber;
      const changed = await db.prepared<{ id: string; version: number }>(CHANGED_SINCE_FOR, [
        since,
        actor.orgId,
      ]);
      for await (const job of loadInBatches(changed)) {
        await roomToSend(socket);
        if (!subscribers.all.has(subscriber)) return;
        if (canSeeJob(actor, job)) send(socket, jobFrame(sideOf(actor), job));
        else if (job.formerDriverIds.includes(actor.id)) sendRemoval(subscriber, job);
      }
    },
  };
}

import { type Instant, SECOND } from '@taxi/domain/common/time';
import { isWhole } from '@taxi/domain/jobs/fields';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { canSeeJob, type Side, sideOf } from '@taxi/domain/jobs/visibility';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { jobJson } from '../../core/jobs/json';
import { inSlices } from '../../runtime/slices';
import { createCatchUp, OVERLAP } from './catch-up';
import { frameOf, send, type Subscriber, type Subscribers, TRY_AGAIN_LATER } from './subscribers';

const SWEEP_INTERVAL_MS = 5 * SECOND;
const LOAD_SIZE = 100;

// Instances' clocks differ, so these go by `stored_at`, which the database sets.
const CHANGED_LATELY = `select job_id as id, max(job_version) as version from job_events
  where stored_at > now() - $1 * interval '1 millisecond' - ${OVERLAP} group by job_id`;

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
  const catchUp = createCatchUp({ db, jobs });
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

  async function sweep() {
    if (!canSend()) return;
    const startedAt = performance.now();
    if (subscribers.all.size > 0) {
      const changed = await db.prepared<{ id: string; version: number }>(CHANGED_LATELY, [
        startedAt - sweptUntil,
      ]);
      const unsent = changed.filter(({ id, version }) => (sentVersions.get(id) ?? 0) < version);
      for await (const slice of inSlices(unsent, LOAD_SIZE)) (await jobs.atLeast(slice)).forEach(broadcast);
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
    replay: (subscriber: Subscriber, since: Instant): Promise<void> =>
      catchUp(subscriber, since, (job) => {
        const { socket, actor } = subscriber;
        if (!subscribers.all.has(subscriber)) return;
        // Its access is in doubt, so it must come back and ask again.
        if (!bus.isCurrent) subscribers.expel(subscriber, TRY_AGAIN_LATER);
        else if (canSeeJob(actor, job)) send(socket, jobFrame(sideOf(actor), job));
        else if (job.formerDriverIds.includes(actor.id)) sendRemoval(subscriber, job);
      }),
  };
}

import { locationApi } from '@taxi/domain/api/location';
import { addMs } from '@taxi/domain/common/time';
import { JobStatus } from '@taxi/domain/jobs/status';
import { canSeeDriverPosition } from '@taxi/domain/jobs/visibility';
import { IDLE_POSITIONS_KEPT_MS, RIDE_POSITIONS_KEPT_MS } from '@taxi/domain/location/positions';
import type { Context } from '../../context';
import { pageById } from '../../db/paging';
import { repeatUntilNone } from '../../db/table-slices';
import { heldJobs, visibleTo } from '../../core/jobs/queries';
import { registerPings } from './pings';
import { latestPositions, rideTrace } from '../../core/positions';

const progressOf = (job: { status: JobStatus }) => JobStatus.options.indexOf(job.status);

const deletePings = (condition: string) => `delete from location_pings
  where ctid = any(array(select ctid from location_pings where ${condition} and at < $1 limit 2000)) returning 1`;
const ERASE_TAP_POSITIONS = `update job_events set lat = null, lng = null
  where ctid = any(array(select ctid from job_events where lat is not null and received_at < $1 limit 300)) returning 1`;

function registerErasure({ db, clock, background }: Context): void {
  background.addChore('erase old positions', async () => {
    const cutoff = addMs(clock.now(), -RIDE_POSITIONS_KEPT_MS);
    const idleCutoff = addMs(clock.now(), -IDLE_POSITIONS_KEPT_MS);
    await repeatUntilNone(db, deletePings('job_id is null'), [idleCutoff]);
    // Member by member, so that the index finds the old rows without reading the rest.
    await repeatUntilNone(db, deletePings('member_id = any(array(select id from members))'), [cutoff]);
    await repeatUntilNone(db, ERASE_TAP_POSITIONS, [cutoff]);
  });
}

export function registerLocation(context: Context): void {
  const { api, db, jobs } = context;
  registerPings(context);
  registerErasure(context);

  api.handle(locationApi.drivers, async ({ actor, query }) => {
    const onDuty = db.sql
      .selectFrom('members')
      .select(['id', 'displayName', 'phone'])
      .where((row) => row.and({ orgId: actor.orgId, onDuty: true }));
    const { items, nextCursor } = await pageById(onDuty, 'id', query);
    const ids = items.map(({ id }) => id);
    const [positions, held] = await Promise.all([latestPositions(db, ids), heldJobs(db, ids)]);
    const furthestJobs = new Map(
      held.sort((a, b) => progressOf(a) - progressOf(b)).map((job) => [job.driverId, job]),
    );

    const drivers = items.map(({ id, ...driver }) => {
      const job = furthestJobs.get(id);
      return {
        memberId: id,
        ...driver,
        jobId: job?.id ?? null,
        jobStatus: job?.status ?? null,
        position: positions.get(id) ?? null,
      };
    });
    return { items: drivers, nextCursor };
  });

  api.handle(locationApi.trace, async ({ actor, params }) => {
    const job = visibleTo(actor, await jobs.load(params.id));
    if (!job.driverId || !canSeeDriverPosition(actor, job)) return { position: null, points: [] };

    const trace = await rideTrace(db, job);
    // The provider may know where its driver is now, even before the ride or between two jobs.
    const showsLatest = actor.role !== 'operator' && job.closedAt === null;
    const position = showsLatest
      ? (await latestPositions(db, [job.driverId])).get(job.driverId)
      : trace.at(-1);
    return { position: position ?? null, points: trace.map(({ lat, lng, at }) => ({ lat, lng, at })) };
  });
}

import { roadsApi } from '@taxi/domain/api/roads';
import { addMs, HOUR, type Instant, later, MINUTE } from '@taxi/domain/common/time';
import { arrivalDueAt } from '@taxi/domain/jobs/attention';
import type { Job } from '@taxi/domain/jobs/model';
import { isBeforeArrival } from '@taxi/domain/jobs/status';
import { partyFields } from '@taxi/domain/jobs/visibility';
import type { Context } from '../../context';
import { latestPositions } from '../../core/positions';
import { forecast } from '../../core/roads/forecast';

/** No taxi that is sent for a pickup is further away than this. */
const WATCHED_FROM_MS = 3 * HOUR;
const LOOK_EVERY_MS = MINUTE;

/** One driver's run at one time. A new driver or a new promise is watched, and warned of, afresh. */
const occasionOf = (job: Job | null): string | null =>
  job?.driverId && isBeforeArrival(job.status) ? `${job.driverId} ${arrivalDueAt(job)}` : null;

export function registerArrivals({ api, db, jobs, roads, tasks, alerts, clock }: Context): void {
  async function arrivalsOf(underWay: Job[], now: Instant) {
    const positions = await latestPositions(
      db,
      underWay.flatMap(({ driverId }) => driverId ?? []),
    );
    const forecasts = await Promise.all(
      underWay.map((job) => forecast(roads, job, positions.get(job.driverId ?? ''), now)),
    );
    return forecasts.flatMap(({ arrival }) => arrival ?? []);
  }

  api.handle(roadsApi.arrivals, async ({ actor, now }) => {
    const versions = await db.sql
      .selectFrom('jobs')
      .select(['id', 'version'])
      .where(partyFields(actor).own, '=', actor.orgId)
      .where('stage', '=', 'active')
      .where('status', 'in', ['en_route', 'passenger_on_board'])
      .execute();
    return { items: await arrivalsOf(await jobs.atLeast(versions), now) };
  });

  const watch = tasks.define<{ jobId: string; occasion: string }>(
    'roads.watch',
    async ({ jobId, occasion }) => {
      const now = clock.now();
      const job = await jobs.load(jobId);
      // Once it is late, it is no longer a forecast.
      if (!job || occasionOf(job) !== occasion || now > arrivalDueAt(job)) return undefined;
      const [arrival] = await arrivalsOf([job], now);
      if (!arrival?.willBeLate) return { retryAfterMs: LOOK_EVERY_MS };
      await alerts.raiseOnce('will_be_late', job, occasion);
      return undefined;
    },
  );

  jobs.addEffect(({ before, after }) => {
    const isSameRun =
      before?.driverId === after.driverId &&
      before.promisedAt === after.promisedAt &&
      before.scheduledAt === after.scheduledAt;
    const occasion = isSameRun ? null : occasionOf(after);
    if (!occasion) return undefined;
    const runAt = later(addMs(after.updatedAt, LOOK_EVERY_MS), addMs(arrivalDueAt(after), -WATCHED_FROM_MS));
    return { rows: { tasks: [watch({ jobId: after.id, occasion }, { runAt })] } };
  });
}

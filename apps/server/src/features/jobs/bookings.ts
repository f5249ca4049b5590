import { jobsApi } from '@taxi/domain/api/jobs';
import { pickupTimeZone } from '@taxi/domain/common/zones';
import type { Context } from '../../context';
import { pageFrom, readCursor, TimeAndId } from '../../db/paging';

/** What a driver learns of the jobs pencilled in for them: only their times. */
export function registerBookings({ api, db, bus, jobs }: Context): void {
  api.handle(jobsApi.bookings, async ({ actor, query: { limit, cursor } }) => {
    const pencilled = db.sql
      .selectFrom('jobs')
      .select(['id as jobId', 'scheduledAt', 'pickupLat', 'pickupLng', 'timeZone'])
      .where('pencilledDriverId', '=', actor.id);
    const rest = cursor
      ? pencilled.where((row) =>
          row(row.refTuple('scheduledAt', 'id'), '>', row.tuple(...readCursor(TimeAndId, cursor))),
        )
      : pencilled;
    const rows = await rest
      .orderBy('scheduledAt')
      .orderBy('id')
      .limit(limit + 1)
      .execute();
    const bookings = rows.map(({ jobId, scheduledAt, ...pickup }) => ({
      jobId,
      scheduledAt,
      pickupTimeZone: pickupTimeZone(pickup),
    }));
    return pageFrom(bookings, limit, ({ scheduledAt, jobId }) => [scheduledAt, jobId]);
  });

  jobs.addEffect(({ before, after }) => {
    if (!before?.pencilledDriverId && !after.pencilledDriverId) return undefined;
    const memberIds = [...new Set([before?.pencilledDriverId, after.pencilledDriverId])].filter(
      (id) => typeof id === 'string',
    );
    return { afterCommit: () => bus.publish('changed', { topic: 'bookings', memberIds }) };
  });
}

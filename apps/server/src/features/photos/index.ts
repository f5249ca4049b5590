import { photosApi } from '@taxi/domain/api/photos';
import { addMonths } from '@taxi/domain/billing/month';
import { enforce, found } from '@taxi/domain/common/refusals';
import { addMs, DAY } from '@taxi/domain/common/time';
import { partyFields, sideOf } from '@taxi/domain/jobs/visibility';
import { canSeePhotos, mayRemovePhoto } from '@taxi/domain/photos/photo';
import type { Context } from '../../context';
import { loadJob, visibleTo } from '../../core/jobs/queries';
import { pageById } from '../../db/paging';
import { registerAdding } from './adding';
import { photoFrom, selectPhotos } from './records';

export { exportedPhotos } from './records';

export function registerPhotos(context: Context): void {
  const { api, db, bus, jobs } = context;
  registerAdding(context);

  api.handle(photosApi.list, async ({ actor, params, query }) => {
    const job = visibleTo(actor, await jobs.load(params.id));
    if (!canSeePhotos(actor, job)) return { items: [], nextCursor: null };
    const page = await pageById(selectPhotos(db).where('jobId', '=', job.id), 'id', query);
    return { ...page, items: page.items.map(photoFrom) };
  });

  api.handle(photosApi.counts, ({ actor, query }) => {
    const counts = db.sql
      .selectFrom('jobPhotos')
      .innerJoin('jobs', 'jobs.id', 'jobId')
      .select(({ fn }) => ['jobId', fn.countAll<number>().as('photos')])
      .where(partyFields(actor).own, '=', actor.orgId)
      .$if(sideOf(actor) === 'provider', (known) => known.where('isErasedForProvider', '=', false))
      .where('scheduledAt', '>=', addMs(`${query.month}-01`, -2 * DAY))
      .where('scheduledAt', '<', addMs(`${addMonths(query.month, 1)}-01`, 2 * DAY))
      .groupBy('jobId');
    return pageById(counts, 'jobId', query);
  });

  api.handle(photosApi.get, async ({ actor, params: { id: jobId, photoId: id }, reply }) => {
    enforce(canSeePhotos(actor, found(await jobs.load(jobId))) ? null : 'not_found');
    const { jpeg } = found(
      await db.sql
        .selectFrom('jobPhotos')
        .select('jpeg')
        .where((row) => row.and({ id, jobId }))
        .executeTakeFirst(),
    );
    reply.type('image/jpeg').header('content-disposition', `inline; filename="${id}.jpg"`);
    return jpeg;
  });

  api.write(photosApi.remove, async ({ tx, actor, params: { id: jobId, photoId: id } }) => {
    const job = found(await loadJob(tx, jobId));
    enforce(canSeePhotos(actor, job) ? null : 'not_found');
    const photo = found(
      await selectPhotos(tx)
        .where((row) => row.and({ id, jobId }))
        .executeTakeFirst(),
    );
    enforce(mayRemovePhoto(actor, photo) ? null : 'forbidden');
    await tx.sql.deleteFrom('jobPhotos').where('id', '=', id).execute();
    tx.afterCommit(() => bus.publish('photos', job));
  });
}

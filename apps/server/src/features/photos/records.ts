import type { Actor } from '@taxi/domain/orgs/access';
import { canSeePhotos, Photo } from '@taxi/domain/photos/photo';
import { loadJobs } from '../../core/jobs/queries';
import { anyOf } from '../../db/columns';
import type { Executor } from '../../db/database';

export interface PhotoRow extends Omit<Photo, 'thumbnail'> {
  /** Whose total it counts towards. */
  orgId: string;
  thumbnail: Buffer;
  jpeg: Buffer;
}

declare module '../../db/tables' {
  interface Tables {
    jobPhotos: PhotoRow;
  }
}

export const PHOTO_FIELDS = Photo.keyof().options;

export const selectPhotos = ({ sql }: Executor) => sql.selectFrom('jobPhotos').select(PHOTO_FIELDS);

export const photoFrom = (row: Pick<PhotoRow, keyof Photo>): Photo => ({
  ...row,
  thumbnail: row.thumbnail.toString('base64'),
});

/** One at a time, each with its picture in base64. */
export async function* exportedPhotos(executor: Executor, admin: Actor, jobIds: string[]) {
  const photos = await executor.sql
    .selectFrom('jobPhotos')
    .select(['id', 'jobId'])
    .where('jobId', '=', anyOf(jobIds))
    .orderBy('id')
    .execute();
  const jobs = await loadJobs(
    executor,
    photos.map(({ jobId }) => jobId),
  );
  const visible = new Set(jobs.filter((job) => canSeePhotos(admin, job)).map(({ id }) => id));
  for (const { id } of photos.filter(({ jobId }) => visible.has(jobId))) {
    const row = await selectPhotos(executor).select('jpeg').where('id', '=', id).executeTakeFirst();
    if (row) yield { ...photoFrom(row), jpeg: row.jpeg.toString('base64') };
  }
}

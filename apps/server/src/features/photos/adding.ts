import { photosApi } from '@taxi/domain/api/photos';
import { enforce, found } from '@taxi/domain/common/refusals';
import { authorshipOf } from '@taxi/domain/jobs/authorship';
import { PHOTO_LIMITS, photoRefusal } from '@taxi/domain/photos/photo';
import type { Context } from '../../context';
import { loadJobToAddTo } from '../../core/jobs/additions';
import type { Executor } from '../../db/database';
import type { Call } from '../../http/api';
import { newId } from '../../runtime/secrets';
import { type Picture, reEncode } from './re-encode';
import { PHOTO_FIELDS, photoFrom } from './records';

type Upload = Call<typeof photosApi.add>;

const LOCK_TOTAL = `select pg_advisory_xact_lock(hashtext('photos'), hashtext($1))`;
const STORED = `select count(*) as "onJob", (select coalesce(sum(bytes), 0) from job_photos where org_id = $1) as bytes
  from job_photos where org_id = $1 and job_id = $2`;

const additionOf = ({ actor, now, query }: Upload) => ({ actor, now, at: query.at });

export function registerAdding({ api, db, bus, jobs, config }: Context): void {
  const pictures = new WeakMap<object, Picture>();

  async function requireAccess(upload: Upload) {
    enforce(photoRefusal(additionOf(upload), found(await jobs.load(upload.params.id))));
  }

  async function requireRoom(executor: Executor, { actor, params }: Upload, newBytes: number) {
    const [stored] = await executor.prepared<{ onJob: number; bytes: number }>(STORED, [
      actor.orgId,
      params.id,
    ]);
    const { onJob, bytes } = found(stored);
    enforce(onJob < PHOTO_LIMITS.perJobAndSide ? null : 'too_many_photos');
    enforce(bytes + newBytes <= config.photoBytesPerOrganisation ? null : 'photo_storage_full');
  }

  api.write(
    photosApi.add,
    async (upload) => {
      const { tx, actor, params, request } = upload;
      const picture = found(pictures.get(request));
      await tx.prepared(LOCK_TOTAL, [actor.orgId]);
      await requireRoom(tx, upload, picture.bytes);
      const job = await loadJobToAddTo(tx, params.id);
      enforce(photoRefusal(additionOf(upload), job));
      const row = await tx.sql
        .insertInto('jobPhotos')
        .values({
          id: newId(),
          jobId: job.id,
          orgId: actor.orgId,
          ...authorshipOf(additionOf(upload), job),
          ...picture,
        })
        .returning(PHOTO_FIELDS)
        .executeTakeFirstOrThrow();
      tx.afterCommit(() => bus.publish('photos', job));
      return photoFrom(row);
    },
    {
      async before(upload) {
        await requireAccess(upload);
        await requireRoom(db, upload, 1);
        pictures.set(upload.request, await reEncode(upload.body));
      },
      checkReplay: (_photo, upload) => requireAccess(upload),
    },
  );
}

import { z } from 'zod';
import { Month } from '../billing/month';
import { Id } from '../common/fields';
import { QueuedAt } from '../jobs/authorship';
import { Photo, PHOTO_LIMITS, PHOTO_TYPES } from '../photos/photo';
import { ById, Bytes, endpoint, NoContent, pageOf, PageQuery } from './endpoint';

const ByPhoto = ById.extend({ photoId: Id });

export const photosApi = {
  add: endpoint({
    method: 'POST',
    path: '/jobs/:id/photos',
    summary: 'Add a photo to a job; it is kept as a JPEG, without its metadata',
    permission: 'actor',
    params: ById,
    query: z.object({ at: QueuedAt }),
    body: Bytes,
    consumes: PHOTO_TYPES,
    maxBodyBytes: PHOTO_LIMITS.bytes,
    status: 201,
    response: Photo,
  }),
  list: endpoint({
    method: 'GET',
    path: '/jobs/:id/photos',
    summary: "A job's photos with their thumbnails, oldest first",
    permission: 'actor',
    params: ById,
    query: PageQuery,
    response: pageOf(Photo),
  }),
  get: endpoint({
    method: 'GET',
    path: '/jobs/:id/photos/:photoId',
    summary: 'Download a photo',
    permission: 'actor',
    params: ByPhoto,
    response: z.string(),
    produces: ['image/jpeg'],
  }),
  counts: endpoint({
    method: 'GET',
    path: '/photo-counts',
    summary: 'The jobs with photos among those due in a month, or within two days of it',
    permission: 'office',
    query: PageQuery.extend({ month: Month }),
    response: pageOf(z.object({ jobId: Id, photos: z.int() })),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/jobs/:id/photos/:photoId',
    summary: "Remove a photo of your own or, for an office, of your side's",
    permission: 'actor',
    params: ByPhoto,
    response: NoContent,
  }),
};

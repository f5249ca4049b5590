import { z } from 'zod';
import { Id } from '../common/fields';
import type { RefusalCode } from '../common/refusals';
import { type Addition, additionRefusal, Authorship, isInOffice } from '../jobs/authorship';
import type { JobRecord } from '../jobs/model';
import { canSeeJob, sideOf } from '../jobs/visibility';
import type { Actor } from '../orgs/access';
import { providerKnowsClient } from '../privacy/provider-copy';

export const PHOTO_LIMITS = { bytes: 15_000_000, pixels: 52_000_000, perJobAndSide: 20 };
export const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'] as const;
/** The longer side of a photo as it is kept. A till receipt's print can still be read. */
export const PHOTO_SIDE_PX = 1600;

export const Photo = z.object({
  id: Id,
  jobId: Id,
  width: z.int(),
  height: z.int(),
  bytes: z.int(),
  thumbnail: z.string().describe('A small square JPEG, in base64.'),
  ...Authorship.shape,
});
export type Photo = z.infer<typeof Photo>;

/** A picture can show the client or their car, so a provider has it only while it knows them. */
const knowsClient = (viewer: Actor, job: JobRecord) =>
  sideOf(viewer) === 'assistance' || providerKnowsClient(job);

export const canSeePhotos = (viewer: Actor, job: JobRecord): boolean =>
  canSeeJob(viewer, job) && knowsClient(viewer, job);

export const photoRefusal = (addition: Addition, job: JobRecord): RefusalCode | null =>
  additionRefusal(addition, job) ?? (knowsClient(addition.actor, job) ? null : 'client_erased');

/** Neither side can remove the other's evidence. */
export const mayRemovePhoto = (actor: Actor, photo: Pick<Photo, 'authorId' | 'authorRole'>): boolean =>
  actor.id === photo.authorId || (isInOffice(actor) && sideOf(actor) === sideOf({ role: photo.authorRole }));

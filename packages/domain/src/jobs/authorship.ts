// Messages and photos are added to a job without changing it, and also once it has ended.
import { z } from 'zod';
import { Id, Timestamp } from '../common/fields';
import type { RefusalCode } from '../common/refusals';
import type { Instant } from '../common/time';
import type { Actor } from '../orgs/access';
import { Role } from '../orgs/model';
import { isErased } from '../privacy/erased';
import type { JobRecord } from './model';
import { canSeeJob, onceHeld } from './visibility';

export const Authorship = z.object({
  authorId: Id,
  authorName: z.string(),
  authorRole: Role,
  at: Timestamp.describe('When it was written or taken, which offline is before it was received.'),
  receivedAt: Timestamp,
});
export type Authorship = z.infer<typeof Authorship>;

export const QueuedAt = Timestamp.optional().describe('When it was made, if it has waited for a connection.');

export interface Addition {
  actor: Actor & { id: string };
  now: Instant;
  at?: Instant;
}

/** A job's link acts as a dispatcher, but whoever holds it belongs to no office. */
export const isInOffice = ({ role, userId }: Pick<Actor, 'role' | 'userId'>): boolean =>
  role === 'operator' || (role === 'dispatcher' && userId !== null);

export function additionRefusal({ actor, at }: Addition, job: JobRecord): RefusalCode | null {
  const isQueuedByFormerDriver =
    actor.orgId === job.providerOrgId && onceHeld(actor.id, job) && at !== undefined && at <= job.updatedAt;
  if (!canSeeJob(actor, job) && !isQueuedByFormerDriver) return 'not_found';
  return isErased(job) ? 'client_erased' : null;
}

export const authorshipOf = ({ actor, now, at = now }: Addition, job: JobRecord): Authorship => ({
  authorId: actor.id,
  authorName: actor.displayName,
  authorRole: actor.role,
  at: at >= job.createdAt && at < now ? at : now,
  receivedAt: now,
});

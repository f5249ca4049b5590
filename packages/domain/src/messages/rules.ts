import { enforce } from '../common/refusals';
import { type Instant, msBetween } from '../common/time';
import type { AlertKind } from '../jobs/alerts';
import { type Addition, additionRefusal, authorshipOf, isInOffice } from '../jobs/authorship';
import type { JobRecord } from '../jobs/model';
import { canSeeJob, partyFields, sideOf } from '../jobs/visibility';
import type { Actor } from '../orgs/access';
import { isLostToProvider, providerKnowsClient } from '../privacy/provider-copy';
import { withoutClient } from '../privacy/without-client';
import {
  type Conversation,
  isOpenComplaint,
  type Message,
  type MessageRecord,
  UNREAD_MARK_MS,
} from './model';

export type MessageDraft = Pick<Message, 'id' | 'kind' | 'text' | 'shared'>;

export const reachesDriver = ({ kind, shared }: Pick<Message, 'kind' | 'shared'>) =>
  shared && kind === 'message';

/** Its readers are fixed now: a company that is given a phoned-in job later does not get what was said on it. */
export function newMessage(addition: Addition, job: JobRecord, draft: MessageDraft): MessageRecord {
  const { actor } = addition;
  enforce(additionRefusal(addition, job));
  enforce(isInOffice(actor) || reachesDriver(draft) ? null : 'forbidden');
  const isFromCompany = sideOf(actor) === 'assistance';
  return {
    ...draft,
    ...authorshipOf(addition, job),
    jobId: job.id,
    resolvedAt: null,
    assistanceOrgId: draft.shared || isFromCompany ? job.assistanceOrgId : null,
    providerOrgId: draft.shared || !isFromCompany ? job.providerOrgId : null,
    // A note is written for colleagues, and anything shared for the others.
    awaitsAssistance: draft.shared ? !isFromCompany : isFromCompany,
    awaitsProvider: draft.shared ? actor.role !== 'dispatcher' : !isFromCompany,
    readBy: [actor.id],
  };
}

export type Readership = Pick<
  MessageRecord,
  'kind' | 'shared' | 'assistanceOrgId' | 'providerOrgId' | 'receivedAt'
>;

/** Every route, socket and export asks this. */
export function canReadMessage(viewer: Actor, job: JobRecord, message: Readership): boolean {
  if (!canSeeJob(viewer, job) || message[partyFields(viewer).own] !== viewer.orgId) return false;
  const wentWithTheJob = isLostToProvider(job) && message.receivedAt <= (job.closedAt ?? '');
  if (sideOf(viewer) === 'provider' && wentWithTheJob) return false;
  return isInOffice(viewer) || reachesDriver(message);
}

const hasRead = ({ id }: Actor, { readBy }: MessageRecord) => id !== null && readBy.includes(id);

export function messageAsSeenBy(viewer: Actor, job: JobRecord, message: MessageRecord): Message {
  const { id, jobId, kind, shared, authorId, authorName, authorRole, at, receivedAt, resolvedAt } = message;
  const knowsClient = sideOf(viewer) === 'assistance' || providerKnowsClient(job);
  // Blanking the provider's own words would let it find the name by trying.
  const isOwnSide = sideOf({ role: authorRole }) === sideOf(viewer);
  const text = knowsClient || isOwnSide ? message.text : withoutClient(message.text, job);
  const unread = !hasRead(viewer, message);
  return {
    id,
    jobId,
    kind,
    text,
    shared,
    authorId,
    authorName,
    authorRole,
    at,
    receivedAt,
    resolvedAt,
    unread,
  };
}

/** A job's driver and its owner must each read it. For the rest of an office, any one reader is enough. */
function awaits(viewer: Actor, job: JobRecord, message: MessageRecord, now: Instant): boolean {
  if (hasRead(viewer, message) || msBetween(message.receivedAt, now) > UNREAD_MARK_MS) return false;
  if (job.driverId === viewer.id || (job.ownerId === viewer.id && job.closedAt === null)) return true;
  return sideOf(viewer) === 'assistance' ? message.awaitsAssistance : message.awaitsProvider;
}

/** Null when nothing is unread or open. `messages` are oldest first. */
export function conversationOf(
  viewer: Actor,
  job: JobRecord,
  messages: MessageRecord[],
  now: Instant,
): Conversation | null {
  const readable = messages.filter((message) => canReadMessage(viewer, job, message));
  const unread = readable.filter((message) => awaits(viewer, job, message, now));
  const complaintSince = readable.find(isOpenComplaint)?.receivedAt ?? null;
  if (unread.length === 0 && !complaintSince) return null;
  return { jobId: job.id, unread: unread.length, unreadSince: unread[0]?.receivedAt ?? null, complaintSince };
}

export const MESSAGE_ALERTS = [
  'operator_message',
  'dispatcher_message',
  'driver_message',
  'operator_note',
  'dispatcher_note',
  'complaint',
  'complaint_resolved',
] as const satisfies AlertKind[];

export function alertKindOf({ kind, shared, authorRole }: MessageRecord): (typeof MESSAGE_ALERTS)[number] {
  if (kind !== 'message') return kind === 'complaint' ? 'complaint' : 'complaint_resolved';
  if (shared) return `${authorRole}_message`;
  return authorRole === 'operator' ? 'operator_note' : 'dispatcher_note';
}

import type { Instant } from '../common/time';
import type { Actor } from '../orgs/access';
import { providerCopy, providerCopyOfEvent } from '../privacy/provider-copy';
import { fieldsWhere, pickFields } from './fields';
import { type Job, JobEvent, type JobRecord } from './model';
import { isRide } from './status';

type Viewer = Pick<Actor, 'id' | 'orgId' | 'role' | 'linkedJobId'>;
type Parties = Pick<Job, 'assistanceOrgId' | 'providerOrgId' | 'driverId'> & { id?: string };

export type Side = 'assistance' | 'provider';

export const sideOf = ({ role }: Pick<Actor, 'role'>): Side =>
  role === 'operator' ? 'assistance' : 'provider';

/** The fields that name this actor's organisation and the other one, on a job or on anything else that both share. */
export const partyFields = (actor: Pick<Actor, 'role'>) =>
  sideOf(actor) === 'assistance'
    ? ({ own: 'assistanceOrgId', other: 'providerOrgId' } as const)
    : ({ own: 'providerOrgId', other: 'assistanceOrgId' } as const);

export function canSeeJob(viewer: Viewer, job: Parties): boolean {
  if (viewer.linkedJobId) return job.id === viewer.linkedJobId;
  switch (viewer.role) {
    case 'operator':
      return job.assistanceOrgId === viewer.orgId;
    case 'dispatcher':
      return job.providerOrgId === viewer.orgId;
    case 'driver':
      return job.providerOrgId === viewer.orgId && job.driverId === viewer.id;
  }
}

export const onceHeld = (memberId: string, job: Pick<JobRecord, 'driverId' | 'formerDriverIds'>): boolean =>
  job.driverId === memberId || job.formerDriverIds.includes(memberId);

const PUBLISHED = pickFields(
  {},
  fieldsWhere(({ seenBy }) => seenBy !== 'nobody'),
);
const fieldsSeenBy = (side: Side) => fieldsWhere(({ seenBy }) => seenBy === 'both' || seenBy === side);
const SEEN = { assistance: fieldsSeenBy('assistance'), provider: fieldsSeenBy('provider') };

const RARE = fieldsWhere(({ isRare }) => isRare === true);
const isBlank = (value: unknown) => !value || (Array.isArray(value) && value.length === 0);

/** Providers never learn of each other, and a provider's planning is its own. */
export function jobAsSeenBy(side: Side, job: JobRecord): Job {
  const seen: Record<string, unknown> = { ...PUBLISHED };
  for (const name of SEEN[side]) seen[name] = job[name];
  const copy: Record<string, unknown> = side === 'provider' ? providerCopy(seen as Job, job) : seen;
  for (const name of RARE) if (isBlank(copy[name])) copy[name] = undefined;
  return copy as Job;
}

/**
 * A ride often starts at the driver's home. So outside the provider, to the company and the passenger, a position
 * is shown only while the ride lasts, and only one of its present driver since they set off.
 */
export const isShownOutside = (
  job: Pick<Job, 'status' | 'driverId' | 'enRouteAt'>,
  { memberId, at }: { memberId: string | null; at: Instant },
): boolean =>
  isRide(job.status) && memberId === job.driverId && job.enRouteAt !== null && at >= job.enRouteAt;

/** Whether there may be any position to show. */
export const canSeeDriverPosition = (viewer: Viewer, job: Parties & Pick<Job, 'status'>): boolean =>
  canSeeJob(viewer, job) && (sideOf(viewer) === 'provider' || isRide(job.status));

const PRIVATE_EVENTS: Record<Side, readonly JobEvent['type'][]> = {
  assistance: ['forward', 'job_link', 'no_taxi_needed', 'owner', 'late_pickup', 'late_pickup_undone'],
  provider: [
    'pencil',
    'seen',
    'late_report',
    'report_declined',
    'hand_back',
    'correction_request',
    'provider_erasure',
  ],
};

/** A provider with no account has no office, so its driver reports to the company. */
const ANSWERED_BY_PROXY: readonly JobEvent['type'][] = ['late_report', 'report_declined'];

function canSeePlaceOf(viewer: Viewer, job: Job, event: JobEvent): boolean {
  if (event.type === 'pickup_suggestion' || event.actorId === viewer.id) return true;
  switch (viewer.role) {
    case 'dispatcher':
      return event.actorRole !== 'operator';
    case 'operator':
      return isShownOutside(job, { memberId: event.actorId, at: event.at }) && event.toValue !== 'accepted';
    case 'driver':
      return false;
  }
}

/** An event that a newer instance wrote may be private, so it is shown to nobody. */
const KNOWN_EVENTS = new Set<string>(JobEvent.shape.type.options);

export function timelineAsSeenBy(viewer: Viewer, job: JobRecord, events: JobEvent[]): JobEvent[] {
  const isProvider = sideOf(viewer) === 'provider';
  const hidden = PRIVATE_EVENTS[isProvider ? 'assistance' : 'provider'].filter(
    (type) => !(job.byLink && ANSWERED_BY_PROXY.includes(type)),
  );
  return events
    .filter(({ type }) => KNOWN_EVENTS.has(type) && !hidden.includes(type))
    .map((event) => (isProvider ? providerCopyOfEvent(event, job) : event))
    .map((event) => (canSeePlaceOf(viewer, job, event) ? event : { ...event, lat: null, lng: null }));
}

export const signatureAsSeenBy = (
  side: Side,
  job: JobRecord,
  signature: string | null = null,
): string | null => (side === 'provider' && job.isErasedForProvider ? null : signature);

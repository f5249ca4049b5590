import { enforce } from '../../common/refusals';
import type { Instant } from '../../common/time';
import type { Actor } from '../../orgs/access';
import { actionRefusal, type JobAction } from '../actions';
import type { Tap } from '../inputs';
import type { FieldChange, JobEvent, JobRecord } from '../model';
import { isFinal, type JobStatus } from '../status';
import { stepTime } from '../timing';
import { fixedPriceAfter, isAnotherTrip, priceDetails } from './price';

export type NewEvent = Omit<JobEvent, 'id' | 'jobId'>;
export type JobPatch = Partial<JobRecord>;

/** Who acts, and when by the server's clock. A null actor is the passenger. */
export interface Act<Who = Actor> {
  actor: Who;
  now: Instant;
}

/** A decision, to be stored whole or not at all, and only if the job is still at `before.version`. */
export interface JobChange {
  before: JobRecord | null;
  after: JobRecord;
  /** Null when the job is new, or when only its timeline grows. */
  patch: JobPatch | null;
  events: NewEvent[];
  signature?: string | null;
}

/** Checks, in the order that callers are told: may they see it, may they do it, is it current, does it apply. */
export function permit({ actor, now }: Act, job: JobRecord, action: JobAction, version = job.version): void {
  const refusal = actionRefusal(actor, job, action, now);
  const isAboutTheCaller = refusal === 'not_found' || refusal === 'forbidden';
  enforce(isAboutTheCaller || version === job.version ? refusal : 'version_conflict');
}

export function eventOf(
  { actor, now }: Act<Actor | null>,
  type: NewEvent['type'],
  fields: Partial<NewEvent> = {},
): NewEvent {
  return {
    type,
    fromValue: null,
    toValue: null,
    reason: null,
    actorId: actor?.id ?? null,
    actorName: actor?.displayName ?? '',
    actorRole: actor?.role ?? null,
    onBehalf: false,
    at: now,
    claimedAt: null,
    receivedAt: now,
    timeFlag: null,
    lat: null,
    lng: null,
    details: null,
    ...fields,
  };
}

export const placeOf = ({ lat, lng }: Tap) =>
  typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : {};

export const officeTap = (act: Act, job: JobRecord, tap: Tap): Partial<NewEvent> => ({
  ...stepTime(tap.at, job.statusAt, act.now),
  ...placeOf(tap),
});

/** A step taken for someone else carries no position: it would be the office's. */
const tapOnBehalf = (act: Act, job: JobRecord, tap: Tap): Partial<NewEvent> => ({
  ...stepTime(tap.at, job.statusAt, act.now),
  onBehalf: true,
});

export const providerTap = (act: Act, job: JobRecord, tap: Tap): Partial<NewEvent> =>
  act.actor.orgId === job.providerOrgId ? officeTap(act, job, tap) : tapOnBehalf(act, job, tap);

export const driverTap = (act: Act, job: JobRecord, tap: Tap): Partial<NewEvent> =>
  act.actor.id === job.driverId ? officeTap(act, job, tap) : tapOnBehalf(act, job, tap);

/** The event and the fields of a move to another status. */
export function moveTo(act: Act, job: JobRecord, status: JobStatus, fields: Partial<NewEvent>) {
  const event = eventOf(act, 'status', { fromValue: job.status, toValue: status, ...fields });
  const patch: JobPatch = { status, statusAt: event.at };
  if (isFinal(status))
    Object.assign(patch, {
      closedAt: act.now,
      cancelRequestReason: null,
      priceOffer: null,
      pencilledDriverId: null,
      proposedDest: null,
    });
  return { event, patch };
}

/** Whoever loses a job may still report on it, so it remembers them and their car. */
function handOver({ driverId, vehicleId, ...job }: JobRecord, nextDriverId: string | null): JobPatch {
  const formerDriverIds = [...job.formerDriverIds, ...(driverId ? [driverId] : [])];
  return {
    formerDriverIds: formerDriverIds.filter((id) => id !== nextDriverId),
    formerVehicleIds: { ...job.formerVehicleIds, ...(driverId && vehicleId && { [driverId]: vehicleId }) },
  };
}

export function changed(
  { actor, now }: Act<Actor | null>,
  job: JobRecord,
  fields: JobPatch,
  ...events: NewEvent[]
): JobChange {
  const patch = { ...fields, updatedAt: now, version: job.version + 1 };
  if (fields.driverId !== undefined && fields.driverId !== job.driverId)
    Object.assign(patch, handOver(job, fields.driverId));
  const change = { before: job, after: { ...job, ...patch }, patch, events };
  const hasNamedPrice = job.fixedPriceEur !== null || job.priceOffer !== null;
  return hasNamedPrice ? withoutStalePrice({ actor, now }, job, change) : change;
}

/** An offer made for another trip lapses, and so may the agreed price. */
function withoutStalePrice({ actor, now }: Act<Actor | null>, job: JobRecord, change: JobChange): JobChange {
  const { after, patch, events } = change;
  if (patch?.fixedPriceEur !== undefined || !isAnotherTrip(job, after)) return change;
  const lapse = { priceOffer: null, fixedPriceEur: fixedPriceAfter(job, after, actor?.role) };
  const event = eventOf({ actor: null, now }, 'price_lapsed', { details: priceDetails(job, null) });
  return {
    before: job,
    after: { ...after, ...lapse },
    patch: { ...patch, ...lapse },
    events: lapse.fixedPriceEur === job.fixedPriceEur ? events : [...events, event],
  };
}

/** Adds to the timeline and leaves the job, and so its version, as it is. */
export const noted = (job: JobRecord, ...events: NewEvent[]): JobChange => ({
  before: job,
  after: job,
  patch: null,
  events,
});

/** One change out of two, the second decided on the result of the first. */
export const merged = (act: Act, job: JobRecord, first: JobChange, second: JobChange): JobChange =>
  changed(act, job, { ...first.patch, ...second.patch }, ...first.events, ...second.events);

type Value = FieldChange['to'];

/** The fields of `next` that differ from `current`. */
export function differences(current: object, next: Record<string, Value | undefined>): FieldChange[] {
  return Object.entries(next).flatMap(([field, to]) => {
    const from = (current as Record<string, Value>)[field] ?? null;
    return to === undefined || JSON.stringify(from) === JSON.stringify(to) ? [] : [{ field, from, to }];
  });
}

export const valuesOf = (changes: FieldChange[], side: 'from' | 'to') =>
  Object.fromEntries(changes.map((change) => [change.field, change[side]]));

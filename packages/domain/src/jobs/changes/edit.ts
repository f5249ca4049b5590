import type { Point } from '../../common/geo';
import { enforce, Refusal } from '../../common/refusals';
import type { Instant } from '../../common/time';
import { fieldNamed } from '../fields';
import type { RequestEdit } from '../inputs';
import type { FieldChange, JobRecord } from '../model';
import { type Act, changed, differences, eventOf, type JobChange, noted, permit, valuesOf } from './change';
import { checkedPromise, promiseEvents } from './promise';

/** The timeline says that these changed but not to what, so erasing a client leaves nothing behind. */
const withoutClientDetails = (change: FieldChange): FieldChange =>
  fieldNamed(change.field)?.personal === 'identity' ? { ...change, from: null, to: null } : change;

function edited(act: Act, job: JobRecord, changes: FieldChange[]): JobChange {
  if (changes.length === 0) return noted(job);
  if (changes.some(({ field }) => fieldNamed(field)?.editedBy === 'pickup')) permit(act, job, 'movePickup');
  const event = eventOf(act, 'edit', { details: { changes: changes.map(withoutClientDetails) } });
  // An arrival was promised for the old time, and would raise a false alarm.
  const promisedAt = changes.some(({ field }) => field === 'scheduledAt') ? null : job.promisedAt;
  return changed(
    act,
    job,
    { ...valuesOf(changes, 'to'), promisedAt },
    event,
    ...promiseEvents(act, job, promisedAt),
  );
}

/** What was said of a pin does not hold once it has moved. */
function withoutStalePrecision<Fields extends Omit<RequestEdit, 'version'>>(
  job: JobRecord,
  fields: Fields,
): Fields {
  const moved = (['pickup', 'dest'] as const).filter((stop) =>
    ([`${stop}Lat`, `${stop}Lng`] as const).some((axis) => (fields[axis] ?? job[axis]) !== job[axis]),
  );
  const precisions = moved.map((stop) => [`${stop}Precision`, fields[`${stop}Precision`] ?? null] as const);
  return { ...fields, ...Object.fromEntries(precisions) };
}

/** `seats` are those of the job's vehicle, when it has one. */
export function editRequest(
  act: Act,
  job: JobRecord,
  seats: number | undefined,
  input: RequestEdit,
): JobChange {
  const { version, ...fields } = input;
  permit(act, job, 'edit', version);
  const addsPassengers = fields.passengers !== undefined && fields.passengers > job.passengers;
  enforce(addsPassengers && (fields.passengers ?? 0) > (seats ?? Infinity) ? 'not_enough_seats' : null);

  const scheduledAt = fields.scheduledAt === null ? act.now : fields.scheduledAt;
  return edited(
    act,
    job,
    differences(job, {
      ...withoutStalePrecision(job, fields),
      scheduledAt,
      needs: fields.needs && [...new Set(fields.needs)],
    }),
  );
}

/** The passenger offers their exact position; the pickup moves only when the office takes it. */
export const suggestPickup = (now: Instant, job: JobRecord, { lat, lng }: Point): JobChange =>
  noted(job, eventOf({ actor: null, now }, 'pickup_suggestion', { lat, lng }));

export function acceptPickup(act: Act, job: JobRecord, suggestion: Point | null, version: number): JobChange {
  permit(act, job, 'movePickup', version);
  if (!suggestion) throw new Refusal('illegal_transition');
  return edited(
    act,
    job,
    differences(job, { pickupLat: suggestion.lat, pickupLng: suggestion.lng, pickupPrecision: null }),
  );
}

export function promiseArrival(
  act: Act,
  job: JobRecord,
  promisedAt: Instant | null,
  version: number,
): JobChange {
  permit(act, job, 'promise', version);
  checkedPromise(act, promisedAt);
  return changed(
    act,
    job,
    { promisedAt },
    eventOf(act, 'promise', { fromValue: job.promisedAt, toValue: promisedAt }),
  );
}

export function requestCancel(act: Act, job: JobRecord, reason: string, version: number): JobChange {
  permit(act, job, 'requestCancel', version);
  return changed(act, job, { cancelRequestReason: reason }, eventOf(act, 'cancel_request', { reason }));
}

export function declineCancel(act: Act, job: JobRecord, version: number): JobChange {
  permit(act, job, 'declineCancel', version);
  return changed(act, job, { cancelRequestReason: null }, eventOf(act, 'cancel_request_declined'));
}

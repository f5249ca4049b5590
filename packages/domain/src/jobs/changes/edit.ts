import { fieldError } from '../../common/field-errors';
import type { Point } from '../../common/geo';
import { badFields, enforce, Refusal } from '../../common/refusals';
import type { Instant } from '../../common/time';
import { fieldNamed } from '../fields';
import type { RequestEdit } from '../inputs';
import type { FieldChange, JobRecord } from '../model';
import { isSameSpot, stopsOf } from '../stops';
import {
  type Act,
  type JobPatch,
  changed,
  differences,
  eventOf,
  type JobChange,
  noted,
  permit,
  valuesOf,
} from './change';
import { isPriceOpen } from './price';
import { checkedPromise, promiseEvents } from './promise';

/** The timeline says that these changed but not to what, so erasing a client leaves nothing behind. */
const withoutClientDetails = (change: FieldChange): FieldChange =>
  fieldNamed(change.field)?.personal === 'identity' ? { ...change, from: null, to: null } : change;

function edited(act: Act, job: JobRecord, changes: FieldChange[], patch: JobPatch = {}): JobChange {
  if (changes.length === 0) return noted(job);
  if (changes.some(({ field }) => fieldNamed(field)?.editedBy === 'pickup')) permit(act, job, 'movePickup');
  const event = eventOf(act, 'edit', { details: { changes: changes.map(withoutClientDetails) } });
  // An arrival was promised for the old time, and would raise a false alarm.
  const promisedAt = changes.some(({ field }) => field === 'scheduledAt') ? null : job.promisedAt;
  return changed(
    act,
    job,
    { ...valuesOf(changes, 'to'), ...patch, promisedAt },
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

const stopsText = (stops: JobRecord['stops'] = []) => stops.map(({ address }) => address).join(' · ');
const stopsKey = (stops: JobRecord['stops'] = []) =>
  JSON.stringify(stops.map(({ address, lat, lng, precision }) => [address, lat, lng, precision]));
const certainty = (isProvisional?: boolean) => (isProvisional ? 'provisional' : 'settled');

/** These two go into the timeline as words. */
function tripChanges(job: JobRecord, { stops, destProvisional }: JobPatch): FieldChange[] {
  if (stopsOf(job).some((stop) => stop.reachedAt && !isSameSpot(stop, stops?.[stop.index])))
    throw badFields(fieldError('stops', 'stop_reached'));
  return [
    ...(stopsKey(stops) === stopsKey(job.stops)
      ? []
      : [{ field: 'stops', from: stopsText(job.stops), to: stopsText(stops) }]),
    ...differences(
      { destProvisional: certainty(job.destProvisional) },
      { destProvisional: certainty(destProvisional) },
    ),
  ];
}

/** The provider accepted the job at its price, and the client boarded knowing what the policy pays. */
function keepAgreedMoney(
  job: JobRecord,
  edit: Pick<RequestEdit, 'fixedPriceEur' | 'capEur' | 'capKm'>,
): void {
  const { fixedPriceEur = job.fixedPriceEur } = edit;
  enforce(fixedPriceEur === job.fixedPriceEur || isPriceOpen(job) ? null : 'price_agreed');
  const lowers = (cap: 'capEur' | 'capKm') => (edit[cap] ?? Infinity) < (job[cap] ?? Infinity);
  enforce(job.status === 'passenger_on_board' && (lowers('capEur') || lowers('capKm')) ? 'cap_locked' : null);
}

/** `seats` are those of the job's vehicle, when it has one. */
export function editRequest(
  act: Act,
  job: JobRecord,
  seats: number | undefined,
  input: RequestEdit,
): JobChange {
  const { version, stops = job.stops, destProvisional = job.destProvisional, ...fields } = input;
  permit(act, job, 'edit', version);
  keepAgreedMoney(job, fields);
  const addsPassengers = fields.passengers !== undefined && fields.passengers > job.passengers;
  enforce(addsPassengers && (fields.passengers ?? 0) > (seats ?? Infinity) ? 'not_enough_seats' : null);

  const scheduledAt = fields.scheduledAt === null ? act.now : fields.scheduledAt;
  const changes = differences(job, {
    ...withoutStalePrecision(job, fields),
    scheduledAt,
    needs: fields.needs && [...new Set(fields.needs)],
  });
  const trip: JobPatch = { stops, destProvisional };
  // Choosing a destination answers a proposal of another.
  if (changes.some(({ field }) => field === 'destLat' || field === 'destLng')) trip.proposedDest = null;
  return edited(act, job, [...changes, ...tripChanges(job, trip)], trip);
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

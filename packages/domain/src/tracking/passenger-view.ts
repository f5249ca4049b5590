import { z } from 'zod';
import { expectedSplit } from '../billing/expected-split';
import { isCapped, isPaidByClient } from '../billing/split';
import { Timestamp } from '../common/fields';
import { distanceKm } from '../common/geo';
import { addMs, DAY, type Instant, later, MINUTE } from '../common/time';
import { pickupTimeZone } from '../common/zones';
import { destinationOf, type Job, pickupOf } from '../jobs/model';
import { isBeforeArrival, isFinal, isHeld, isRide, JobStatus } from '../jobs/status';
import { hasClientMoved } from '../jobs/stops';
import { isShownOutside } from '../jobs/visibility';
import type { Position } from '../location/positions';
import { Arrival } from '../roads/arrival';
import { RouteLine } from '../roads/trip';

const LINK_LIFE_AFTER_RIDE_MS = 30 * MINUTE;
/** For a job that nobody ever closes. */
const LINK_LIFE_WHEN_IDLE_MS = DAY;
const IN_SIGHT_KM = 0.2;

const Place = z.object({ address: z.string(), lat: z.number(), lng: z.number() });

/** All that a tracking link tells. Anyone may hold one, so it has no fare, notes, case or client. */
const RideView = z.object({
  status: JobStatus,
  scheduledAt: Timestamp,
  promisedAt: Timestamp.nullable(),
  timeZone: z.string().describe("The pickup's, in which the times are told."),
  pickup: Place,
  stops: z.array(Place).optional().describe('Present if the ride has any.'),
  destination: Place,
  plate: z.string().nullable(),
  model: z.string().nullable(),
  driverFirstName: z.string().nullable(),
  position: z
    .object({ lat: z.number(), lng: z.number(), at: Timestamp })
    .nullable()
    .describe('The taxi, during the ride only.'),
  arrival: Arrival.pick({ at: true, distanceKm: true, source: true })
    .nullable()
    .describe('Where the taxi is heading, from its last position.'),
  line: RouteLine,
  phone: z.string().nullable().describe('Whom the call button rings.'),
  dial: z.string().optional().describe('The same as a dialler takes it: one number, with no extension.'),
  toPay: z
    .object({
      aboutEur: z.number().nullable().describe('Null while nothing is expected, or no price is known.'),
    })
    .optional()
    .describe("Set when the passenger pays the driver whatever passes their policy's cap."),
  canSendPosition: z.boolean(),
  now: Timestamp.describe("The server's time, as the passenger's clock may be wrong."),
});
export type RideView = z.infer<typeof RideView>;

/** A link outlives its ride in chats and browsers, so afterwards it tells nothing of it. */
const EndedView = RideView.pick({ status: true, phone: true, dial: true });
export type EndedView = z.infer<typeof EndedView>;

export const PassengerView = z.union([RideView, EndedView]);
export type PassengerView = z.infer<typeof PassengerView>;

export const linkExpiry = (job: Job): Instant =>
  job.closedAt
    ? addMs(job.closedAt, LINK_LIFE_AFTER_RIDE_MS)
    : addMs(later(job.scheduledAt, job.statusAt), LINK_LIFE_WHEN_IDLE_MS);

interface Phones {
  provider: string;
  driver: string;
  company: string;
}

/** Whoever can help at this point. A driver's own number is the last resort, and only during the ride. */
function phoneToCall({ status }: Job, phones: Phones): string | null {
  const providerHasIt = status !== 'received' && status !== 'rejected' && status !== 'cancelled';
  const offices = providerHasIt ? phones.provider || phones.company : phones.company || phones.provider;
  return offices || (isRide(status) && phones.driver) || null;
}

/** A member who gave no name goes by the start of their e-mail address, such as `lucia.ortega84`. */
const firstNameOf = (name: string | null) => (name && /^[\p{L}\p{M}'’]+/u.exec(name)?.[0]) ?? null;

export function passengerView(
  job: Job,
  fix: Pick<Position, 'memberId' | 'lat' | 'lng' | 'at'> | null,
  phones: Phones,
  now: Instant,
  { arrival, line }: Pick<RideView, 'arrival' | 'line'> = { arrival: null, line: [] },
): PassengerView {
  if (isFinal(job.status))
    return { status: job.status, phone: job.status === 'completed' ? null : phoneToCall(job, phones) };

  const hasPolicy = job.assistanceOrgId !== null || !isPaidByClient(job);
  const hasTaxi = isHeld(job.status);
  const isDuringRide = fix && isShownOutside(job, fix);
  // A client who has moved must not read that the taxi is there until it is.
  const isFollowing = hasClientMoved(job) && !(isDuringRide && distanceKm(fix, pickupOf(job)) <= IN_SIGHT_KM);
  return {
    status: isFollowing ? 'en_route' : job.status,
    scheduledAt: job.scheduledAt,
    timeZone: pickupTimeZone(job),
    promisedAt: isFollowing ? null : job.promisedAt,
    pickup: { address: job.pickupAddress, ...pickupOf(job) },
    ...(job.stops?.length && { stops: job.stops.map(({ address, lat, lng }) => ({ address, lat, lng })) }),
    destination: { address: job.destAddress, ...destinationOf(job) },
    plate: hasTaxi ? job.vehiclePlate : null,
    model: hasTaxi ? job.vehicleModel : null,
    driverFirstName: hasTaxi ? firstNameOf(job.driverName) : null,
    position: isDuringRide ? { lat: fix.lat, lng: fix.lng, at: fix.at } : null,
    arrival: arrival && { at: arrival.at, distanceKm: arrival.distanceKm, source: arrival.source },
    line,
    phone: phoneToCall(job, phones),
    ...(hasPolicy && isCapped(job) && { toPay: { aboutEur: expectedSplit(job)?.clientEur ?? null } }),
    canSendPosition: isBeforeArrival(job.status),
    now,
  };
}

import { z } from 'zod';
import { distanceKm, type Point } from '../common/geo';
import { type Instant, wallClock } from '../common/time';
import type { Need, RequestDetails } from '../jobs/inputs';
import { destinationOf, pickupOf } from '../jobs/model';
import { Equipment } from '../orgs/model';
import { type Area, baseOf, covers } from './coverage';
import { isOpenAt } from './hours';
import type { Provider } from './provider';

const ORDINARY_SEATS = 4;
const FAR_FROM_USUAL_KM = 150;

/** With one of these a provider gets a job only by an operator's own choice. */
const OBSTACLES = [
  'paused',
  'out_of_area',
  'works_elsewhere',
  'closed',
  'too_small',
  'no_wheelchair',
] as const;

export const Shortfall = z.enum([...OBSTACLES, 'no_area', 'seats_unknown', 'no_child_seat', 'no_pet']);
export type Shortfall = z.infer<typeof Shortfall>;

export const isObstacle = (shortfall: Shortfall): boolean =>
  OBSTACLES.some((obstacle) => obstacle === shortfall);

/** What a request asks of a provider. */
export interface Demand {
  pickup: Point;
  destination: Point;
  at: Instant;
  passengers: number;
  needs?: readonly Need[];
}

type Asked = Pick<
  RequestDetails,
  'pickupLat' | 'pickupLng' | 'destLat' | 'destLng' | 'scheduledAt' | 'passengers' | 'needs'
>;

export const demandOf = (request: Asked, now: Instant): Demand => ({
  pickup: pickupOf(request),
  destination: destinationOf(request),
  at: request.scheduledAt ?? now,
  passengers: request.passengers,
  needs: request.needs,
});

export type Capacity = Area &
  Pick<Provider, 'paused' | 'hours' | 'closedUntil' | 'timeZone' | 'seats' | 'equipment'> & {
    /** The middle of its recent pickups: the only clue to where a provider with no area works. */
    usualPickup?: Point | null;
  };

export const isClosedAt = ({ hours, closedUntil, timeZone }: Capacity, at: Instant): boolean =>
  (closedUntil !== null && at < closedUntil) ||
  (hours.length > 0 && !isOpenAt(hours, wallClock(at, timeZone)));

export function shortfallsOf(
  provider: Capacity,
  { pickup, at, passengers, needs = [] }: Demand,
): Shortfall[] {
  const { usualPickup, seats, equipment } = provider;
  const shortfalls: Shortfall[] = [];
  if (provider.paused) shortfalls.push('paused');
  if (!baseOf(provider)) {
    shortfalls.push('no_area');
    if (usualPickup && distanceKm(usualPickup, pickup) > FAR_FROM_USUAL_KM)
      shortfalls.push('works_elsewhere');
  } else if (!covers(provider, pickup)) shortfalls.push('out_of_area');
  if (isClosedAt(provider, at)) shortfalls.push('closed');
  if (passengers > (seats ?? ORDINARY_SEATS)) shortfalls.push(seats === null ? 'seats_unknown' : 'too_small');
  for (const item of Equipment.options)
    if (needs.includes(item) && !equipment.includes(item)) shortfalls.push(`no_${item}`);
  return shortfalls;
}

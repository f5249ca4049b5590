import { type FieldError, fieldError } from '../common/field-errors';
import { distanceKm, type Point } from '../common/geo';
import { DAY, type Instant, msBetween } from '../common/time';
import { MAX_DISTANCE_KM, type RequestDetails } from './inputs';
import { destinationOf, pickupOf, placesOf } from './model';

const MAX_MS_PAST = DAY;
const MAX_MS_AHEAD = 366 * DAY;
const MIDDLE_OF_SPAIN = { lat: 40, lng: -4 };

type Ends = Pick<RequestDetails, 'pickupLat' | 'pickupLng' | 'destLat' | 'destLng'> & { stops?: Point[] };

/** What a program sends when it has no position. */
const isNowhere = ({ lat, lng }: Point) => lat === 0 && lng === 0;

const stopErrors = (pickup: Point, stops: Point[] = []): FieldError[] =>
  stops.flatMap((stop, index) => {
    const field = `stops.${index}.lat`;
    if (isNowhere(stop)) return fieldError(field, 'no_place');
    return distanceKm(pickup, stop) > MAX_DISTANCE_KM
      ? fieldError(field, 'too_far_apart', MAX_DISTANCE_KM)
      : [];
  });

export function placeErrors(ends: Ends): FieldError[] {
  const [pickup, destination] = [pickupOf(ends), destinationOf(ends)];
  if (isNowhere(pickup)) return [fieldError('pickupLat', 'no_place')];
  if (isNowhere(destination)) return [fieldError('destLat', 'no_place')];
  if (distanceKm(pickup, destination) <= MAX_DISTANCE_KM) return stopErrors(pickup, ends.stops);
  // The end that is further from home is the likelier mistake.
  const isPickupAstray = distanceKm(pickup, MIDDLE_OF_SPAIN) > distanceKm(destination, MIDDLE_OF_SPAIN);
  return [fieldError(isPickupAstray ? 'pickupLat' : 'destLat', 'too_far_apart', MAX_DISTANCE_KM)];
}

function timeErrors(scheduledAt: Instant, now: Instant): FieldError[] {
  const ahead = msBetween(now, scheduledAt);
  if (ahead < -MAX_MS_PAST) return [fieldError('scheduledAt', 'over_a_day_past')];
  return ahead > MAX_MS_AHEAD ? [fieldError('scheduledAt', 'over_a_year_ahead')] : [];
}

/** What cannot be meant. In an edit, whatever stays as it was `before` is left alone. */
export function requestErrors(
  request: Ends & Pick<RequestDetails, 'scheduledAt'>,
  now: Instant,
  before?: Ends & Pick<RequestDetails, 'scheduledAt'>,
): FieldError[] {
  const isMoved = !before || JSON.stringify(placesOf(request)) !== JSON.stringify(placesOf(before));
  const { scheduledAt } = request;
  return [
    ...(isMoved ? placeErrors(request) : []),
    ...(scheduledAt && scheduledAt !== before?.scheduledAt ? timeErrors(scheduledAt, now) : []),
  ];
}

import type { Point } from '../common/geo';
import type { StopTap } from './inputs';
import { destinationOf, type Job, pickupOf, placesOf } from './model';

export type NamedPlace = Point & { address: string };

export const isSameSpot = (one: Point, other: Point | undefined): boolean =>
  one.lat === other?.lat && one.lng === other.lng;

/** Each stop with its place in the order, and when the taxi reached it. */
export const stopsOf = ({ stops = [], stopTimes = [] }: Pick<Job, 'stops' | 'stopTimes'>) =>
  stops.map((stop, index) => ({ ...stop, index, reachedAt: stopTimes[index] ?? null }));
export type JobStop = ReturnType<typeof stopsOf>[number];

export const stopsAhead = (job: Job): JobStop[] => stopsOf(job).filter(({ reachedAt }) => !reachedAt);

/** The stop that the driver's button marks next. */
export const nextStop = (job: Job): JobStop | undefined =>
  job.status === 'passenger_on_board' ? stopsAhead(job)[0] : undefined;

/** The stop that can be taken back. */
export const lastStopReached = (job: Job): JobStop | undefined =>
  job.status === 'passenger_on_board' ? stopsOf(job)[(job.stopTimes?.length ?? 0) - 1] : undefined;

export function isStopToTap(
  job: Job,
  { index, stop, undo }: Pick<StopTap, 'index' | 'stop' | 'undo'>,
): boolean {
  const due = undo ? lastStopReached(job) : nextStop(job);
  return due?.index === index && isSameSpot(due, stop ?? due);
}

/** The place that the driver should have in their navigation now. */
export const drivingTo = (job: Job): NamedPlace =>
  job.status === 'passenger_on_board'
    ? (nextStop(job) ?? { address: job.destAddress, ...destinationOf(job) })
    : { address: job.pickupAddress, ...pickupOf(job) };

/** The driver arrived, and the pickup has moved since. */
export const hasClientMoved = ({ status, pickupMovedAt, onSiteAt }: Job): boolean =>
  status === 'on_site' && !!pickupMovedAt && onSiteAt !== null && pickupMovedAt >= onSiteAt;

/** The trip is no longer the one that was priced: a place has changed, or a provisional destination is settled. */
export function isRerouted(before: Job, after: Job): boolean {
  if (before.destProvisional && !after.destProvisional) return true;
  const [was, is] = [placesOf(before), placesOf(after)];
  return was.length !== is.length || was.some((place, index) => !isSameSpot(place, is[index]));
}

type Proposal = NonNullable<Job['proposedDest']>;

/** The fields that approving a proposal gives the job. */
export const destinationFields = ({
  address,
  lat,
  lng,
  precision,
}: NamedPlace & Pick<Proposal, 'precision'>) => ({
  destAddress: address,
  destLat: lat,
  destLng: lng,
  destPrecision: precision,
  destProvisional: false,
});

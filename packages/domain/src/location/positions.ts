import { z } from 'zod';
import { Id, Latitude, Longitude, Timestamp } from '../common/fields';
import { DAY, type Instant, MINUTE, msBetween, SECOND } from '../common/time';

export const PING_INTERVAL_MS = 30 * SECOND;
/** At most one ping is kept for a driver and job in this much fix time. */
export const PING_SPACING_MS = 5 * SECOND;
export const MAX_PINGS_PER_BATCH = 1000;
/** Older than this, a driver's position counts as unknown. */
export const POSITION_FRESH_MS = 10 * MINUTE;
export const RIDE_POSITIONS_KEPT_MS = 60 * DAY;
export const IDLE_POSITIONS_KEPT_MS = DAY;
/** The app corrects its clock beyond this, so a fix from further ahead is simply wrong. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE;

export const Ping = z.object({
  jobId: Id.nullish().describe('Null for a position shared between jobs.'),
  lat: Latitude,
  lng: Longitude,
  accuracyM: z.number().min(0).max(10_000_000).nullish(),
  at: Timestamp.describe('The time of the fix.'),
});
export type Ping = z.infer<typeof Ping>;

export const Position = z.object({
  memberId: Id,
  jobId: Id.nullable(),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable(),
  at: Timestamp,
});
export type Position = z.infer<typeof Position>;

/** False for a fix from the future, or one so old that it would already have been erased. */
export function isPlausibleFix({ at, jobId }: Pick<Ping, 'at' | 'jobId'>, now: Instant): boolean {
  const age = msBetween(at, now);
  return age >= -CLOCK_TOLERANCE_MS && age < (jobId ? RIDE_POSITIONS_KEPT_MS : IDLE_POSITIONS_KEPT_MS);
}

export const isFresh = ({ at }: Pick<Position, 'at'>, now: Instant): boolean =>
  msBetween(at, now) <= POSITION_FRESH_MS;

/** The newest by fix time is the position: a late batch never moves it back. */
export const newerPosition = <T extends { at: Instant }>(known: T | null | undefined, next: T): T =>
  known && known.at >= next.at ? known : next;

/** Drops each fix that is less than `PING_SPACING_MS` before a later one of its driver and job. */
export function spacedOut(fixes: Position[]): Position[] {
  const keptAt = new Map<string, Instant>();
  return [...fixes]
    .sort((a, b) => (a.at < b.at ? 1 : a.at > b.at ? -1 : 0))
    .filter(({ memberId, jobId, at }) => {
      const ride = `${memberId} ${jobId}`;
      const next = keptAt.get(ride);
      const isKept = next === undefined || msBetween(at, next) >= PING_SPACING_MS;
      if (isKept) keptAt.set(ride, at);
      return isKept;
    });
}

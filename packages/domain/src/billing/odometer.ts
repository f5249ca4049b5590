import { distanceKm, type Point } from '../common/geo';
import { HOUR, SECOND } from '../common/time';
import { TOP_SPEED_KMH } from '../location/wild-fixes';

/** Less movement than this, or than the fixes' own error, is a standing taxi's jitter. */
const MIN_MOVE_KM = 0.003;
const JITTER_PER_ERROR = 1.5;
/** Fixes from masts and approximate permissions are vaguer than this, and are not used. */
const MAX_ERROR_M = 75;
/** A trace has a hole when it loses the taxi for this long and finds it this far away. */
const HOLE = { ms: 90 * SECOND, km: 0.5 };
/** Roads are longer than the straight line across a hole. */
const DETOUR = 1.25;
/** A jump that lasts this long is not going to be undone. */
const MAX_STRAY_MS = 60 * SECOND;

export interface Fix extends Point {
  /** Milliseconds since the epoch. */
  time: number;
  accuracyM?: number | null;
}

/** Consecutive fixes with no jump between them. */
interface Track {
  km: number;
  /** Where distance was last counted. */
  anchor: Fix;
  last: Fix;
  /** Missing from what an earlier version stored. */
  first?: Fix;
}

/** Plain JSON of a fixed size, so that a phone can store it after each fix. */
export interface Odometer {
  startedAt: number;
  track: Track | null;
  /** The fixes since a jump, until it is known whether they or `track` are right. */
  stray: Track | null;
  /** Part of the way was not seen, so the distance is an estimate. */
  hasHole: boolean;
}

export const startOdometer = (startedAt: number): Odometer => ({
  startedAt,
  track: null,
  stray: null,
  hasHole: false,
});

const trackFrom = (fix: Fix): Track => ({ km: 0, anchor: fix, last: fix, first: fix });
const errorKm = (a: Fix, b: Fix) => ((a.accuracyM ?? 0) + (b.accuracyM ?? 0)) / 1000;

const isJump = (from: Fix, to: Fix) =>
  distanceKm(from, to) - errorKm(from, to) > (TOP_SPEED_KMH * (to.time - from.time)) / HOUR;

const isHole = (from: Fix, to: Fix) => to.time - from.time > HOLE.ms && distanceKm(from, to) > HOLE.km;

function extend(track: Track, fix: Fix): Track {
  const moved = distanceKm(track.anchor, fix);
  const isJitter = moved < Math.max(MIN_MOVE_KM, JITTER_PER_ERROR * errorKm(track.anchor, fix));
  if (isJitter) return { ...track, last: fix };
  return { ...track, km: track.km + moved * (isHole(track.last, fix) ? DETOUR : 1), anchor: fix, last: fix };
}

/** Goes on from the stray fixes, leaving out the jump that led to them. */
function followStray(odometer: Odometer, track: Track, stray: Track): Odometer {
  const firstFixWasWrong = track.last.time === track.anchor.time && track.km === 0;
  const uncountedKm = distanceKm(track.last, stray.last) - stray.km;
  return {
    ...odometer,
    track: { ...stray, km: track.km + stray.km, first: firstFixWasWrong ? stray.first : track.first },
    stray: null,
    hasHole: odometer.hasHole || (!firstFixWasWrong && uncountedKm > HOLE.km),
  };
}

/** Takes fixes in order of time; vague, repeated and late ones change nothing. */
export function addFix(odometer: Odometer, fix: Fix): Odometer {
  const { track, stray } = odometer;
  const previous = (stray ?? track)?.last;
  const isNew = previous ? fix.time > previous.time : fix.time >= odometer.startedAt;
  if (!isNew || (fix.accuracyM ?? 0) > MAX_ERROR_M) return odometer;
  if (!track) return { ...odometer, track: trackFrom(fix) };

  const isNearerStray = stray && distanceKm(stray.last, fix) < distanceKm(track.last, fix);
  if (!isNearerStray && !isJump(track.last, fix)) {
    const hasHole = odometer.hasHole || isHole(track.last, fix);
    return { ...odometer, track: extend(track, fix), stray: null, hasHole };
  }

  const strayed = stray && !isJump(stray.last, fix) ? extend(stray, fix) : trackFrom(fix);
  const hasHole = odometer.hasHole || isHole((stray ?? track).last, fix);
  const next = { ...odometer, stray: strayed, hasHole };
  const strayedForMs = fix.time - (strayed.first ?? track.last).time;
  return strayedForMs >= MAX_STRAY_MS ? followStray(next, track, strayed) : next;
}

export interface Measure {
  /** To 10 m. */
  km: number;
  /** A hole in the trace was bridged. */
  isEstimate: boolean;
}

/** Where the ride was meant to start and end, which stand in for fixes that are missing there. */
export interface Ends {
  from: Point;
  to: Point;
}

/** The distance driven until `endedAt`. Null for a taxi that was never seen moving. */
export function readOdometer(
  { startedAt, track, hasHole }: Odometer,
  endedAt: number,
  ends: Ends,
): Measure | null {
  if (!track || track.km === 0) return null;
  const bridge = (from: Fix, to: Fix) =>
    isHole(from, to) && !isJump(from, to) ? DETOUR * distanceKm(from, to) : 0;
  const bridgedKm =
    (track.first ? bridge({ ...ends.from, time: startedAt }, track.first) : 0) +
    bridge(track.last, { ...ends.to, time: endedAt });
  return { km: Math.round((track.km + bridgedKm) * 100) / 100, isEstimate: hasHole || bridgedKm > 0 };
}

/** The same measure over stored fixes, in any order. */
export function measureTrace(
  fixes: readonly Fix[],
  startedAt: number,
  endedAt: number,
  ends: Ends,
): Measure | null {
  const inOrder = fixes.filter((fix) => fix.time <= endedAt).sort((a, b) => a.time - b.time);
  return readOdometer(inOrder.reduce(addFix, startOdometer(startedAt)), endedAt, ends);
}

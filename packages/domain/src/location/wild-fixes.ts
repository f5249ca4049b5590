import { distanceKm, type Point } from '../common/geo';
import { HOUR, type Instant, msBetween } from '../common/time';

export const TOP_SPEED_KMH = 200;
/** A fix that is out by less than this misleads nobody about where a taxi is. */
const TOLERATED_KM = 5;
/** This many fixes that agree with each other outweigh the ones before them. */
const FIXES_TO_CONVINCE = 3;
/** Enough of the latest fixes to tell which of them to believe. */
export const FIXES_TO_JUDGE = 2 * FIXES_TO_CONVINCE;

type Fix = Point & { at: Instant };

const isOutOfReach = (from: Fix, to: Fix) =>
  distanceKm(from, to) > TOLERATED_KM + (TOP_SPEED_KMH * msBetween(from.at, to.at)) / HOUR;

/** A trace, oldest first, without the fixes that no car could have reached and that later ones do not bear out. */
export function withoutWildFixes<T extends Fix>(fixes: readonly T[]): T[] {
  let believed: T[] = [];
  let doubted: T[] = [];
  for (const fix of fixes) {
    const [last, lastDoubted] = [believed.at(-1), doubted.at(-1)];
    if (!last || !isOutOfReach(last, fix)) {
      believed.push(fix);
      doubted = [];
      continue;
    }
    doubted = lastDoubted && !isOutOfReach(lastDoubted, fix) ? [...doubted, fix] : [fix];
    if (doubted.length < FIXES_TO_CONVINCE) continue;
    if (believed.length === 1) believed = [];
    believed.push(...doubted);
    doubted = [];
  }
  // A first fix is often an old one that the phone had kept, so alone it outweighs nothing.
  return believed.length === 1 && doubted.length > 0 ? doubted : believed;
}

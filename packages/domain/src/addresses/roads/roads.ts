import { distanceKm, type Point } from '../../common/geo';
import type { AddressEntry, Marks } from '../entry';
import { between, firstAtOrAfter, markAt } from '../marks';
import type { Suggestion } from '../suggestion';
import type { RoadQuery } from './road-query';

/** A straight line across a longer gap strays too far from the road to send a taxi there. */
export const MAX_GAP_KM = 20;
/** This close to a known point, the gap beyond it does not matter. */
const NEAR_A_POINT_KM = 2;
/** Kilometre posts and the points measured beside them disagree by up to about this much. */
const SLACK_KM = 1.5;

export class Roads {
  private readonly marksByCode = new Map<string, Marks>();

  add({ name, marks }: AddressEntry): void {
    if (marks) this.marksByCode.set(name, marks);
  }

  has(code: string): boolean {
    return this.marksByCode.has(code);
  }

  locate({ codes, km }: RoadQuery): Suggestion | undefined {
    for (const code of [...codes, ...codes.map(twinOf)]) {
      const marks = this.marksByCode.get(code);
      const position = marks && locateKilometre(marks, km);
      if (position) {
        return { id: `road/${code}/${km}`, label: `${code} km ${km}`, ...position, precision: 'kilometre' };
      }
    }
    return undefined;
  }
}

/**
 * The toll stretches of a motorway are signed `AP` and carry on its kilometres, and callers say either.
 * The six motorways out of Madrid took over the count of the national roads, whose names live on.
 */
function twinOf(code: string): string {
  return code.startsWith('A-') ? code.replace('A-', 'AP-') : code.replace(/^(AP-|N-(?=[1-6]$))/, 'A-');
}

function locateKilometre(marks: Marks, km: number): Point | undefined {
  const kmAt = (index: number) => marks.numbers[index] ?? NaN;
  /** No road is shorter than the straight line; where it seems so, a point is wrong or the count restarts. */
  const areJoined = (from: number, to: number) => {
    const gap = kmAt(to) - kmAt(from);
    return gap <= MAX_GAP_KM && distanceKm(markAt(marks, from), markAt(marks, to)) <= gap + SLACK_KM;
  };
  const above = firstAtOrAfter(marks.numbers, km);
  const below = above - 1;
  if (kmAt(above) === km) return markAt(marks, above);
  const pairs = [
    [below, above],
    [below - 1, above],
    [below, above + 1],
  ] as const;
  for (const [from, to] of pairs) if (areJoined(from, to)) return between(marks, from, to, km);

  // Just past the end of a known stretch, the road goes on the way that it was heading.
  const [end, inwards] = kmAt(above) - km < km - kmAt(below) || below < 0 ? [above, 1] : [below, -1];
  const beyond = Math.abs(km - kmAt(end));
  if (!(beyond <= NEAR_A_POINT_KM)) return undefined;
  let inner = end + inwards;
  while (Math.abs(kmAt(inner) - kmAt(end)) < beyond) inner += inwards;
  if (areJoined(Math.min(end, inner), Math.max(end, inner))) return between(marks, end, inner, km);
  return beyond <= NEAR_A_POINT_KM / 2 ? markAt(marks, end) : undefined;
}

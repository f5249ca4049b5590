import { distanceKm, type Point } from '../../common/geo';
import { entryId, type AddressEntry, type Marks } from '../entry';
import { KM_PER_DEGREE } from '../grid';
import { between, firstAtOrAfter, markAt } from '../marks';
import type { Suggestion } from '../suggestion';
import type { RoadQuery } from './road-query';

/** A straight line across a longer gap strays too far from the road to send a taxi there. */
export const MAX_GAP_KM = 20;
/** This close to a known point, the gap beyond it does not matter. */
const NEAR_A_POINT_KM = 2;
/** Kilometre posts and the points measured beside them disagree by up to about this much. */
const SLACK_KM = 1.5;
/** Answers this close are one place, known from two sources or on two carriageways. */
const SAME_PLACE_KM = 5;
/** The longest toll stretch that carries on a motorway's count, from either end. */
const TWIN_REACH_KM = 80;
/** How far a road strays from the line between two posts that are at most `NEAR_A_POINT_KM` apart. */
const ON_ROAD_KM = 0.15;

/** No road is shorter than the straight line; where it seems so, a point is wrong or the count restarts. */
export function areOnOneStretch(from: Point, to: Point, gapKm: number): boolean {
  return gapKm <= MAX_GAP_KM && distanceKm(from, to) <= gapKm + SLACK_KM;
}

/** Each code has stretches: from several files, or because two regions each have a road of that name. */
export class Roads {
  private readonly stretchesByCode = new Map<string, Map<string, AddressEntry>>();

  add(entry: AddressEntry): void {
    const stretches = this.stretchesByCode.get(entry.name) ?? new Map<string, AddressEntry>();
    this.stretchesByCode.set(entry.name, stretches.set(entryId(entry), entry));
  }

  remove(entry: AddressEntry): void {
    this.stretchesByCode.get(entry.name)?.delete(entryId(entry));
  }

  has(code: string): boolean {
    return !!this.stretchesByCode.get(code)?.size;
  }

  /** Every place that the query may mean. */
  locate({ codes, km, exit }: RoadQuery): Suggestion[] {
    for (const code of exit === undefined ? [] : [...codes, ...codes.map(twinOf)]) {
      const exits = distinct(
        this.columns(code, 'exits').flatMap((marks) => locateExit(marks, km, exit) ?? []),
      );
      const name = `salida ${km}${exit?.toUpperCase()}`;
      if (exits.length > 0) return suggestions(code, name, exits, !codes.includes(code));
    }
    for (const code of [...codes, ...codes.map(twinOf)]) {
      const points = this.pointsAt(code, km);
      const [point] = points;
      if (!point) continue;
      // Most exits are numbered by their kilometre, but toll roads count theirs one by one.
      const mayBeOtherExit =
        exit !== undefined && (code.startsWith('AP-') || this.columns(code, 'exits').length > 0);
      const isOtherRoad = !codes.includes(code) && !this.mayCarryOn(codes, code, km, point);
      return suggestions(code, `km ${km}`, points, mayBeOtherExit || isOtherRoad);
    }
    return [];
  }

  /** Such as `A-6 km 47`, for a point between two known ones. */
  nameAt(point: Point): string | undefined {
    let nearest: string | undefined;
    let least = ON_ROAD_KM;
    for (const [code, stretches] of this.stretchesByCode) {
      for (const { marks } of stretches.values()) {
        for (let at = 0; marks && at < marks.lats.length; at++) {
          if (Math.abs((marks.lats[at] ?? 0) - point.lat) * KM_PER_DEGREE > NEAR_A_POINT_KM) continue;
          const { km, offKm } = project(marks, at, point);
          if (offKm < least) [nearest, least] = [`${code} km ${Math.round(km * 10) / 10}`, offKm];
        }
      }
    }
    return nearest;
  }

  private columns(code: string, field: 'marks' | 'exits'): Marks[] {
    return [...(this.stretchesByCode.get(code)?.values() ?? [])].flatMap((entry) => entry[field] ?? []);
  }

  /** The best attested first. A lone post that others contradict has the wrong number or the wrong road. */
  private pointsAt(code: string, km: number): Point[] {
    const found = this.columns(code, 'marks').flatMap((marks) => {
      const point = locateKilometre(marks, km);
      const after = firstAtOrAfter(marks.numbers, km);
      const gap = Math.min(...[after - 1, after].map((at) => Math.abs((marks.numbers[at] ?? Infinity) - km)));
      return point ? { point, gap, count: marks.numbers.length } : [];
    });
    const trusted = found.some(({ count }) => count > 1) ? found.filter(({ count }) => count > 1) : found;
    return distinct(trusted.sort((a, b) => a.gap - b.gap || b.count - a.count).map(({ point }) => point));
  }

  /** Whether a point of a twin road lies where the count of the road that was typed would reach. */
  private mayCarryOn(typed: string[], twin: string, km: number, point: Point): boolean {
    const own = typed.filter((code) => twinOf(code) === twin).flatMap((code) => this.columns(code, 'marks'));
    const reaches = (marks: Marks) =>
      marks.numbers.some((known, at) => {
        const gap = Math.abs(known - km);
        return gap <= TWIN_REACH_KM && distanceKm(markAt(marks, at), point) <= gap + SAME_PLACE_KM;
      });
    return own.length === 0 || own.some(reaches);
  }
}

function distinct(points: Point[]): Point[] {
  return points.filter(
    (point, at) => !points.slice(0, at).some((other) => distanceKm(other, point) < SAME_PLACE_KM),
  );
}

function suggestions(code: string, spot: string, points: Point[], guess: boolean): Suggestion[] {
  return points.map((point, at) => ({
    id: `road/${code}/${spot.replace('km ', '').replace(' ', '/')}${at ? `~${at}` : ''}`,
    label: `${code} ${spot}`,
    ...point,
    precision: 'kilometre',
    guess,
  }));
}

/**
 * The toll stretches of a motorway are signed `AP` and carry on its kilometres, and callers say either.
 * The six motorways out of Madrid took over the count of the national roads, whose names live on.
 */
function twinOf(code: string): string {
  return code.startsWith('A-') ? code.replace('A-', 'AP-') : code.replace(/^(AP-|N-(?=[1-6]$))/, 'A-');
}

function locateExit(exits: Marks, number: number, letter = ''): Point | undefined {
  const lettered = exits.numbers.findIndex(
    (own, at) => own === number && (exits.letters?.[at] ?? '').includes(letter),
  );
  const at = lettered < 0 ? exits.numbers.indexOf(number) : lettered;
  return at < 0 ? undefined : markAt(exits, at);
}

/** The spot nearest to a point on the line from one mark to the next. */
function project(marks: Marks, at: number, point: Point): { km: number; offKm: number } {
  const [from = NaN, to = Infinity] = marks.numbers.slice(at, at + 2);
  const before = distanceKm(markAt(marks, at), point);
  if (to - from > NEAR_A_POINT_KM || before > NEAR_A_POINT_KM) return { km: from, offKm: before };
  const length = distanceKm(markAt(marks, at), markAt(marks, at + 1));
  const after = distanceKm(markAt(marks, at + 1), point);
  const share = (before ** 2 - after ** 2 + length ** 2) / (2 * length ** 2) || 0;
  const km = from + Math.min(1, Math.max(0, share)) * (to - from);
  return { km, offKm: distanceKm(between(marks, at, at + 1, km), point) };
}

function locateKilometre(marks: Marks, km: number): Point | undefined {
  const kmAt = (index: number) => marks.numbers[index] ?? NaN;
  const areJoined = (from: number, to: number) =>
    areOnOneStretch(markAt(marks, from), markAt(marks, to), kmAt(to) - kmAt(from));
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

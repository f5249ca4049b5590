import { distanceKm, type Point } from '../common/geo';
import type { Marks } from './entry';
import { between, firstAtOrAfter, markAt } from './marks';
import { alongStreet } from './street-curve';

export interface Door {
  number: number;
  /** `b` or `bis`; blank for most doors. */
  letter: string;
}

export interface DoorPosition {
  point: Point;
  precision: 'door' | 'interpolated' | 'street';
  /** The listed door itself, or the nearest one. */
  index: number;
}

/** Between two doors this close, the street is as good as straight. */
const STRAIGHT_STRETCH_KM = 0.2;
/** Further than this from every listed number, a door is only somewhere on the street. */
const MAX_NUMBERS_FROM_LISTED = 20;
/** Further than this past the last listed number, the street has probably ended. */
const MAX_NUMBERS_PAST_END = 60;

const STRAY_KM = 0.2;
/** Neighbours further apart than this may have a bend or a whole estate between them. */
const MAX_NUMBERS_AROUND_STRAY = 30;

/**
 * Where a door is: as listed, or among the listed doors on its side of the street. A square's numbers go
 * round it, so carrying on past the last one would leave it.
 */
export function locateDoor(marks: Marks, { number, letter }: Door, isSquare: boolean): DoorPosition {
  const { numbers, letters } = marks;
  const first = firstAtOrAfter(numbers, number);
  if (numbers[first] === number) {
    let index = first;
    while (numbers[index] === number && (letters?.[index] ?? '') !== letter) index++;
    if (numbers[index] !== number) index = first;
    const corrected = correctionOfStray(marks, index, number);
    if (corrected) return { point: corrected, precision: 'interpolated', index };
    return { point: markAt(marks, index), precision: 'door', index };
  }

  const below = nextOnSide(numbers, number, first - 1, -1);
  const above = nextOnSide(numbers, number, first, 1);
  const gapTo = (index: number) => Math.abs((numbers[index] ?? Infinity) - number);
  const index = first > 0 && gapTo(first - 1) <= gapTo(first) ? first - 1 : first;
  const isEnclosed = below >= 0 && above < numbers.length;
  if (isEnclosed && distanceKm(markAt(marks, below), markAt(marks, above)) <= STRAIGHT_STRETCH_KM) {
    return { point: between(marks, below, above, number), precision: 'interpolated', index };
  }
  const isOutside = first === 0 || first === numbers.length;
  const isPastEnd = isOutside && (gapTo(index) > MAX_NUMBERS_PAST_END || isSquare);
  return {
    point: isPastEnd ? markAt(marks, index) : alongStreet(marks, first, number),
    precision: gapTo(index) <= MAX_NUMBERS_FROM_LISTED ? 'interpolated' : 'street',
    index,
  };
}

/** The nearest index in one direction whose number is odd or even like `number`; out of range if none is. */
function nextOnSide(numbers: readonly number[], number: number, from: number, step: number): number {
  let index = from;
  while (index >= 0 && ((numbers[index] ?? number) - number) % 2 !== 0) index += step;
  return index;
}

/** Where a listed door belongs, if its neighbours agree with each other and it lies far from both. */
function correctionOfStray(marks: Marks, index: number, number: number): Point | undefined {
  // A record imported with its own id is the organisation's word on where it is.
  if (marks.ids?.[index]) return undefined;
  const { numbers } = marks;
  const below = nextOnSide(numbers, number, firstAtOrAfter(numbers, number) - 1, -1);
  const above = nextOnSide(numbers, number, firstAtOrAfter(numbers, number + 1), 1);
  if (below < 0 || (numbers[above] ?? Infinity) - (numbers[below] ?? 0) > MAX_NUMBERS_AROUND_STRAY)
    return undefined;
  const km = (from: number, to: number) => distanceKm(markAt(marks, from), markAt(marks, to));
  const fromBelow = km(index, below);
  if (fromBelow <= STRAY_KM) return undefined;
  const isStray = Math.min(fromBelow, km(index, above)) > Math.max(STRAY_KM, km(below, above));
  return isStray ? between(marks, below, above, number) : undefined;
}

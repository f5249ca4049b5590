import { distanceKm, type Point } from '../common/geo';
import type { Marks } from './entry';
import { between, firstAtOrAfter, markAt, roundDegrees } from './marks';

export interface Door {
  number: number;
  /** `b` or `bis`; blank for most doors. */
  letter: string;
}

export interface DoorPosition extends Point {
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

const FITTED_DOORS_EACH_WAY = 10;
/** The two sides of a street often count at different paces. */
const OTHER_SIDE_WEIGHT = 0.05;
/** Keeps two adjacent doors from setting the direction of a whole street. */
const SLOPE_DAMPING = 15;

/** Where a door is: as listed, or among the listed doors on its side of the street. */
export function locateDoor(marks: Marks, { number, letter }: Door): DoorPosition {
  const { numbers, letters } = marks;
  const first = firstAtOrAfter(numbers, number);
  if (numbers[first] === number) {
    let index = first;
    while (numbers[index] === number && (letters?.[index] ?? '') !== letter) index++;
    if (numbers[index] !== number) index = first;
    return { ...markAt(marks, index), precision: 'door', index };
  }

  const below = nextOnSide(numbers, number, first - 1, -1);
  const above = nextOnSide(numbers, number, first, 1);
  const gapTo = (index: number) => Math.abs((numbers[index] ?? Infinity) - number);
  const index = gapTo(first - 1) <= gapTo(first) ? first - 1 : first;
  if (distanceKm(markAt(marks, below), markAt(marks, above)) <= STRAIGHT_STRETCH_KM) {
    return { ...between(marks, below, above, number), precision: 'interpolated', index };
  }
  const isPastEnd = (first === 0 || first === numbers.length) && gapTo(index) > MAX_NUMBERS_PAST_END;
  const position = isPastEnd ? markAt(marks, index) : fitAmongNeighbours(marks, first, number);
  return {
    ...position,
    precision: gapTo(index) <= MAX_NUMBERS_FROM_LISTED ? 'interpolated' : 'street',
    index,
  };
}

/** The nearest index in one direction whose number is odd or even like `number`; out of range if none is. */
function nextOnSide(numbers: readonly number[], number: number, from: number, step: number): number {
  let index = from;
  while (((numbers[index] ?? number) - number) % 2 !== 0) index += step;
  return index;
}

/** A weighted least-squares line through the doors around `number`, which follows bends and rides out stray points. */
function fitAmongNeighbours(marks: Marks, at: number, number: number): Point {
  const start = Math.max(0, at - FITTED_DOORS_EACH_WAY);
  const doors = marks.numbers.slice(start, at + FITTED_DOORS_EACH_WAY).map((listed, offset) => {
    const sideWeight = (listed - number) % 2 === 0 ? 1 : OTHER_SIDE_WEIGHT;
    const weight = sideWeight / (3 + Math.abs(listed - number)) ** 1.5;
    return { listed, weight, point: markAt(marks, start + offset) };
  });
  const totalWeight = doors.reduce((sum, door) => sum + door.weight, 0);
  const mean = (value: (door: (typeof doors)[number]) => number) =>
    doors.reduce((sum, door) => sum + door.weight * value(door), 0) / totalWeight;
  const centre = mean((door) => door.listed);
  const spread = mean((door) => (door.listed - centre) ** 2) + SLOPE_DAMPING;
  const fit = (axis: keyof Point) => {
    const middle = mean((door) => door.point[axis]);
    const slope = mean((door) => (door.listed - centre) * (door.point[axis] - middle)) / spread;
    return roundDegrees(middle + slope * (number - centre));
  };
  return { lat: fit('lat'), lng: fit('lng') };
}

import type { Point } from '../common/geo';
import type { Marks } from './entry';

export function markAt({ lats, lngs }: Marks, index: number): Point {
  return { lat: lats[index] ?? NaN, lng: lngs[index] ?? NaN };
}

/** The index of the first of the sorted numbers that is not below `number`; their length if all are. */
export function firstAtOrAfter(numbers: ArrayLike<number>, number: number): number {
  let low = 0;
  let high = numbers.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((numbers[middle] ?? Infinity) < number) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** To six decimals, which is a tenth of a metre. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

/** The point that `number` has on the straight line through two marks. */
export function between(marks: Marks, fromIndex: number, toIndex: number, number: number): Point {
  const from = markAt(marks, fromIndex);
  const to = markAt(marks, toIndex);
  const start = marks.numbers[fromIndex] ?? NaN;
  const share = (number - start) / ((marks.numbers[toIndex] ?? NaN) - start);
  return {
    lat: roundDegrees(from.lat + share * (to.lat - from.lat)),
    lng: roundDegrees(from.lng + share * (to.lng - from.lng)),
  };
}

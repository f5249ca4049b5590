import { distanceKm, type Point } from '../common/geo';
import type { Marks } from './entry';
import { between, firstAtOrAfter, markAt } from './marks';
import type { Door } from './readings';

export interface DoorPosition extends Point {
  precision: 'door' | 'interpolated' | 'street';
  /** The listed door itself, or the nearest one. */
  index: number;
}

/** How far the number may be from the last listed door and still count as beside it. */
const MAX_NUMBERS_PAST_END = 12;
/** Over a longer stretch, doors across the road say more about its bends than the two ends do. */
const MAX_BLIND_STRETCH_KM = 0.35;
/** With no listed door for this long, the result is only somewhere on the street. */
const MAX_INTERPOLATED_KM = 1.5;

/** Where a door is: as listed, or between the listed doors on its side of the street. */
export function locateDoor(marks: Marks, { number, letter }: Door): DoorPosition {
  const { numbers, letters } = marks;
  const first = firstAtOrAfter(numbers, number);
  if (numbers[first] === number) {
    let index = first;
    while (numbers[index] === number && (letters?.[index] ?? '') !== letter) index++;
    if (numbers[index] !== number) index = first;
    return { ...markAt(marks, index), precision: 'door', index };
  }

  const onItsSide = (step: number, from: number) => {
    let index = from;
    while (index >= 0 && index < numbers.length && (numbers[index] ?? 0) % 2 !== number % 2) index += step;
    return numbers[index] === undefined ? undefined : index;
  };
  const gapTo = (index: number | undefined) => Math.abs((numbers[index ?? -1] ?? Infinity) - number);
  let below = onItsSide(-1, first - 1);
  let above = onItsSide(1, first);
  const stretchKm = () =>
    below === undefined || above === undefined
      ? Infinity
      : distanceKm(markAt(marks, below), markAt(marks, above));

  if (stretchKm() > MAX_BLIND_STRETCH_KM && Math.min(gapTo(below), gapTo(above)) > 4) {
    if (below === undefined && first > 0) below = first - 1;
    if (above === undefined && first < numbers.length) above = first;
  }
  const index = (gapTo(below) <= gapTo(above) ? below : above) ?? Math.min(first, numbers.length - 1);
  if (below !== undefined && above !== undefined) {
    const precision = stretchKm() <= MAX_INTERPOLATED_KM ? 'interpolated' : 'street';
    return { ...between(marks, below, above, number), precision, index };
  }
  const precision = gapTo(index) <= MAX_NUMBERS_PAST_END ? 'interpolated' : 'street';
  return { ...markAt(marks, index), precision, index };
}

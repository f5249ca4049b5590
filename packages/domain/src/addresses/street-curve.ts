import type { Point } from '../common/geo';
import type { Marks } from './entry';
import { roundDegrees } from './marks';

const DOORS_OF_EACH_SIDE = 5;
const SEARCHED_DOORS_EACH_WAY = 25;

// Relative variances, chosen by hiding listed doors and placing them again.
const ORIGIN_VARIANCE = 1e6;
const COURSE_VARIANCE = 170_000;
/** How many door numbers a street keeps its direction for. */
const COURSE_LENGTH = 240;
const SIDE_DRIFT_VARIANCE = 9;
const SIDE_PACE_VARIANCE = 0.02;
const SURVEY_VARIANCE = 7;

/**
 * Places an unlisted door by kriging. Both sides of a street share one smooth course, and each drifts
 * from it as it counts at its own pace. So the other side lends its bends, and the door's own its offset.
 */
export function alongStreet(marks: Marks, at: number, number: number): Point {
  const doors = nearestOfEachSide(marks.numbers, at, number);
  const weights = weightsOf(
    doors.map((index) => marks.numbers[index] ?? NaN),
    number,
  );
  const blend = (degrees: readonly number[]) => {
    const origin = degrees[doors[0] ?? 0] ?? NaN;
    return roundDegrees(
      doors.reduce(
        (sum, index, row) => sum + (weights[row] ?? 0) * ((degrees[index] ?? NaN) - origin),
        origin,
      ),
    );
  };
  return { lat: blend(marks.lats), lng: blend(marks.lngs) };
}

/** The indexes of the doors, found by walking outwards from `at`. */
function nearestOfEachSide(numbers: readonly number[], at: number, number: number): number[] {
  const doors: number[] = [];
  const [start, end] = [
    Math.max(0, at - SEARCHED_DOORS_EACH_WAY),
    Math.min(numbers.length, at + SEARCHED_DOORS_EACH_WAY),
  ];
  let [below, above, odd] = [at - 1, at, 0];
  while ((below >= start || above < end) && doors.length < 2 * DOORS_OF_EACH_SIDE) {
    const goesDown =
      above === end || (below >= start && number - (numbers[below] ?? 0) <= (numbers[above] ?? 0) - number);
    const index = goesDown ? below-- : above++;
    const isOdd = (numbers[index] ?? 0) % 2 === 1;
    if ((isOdd ? odd : doors.length - odd) === DOORS_OF_EACH_SIDE) continue;
    doors.push(index);
    if (isOdd) odd++;
  }
  return doors;
}

/** How much the positions of two door numbers say about each other. */
function covariance(a: number, b: number): number {
  const apart = Math.abs(a - b) / COURSE_LENGTH;
  const course = ORIGIN_VARIANCE + COURSE_VARIANCE * (1 + apart) * Math.exp(-apart);
  const isSameSide = (a - b) % 2 === 0;
  return isSameSide ? course + SIDE_DRIFT_VARIANCE * Math.min(a, b) + SIDE_PACE_VARIANCE * a * b : course;
}

/** The share of each listed door in the position of `wanted`, by Gaussian elimination of their covariances. */
function weightsOf(listed: readonly number[], wanted: number): number[] {
  const weights = listed.map((number) => covariance(number, wanted));
  // The matrix is symmetric, so each row is kept from its diagonal on, and needs no pivoting.
  const rows = listed.map((number, row) =>
    listed.map((other, column) =>
      column < row ? 0 : covariance(number, other) + (column === row ? SURVEY_VARIANCE : 0),
    ),
  );
  rows.forEach((pivot, column) => {
    for (let below = column + 1; below < rows.length; below++) {
      const row = rows[below] ?? [];
      const share = (pivot[below] ?? 0) / (pivot[column] ?? 1);
      for (let at = below; at < row.length; at++) row[at] = (row[at] ?? 0) - share * (pivot[at] ?? 0);
      weights[below] = (weights[below] ?? 0) - share * (weights[column] ?? 0);
    }
  });
  for (let column = rows.length - 1; column >= 0; column--) {
    const row = rows[column] ?? [];
    let rest = weights[column] ?? 0;
    for (let at = column + 1; at < row.length; at++) rest -= (row[at] ?? 0) * (weights[at] ?? 0);
    weights[column] = rest / (row[column] ?? 1);
  }
  return weights;
}

import type { Point } from '../common/geo';
import type { Marks } from './entry';
import { markAt, roundDegrees } from './marks';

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
  const doors = nearestOfEachSide(marks, at, number);
  const weights = solve(
    doors.map((door) => [
      ...doors.map((other) => covariance(door.number, other.number) + (door === other ? SURVEY_VARIANCE : 0)),
      covariance(door.number, number),
    ]),
  );
  const blend = (axis: keyof Point) => {
    const origin = doors[0]?.point[axis] ?? NaN;
    return roundDegrees(
      doors.reduce((sum, { point }, row) => sum + (weights[row] ?? 0) * (point[axis] - origin), origin),
    );
  };
  return { lat: blend('lat'), lng: blend('lng') };
}

function nearestOfEachSide(marks: Marks, at: number, number: number): { number: number; point: Point }[] {
  const start = Math.max(0, at - SEARCHED_DOORS_EACH_WAY);
  const around = marks.numbers
    .slice(start, at + SEARCHED_DOORS_EACH_WAY)
    .map((listed, offset) => ({ listed, index: start + offset }))
    .sort((a, b) => Math.abs(a.listed - number) - Math.abs(b.listed - number));
  return [0, 1]
    .flatMap((side) => around.filter(({ listed }) => listed % 2 === side).slice(0, DOORS_OF_EACH_SIDE))
    .map(({ listed, index }) => ({ number: listed, point: markAt(marks, index) }));
}

/** How much the positions of two door numbers say about each other. */
function covariance(a: number, b: number): number {
  const apart = Math.abs(a - b) / COURSE_LENGTH;
  const course = ORIGIN_VARIANCE + COURSE_VARIANCE * (1 + apart) * Math.exp(-apart);
  const isSameSide = (a - b) % 2 === 0;
  return isSameSide ? course + SIDE_DRIFT_VARIANCE * Math.min(a, b) + SIDE_PACE_VARIANCE * a * b : course;
}

/** Gauss-Jordan elimination of rows that end in their right-hand side. Covariances need no pivoting. */
function solve(rows: number[][]): number[] {
  for (const [column, pivot] of rows.entries()) {
    for (const row of rows) {
      if (row === pivot) continue;
      const share = (row[column] ?? 0) / (pivot[column] ?? 1);
      for (let at = column; at < row.length; at++) row[at] = (row[at] ?? 0) - share * (pivot[at] ?? 0);
    }
  }
  return rows.map((row, column) => (row.at(-1) ?? 0) / (row[column] ?? 1));
}

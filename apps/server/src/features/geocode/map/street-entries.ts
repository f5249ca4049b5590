import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { append } from '@taxi/domain/addresses/names/vocabulary';
import { distanceKm, type Point } from '@taxi/domain/common/geo';
import { MAX_MARKS } from '../import/draft';
import { MarkColumns } from '../import/mark-columns';
import type { Localities } from './localities';
import { meanOf, type Shapes } from './shapes';
import type { Sighting } from './survey';

interface Placed extends Sighting {
  points: Point[];
  /** A door's building, or the middle of a way. */
  point: Point;
}

/** About 400 m. Parts of a name in touching cells are one street; others are namesakes in two villages. */
const CELL_DEGREES = 0.004;
const CELLS_PER_ROW = 100_000;
const NEIGHBOURS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column));
const MAX_ALIASES = 4;

const cellOf = ({ lat, lng }: Point) =>
  Math.floor(lat / CELL_DEGREES) * CELLS_PER_ROW + Math.floor(lng / CELL_DEGREES);

function connectedGroups(parts: Placed[]): Placed[][] {
  if (parts.length === 1) return [parts];
  const byCell = new Map<number, Placed[]>();
  for (const part of parts) for (const point of part.points) append(byCell, cellOf(point), part);
  const left = new Set(parts);
  const groups: Placed[][] = [];
  for (const first of left) {
    const group = [first];
    left.delete(first);
    // The group grows while it is walked.
    for (const { points } of group) {
      for (const cell of points.map(cellOf)) {
        for (const step of NEIGHBOURS) {
          for (const part of byCell.get(cell + step) ?? []) if (left.delete(part)) group.push(part);
          byCell.delete(cell + step);
        }
      }
    }
    groups.push(group);
  }
  return groups;
}

function streetOf(parts: Placed[], town: string): AddressEntry {
  const middle = meanOf(parts.map(({ point }) => point));
  const ways = parts.filter(({ door }) => !door);
  // The street's own ways spell its name best, and lie on it.
  const { name, point } = (ways.length > 0 ? ways : parts).reduce((nearest, part) =>
    distanceKm(part.point, middle) < distanceKm(nearest.point, middle) ? part : nearest,
  );
  const doors = new MarkColumns();
  const postcodes = new Set<number>();
  for (const { door, point, postcode } of parts) {
    if (!door || doors.length >= MAX_MARKS || doors.indexOf(door) >= 0) continue;
    doors.set(doors.length, { ...door, ...point, postcode, id: '', label: '' });
    if (postcode) postcodes.add(postcode);
  }
  const marks = doors.length > 0 ? doors.sorted() : undefined;
  const [postcode] = postcodes.size === 1 ? postcodes : [];
  if (marks && postcode) marks.postcodes = undefined;
  const aliases = [...new Set(ways.flatMap((way) => way.aliases))].slice(0, MAX_ALIASES);
  return { kind: 'street', name, town, ...point, aliases, postcode, marks };
}

/** The streets of one name: one in each town, or in each of its villages, that has it. */
export function streetEntries(sightings: Sighting[], shapes: Shapes, localities: Localities): AddressEntry[] {
  const byTown = new Map<string, Placed[]>();
  for (const sighting of sightings) {
    const points = shapes.pointsOf(sighting.shape);
    const middle = points[points.length >> 1];
    if (!middle) continue;
    const point = sighting.door ? meanOf(points) : middle;
    append(byTown, localities.townAt(point), {
      ...sighting,
      point,
      points: sighting.door ? [point] : points,
    });
  }
  return [...byTown].flatMap(([town, parts]) => connectedGroups(parts).map((group) => streetOf(group, town)));
}

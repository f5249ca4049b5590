import { firstAtOrAfter, roundDegrees } from '@taxi/domain/addresses/marks';
import type { Point } from '@taxi/domain/common/geo';
import type { OsmNode, PbfFile } from './pbf-file';

/** A number that stands for a list of nodes. */
export type Shape = number;

const UNITS_PER_DEGREE = 1e7;
const NOT_IN_FILE = 2 ** 31 - 1;

/** Numbers outside the JavaScript heap, whose default limit a country's would pass. */
class Column {
  length = 0;
  values = new Float64Array(1024);

  push(value: number): void {
    if (this.length === this.values.length) {
      const longer = new Float64Array(Math.ceil(this.length * 1.5));
      longer.set(this.values);
      this.values = longer;
    }
    this.values[this.length++] = value;
  }
}

/** A file gives positions only for nodes. Shapes are noted as node ids first, and all placed in one more reading. */
export class Shapes {
  private readonly nodeIds = new Column();
  private readonly ends = new Column();
  private sortedIds = new Float64Array();
  private positions = new Int32Array();

  /** Keeps at most `limit` of the nodes, evenly spaced, with the first and the last. */
  add(nodeIds: readonly number[], limit = Infinity): Shape {
    const count = Math.min(nodeIds.length, limit);
    const step = (nodeIds.length - 1) / Math.max(1, count - 1);
    for (let at = 0; at < count; at++) this.nodeIds.push(nodeIds[Math.round(at * step)] ?? NaN);
    this.ends.push(this.nodeIds.length);
    return this.ends.length - 1;
  }

  async placeFrom(file: PbfFile): Promise<void> {
    const ids = this.nodeIds.values.slice(0, this.nodeIds.length).sort();
    const positions = new Int32Array(2 * ids.length).fill(NOT_IN_FILE);
    let at = 0;
    let previousId = -Infinity;
    await file.reread('node', 'placing', ({ id, lat, lon }: OsmNode) => {
      // Nodes nearly always come in order, so the next one wanted is where the last search ended.
      if (id < previousId || (ids[at] ?? Infinity) < id) at = firstAtOrAfter(ids, id);
      previousId = id;
      if (ids[at] !== id) return;
      positions[2 * at] = Math.round(lat * UNITS_PER_DEGREE);
      positions[2 * at + 1] = Math.round(lon * UNITS_PER_DEGREE);
    });
    this.sortedIds = ids;
    this.positions = positions;
  }

  /** Without the nodes that the extract's edge has cut off. */
  pointsOf(shape: Shape): Point[] {
    const points: Point[] = [];
    for (let node = this.ends.values[shape - 1] ?? 0; node < (this.ends.values[shape] ?? 0); node++) {
      const at = 2 * firstAtOrAfter(this.sortedIds, this.nodeIds.values[node] ?? NaN);
      const [lat = NOT_IN_FILE, lng = NOT_IN_FILE] = [this.positions[at], this.positions[at + 1]];
      if (lat !== NOT_IN_FILE)
        points.push({ lat: roundDegrees(lat / UNITS_PER_DEGREE), lng: roundDegrees(lng / UNITS_PER_DEGREE) });
    }
    return points;
  }

  centreOf(shape: Shape): Point | undefined {
    const points = this.pointsOf(shape);
    return points.length > 1 ? meanOf(points) : points[0];
  }
}

export function meanOf(points: readonly Point[]): Point {
  const mean = (axis: keyof Point) =>
    roundDegrees(points.reduce((sum, point) => sum + point[axis], 0) / points.length);
  return { lat: mean('lat'), lng: mean('lng') };
}

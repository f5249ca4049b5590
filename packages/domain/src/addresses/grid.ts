import { distanceKm, type Point } from '../common/geo';
import { append } from './names/vocabulary';

export const KM_PER_DEGREE = 111;
const CELLS_PER_ROW = 40_000;
/** Keeps a search near a pole from going round the world. */
const MIN_WIDTH_OF_A_DEGREE = 0.2;

/** Finds things by where they are. */
export class Grid<Item> {
  private readonly cells = new Map<number, Item[]>();

  constructor(
    private readonly cellDegrees: number,
    private readonly pointOf: (item: Item) => Point,
  ) {}

  add(item: Item): void {
    append(this.cells, this.cellOf(item), item);
  }

  remove(item: Item): void {
    const items = this.cells.get(this.cellOf(item)) ?? [];
    if (items.includes(item)) items.splice(items.indexOf(item), 1);
  }

  /** Everything within `km`, and some things a little further. */
  *around({ lat, lng }: Point, km: number): Generator<Item> {
    const height = km / KM_PER_DEGREE;
    const width = height / Math.max(MIN_WIDTH_OF_A_DEGREE, Math.cos((lat * Math.PI) / 180));
    for (let row = this.step(lat - height); row <= this.step(lat + height); row++) {
      for (let column = this.step(lng - width); column <= this.step(lng + width); column++)
        yield* this.cells.get(row * CELLS_PER_ROW + column) ?? [];
    }
  }

  nearest(point: Point, withinKm: number, accepts?: (item: Item) => boolean): Item | undefined {
    let nearest: Item | undefined;
    let least = withinKm;
    for (const item of this.around(point, withinKm)) {
      const km = distanceKm(this.pointOf(item), point);
      if (km < least && (accepts?.(item) ?? true)) [nearest, least] = [item, km];
    }
    return nearest;
  }

  private step(degrees: number): number {
    return Math.floor(degrees / this.cellDegrees);
  }

  private cellOf(item: Item): number {
    const { lat, lng } = this.pointOf(item);
    return this.step(lat) * CELLS_PER_ROW + this.step(lng);
  }
}

import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { markAt } from '@taxi/domain/addresses/marks';
import type { Door } from '@taxi/domain/addresses/doors';
import { distanceKm, type Point } from '@taxi/domain/common/geo';
import type { AddressRow } from './address-row';
import { MarkColumns } from './mark-columns';

export type Outcome = 'added' | 'updated' | 'unchanged' | 'repeated' | 'overLimit';

/** A point every 100 m of the longest road, with room to spare. */
export const MAX_MARKS = 20_000;

/** An entry while an import adds to it. The first row of an import for a door is the one that counts. */
export class Draft {
  isChanged: boolean;
  private readonly marks: MarkColumns;
  private readonly storedMarks: number;
  private readonly retaken = new Set<number>();
  private readonly box: { south: number; north: number; west: number; east: number };
  private hasOwnRow = false;

  constructor(
    private entry: AddressEntry,
    private readonly isNew: boolean,
  ) {
    this.isChanged = isNew;
    this.marks = new MarkColumns(entry.marks);
    this.storedMarks = this.marks.length;
    this.box = { south: entry.lat, north: entry.lat, west: entry.lng, east: entry.lng };
    for (let at = 0; at < this.storedMarks; at++) this.extendTo(this.marks.get(at));
  }

  get name(): string {
    return this.entry.name;
  }

  /** How far a point is from the box around everything in this entry. */
  distanceKmTo(point: Point): number {
    const { south, north, west, east } = this.box;
    const lat = Math.min(north, Math.max(south, point.lat));
    return distanceKm(point, { lat, lng: Math.min(east, Math.max(west, point.lng)) });
  }

  /** Where this entry already has the door or the place that a row describes. */
  positionOf({ mark }: AddressRow): Point | undefined {
    if (!mark) return this.entry.kind === 'street' && !this.hasOwnRow ? undefined : this.entry;
    const at = this.marks.indexOf(mark);
    return at < 0 ? undefined : this.marks.get(at);
  }

  /** Whether this import has had a row for the same door or kilometre. */
  hasTaken({ mark }: Pick<AddressRow, 'mark'>): boolean {
    const at = mark ? this.marks.indexOf(mark) : -1;
    return at >= this.storedMarks || this.retaken.has(at);
  }

  take(row: AddressRow): Outcome {
    const outcome = row.mark ? this.takeMark(row, row.mark) : this.takeOwnRow(row);
    this.isChanged ||= outcome === 'added' || outcome === 'updated';
    // Of two spellings of a name, the one with its particles and accents is shown.
    if (row.name !== this.name && Buffer.byteLength(row.name) > Buffer.byteLength(this.name)) {
      this.entry = { ...this.entry, name: row.name };
      this.isChanged = true;
    }
    return outcome;
  }

  toEntry(): AddressEntry {
    if (this.marks.length === 0) return this.entry;
    const marks = this.marks.sorted();
    const { lat, lng } = this.isNew && !this.hasOwnRow ? markAt(marks, this.marks.length >> 1) : this.entry;
    return { ...this.entry, lat, lng, marks };
  }

  private takeMark({ lat, lng, postcode, record }: AddressRow, { number, letter }: Door): Outcome {
    const at = this.marks.indexOf({ number, letter });
    if (at >= this.storedMarks || this.retaken.has(at)) return 'repeated';
    if (at < 0 && this.marks.length >= MAX_MARKS) return 'overLimit';
    const known = at < 0 ? undefined : this.marks.get(at);
    const mark = {
      lat,
      lng,
      number,
      letter,
      postcode: postcode ?? known?.postcode ?? 0,
      id: record?.id ?? known?.id ?? '',
      label: record?.label ?? known?.label ?? '',
    };
    this.marks.set(known ? at : this.marks.length, mark);
    this.extendTo(mark);
    if (!known) return 'added';
    this.retaken.add(at);
    const fields = ['lat', 'lng', 'postcode', 'id', 'label'] as const;
    return fields.every((field) => known[field] === mark[field]) ? 'unchanged' : 'updated';
  }

  private takeOwnRow({ lat, lng, postcode, aliases, record }: AddressRow): Outcome {
    if (this.hasOwnRow) return 'repeated';
    this.hasOwnRow = true;
    const before = this.entry;
    this.entry = {
      ...before,
      lat,
      lng,
      postcode: postcode ?? before.postcode,
      aliases: aliases ?? before.aliases,
      record: record ?? before.record,
    };
    if (this.isNew) return 'added';
    const own = (entry: AddressEntry) =>
      JSON.stringify([
        entry.lat,
        entry.lng,
        entry.postcode,
        entry.aliases,
        entry.record?.id,
        entry.record?.label,
      ]);
    return own(before) === own(this.entry) ? 'unchanged' : 'updated';
  }

  private extendTo({ lat, lng }: Point): void {
    const { box } = this;
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lng);
    box.east = Math.max(box.east, lng);
  }
}

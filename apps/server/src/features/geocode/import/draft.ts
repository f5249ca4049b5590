import type { AddressEntry, Marks } from '@taxi/domain/addresses/entry';
import { markAt } from '@taxi/domain/addresses/marks';
import { distanceKm, type Point } from '@taxi/domain/common/geo';
import type { AddressRow } from './address-row';

export type Outcome = 'added' | 'updated' | 'unchanged' | 'repeated';

interface Mark extends Point {
  number: number;
  letter: string;
  postcode: number;
  id: string;
  label: string;
  /** The first row of an import for a door is the one that counts. */
  isFromThisImport: boolean;
}

const keyOfMark = ({ number, letter }: Pick<Mark, 'number' | 'letter'>) =>
  letter ? number + letter : number;

/** An entry while an import adds to it. */
export class Draft {
  isChanged: boolean;
  private readonly marks = new Map<string | number, Mark>();
  private readonly box: { south: number; north: number; west: number; east: number };
  private hasOwnRow = false;

  constructor(
    private entry: AddressEntry,
    private readonly isNew: boolean,
  ) {
    this.isChanged = isNew;
    this.box = { south: entry.lat, north: entry.lat, west: entry.lng, east: entry.lng };
    const { marks } = entry;
    marks?.numbers.forEach((number, at) => {
      this.setMark({
        ...markAt(marks, at),
        number,
        letter: marks.letters?.[at] ?? '',
        postcode: marks.postcodes?.[at] ?? 0,
        id: marks.ids?.[at] ?? '',
        label: marks.labels?.[at] ?? '',
        isFromThisImport: false,
      });
    });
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

  /** Where this entry already has the door that a row describes. */
  positionOf({ mark }: AddressRow): Point | undefined {
    if (mark) return this.marks.get(keyOfMark(mark));
    return this.entry.kind === 'street' && !this.hasOwnRow ? undefined : this.entry;
  }

  take(row: AddressRow): Outcome {
    const outcome = row.mark ? this.takeMark(row, row.mark) : this.takeOwnRow(row);
    this.isChanged ||= outcome === 'added' || outcome === 'updated';
    if (richness(row.name) > richness(this.entry.name)) {
      this.entry = { ...this.entry, name: row.name };
      this.isChanged = true;
    }
    return outcome;
  }

  toEntry(): AddressEntry {
    const sorted = [...this.marks.values()].sort(
      (a, b) => a.number - b.number || a.letter.localeCompare(b.letter),
    );
    const middle = sorted[sorted.length >> 1];
    if (!middle) return this.entry;
    const column = <Value>(pick: (mark: Mark) => Value) => (sorted.some(pick) ? sorted.map(pick) : undefined);
    const marks: Marks = {
      numbers: sorted.map((mark) => mark.number),
      lats: sorted.map((mark) => mark.lat),
      lngs: sorted.map((mark) => mark.lng),
      postcodes: column((mark) => mark.postcode),
      letters: column((mark) => mark.letter),
      ids: column((mark) => mark.id),
      labels: column((mark) => mark.label),
    };
    const { lat, lng } = this.isNew && !this.hasOwnRow ? middle : this.entry;
    return { ...this.entry, lat, lng, marks };
  }

  private takeMark(
    { lat, lng, postcode, record }: AddressRow,
    door: Pick<Mark, 'number' | 'letter'>,
  ): Outcome {
    const known = this.marks.get(keyOfMark(door));
    if (known?.isFromThisImport) return 'repeated';
    const mark = {
      lat,
      lng,
      number: door.number,
      letter: door.letter,
      postcode: postcode ?? known?.postcode ?? 0,
      id: record?.id ?? known?.id ?? '',
      label: record?.label ?? known?.label ?? '',
      isFromThisImport: true,
    };
    this.setMark(mark);
    if (!known) return 'added';
    return (['lat', 'lng', 'postcode', 'id', 'label'] as const).every((key) => known[key] === mark[key])
      ? 'unchanged'
      : 'updated';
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

  private setMark(mark: Mark): void {
    this.marks.set(keyOfMark(mark), mark);
    const { box } = this;
    box.south = Math.min(box.south, mark.lat);
    box.north = Math.max(box.north, mark.lat);
    box.west = Math.min(box.west, mark.lng);
    box.east = Math.max(box.east, mark.lng);
  }
}

/** Of two spellings of a name, the one with its particles and accents is shown. */
function richness(name: string): number {
  return Buffer.byteLength(name);
}

import type { Marks } from '@taxi/domain/addresses/entry';
import { markAt } from '@taxi/domain/addresses/marks';
import type { Door } from '@taxi/domain/addresses/doors';
import type { Point } from '@taxi/domain/common/geo';

export interface Mark extends Door, Point {
  postcode: number;
  id: string;
  label: string;
}

/** The doors of one street, in the order that they came. As columns, a country's worth fits in memory. */
export class MarkColumns {
  constructor(private readonly marks: Marks = { numbers: [], lats: [], lngs: [] }) {}

  get length(): number {
    return this.marks.numbers.length;
  }

  /** -1 when there is no such door. */
  indexOf({ number, letter }: Door): number {
    const { numbers, letters } = this.marks;
    let at = numbers.indexOf(number);
    while (at >= 0 && (letters?.[at] ?? '') !== letter) at = numbers.indexOf(number, at + 1);
    return at;
  }

  get(at: number): Mark {
    const { numbers, letters, postcodes, ids, labels } = this.marks;
    const { lat, lng } = markAt(this.marks, at);
    return {
      lat,
      lng,
      number: numbers[at] ?? NaN,
      letter: letters?.[at] ?? '',
      postcode: postcodes?.[at] ?? 0,
      id: ids?.[at] ?? '',
      label: labels?.[at] ?? '',
    };
  }

  set(at: number, mark: Mark): void {
    const { marks } = this;
    /** A column comes into being with its first value that is not blank. */
    const withValue = <Value>(column: Value[] | undefined, value: Value, blank: Value) => {
      const values = column ?? (value === blank ? undefined : marks.numbers.map(() => blank));
      if (values) values[at] = value;
      return values;
    };
    marks.numbers[at] = mark.number;
    marks.lats[at] = mark.lat;
    marks.lngs[at] = mark.lng;
    marks.postcodes = withValue(marks.postcodes, mark.postcode, 0);
    marks.letters = withValue(marks.letters, mark.letter, '');
    marks.ids = withValue(marks.ids, mark.id, '');
    marks.labels = withValue(marks.labels, mark.label, '');
  }

  sorted(): Marks {
    const sorted = new MarkColumns();
    this.marks.numbers
      .map((_, at) => this.get(at))
      .sort((a, b) => a.number - b.number || a.letter.localeCompare(b.letter))
      .forEach((mark, at) => sorted.set(at, mark));
    return sorted.marks;
  }
}

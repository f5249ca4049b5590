import { MAX_NAMESAKES } from './address-book';
import { MAX_MARKS, type Outcome } from './draft';

const SKIP_REASONS = {
  repeated: 'repeats an earlier row',
  overLimit: `past ${MAX_MARKS} points on one street or road, or ${MAX_NAMESAKES} namesakes in one town`,
};
const BY_WEIGHT: Outcome[] = ['added', 'updated', 'unchanged', 'overLimit', 'repeated'];
const count = (rows: number) => rows.toLocaleString('en');

/** What became of the rows of one file. */
export class FileReport {
  rows = 0;
  private readonly taken = { added: 0, updated: 0, unchanged: 0 };
  private readonly skipped = new Map<string, { rows: number; first: string }>();

  constructor(private readonly name: string) {}

  /** A row that says several things counts by the one that changed most. */
  record(outcomes: Outcome[], where: string): void {
    const outcome = BY_WEIGHT.find((each) => outcomes.includes(each)) ?? 'unchanged';
    if (outcome === 'repeated' || outcome === 'overLimit') {
      this.skip(SKIP_REASONS[outcome], where);
    } else {
      this.rows++;
      this.taken[outcome]++;
    }
  }

  skip(reason: string, where: string): void {
    this.rows++;
    const tally = this.skipped.get(reason) ?? { rows: 0, first: where };
    tally.rows++;
    this.skipped.set(reason, tally);
  }

  get hasUsableRows(): boolean {
    return this.takenRows > 0 || this.skipped.has(SKIP_REASONS.repeated);
  }

  get reasons(): string[] {
    return [...this.skipped].map(
      ([reason, { rows, first }]) => `${count(rows)} × ${reason} (first at ${first})`,
    );
  }

  get progress(): string {
    return `${this.name}: ${count(this.rows)} rows read…`;
  }

  get summary(): string {
    const { added, updated, unchanged } = this.taken;
    const totals =
      `${this.name}: ${count(this.takenRows)} rows taken (${count(added)} new, ${count(updated)} updated, ` +
      `${count(unchanged)} already there), ${count(this.rows - this.takenRows)} skipped`;
    return [totals, ...this.reasons].join('\n  ');
  }

  private get takenRows(): number {
    return this.taken.added + this.taken.updated + this.taken.unchanged;
  }
}

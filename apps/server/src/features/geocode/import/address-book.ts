import { entryKey, isPostcode, type AddressEntry } from '@taxi/domain/addresses/entry';
import { wordsOf } from '@taxi/domain/addresses/text/tokens';
import { distanceKm } from '@taxi/domain/common/geo';
import type { AddressRow } from './address-row';
import { Draft, type Outcome } from './draft';

/** Two rows for one door that are further apart than this are two doors, in two villages. */
const SAME_DOOR_KM = 1;
/** `Calle Río` is `Calle del Río` only if it lies this close to it. */
const SAME_STREET_KM = 1;
const OTHER_ROAD_KM = 100;
export const MAX_NAMESAKES = 200;

/** Merges the rows of an import into the entries that are already stored. */
export class AddressBook {
  private readonly stored = new Map<string, AddressEntry[]>();
  private readonly drafts = new Map<string, Draft[]>();
  private last: { row: AddressRow; key: string } | undefined;

  addStored(entry: AddressEntry): void {
    const key = entryKey(entry);
    const namesakes = this.stored.get(key) ?? [];
    namesakes[entry.namesake ?? 0] = entry;
    this.stored.set(key, namesakes);
  }

  take(row: AddressRow): Outcome {
    const namesakes = this.namesakesOf(row);
    let draft = isPostcode(row)
      ? namesakes[0]
      : (row.kind === 'road' ? fittingRoad : nearestFitting)(namesakes, row);
    if (!draft) {
      if (namesakes.length >= MAX_NAMESAKES) return 'overLimit';
      const { kind, name, town, province, lat, lng } = row;
      draft = new Draft(
        { kind, name, town, province, lat, lng, namesake: namesakes.length || undefined },
        true,
      );
      namesakes.push(draft);
    }
    return draft.take(row);
  }

  get hasChanges(): boolean {
    return [...this.drafts.values()].some((namesakes) => namesakes.some((draft) => draft.isChanged));
  }

  *changedEntries(): Generator<AddressEntry> {
    for (const namesakes of this.drafts.values()) {
      for (const draft of namesakes) if (draft.isChanged) yield draft.toEntry();
    }
  }

  private namesakesOf(row: AddressRow): Draft[] {
    // Files list a street's doors together, which saves working out its key for each.
    const { last } = this;
    const isSameStreet =
      last?.row.name === row.name && last.row.town === row.town && last.row.kind === row.kind;
    const key = isSameStreet ? last.key : entryKey(row);
    this.last = { row, key };
    const namesakes =
      this.drafts.get(key) ?? (this.stored.get(key) ?? []).map((entry) => new Draft(entry, false));
    this.drafts.set(key, namesakes);
    return namesakes;
  }
}

/** One import that gives a kilometre in two distant places means two roads of one code, as Andalusia and Aragon have. */
function fittingRoad(namesakes: readonly Draft[], row: AddressRow): Draft | undefined {
  return namesakes.find(
    (draft) => !draft.hasTaken(row) || distanceKm(draft.positionOf(row) ?? row, row) < OTHER_ROAD_KM,
  );
}

function nearestFitting(namesakes: readonly Draft[], row: AddressRow): Draft | undefined {
  let nearest: { draft: Draft; km: number } | undefined;
  for (const draft of namesakes) {
    const known = draft.positionOf(row);
    const km = known ? distanceKm(known, row) : draft.distanceKmTo(row);
    const isSpelledAlike = draft.name === row.name || wordsOf(draft.name).join() === wordsOf(row.name).join();
    const fits = known ? km <= SAME_DOOR_KM : isSpelledAlike || km <= SAME_STREET_KM;
    if (fits && km < (nearest?.km ?? Infinity)) nearest = { draft, km };
  }
  return nearest?.draft;
}

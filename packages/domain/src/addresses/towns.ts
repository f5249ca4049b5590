import { distanceKm, type Point } from '../common/geo';
import type { AddressEntry } from './entry';
import { NameIndex } from './names/name-index';
import type { Term } from './names/terms';
import type { Vocabulary, Word } from './names/vocabulary';
import { keyOf, wordsOf } from './text/tokens';

/** A municipality, shared by everything that lies in it. */
export interface Town extends Point {
  population: number;
}

/** A municipality, or one of its districts or villages, as a query names it. */
export interface TownMention {
  town: Town;
  /** Missing when the town is known only from the streets that lie in it. */
  entry?: AddressEntry;
  cost: number;
}

/** Typed out in full, with no slip. */
export function isExact({ cost }: TownMention): boolean {
  return cost < 0.1;
}

/** Dearer readings than this are a coincidence of words, not a town. */
const MAX_MENTION_COST = 0.75;
const SAME_TOWN_KM = 40;
const REMEMBERED_AREAS = 10_000;

export class Towns {
  private readonly byKey = new Map<string, Town[]>();
  private readonly names: NameIndex<Omit<TownMention, 'cost'>>;
  private readonly centres: { centre: Point; town: Town }[] = [];
  private readonly homes = new Map<string, Town | undefined>();

  constructor(vocabulary: Vocabulary) {
    this.names = new NameIndex(vocabulary);
  }

  /** The town that an entry lies in, which becomes known by its name if it was not. */
  register(entry: AddressEntry): Town {
    const spellings = entry.town.split('/');
    const keys = spellings.map(keyOf);
    const isTown = entry.kind === 'town';
    let town = keys
      .flatMap((key) => this.byKey.get(key) ?? [])
      .find((namesake) => distanceKm(namesake, entry) < SAME_TOWN_KM);
    if (!town) {
      town = { lat: entry.lat, lng: entry.lng, population: 0 };
      for (const key of keys) this.remember(key, town);
      if (!isTown) for (const spelling of spellings) this.names.add(wordsOf(spelling), { town });
    }
    if (isTown) {
      const isMunicipality = entry.name === entry.town;
      const mention = { town, entry };
      town.population = Math.max(town.population, entry.population ?? 0);
      this.centres.push({ centre: entry, town });
      for (const name of [entry.name, ...(entry.aliases ?? [])]) {
        this.names.add(wordsOf(name), mention);
        if (isMunicipality) this.remember(keyOf(name), town);
      }
    }
    return town;
  }

  mentionedBy(terms: readonly Term[]): TownMention[] {
    const canBeTown =
      terms.at(-1)?.role !== 'particle' &&
      terms.every(({ token }) => token.kind === 'word') &&
      terms.some(({ token, role }) => token.typed.length > 2 && role !== 'type');
    if (!canBeTown) return [];
    // A town's name is cut short at its end: `Alcalá` is Alcalá de Henares, and `Henares` is not.
    const opens = (word: Word | undefined) => !word || terms.some((term) => term.guesses.has(word));
    const matches = this.names
      .search(terms, false)
      .filter(({ words }) => opens(words.find((word) => word.role === 'plain')));
    const least = matches.reduce((limit, { cost }) => Math.min(limit, cost + 0.1), MAX_MENTION_COST);
    const mentions: TownMention[] = [];
    for (const { values, cost } of matches) {
      if (cost <= least) for (const { town, entry } of values) mentions.push({ town, entry, cost });
    }
    return mentions;
  }

  /** The town with the nearest centre or district. Each organisation asks for the same point every time. */
  around(area: Point): Town | undefined {
    const key = `${area.lat},${area.lng}`;
    if (!this.homes.has(key)) {
      if (this.homes.size >= REMEMBERED_AREAS) this.homes.clear();
      let nearest = { km: SAME_TOWN_KM, town: undefined as Town | undefined };
      for (const { centre, town } of this.centres) {
        const km = distanceKm(centre, area);
        if (km < nearest.km) nearest = { km, town };
      }
      this.homes.set(key, nearest.town);
    }
    return this.homes.get(key);
  }

  private remember(key: string, town: Town): void {
    const namesakes = this.byKey.get(key) ?? [];
    if (!namesakes.includes(town)) this.byKey.set(key, [...namesakes, town]);
  }
}

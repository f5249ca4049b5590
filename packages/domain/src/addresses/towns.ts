import { distanceKm, type Point } from '../common/geo';
import type { AddressEntry } from './entry';
import { Grid } from './grid';
import { NameIndex } from './names/name-index';
import type { Term } from './names/terms';
import type { Vocabulary, Word } from './names/vocabulary';
import type { Site } from './site-cost';
import { keyOf, wordsOf } from './text/tokens';

/** A municipality, shared by everything that lies in it. */
export interface Town extends Point {
  name: string;
  population: number;
  /** Its own entry, with its province and other names. */
  municipality: AddressEntry | undefined;
}

/** A municipality, or one of its districts or villages, as a query names it. */
export interface TownMention {
  town: Town;
  /** Missing when the town is known only from the streets that lie in it. */
  site?: Site;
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

const namesOf = ({ name, aliases = [] }: AddressEntry) => [name, ...aliases];

export class Towns {
  private readonly byKey = new Map<string, Town[]>();
  private readonly names: NameIndex<Site | { town: Town }>;
  private readonly centres = new Grid<Site>(0.1, ({ entry }) => entry);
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
      town = { name: entry.town, lat: entry.lat, lng: entry.lng, population: 0, municipality: undefined };
      for (const key of keys) this.remember(key, town);
      if (!isTown) for (const spelling of spellings) this.names.add(wordsOf(spelling), { town });
    }
    if (isTown) town.population = Math.max(town.population, entry.population ?? 0);
    if (isTown && entry.name === entry.town) {
      town.municipality ??= entry;
      for (const name of namesOf(entry)) this.remember(keyOf(name), town);
    }
    return town;
  }

  list(site: Site): void {
    this.centres.add(site);
    for (const name of namesOf(site.entry)) this.names.add(wordsOf(name), site);
  }

  unlist(site: Site): void {
    this.centres.remove(site);
    for (const name of namesOf(site.entry)) this.names.remove(wordsOf(name), site);
  }

  /** The nearest town, village or district. */
  nearest(point: Point, withinKm: number): Site | undefined {
    return this.centres.nearest(point, withinKm);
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
      if (cost <= least)
        for (const value of values)
          mentions.push({ town: value.town, site: 'id' in value ? value : undefined, cost });
    }
    return mentions;
  }

  /** The town with the nearest centre or district. Each organisation asks for the same point every time. */
  around(area: Point): Town | undefined {
    const key = `${area.lat},${area.lng}`;
    if (!this.homes.has(key)) {
      if (this.homes.size >= REMEMBERED_AREAS) this.homes.clear();
      this.homes.set(key, this.nearest(area, SAME_TOWN_KM)?.town);
    }
    return this.homes.get(key);
  }

  private remember(key: string, town: Town): void {
    const namesakes = this.byKey.get(key) ?? [];
    if (!namesakes.includes(town)) this.byKey.set(key, [...namesakes, town]);
  }
}

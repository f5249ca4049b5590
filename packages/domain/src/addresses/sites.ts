import type { Point } from '../common/geo';
import { findCorner } from './corners';
import { entryId, inOneShape, isPostcode, type AddressEntry } from './entry';
import { Grid } from './grid';
import { fullName } from './labels';
import { NameIndex } from './names/name-index';
import { respacings } from './names/respacing';
import { toTerms, type Tolerance } from './names/terms';
import { Vocabulary } from './names/vocabulary';
import { rank, suggestionsOf, type Match } from './ranking';
import { opensWithKind, readingsOf } from './readings/readings';
import type { Site, Surroundings } from './site-cost';
import type { Suggestion } from './suggestion';
import type { Span } from './text/leftover';
import { SQUARE_TYPES } from './text/lexicon';
import type { Query } from './text/query';
import { keyOf, tokenise, wordsOf } from './text/tokens';
import { isExact, Towns } from './towns';

/** Up to these costs no correction could do better, so slips are not looked for. */
const GOOD_DOOR_COST = 0.42;
const GOOD_NAME_COST = 0.55;
/** Past this, words match by coincidence, and nonsense must find nothing. */
const MAX_TEXT_COST = 1.1;
const RESPACING_COST = 0.15;
const TOWN_ALONE_COST = 1.2;
const LARGE_TOWN_POPULATION = 20_000;

/** Words that callers use for a kind of place, whatever its own name says. */
const KIND_HINTS: Partial<Record<AddressEntry['kind'], string[]>> = {
  station: ['tren', 'renfe', 'cercanias', 'ave'],
  hospital: ['hospital', 'clinica', 'urgencias'],
};

/** A station or an airport also goes by each part of its name: `Madrid-Chamartín-Clara Campoamor`. */
function spellingsOf({ kind, name, town, aliases = [] }: AddressEntry): string[][] {
  const parts = kind === 'station' || kind === 'airport' ? name.split(/ ?[-–] ?/) : [];
  const hints = KIND_HINTS[kind] ?? [];
  return [name, ...aliases, ...parts.filter((part) => part !== name && part !== town)].map((each) => [
    ...wordsOf(fullName({ kind, name: each })),
    ...hints,
  ]);
}

const isListedAlike = (a: AddressEntry, b: AddressEntry) =>
  a.name === b.name && a.lat === b.lat && a.lng === b.lng && a.aliases?.join() === b.aliases?.join();

/** Everything that has a name. It indexes streets, not doors, and finds the door once it has the street. */
export class Sites {
  private readonly vocabulary = new Vocabulary();
  private readonly names = new NameIndex<Site>(this.vocabulary);
  private readonly byId = new Map<string, Site>();
  private readonly postcodes = new Map<number, AddressEntry>();
  readonly towns = new Towns(this.vocabulary);
  readonly streets = new Grid<Site>(0.01, ({ entry }) => entry);

  add(given: AddressEntry, id = entryId(given)): AddressEntry {
    if (isPostcode(given)) {
      this.postcodes.set(given.postcode, given);
      return given;
    }
    const town = this.towns.register(given);
    const entry = inOneShape(given, town.name);
    const known = this.byId.get(id);
    if (known && isListedAlike(known.entry, entry)) return (known.entry = entry);
    if (known) this.unlist(known);

    const isNamedAfterTown = entry.kind === 'station' && keyOf(entry.name) === keyOf(entry.town);
    const isSquare = SQUARE_TYPES.has(wordsOf(entry.name)[0] ?? '');
    const site = { id, name: fullName(entry), entry, town, isNamedAfterTown, isSquare };
    this.byId.set(id, site);
    for (const words of spellingsOf(entry)) this.names.add(words, site);
    if (entry.kind === 'town') this.towns.list(site);
    if (entry.kind === 'street') this.streets.add(site);
    return entry;
  }

  remove(entry: AddressEntry): void {
    if (isPostcode(entry) && this.postcodes.get(entry.postcode) === entry)
      this.postcodes.delete(entry.postcode);
    const site = this.byId.get(entryId(entry));
    if (site) this.unlist(site);
  }

  withPostcode(postcode: number): AddressEntry | undefined {
    return this.postcodes.get(postcode);
  }

  search(query: Query, area: Point | undefined): Suggestion[] {
    const surroundings = this.surroundingsOf(query, area);
    let ranked = rank(this.match(query, 'asTyped'), surroundings);
    const hasNumber = query.tokens.some(({ kind }) => kind === 'number');
    if ((ranked[0]?.cost ?? Infinity) > (hasNumber ? GOOD_DOOR_COST : GOOD_NAME_COST)) {
      const respaced = respacings(query.tokens, this.vocabulary)
        .flatMap((tokens) => this.match({ ...query, tokens }, 'asTyped'))
        .map((match) => ({ ...match, cost: match.cost + RESPACING_COST }));
      ranked = rank([...respaced, ...this.match(query, 'withSlips')], surroundings);
    }
    return suggestionsOf(ranked, query, surroundings);
  }

  searchCorner(first: Query, second: Query, area: Point | undefined): Suggestion | undefined {
    const street = (query: Query) => ({ query, matches: this.match(query, 'withSlips') });
    return findCorner(street(first), street(second), this.surroundingsOf(second, area));
  }

  /** The largest town whose whole name ends a query, unless that is the name of a street: `Avenida de Burgos`. */
  townAtEnd(query: Query): { site: Site; span: Span } | undefined {
    const terms = toTerms({ ...query, isUnfinished: false }, this.vocabulary, 'asTyped');
    const last = query.tokens.at(-1);
    if (!last) return undefined;
    // Plenty of common words sound like some town.
    const isSpeltRight = ({ entry: { name, aliases = [] } }: Site) =>
      tokenise([name, ...aliases].join()).some(({ typed }) => typed === last.typed);
    for (const [at, { token, role }] of terms.entries()) {
      const before = terms.slice(0, at).findLast((term) => term.role !== 'particle');
      if (!before || before.role === 'type' || role === 'particle') continue;
      const [site] = this.towns
        .mentionedBy(terms.slice(at))
        .flatMap((mention) => (isExact(mention) && mention.site) || [])
        .filter(isSpeltRight)
        .sort((a, b) => (b.entry.population ?? 0) - (a.entry.population ?? 0));
      if (site) return { site, span: { start: token.start, end: last.end } };
    }
    return undefined;
  }

  private unlist(site: Site): void {
    this.byId.delete(site.id);
    for (const words of spellingsOf(site.entry)) this.names.remove(words, site);
    if (site.entry.kind === 'town') this.towns.unlist(site);
    this.streets.remove(site);
  }

  private surroundingsOf({ postcode, lastPart }: Query, area: Point | undefined): Surroundings {
    const postcodeCentre = postcode === undefined ? undefined : this.postcodes.get(postcode);
    return { area, home: area && this.towns.around(area), postcode, postcodeCentre, province: lastPart };
  }

  private match(query: Query, tolerance: Tolerance): Match[] {
    const matches: Match[] = [];

    for (const reading of readingsOf(toTerms(query, this.vocabulary, tolerance), this.towns)) {
      for (const { values, words, cost } of this.names.search(reading.name, tolerance === 'withSlips')) {
        if (reading.cost + cost <= MAX_TEXT_COST)
          matches.push({ sites: values, words, reading, cost: reading.cost + cost });
      }
      // An unknown street in a known town still gets the pin to the town.
      const isAnAddress = !!reading.door || opensWithKind(reading);
      if (reading.towns.length === 0 || !(isAnAddress || reading.townStandsApart)) continue;
      const sites = reading.towns.flatMap((mention) => (isExact(mention) && mention.site) || []);
      // After a bare name, a small town is as likely to be a parish or a saint.
      const isLarge = sites.some(({ entry }) => (entry.population ?? 0) >= LARGE_TOWN_POPULATION);
      const townStandsApart = reading.townStandsApart && (isAnAddress || isLarge);
      const townAlone = { ...reading, name: [], door: undefined, towns: [], townStandsApart };
      matches.push({ sites, words: undefined, reading: townAlone, cost: TOWN_ALONE_COST + reading.cost });
    }
    return matches;
  }
}

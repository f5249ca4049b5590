import type { Point } from '../common/geo';
import { findCorner, splitCorner } from './corners';
import { entryId, inOneShape, type AddressEntry } from './entry';
import { fullName } from './labels';
import { NameIndex } from './names/name-index';
import { respacings } from './names/respacing';
import { toTerms, type Tolerance } from './names/terms';
import { Vocabulary } from './names/vocabulary';
import { isLink, parseCoordinates, parseMapLink } from './pasted';
import { rank, type Match } from './ranking';
import { readingsOf, type Reading } from './readings/readings';
import { parseRoadQuery } from './roads/road-query';
import { Roads } from './roads/roads';
import type { Site, Surroundings } from './site-cost';
import { MAX_QUERY_LENGTH, MAX_SUGGESTIONS, type Suggestion } from './suggestion';
import { SQUARE_TYPES } from './text/lexicon';
import { toQuery, type Query } from './text/query';
import { keyOf, wordsOf } from './text/tokens';
import { isExact, Towns } from './towns';

/** Up to these costs no correction could do better, so slips are not looked for. */
const GOOD_DOOR_COST = 0.42;
const GOOD_NAME_COST = 0.55;
/** Past this, words match by coincidence, and nonsense must find nothing. */
const MAX_TEXT_COST = 1.1;
const RESPACING_COST = 0.15;
const TOWN_ALONE_COST = 1.2;
const TOWN_ALONE: Reading = { name: [], door: undefined, towns: [], cost: 0 };
const MAX_ADDRESS_LENGTH = 300;

/** Words that callers use for a kind of place, whatever its own name says. */
const KIND_HINTS: Partial<Record<AddressEntry['kind'], string[]>> = {
  station: ['tren', 'renfe', 'cercanias', 'ave'],
  hospital: ['hospital', 'clinica', 'urgencias'],
};

/** A station or an airport also goes by each part of its name: `Madrid-Chamartín-Clara Campoamor`. */
function namesOf({ kind, name, town, aliases = [] }: AddressEntry): string[] {
  const parts = kind === 'station' || kind === 'airport' ? name.split(/ ?[-–] ?/) : [];
  return [name, ...aliases, ...parts.filter((part) => part !== name && part !== town)];
}

/** The address matcher. It indexes streets, not doors, and finds the door once it has the street. */
export class Gazetteer {
  private readonly vocabulary = new Vocabulary();
  private readonly names = new NameIndex<Site>(this.vocabulary);
  private readonly towns = new Towns(this.vocabulary);
  private readonly roads = new Roads();
  private readonly sites = new Map<string, Site>();
  private readonly townSites = new Map<AddressEntry, Site>();

  /** An entry replaces an earlier one with its id, as imported data does the starter places. */
  add(entry: AddressEntry): void {
    if (entry.kind === 'road') return this.roads.add(entry);
    const id = entryId(entry);
    const isNamedAfterTown = entry.kind === 'station' && keyOf(entry.name) === keyOf(entry.town);
    const isSquare = SQUARE_TYPES.has(wordsOf(entry.name)[0] ?? '');
    const town = this.towns.register(entry);
    const fresh = { id, name: fullName(entry), entry: inOneShape(entry), town, isNamedAfterTown, isSquare };
    const site = Object.assign(this.sites.get(id) ?? fresh, fresh);
    this.sites.set(id, site);
    if (entry.kind === 'town') this.townSites.set(entry, site);
    const hints = KIND_HINTS[entry.kind] ?? [];
    for (const name of namesOf(entry)) {
      this.names.add([...wordsOf(fullName({ kind: entry.kind, name })), ...hints], site);
    }
  }

  /** Suggestions, best first. Among equal names, those around `area` win. */
  search(query: string, area?: Point): Suggestion[] {
    const text = query.slice(0, MAX_QUERY_LENGTH);
    const { position, address = '' } = isLink(text) ? parseMapLink(text) : { address: text };
    const typed = address.slice(0, MAX_ADDRESS_LENGTH);
    const point = position ?? parseCoordinates(typed);
    if (point) {
      const label = `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
      return [{ id: `point/${point.lat},${point.lng}`, label, ...point, precision: 'coordinates' }];
    }
    const road = parseRoadQuery(typed);
    const onRoad = road && this.roads.locate(road);
    if (onRoad) return [onRoad];
    const suggestions = this.searchNames(toQuery(typed), area);
    const precision = suggestions[0]?.precision;
    const hasDoor = precision === 'door' || precision === 'interpolated';
    // A kilometre that cannot be placed is refused: some other point of that road would only mislead.
    const namesRoad = road?.codes.some((code) => road.saysKm || this.roads.has(code));
    if (namesRoad ? precision !== 'door' : road?.saysKm && !hasDoor) return [];
    const corner = hasDoor ? undefined : this.searchCorner(typed, area);
    return corner ? [corner, ...suggestions.slice(0, MAX_SUGGESTIONS - 1)] : suggestions;
  }

  private surroundingsOf({ postcode, lastPart }: Query, area: Point | undefined): Surroundings {
    return { area, home: area && this.towns.around(area), postcode, province: lastPart };
  }

  private searchCorner(text: string, area: Point | undefined): Suggestion | undefined {
    const [first, second] = splitCorner(text)?.map(toQuery) ?? [];
    if (!first || !second) return undefined;
    const matchesOf = (street: Query) => this.match(street, 'withSlips');
    return findCorner(matchesOf(first), matchesOf(second), this.surroundingsOf(second, area));
  }

  private searchNames(query: Query, area: Point | undefined): Suggestion[] {
    const surroundings = this.surroundingsOf(query, area);
    const matches = this.match(query, 'asTyped');
    const asTyped = rank(matches, surroundings);
    const hasNumber = query.tokens.some(({ kind }) => kind === 'number');
    if (asTyped.cost <= (hasNumber ? GOOD_DOOR_COST : GOOD_NAME_COST)) return asTyped.suggestions;

    const respaced = respacings(query.tokens, this.vocabulary)
      .flatMap((tokens) => this.match({ ...query, tokens }, 'asTyped'))
      .map((match) => ({ ...match, cost: match.cost + RESPACING_COST }));
    return rank([...respaced, ...this.match(query, 'withSlips')], surroundings).suggestions;
  }

  private match(query: Query, tolerance: Tolerance): Match[] {
    const matches: Match[] = [];

    for (const reading of readingsOf(toTerms(query, this.vocabulary, tolerance), this.towns)) {
      for (const { values, cost } of this.names.search(reading.name, tolerance === 'withSlips')) {
        if (reading.cost + cost <= MAX_TEXT_COST)
          matches.push({ sites: values, reading, cost: reading.cost + cost });
      }
      // An unknown street in a known town still gets the pin to the town.
      if (reading.door ?? (reading.name[0]?.role === 'type' || query.tokens.at(-1)?.part)) {
        for (const mention of reading.towns) {
          const site = isExact(mention) && mention.entry && this.townSites.get(mention.entry);
          if (site)
            matches.push({ sites: [site], reading: TOWN_ALONE, cost: TOWN_ALONE_COST + reading.cost });
        }
      }
    }
    return matches;
  }
}

import type { Point } from '../common/geo';
import { entryId, type AddressEntry } from './entry';
import { fullName } from './labels';
import { NameIndex } from './names/name-index';
import { respacings } from './names/respacing';
import { asStreetType, toTerm } from './names/terms';
import { Vocabulary } from './names/vocabulary';
import { isLink, parseCoordinates, parseMapLink } from './pasted';
import { COST_WINDOW, fitCost, rank, type Candidate, type Site } from './ranking';
import { isExact, readingsOf, toQuery, type Reading } from './readings';
import { parseRoadQuery } from './roads/road-query';
import { Roads } from './roads/roads';
import { MAX_QUERY_LENGTH, type Suggestion } from './suggestion';
import { tokenise, wordsOf, type Token } from './text/tokens';
import { Towns } from './towns';

/** Up to this cost a match is taken as typed, and slips are not looked for. */
const GOOD_MATCH_COST = 0.42;
/** Past this, words match by coincidence, and nonsense must find nothing. */
const MAX_TEXT_COST = 1.1;
const MAX_COST = 1.9;
const RESPACING_COST = 0.15;
const TOWN_ALONE_COST = 1.2;
const MAX_ADDRESS_LENGTH = 300;

/** Words that callers use for a kind of place, whatever its own name says. */
const KIND_HINTS: Partial<Record<AddressEntry['kind'], string[]>> = {
  station: ['tren', 'renfe', 'cercanias', 'ave'],
  metro: ['estacion'],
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
    const fresh = { id, name: fullName(entry), entry, town: this.towns.register(entry) };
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
    const suggestions = this.searchNames(typed, area);
    // A kilometre that cannot be placed is refused: some other point of that road would only mislead.
    const isRefused = road?.codes.some((code) => road.saysKm || this.roads.has(code));
    return isRefused ? suggestions.filter(({ precision }) => precision === 'door') : suggestions;
  }

  private searchNames(text: string, area: Point | undefined): Suggestion[] {
    const { tokens, postcode } = toQuery(tokenise(text));
    const isUnfinished = /[a-zà-ÿ]\s*$/i.test(text);
    const candidates: Candidate[] = [];
    let least = Infinity;
    const collect = (spelling: readonly Token[], allowSlips: boolean, baseCost: number) => {
      for (const reading of this.read(spelling, isUnfinished, allowSlips)) {
        const offer = (site: Site | undefined, cost: number) => {
          if (!site || cost > Math.min(MAX_COST, least + COST_WINDOW)) return;
          candidates.push({ site, reading, cost });
          least = Math.min(least, cost);
        };
        for (const match of this.names.search(reading.name, allowSlips)) {
          const cost = baseCost + reading.cost + match.cost;
          if (cost > Math.min(MAX_TEXT_COST, least + COST_WINDOW)) continue;
          for (const site of match.values) offer(site, cost + fitCost(site, reading));
        }
        // An unknown street in a known town still gets the pin to the town.
        const isAddress = reading.door ?? (reading.name[0]?.role === 'type' || tokens.at(-1)?.part);
        for (const { entry } of isAddress ? reading.towns.filter(isExact) : []) {
          if (entry) offer(this.townSites.get(entry), baseCost + TOWN_ALONE_COST + reading.cost);
        }
      }
    };

    const surroundings = { area, home: area && this.towns.around(area), postcode };
    collect(tokens, false, 0);
    const asTyped = rank(candidates, surroundings);
    if (asTyped.cost <= GOOD_MATCH_COST) return asTyped.suggestions;
    for (const spelling of respacings(tokens, this.vocabulary)) collect(spelling, false, RESPACING_COST);
    collect(tokens, true, 0);
    return rank(candidates, surroundings).suggestions;
  }

  private read(tokens: readonly Token[], isUnfinished: boolean, allowSlips: boolean): Reading[] {
    // Most short words are one slip from some name, so they are corrected only in what looks like an address.
    const minLettersForSlip = !allowSlips ? Infinity : tokens.some(({ kind }) => kind === 'number') ? 3 : 4;
    const terms = tokens.map((token, at) => {
      const unfinished = isUnfinished && at === tokens.length - 1;
      const term = toTerm(token, this.vocabulary, { unfinished, minLettersForSlip });
      const opensName = tokens.slice(0, at).every(({ kind }) => kind === 'number') && at < tokens.length - 1;
      return opensName ? asStreetType(term, this.vocabulary) : term;
    });
    return readingsOf(terms, this.towns);
  }
}

import { distanceKm, type Point } from '../common/geo';
import { locateDoor } from './doors';
import type { AddressEntry } from './entry';
import { doorSuggestion, entrySuggestion } from './labels';
import { isExact, type Reading } from './readings';
import { MAX_SUGGESTIONS, type Precision, type Suggestion } from './suggestion';
import type { Town } from './towns';

/** An entry as the index holds it. */
export interface Site {
  id: string;
  name: string;
  entry: AddressEntry;
  town: Town;
}

export interface Candidate {
  site: Site;
  reading: Reading;
  cost: number;
}

export interface Surroundings {
  area?: Point;
  home?: Town;
  postcode?: number;
}

/** Anything this much dearer than the best is noise beside it. */
export const COST_WINDOW = 0.75;
const SHORTLIST = 2 * MAX_SUGGESTIONS;
const OTHER_TOWN_COST = 0.22;
const WRONG_TOWN_COST = 1.3;
const NEIGHBOURHOOD_KM = 50;
const SAME_PLACE_KM = 0.5;
const DOOR_COST: Partial<Record<Precision, number>> = { door: 0, interpolated: 0.04 };
const UNPLACED_DOOR_COST = 0.15;
const OTHER_POSTCODE_COST = 0.05;

/** What a bare name most often means: `Atocha` is the railway station before the metro, and the street last. */
const KIND_COST: Record<AddressEntry['kind'], number> = {
  town: 0,
  airport: 0,
  road: 0,
  station: 0.01,
  hospital: 0.02,
  metro: 0.03,
  place: 0.03,
  street: 0.15,
};
const DISTRICT_COST = 0.06;
const DOOR_ON_A_PLACE_COST = 0.6;

/** How well the kind of an entry, and its town, fit what was asked. Infinity rules it out. */
export function fitCost({ entry, town }: Site, { name, door, towns }: Reading): number {
  const asksForStreet = !!door || name[0]?.role === 'type';
  let cost = entry.kind === 'street' && asksForStreet ? 0 : KIND_COST[entry.kind];
  if (entry.kind === 'town' && entry.name !== entry.town) cost += DISTRICT_COST;
  if (door && entry.kind !== 'street') cost += entry.kind === 'town' ? Infinity : DOOR_ON_A_PLACE_COST;
  if (towns.length === 0) return cost;
  const mention = towns.find((candidate) => candidate.town === town);
  if (mention) return cost + mention.cost / 2;
  // A half-typed or misspelled town is weak evidence against a street elsewhere.
  if (!towns.some(isExact)) return cost + 0.4;
  // Callers give the province or the nearest city for a town, an airport or a hospital.
  const isNeighbour = towns.some((candidate) => distanceKm(candidate.town, entry) < NEIGHBOURHOOD_KM);
  const inProvince =
    entry.province && towns.some((candidate) => candidate.entry?.province === entry.province);
  if (!asksForStreet && entry.kind !== 'street' && (isNeighbour || inProvince)) return cost + 0.15;
  // A namesake street nearby stays on the list, but below the town that was asked for.
  return isNeighbour ? cost + WRONG_TOWN_COST : Infinity;
}

/** From 0 for the capital to 1 for a hamlet. */
function smallness(population = 0): number {
  return Math.max(0, 1 - Math.log10(population + 1) / 6.6);
}

/** The organisation's own town, then those around it by distance, then the rest by size. */
function whereCost({ site: { entry, town }, reading }: Candidate, { area, home }: Surroundings): number {
  const km = area ? distanceKm(area, entry) : Infinity;
  const remoteness =
    km < NEIGHBOURHOOD_KM ? km / NEIGHBOURHOOD_KM : 1 + smallness(entry.population ?? town.population);
  // Whoever names a town or an airport knows that it is elsewhere.
  const isLandmark = entry.kind === 'town' || entry.kind === 'airport';
  if (isLandmark)
    return (
      0.02 * Math.min(1, remoteness) +
      0.14 * smallness(entry.population ?? Math.max(town.population, 1e6)) ** 2
    );
  // Between equally good guesses, the long street is the likelier.
  const obscurity = entry.kind === 'street' ? 0.2 / (20 + (entry.marks?.numbers.length ?? 0)) : 0;
  if (town === home || reading.towns.length) return obscurity + 0.001 * remoteness;
  return obscurity + OTHER_TOWN_COST + 0.1 * remoteness;
}

/** With no area to go by, the largest town among the best matches stands in for it. */
function largestTown(candidates: readonly Candidate[], least: number): Town | undefined {
  let largest: Town | undefined;
  for (const { site, cost } of candidates) {
    if (cost <= least + 0.1 && site.town.population > (largest?.population ?? -1)) largest = site.town;
  }
  return largest;
}

function hasPostcode({ postcode, marks }: AddressEntry, wanted: number): boolean {
  return postcode === wanted || !!marks?.postcodes?.includes(wanted);
}

function shortlist(candidates: readonly Candidate[], surroundings: Surroundings): Candidate[] {
  const least = candidates.reduce((cost, candidate) => Math.min(cost, candidate.cost), Infinity);
  const { area, home, postcode } = surroundings;
  const place = home ? surroundings : { area, home: largestTown(candidates, least) };
  const best: Candidate[] = [];
  for (const candidate of candidates) {
    const limit = best[SHORTLIST - 1]?.cost ?? Infinity;
    if (candidate.cost > least + COST_WINDOW || candidate.cost >= limit) continue;
    // A postcode names the place better than the organisation's area can guess it.
    const isPinned = postcode !== undefined && hasPostcode(candidate.site.entry, postcode);
    const unpinnedCost = postcode === undefined ? 0 : OTHER_POSTCODE_COST;
    const cost = candidate.cost + (isPinned ? 0 : unpinnedCost + whereCost(candidate, place));
    if (cost >= limit) continue;
    const after = best.findLastIndex((other) => other.cost <= cost);
    best.splice(after + 1, 0, { ...candidate, cost });
    best.length = Math.min(best.length, SHORTLIST);
  }
  return best;
}

function resolve({ site: { id, name, entry }, reading: { door }, cost }: Candidate) {
  if (!door || entry.kind !== 'street') return { cost, suggestion: entrySuggestion(id, entry, name) };
  const suggestion = entry.marks
    ? doorSuggestion(id, entry, door, locateDoor(entry.marks, door))
    : entrySuggestion(id, entry, name, door);
  return { cost: cost + (DOOR_COST[suggestion.precision] ?? UNPLACED_DOOR_COST), suggestion };
}

/** The suggestions, and the whole cost of the first. */
export function rank(
  candidates: readonly Candidate[],
  surroundings: Surroundings,
): { suggestions: Suggestion[]; cost: number } {
  const seen = new Set<Site>();
  const resolved = shortlist(candidates, surroundings)
    .map((candidate) => ({ site: candidate.site, ...resolve(candidate) }))
    .sort((a, b) => a.cost - b.cost);
  const suggestions: Suggestion[] = [];
  for (const { site, suggestion } of resolved) {
    const repeats = (other: Suggestion) =>
      other.label === suggestion.label && distanceKm(other, suggestion) < SAME_PLACE_KM;
    if (!seen.has(site) && !suggestions.some(repeats)) suggestions.push(suggestion);
    seen.add(site);
  }
  return { suggestions: suggestions.slice(0, MAX_SUGGESTIONS), cost: resolved[0]?.cost ?? Infinity };
}

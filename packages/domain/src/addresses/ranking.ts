import { distanceKm } from '../common/geo';
import { locateDoor } from './doors';
import { doorSuggestion, entrySuggestion } from './labels';
import type { Reading } from './readings/readings';
import { fitCost, whereCost, type Site, type Surroundings } from './site-cost';
import { MAX_SUGGESTIONS, type Precision, type Suggestion } from './suggestion';
import type { Town } from './towns';

/** Everything of one name, and how well a reading of the query spells that name. */
export interface Match {
  sites: readonly Site[];
  reading: Reading;
  cost: number;
}

interface Candidate {
  site: Site;
  reading: Reading;
  cost: number;
}

/** Anything this much dearer than the best is noise beside it. */
const COST_WINDOW = 0.8;
const MAX_COST = 2;
const SHORTLIST = 2 * MAX_SUGGESTIONS;
const EQUAL_NAMES_COST = 0.1;
/** Takes in the same name with another street type. */
const ANY_TYPE_COST = 0.25;
const SAME_PLACE_KM = 0.5;
const DOOR_COST: Partial<Record<Precision, number>> = { door: 0, interpolated: 0.04 };
const UNPLACED_DOOR_COST = 0.15;

const byCost = (a: { cost: number }, b: { cost: number }) => a.cost - b.cost;

/** Callers say `calle` for any street, so only a listed door shows that a `Calle` is the one meant. */
function mayBeAnyType(sites: readonly Site[], { name, door }: Reading): boolean {
  if (!door || name[0]?.token.text !== 'calle') return false;
  return !sites.some(({ entry }) => entry.marks?.numbers.includes(door.number));
}

/** With no area to go by, the largest town among the best matches stands in for it. */
function largestTown(matches: readonly Match[], surroundings: Surroundings): Town | undefined {
  let largest: Town | undefined;
  let limit = Infinity;
  for (const { sites, reading, cost } of matches) {
    if (cost > limit) break;
    for (const site of sites) {
      if (site.town.population > (largest?.population ?? -1) && fitCost(site, reading, surroundings) < 0.5)
        largest = site.town;
    }
    if (largest)
      limit = Math.min(limit, cost + (mayBeAnyType(sites, reading) ? ANY_TYPE_COST : EQUAL_NAMES_COST));
  }
  return largest;
}

/** Takes the matches cheapest first, so that most are never opened. */
function shortlist(matches: readonly Match[], surroundings: Surroundings): Candidate[] {
  const best: Candidate[] = [];
  let limit = MAX_COST;
  for (const { sites, reading, cost: nameCost } of matches) {
    if (nameCost >= limit) break;
    for (const site of sites) {
      let cost = nameCost + fitCost(site, reading, surroundings);
      if (cost < limit) cost += whereCost(site, reading, surroundings);
      if (cost >= limit) continue;
      best.splice(best.findLastIndex((other) => other.cost <= cost) + 1, 0, { site, reading, cost });
      best.length = Math.min(best.length, SHORTLIST);
      limit = Math.min(limit, cost + COST_WINDOW, best[SHORTLIST - 1]?.cost ?? Infinity);
    }
  }
  return best.filter(({ cost }) => cost <= limit);
}

/** The likeliest sites, best first, before any door is looked up. */
export function candidatesOf(matches: readonly Match[], surroundings: Surroundings): Candidate[] {
  const ordered = [...matches].sort(byCost);
  const { area, postcode, province, home = largestTown(ordered, surroundings) } = surroundings;
  return shortlist(ordered, { area, home, postcode, province });
}

function resolve({ site, reading: { door }, cost }: Candidate) {
  const { id, name, entry, isSquare } = site;
  if (!door || entry.kind !== 'street') return { site, cost, suggestion: entrySuggestion(id, entry, name) };
  const suggestion = entry.marks
    ? doorSuggestion(id, entry, door, locateDoor(entry.marks, door, isSquare))
    : entrySuggestion(id, entry, name, door);
  return { site, cost: cost + (DOOR_COST[suggestion.precision] ?? UNPLACED_DOOR_COST), suggestion };
}

/** The suggestions, and the whole cost of the first. */
export function rank(
  matches: readonly Match[],
  surroundings: Surroundings,
): { suggestions: Suggestion[]; cost: number } {
  const resolved = candidatesOf(matches, surroundings).map(resolve).sort(byCost);
  const suggestions: Suggestion[] = [];
  resolved.forEach(({ site, suggestion }, at) => {
    const repeats = (other: Suggestion) =>
      other.label === suggestion.label && distanceKm(other, suggestion) < SAME_PLACE_KM;
    const isFirstOfSite = resolved.findIndex((other) => other.site === site) === at;
    if (suggestions.length < MAX_SUGGESTIONS && isFirstOfSite && !suggestions.some(repeats))
      suggestions.push(suggestion);
  });
  return { suggestions, cost: resolved[0]?.cost ?? Infinity };
}

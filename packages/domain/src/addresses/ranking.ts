import { distanceKm } from '../common/geo';
import { isSure, type Resolved } from './certainty';
import { locateDoor } from './doors';
import { asGuess, doorSuggestion, entrySuggestion, withDetail } from './labels';
import type { Word } from './names/vocabulary';
import type { Reading } from './readings/readings';
import { fitCost, whereCost, type Site, type Surroundings } from './site-cost';
import { MAX_SUGGESTIONS, type Precision, type Suggestion } from './suggestion';
import type { Query } from './text/query';
import { keyOf } from './text/tokens';
import type { Town } from './towns';
import { unusedWords } from './unused-words';

/** Everything of one name, and how well a reading of the query spells that name. */
export interface Match {
  sites: readonly Site[];
  /** Missing where only the town of what was typed is known. */
  words: readonly Word[] | undefined;
  reading: Reading;
  cost: number;
}

export interface Candidate extends Pick<Match, 'words' | 'reading'> {
  site: Site;
  /** The part of the cost that does not depend on where it is. */
  textCost: number;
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
      // A built-in street lists no doors, so it must not outweigh an imported one that has the door.
      if (reading.door && site.entry.approximate) continue;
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
  for (const { sites, words, reading, cost: nameCost } of matches) {
    if (nameCost >= limit) break;
    for (const site of sites) {
      const textCost = nameCost + fitCost(site, reading, surroundings);
      const cost = textCost < limit ? textCost + whereCost(site, reading, surroundings) : textCost;
      if (cost >= limit) continue;
      best.splice(best.findLastIndex((other) => other.cost <= cost) + 1, 0, {
        site,
        words,
        reading,
        textCost,
        cost,
      });
      best.length = Math.min(best.length, SHORTLIST);
      limit = Math.min(limit, cost + COST_WINDOW, best[SHORTLIST - 1]?.cost ?? Infinity);
    }
  }
  return best.filter(({ cost }) => cost <= limit);
}

/** The likeliest sites, best first, before any door is looked up. */
export function candidatesOf(matches: readonly Match[], surroundings: Surroundings): Candidate[] {
  const ordered = [...matches].sort(byCost);
  const {
    area,
    postcode,
    postcodeCentre,
    province,
    home = largestTown(ordered, surroundings),
  } = surroundings;
  return shortlist(ordered, { area, home, postcode, postcodeCentre, province });
}

function resolve({ site, words, reading, textCost, cost }: Candidate): Resolved {
  const { id, name, entry, isSquare } = site;
  const door = entry.kind === 'street' ? reading.door : undefined;
  const suggestion =
    door && entry.marks
      ? doorSuggestion(id, entry, door, locateDoor(entry.marks, door, isSquare))
      : entrySuggestion(id, entry, name, door);
  const doorCost = door ? (DOOR_COST[suggestion.precision] ?? UNPLACED_DOOR_COST) : 0;
  return { site, words, reading, textCost, cost: cost + doorCost, suggestion };
}

/** The likeliest sites with their doors, best first. */
export function rank(matches: readonly Match[], surroundings: Surroundings): Resolved[] {
  return candidatesOf(matches, surroundings).map(resolve).sort(byCost);
}

/** One place, read in two ways or known from two sources. */
function isRepeat(a: Resolved, b: Resolved): boolean {
  if (a.site === b.site) return true;
  if (distanceKm(a.suggestion, b.suggestion) >= SAME_PLACE_KM) return false;
  return a.site.town === b.site.town && keyOf(a.site.name) === keyOf(b.site.name);
}

export function suggestionsOf(
  ranked: readonly Resolved[],
  query: Query,
  surroundings: Surroundings,
): Suggestion[] {
  const [best] = ranked;
  // The town that was typed is worth more than a place elsewhere that shares a word.
  const town = ranked.find(({ words }) => !words);
  const isTownBetter =
    best &&
    town &&
    (town.site === best.site || (best.reading.towns.length > 0 && town.site.town !== best.site.town)) &&
    !isSure(best, ranked, surroundings);
  const distinct = isTownBetter ? [town] : [];
  for (const each of ranked) {
    if (distinct.length < MAX_SUGGESTIONS && !distinct.some((other) => isRepeat(other, each)))
      distinct.push(each);
  }
  return distinct.map((each) => {
    const { suggestion, site } = each;
    if (isSure(each, ranked, surroundings)) return withDetail(suggestion, unusedWords(each, query));
    const province = site.entry.province ?? site.town.municipality?.province;
    return withDetail(asGuess(suggestion, province), unusedWords(each, query, { isGuess: true }));
  });
}

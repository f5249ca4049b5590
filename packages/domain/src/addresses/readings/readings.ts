import type { Term } from '../names/terms';
import { BUSINESSES, LEADING_ABBREVIATIONS } from '../text/lexicon';
import { isExact, type TownMention, type Towns } from '../towns';
import { readContext, UNEXPLAINED_WORD_COST } from './context';
import { doorCandidates, type DoorCandidate, type TypedDoor } from './door-candidates';
import { endOfPart, isAside, withoutCountry } from './parts';

/** One way to understand a query. `Calle 28 de Febrero 3` has three, and the data decides among them. */
export interface Reading {
  name: readonly Term[];
  door?: TypedDoor;
  /** The towns that the rest of the query may mean. */
  towns: TownMention[];
  /** The words of each town that it takes the query to name. */
  townTerms: (readonly Term[])[];
  /** A door or a comma parts the town from the name, so it is not the end of the name. */
  townStandsApart: boolean;
  /** Grows with the words that this reading leaves unexplained. */
  cost: number;
}

/** A query cut into a name and the rest, before any town is looked for. */
interface Cut {
  name: readonly Term[];
  rest: readonly Term[];
  door?: TypedDoor;
  cost: number;
  /** No door marks the name's end, so a town may follow it unannounced. */
  isOpenEnded?: boolean;
}

const MAX_TOWN_WORDS = 6;
const UNUSUAL_ORDER_COST = 0.02;
const TOWN_FIRST_COST = 0.15;
const SKIPPED_START_COST = 0.35;
/** More than a door that cannot be placed, so that a typed number is not lost to a long remark after it. */
const DROPPED_DOOR_COST = 0.16;

/** Whether the name begins by saying what it is: a street, a hospital, a hotel. */
export function opensWithKind({ name: [opening] }: Reading): boolean {
  return (
    opening?.role === 'type' || opening?.role === 'descriptor' || BUSINESSES.has(opening?.token.text ?? '')
  );
}

export function readingsOf(terms: readonly Term[], towns: Towns): Reading[] {
  const doors = doorCandidates(terms);
  const firstPartEnd = endOfPart(terms, 0);
  const dropsDoor = doors.some(({ door, start }) => door && start === firstPartEnd);
  const cuts: Cut[] = [
    {
      name: terms.slice(0, firstPartEnd),
      rest: terms.slice(firstPartEnd),
      cost: dropsDoor ? DROPPED_DOOR_COST : 0,
      isOpenEnded: !dropsDoor,
    },
  ];
  if (doors.length === 0) cuts.push(...cutsAcrossParts(terms));
  for (const door of doors) cuts.push(...cutsAround(terms, door, door === doors[0]));
  const readings: Reading[] = [];
  for (const cut of cuts) {
    if (cut.name.some(({ token }) => token.kind === 'word')) readings.push(...withTowns(cut, towns));
  }
  return readings;
}

function cutsAround(
  terms: readonly Term[],
  { door, start, end }: DoorCandidate,
  isFirstNumber: boolean,
): Cut[] {
  const before = terms.slice(0, start);
  const after = terms.slice(end);
  const cuts: Cut[] = [{ name: before, rest: after, door, cost: 0 }];

  // `48 Calle de Goya, 6ª`: the name runs to the end of its part, or to the floor.
  if (before.every((term) => term.role === 'type')) {
    const floor = after.findIndex((term, at) => at > 0 && term.token.kind === 'ordinal');
    const nameEnd = Math.min(endOfPart(after, 0), floor < 0 ? Infinity : floor);
    const name = [...before, ...after.slice(0, nameEnd)];
    cuts.push({ name, rest: after.slice(nameEnd), door, cost: UNUSUAL_ORDER_COST, isOpenEnded: true });
  }
  // `Hotel Ritz, Calle de Goya 5`: the address starts at the last comma or street type.
  const addressStart = before.findLastIndex((term, at) => at > 0 && startsAddress(term, before[at - 1]));
  if (addressStart > 0 && !before.slice(addressStart).some(isAside)) {
    cuts.push({ name: before.slice(addressStart), rest: after, door, cost: SKIPPED_START_COST });
  }
  // `Calle de Goya, Madrid, 5`.
  const nameEnd = endOfPart(terms, 0);
  if (nameEnd < start && isFirstNumber && !before.some(isAside)) {
    const rest = [...before.slice(nameEnd), ...after];
    cuts.push({ name: before.slice(0, nameEnd), rest, door, cost: UNUSUAL_ORDER_COST });
  }
  return cuts;
}

/** With no door, a name may have commas and brackets of its own, or come second: `Bar Pepe, Plaza Mayor`. */
function cutsAcrossParts(terms: readonly Term[]): Cut[] {
  const second = endOfPart(terms, 0);
  if (second === terms.length) return [];
  const third = endOfPart(terms, second);
  const rest = terms.slice(third);
  const cuts: Cut[] = [{ name: terms.slice(0, third), rest, cost: UNUSUAL_ORDER_COST }];
  if (rest.length > 0) cuts.push({ name: terms, rest: [], cost: UNUSUAL_ORDER_COST, isOpenEnded: true });
  if (!isAside(terms[second])) {
    cuts.push({ name: terms.slice(second, third), rest, cost: 2 * SKIPPED_START_COST, isOpenEnded: true });
  }
  return cuts;
}

function startsAddress(term: Term, previous: Term | undefined): boolean {
  const isType = term.role === 'type' || LEADING_ABBREVIATIONS.has(term.token.text);
  return (
    !isAside(term) && (term.token.part !== previous?.token.part || (isType && previous.role === 'plain'))
  );
}

/** Reads the name as it stands, and with a town at either end of it. */
function withTowns({ name, rest, door, cost: cutCost, isOpenEnded }: Cut, towns: Towns): Reading[] {
  const context = readContext(rest, towns);
  const cost = cutCost + context.cost;
  const inner = withoutCountry(name);
  const townStandsApart = context.towns.length > 0;
  const readings: Reading[] = [
    { name, door, towns: context.towns, townTerms: context.townTerms, townStandsApart, cost },
  ];
  const addWithTownAt = (cut: number, isTownFirst: boolean, mentions: TownMention[], extraCost: number) => {
    const [before, after] = [inner.slice(0, cut), inner.slice(cut)];
    readings.push({
      name: isTownFirst ? after : before,
      door,
      towns: mentions,
      townTerms: [isTownFirst ? before : after, ...context.townTerms],
      townStandsApart: before.at(-1)?.token.part !== after[0]?.token.part,
      cost: cost + extraCost,
    });
  };
  const longest = Math.min(inner.length - 1, MAX_TOWN_WORDS);
  const mayEndInTown = isOpenEnded && inner.at(-1)?.token.kind === 'word';
  let hasExactTown = false;
  for (let length = 1; mayEndInTown && length <= longest; length++) {
    // A title belongs with the word after it: `Calle San Andrés` is no `Calle San` in Andrés.
    if (inner.at(-length - 1)?.role === 'title') continue;
    const last = towns.mentionedBy(inner.slice(-length));
    // `Hospital General de Segovia` ends in Segovia, not in a town that is nearly called `General de Segovia`.
    const mentions: TownMention[] = hasExactTown ? last.filter(isExact) : last;
    hasExactTown ||= mentions.some(isExact);
    if (mentions.length > 0) addWithTownAt(-length, false, mentions, UNEXPLAINED_WORD_COST);
  }
  const mayStartWithTown = context.towns.length === 0 && inner[0]?.role !== 'type';
  for (let length = 1; mayStartWithTown && length <= longest; length++) {
    const first = towns.mentionedBy(inner.slice(0, length)).filter(isExact);
    if (first.length > 0) addWithTownAt(length, true, first, TOWN_FIRST_COST);
  }
  return readings;
}

import type { Term } from './names/terms';
import { ASIDES, COUNTRY_NAMES, LEADING_ABBREVIATIONS, UNITS } from './text/lexicon';
import type { TownMention, Towns } from './towns';

export interface Door {
  number: number;
  letter: string;
}

/** One way to understand a query. `Calle 28 de Febrero 3` has three, and the data decides among them. */
export interface Reading {
  name: Term[];
  door?: Door;
  /** The towns that the rest of the query may mean. */
  towns: TownMention[];
  /** Grows with the words that this reading leaves unexplained. */
  cost: number;
}

const MAX_DOOR_CANDIDATES = 3;
const MAX_TOWN_WORDS = 6;
const UNEXPLAINED_WORD_COST = 0.1;
const MAX_UNEXPLAINED_COST = 0.3;
const SKIPPED_START_COST = 0.35;
const TOWN_FIRST_COST = 0.15;
const BRACKETED_TOWN_COST = 0.16;
const DOOR_FIRST_COST = 0.02;

export function readingsOf(terms: readonly Term[], towns: Towns): Reading[] {
  const readings: Reading[] = [];
  const firstPartEnd = endOfPart(terms, 0);

  /** Reads `name` as it stands, and with a town at either end of it. */
  const read = (
    name: Term[],
    rest: readonly Term[],
    door: Door | undefined,
    cost: number,
    isOpenEnded: boolean,
  ) => {
    if (!name.some((term) => term.token.kind === 'word')) return;
    const context = readContext(rest, towns);
    readings.push({ name, door, towns: context.towns, cost: cost + context.cost });
    const inner = withoutCountry(name);
    for (let length = 1; length < inner.length && length <= MAX_TOWN_WORDS; length++) {
      const townLast = isOpenEnded ? townsNamed(inner.slice(-length), towns) : [];
      const townFirst = context.towns.length ? [] : townsNamed(inner.slice(0, length), towns).filter(isExact);
      if (townLast.length) {
        const townCost = cost + context.cost + UNEXPLAINED_WORD_COST;
        readings.push({ name: inner.slice(0, -length), door, towns: townLast, cost: townCost });
      }
      if (townFirst.length) {
        const townCost = cost + context.cost + TOWN_FIRST_COST;
        readings.push({ name: inner.slice(length), door, towns: townFirst, cost: townCost });
      }
    }
  };

  read(terms.slice(0, firstPartEnd), terms.slice(firstPartEnd), undefined, 0, true);
  const doors = doorPositions(terms);
  for (const at of doors) {
    const { door, end } = doorAt(terms, at);
    const before = terms.slice(0, at);
    const after = terms.slice(end);
    if (before.every((term) => term.role === 'type') && after.length) {
      const nameEnd = endOfName(after);
      read([...before, ...after.slice(0, nameEnd)], after.slice(nameEnd), door, DOOR_FIRST_COST, true);
    }
    read(before, after, door, 0, false);
    // `Hotel Ritz, Calle de Goya 5`: the address starts at the last comma or street type.
    const start = before.findLastIndex((term, index) => startsAddress(term, before[index - 1]));
    if (start > 0 && !before.slice(start).some(isAside))
      read(before.slice(start), after, door, SKIPPED_START_COST, false);
    // `Calle de Goya, Madrid, 5` and `Goya, edificio Sol, 5`.
    if (firstPartEnd < at && at === doors[0] && !before.some(isAside)) {
      read(terms.slice(0, firstPartEnd), [...terms.slice(firstPartEnd, at), ...after], door, 0.05, false);
    }
  }
  if (doors.length === 0 && firstPartEnd < terms.length) {
    const secondPartEnd = endOfPart(terms, firstPartEnd);
    read(terms.slice(0, secondPartEnd), terms.slice(secondPartEnd), undefined, 0.02, false);
    if (!isAside(terms[firstPartEnd]))
      read(
        terms.slice(firstPartEnd, secondPartEnd),
        terms.slice(secondPartEnd),
        undefined,
        2 * SKIPPED_START_COST,
        true,
      );
  }
  return readings;
}

export function isExact({ cost }: TownMention): boolean {
  return cost < 0.1;
}

function endOfPart(terms: readonly Term[], start: number): number {
  const end = terms.findIndex((term, at) => at > start && term.token.part !== terms[start]?.token.part);
  return end < 0 ? terms.length : end;
}

/** After a leading door the name runs to the end of its part, or to a floor such as `6ª`. */
function endOfName(terms: readonly Term[]): number {
  const floor = terms.findIndex((term, at) => at > 0 && term.token.kind === 'ordinal');
  return Math.min(endOfPart(terms, 0), floor < 0 ? Infinity : floor);
}

function isAside(term: Term | undefined): boolean {
  return !!term && (ASIDES.has(term.token.text) || UNITS.has(term.token.text) || term.token.inBrackets);
}

function startsAddress(term: Term, previous: Term | undefined): boolean {
  if (!previous) return true;
  const isType = term.role === 'type' || LEADING_ABBREVIATIONS.has(term.token.text);
  return !isAside(term) && (term.token.part !== previous.token.part || (isType && previous.role === 'plain'));
}

function doorPositions(terms: readonly Term[]): number[] {
  const positions: number[] = [];
  for (const [at, term] of terms.entries()) {
    if (at > 0 && isAside(term) && term.token.part !== terms[at - 1]?.token.part && positions.length) break;
    const followsUnit = UNITS.has(terms[at - 1]?.token.text ?? '');
    if (term.token.kind === 'number' && !followsUnit && !term.token.inBrackets) positions.push(at);
    if (positions.length === MAX_DOOR_CANDIDATES) break;
  }
  return positions;
}

/** The door and where it ends: `5`, `5 B` or `5 bis`, but in `5 C/ Goya` the letter is the street type. */
function doorAt(terms: readonly Term[], at: number): { door?: Door; end: number } {
  const number = Number(terms[at]?.token.text);
  const next = terms[at + 1]?.token;
  const hasLetter =
    next?.kind === 'word' &&
    next.part === terms[at]?.token.part &&
    (next.typed === 'bis' || (/^[a-h]$/.test(next.typed) && (at > 0 || next.typed !== 'c')));
  if (number === 0) return { end: at + 1 };
  return hasLetter
    ? { door: { number, letter: next.typed }, end: at + 2 }
    : { door: { number, letter: '' }, end: at + 1 };
}

function withoutCountry(terms: readonly Term[]): readonly Term[] {
  return terms.length > 1 && COUNTRY_NAMES.has(terms.at(-1)?.token.text ?? '') ? terms.slice(0, -1) : terms;
}

function townsNamed(terms: readonly Term[], towns: Towns): TownMention[] {
  const canBeTown =
    terms.every((term) => term.token.kind === 'word') &&
    terms.some((term) => term.token.typed.length > 2 && term.role !== 'type');
  return canBeTown && terms.at(-1)?.role !== 'particle' ? towns.mentionedBy(terms) : [];
}

/** Finds the town among what follows the address: floors, asides, postcode, province and country. */
function readContext(rest: readonly Term[], towns: Towns): { towns: TownMention[]; cost: number } {
  let found: TownMention[] = [];
  let unexplained = 0;
  for (let start = 0; start < rest.length; start = endOfPart(rest, start)) {
    const part = withoutCountry(rest.slice(start, endOfPart(rest, start)));
    if (ASIDES.has(part[0]?.token.text ?? '') || COUNTRY_NAMES.has(part[0]?.token.text ?? '')) continue;
    // The town is the whole part, or what is left of it after a floor: `3º B Getafe`.
    let skipped = 0;
    let mentions = part.every(isFloorDetail) ? [] : townsNamed(part, towns);
    while (mentions.length === 0 && isFloorDetail(part[skipped]) && !part.every(isFloorDetail)) {
      mentions = townsNamed(part.slice(++skipped), towns);
    }
    // Brackets hold a shop or a landmark as often as a town.
    if (found.length === 0 && part[0]?.token.inBrackets) {
      mentions = mentions.map((mention) => ({ ...mention, cost: mention.cost + BRACKETED_TOWN_COST }));
    }
    found = narrowerOf(found, mentions);
    if (mentions.length === 0) unexplained += part.filter((term) => term.role !== 'particle').length;
  }
  return { towns: found, cost: Math.min(MAX_UNEXPLAINED_COST, unexplained * UNEXPLAINED_WORD_COST) };
}

function isFloorDetail(term: Term | undefined): boolean {
  if (!term) return false;
  const { kind, text } = term.token;
  return (
    kind !== 'word' ||
    text.length <= 2 ||
    UNITS.has(text) ||
    /^(bajo|puerta|derecha|izquierda|atico)$/.test(text)
  );
}

/** In `Getafe, Madrid` the second name is the province; in `Salamanca, Madrid` it picks the district. */
function narrowerOf(first: TownMention[], later: TownMention[]): TownMention[] {
  if (first.length === 0) return later;
  const agreed = first.filter(({ town }) => later.some((mention) => mention.town === town));
  if (agreed.length) return agreed;
  const provinces = later.map(({ entry }) => entry?.province);
  const inProvince = first.filter(({ entry }) => !entry || provinces.includes(entry.province));
  if (inProvince.length) return inProvince;
  return later.length ? [...later, ...first] : first;
}

import type { Term } from '../names/terms';
import { ASIDES, COUNTRY_NAMES, FLOOR_WORDS, UNITS } from '../text/lexicon';
import type { TownMention, Towns } from '../towns';
import { endOfPart, withoutCountry } from './parts';

export const UNEXPLAINED_WORD_COST = 0.1;
const MAX_UNEXPLAINED_COST = 0.3;
/** Brackets hold a shop or a landmark as often as a town. */
const BRACKETED_TOWN_COST = 0.16;

/** Finds the town among what follows the address: floors, asides, province and country. */
export function readContext(
  rest: readonly Term[],
  towns: Towns,
): { towns: TownMention[]; townTerms: (readonly Term[])[]; cost: number } {
  let found: TownMention[] = [];
  const townTerms: (readonly Term[])[] = [];
  let unexplained = 0;
  for (let start = 0; start < rest.length; start = endOfPart(rest, start)) {
    const part = withoutCountry(rest.slice(start, endOfPart(rest, start)));
    const opening = part[0]?.token;
    if (!opening || ASIDES.has(opening.text) || opening.text === 'sentido' || COUNTRY_NAMES.has(opening.text))
      continue;
    const { mentions, terms } = townsEnding(part, towns);
    if (mentions.length > 0) townTerms.push(terms);
    const doubt = found.length === 0 && opening.inBrackets ? BRACKETED_TOWN_COST : 0;
    for (const mention of mentions) mention.cost += doubt;
    found = narrowerOf(found, mentions);
    if (mentions.length === 0) unexplained += part.filter((term) => term.role !== 'particle').length;
  }
  return {
    towns: found,
    townTerms,
    cost: Math.min(MAX_UNEXPLAINED_COST, unexplained * UNEXPLAINED_WORD_COST),
  };
}

/** The town is the whole part, or what is left of it after a floor: `3º B Getafe`. */
function townsEnding(
  part: readonly Term[],
  towns: Towns,
): { mentions: TownMention[]; terms: readonly Term[] } {
  const floorEnd = part.findIndex((term) => !isFloorDetail(term));
  for (let start = 0; start <= floorEnd; start++) {
    const terms = part.slice(start);
    const mentions = towns.mentionedBy(terms);
    if (mentions.length > 0) return { mentions, terms };
  }
  return { mentions: [], terms: [] };
}

function isFloorDetail({ token: { kind, text } }: Term): boolean {
  return kind !== 'word' || text.length <= 2 || UNITS.has(text) || FLOOR_WORDS.has(text);
}

/** In `Getafe, Madrid` the second name is the province; in `Salamanca, Madrid` it picks the district. */
function narrowerOf(first: TownMention[], later: TownMention[]): TownMention[] {
  if (first.length === 0) return later;
  const agreed = first.filter(({ town }) => later.some((mention) => mention.town === town));
  if (agreed.length > 0) return agreed;
  const provinces = later.map(({ site }) => site?.entry.province);
  const inProvince = first.filter(({ site }) => !site || provinces.includes(site.entry.province));
  return inProvince.length > 0 ? inProvince : [...later, ...first];
}

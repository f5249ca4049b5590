import { isMatched } from './names/name-cost';
import type { Term } from './names/terms';
import type { Candidate } from './ranking';
import { leftover, type Span } from './text/leftover';
import { COUNTRY_NAMES } from './text/lexicon';
import type { Query } from './text/query';
import { wordsOf } from './text/tokens';

/** The typed words that the suggestion's label says too. The name of a village is not among them. */
function townSpans(
  { site: { entry, town }, reading, words }: Candidate,
  { tokens, lastPart }: Query,
): Span[] {
  const { aliases = [], province = entry.province ?? '' } = town.municipality ?? {};
  const own = entry.kind === 'town' ? [entry.name, ...(entry.aliases ?? [])] : [];
  const said = new Set([entry.town, 'comunidad provincia', province, ...aliases, ...own].flatMap(wordsOf));
  const isSaid = ({ guesses, role, token }: Term) =>
    role === 'particle' || said.has(token.text) || [...guesses.keys()].some(({ text }) => said.has(text));
  const towns = reading.townTerms.filter((terms) => terms.every(isSaid)).flat();
  const ending = lastPart ? tokens.filter(({ part }) => part === tokens.at(-1)?.part) : [];
  const isRegion = ending.every(({ text }) => said.has(text)) && (words || towns.length > 0);
  return [...towns.map(({ token }) => token), ...(isRegion ? ending : [])];
}

/** What was typed beside the address that a candidate stands for. A guess is taken in place of the whole name. */
export function unusedWords(candidate: Candidate, query: Query, { isGuess = false } = {}): string {
  const { site, reading, words } = candidate;
  const { text, tokens, fillers } = query;
  const used: Span[] = [...fillers];
  for (const term of words ? reading.name : []) {
    if (term.role !== 'plain' || isMatched(term, words ?? [])) used.push(term.token);
  }
  if (isGuess && words && !reading.door)
    used.push(...tokens.filter(({ part }) => part === reading.name[0]?.token.part));
  const door = site.entry.kind === 'street' ? reading.door?.span : undefined;
  // The rest of `5-7` means nothing without its beginning.
  if (door && !/^[-/]\d/.test(text.slice(door.end))) used.push(door);
  if (tokens.every(({ start }) => used.some((span) => span.start <= start && start < span.end))) return '';

  const last = tokens.at(-1);
  if (last && COUNTRY_NAMES.has(last.text)) used.push(last);
  return leftover(text, [...used, ...townSpans(candidate, query)]);
}

import type { Span } from './leftover';
import { ASIDES, FOREIGN_COUNTRIES, NUMBER_SIGNS, PARTICLES, STREET_TYPES, UNITS } from './lexicon';
import { keyOfWords, tokenise, type Token } from './tokens';

export interface Query {
  text: string;
  tokens: Token[];
  /** The postcode, and the words that only announce it or the door. */
  fillers: Span[];
  postcode?: number;
  /** The key of what follows the last comma, which may be a province. */
  lastPart?: string;
  /** It ends in a word, which may not be typed out yet. */
  isUnfinished: boolean;
}

const MAX_TOKENS = 32;
/** _Con vuelta a_, which would otherwise read as a `calle`. */
const CORNER_SIGN = /(?<=.)\bc\/v\b/i;
const TWO_WORD_FILLERS = new Map(Object.entries({ s: 'n', sin: 'numero', c: 'p', codigo: 'postal' }));

/** How many tokens from `at` say that there is no door (`s/n`) or that a postcode follows (`C.P.`). */
function fillerLength(tokens: readonly Token[], at: number): number {
  const first = tokens[at]?.typed ?? '';
  if (at === 0) return 0;
  if (first === 'sn' || first === 'cp') return 1;
  const second = TWO_WORD_FILLERS.get(first);
  return second && second === tokens[at + 1]?.typed ? 2 : 0;
}

/** The country in `Toulouse Francia`, and none in `Avenida de Francia`. */
function countryAfter(previous: Token | undefined, { text }: Token): string | undefined {
  const isPartOfName = !previous || PARTICLES.has(previous.text) || STREET_TYPES.has(previous.text);
  return isPartOfName ? undefined : FOREIGN_COUNTRIES.get(text);
}

/** Takes out the postcode and the words that only announce a number. Asides and floors start a new part. */
export function toQuery(text: string): Query {
  const all = tokenise(text.replace(CORNER_SIGN, 'cv ')).slice(0, MAX_TOKENS);
  const query: Query = { text, tokens: [], fillers: [], isUnfinished: /[a-zà-ÿ]\s*$/i.test(text) };
  let breaks = 0;
  let resumeAt = 0;
  for (const [at, token] of all.entries()) {
    const isPostcode = token.kind === 'number' && token.typed.length === 5;
    const dropped = isPostcode ? 1 : fillerLength(all, at);
    if (isPostcode) query.postcode ??= Number(token.text);
    if (dropped) resumeAt = at + dropped;
    const next = all[at + 1];
    const announcesNumber = NUMBER_SIGNS.has(token.typed) && (next ? next.kind === 'number' : token.dotted);
    const opensAside =
      (ASIDES.has(token.text) || UNITS.has(token.text)) && at > 0 && all[at - 1]?.text !== 'calle';
    const country = next ? undefined : countryAfter(all[at - 1], token);
    if (dropped || opensAside || country) breaks++;
    if (at >= resumeAt && !announcesNumber) {
      query.tokens.push(
        breaks ? { ...token, text: country ?? token.text, part: token.part + breaks } : token,
      );
    } else if (at < resumeAt || !query.tokens.some(({ kind }) => kind === 'number')) {
      query.fillers.push(token);
    }
  }
  const lastPart = query.tokens.filter(({ part }) => part > 0 && part === query.tokens.at(-1)?.part);
  if (lastPart.length > 0) query.lastPart = keyOfWords(lastPart.map((token) => token.text));
  return query;
}

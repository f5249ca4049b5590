import { PARTICLES, SYNONYMS } from '../text/lexicon';
import type { Token } from '../text/tokens';
import { soundOfWord, type Vocabulary } from './vocabulary';

const MAX_RESPACINGS = 6;

/** The query with one space added or taken out, wherever that makes known words: `Granvía`, `Villa verde`. */
export function respacings(tokens: readonly Token[], vocabulary: Vocabulary): Token[][] {
  const isKnown = (text: string) => vocabulary.sounding(soundOfWord(text)).length > 0;
  const spellings: Token[][] = [];
  for (const [at, token] of tokens.entries()) {
    if (token.kind !== 'word') continue;
    const replace = (count: number, ...texts: string[]) => {
      const words = texts.map((text) => ({
        ...token,
        end: tokens[at + count - 1]?.end ?? token.end,
        text: SYNONYMS.get(text) ?? text,
        typed: text,
        dotted: false,
      }));
      spellings.push([...tokens.slice(0, at), ...words, ...tokens.slice(at + count)]);
    };
    const { typed } = token;
    const next = tokens[at + 1];
    if (next?.kind === 'word' && isKnown(typed + next.typed)) replace(2, typed + next.typed);
    if (vocabulary.spelled(token.text)) continue;
    // `C/Goya`, `d'Or` and `O'Donnell` make a word of their first letter.
    for (let cut = /^[cdlo]/.test(typed) ? 1 : 2; cut < typed.length - 1; cut++) {
      const left = typed.slice(0, cut);
      if (!vocabulary.spelled(left)) continue;
      // A thumb that misses the space bar types a letter in its place.
      const rights = typed.length > 6 ? [typed.slice(cut), typed.slice(cut + 1)] : [typed.slice(cut)];
      const right = rights.find((text) => text.length > 1 && vocabulary.spelled(text));
      if (right && !(PARTICLES.has(left) && PARTICLES.has(right))) replace(1, left, right);
    }
  }
  return spellings.slice(0, MAX_RESPACINGS);
}

import { LEADING_ABBREVIATIONS, PARTICLES, SYNONYMS } from './lexicon';
import { fold } from './spelling';

export interface Token {
  /** Where it stands in the text. */
  start: number;
  end: number;
  /** Folded, and written out if it was a known abbreviation. */
  text: string;
  /** Folded only: `dr` may also be the start of `dracena`. */
  typed: string;
  /** An ordinal (`6ª`) is a floor or part of a name, never a door. */
  kind: 'word' | 'number' | 'ordinal';
  /** Commas, brackets and spaced dashes divide a text into parts, counted from 0. */
  part: number;
  inBrackets: boolean;
  /** Followed by a full stop or `ª`, as abbreviations are. */
  dotted: boolean;
}

/** What other systems leave of an `ñ`, and near enough for an accented vowel. */
const LOST_LETTER = /(?<=[a-z])[?\ufffd](?=[a-z])/g;
const PIECES = /([a-z]+)([.ªº°])?|(\d+)(\.?[ªº°])?|([,;()\n]|\s[-–]\s)/g;

export function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  let part = 0;
  let inBrackets = false;
  const plain = fold(text).replace(LOST_LETTER, 'n');
  // `matchAll` would compile the pattern afresh for each text.
  for (let piece = PIECES.exec(plain); piece; piece = PIECES.exec(plain)) {
    const { 1: word, 2: dot, 3: digits, 4: ordinalSign, 5: divider } = piece;
    const [start, end] = [piece.index, PIECES.lastIndex];
    if (word) {
      const short = dot === 'º' || dot === '°' ? `${word}o` : word;
      const meaning = SYNONYMS.get(word) ?? (tokens.length ? word : LEADING_ABBREVIATIONS.get(short));
      tokens.push({
        start,
        end,
        text: meaning ?? word,
        typed: word,
        kind: 'word',
        part,
        inBrackets,
        dotted: !!dot,
      });
    } else if (digits) {
      const kind = ordinalSign ? 'ordinal' : 'number';
      tokens.push({
        start,
        end,
        text: String(Number(digits)),
        typed: digits,
        kind,
        part,
        inBrackets,
        dotted: false,
      });
    } else {
      if (tokens.at(-1)?.part === part) part++;
      if (divider === '(' || divider === ')') inBrackets = divider === '(';
    }
  }
  return tokens;
}

export function keyOfWords(words: readonly string[]): string {
  return words.filter((word, at) => at === words.length - 1 || !PARTICLES.has(word)).join('-');
}

const REMEMBERED_NAMES = 500;
const recentNames = new Map<string, { words: readonly string[]; key: string }>();

/** Indexing an entry asks for its name and its town several times over, and is most of a phone's wait. */
function analyse(name: string): { words: readonly string[]; key: string } {
  let known = recentNames.get(name);
  if (!known) {
    const words = tokenise(name).map((token) => token.text);
    known = {
      words,
      key: keyOfWords(words),
    };
    if (recentNames.size >= REMEMBERED_NAMES) recentNames.clear();
    recentNames.set(name, known);
  }
  return known;
}

export function wordsOf(name: string): readonly string[] {
  return analyse(name).words;
}

/** A name without its particles, case and accents: `C/ de Alcalá` gives `calle-alcala`. */
export function keyOf(name: string): string {
  return analyse(name).key;
}

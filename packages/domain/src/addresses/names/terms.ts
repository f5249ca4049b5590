import { LEADING_ABBREVIATIONS, STREET_TYPES } from '../text/lexicon';
import { forEachSlip, isContraction } from '../text/spelling';
import type { Token } from '../text/tokens';
import { roleOf, soundOfWord, STEM_LENGTH, type Vocabulary, type Word, type WordRole } from './vocabulary';

/** A typed word, with the known words that it may stand for and what each guess costs. */
export interface Term {
  token: Token;
  role: WordRole;
  guesses: Map<Word, number>;
  /** Too short or too irregular to look up, so it is compared with each candidate's words instead. */
  shorthand?: 'beginning' | 'contraction';
}

export interface TermOptions {
  /** The last word of the query, which may not be typed out yet. */
  unfinished: boolean;
  /** Infinity takes every word as typed. */
  minLettersForSlip: number;
}

export const GUESS_COST = {
  abbreviation: 0.03,
  sameSound: 0.08,
  beginning: 0.2,
  beginningAsHeard: 0.3,
  slip: 0.4,
  slipAsHeard: 0.5,
  slipInBeginning: 0.7,
};

const MIN_LETTERS_FOR_LOOSE_SLIP = 5;
const MAX_WORD_LETTERS = 24;

export function toTerm(token: Token, vocabulary: Vocabulary, options: TermOptions): Term {
  const { text, typed } = token;
  const guesses = new Map<Word, number>();
  const guess = (word: Word | undefined, cost: number) => {
    if (word && cost < (guesses.get(word) ?? Infinity)) guesses.set(word, cost);
  };
  const sound = soundOfWord(text);
  guess(vocabulary.spelled(text), 0);
  guess(vocabulary.spelled(typed), 0);
  for (const word of vocabulary.sounding(sound)) guess(word, GUESS_COST.sameSound);
  if (token.kind !== 'word') return { token, role: 'plain', guesses };

  const role = roleOf(text);
  const abbreviated = LEADING_ABBREVIATIONS.get(text);
  if (abbreviated) guess(vocabulary.spelled(abbreviated), GUESS_COST.abbreviation);
  if (options.unfinished && typed.length >= STEM_LENGTH) {
    for (const word of vocabulary.beginning(typed)) guess(word, beginningCost(typed, word));
    for (const word of vocabulary.beginningLike(sound)) guess(word, GUESS_COST.beginningAsHeard);
  }
  if (text.length >= options.minLettersForSlip && text.length <= MAX_WORD_LETTERS) {
    const isLong = text.length >= MIN_LETTERS_FOR_LOOSE_SLIP;
    const tryBeginnings = options.unfinished && isLong && guesses.size === 0;
    forEachSlip(text, (slip) => {
      guess(vocabulary.spelled(slip), GUESS_COST.slip);
      if (!tryBeginnings || slip.length < MIN_LETTERS_FOR_LOOSE_SLIP) return;
      for (const word of vocabulary.beginning(slip)) guess(word, GUESS_COST.slipInBeginning);
    });
    if (sound.length >= MIN_LETTERS_FOR_LOOSE_SLIP) {
      forEachSlip(sound, (slip) => {
        for (const word of vocabulary.sounding(slip)) guess(word, GUESS_COST.slipAsHeard);
      });
    }
  }
  if (token.dotted || (text.length >= options.minLettersForSlip && guesses.size === 0))
    return { token, role, guesses, shorthand: 'contraction' };
  const isInitial = text.length < STEM_LENGTH && (options.unfinished || role === 'plain');
  return { token, role, guesses, shorthand: isInitial ? 'beginning' : undefined };
}

/** The fewer letters are left to type, the likelier the word. */
function beginningCost(typed: string, word: Word): number {
  return GUESS_COST.beginning + 0.001 * (word.text.length - typed.length);
}

/** Reads a first word that no table lists, such as `Avnda`, `Trv.` or `Abenida`, as the street types it could be. */
export function asStreetType(term: Term, vocabulary: Vocabulary): Term {
  const { text, dotted } = term.token;
  if (term.role !== 'plain' || (vocabulary.spelled(text) && !dotted)) return term;
  const types = [...STREET_TYPES]
    .map((type) => vocabulary.intern(type))
    .filter((type) => term.guesses.has(type) || isContraction(text, type.text));
  if (types.length === 0) return term;
  const guesses = new Map(term.guesses);
  for (const type of types) guesses.set(type, GUESS_COST.abbreviation);
  return { ...term, role: 'type', guesses };
}

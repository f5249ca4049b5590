import { LEADING_ABBREVIATIONS, STREET_TYPES } from '../text/lexicon';
import { isContraction, slipsOf } from '../text/spelling';
import type { Query } from '../text/query';
import type { Token } from '../text/tokens';
import { roleOf, soundOfWord, STEM_LENGTH, type Vocabulary, type Word, type WordRole } from './vocabulary';

/** A typed word, with the known words that it may stand for and what each guess costs. */
export interface Term {
  token: Token;
  role: WordRole;
  guesses: Map<Word, number>;
  /** The bits of all its guesses. */
  bits: number;
  /** Too short or too irregular to look up, so it is compared with each candidate's words instead. */
  shorthand?: 'beginning' | 'contraction';
}

export type Tolerance = 'asTyped' | 'withSlips';

export const GUESS_COST = {
  abbreviation: 0.03,
  sameSound: 0.08,
  beginning: 0.2,
  beginningAsHeard: 0.3,
  slip: 0.4,
  slipAsHeard: 0.5,
  slipInBeginning: 0.55,
};

const MIN_LETTERS_FOR_LOOSE_SLIP = 5;
const MAX_WORD_LETTERS = 24;

export function toTerms(
  { tokens, isUnfinished }: Query,
  vocabulary: Vocabulary,
  tolerance: Tolerance,
): Term[] {
  // Most short words are one slip from some name, so they are corrected only in what looks like an address.
  const hasNumber = tokens.some(({ kind }) => kind === 'number');
  const minLettersForSlip = hasNumber ? 3 : 4;
  const firstWord = tokens.findIndex(({ kind }) => kind === 'word');
  return tokens.map((token, at) => {
    const isLast = at === tokens.length - 1;
    // A lone `calle` is the street type, not the start of `Callejón`.
    const term = toTerm(
      token,
      vocabulary,
      isUnfinished && isLast && (at > 0 || !STREET_TYPES.has(token.text)),
    );
    const mayHaveSlip =
      token.kind === 'word' && term.role !== 'type' && token.text.length >= minLettersForSlip;
    if (tolerance === 'withSlips' && mayHaveSlip) guessSlips(term, vocabulary, isUnfinished && isLast);
    if (tolerance === 'withSlips' && hasNumber && tokens.length > 2 && isMistypedParticle(term))
      term.role = 'particle';
    if (at === firstWord && !isLast) guessStreetTypes(term, vocabulary);
    return term;
  });
}

/** `Calle dw Goya`: a slip in a word that hardly matters. */
function isMistypedParticle({ token, guesses }: Term): boolean {
  const isUnknown = token.kind === 'word' && ![...guesses.values()].includes(0);
  return (
    isUnknown && token.text.length <= 4 && slipsOf(token.text).some((slip) => /^(del?|l[ao]s?)$/.test(slip))
  );
}

function guess(term: Term, word: Word | undefined, cost: number): void {
  if (!word || (term.bits & word.bit && cost >= (term.guesses.get(word) ?? Infinity))) return;
  term.guesses.set(word, cost);
  term.bits |= word.bit;
}

function toTerm(token: Token, vocabulary: Vocabulary, isUnfinished: boolean): Term {
  const { text, typed } = token;
  const known = vocabulary.spelled(text);
  const role = known?.role ?? roleOf(text);
  const term: Term = { token, role, guesses: new Map(), bits: 0, shorthand: undefined };
  const sound = known?.sound ?? soundOfWord(text);
  guess(term, known, 0);
  if (typed !== text) guess(term, vocabulary.spelled(typed), 0);
  for (const word of known?.homophones ?? vocabulary.sounding(sound)) guess(term, word, GUESS_COST.sameSound);
  if (token.kind !== 'word') return term;

  const writtenOut = LEADING_ABBREVIATIONS.get(text);
  if (writtenOut) guess(term, vocabulary.spelled(writtenOut), GUESS_COST.abbreviation);
  if (isUnfinished && typed.length >= STEM_LENGTH) {
    for (const word of vocabulary.beginning(typed)) guess(term, word, beginningCost(typed, word));
    for (const word of vocabulary.beginningLike(sound)) guess(term, word, GUESS_COST.beginningAsHeard);
  }
  if (token.dotted) term.shorthand = 'contraction';
  else if (text.length < STEM_LENGTH && (isUnfinished || term.role === 'plain')) term.shorthand = 'beginning';
  return term;
}

function guessSlips(term: Term, vocabulary: Vocabulary, isUnfinished: boolean): void {
  const { text } = term.token;
  if (text.length > MAX_WORD_LETTERS) return;
  const isUnknown = term.guesses.size === 0;
  const slips = slipsOf(text);
  for (const slip of slips) guess(term, vocabulary.spelled(slip), GUESS_COST.slip);

  // What is no known word and no slip of one may be an abbreviation without its full stop: `fdez`.
  if (term.guesses.size === 0) term.shorthand = 'contraction';

  const sound = soundOfWord(text);
  if (isUnknown && sound.length >= MIN_LETTERS_FOR_LOOSE_SLIP) {
    for (const slip of sound === text ? slips : slipsOf(sound)) {
      for (const word of vocabulary.sounding(slip)) guess(term, word, GUESS_COST.slipAsHeard);
    }
  }
  if (isUnknown && isUnfinished && text.length >= MIN_LETTERS_FOR_LOOSE_SLIP) {
    const beginnings = new Set(slips);
    for (const word of vocabulary.beginning(text.slice(0, STEM_LENGTH))) {
      const fits = [0, 1].some((more) => beginnings.has(word.text.slice(0, text.length + more)));
      if (fits) guess(term, word, GUESS_COST.slipInBeginning);
    }
  }
}

/** The fewer letters are left to type, the likelier the word. */
function beginningCost(typed: string, word: Word): number {
  return GUESS_COST.beginning + 0.001 * (word.text.length - typed.length);
}

/** Reads a first word that no table lists, such as `Avnda`, `Trv.` or `Abenida`, as the street types it could be. */
function guessStreetTypes(term: Term, vocabulary: Vocabulary): void {
  const { text, dotted } = term.token;
  if (term.role !== 'plain' || (vocabulary.spelled(text) && !dotted)) return;
  const types = [...STREET_TYPES]
    .map((type) => vocabulary.intern(type))
    .filter((type) => term.guesses.has(type) || isContraction(text, type.text));
  for (const type of types) guess(term, type, GUESS_COST.abbreviation);
  if (types.length > 0) term.role = 'type';
}

import { isContraction } from '../text/spelling';
import { GUESS_COST, type Term } from './terms';
import type { Word, WordRole } from './vocabulary';

/** Names are compared through a bit mask of their words. */
export const MAX_NAME_WORDS = 30;

export interface Spelling {
  words: readonly Word[];
  /** The bits of all its words. */
  bits: number;
}

/** A typed word that the name lacks. */
const EXTRA_COST: Record<WordRole, number> = {
  particle: 0.004,
  type: 0.45,
  descriptor: 0.4,
  title: 0.6,
  plain: 0.9,
};
/** A word of the name that was not typed. */
const OMITTED_COST: Record<WordRole, number> = {
  particle: 0.002,
  type: 0.2,
  descriptor: 0.001,
  title: 0.3,
  plain: 0.45,
};
/** Callers say `calle` for any street, so this weighs less than being in another town. */
const OTHER_LEADING_TYPE_COST = 0.18;
const OMITTED_LEADING_TYPE_COST = 0.02;
/** Enough that `Sevilla` alone is the city before it is the metro station. */
const OMITTED_KIND_COST = 0.06;
const FURTHER_OMISSION_SHARE = 0.3;
const OUT_OF_ORDER_COST = 0.1;
const SHORTHAND_COST = GUESS_COST.beginning + 0.05;

function costAs(term: Term, word: Word): number {
  const guessed = term.bits & word.bit ? term.guesses.get(word) : undefined;
  if (guessed !== undefined) return guessed;
  if (!term.shorthand || word.role === 'particle') return Infinity;
  const { typed } = term.token;
  const fits = term.shorthand === 'beginning' ? word.text.startsWith(typed) : isContraction(typed, word.text);
  return fits ? SHORTHAND_COST : Infinity;
}

/** How far the typed terms are from a name: 0 when they are the name, Infinity when they are another. */
export function nameCost(terms: readonly Term[], { words, bits }: Spelling, mayStray: boolean): number {
  // Most names are ruled out here, without a look at their words.
  let missing = 0;
  for (const term of terms) if (!(term.bits & bits) && term.role === 'plain' && !term.shorthand) missing++;
  if (missing > (mayStray ? 1 : 0)) return Infinity;

  let cost = 0;
  let usedWords = 0;
  let lastPosition = -1;
  let matched = 0;
  let extra = 0;
  for (const term of terms) {
    let best = Infinity;
    let position = -1;
    let role: WordRole | undefined;
    for (let at = 0; at < words.length && best > 0; at++) {
      const word = words[at];
      const wordCost = !word || usedWords & (1 << at) ? Infinity : costAs(term, word);
      if (wordCost >= best) continue;
      best = wordCost;
      position = at;
      role = word?.role;
    }
    if (!role) {
      cost +=
        term.role === 'type' && term === terms[0] && words[0]?.role === 'type'
          ? OTHER_LEADING_TYPE_COST
          : EXTRA_COST[term.role];
      if (term.role === 'plain' && ++extra > (mayStray ? 1 : 0)) return Infinity;
      continue;
    }
    cost += best;
    usedWords |= 1 << position;
    if (role === 'plain' || role === 'title') {
      matched++;
      if (position < lastPosition) cost += OUT_OF_ORDER_COST;
      lastPosition = position;
    }
  }

  let omitted = 0;
  for (let at = 0; at < words.length; at++) {
    const word = words[at];
    if (!word || usedWords & (1 << at)) continue;
    if (at === 0 && word.role === 'type') cost += word.text === 'calle' ? 0.01 : OMITTED_LEADING_TYPE_COST;
    else if (at === 0 && word.role === 'descriptor') cost += OMITTED_KIND_COST;
    else cost += OMITTED_COST[word.role] * (omitted ? FURTHER_OMISSION_SHARE : 1);
    if (word.role === 'plain') omitted++;
  }
  // A stray word is forgiven only beside a whole name that is long enough to be no coincidence.
  return extra && (omitted || matched < 2) ? Infinity : cost;
}

export function isMatched(term: Term, words: readonly Word[]): boolean {
  return words.some((word) => costAs(term, word) < Infinity);
}

const LIKENESSES = [
  'same',
  /** Or with another article: `La Calahorra` is not Calahorra. */
  'soundsAlike',
  /** Word for word, with slips or with the last word cut short. */
  'misspelt',
  /** A word of the name was left out. */
  'shorter',
  /** A word was typed that the name lacks. */
  'longer',
  /** A street or a hospital was typed, and the name is not that of one. */
  'otherKind',
] as const;
export type Likeness = (typeof LIKENESSES)[number];

const ARTICLE = /^(el|l[aeo]s?|els|[aol])$/;

/** The worst way in which the typed terms differ from a name. */
export function likenessOf(terms: readonly Term[], words: readonly Word[]): Likeness {
  const unused = new Set(words);
  const found = new Set<Likeness>(['same']);
  for (const term of terms) {
    const costs = words.map((word) => costAs(term, word));
    const least = Math.min(...costs);
    const word = least < Infinity ? words[costs.indexOf(least)] : undefined;
    if (word) unused.delete(word);
    if (term.role === 'particle') {
      const { start, end, typed } = term.token;
      // A word that was cut in two to find this name.
      if (end - start > typed.length + 1) found.add('misspelt');
      else if (!word && term === terms[0]) found.add('soundsAlike');
    } else if (!word) found.add(term.role === 'type' || term.role === 'descriptor' ? 'otherKind' : 'longer');
    else if (least > GUESS_COST.sameSound) found.add('misspelt');
    else if (least === GUESS_COST.sameSound) found.add('soundsAlike');
  }
  for (const { role, text } of unused) {
    if (role === 'plain' || role === 'title') found.add('shorter');
    else if (text === words[0]?.text && ARTICLE.test(text)) found.add('soundsAlike');
  }
  return LIKENESSES.findLast((likeness) => found.has(likeness)) ?? 'same';
}

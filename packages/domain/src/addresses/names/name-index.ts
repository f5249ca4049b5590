import { MAX_NAME_WORDS, nameCost, type Spelling } from './name-cost';
import type { Term } from './terms';
import { append, type Vocabulary, type Word, type WordRole } from './vocabulary';

interface Name<Value> extends Spelling {
  /** Everything so called: a Calle Mayor is compared once for all the towns that have one. */
  values: Value[];
}

export interface NameMatch<Value> {
  words: readonly Word[];
  values: readonly Value[];
  cost: number;
}

/** From the most telling words to the least. */
const TIERS: WordRole[][] = [['plain'], ['title', 'descriptor'], ['type', 'particle']];

/** Finds things by the words of their names. */
export class NameIndex<Value> {
  private readonly names = new Map<string, Name<Value>>();
  private readonly namesByWord = new Map<Word, Name<Value>[]>();

  constructor(private readonly vocabulary: Vocabulary) {}

  add(texts: readonly string[], value: Value): void {
    const key = texts.join(' ');
    const known = this.names.get(key);
    if (known) {
      if (known.values.at(-1) !== value) known.values.push(value);
      return;
    }
    const words = texts.slice(0, MAX_NAME_WORDS).map((text) => this.vocabulary.intern(text));
    const name = { words, bits: words.reduce((bits, word) => bits | word.bit, 0), values: [value] };
    this.names.set(key, name);
    // `Calle de Goya` is not filed under `calle` or `de`, but `Calle de la Ronda` has nothing better.
    const telling = words.filter((word) => word.role !== 'type' && word.role !== 'particle');
    const filedUnder = telling.length ? telling : words.slice(-1);
    for (const word of new Set(filedUnder)) append(this.namesByWord, word, name);
  }

  remove(texts: readonly string[], value: Value): void {
    const values = this.names.get(texts.join(' '))?.values ?? [];
    if (values.includes(value)) values.splice(values.indexOf(value), 1);
  }

  /** With `allowStrayWord`, one typed word may be missing from the name. */
  search(terms: readonly Term[], allowStrayWord: boolean): NameMatch<Value>[] {
    const matches: NameMatch<Value>[] = [];
    // Every match has the rarest word, or the second rarest if the first is the stray one.
    const mayStray =
      allowStrayWord && terms.filter(({ role }) => role === 'plain' || role === 'title').length > 2;
    for (const term of this.rarestTerms(terms).slice(0, mayStray ? 2 : 1)) {
      for (const word of term.guesses.keys()) {
        for (const name of this.namesByWord.get(word) ?? []) {
          const cost = nameCost(terms, name, mayStray);
          const isNew = cost < Infinity && !(mayStray && matches.some(({ words }) => words === name.words));
          if (isNew) matches.push({ words: name.words, values: name.values, cost });
        }
      }
    }
    return matches;
  }

  private rarestTerms(terms: readonly Term[]): Term[] {
    for (const roles of TIERS) {
      const tier = terms.filter((term) => roles.includes(term.role));
      const whole = tier.filter((term) => !term.shorthand);
      const usable = whole.length ? whole : tier.filter((term) => this.frequency(term) > 0);
      if (usable.length === 0) continue;
      // A name with no better word is filed under its last.
      if (roles.includes('type'))
        return terms.slice(-1).filter(({ role, token }) => role === 'type' || token.text.length === 1);
      return usable.sort((a, b) => this.frequency(a) - this.frequency(b));
    }
    return [];
  }

  private frequency(term: Term): number {
    let names = 0;
    for (const word of term.guesses.keys()) names += this.namesByWord.get(word)?.length ?? 0;
    return names;
  }
}

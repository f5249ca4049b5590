import { DESCRIPTORS, NUMERALS, PARTICLES, STREET_TYPES, TITLES } from '../text/lexicon';
import { soundOf } from '../text/spelling';

export type WordRole = 'plain' | 'title' | 'descriptor' | 'type' | 'particle';

export interface Word {
  text: string;
  sound: string;
  role: WordRole;
  /** Every word with its sound, itself included. */
  homophones: readonly Word[];
  /** One of 30 bits. Sets of words whose bits do not overlap share no word, which is quick to see. */
  bit: number;
}

/** Fewer letters than this begin too many words to suggest anything. */
export const STEM_LENGTH = 3;
const WORD_BITS = 30;

export function roleOf(text: string): WordRole {
  if (PARTICLES.has(text)) return 'particle';
  if (STREET_TYPES.has(text)) return 'type';
  if (DESCRIPTORS.has(text)) return 'descriptor';
  return TITLES.has(text) ? 'title' : 'plain';
}

/** Numerals sound like their digits. */
export function soundOfWord(text: string): string {
  return (!PARTICLES.has(text) && NUMERALS.get(text)) || (/^\d/.test(text) ? text : soundOf(text));
}

export function append<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Every word of every name, once, to be found by its spelling, its sound or its beginning. */
export class Vocabulary {
  private readonly byText = new Map<string, Word>();
  private readonly bySound = new Map<string, Word[]>();
  private readonly byTextStem = new Map<string, Word[]>();
  private readonly bySoundStem = new Map<string, Word[]>();

  constructor() {
    for (const text of [...STREET_TYPES, ...PARTICLES, ...DESCRIPTORS]) this.intern(text);
  }

  intern(text: string): Word {
    const known = this.byText.get(text);
    if (known) return known;
    const sound = soundOfWord(text);
    const homophones = this.bySound.get(sound) ?? [];
    const word = { text, sound, role: roleOf(text), homophones, bit: 1 << (this.byText.size % WORD_BITS) };
    homophones.push(word);
    this.byText.set(text, word);
    this.bySound.set(sound, homophones);
    append(this.byTextStem, text.slice(0, STEM_LENGTH), word);
    append(this.bySoundStem, word.sound.slice(0, STEM_LENGTH), word);
    return word;
  }

  spelled(text: string): Word | undefined {
    return this.byText.get(text);
  }

  sounding(sound: string): readonly Word[] {
    return this.bySound.get(sound) ?? [];
  }

  beginning(text: string): Word[] {
    const words = this.byTextStem.get(text.slice(0, STEM_LENGTH)) ?? [];
    return words.filter((word) => word.text.startsWith(text));
  }

  beginningLike(sound: string): Word[] {
    const words = this.bySoundStem.get(sound.slice(0, STEM_LENGTH)) ?? [];
    return words.filter((word) => word.sound.startsWith(sound));
  }
}

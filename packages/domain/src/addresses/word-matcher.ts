import { PARTICLES, STREET_TYPES } from './text/lexicon';
import { tokenise, type Token } from './text/tokens';

/** A number must be whole, since door 4 is not door 48. */
export const isBegunBy = (own: Token, { text, kind }: Token) =>
  kind === 'word' ? own.text.startsWith(text) : own.text === text;

export const nameOf = (label: string) => label.split(/, (?![^(]*\))/, 1).join();

/** Whether each word of a name was typed, or at least begun. */
export const isAllTyped = (name: string, typed: readonly Token[]) =>
  tokenise(name).every(
    (own) =>
      PARTICLES.has(own.text) || STREET_TYPES.has(own.text) || typed.some((word) => isBegunBy(own, word)),
  );

/** Reads a few places once, and gives a search for those whose label has every typed word. */
export function wordMatcher<Place extends { label: string }>(places: readonly Place[]) {
  const known = places.map((place) => ({ place, words: tokenise(place.label) }));
  return (text: string): Place[] => {
    const typed = known.length > 0 ? tokenise(text) : [];
    if (typed.length === 0) return [];
    return known
      .filter(({ words }) => typed.every((word) => words.some((own) => isBegunBy(own, word))))
      .map(({ place }) => place);
  };
}

import { tokenise } from '@taxi/domain/addresses/text/tokens';
import type { Place } from './SuggestionList';

export const MAX_RECENT_PLACES = 5;
const MAX_RECENT_MATCHES = 2;

/**
 * Reads the places once, and gives a search for those that have every typed word. A number must be whole, since
 * door 4 is not door 48.
 */
export function recentMatcher(recent: readonly Place[]) {
  const known = recent.map((place) => ({ place, own: tokenise(place.label) }));
  return (text: string): Place[] => {
    const typed = tokenise(text);
    if (typed.length === 0) return [];
    const matches = known.filter(({ own }) =>
      typed.every(({ text: word, kind }) =>
        own.some((token) => (kind === 'word' ? token.text.startsWith(word) : token.text === word)),
      ),
    );
    return matches.slice(0, MAX_RECENT_MATCHES).map(({ place }) => place);
  };
}

/** The best suggestion stays first, so that Enter takes the same place on every device. */
export function withRecent(suggestions: readonly Place[], matches: readonly Place[]): Place[] {
  const others = matches.filter(({ label }) => !suggestions.some((found) => found.label === label));
  return [...suggestions.slice(0, 1), ...others, ...suggestions.slice(1)];
}

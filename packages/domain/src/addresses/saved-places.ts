import { z } from 'zod';
import { Id, Latitude, Longitude, text } from '../common/fields';
import { MAX_SUGGESTIONS, type Suggestion } from './suggestion';
import { PARTICLES } from './text/lexicon';
import { tokenise } from './text/tokens';
import { isAllTyped, isBegunBy, nameOf, wordMatcher } from './word-matcher';

export const MAX_SAVED_PLACES = 2000;
const MAX_SAVED_SUGGESTIONS = 3;

export const SavedPlaceDetails = z.object({
  name: text(120),
  address: text(350),
  lat: Latitude,
  lng: Longitude,
});

/** A place that one organisation keeps for itself, such as a tow depot. */
export const SavedPlace = z.object({
  id: Id,
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type SavedPlace = z.infer<typeof SavedPlace>;

export function savedSuggestion({ id, name, address, lat, lng }: SavedPlace): Suggestion {
  const label = address.startsWith(name) ? address : `${name}, ${address}`;
  return { id: `saved/${id}`, label, lat, lng, precision: 'coordinates', guess: false };
}

/**
 * Gives the function that adds saved places to what a text found. One whose whole name was typed comes first. A part of
 * a name comes after a sure suggestion, so that `Madrid` is not `Depósito de Madrid`.
 */
export function savedPlaceMatcher(places: readonly SavedPlace[]) {
  const withEveryWord = wordMatcher(
    places.map((place) => {
      const suggestion = savedSuggestion(place);
      const name = tokenise(place.name).filter((word) => !PARTICLES.has(word.text));
      return { label: suggestion.label, suggestion, name };
    }),
  );
  return (text: string, found: Suggestion[]): Suggestion[] => {
    const matches = withEveryWord(text);
    if (matches.length === 0) return found;
    const typed = tokenise(text);
    const whole = matches.filter(({ name }) =>
      name.every((own) => typed.some((word) => word.text === own.text)),
    );
    const begun = matches.filter(({ name }) =>
      name.some((own) => typed.some((word) => isBegunBy(own, word))),
    );
    const named = whole.length > 0 ? whole : begun;
    const mayBeTown =
      whole.length === 0 &&
      found.some(({ precision, label }) => precision === 'town' && isAllTyped(nameOf(label), typed));
    const saved = named
      .slice(0, MAX_SAVED_SUGGESTIONS)
      .map(({ suggestion }) => ({ ...suggestion, guess: named.length > 1 || mayBeTown }));
    const at = whole.length === 0 && found[0]?.guess === false ? 1 : 0;
    return [...found.slice(0, at), ...saved, ...found.slice(at)].slice(0, MAX_SUGGESTIONS);
  };
}

import { DIRECTION, parseRoadQuery } from '@taxi/domain/addresses/roads/road-query';
import { tokenise } from '@taxi/domain/addresses/text/tokens';
import { isAllTyped, nameOf } from '@taxi/domain/addresses/word-matcher';
import { addressOf, type Place } from './place';

export const MAX_RECENT_PLACES = 5;
const MAX_RECENT_MATCHES = 2;

/** By its name or its kilometre, and on the same side of the road. To share a town with it says nothing. */
function isNamedBy(text: string, { label }: Place): boolean {
  const typed = tokenise(text);
  const names = [nameOf(label), ...label.split(', ').filter(parseRoadQuery)];
  const directions = label.match(DIRECTION) ?? [];
  return names.some((name) => isAllTyped([name, ...directions].join(), typed));
}

/**
 * A sure suggestion stays first, so that Enter takes the same place on every device. A guess gives way to an earlier
 * job's place that the text names. Any other is itself a guess, since it was another client's.
 */
export function withRecent(text: string, suggestions: readonly Place[], matches: readonly Place[]): Place[] {
  const isSure = (label: string) => suggestions.some((found) => !found.guess && addressOf(found) === label);
  const recalled = matches.slice(0, MAX_RECENT_MATCHES).filter(({ label }) => !isSure(label));
  const rest = suggestions.filter((found) => !recalled.some(({ label }) => label === addressOf(found)));
  const [best, others] = [rest.slice(0, 1), rest.slice(1)];
  if (best.some(({ guess }) => !guess)) return [...best, ...recalled, ...others];
  const named = recalled.filter((place) => isNamedBy(text, place));
  const guesses = recalled
    .filter((place) => !named.includes(place))
    .map((place) => ({ ...place, guess: true }));
  return [...named, ...best, ...guesses, ...others];
}

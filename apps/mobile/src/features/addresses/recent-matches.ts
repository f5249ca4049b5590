import { addressOf, type Place } from './place';

export const MAX_RECENT_PLACES = 5;
const MAX_RECENT_MATCHES = 2;

/** A sure suggestion stays first, so that Enter takes the same place on every device. A guess gives way. */
export function withRecent(suggestions: readonly Place[], matches: readonly Place[]): Place[] {
  const isSure = (label: string) => suggestions.some((found) => !found.guess && addressOf(found) === label);
  const recalled = matches.slice(0, MAX_RECENT_MATCHES).filter(({ label }) => !isSure(label));
  const rest = suggestions.filter((found) => !recalled.some(({ label }) => label === addressOf(found)));
  const at = rest[0]?.guess ? 0 : 1;
  return [...rest.slice(0, at), ...recalled, ...rest.slice(at)];
}

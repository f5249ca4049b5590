import { distanceKm } from '../common/geo';
import { likenessOf, type Likeness } from './names/name-cost';
import type { Candidate } from './ranking';
import { UNEXPLAINED_WORD_COST } from './readings/context';
import { opensWithKind } from './readings/readings';
import { hasTypedPostcode, isIn, NEIGHBOURHOOD_KM, type Surroundings } from './site-cost';
import type { Suggestion } from './suggestion';
import { FOREIGN_COUNTRIES } from './text/lexicon';
import { keyOf } from './text/tokens';
import { isExact } from './towns';

export type Resolved = Candidate & { suggestion: Suggestion };

/** What there is to go by, beside the suggestion itself. */
interface Evidence {
  likeness: Likeness;
  /** Whether it is in the organisation's area. Undefined for an organisation that has none yet. */
  isNear: boolean | undefined;
}

/** A taxi sent to a namesake further off than this has gone to the wrong place. */
const FAR_KM = 25;
/** Spain has tens of thousands of villages that are not in the data, so only larger towns survive a loose spelling. */
const POPULATION = { knownAbroad: 5000, knownByEar: 15_000, knownByASlip: 90_000, metropolis: 500_000 };
const MIN_LETTERS_OF_A_MISSPELT_TOWN = 7;
/** A street this long is known by its bare name. */
const MAIN_STREET_DOORS = 60;
/** A namesake counts if its town has this share of the other's people. */
const RIVAL_POPULATION_SHARE = 0.1;
const RIVAL_COST = 0.1;
const MAX_UNCOUNTED_VILLAGE = 1000;

const hasDoor = ({ precision }: Suggestion) => precision === 'door' || precision === 'interpolated';
const isWordForWord = (likeness: Likeness) => likeness === 'same' || likeness === 'soundsAlike';

function sizeOf({ site: { entry, town } }: Resolved): number {
  const most = entry.kind === 'town' ? MAX_UNCOUNTED_VILLAGE : Infinity;
  return (entry.population ?? Math.min(town.population, most)) + 100;
}

/** Maps list the doors of few streets, so a street that lists none may well have the one typed. */
const mayHaveDoor = ({ suggestion, site: { entry } }: Resolved) =>
  suggestion.precision === 'door' || !(entry.marks ?? entry.approximate);

/** Whether something else fits the text as well, far from this and not much less likely. */
function hasRival(own: Resolved, all: readonly Resolved[]): boolean {
  return all.some(
    (other) =>
      other.site.entry.kind === own.site.entry.kind &&
      !other.words === !own.words &&
      other.textCost <= own.textCost + RIVAL_COST &&
      other.reading.name.length >= own.reading.name.length &&
      (mayHaveDoor(other) || own.suggestion.precision !== 'door') &&
      sizeOf(other) >= RIVAL_POPULATION_SHARE * sizeOf(own) &&
      distanceKm(other.suggestion, own.suggestion) > FAR_KM,
  );
}

/** Whether the typed town, province or postcode is this one's. Undefined when none was typed. */
function isWhereTyped({ site: { entry, town }, reading: { towns } }: Resolved, surroundings: Surroundings) {
  if (isIn(surroundings.province, entry) || hasTypedPostcode(entry, surroundings)) return true;
  if (towns.some((mention) => mention.town === town)) return true;
  if (towns.length === 0) return undefined;
  if (entry.kind === 'street' || entry.kind === 'place') return false;
  // Callers give the province or the nearest city for a town, an airport or a hospital.
  return towns.some(
    (mention) =>
      isExact(mention) &&
      (mention.town.name === town.municipality?.province || distanceKm(mention.town, entry) < FAR_KM),
  );
}

function isSureStreet({ site: { entry }, reading, suggestion }: Resolved, { likeness, isNear }: Evidence) {
  // Nearly every street has a namesake in some town whose streets are not known.
  if (isNear === false) return isWordForWord(likeness) && hasDoor(suggestion);
  if (hasDoor(suggestion)) return true;
  if (reading.door ?? reading.name[0]?.role === 'type')
    return !entry.approximate || isWordForWord(likeness) || (!!isNear && likeness === 'misspelt');
  // A bare name is as likely to be that of the village that the street is named after.
  const isMainStreet = !!entry.approximate || (entry.marks?.numbers.length ?? 0) >= MAIN_STREET_DOORS;
  return isWordForWord(likeness) && isMainStreet;
}

function isSureTown({ site: { entry }, reading }: Resolved, { likeness, isNear }: Evidence): boolean {
  const { population = 0, province = '' } = entry;
  const isAbroad = FOREIGN_COUNTRIES.has(keyOf(province));
  if (likeness === 'same') return !isAbroad || !!isNear || population >= POPULATION.knownAbroad;
  if (isAbroad && population < POPULATION.metropolis) return false;
  if (likeness === 'soundsAlike') return !!isNear || population >= POPULATION.knownByEar;
  const typed = reading.name.map(({ token }) => token.typed).join('');
  return (
    likeness === 'misspelt' &&
    population >= POPULATION.knownByASlip &&
    typed.length >= MIN_LETTERS_OF_A_MISSPELT_TOWN &&
    typed[0] === keyOf(entry.name)[0]
  );
}

function isSurePlace({ site: { entry, town }, reading }: Resolved, { likeness, isNear }: Evidence): boolean {
  if (opensWithKind(reading))
    return isWordForWord(likeness) || (!!isNear && likeness !== 'longer' && reading.name.length > 1);
  const isWellKnown = entry.kind === 'airport' || town.population >= POPULATION.metropolis;
  return likeness === 'same' && (isNear ?? isWellKnown);
}

/** A suggestion is sure if its name is what was typed, or if a door, a town or the area bears it out. */
export function isSure(own: Resolved, all: readonly Resolved[], surroundings: Surroundings): boolean {
  const { site, reading, suggestion, words } = own;
  const { kind } = site.entry;
  const isNear = surroundings.area && distanceKm(surroundings.area, suggestion) < NEIGHBOURHOOD_KM;
  if (!words) return reading.townStandsApart && (!!isNear || !hasRival(own, all));

  const likeness = likenessOf(reading.name, words);
  const whereTyped = isWhereTyped(own, surroundings);
  if (kind !== 'street' && (likeness === 'otherKind' || reading.door)) return false;
  if (whereTyped === false) return hasDoor(suggestion) && !reading.towns.some(isExact);
  const isAnAddress = !!reading.door || opensWithKind(reading);
  if (whereTyped) return isAnAddress ? kind === 'street' || likeness !== 'longer' : isWordForWord(likeness);
  const hasUnknownWords = reading.cost >= UNEXPLAINED_WORD_COST;
  if ((hasUnknownWords && !isAnAddress) || (!isNear && hasRival(own, all))) return false;

  const judge = kind === 'street' ? isSureStreet : kind === 'town' ? isSureTown : isSurePlace;
  return judge(own, { likeness, isNear });
}

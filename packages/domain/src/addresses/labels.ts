import type { Point } from '../common/geo';
import type { Door, DoorPosition } from './doors';
import { postcodeText, type AddressEntry, type PlaceKind } from './entry';
import type { Site } from './site-cost';
import type { Precision, Suggestion } from './suggestion';
import { fold } from './text/spelling';
import { wordsOf } from './text/tokens';

/** What a place is called when its own name does not say what it is: the `Sol` of the metro. */
const KIND_WORDS: Partial<Record<PlaceKind, string>> = {
  airport: 'Aeropuerto',
  station: 'Estación',
  metro: 'Metro',
};

export function fullName({ kind, name }: Pick<AddressEntry, 'kind' | 'name'>): string {
  const kindWord = KIND_WORDS[kind as PlaceKind];
  return !kindWord || wordsOf(name).includes(wordsOf(kindWord).join()) ? name : `${kindWord} ${name}`;
}

export function formatDoor({ number, letter }: Door): string {
  return letter.length > 1 ? `${number} ${letter}` : `${number}${letter.toUpperCase()}`;
}

function withTown(address: string, town: string, postcode: number | undefined): string {
  const locality = postcode ? `${postcodeText(postcode)} ${town}`.trim() : town;
  return locality ? `${address}, ${locality}` : address;
}

function precisionOf(entry: AddressEntry): Precision {
  if (entry.kind === 'town') return 'town';
  if (entry.approximate) return 'approximate';
  return entry.kind === 'street' ? 'street' : 'place';
}

/** An entry as a whole. A typed door stays in a street's label, since the driver needs it even unplaced. */
export function entrySuggestion(id: string, entry: AddressEntry, name: string, door?: Door): Suggestion {
  const { lat, lng, town, province = '' } = entry;
  const precision = precisionOf(entry);
  if (door && entry.kind === 'street') {
    const label = withTown(`${name} ${formatDoor(door)}`, town, entry.postcode);
    return { id: `${id}/${door.number}${door.letter}`, label, lat, lng, precision, guess: false };
  }
  if (entry.record) return { ...entry.record, lat, lng, precision, guess: false };
  const region = entry.kind === 'town' && name === town ? province : town;
  return {
    id,
    label: withTown(name, fold(name).split('/').includes(fold(region)) ? '' : region, entry.postcode),
    lat,
    lng,
    precision,
    guess: false,
  };
}

export function doorSuggestion(
  id: string,
  entry: AddressEntry,
  door: Door,
  position: DoorPosition,
): Suggestion {
  const { point, precision, index } = position;
  const { ids, labels, postcodes } = entry.marks ?? {};
  const isListed = precision === 'door';
  return {
    id: (isListed && ids?.[index]) || `${id}/${door.number}${door.letter}`,
    label:
      (isListed && labels?.[index]) ||
      withTown(`${entry.name} ${formatDoor(door)}`, entry.town, postcodes?.[index] || entry.postcode),
    lat: point.lat,
    lng: point.lng,
    precision,
    guess: false,
  };
}

export function cornerSuggestion(
  first: Site,
  door: Door | undefined,
  second: Site,
  { lat, lng }: Point,
): Suggestion {
  const address = door ? `${first.name} ${formatDoor(door)}` : first.name;
  const label = withTown(`${address} con ${second.name}`, first.entry.town, undefined);
  return { id: `${first.id}+${second.id}`, label, lat, lng, precision: 'corner', guess: false };
}

export function townLabel(town: AddressEntry): string {
  return entrySuggestion('', town, town.name).label;
}

function saysAllOf(label: string, text: string): boolean {
  const said = wordsOf(label);
  return wordsOf(text).every((word) => said.includes(word));
}

/** A guess names its province, so that one far away is seen to be. */
export function asGuess(suggestion: Suggestion, province = ''): Suggestion {
  const { label } = suggestion;
  const locality = suggestion.precision === 'town' ? label : label.slice(label.indexOf(', ') + 1);
  return {
    ...suggestion,
    label: saysAllOf(locality, province) ? label : `${label}, ${province}`,
    guess: true,
  };
}

/** The first comma outside brackets, after which a label names the town. */
const BEFORE_TOWN = /, (?![^(]*\))|$/;

export const beforeTown = (label: string, words: string) =>
  label.replace(BEFORE_TOWN, (comma) => `, ${words}${comma}`);

/** Gives a suggestion the other words that were typed, between the street and the town. */
export function withDetail(suggestion: Suggestion, typed: string): Suggestion {
  const { label, precision, address = label } = suggestion;
  if (!typed || (precision === 'coordinates' && saysAllOf(label, typed))) return suggestion;
  const whole =
    precision === 'town'
      ? `${typed.charAt(0).toUpperCase()}${typed.slice(1)}${/ (del?|en)$/i.test(typed) ? '' : ','} ${address}`
      : beforeTown(address, typed);
  return { ...suggestion, address: whole };
}

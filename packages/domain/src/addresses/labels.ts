import type { Point } from '../common/geo';
import type { Door, DoorPosition } from './doors';
import type { AddressEntry, PlaceKind } from './entry';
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
  const locality = postcode ? `${String(postcode).padStart(5, '0')} ${town}`.trim() : town;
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
    return { id: `${id}/${door.number}${door.letter}`, label, lat, lng, precision };
  }
  if (entry.record) return { ...entry.record, lat, lng, precision };
  const region = entry.kind === 'town' && name === town ? province : town;
  return {
    id,
    label: withTown(name, fold(name).split('/').includes(fold(region)) ? '' : region, entry.postcode),
    lat,
    lng,
    precision,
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
  return { id: `${first.id}+${second.id}`, label, lat, lng, precision: 'corner' };
}

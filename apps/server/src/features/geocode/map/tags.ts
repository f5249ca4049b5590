import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { roadCode } from '@taxi/domain/addresses/roads/road-query';
import { fold } from '@taxi/domain/addresses/text/spelling';
import { keyOf } from '@taxi/domain/addresses/text/tokens';
import { cleanCell, MAX_TEXT_LENGTH, parseNumber, withCapitals } from '../import/cells';
import type { Tags } from './pbf-file';

export type Named = Pick<AddressEntry, 'kind' | 'name' | 'aliases' | 'population'>;

const setOf = (values: string) => new Set<string | undefined>(values.split(' '));

const STREETS = setOf(
  'trunk primary secondary tertiary unclassified residential living_street pedestrian service road footway steps track',
);
const SETTLEMENTS = setOf('city town village hamlet borough suburb quarter neighbourhood');
/** Where the map gives no population, enough to put a village before a hamlet or a district of its name. */
const TYPICAL_POPULATION: Tags = { city: '50000', town: '5000', village: '200' };

interface PlaceRule {
  kind: Named['kind'];
  /** Put before a name that does not say what it is, which `saysSo` tells. */
  word?: string;
  saysSo?: RegExp;
}

const HOTEL: PlaceRule = {
  kind: 'place',
  word: 'Hotel',
  saysSo: /hotel|hostal|hostel|parador|pension|posada|albergue|apartament|fonda|hospeder/,
};
const SERVICE_AREA: PlaceRule = { kind: 'place', word: 'Área de servicio', saysSo: /\barea|gunea/ };
const PLACE: PlaceRule = { kind: 'place' };

/** The places where cars break down, or where their people are taken. */
const PLACE_RULES: [key: string, rules: Partial<Record<string, PlaceRule>>][] = Object.entries({
  station: { subway: { kind: 'metro' } },
  railway: { station: { kind: 'station' }, halt: { kind: 'station' } },
  aeroway: { aerodrome: { kind: 'airport' }, terminal: { ...PLACE, word: 'Terminal', saysSo: /terminal/ } },
  highway: { services: SERVICE_AREA, rest_area: { ...SERVICE_AREA, word: 'Área de descanso' } },
  amenity: {
    hospital: { kind: 'hospital' },
    fuel: { ...PLACE, word: 'Gasolinera', saysSo: /gasolin|benzin/ },
    car_rental: { ...PLACE, word: 'Alquiler de coches', saysSo: /alquiler|lloguer/ },
    bus_station: { ...PLACE, word: 'Estación de autobuses', saysSo: /estaci|intercambiador/ },
    ferry_terminal: PLACE,
  },
  shop: {
    car_repair: { ...PLACE, word: 'Taller', saysSo: /taller/ },
    tyres: { ...PLACE, word: 'Taller', saysSo: /taller/ },
    car: { ...PLACE, word: 'Concesionario', saysSo: /concesionari|taller/ },
    mall: { ...PLACE, word: 'Centro comercial', saysSo: /comercial/ },
  },
  tourism: {
    hotel: HOTEL,
    motel: HOTEL,
    hostel: HOTEL,
    guest_house: HOTEL,
    camp_site: { ...PLACE, word: 'Camping', saysSo: /camping|acampada/ },
  },
  barrier: { toll_booth: { ...PLACE, word: 'Peaje', saysSo: /peaje|peatge/ } },
} satisfies Record<string, Record<string, PlaceRule>>);

/** A tag as a name to search by, or blank. */
export function nameIn(value = ''): string {
  const name = value.length > MAX_TEXT_LENGTH ? '' : cleanCell(value);
  return /[a-z\d]/.test(fold(name)) ? withCapitals(name) : '';
}

/** The Spanish, official and former names, and each half of a bilingual one. */
export function otherNames(tags: Tags, name: string): string[] {
  const halves = name.includes(' / ') ? name.split(' / ') : [];
  const given = [tags['name:es'], tags.alt_name, tags.official_name, tags.old_name];
  const names = [...halves, ...given.flatMap((names) => names?.split(';') ?? [])].map(nameIn);
  return names.filter((other) => other && keyOf(other) !== keyOf(name));
}

export function streetName(tags: Tags): string {
  return STREETS.has(tags.highway) || tags.place === 'square' ? nameIn(tags.name) : '';
}

export function settlementIn(tags: Tags): Named | undefined {
  const name = SETTLEMENTS.has(tags.place) && nameIn(tags.name);
  if (!name) return undefined;
  const population = /^\d{1,8}$/.exec(tags.population ?? '')?.[0] ?? TYPICAL_POPULATION[tags.place ?? ''];
  return { kind: 'town', name, aliases: otherNames(tags, name), population: Number(population ?? 0) };
}

export function placeIn(tags: Tags): Named | undefined {
  if (!tags.name && !tags.brand) return undefined;
  for (const [key, rules] of PLACE_RULES) {
    const value = tags[key];
    const rule = value && Object.hasOwn(rules, value) && rules[value];
    const name = rule && nameIn(tags.name ?? tags.brand);
    if (!rule || !name) continue;
    // An airstrip is nobody's `aeropuerto`.
    const kind = rule.kind === 'airport' && !tags.iata ? 'place' : rule.kind;
    const aliases = otherNames(tags, name);
    if (!rule.word || rule.saysSo?.test(fold(name))) return { kind, name, aliases };
    return { kind, name: `${rule.word} ${name}`, aliases: [name, ...aliases] };
  }
  return undefined;
}

/** Where roads share a stretch, the posts count the kilometres of the first. */
export function roadIn({ ref }: Tags): string | undefined {
  return ref ? roadCode(ref) : undefined;
}

export function kilometreIn({ distance, pk }: Tags): number {
  return parseNumber((distance ?? pk ?? '').replace(/ ?km ?/i, ''));
}

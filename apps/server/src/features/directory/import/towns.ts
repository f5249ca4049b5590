import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { townLabel } from '@taxi/domain/addresses/labels';
import { capitalOf } from '@taxi/domain/addresses/postcodes';
import { starterEntries } from '@taxi/domain/addresses/starter';
import { keyOf } from '@taxi/domain/addresses/text/tokens';
import { distanceKm, type Point } from '@taxi/domain/common/geo';
import { inSlices } from '../../../runtime/slices';

// Nobody sees each match as they do in an address field, so unlike the gazetteer this forgives no slips.

/** `Córdoba` means the city, though a village has its name. */
const DWARFS_NAMESAKE = 20;
const SAME_PLACE_KM = 15;
/** A town of this size is known by the start of its name: `Jerez`, `Talavera`. */
const WELL_KNOWN_POPULATION = 20_000;
const MAX_TYPED_LENGTH = 300;

/** Other names of provinces. One named after a town, such as `Lérida`, is found through that town. */
const PROVINCE_NAMES = {
  Bizkaia: ['Vizcaya'],
  Gipuzkoa: ['Guipúzcoa'],
  Álava: ['Araba'],
  Navarra: ['Nafarroa'],
  'Illes Balears': ['Baleares', 'Balears', 'Islas Baleares', 'Mallorca', 'Menorca'],
  'Santa Cruz de Tenerife': ['Tenerife', 'S.C. Tenerife'],
  'Las Palmas': ['Gran Canaria', 'Lanzarote', 'Fuerteventura'],
};
const ARTICLE = /^(?:el|la|los|las|a|o|as|os|es|els|les|l')$/i;

async function buildIndex() {
  const towns = new Map<string, AddressEntry[]>();
  const byStart = new Map<string, AddressEntry[]>();
  const provinces = new Map(
    Object.entries(PROVINCE_NAMES).flatMap(([province, names]) =>
      names.map((name) => [keyOf(name), province] as const),
    ),
  );
  const list = (index: typeof towns, key: string, town: AddressEntry) =>
    index.set(key, [...(index.get(key) ?? []), town]);

  for await (const entries of inSlices([...starterEntries()].filter(({ kind }) => kind === 'town'))) {
    for (const town of entries) {
      if (town.province) provinces.set(keyOf(town.province), town.province);
      for (const key of [town.name, ...(town.aliases ?? [])].flatMap((name) => name.split('/')).map(keyOf)) {
        list(towns, key, town);
        if (town.name === town.town && (town.population ?? 0) >= WELL_KNOWN_POPULATION)
          for (const { index } of key.matchAll(/-/g)) list(byStart, key.slice(0, index), town);
      }
    }
  }
  return { towns, byStart, provinces };
}

let building: ReturnType<typeof buildIndex> | undefined;

function theOnlyLikely(namesakes: AddressEntry[] = []): AddressEntry | undefined {
  // A district has no figure of its own to compare, and yields to a municipality.
  const size = ({ name, town, population = 0 }: AddressEntry) =>
    name === town ? Math.max(population, DWARFS_NAMESAKE) : 1;
  const [largest, ...others] = namesakes.toSorted((a, b) => size(b) - size(a));
  const isClear =
    largest &&
    others.every(
      (other) => distanceKm(largest, other) < SAME_PLACE_KM || size(largest) >= size(other) * DWARFS_NAMESAKE,
    );
  return isClear ? largest : undefined;
}

/** Reads `Jerez`, `Ejido, El`, `Mieres (Asturias)`, `Alicante/Alacant` and `C/ Mayor 3, 42001 Soria`. */
export async function findTown(
  typed: string,
  typedProvince: string,
  postcode = Number(/\b\d{5}\b/.exec(typed)?.[0]),
): Promise<(Point & { label: string }) | 'unknown_town' | 'unsure_town'> {
  const { towns, byStart, provinces } = await (building ??= buildIndex());
  const keysIn = (text: string) =>
    text
      .slice(0, MAX_TYPED_LENGTH)
      .replace(/^s\. ?(?=\p{L}{3})/iu, 'San ')
      .split(/[,()/]| - |\b\d{5}\b|\bcapital\b/i)
      .map((part) => part.trim())
      .filter((part) => part && !ARTICLE.test(part))
      .map(keyOf);
  const provinceNamed = (name: string) =>
    keysIn(name)
      .map((key) => provinces.get(key) ?? theOnlyLikely(towns.get(key))?.province)
      .find(Boolean);

  const keys = keysIn(typed);
  // In `Mieres, Asturias` the last part is the province. In `C/ Mayor 3, Soria` it is the town.
  const beforeLast = keys.at(-2);
  const endsInProvince =
    beforeLast !== undefined &&
    !/\d|^(?:calle|avenida|plaza|n$)/.test(beforeLast) &&
    provinces.has(keys.at(-1) ?? '');
  const province = endsInProvince
    ? provinces.get(keys.pop() ?? '')
    : (provinceNamed(typedProvince) ?? provinceNamed(capitalOf(postcode)?.name ?? ''));

  const key = keys.findLast((part) => towns.has(part) || byStart.has(part)) ?? '';
  const within = (index: typeof towns) =>
    (index.get(key) ?? []).filter((town) => !province || town.province === province);
  const [named, begun] = [within(towns), within(byStart)];
  const exact = theOnlyLikely(named);
  const isSure =
    exact &&
    exact.name === exact.town &&
    (province !== undefined || (exact.population ?? 0) >= WELL_KNOWN_POPULATION);
  const town = isSure ? exact : theOnlyLikely([...named, ...begun]);
  if (town) return { label: townLabel(town), lat: town.lat, lng: town.lng };
  return named.length + begun.length > 0 ? 'unsure_town' : 'unknown_town';
}

import { z } from 'zod';
import type { Point } from '../common/geo';
import { keyOf } from './text/tokens';

export const PlaceKind = z.enum(['airport', 'station', 'metro', 'hospital', 'place']);
export type PlaceKind = z.infer<typeof PlaceKind>;

/**
 * The doors of a street or the kilometre points of a road, sorted by number. They are held as
 * columns, which take far less memory than an object per door. An all-blank column is left out.
 */
export const Marks = z.object({
  numbers: z.array(z.number()),
  lats: z.array(z.number()),
  lngs: z.array(z.number()),
  postcodes: z.array(z.number()).optional(),
  letters: z.array(z.string()).optional(),
  ids: z.array(z.string()).optional().describe('For records imported with their own id and label.'),
  labels: z.array(z.string()).optional(),
});
export type Marks = z.infer<typeof Marks>;

/** One named thing: a row of the address table, and an item of a region file. */
export const AddressEntry = z.object({
  kind: z.enum(['street', 'road', 'town', ...PlaceKind.options]),
  name: z.string(),
  town: z.string().describe('The municipality; blank for a road.'),
  lat: z.number(),
  lng: z.number(),
  namesake: z.int().optional().describe('Tells apart equal names in one municipality.'),
  aliases: z.array(z.string()).optional(),
  postcode: z.int().optional(),
  province: z.string().optional(),
  population: z.int().optional(),
  approximate: z.boolean().optional(),
  record: z.object({ id: z.string(), label: z.string() }).optional(),
  marks: Marks.optional(),
  exits: Marks.optional().describe("A motorway's exits, by their numbers."),
});
export type AddressEntry = z.infer<typeof AddressEntry>;

/** The same for every spelling of a name, so that a later file adds to what an earlier one gave. */
export function entryKey({ kind, name, town }: Pick<AddressEntry, 'kind' | 'name' | 'town'>): string {
  return `${kind}/${keyOf(name)}/${keyOf(town)}`;
}

export function entryId(entry: AddressEntry): string {
  const { province, namesake, exits } = entry;
  return [entryKey(entry), province && keyOf(province), namesake, exits && 'exits'].filter(Boolean).join('~');
}

export const postcodeText = (postcode: number) => String(postcode).padStart(5, '0');

/** A postcode is a place named by its digits. */
export function postcodeEntry(postcode: number, { town, lat, lng }: Point & { town: string }): AddressEntry {
  return { kind: 'place', name: postcodeText(postcode), town, lat, lng, postcode };
}

export function isPostcode(entry: AddressEntry): entry is AddressEntry & { postcode: number } {
  return (
    entry.kind === 'place' && entry.postcode !== undefined && entry.name === postcodeText(entry.postcode)
  );
}

/**
 * A copy with every field, in one order. Engines read objects of one shape several times faster. Entries that spell
 * their town alike share one text.
 */
export function inOneShape(entry: AddressEntry, sharedTown: string): AddressEntry {
  return {
    kind: entry.kind,
    name: entry.name,
    town: entry.town === sharedTown ? sharedTown : entry.town,
    lat: entry.lat,
    lng: entry.lng,
    namesake: entry.namesake,
    aliases: entry.aliases,
    postcode: entry.postcode,
    province: entry.province,
    population: entry.population,
    approximate: entry.approximate,
    record: entry.record,
    marks: entry.marks,
  } satisfies Record<Exclude<keyof AddressEntry, 'exits'>, unknown>;
}

import { z } from 'zod';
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
});
export type AddressEntry = z.infer<typeof AddressEntry>;

/** The same for every spelling of a name, so that a later file adds to what an earlier one gave. */
export function entryKey({ kind, name, town }: Pick<AddressEntry, 'kind' | 'name' | 'town'>): string {
  return `${kind}/${keyOf(name)}/${keyOf(town)}`;
}

export function entryId(entry: AddressEntry): string {
  const suffix = entry.province ? keyOf(entry.province) : entry.namesake;
  return suffix ? `${entryKey(entry)}~${suffix}` : entryKey(entry);
}

/** A copy with every field, in one order. Engines read objects of one shape several times faster. */
export function inOneShape(entry: AddressEntry): AddressEntry {
  return {
    kind: entry.kind,
    name: entry.name,
    town: entry.town,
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
  } satisfies Record<keyof AddressEntry, unknown>;
}

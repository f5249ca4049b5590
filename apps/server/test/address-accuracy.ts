import { readFileSync } from 'node:fs';
import { distanceKm, type Point } from '@taxi/domain/common/geo';
import { parse } from 'csv-parse/sync';
import { realDataFile } from './real-data';
import { type ListedDoor, pick, type Respell, seededRandom } from './respellings';

export interface Case extends Point {
  query: string;
}
export type FirstSuggestion = (query: string) => Promise<Point | undefined> | Point | undefined;

const IMPORT_FILES = ['madrid-addresses.csv', 'madrid-streets.csv', 'places.csv', 'road-km-points.csv'];

/** The paths of the real files to import, or undefined when they are missing. */
export function realAddressFiles(): string[] | undefined {
  if (!realDataFile('madrid-addresses.csv')) return undefined;
  return IMPORT_FILES.flatMap((name) => realDataFile(name) ?? []);
}

export function readRealRows<Column extends string>(name: string): Record<Column, string>[] {
  const path = realDataFile(name);
  return path ? parse<Record<Column, string>>(readFileSync(path), { columns: true }) : [];
}

const typedCases = (name: string): Case[] =>
  readRealRows<'query' | 'lat' | 'lng'>(name).map(({ query, lat, lng }) => ({
    query,
    lat: Number(lat),
    lng: Number(lng),
  }));

/**
 * The rules were tuned on the `tuned` half alone. Addresses are halved by a hash of their letters,
 * so that one spelling of a street is never in both halves.
 */
export function typedAddresses(): { tuned: Case[]; heldOut: Case[] } {
  const half = ({ query }: Case) =>
    (query.toLowerCase().match(/[a-z]/g) ?? []).reduce(
      (hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 1_000_003,
      0,
    ) % 2;
  const cases = typedCases('typed-addresses.csv');
  return {
    tuned: cases.filter((each) => half(each) === 0),
    heldOut: cases.filter((each) => half(each) === 1),
  };
}

export function typedKilometres(): { tuned: Case[]; heldOut: Case[] } {
  const cases = typedCases('typed-road-km.csv');
  return { tuned: cases.filter((_, at) => at % 2 === 0), heldOut: cases.filter((_, at) => at % 2 === 1) };
}

export function listedDoors(): (ListedDoor & Point)[] {
  return readRealRows<'STREET' | 'NUMBER' | 'POSTCODE' | 'CITY' | 'LAT' | 'LON'>('madrid-addresses.csv').map(
    (row) => ({
      street: row.STREET,
      number: row.NUMBER,
      postcode: row.POSTCODE,
      town: row.CITY,
      lat: Number(row.LAT),
      lng: Number(row.LON),
    }),
  );
}

export function respelledCases(
  doors: readonly (ListedDoor & Point)[],
  respell: Respell,
  count: number,
  seed: number,
): Case[] {
  const random = seededRandom(seed);
  return Array.from({ length: count }, () => {
    const door = pick(doors, random);
    return { query: respell(door, random), lat: door.lat, lng: door.lng };
  });
}

/** The share of cases whose first suggestion lies within a distance of the truth. */
export async function shareWithin(
  km: number,
  cases: readonly Case[],
  first: FirstSuggestion,
): Promise<number> {
  let hits = 0;
  for (const each of cases) {
    const found = await first(each.query);
    if (found && distanceKm(found, each) <= km) hits++;
  }
  return hits / cases.length;
}

/** Close enough to be the listed door itself, not its neighbour. */
export const SAME_DOOR_KM = 0.002;

import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { Grid } from '@taxi/domain/addresses/grid';
import { starterEntries } from '@taxi/domain/addresses/starter';
import { keyOf } from '@taxi/domain/addresses/text/tokens';
import type { Point } from '@taxi/domain/common/geo';

const NEAREST_TOWN_KM = 15;

let grid: Grid<AddressEntry> | undefined;

function starterTowns(): Grid<AddressEntry> {
  if (!grid) {
    grid = new Grid(0.1, (town) => town);
    for (const entry of starterEntries()) if (entry.kind === 'town') grid.add(entry);
  }
  return grid;
}

export const nearestStarterTown = (point: Point) => starterTowns().nearest(point, NEAREST_TOWN_KM);

/** The nearest town that an address names or, as for "A-4 km 32", the nearest municipality. */
export function townOfPlace(place: Point & { address: string }): string | undefined {
  const address = `-${keyOf(place.address)}-`;
  const isNamed = ({ name, aliases = [] }: AddressEntry) =>
    [name, ...aliases].some((own) => address.includes(`-${keyOf(own)}-`));
  return starterTowns().nearest(place, NEAREST_TOWN_KM, isNamed)?.name ?? nearestStarterTown(place)?.town;
}

/** Whether a town is built in already, so that importing it would list it twice. */
export function isStarterTown(names: readonly string[], point: Point): boolean {
  const keys = names.map(keyOf);
  const isNamesake = ({ name, aliases = [] }: AddressEntry) =>
    [name, ...aliases].some((own) => keys.includes(keyOf(own)));
  return !!starterTowns().nearest(point, NEAREST_TOWN_KM, isNamesake);
}

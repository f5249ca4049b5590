import { distanceKm, type Point } from '../common/geo';
import type { AddressEntry } from './entry';
import { KM_PER_DEGREE } from './grid';
import type { Reading } from './readings/readings';
import { keyOf } from './text/tokens';
import { isExact, type Town, type TownMention } from './towns';

/** An entry as the index holds it. */
export interface Site {
  id: string;
  name: string;
  entry: AddressEntry;
  town: Town;
  /** Such as the station of Cartagena, which says where it is. */
  isNamedAfterTown: boolean;
  isSquare: boolean;
}

export interface Surroundings {
  area?: Point;
  home?: Town;
  postcode?: number;
  postcodeCentre?: Point;
  /** The key of a province that the query may name. */
  province?: string;
}

const OTHER_TOWN_COST = 0.22;
/** People often give the postcode next door, but seldom one from across the province. */
const NEARBY_POSTCODE_COST = 0.05;
const DISTANT_POSTCODE_COST = 0.25;
const WRONG_TOWN_COST = 1.3;
export const NEIGHBOURHOOD_KM = 50;
/** A postcode reaches about this far from its middle. */
const POSTCODE_KM = 5;
/** Among the namesakes of one municipality, the one in the village that was typed. */
const OTHER_VILLAGE_COST_PER_KM = 0.02;

/** What a bare name most often means: `Atocha` is the railway station before the metro, and the street last. */
const KIND_COST: Record<AddressEntry['kind'], number> = {
  town: 0,
  airport: 0,
  road: 0,
  station: 0.01,
  hospital: 0.02,
  metro: 0.03,
  place: 0.03,
  street: 0.15,
};
const DISTRICT_COST = 0.06;
/** Enough that an imported station comes before the starter one under a shorter name. */
const APPROXIMATE_COST = 0.005;
const DOOR_ON_A_PLACE_COST = 0.6;

/** How well the kind of an entry, and its town, fit what was asked. Infinity rules it out. */
export function fitCost(
  { entry, town }: Site,
  { name, door, towns }: Reading,
  { province }: Surroundings,
): number {
  const asksForStreet = !!door || name[0]?.role === 'type';
  let cost = entry.kind === 'street' && asksForStreet ? 0 : KIND_COST[entry.kind];
  if (entry.kind === 'town' && entry.name !== entry.town) cost += DISTRICT_COST;
  if (entry.approximate) cost += APPROXIMATE_COST;
  const hasNoDoors = entry.kind === 'town' || entry.kind === 'airport';
  if (door && entry.kind !== 'street') cost += hasNoDoors ? Infinity : DOOR_ON_A_PLACE_COST;
  if (towns.length === 0 || isIn(province, entry)) return cost;
  const mention = towns.find((candidate) => candidate.town === town);
  if (mention) return cost + mention.cost / 2 + villageCost(mention, entry);
  // A half-typed or misspelled town is weak evidence against a street elsewhere.
  if (!towns.some(isExact)) return cost + 0.4;
  // Callers give the province or the nearest city for a town, an airport or a hospital.
  const isNeighbour = towns.some((candidate) => kmIfNear(candidate.town, entry) < NEIGHBOURHOOD_KM);
  const inProvince =
    entry.province && towns.some((candidate) => candidate.site?.entry.province === entry.province);
  const namesAPlace = !asksForStreet && entry.kind !== 'street' && name.some(({ role }) => role === 'plain');
  if (namesAPlace && (isNeighbour || inProvince)) return inProvince ? cost : cost + 0.15;
  // A namesake street nearby stays on the list, but below the town that was asked for.
  return isNeighbour ? cost + WRONG_TOWN_COST : Infinity;
}

function villageCost({ site }: TownMention, entry: AddressEntry): number {
  if (!site || site.entry.name === site.entry.town) return 0;
  return Math.min(OTHER_TOWN_COST, OTHER_VILLAGE_COST_PER_KM * distanceKm(site.entry, entry));
}

/** As listed or, for an entry that lists none, by lying where the postcode is. */
export function hasTypedPostcode(entry: AddressEntry, { postcode, postcodeCentre }: Surroundings): boolean {
  if (postcode === undefined) return false;
  if (entry.postcode ?? entry.marks?.postcodes)
    return entry.postcode === postcode || !!entry.marks?.postcodes?.includes(postcode);
  return !!postcodeCentre && kmIfNear(postcodeCentre, entry) < POSTCODE_KM;
}

export function isIn(province: string | undefined, entry: AddressEntry): boolean {
  return !!province && !!entry.province && keyOf(entry.province) === province;
}

/** Spares the trigonometry for the thousands of namesakes that are plainly far away. */
function kmIfNear(a: Point, b: Point): number {
  return Math.abs(a.lat - b.lat) * KM_PER_DEGREE < NEIGHBOURHOOD_KM ? distanceKm(a, b) : Infinity;
}

/** From 0 for the capital to 1 for a hamlet. */
function smallness(population: number): number {
  return Math.max(0, 1 - Math.log10(population + 1) / 6.6);
}

/** A town's postcodes share their first three digits. */
function otherPostcodeCost(typed: number, { postcode = typed }: AddressEntry): number {
  return Math.floor(typed / 100) === Math.floor(postcode / 100)
    ? NEARBY_POSTCODE_COST
    : DISTANT_POSTCODE_COST;
}

/** A postcode that was typed, else the organisation's own town, then those around it, then the rest by size. */
export function whereCost(
  { entry, town, isNamedAfterTown }: Site,
  reading: Reading,
  surroundings: Surroundings,
): number {
  const { area, home, postcode, province } = surroundings;
  if (isIn(province, entry) || hasTypedPostcode(entry, surroundings)) return 0;
  const unpinned = postcode === undefined ? 0 : otherPostcodeCost(postcode, entry);
  const km = area ? kmIfNear(area, entry) : Infinity;
  const remoteness = km < NEIGHBOURHOOD_KM ? km / NEIGHBOURHOOD_KM : 1 + smallness(town.population);
  // Whoever names a town or an airport knows that it may be far away.
  if (entry.kind === 'town' || entry.kind === 'airport') {
    const population = entry.population ?? Math.max(town.population, 1e6);
    return (
      unpinned +
      (entry.kind === 'town' ? 0.05 : 0.02) * Math.min(1, remoteness) +
      0.07 * smallness(population) ** 2
    );
  }
  // Between equally good guesses, the long street is the likelier.
  const obscurity = entry.kind === 'street' ? 0.2 / (20 + (entry.marks?.numbers.length ?? 0)) : 0;
  const isExpected = town === home || reading.towns.length > 0 || isNamedAfterTown;
  return unpinned + obscurity + (isExpected ? 0.001 * remoteness : OTHER_TOWN_COST + 0.1 * remoteness);
}

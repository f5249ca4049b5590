import { distanceKm, type Point } from '../../common/geo';
import { KM_PER_DEGREE, type Grid } from '../grid';
import { asGuess, beforeTown, townLabel } from '../labels';
import { markAt } from '../marks';
import type { Roads } from '../roads/roads';
import type { Site } from '../site-cost';
import type { Suggestion } from '../suggestion';
import type { Towns } from '../towns';
import type { Coordinates } from './coordinates';

/** Further than this from every known town, a position is at sea or far abroad. */
const NEAREST_TOWN_KM = 30;
const STREET_REACH_KM = 1.5;
const ON_STREET_KM = 0.05;
/** East of Greenwich, land this far from any town is rare. */
const REMOTE_KM = 6;

/** Says where a position is. */
export class Whereabouts {
  constructor(
    private readonly towns: Towns,
    private readonly roads: Roads,
    private readonly streets: Grid<Site>,
  ) {}

  /** A position under the name of its road or street and its town, with its figures. */
  suggest(point: Point): Suggestion {
    const figures = `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
    const town = this.towns.nearest(point, NEAREST_TOWN_KM)?.entry;
    const street = this.streetAt(point);
    const road = street?.name ?? this.roads.nameAt(point);
    const locality = street?.entry.town || (town && townLabel(town));
    const label = road
      ? [`${road} (${figures})`, locality].filter(Boolean).join(', ')
      : (locality?.replace(/,|$/, ` (${figures})$&`) ?? figures);
    const id = `point/${point.lat},${point.lng}`;
    return { id, label, lat: point.lat, lng: point.lng, precision: 'coordinates', guess: !locality };
  }

  /** Dictation drops the minus, which puts Seville in the sea and Zaragoza near Lleida. */
  suggestTyped({ point, isUnsigned }: Coordinates): Suggestion[] {
    const asTyped = this.suggest(point);
    const west = { lat: point.lat, lng: -point.lng };
    const [km, westKm] = [this.kmToTown(point), this.kmToTown(west)];
    if (!isUnsigned || point.lng === 0 || westKm === Infinity) return [asTyped];
    const mirrored = asGuess(this.suggest(west));
    if (km === Infinity) return [mirrored];
    return km > REMOTE_KM && westKm < km / 2 ? [mirrored, asGuess(asTyped)] : [asTyped, mirrored];
  }

  /** Branches of a chain in one town, such as its fuel stations, are each a guess, and get their road or street. */
  tellApart(found: Suggestion[]): Suggestion[] {
    const places = found.filter(({ id }) => id.startsWith('place/'));
    return found.map((place) => {
      if (!places.includes(place) || !places.some((other) => other !== place && other.label === place.label))
        return place;
      const where = this.roads.nameAt(place) ?? this.streetAt(place, STREET_REACH_KM)?.name;
      const { label, address } = place;
      return where
        ? {
            ...place,
            label: beforeTown(label, where),
            address: address && beforeTown(address, where),
            guess: true,
          }
        : { ...place, guess: true };
    });
  }

  private kmToTown(point: Point): number {
    const town = this.towns.nearest(point, NEAREST_TOWN_KM);
    return town ? distanceKm(town.entry, point) : Infinity;
  }

  private streetAt(point: Point, withinKm = ON_STREET_KM): Site | undefined {
    let nearest: Site | undefined;
    let least = withinKm;
    for (const site of this.streets.around(point, STREET_REACH_KM)) {
      const { marks } = site.entry;
      for (let at = -1; at < (marks?.numbers.length ?? 0); at++) {
        const spot = marks && at >= 0 ? markAt(marks, at) : site.entry;
        if (Math.abs(spot.lat - point.lat) * KM_PER_DEGREE >= least) continue;
        const km = distanceKm(spot, point);
        if (km < least) [nearest, least] = [site, km];
      }
    }
    return nearest;
  }
}

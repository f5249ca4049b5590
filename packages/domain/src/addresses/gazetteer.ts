import { distanceKm, type Point } from '../common/geo';
import { splitCorner } from './corners';
import { postcodeText, type AddressEntry } from './entry';
import { asGuess, entrySuggestion, townLabel, withDetail } from './labels';
import { parseMapLink, type MapLink } from './pasted';
import { findCoordinates } from './positions/coordinates';
import { findPlusCode, type PlusCode } from './positions/plus-codes';
import { Whereabouts } from './positions/whereabouts';
import { capitalOf } from './postcodes';
import { DIRECTION, opensWithRoad, parseRoadQuery, type RoadQuery } from './roads/road-query';
import { Roads } from './roads/roads';
import { NEIGHBOURHOOD_KM } from './site-cost';
import { Sites } from './sites';
import { MAX_QUERY_LENGTH, MAX_SUGGESTIONS, type Suggestion } from './suggestion';
import { leftover } from './text/leftover';
import { toQuery, type Query } from './text/query';

const MAX_ADDRESS_LENGTH = 300;

/** One line with single spaces, and with each accented letter one character, so that spans hold when it is folded. */
const onOneLine = (text: string) =>
  text
    .normalize()
    .trim()
    .replace(/\s{2,}|[^\S ]/g, (gap) => (gap.includes('\n') ? ', ' : ' '));

/** The address matcher. It works out what kind of thing was typed, and asks the index for that kind. */
export class Gazetteer {
  private readonly sites = new Sites();
  private readonly roads = new Roads();
  private readonly whereabouts = new Whereabouts(this.sites.towns, this.roads, this.sites.streets);

  /** An entry replaces an earlier one with its id, as imported data does the starter places. Gives the copy kept. */
  add(entry: AddressEntry, id?: string): AddressEntry {
    if (entry.kind !== 'road') return this.sites.add(entry, id);
    this.roads.add(entry);
    return entry;
  }

  remove(entry: AddressEntry): void {
    (entry.kind === 'road' ? this.roads : this.sites).remove(entry);
  }

  /** Suggestions, best first. Among equal names, those around `area` win. */
  search(query: string, area?: Point): Suggestion[] {
    const text = onOneLine(query.slice(0, MAX_QUERY_LENGTH));
    const link = parseMapLink(text);
    const found = link ? this.searchLink(link, leftover(text, [link]), area) : this.searchText(text, area);
    return this.whereabouts.tellApart(found.slice(0, MAX_SUGGESTIONS));
  }

  private searchLink({ places, view }: MapLink, words: string, area?: Point): Suggestion[] {
    const found = places.map((place) =>
      typeof place === 'string'
        ? this.searchText(onOneLine(place), view ?? area)
        : [this.whereabouts.suggest(place)],
    );
    // Directions do not say at which of their ends the caller is.
    const linked = found.length > 1 ? found.flatMap(([end]) => (end ? asGuess(end) : [])) : found.flat();
    const own = linked.length > 0 ? [] : this.searchText(words, view ?? area);
    const middle: Suggestion[] =
      view && !linked.some(({ guess }) => !guess)
        ? [{ ...this.whereabouts.suggest(view), precision: 'approximate', guess: true }]
        : [];
    const all = [...own, ...[...linked, ...middle].map((place) => withDetail(place, words))];
    return all.filter(({ id }, at) => all.findIndex((other) => other.id === id) === at);
  }

  private searchText(text: string, area?: Point): Suggestion[] {
    const typed = text.slice(0, MAX_ADDRESS_LENGTH);
    const coordinates = findCoordinates(typed);
    if (coordinates) {
      const words = leftover(typed, [coordinates]);
      return this.whereabouts.suggestTyped(coordinates).map((place) => withDetail(place, words));
    }
    const plusCode = findPlusCode(typed);
    if (plusCode) return this.searchPlusCode(plusCode, leftover(typed, [plusCode]), area);
    const road = parseRoadQuery(typed);
    const onRoad = road ? this.searchRoad(road, leftover(typed, road.spans), area) : [];
    if (onRoad.length > 0) return onRoad;

    const query = toQuery(typed);
    const suggestions = this.sites.search(query, area);
    const precision = suggestions[0]?.precision;
    const hasDoor = precision === 'door' || precision === 'interpolated';
    // A kilometre that cannot be placed is refused: some other point of that road would only mislead.
    const namesRoad = road?.codes.some((code) => road.saysKm || this.roads.has(code));
    if (namesRoad ? precision !== 'door' : road?.saysKm && !hasDoor) return this.withTownAtEnd(typed, []);
    const streets = hasDoor ? undefined : splitCorner(typed);
    const corner = streets && this.sites.searchCorner(toQuery(streets[0]), toQuery(streets[1]), area);
    if (corner) return [corner, ...suggestions];
    if (suggestions.some(({ guess }) => !guess)) return suggestions;
    // The `2` of `A-2` is not the `Dos` of Dos Hermanas.
    const guesses = opensWithRoad(typed)
      ? suggestions.filter((each) => each.precision === 'street')
      : suggestions;
    return [...this.searchPostcode(query), ...this.withTownAtEnd(typed, guesses)];
  }

  /** Something unknown in a known town is nearer to that town's centre than to a namesake across the country. */
  private withTownAtEnd(typed: string, guesses: Suggestion[]): Suggestion[] {
    const found = this.sites.townAtEnd(
      toQuery(typed.replace(DIRECTION, (words) => ' '.repeat(words.length))),
    );
    if (!found) return guesses;
    const { id, entry, name, town } = found.site;
    const [best] = guesses;
    const isVillage = entry.name !== entry.town;
    if (best && (isVillage || best.precision === 'town' || distanceKm(best, entry) < NEIGHBOURHOOD_KM))
      return guesses;
    const centre = asGuess(entrySuggestion(id, entry, name), entry.province ?? town.municipality?.province);
    return [withDetail(centre, leftover(typed, [found.span])), ...guesses.filter((guess) => guess.id !== id)];
  }

  private searchPlusCode(code: PlusCode, words: string, area?: Point): Suggestion[] {
    const town = code.isShort ? this.townIn(words, area) : undefined;
    const reference = code.isShort ? (town ?? area) : { lat: 0, lng: 0 };
    const point = reference && code.pointNear(reference);
    if (!point) return [];
    const place = withDetail(this.whereabouts.suggest(point), words);
    return [code.isShort && (town?.guess ?? true) ? asGuess(place) : place];
  }

  /** Where a kilometre is in several places, a town typed beside it or the organisation's area says which. */
  private searchRoad(road: RoadQuery, words: string, area?: Point): Suggestion[] {
    const kms = road.thousandsKm ? [road.thousandsKm, road.km] : [road.km];
    const places = kms.flatMap((km) => this.roads.locate({ ...road, km }));
    if (places.length <= 1 && !places[0]?.guess) return places.map((place) => withDetail(place, words));
    const hint = this.townIn(words.replace(DIRECTION, ''), area) ?? area;
    const kmOff = (place: Point) => (hint ? distanceKm(hint, place) : NEIGHBOURHOOD_KM);
    const near = places.filter((place) => kmOff(place) < NEIGHBOURHOOD_KM);
    return places
      .sort((a, b) => kmOff(a) - kmOff(b))
      .map((place) => {
        const town = this.sites.towns.nearest(place, NEIGHBOURHOOD_KM)?.entry;
        const label = town ? `${place.label}, ${townLabel(town)}` : place.label;
        const guess = place.guess || near.length > 1 || near[0] !== place;
        return withDetail({ ...place, label, guess }, words);
      });
  }

  private searchPostcode({ postcode, text, fillers }: Query): Suggestion[] {
    if (postcode === undefined) return [];
    const code = postcodeText(postcode);
    const words = leftover(text, fillers);
    const known = this.sites.withPostcode(postcode);
    const capital = known ? undefined : capitalOf(postcode);
    const town = capital && this.townIn(capital.name);
    const place = known ?? town;
    if (!place) return [];
    // Beside a town that was typed and not found, a capital would only mislead.
    if (words && capital?.isItsOwn === false) return [];
    const name = town?.label ?? known?.town;
    const label = capital?.isItsOwn === false ? `${name}` : `${code} ${name}`.trim();
    const guess = capital?.isItsOwn === false;
    const { lat, lng } = place;
    return [withDetail({ id: `postcode/${code}`, label, lat, lng, precision: 'town', guess }, words)];
  }

  private townIn(words: string, area?: Point): Suggestion | undefined {
    return this.sites.search(toQuery(words), area).find(({ precision }) => precision === 'town');
  }
}

import { distanceKm, type Point } from '../common/geo';
import type { Marks } from './entry';
import { cornerSuggestion, withDetail } from './labels';
import { markAt, roundDegrees } from './marks';
import { candidatesOf, type Match } from './ranking';
import type { Site, Surroundings } from './site-cost';
import type { Suggestion } from './suggestion';
import type { Query } from './text/query';
import { unusedWords } from './unused-words';

const CORNER_WORDS = /[ ,](?:esquina|esq\.?|c\/v|cv|cruce|intersecci[oó]n|chafl[aá]n|con)(?: (?:con|a))? /i;
/** Not every door is listed, so the nearest two of streets that meet can be most of a block apart. */
const MAX_CORNER_KM = 0.15;
const MAX_STEPS = 12;
const STREETS_TRIED = 4;

/** The two streets of `Goya esquina Velázquez`. */
export function splitCorner(text: string): [string, string] | undefined {
  const words = CORNER_WORDS.exec(text);
  return words ? [text.slice(0, words.index), text.slice(words.index + words[0].length)] : undefined;
}

interface TypedStreet {
  query: Query;
  matches: readonly Match[];
}

/** Where the likeliest two streets that do meet, meet. A town typed after the second holds for both. */
export function findCorner(
  { query: firstQuery, matches: firstMatches }: TypedStreet,
  { query: secondQuery, matches: secondMatches }: TypedStreet,
  surroundings: Surroundings,
): Suggestion | undefined {
  const likeliest = (matches: readonly Match[], fits: (site: Site) => boolean) => {
    const streets = matches.map((match) => ({
      ...match,
      sites: match.sites.filter((site) => site.entry.marks && fits(site)),
    }));
    return candidatesOf(streets, surroundings).slice(0, STREETS_TRIED);
  };
  const townsOfFirst = new Set(firstMatches.flatMap(({ sites }) => sites.map(({ town }) => town)));
  for (const second of likeliest(secondMatches, ({ town }) => townsOfFirst.has(town))) {
    const { entry, town } = second.site;
    for (const first of likeliest(firstMatches, (site) => site !== second.site && site.town === town)) {
      const { marks } = first.site.entry;
      const point = marks && entry.marks && meeting(marks, entry.marks);
      if (!point) continue;
      const words = [unusedWords(first, firstQuery), unusedWords(second, secondQuery)];
      const corner = cornerSuggestion(first.site, first.reading.door, second.site, point);
      return withDetail(corner, words.filter(Boolean).join(', '));
    }
  }
  return undefined;
}

/** Steps from each street to the other's nearest door, which closes in on the crossing. */
function meeting(first: Marks, second: Marks): Point | undefined {
  let onFirst = markAt(first, first.numbers.length >> 1);
  let onSecond = nearestDoor(second, onFirst);
  for (let step = 0; step < MAX_STEPS; step++) {
    const nearer = nearestDoor(first, onSecond);
    if (distanceKm(nearer, onFirst) === 0) break;
    onFirst = nearer;
    onSecond = nearestDoor(second, onFirst);
  }
  if (distanceKm(onFirst, onSecond) > MAX_CORNER_KM) return undefined;
  return {
    lat: roundDegrees((onFirst.lat + onSecond.lat) / 2),
    lng: roundDegrees((onFirst.lng + onSecond.lng) / 2),
  };
}

function nearestDoor(marks: Marks, to: Point): Point {
  const kms = marks.numbers.map((_, index) => distanceKm(markAt(marks, index), to));
  return markAt(marks, kms.indexOf(Math.min(...kms)));
}

import { spanOf, type Span } from '../text/leftover';
import { NUMERALS } from '../text/lexicon';
import { fold } from '../text/spelling';

export interface RoadQuery {
  /** Each road that the text may name, likeliest first: `E-5/A-4` has two. */
  codes: string[];
  km: number;
  /** On the coast roads `km 1.150` is as likely to be km 1150. */
  thousandsKm?: number;
  /** Whether the text says `km`, so that the number cannot be anything else. */
  saysKm: boolean;
  /** The letter of an exit, or blank, when `km` is an exit's number. */
  exit?: string;
  /** Where the text says all this. */
  spans: Span[];
}

const KM_WORD = String.raw`(?:p\.? ?k|km|kms|kilometros?|punto kilometrico)`;
const KM_VALUE = String.raw`(\d{1,4})(?:[.,'+](\d{1,3}))?(?!\d)`;
const KM_AFTER_WORD = new RegExp(String.raw`(?<![a-z])${KM_WORD}[ .:,]{0,4}${KM_VALUE}`);
const KM_BEFORE_WORD = new RegExp(String.raw`(?<![\d-])${KM_VALUE} ?km\b`);
const CODE = String.raw`(?<![a-z\d])(?:([a-z]{2}-[a-z]|[a-z]{1,3})[ .\-–]{0,3}(\d{1,4})([a-z])?|n[ .-]?([iv]{1,3}))(?![a-z\d])`;
const CODES = new RegExp(CODE, 'g');
const CODE_THEN_NUMBER = new RegExp(
  String.raw`^(?:(?:autovia|autopista|carretera|ctra|cr|au|la)[ .]{1,2})?(${CODE})[ ,]{1,3}${KM_VALUE}`,
);

export const DIRECTION = /\b(?:sentido|direcci[oó]n|hacia)\b[^,]*/gi;

const EXIT = /\b(?:salida|sortida|exit) (?:n\S{0,5} )?(\d{1,4})(?:-?([a-d])| ([b-d]))?\b(?!-\d)/;

/** The motorways out of Madrid, which callers name by where they go. */
const RADIALS = new Map(
  Object.entries({
    'A-1': ['burgos', 'norte'],
    'A-2': ['barcelona', 'zaragoza', 'nordeste'],
    'A-3': ['valencia', 'este'],
    'A-4': ['andalucia', 'sur'],
    'A-5': ['extremadura', 'suroeste'],
    'A-6': ['coruna', 'noroeste'],
    'A-42': ['toledo'],
  }).flatMap(([code, names]) => names.map((name): [string, string] => [name, code])),
);
/** Other cities have roads of these names too, so the text may name no other town. */
const NAMED_ROAD =
  /^\W*(?:de )?(?:la )?(?:carretera|ctra|crta|autovia|autopista)\W+(?:del? )?(?:l?a )?([a-z]+)(?=\W*(?:madrid|(?:sentido|direccion) .*)?$)/;

function plain(text: string): string {
  return fold(text)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .replace(/\bnacional (?=\d|[iv]+\b)/, (word) => 'n-'.padStart(word.length));
}

function codeOf([, letters, digits, branch = '', roman]: RegExpMatchArray): string {
  return (roman ? `n-${NUMERALS.get(roman)}` : `${letters}-${Number(digits)}${branch}`).toUpperCase();
}

const thousandsIn = (text: string) => Number(/(?<!\d)1\.\d{3}/.exec(text)?.[0].replace('.', '')) || undefined;

const codesIn = (text: string) => [...text.matchAll(CODES)].map(codeOf);

/** One spelling for each road: `n ii`, `N2` and `Nacional 2` are all `N-2`. */
export function roadCode(name: string): string | undefined {
  return codesIn(plain(name))[0];
}

const MAIN_ROAD_FIRST = /^(?:(?:autovia|autopista|carretera|ctra|en|la)\W+)*(?:(?:ap?|n)-?|[a-z]{2}-)\d/;

export const opensWithRoad = (text: string) => MAIN_ROAD_FIRST.test(plain(text).trimStart());

export function parseRoadQuery(query: string): RoadQuery | undefined {
  const text = plain(query);
  const kilometre = KM_AFTER_WORD.exec(text) ?? KM_BEFORE_WORD.exec(text);
  const stated = kilometre ?? EXIT.exec(text);
  if (stated) {
    const rest = text.replace(stated[0], ' , '.padEnd(stated[0].length));
    const named = NAMED_ROAD.exec(rest);
    const radial = RADIALS.get(named?.[1] ?? '');
    const roads = [...rest.matchAll(CODES)];
    // What looks like a code further on may be `a 200 metros`, or the road that the caller is heading for.
    const road = radial ? named : (roads.find(({ 0: code }) => !code.startsWith('e')) ?? roads[0]);
    return {
      codes: radial ? [radial] : roads.map(codeOf),
      km: Number(kilometre ? `${stated[1]}.${stated[2] ?? 0}` : stated[1]),
      thousandsKm: thousandsIn(stated[0]),
      saysKm: !!kilometre,
      exit: kilometre ? undefined : (stated[2] ?? stated[3] ?? ''),
      spans: road ? [spanOf(stated), spanOf(road)] : [spanOf(stated)],
    };
  }
  const bare = CODE_THEN_NUMBER.exec(text);
  if (!bare?.[1]) return undefined;
  const km = Number(`${bare.at(-2)}.${bare.at(-1) ?? 0}`);
  return {
    codes: codesIn(bare[1]),
    km,
    thousandsKm: thousandsIn(bare[0]),
    saysKm: false,
    spans: [spanOf(bare)],
  };
}

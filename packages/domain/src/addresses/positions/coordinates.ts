import type { Point } from '../../common/geo';
import { isInSpain, onEarth } from '../pasted';
import { spanOf, type Span } from '../text/leftover';

export interface Coordinates extends Span {
  point: Point;
  /** Nothing says east or west, so a minus may have been lost on the way. */
  isUnsigned: boolean;
}

const FRACTION = String.raw`(?:[.,]\d+)?`;
const SIGN = String.raw`(?:[-+−–] ?|menos )?`;
const DEGREES = String.raw` ?(?:[°º˚]|grados?)`;
const MINUTES = String.raw`(?: ?(?:['′’´]|minutos?))`;
const SECONDS = String.raw`(?: ?(?:["″”]|''|’’|´´|segundos?))`;
const DECIMAL = String.raw`\d{1,3}[.,]\d{2,}(?:${DEGREES})?`;
const MARKED = String.raw`\d{1,3}${DEGREES} ?\d{1,2}${FRACTION}(?:${MINUTES} ?\d{1,2}${FRACTION}${SECONDS}|${MINUTES})`;
/** `40 25.386`, `40°25 23` or `4025.386`, as navigators and trackers show. Only the sides tell these from doors. */
const BARE = String.raw`\d{1,3}(?:${DEGREES} ?|[ :])\d{1,2}${FRACTION}(?:(?:${MINUTES} ?|[ :])\d{1,2}${FRACTION}${SECONDS}?|${MINUTES})?|\d{4,5}\.\d+`;
const SIDE = String.raw`(norte|north|sur|south|este|east|oeste|west|[nsewo])(?![a-z])`;
const ANY_ANGLE = String.raw`(${SIGN}(?:${MARKED}|${DECIMAL}|${BARE}))`;
const PLAIN_ANGLE = String.raw`(${SIGN}(?:${MARKED}|${DECIMAL}))`;
const AXIS = String.raw`(?:(?:lat|lon|lng)[a-z]*[.:= ]{1,4})?`;
const BETWEEN = String.raw`(?:[ ,;/|]{1,4}(?:y )?)`;

/** In each, the groups are the first angle's two and then the second's. */
const FORMS = [
  { sideAt: 0, source: `${SIDE} ?${ANY_ANGLE}${BETWEEN}?${AXIS}${SIDE} ?${ANY_ANGLE}` },
  { sideAt: 1, source: `${ANY_ANGLE}[ ,]?${SIDE}${BETWEEN}?${AXIS}${ANY_ANGLE}[ ,]?${SIDE}` },
  { sideAt: 1, source: `${PLAIN_ANGLE}(?: ?(n))?${BETWEEN}${AXIS}${PLAIN_ANGLE}(?: ?(w\\b|oeste|o$))?` },
].map(({ sideAt, source }) => ({
  sideAt,
  pattern: new RegExp(String.raw`(?<![a-z\d]|\d[.,])${AXIS}${source}(?!\d)`, 'i'),
}));

/** Most addresses are spared the full patterns. */
const MANY_DIGITS = /(?:\d\D*){6}/;
/** In a sentence, two numbers with fewer decimals than this are prices or kilometres. */
const TWO_FINE_DECIMALS = /[.,]\d{3}.*[.,]\d{3}|[°º˚a-z].*[°º˚a-z]/i;

function toDegrees(angle = '', side = ''): number {
  const numbers = (angle.match(/\d+(?:[.,]\d+)?/g) ?? []).map((text) => Number(text.replace(',', '.')));
  const [first = NaN] = numbers;
  const [degrees = NaN, minutes = 0, seconds = 0] = /\d{4}\./.test(angle)
    ? [Math.floor(first / 100), first % 100]
    : numbers;
  if (minutes >= 60 || seconds > 60) return NaN;
  const isNegative = /^[-−–m]/i.test(angle) || /^[swo]/i.test(side);
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Finds a latitude and longitude anywhere in a text: in decimals, in degrees and minutes, or with seconds too. */
export function findCoordinates(text: string): Coordinates | undefined {
  if (!MANY_DIGITS.test(text)) return undefined;
  for (const { sideAt, pattern } of FORMS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const [first, second] = [1, 3].map((at) => ({ angle: match[at + 1 - sideAt], side: match[at + sideAt] }));
    if (!first || !second) continue;
    const isWholeText = !/[a-z\d]/i.test(text.replace(match[0], ''));
    if (!isWholeText && !TWO_FINE_DECIMALS.test(match[0])) continue;

    const [a, b] = [toDegrees(first.angle, first.side), toDegrees(second.angle, second.side)];
    // Mapping tools copy longitude first, which read as given would put a Spanish pickup in East Africa.
    const isLongitudeFirst = first.side
      ? /^[ewo]/i.test(first.side)
      : /^(lon|lng)/i.test(match[0]) || isInSpain({ lat: b, lng: -Math.abs(a) });
    const point = isLongitudeFirst ? onEarth(b, a) : onEarth(a, b);
    const { angle = '', side } = isLongitudeFirst ? first : second;
    if (point) return { ...spanOf(match), point, isUnsigned: !side && /^\d/.test(angle) };
  }
  return undefined;
}

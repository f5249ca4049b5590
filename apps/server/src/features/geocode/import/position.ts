import { roundDegrees } from '@taxi/domain/addresses/marks';
import { isInSpain } from '@taxi/domain/addresses/pasted';
import type { Point } from '@taxi/domain/common/geo';
import proj4, { type Converter } from 'proj4';
import { parseNumber } from './cells';
import type { Column } from './columns';

/** The zone of Madrid and of most of Spain's national data. */
const DEFAULT_UTM_ZONE = 30;
const converters = new Map<number, Converter>();

function fromUtm(x: number, y: number, zone: number): Point | undefined {
  if (!(x > -200_000 && x < 1_300_000 && Math.abs(x) > 1000 && y > 3_000_000 && y < 5_000_000))
    return undefined;
  if (!(Number.isInteger(zone) && zone >= 27 && zone <= 31)) return undefined;
  const converter = converters.get(zone) ?? proj4(`+proj=utm +zone=${zone} +ellps=GRS80`, 'WGS84');
  converters.set(zone, converter);
  const [lng = NaN, lat = NaN] = converter.forward([x, y]);
  return { lat, lng };
}

function fromDegrees(lat: number, lng: number): Point | undefined {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && lat !== 0 ? { lat, lng } : undefined;
}

/** A row's position, or why it has none. Degrees are preferred to UTM where a file has both. */
export function positionOf(cell: (column: Column) => string): Point | string {
  const number = (column: Column) => parseNumber(cell(column));
  const point =
    fromDegrees(number('lat'), number('lng')) ??
    fromUtm(number('x'), number('y'), cell('zone') ? number('zone') : DEFAULT_UTM_ZONE) ??
    fromDegrees(number('y'), number('x'));
  if (!point) return cell('lat') || cell('x') ? 'the position is not valid' : 'no position';
  if (isInSpain({ lat: point.lng, lng: point.lat })) return 'latitude and longitude are swapped';
  return { lat: roundDegrees(point.lat), lng: roundDegrees(point.lng) };
}

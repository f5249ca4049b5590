import type { Point } from '@taxi/domain/common/geo';
import { MARKER_COLORS, type MapMarker } from '@/platform/map';
import type { Colors } from '@/ui';

/** The pin of a pickup, a destination or the stop with this index, labelled with its street and leaving the town to the map. */
export const stopMarker = (
  kind: 'pickup' | 'destination' | number,
  point: Point,
  address: string,
  colors: Colors,
): MapMarker => ({
  ...(typeof kind === 'number' ? { id: `stop ${kind}`, kind: 'stop', number: kind + 1 } : { id: kind, kind }),
  lat: point.lat,
  lng: point.lng,
  color: kind === 'pickup' ? MARKER_COLORS.green : colors.text,
  label: address.split(/, | \(/)[0] ?? '',
  detail: address,
});

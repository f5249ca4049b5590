import type { Point } from '@taxi/domain/common/geo';
import { MARKER_COLORS, type MapMarker } from '@/platform/map';
import type { Colors } from '@/ui';

/** The pin of a pickup or a destination, labelled with its street and leaving the town to the map. */
export const stopMarker = (
  kind: 'pickup' | 'destination',
  point: Point,
  address: string,
  colors: Colors,
): MapMarker => ({
  id: kind,
  kind,
  lat: point.lat,
  lng: point.lng,
  color: kind === 'pickup' ? MARKER_COLORS.green : colors.text,
  label: address.split(', ')[0] ?? '',
  detail: address,
});

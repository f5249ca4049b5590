import type { MapMarker } from './types';

/** The markers with each person `progress` (0 to 1) of the way from where it was drawn. */
export function glide(from: readonly MapMarker[], to: readonly MapMarker[], progress: number): MapMarker[] {
  const drawn = new Map(from.map((marker) => [marker.id, marker]));
  const between = (start: number, end: number) => end + (start - end) * (1 - progress);
  return to.map((marker) => {
    const start = marker.kind === 'person' ? drawn.get(marker.id) : undefined;
    if (!start || (start.lat === marker.lat && start.lng === marker.lng)) return marker;
    return { ...marker, lat: between(start.lat, marker.lat), lng: between(start.lng, marker.lng) };
  });
}

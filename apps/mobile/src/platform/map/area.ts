import type { Point } from '@taxi/domain/common/geo';
import type { MapArea } from './types';

export const AREA_COLORS = { fill: 'rgba(47, 124, 224, 0.12)', edge: 'rgba(47, 124, 224, 0.35)' };

const KM_PER_DEGREE = 111.2;

/** A closed ring around an area. */
export const edgeOf = ({ lat, lng, radiusKm }: MapArea, sides: number): Point[] =>
  Array.from({ length: sides + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % sides)) / sides;
    const degrees = radiusKm / KM_PER_DEGREE;
    return {
      lat: lat + degrees * Math.sin(angle),
      lng: lng + (degrees * Math.cos(angle)) / Math.cos((lat * Math.PI) / 180),
    };
  });

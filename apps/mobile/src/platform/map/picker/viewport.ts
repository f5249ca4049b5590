import type { Point } from '@taxi/domain/common/geo';

export type Pixel = { x: number; y: number };
export type Size = { width: number; height: number };

/** A flat view of the ground around `centre`, which shows `span` degrees of latitude from top to bottom. */
export function createViewport(centre: Point, span: number, { width, height }: Size) {
  const perLat = height / span;
  const perLng = perLat * Math.cos((centre.lat * Math.PI) / 180);
  return {
    span,
    toPixel: ({ lat, lng }: Point): Pixel => ({
      x: width / 2 + (lng - centre.lng) * perLng,
      y: height / 2 - (lat - centre.lat) * perLat,
    }),
    toPoint: ({ x, y }: Pixel): Point => ({
      lat: centre.lat - (y - height / 2) / perLat,
      lng: centre.lng + (x - width / 2) / perLng,
    }),
    shows: ({ x, y }: Pixel) => x >= 0 && x <= width && y >= 0 && y <= height,
  };
}

export type Viewport = ReturnType<typeof createViewport>;

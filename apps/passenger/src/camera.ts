import type { Point } from '@taxi/domain/common/geo';

/** MapLibre's world at zoom 0, so that the markers line up with the street map behind them. */
const WORLD_PX = 512;
const MAX_ZOOM = 16;
const MARGIN_PX = 64;

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  centre: Point;
  zoom: number;
}

function mercator({ lat, lng }: Point) {
  return { x: lng / 360, y: -Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

/** Pixels right of and below the middle of the map. */
export function offsetOf(point: Point, { centre, zoom }: Camera) {
  const [from, to, scale] = [mercator(centre), mercator(point), WORLD_PX * 2 ** zoom];
  return { x: (to.x - from.x) * scale, y: (to.y - from.y) * scale };
}

/** How many times larger the points could be drawn before one comes within `margin` of the edge. */
function roomFor(points: Point[], camera: Camera, { width, height }: Size, margin: number): number {
  const offsets = points.map((point) => offsetOf(point, camera));
  return Math.min(
    ...offsets.flatMap(({ x, y }) => [
      (width / 2 - margin) / Math.abs(x),
      (height / 2 - margin) / Math.abs(y),
    ]),
  );
}

/** Frames both points. The previous frame stays while it serves, so that the taxi moves and not the map. */
export function frame(a: Point, b: Point, size: Size, previous?: Camera): Camera {
  const centre = { lat: (a.lat + b.lat) / 2, lng: (a.lng + b.lng) / 2 };
  const zoom = Math.min(MAX_ZOOM, Math.log2(roomFor([a, b], { centre, zoom: 0 }, size, MARGIN_PX)));
  const stillServes =
    previous && zoom - previous.zoom < 1 && roomFor([a, b], previous, size, MARGIN_PX * 0.75) >= 1;
  return stillServes ? previous : { centre, zoom };
}

import polyline from '@googlemaps/polyline-codec';
import { distanceKm, type Point } from '@taxi/domain/common/geo';
import { isRouteOfTrip, type Trip, tripFrom, withTraffic } from '@taxi/domain/roads/trip';
import simplify from 'simplify-js';
import { z } from 'zod';

export type Route = Trip & { line: Point[] };

const Place = z.object({ lat: z.number(), lon: z.number() });
const RouteAnswer = z.object({
  trip: z.object({
    legs: z.array(z.object({ shape: z.string() })),
    summary: z.object({ length: z.number(), time: z.number(), has_toll: z.boolean().optional() }),
  }),
});
const MatrixAnswer = z.object({
  sources_to_targets: z.array(
    z.tuple([z.object({ distance: z.number().nullable(), time: z.number().nullable() })]),
  ),
  sources: z.array(Place),
  targets: z.tuple([Place]),
});

const SHAPE_DECIMALS = 6;
const asPlace = ({ lat, lng }: Point) => ({ lat, lon: lng });

export const routeQuestion = (places: readonly Point[]) => ({
  locations: places.map(asPlace),
  costing: 'auto',
  directions_type: 'none',
});

export const matrixQuestion = (origins: readonly Point[], target: Point) => ({
  sources: origins.map(asPlace),
  targets: [asPlace(target)],
  costing: 'auto',
  verbose: true,
});

function roadTrip(km: number, seconds: number, offRoadKm: number, hasToll: boolean | null): Trip | null {
  return isRouteOfTrip(km, offRoadKm)
    ? tripFrom(km + offRoadKm, withTraffic(seconds / 60 + offRoadKm), hasToll, 'roads')
    : null;
}

/** To about 5 m in a town and 150 m across the country, which is a few hundred points. */
const thinned = (points: Point[], km: number): Point[] =>
  simplify(
    points.map(({ lat, lng }) => ({ x: lng, y: lat })),
    0.00005 + km * 0.000002,
  ).map(({ x, y }) => ({ lat: y, lng: x }));

export function readRoute(answer: unknown, places: readonly Point[]): Route | null {
  const { legs, summary } = RouteAnswer.parse(answer).trip;
  const shapes = legs.map(({ shape }) =>
    polyline.decode(shape, SHAPE_DECIMALS).map(([lat, lng]) => ({ lat, lng })),
  );
  const onRoad = [shapes[0]?.[0], ...shapes.map((shape) => shape.at(-1))];
  const offRoadKm = places.reduce((sum, place, index) => sum + distanceKm(place, onRoad[index] ?? place), 0);
  const trip = roadTrip(summary.length, summary.time, offRoadKm, summary.has_toll ?? null);
  return trip && { ...trip, line: thinned(shapes.flat(), summary.length) };
}

export function readMatrix(answer: unknown, origins: readonly Point[], target: Point): (Trip | null)[] {
  const { sources_to_targets: rows, sources, targets } = MatrixAnswer.parse(answer);
  const gap = (place: Point, { lat, lon } = asPlace(place)) => distanceKm(place, { lat, lng: lon });
  return origins.map((origin, index) => {
    const { distance = null, time = null } = rows[index]?.[0] ?? {};
    if (distance === null || time === null) return null;
    return roadTrip(distance, time, gap(origin, sources[index]) + gap(target, targets[0]), null);
  });
}

import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapPalette } from '../palette';
import type { outlineData } from './outline-data';

const TOWN_ZOOM = 8.5;
/** Closer than this, a sketched road would pass for exact and misplace a pin. */
const SKETCH_MAX_ZOOM = 14;

type Source = keyof typeof outlineData;
type LabelLayout = Extract<LayerSpecification, { type: 'symbol' }>['layout'];

/** Takes zoom and value in turns. */
const byZoom = (...stops: number[]) =>
  ['interpolate', ['linear'], ['zoom'], ...stops] as ExpressionSpecification;

const area = (source: Source, color: string): LayerSpecification => ({
  id: source,
  type: 'fill',
  source,
  paint: { 'fill-color': color },
});

const line = (source: Source, color: string, width: ExpressionSpecification): LayerSpecification => ({
  id: source,
  type: 'line',
  source,
  layout: { 'line-join': 'round', 'line-cap': 'round' },
  paint: { 'line-color': color, 'line-width': width },
});

/** Spain from bundled data. With no `glyphs`, labels use the browser's fonts and no other host is asked. */
export function outlineStyle(
  palette: MapPalette,
  attribution: string,
  folderUrl: string,
): StyleSpecification {
  const labels = (source: Source, layout: LabelLayout): LayerSpecification => ({
    id: `${source} labels`,
    type: 'symbol',
    source,
    layout: { 'text-field': ['get', 'name'], 'text-font': ['sans-serif'], 'text-size': 11, ...layout },
    paint: { 'text-color': palette.label, 'text-halo-color': palette.land, 'text-halo-width': 1.5 },
  });
  const sketched = { minzoom: 7.5, maxzoom: SKETCH_MAX_ZOOM };

  const layers: LayerSpecification[] = [
    { id: 'sea', type: 'background', paint: { 'background-color': palette.sea } },
    area('neighbours', palette.abroad),
    area('land', palette.land),
    area('parks', palette.park),
    { ...line('townBorders', palette.townBorder, byZoom(7, 0.3, 12, 1.2)), minzoom: 7 },
    line('provinceBorders', palette.provinceBorder, byZoom(4, 0.6, 12, 2)),
    { ...line('avenues', palette.roadEdge, byZoom(9, 0.5, 14, 7)), id: 'avenue edges', minzoom: 9 },
    { ...line('avenues', palette.avenue, byZoom(10, 0, 14, 5)), minzoom: 10 },
    { ...line('motorways', palette.roadEdge, byZoom(7.5, 1, 14, 10)), id: 'motorway edges', ...sketched },
    { ...line('motorways', palette.motorway, byZoom(8, 0, 14, 8)), ...sketched },
    {
      id: 'landmarks',
      type: 'circle',
      source: 'landmarks',
      minzoom: 11,
      paint: { 'circle-color': palette.provinceBorder, 'circle-radius': byZoom(11, 1.5, 14, 3) },
    },
    {
      ...labels('landmarks', { 'text-anchor': 'top', 'text-offset': [0, 0.4], 'text-padding': 14 }),
      minzoom: 11,
    },
    { ...labels('avenues', { 'symbol-placement': 'line', 'symbol-spacing': 400 }), minzoom: 12.5 },
    {
      ...labels('motorways', { 'symbol-placement': 'line', 'symbol-spacing': 320 }),
      ...sketched,
      minzoom: 9.5,
    },
    { ...labels('provinces', { 'text-size': 12 }), maxzoom: TOWN_ZOOM },
    {
      ...labels('towns', {
        'text-size': byZoom(TOWN_ZOOM, 10, 13, 13),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-padding': 14,
      }),
      minzoom: TOWN_ZOOM,
    },
  ];
  // As files, MapLibre's worker reads them. Handed over as objects they would freeze the page for seconds.
  const sources = layers
    .flatMap((layer) => ('source' in layer ? layer.source : []))
    .map((id) => [id, { type: 'geojson', data: `${folderUrl}/${id}.json`, attribution }] as const);
  return { version: 8, sources: Object.fromEntries(sources), layers };
}

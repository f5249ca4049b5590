import type { StyleSpecification } from 'maplibre-gl';
import type { MapPalette } from '../palette';
import { outlineData } from './outline-data';

const CREDIT = '© Instituto Geográfico Nacional · Natural Earth';
const TOWN_ZOOM = 8.5;

/** Spain's coasts, provinces and towns from bundled data. With no `glyphs`, labels use the browser's fonts. */
export function outlineStyle(palette: MapPalette): StyleSpecification {
  const labelPaint = { 'text-color': palette.label, 'text-halo-color': palette.land, 'text-halo-width': 1.5 };
  return {
    version: 8,
    sources: Object.fromEntries(
      Object.entries(outlineData).map(([id, data]) => [id, { type: 'geojson', data, attribution: CREDIT }]),
    ),
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': palette.sea } },
      { id: 'neighbours', type: 'fill', source: 'neighbours', paint: { 'fill-color': palette.abroad } },
      { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': palette.land } },
      {
        id: 'town-borders',
        type: 'line',
        source: 'townBorders',
        minzoom: 7,
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': palette.townBorder,
          'line-width': ['interpolate', ['linear'], ['zoom'], 7, 0.3, 12, 1.4],
        },
      },
      {
        id: 'province-borders',
        type: 'line',
        source: 'provinceBorders',
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': palette.provinceBorder,
          'line-width': ['interpolate', ['linear'], ['zoom'], 4, 0.6, 12, 2],
        },
      },
      {
        id: 'landmark-dots',
        type: 'circle',
        source: 'landmarks',
        minzoom: TOWN_ZOOM,
        paint: {
          'circle-color': palette.provinceBorder,
          'circle-radius': ['interpolate', ['linear'], ['zoom'], TOWN_ZOOM, 0.8, 13, 3],
        },
      },
      {
        id: 'landmarks',
        type: 'symbol',
        source: 'landmarks',
        minzoom: 10.5,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['sans-serif'],
          'text-size': 11,
          'text-anchor': 'top',
          'text-offset': [0, 0.4],
          'text-padding': 12,
        },
        paint: labelPaint,
      },
      {
        id: 'provinces',
        type: 'symbol',
        source: 'provinces',
        maxzoom: TOWN_ZOOM,
        layout: { 'text-field': ['get', 'name'], 'text-size': 12, 'text-font': ['sans-serif'] },
        paint: labelPaint,
      },
      {
        id: 'towns',
        type: 'symbol',
        source: 'towns',
        minzoom: TOWN_ZOOM,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['sans-serif'],
          'text-size': ['interpolate', ['linear'], ['zoom'], TOWN_ZOOM, 10, 13, 13],
          'text-transform': 'uppercase',
          'text-letter-spacing': 0.08,
          'text-padding': 10,
        },
        paint: labelPaint,
      },
    ],
  };
}

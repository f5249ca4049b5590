import type { FeatureCollection } from 'geojson';
import type { ExpressionSpecification, Map as MapLibre } from 'maplibre-gl';
import { AREA_COLORS, edgeOf } from '../area';
import { PIN_LETTER, type MapPalette } from '../palette';
import type { MapArea, MapLine, MapMarker } from '../types';

export const MARKERS = 'markers';
export const AREAS = 'areas';
export const LINES = 'lines';

/** The default style serves this font; elsewhere MapLibre falls back on a bold font of the browser's. */
const FONT = ['Noto Sans Bold'];
const isPerson: ExpressionSpecification = ['==', ['get', 'kind'], 'person'];
const EMPTY: FeatureCollection = { type: 'FeatureCollection', features: [] };

const CROWD_FROM = 60;
/** A crowd is drawn small, and named only from this close. */
const CROWD_LABEL_ZOOM = 12;

const radiusInCrowd = (radius: number): ExpressionSpecification => [
  'case',
  ['get', 'crowded'],
  radius,
  isPerson,
  9,
  12,
];

export const isCrowd = (markers: readonly MapMarker[]) => markers.length >= CROWD_FROM;

export const markerFeatures = (markers: readonly MapMarker[], selectedId?: string): FeatureCollection => ({
  type: 'FeatureCollection',
  features: markers.map(({ id, kind, number, color, label, caption, stale = false, lat, lng }) => ({
    type: 'Feature',
    properties: {
      id,
      kind,
      color,
      label,
      caption: caption ? `\n${caption}` : '',
      stale,
      letter: number?.toString() ?? PIN_LETTER[kind],
      selected: id === selectedId,
      crowded: isCrowd(markers) && id !== selectedId,
    },
    geometry: { type: 'Point', coordinates: [lng, lat] },
  })),
});

export const lineFeatures = (lines: readonly MapLine[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features: lines.map(({ kind, color, points }) => ({
    type: 'Feature',
    properties: { kind, color },
    geometry: { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) },
  })),
});

export const areaFeatures = (areas: readonly MapArea[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features: areas.map((area) => ({
    type: 'Feature',
    properties: null,
    geometry: { type: 'Polygon', coordinates: [edgeOf(area, 48).map(({ lat, lng }) => [lng, lat])] },
  })),
});

/** Markers are drawn by the GPU from one source: 500 DOM markers would be laid out on every frame of a pan. */
export function addOverlay(map: MapLibre, palette: MapPalette) {
  map.addSource(LINES, { type: 'geojson', data: EMPTY });
  map.addSource(MARKERS, { type: 'geojson', data: EMPTY });
  map.addSource(AREAS, { type: 'geojson', data: EMPTY });
  map.addLayer({
    id: AREAS,
    type: 'fill',
    source: AREAS,
    paint: { 'fill-color': AREA_COLORS.fill, 'fill-outline-color': AREA_COLORS.edge },
  });
  map.addLayer({
    id: 'straight-lines',
    type: 'line',
    source: LINES,
    filter: ['==', ['get', 'kind'], 'straight'],
    paint: { 'line-color': ['get', 'color'], 'line-width': 2, 'line-dasharray': [2, 2.5] },
  });
  map.addLayer({
    id: 'road-lines',
    type: 'line',
    source: LINES,
    filter: ['!=', ['get', 'kind'], 'straight'],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': 4 },
  });
  map.addLayer({
    id: 'selection',
    type: 'circle',
    source: MARKERS,
    filter: ['get', 'selected'],
    paint: { 'circle-color': ['get', 'color'], 'circle-opacity': 0.22, 'circle-radius': 22 },
  });
  map.addLayer({
    id: MARKERS,
    type: 'circle',
    source: MARKERS,
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': ['interpolate', ['linear'], ['zoom'], 5, radiusInCrowd(2), 9, radiusInCrowd(6)],
      'circle-opacity': ['case', ['get', 'stale'], 0.4, 1],
      'circle-stroke-color': palette.markerEdge,
      'circle-stroke-width': ['case', ['get', 'crowded'], 1, 2.5],
    },
  });
  map.addLayer({
    id: 'marker-labels',
    type: 'symbol',
    source: MARKERS,
    filter: ['any', ['!', ['get', 'crowded']], ['>=', ['zoom'], CROWD_LABEL_ZOOM]],
    layout: {
      'text-field': ['format', ['get', 'label'], {}, ['get', 'caption'], { 'font-scale': 0.85 }],
      'text-font': FONT,
      'text-size': 12,
      'text-max-width': 9,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': ['case', isPerson, 1.1, 1.45],
      'symbol-sort-key': ['case', ['get', 'selected'], 0, 1],
    },
    paint: { 'text-color': palette.markerLabel, 'text-halo-color': palette.land, 'text-halo-width': 2 },
  });
  map.addLayer({
    id: 'pin-letters',
    type: 'symbol',
    source: MARKERS,
    filter: ['!', isPerson],
    layout: {
      'text-field': ['get', 'letter'],
      'text-font': FONT,
      'text-size': 13,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': palette.markerEdge },
  });
}

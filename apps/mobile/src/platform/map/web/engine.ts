import type { Point } from '@taxi/domain/common/geo';
import type { FeatureCollection } from 'geojson';
import { Map as MapLibre, ScaleControl, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import './controls.css';
import { boundsOf, OUTLINE_SPAN, STREET_SPAN } from '../bounds';
import { glide } from '../glide';
import type { MapPalette } from '../palette';
import type { MapArea, MapLine, MapMarker } from '../types';
import { outlineStyle } from './outline-style';
import {
  addOverlay,
  areaFeatures,
  AREAS,
  isCrowd,
  lineFeatures,
  LINES,
  markerFeatures,
  MARKERS,
} from './overlay';
import { PUBLIC_URL } from './public-files';

setWorkerUrl(`${PUBLIC_URL}/maplibre-gl-worker.mjs`);

const STYLE_TIMEOUT_MS = 8000;
const GLIDE_MS = 900;

const TAP_RADIUS_PX = 14;

/** What a map keeps for life. */
export type MapLook = {
  styleUrl: string | null;
  palette: MapPalette;
  locale: Record<string, string>;
  outlineCredit: string;
};

/** The place on a screen where a map is shown. */
export type MapHost = {
  element: HTMLElement;
  title: string;
  points: readonly Point[];
  embedded: boolean;
  onTap: (point: Point, markerId?: string) => void;
  /** Not even the outline could be fetched. */
  onFailure: () => void;
  onDrawn: () => void;
};

export type MapEngine = ReturnType<typeof createMapEngine>;

/** A MapLibre map on the configured style, or on the bundled outline when that style or its tiles fail. */
export function createMapEngine({ styleUrl, palette, locale, outlineCredit }: MapLook) {
  const container = document.createElement('div');
  container.style.cssText = 'position: absolute; inset: 0';
  const map = new MapLibre({
    container,
    locale,
    attributionControl: { compact: false },
    dragRotate: false,
    touchPitch: false,
    renderWorldCopies: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new ScaleControl(), 'bottom-left');

  let drawn: readonly MapMarker[] = [];
  let selected: string | undefined;
  let drawnLines: readonly MapLine[] = [];
  let drawnAreas: readonly MapArea[] = [];
  let framed: readonly Point[] = [];
  let host: MapHost | undefined;
  let glideId = 0;
  let onOutline = false;
  let isRevealed = false;
  let hasFailed = false;

  const heldBy = new WeakMap<GeoJSONSource, string>();

  /** Even the same data would have MapLibre lay out and draw the whole map again. */
  function draw(sourceId: string, features: FeatureCollection) {
    const source = map.getSource<GeoJSONSource>(sourceId);
    const text = JSON.stringify(features);
    if (!source || heldBy.get(source) === text) return;
    heldBy.set(source, text);
    return source.setData(features);
  }
  const drawMarkers = () => draw(MARKERS, markerFeatures(drawn, selected));
  const drawLines = () => draw(LINES, lineFeatures(drawnLines));
  const drawAreas = () => draw(AREAS, areaFeatures(drawnAreas));
  const drawOverlay = () => void Promise.all([drawMarkers(), drawLines(), drawAreas()]);

  function fit(animate: boolean) {
    const { west, south, east, north } = boundsOf(framed, onOutline ? OUTLINE_SPAN : STREET_SPAN);
    // Room for the markers' labels, clear of the buttons on the right and the credits at the bottom.
    const across = Math.min(104, container.clientWidth / 3);
    const down = Math.min(76, container.clientHeight / 3);
    const padding = { left: across * 0.6, right: across, top: down / 2, bottom: down };
    map.fitBounds([west, south, east, north], { padding, animate, duration: 350, linear: true });
  }

  function fallBack() {
    if (onOutline) return;
    onOutline = true;
    fit(false);
    map.on('error', () => {
      hasFailed = true;
      if (!isRevealed) host?.onFailure();
    });
    map.setStyle(outlineStyle(palette, outlineCredit, `${PUBLIC_URL}/outline`), { diff: false });
  }

  function reveal() {
    if (!host || isRevealed) return;
    isRevealed = true;
    host.onDrawn();
  }

  const styleTimer = setTimeout(fallBack, STYLE_TIMEOUT_MS);
  let tilesArrived = false;
  map.on('sourcedata', ({ tile, source }) => (tilesArrived ||= Boolean(tile) && source.type !== 'geojson'));
  map.on('error', () => tilesArrived || fallBack());
  map.on('style.load', () => {
    clearTimeout(styleTimer);
    addOverlay(map, palette);
    drawOverlay();
    // Tiles can show as they come, but until its land arrives the outline is all sea.
    if (!onOutline) reveal();
  });
  map.on('idle', () => map.getLayer(MARKERS) && reveal());
  map.on('click', ({ lngLat, point: { x, y } }) => {
    const [hit] = map.getLayer(MARKERS)
      ? map.queryRenderedFeatures(
          [
            [x - TAP_RADIUS_PX, y - TAP_RADIUS_PX],
            [x + TAP_RADIUS_PX, y + TAP_RADIUS_PX],
          ],
          { layers: [MARKERS] },
        )
      : [];
    host?.onTap({ lat: lngLat.lat, lng: lngLat.lng }, hit?.properties.id as string | undefined);
  });
  map.getCanvas().addEventListener('keydown', ({ key }) => {
    const { lat, lng } = map.getCenter();
    if (key === 'Enter') host?.onTap({ lat, lng });
  });

  if (styleUrl) map.setStyle(styleUrl);
  else fallBack();

  return {
    attach(next: MapHost) {
      host = next;
      framed = next.points;
      next.element.append(container);
      map.getCanvas().setAttribute('aria-label', next.title);
      map.cooperativeGestures[next.embedded ? 'enable' : 'disable']();
      map.resize();
      fit(false);
      if (!onOutline && map.getLayer(MARKERS)) reveal();
    },
    detach() {
      host = undefined;
      isRevealed = false;
      glideId++;
      [drawn, drawnLines, drawnAreas] = [[], [], []];
      drawOverlay();
      container.remove();
    },
    /** False after any failure, so that the next map tries afresh. */
    isSound: () => !hasFailed && onOutline === (styleUrl === null),
    async showMarkers(markers: readonly MapMarker[], selectedId?: string) {
      const [from, started, thisGlide] = [drawn, performance.now(), ++glideId];
      // In a crowd someone is always moving, so the map would never stop redrawing.
      const mayGlide = isRevealed && !isCrowd(markers);
      const moved = mayGlide && glide(from, markers, 0).some((marker, index) => marker !== markers[index]);
      const duration = moved && !matchMedia('(prefers-reduced-motion: reduce)').matches ? GLIDE_MS : 0;
      selected = selectedId;
      // Each frame waits for the worker to take the last, so a slow machine draws fewer and builds no backlog.
      while (thisGlide === glideId) {
        const progress = duration ? Math.min(1, (performance.now() - started) / duration) : 1;
        drawn = glide(from, markers, progress);
        await drawMarkers();
        if (progress === 1) return;
        await new Promise(requestAnimationFrame);
      }
    },
    showLines(lines: readonly MapLine[]) {
      drawnLines = lines;
      void drawLines();
    },
    showAreas(areas: readonly MapArea[]) {
      drawnAreas = areas;
      void drawAreas();
    },
    frame(next: readonly Point[]) {
      framed = next;
      fit(true);
    },
    zoomBy: (levels: number) => void map.zoomTo(map.getZoom() + levels, { duration: 200 }),
    remove() {
      clearTimeout(styleTimer);
      map.remove();
    },
  };
}

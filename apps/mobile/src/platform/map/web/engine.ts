import type { Point } from '@taxi/domain/common/geo';
import { Map as MapLibre, ScaleControl, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import './controls.css';
import { boundsOf, STREET_SPAN } from '../bounds';
import { glide } from '../glide';
import type { MapPalette } from '../palette';
import type { MapLine, MapMarker } from '../types';
import { addOverlay, isCrowd, lineFeatures, LINES, markerFeatures, MARKERS } from './overlay';

// metro.config.js puts it there.
setWorkerUrl(`${process.env.EXPO_BASE_URL}/maplibre-gl-worker.mjs`);

const STYLE_TIMEOUT_MS = 8000;
const GLIDE_MS = 900;

const TAP_RADIUS_PX = 14;
/** The outline has few streets, so a close view of it would be blank. */
const OUTLINE_SPAN = 0.06;

type Options = {
  container: HTMLElement;
  styleUrl: string | null;
  palette: MapPalette;
  points: readonly Point[];
  embedded: boolean;
  locale: Record<string, string>;
  outlineCredit: string;
  onTap: (point: Point, markerId?: string) => void;
  /** Not even the outline could be fetched. */
  onFailure: () => void;
  onDrawn: () => void;
};

export type MapEngine = ReturnType<typeof createMapEngine>;

/** A MapLibre map on the configured style, or on the bundled outline when that style or its tiles fail. */
export function createMapEngine({ container, styleUrl, palette, points, embedded, ...options }: Options) {
  const map = new MapLibre({
    container,
    locale: options.locale,
    cooperativeGestures: embedded,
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
  let framed = points;
  let glideId = 0;
  let onOutline = false;
  let isRevealed = false;
  let removed = false;

  const source = (id: string) => map.getSource<GeoJSONSource>(id);
  const drawMarkers = () => source(MARKERS)?.setData(markerFeatures(drawn, selected));
  const drawLines = () => source(LINES)?.setData(lineFeatures(drawnLines));

  function fit(animate: boolean) {
    const { west, south, east, north } = boundsOf(framed, onOutline ? OUTLINE_SPAN : STREET_SPAN);
    // Room for the markers' labels, which are wide, and for the buttons on the right.
    const [across, down] = [
      Math.min(96, container.clientWidth / 4),
      Math.min(72, container.clientHeight / 4),
    ];
    const padding = { left: across * 0.75, right: across, top: down * 0.75, bottom: down };
    map.fitBounds([west, south, east, north], { padding, animate, duration: 350, linear: true });
  }

  async function showOutline() {
    if (onOutline) return;
    onOutline = true;
    fit(false);
    const { outlineStyle } = await import('./outline-style');
    if (removed) return;
    map.on('error', () => isRevealed || options.onFailure());
    map.setStyle(outlineStyle(palette, options.outlineCredit), { diff: false });
  }
  const fallBack = () => void showOutline().catch(options.onFailure);

  function reveal() {
    isRevealed = true;
    options.onDrawn();
  }

  const styleTimer = setTimeout(fallBack, STYLE_TIMEOUT_MS);
  let tilesArrived = false;
  map.on('sourcedata', ({ tile, source }) => (tilesArrived ||= Boolean(tile) && source.type !== 'geojson'));
  map.on('error', () => tilesArrived || fallBack());
  map.on('style.load', () => {
    clearTimeout(styleTimer);
    addOverlay(map, palette);
    void drawMarkers();
    void drawLines();
    // Until its land arrives the outline is all sea, so it stays hidden. Tiles can show as they come.
    if (onOutline) void map.once('idle', reveal);
    else reveal();
  });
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
    options.onTap({ lat: lngLat.lat, lng: lngLat.lng }, hit?.properties.id as string | undefined);
  });
  map.getCanvas().addEventListener('keydown', ({ key }) => {
    const { lat, lng } = map.getCenter();
    if (key === 'Enter') options.onTap({ lat, lng });
  });

  fit(false);
  if (styleUrl) map.setStyle(styleUrl);
  else fallBack();

  return {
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
    frame(next: readonly Point[]) {
      framed = next;
      fit(true);
    },
    zoomBy: (levels: number) => void map.zoomTo(map.getZoom() + levels, { duration: 200 }),
    remove() {
      removed = true;
      glideId++;
      clearTimeout(styleTimer);
      map.remove();
    },
  };
}

import { Map as MapLibre, setWorkerUrl } from 'maplibre-gl';
import type { Camera } from './camera';

setWorkerUrl(new URL('map-worker.js', import.meta.url).href);

/** Draws streets behind the markers. It takes no gestures, so it never traps the page's scrolling. */
export function showStreets(container: HTMLElement, style: string, { centre, zoom }: Camera): MapLibre {
  const attributionControl = { compact: false };
  return new MapLibre({ container, style, center: centre, zoom, interactive: false, attributionControl });
}

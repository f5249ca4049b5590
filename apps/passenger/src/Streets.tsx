import type { Map as MapLibre } from 'maplibre-gl';
import { useEffect, useRef, useState } from 'preact/hooks';
import type { Camera } from './camera';

/** Matches the markers' transition in the style sheet. */
const MOVE_MS = 1000;

async function loadStreets(container: HTMLElement, camera: Camera): Promise<MapLibre | undefined> {
  const { mapStyleUrl } = await (await fetch('../config')).json();
  // The map library outweighs the page many times, so it is fetched only once there are tiles to draw.
  if (!mapStyleUrl || !(await fetch(mapStyleUrl)).ok) return undefined;
  return (await import('./street-map')).showStreets(container, mapStyleUrl, camera);
}

/** The street map. Where it cannot load, the markers stand on the plain grid beneath it. */
export function Streets({ camera }: { camera: Camera }) {
  const container = useRef<HTMLDivElement>(null);
  const [firstCamera] = useState(camera);
  const [map, setMap] = useState<MapLibre>();

  useEffect(() => {
    if (container.current) loadStreets(container.current, firstCamera).then(setMap, () => undefined);
  }, [firstCamera]);

  useEffect(() => {
    map?.easeTo({ center: camera.centre, zoom: camera.zoom, duration: MOVE_MS });
  }, [map, camera]);

  return <div className="streets" ref={container} />;
}

import { createMapEngine, type MapEngine, type MapHost, type MapLook } from './engine';

// A new map needs a WebGL context, its shaders, its style and its tiles, so one is kept between screens.
let spare: { lookKey: string; engine: MapEngine } | undefined;

/** Shows a map in `host` until it is given back. */
export function borrowEngine(look: MapLook, host: MapHost) {
  const lookKey = JSON.stringify(look);
  if (spare?.lookKey !== lookKey) spare?.engine.remove();
  const engine = spare?.lookKey === lookKey ? spare.engine : createMapEngine(look);
  spare = undefined;
  engine.attach(host);

  function giveBack() {
    engine.detach();
    if (spare || !engine.isSound()) engine.remove();
    else spare = { lookKey, engine };
  }
  return { engine, giveBack };
}

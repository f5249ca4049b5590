// The entry point that Metro bundles as MapLibre's worker; the module starts itself.
import 'maplibre-gl/dist/maplibre-gl-worker.mjs';

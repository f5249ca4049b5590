export { MapView } from './MapView';
export type { MapLine, MapMarker } from './types';

export { MapView } from './MapView';
export type { MapLine, MapMarker } from './types';
export { MARKER_COLORS } from './palette';

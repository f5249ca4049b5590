export { edgeOf } from './area';
export { MapView } from './MapView';
export type { MapLine, MapMarker, MapProps } from './types';
export { MARKER_COLORS } from './palette';

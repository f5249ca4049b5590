import type { Point } from '@taxi/domain/common/geo';

export type MapMarker = Point & {
  id: string;
  kind: 'pickup' | 'stop' | 'destination' | 'person';
  /** Written on a stop's pin. */
  number?: number;
  color: string;
  /** Written beside the marker. */
  label: string;
  /** A smaller second line, such as the age of a position. */
  caption?: string;
  /** The full address or state, for the list that stands in for the map. */
  detail?: string;
  /** An old position is drawn faint. */
  stale?: boolean;
};

/** What was driven, the way along the roads, or a dashed straight line where that way is not known. */
export type MapLine = { kind: 'driven' | 'route' | 'straight'; color: string; points: readonly Point[] };

export type MapArea = Point & { id: string; radiusKm: number };

/** The view moves to the points when the key changes, and is otherwise left where the user put it. */
export type MapFrame = { key: string; points: readonly Point[] };

export type MapProps = {
  /** For the web. Null is the bundled outline, and undefined is not known yet. */
  styleUrl: string | null | undefined;
  isOnline: boolean;
  accessibilityLabel: string;
  markers: readonly MapMarker[];
  lines?: readonly MapLine[];
  areas?: readonly MapArea[];
  frame: MapFrame;
  selectedId?: string;
  onSelect?: (markerId: string) => void;
  /** Makes the map a picker. */
  onPlace?: (point: Point) => void;
  /** Inside a scrolling page, so that a swipe or the wheel scrolls the page. */
  embedded?: boolean;
};

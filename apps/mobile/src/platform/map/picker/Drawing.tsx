import { useState } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { useTheme } from '@/ui';
import { mapPalettes } from '../palette';
import type { MapMarker } from '../types';
import { labelsOf, loadScenery, pathOf } from './scenery';
import type { Viewport } from './viewport';

/** Each kind of line shows between two spans: further out it is a blot, and closer it would pass for exact. */
const LINES = [
  { kind: 'borders', color: 'provinceBorder', width: 1, from: 0.15, to: Infinity },
  { kind: 'avenues', color: 'roadEdge', width: 2, from: 0, to: 0.2 },
  { kind: 'motorways', color: 'roadEdge', width: 4, from: 0.03, to: 1.5 },
] as const;

export function Drawing({ viewport, markers }: { viewport: Viewport; markers: readonly MapMarker[] }) {
  const { scheme, type } = useTheme();
  const palette = mapPalettes[scheme];
  const [scenery] = useState(loadScenery);
  const { span } = viewport;
  return (
    <Svg width="100%" height="100%">
      {LINES.filter(({ from, to }) => span >= from && span <= to).map(({ kind, color, width }) => (
        <Path
          key={kind}
          d={pathOf(scenery[kind], viewport)}
          fill="none"
          stroke={palette[color]}
          strokeWidth={width}
        />
      ))}
      {labelsOf(scenery.places, viewport).map(({ name, x, y }) => (
        <G key={`${x} ${y}`} transform={`translate(${x} ${y})`}>
          <Circle r={2.5} fill={palette.label} />
          <Text
            dy={15}
            textAnchor="middle"
            fontFamily={type.small.fontFamily}
            fontSize={11}
            fill={palette.label}
          >
            {name}
          </Text>
        </G>
      ))}
      {markers.map((marker) => {
        const { x, y } = viewport.toPixel(marker);
        return (
          <Circle
            key={marker.id}
            cx={x}
            cy={y}
            r={9}
            fill={marker.color}
            stroke={palette.markerEdge}
            strokeWidth={3}
          />
        );
      })}
    </Svg>
  );
}

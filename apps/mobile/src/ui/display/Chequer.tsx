import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import type { Colors } from '../theme/tokens';

interface ChequerProps {
  columns: number;
  rows?: number;
  /** The side of one square. */
  cell?: number;
  color?: keyof Colors;
}

/** The taxi's chequered band. */
export function Chequer({ columns, rows = 2, cell = 8, color = 'accent' }: ChequerProps) {
  const { colors } = useTheme();
  const squares = Array.from({ length: columns * rows }, (_, index) => {
    const [x, y] = [index % columns, Math.floor(index / columns)];
    return (x + y) % 2 === 0 ? `M${x} ${y}h1v1h-1z` : '';
  });
  return (
    <View aria-hidden style={{ width: columns * cell }}>
      <Svg width={columns * cell} height={rows * cell} viewBox={`0 0 ${columns} ${rows}`}>
        <Path d={squares.join('')} fill={colors[color]} />
      </Svg>
    </View>
  );
}

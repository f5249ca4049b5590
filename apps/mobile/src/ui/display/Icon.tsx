import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import type { Colors } from '../theme/tokens';

export type IconSource = LucideIcon;

interface IconProps {
  as: IconSource;
  size?: number;
  color?: keyof Colors;
}

/** Always decorative: the text or the control beside it carries the meaning. */
export function Icon({ as: Glyph, size = 18, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeLinecap="square" strokeLinejoin="miter" />
    </View>
  );
}

import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useLayout, useTheme } from './theme';
import { space, type Space } from './tokens';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left, and lets long text inside wrap or shorten. */
  grow?: boolean;
}

const growing = { flex: 1, minWidth: 0 };

export function Column({ gap, align, justify, grow, style, ...props }: StackProps) {
  const layout = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && growing, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  const direction = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Column {...props} gap={gap} align={align} style={[direction, style]} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.rule }} />;
}

/** Two runs of sections: side by side at a desk, otherwise one after the other. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isDesk } = useLayout();
  return (
    <Column gap={isDesk ? 'xxxl' : 'xxl'} style={isDesk && { flexDirection: 'row' }}>
      <Column grow={isDesk} gap="xxl">
        {first}
      </Column>
      <Column grow={isDesk} gap="xxl">
        {second}
      </Column>
    </Column>
  );
}

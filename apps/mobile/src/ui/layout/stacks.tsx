import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { styleForEach } from '../theme/style-for-each';
import { useLayout, useTheme } from '../theme/theme';
import { space, type Space } from '../theme/tokens';

const gaps = styleForEach(Object.keys(space) as Space[], (step) => ({ gap: space[step] }));
const alignments = styleForEach(
  ['flex-start', 'center', 'flex-end', 'stretch', 'baseline'],
  (alignItems) => ({ alignItems }),
);
const justifications = styleForEach(['center', 'flex-end', 'space-between'], (justifyContent) => ({
  justifyContent,
}));
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

interface StackProps extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignments;
  justify?: keyof typeof justifications;
  /** Takes the room that is left, and lets long text inside wrap or shorten. */
  grow?: boolean;
}

const layoutOf = ({ gap, align, justify, grow }: StackProps) => [
  gap && gaps[gap],
  align && alignments[align],
  justify && justifications[justify],
  grow && styles.grow,
];

export function Column({ gap, align, justify, grow, style, ...props }: StackProps) {
  return <View {...props} style={[layoutOf({ gap, align, justify, grow }), style]} />;
}

export function Row(props: StackProps & { wrap?: boolean }) {
  const { gap = 'sm', align = 'center', justify, grow, wrap, style, ...view } = props;
  const layout = layoutOf({ gap, align, justify, grow });
  return <View {...view} style={[layout, styles.row, wrap && styles.wrap, style]} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.rule }} />;
}

/** Two runs of sections: side by side at a desk, otherwise one after the other. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isDesk } = useLayout();
  const gap = isDesk ? 'xxxl' : 'xxl';
  return (
    <Column gap={gap} style={isDesk && { flexDirection: 'row' }}>
      <Column grow={isDesk} gap={gap}>
        {first}
      </Column>
      <Column grow={isDesk} gap={gap}>
        {second}
      </Column>
    </Column>
  );
}

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Column, Row } from './stacks';
import { Text } from '../display/Text';
import { makeStyles, useLayout } from '../theme/theme';

interface SectionProps {
  title: string;
  description?: string;
  /** Sits at the end of the title's line. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A titled part of a page, with a heavy rule under its title. */
export function Section({ title, description, action, style, children }: SectionProps) {
  const styles = useStyles();
  const { isDesk } = useLayout();
  return (
    <Column gap="md" style={style}>
      <Column gap="sm">
        <Row
          wrap={!isDesk}
          align={isDesk ? 'flex-end' : 'center'}
          justify="space-between"
          style={styles.head}
        >
          <Text variant="heading" level={2} style={styles.title}>
            {title}
          </Text>
          {action && <Row style={isDesk && styles.hanging}>{action}</Row>}
        </Row>
        {description && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

/** A small caption above its value. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  const isPlain = typeof children === 'string' || typeof children === 'number';
  return (
    <Column gap="xxs" align="flex-start">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {isPlain ? <Text selectable>{children}</Text> : children}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space, scheme }) => ({
  head: {
    paddingBottom: space.sm,
    borderBottomWidth: 2,
    borderColor: scheme === 'light' ? colors.text : colors.border,
  },
  // Reaches up into the margin, so that sections side by side line up with a button or without.
  hanging: { marginTop: -space.lg },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
}));

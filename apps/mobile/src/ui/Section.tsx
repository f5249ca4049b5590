import type { ReactNode } from 'react';
import { Column, Row } from './stacks';
import { Text } from './Text';
import { makeStyles } from './theme';

interface SectionProps {
  title: string;
  description?: string;
  /** Sits at the end of the title's line. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A titled part of a page, opened by a heavy rule. */
export function Section({ title, description, action, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.section}>
      <Row wrap gap="md" align="flex-start">
        <Column gap="xxs" style={styles.heading}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {description && (
            <Text variant="small" color="textMuted">
              {description}
            </Text>
          )}
        </Column>
        {action}
      </Row>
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
  section: {
    borderTopWidth: 2,
    borderColor: scheme === 'light' ? colors.text : colors.border,
    paddingTop: space.md,
  },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
}));

import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { Column, Row } from '../layout/stacks';
import { makeStyles, useTheme } from '../theme/theme';
import type { TextVariant } from '../theme/typography';

/** Holds the grey shapes of what is loading, which a screen reader hears as one word. */
export function Skeleton(props: ComponentProps<typeof Column>) {
  const { t } = useTranslation();
  return <Column role="progressbar" aria-label={t('loading')} {...props} />;
}

/** A line of text to come, which takes the same height. */
export function GhostText({ width, variant = 'body' }: { width: DimensionValue; variant?: TextVariant }) {
  const styles = useStyles();
  const { fontSize = 0, lineHeight = 0 } = useTheme().type[variant];
  const height = Math.round(fontSize * 0.8);
  return <View style={[styles.text, { width, height, marginVertical: (lineHeight - height) / 2 }]} />;
}

/** A control to come or, with a style, a chart or a map. */
export function GhostBox({ style }: { style?: StyleProp<ViewStyle> }) {
  return <View style={[useStyles().box, style]} />;
}

/** Ruled rows that fade towards the last, since nobody knows yet how many there will be. */
export function GhostRows({ count, style, ...row }: ComponentProps<typeof Column> & { count: number }) {
  const styles = useStyles();
  return Array.from({ length: count }, (_, index) => (
    <Column key={index} {...row} style={[styles.row, { opacity: 1 - index / (count + 1) }, style]} />
  ));
}

/** Pairs of a caption and its value, in even columns. */
export function GhostFacts({ count, columns }: { count: number; columns: number }) {
  const styles = useStyles();
  return (
    <Row wrap style={styles.facts}>
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} gap="xxs" style={{ width: `${Math.floor(100 / columns)}%` }}>
          <GhostText variant="label" width={64} />
          <GhostText width={104} />
        </Column>
      ))}
    </Row>
  );
}

export function GhostHeading() {
  return (
    <View style={useStyles().heading}>
      <GhostText variant="heading" width={160} />
    </View>
  );
}

/** Stands in for `ListRow`s or `OptionRows`. */
export function RowsSkeleton({ rows = 3, style }: { rows?: number; style?: StyleProp<ViewStyle> }) {
  return (
    <Skeleton style={style}>
      <GhostRows count={rows}>
        <GhostText width={168} />
        <GhostText variant="small" width={104} />
      </GhostRows>
    </Skeleton>
  );
}

const FIELDS_PER_LINE = [1, 2, 1, 1, 2];

export function FormSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton gap="lg" style={styles.form}>
      {FIELDS_PER_LINE.map((fields, line) => (
        <Row key={line} gap="md">
          {Array.from({ length: fields }, (_, field) => (
            <Column key={field} grow gap="xs">
              <GhostText variant="small" width={88} />
              <GhostBox />
            </Column>
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}

const useStyles = makeStyles(({ colors, controlHeight, gutter, radius, space }) => ({
  text: { maxWidth: '100%', backgroundColor: colors.rule, borderRadius: radius },
  box: { minHeight: controlHeight, backgroundColor: colors.sunken, borderRadius: radius },
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  facts: { gap: 0, rowGap: space.md },
  heading: { paddingBottom: space.sm, borderBottomWidth: 2, borderColor: colors.rule },
  form: { maxWidth: 720, padding: gutter },
}));

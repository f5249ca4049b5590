import type { Overview } from '@taxi/domain/billing/overview';
import { View } from 'react-native';
import { Column, makeStyles, Row, Text, Touchable, useLayout } from '@/ui';
import { FactGrid } from '../FactGrid';
import type { Measure } from './use-measures';

export type Group = Overview['groups'][number];

interface BreakdownProps {
  groups: Group[];
  /** The revenue of a whole bar. */
  highestEur: number;
  measures: Measure[];
  /** Left out for a row that cannot be shown alone. */
  chooser: (group: Group) => (() => void) | undefined;
}

/** Each company, provider or driver with its figures, over a bar for its part of the revenue. */
export function Breakdown({ groups, highestEur, measures, chooser }: BreakdownProps) {
  const styles = useStyles();
  const { isDesk, isWide } = useLayout();
  const highest = Math.max(1, highestEur);
  const figureOf = (group: Group, { key, format }: Measure) => {
    const value = group[key];
    return value === null ? '—' : format(value);
  };
  const inWords = (group: Group) =>
    measures.map((measure) => `${measure.title}: ${figureOf(group, measure)}`).join(' · ');

  return (
    <View>
      {isDesk && (
        <Row aria-hidden gap="md" justify="flex-end" align="flex-end" style={styles.headings}>
          {measures.map(({ key, title }) => (
            <Text key={key} variant="label" color="textMuted" align="right" style={styles.figure}>
              {title}
            </Text>
          ))}
        </Row>
      )}
      {groups.map((group) => (
        <Touchable
          key={group.id ?? 'none'}
          aria-label={`${group.name}. ${inWords(group)}`}
          disabled={!chooser(group)}
          onPress={chooser(group)}
          style={styles.row}
        >
          <Column grow gap={isDesk ? 'xs' : 'sm'}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {group.name}
            </Text>
            <View style={[styles.bar, { width: `${Math.max(0, (100 * group.revenueEur) / highest)}%` }]} />
            {!isDesk && (
              <FactGrid
                columns={isWide ? measures.length : 2}
                facts={measures.map((measure) => [measure.title, figureOf(group, measure)])}
              />
            )}
          </Column>
          {isDesk &&
            measures.map((measure) => (
              <Text key={measure.key} align="right" style={styles.figure}>
                {figureOf(group, measure)}
              </Text>
            ))}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  headings: { padding: space.sm, backgroundColor: colors.sunken },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  bar: { height: 4, backgroundColor: colors.text },
  figure: { width: 116 },
}));

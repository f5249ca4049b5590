import { View } from 'react-native';
import { Fact, makeStyles, Text, useIsCramped } from '@/ui';

interface FactGridProps {
  facts: readonly (readonly [label: string, value: string, detail?: string])[];
  columns?: number;
  variant?: 'body' | 'title';
}

/** Labelled values in even columns. */
export function FactGrid({ facts, columns = 2, variant }: FactGridProps) {
  const styles = useStyles();
  const width = `${useIsCramped() ? 100 : Math.floor(100 / columns)}%` as const;
  return (
    <View style={styles.grid}>
      {facts.map(([label, value, detail]) => (
        <View key={label} style={[styles.cell, { width }]}>
          <Fact label={label}>
            <Text selectable variant={variant}>
              {value}
            </Text>
            {!!detail && (
              <Text variant="small" color="textMuted">
                {detail}
              </Text>
            )}
          </Fact>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginRight: -space.lg },
  cell: { paddingRight: space.lg },
}));

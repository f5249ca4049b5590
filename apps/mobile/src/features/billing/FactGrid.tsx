import { View } from 'react-native';
import { Fact, makeStyles } from '@/ui';

interface FactGridProps {
  facts: readonly (readonly [label: string, value: string])[];
  columns?: number;
}

/** Labelled values in even columns. */
export function FactGrid({ facts, columns = 2 }: FactGridProps) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {facts.map(([label, value]) => (
        <View key={label} style={[styles.cell, { width: `${Math.floor(100 / columns)}%` }]}>
          <Fact label={label}>{value}</Fact>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginRight: -space.lg },
  cell: { paddingRight: space.lg },
}));

import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles } from '../theme/theme';

/** A vehicle's plate, drawn as it looks on the car. */
export function Plate({ plate }: { plate: string }) {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <Text variant="smallStrong" color="onAccent" numberOfLines={1} style={styles.number}>
        {plate}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  plate: {
    flexDirection: 'row',
    backgroundColor: colors.plate,
    borderColor: colors.onAccent,
    borderWidth: 1,
    borderRadius: radius,
    overflow: 'hidden',
  },
  band: { width: 6, backgroundColor: colors.plateBand },
  number: {
    minWidth: 84,
    textAlign: 'center',
    paddingHorizontal: 6,
    paddingVertical: 1,
    letterSpacing: 0.6,
    fontVariant: ['tabular-nums'],
  },
}));

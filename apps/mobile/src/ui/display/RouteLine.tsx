import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../layout/stacks';
import { Text } from './Text';
import { makeStyles, useTheme } from '../theme/theme';

interface RouteLineProps {
  from: string;
  /** The stops on the way. */
  via?: string[];
  to: string;
  /** Shortens each address to this many lines; by default they wrap in full. */
  numberOfLines?: number;
  /** Keeps a phone's larger type at a desk, on a screen that is about this one route. */
  large?: boolean;
}

/** The pickup above the destination: a hollow square joined to a full one. */
export function RouteLine({ from, via = [], to, numberOfLines, large }: RouteLineProps) {
  const { t } = useTranslation(['common', 'trips']);
  const styles = useStyles();
  const { space } = useTheme();
  const track = [styles.track, large && styles.largeTrack];
  const address = [styles.address, large && styles.largeAddress];
  return (
    <Column>
      <Row align="stretch">
        <View role="img" aria-label={t('pickup')} style={track}>
          <View style={styles.stop} />
          <View style={styles.line} />
        </View>
        <Text
          variant="bodyStrong"
          numberOfLines={numberOfLines}
          style={[address, { marginBottom: space.xxs }]}
        >
          {from}
        </Text>
      </Row>
      {via.map((stop, index) => (
        <Row key={index} align="stretch">
          <View role="img" aria-label={t('trips:stop.numbered', { number: index + 1 })} style={track}>
            <View style={[styles.stop, styles.stopOnTheWay]} />
            <View style={styles.line} />
          </View>
          <Text numberOfLines={numberOfLines} style={[address, { marginBottom: space.xxs }]}>
            {stop}
          </Text>
        </Row>
      ))}
      <Row align="stretch">
        <View role="img" aria-label={t('destination')} style={track}>
          <View style={[styles.stop, styles.lastStop]} />
        </View>
        <Text numberOfLines={numberOfLines} style={address}>
          {to}
        </Text>
      </Row>
    </Column>
  );
}

const STOP_SIZE = 9;

const useStyles = makeStyles(({ colors, size, type }) => {
  const toMiddleOfFirstLine = Math.round((Number(type.body.lineHeight) - STOP_SIZE) / 2);
  return {
    track: { alignItems: 'center', paddingTop: toMiddleOfFirstLine },
    stop: { width: STOP_SIZE, height: STOP_SIZE, borderWidth: 2, borderColor: colors.text },
    stopOnTheWay: { backgroundColor: colors.text, transform: [{ rotate: '45deg' }, { scale: 0.7 }] },
    lastStop: { backgroundColor: colors.text },
    line: { flex: 1, width: 1, marginBottom: -toMiddleOfFirstLine, backgroundColor: colors.text },
    address: { flex: 1 },
    largeTrack: { marginTop: size === 'desk' ? 1 : 0 },
    largeAddress: { fontSize: 16, lineHeight: 23 },
  };
});

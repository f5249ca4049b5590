import type { Point } from '@taxi/domain/common/geo';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Column, makeStyles, Text } from '@/ui';
import { boundsOf, OUTLINE_SPAN } from '../bounds';
import { MapButtons } from '../MapButtons';
import { mapPalettes } from '../palette';
import type { MapProps } from '../types';
import { Drawing } from './Drawing';
import { createViewport, type Size } from './viewport';

const SPANS = { closest: 0.01, widest: 24 };
const ZOOM_FACTOR = 3;

type Props = Pick<MapProps, 'markers' | 'frame' | 'accessibilityLabel'> & { onPlace: (point: Point) => void };

function viewOf(points: readonly Point[]) {
  const { south, west, north, east } = boundsOf(points, OUTLINE_SPAN);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return { centre, span: Math.max(north - south, east - west) };
}

/**
 * Places a pin on a phone that has no map. Zooming centres on the pin, which takes the place of dragging: a drag
 * would be fought over with the sheet around it.
 */
export function PinPicker({ markers, frame, accessibilityLabel, onPlace }: Props) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  const [{ centre, span }, setView] = useState(() => viewOf(frame.points));
  const viewport = size && createViewport(centre, span, size);

  const zoom = (factor: number) =>
    setView({
      centre: markers[0] ?? centre,
      span: Math.min(SPANS.widest, Math.max(SPANS.closest, span / factor)),
    });

  return (
    <Column grow style={styles.ground}>
      <Pressable
        aria-label={accessibilityLabel}
        style={styles.fill}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onPress={({ nativeEvent: { locationX: x, locationY: y } }) =>
          viewport && onPlace(viewport.toPoint({ x, y }))
        }
      >
        <View style={[styles.fill, styles.untouchable]}>
          {viewport && <Drawing viewport={viewport} markers={markers} />}
        </View>
      </Pressable>
      <Text variant="small" color="textMuted" style={styles.note}>
        {t('pickerHint')}
      </Text>
      <MapButtons
        buttons={[
          { icon: Plus, label: t('zoomIn'), onPress: () => zoom(ZOOM_FACTOR) },
          { icon: Minus, label: t('zoomOut'), onPress: () => zoom(1 / ZOOM_FACTOR) },
        ]}
      />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, scheme, space }) => ({
  ground: { backgroundColor: mapPalettes[scheme].land },
  fill: { flex: 1, overflow: 'hidden' },
  // Android measures `locationX` from whichever view is under the finger.
  untouchable: { pointerEvents: 'none' },
  note: { paddingTop: space.xs, backgroundColor: colors.surface },
}));

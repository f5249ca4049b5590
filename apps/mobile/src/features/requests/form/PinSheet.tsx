import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Point } from '@taxi/domain/common/geo';
import { useRoughPlace } from '@/features/addresses';
import { stopMarker } from '@/parts/job/stop-marker';
import { AppMap } from '@/parts/AppMap';
import { Column, GhostBox, MainButton, Sheet, Skeleton, Text, useTheme } from '@/ui';
import { useHomeArea } from './use-home-area';
import { addressOf, pointOf, type RequestValues, type Stop } from './values';

type Props = { stop: Stop; values: RequestValues; onConfirm: (point: Point) => void; onClose: () => void };

/** Places a pin by hand, or confirms one that is less exact than a door. */
export function PinSheet({ stop, values, onConfirm, onClose }: Props) {
  const { t } = useTranslation(['requests', 'trips']);
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const homeArea = useHomeArea();
  const known = pointOf(values, stop);
  const [point, setPoint] = useState(known);
  const address = addressOf(values, stop);
  const named = useRoughPlace(address, !known);
  const nearby = known ?? named.data ?? pointOf(values, stop === 'pickup' ? 'dest' : 'pickup');
  const confirm = () => point && onConfirm(point);

  return (
    <Sheet
      width="wide"
      dismissible={false}
      title={typeof stop === 'number' ? t('trips:stop.pin', { number: stop + 1 }) : t(`pin.title.${stop}`)}
      subtitle={address}
      onClose={onClose}
      footer={<MainButton label={t('pin.confirm')} disabled={!point} onPress={confirm} />}
    >
      <Text color="textMuted">{t(known ? 'pin.howToMove' : 'pin.howToPlace')}</Text>
      <Column style={{ height: Math.min(440, height * 0.48) }}>
        {named.isLoading ? (
          <Skeleton grow>
            <GhostBox style={{ flex: 1 }} />
          </Skeleton>
        ) : (
          <AppMap
            accessibilityLabel={t('pin.mapLabel')}
            markers={
              point ? [stopMarker(stop === 'dest' ? 'destination' : stop, point, address, colors)] : []
            }
            frame={{ key: String(stop), points: nearby ? [nearby] : homeArea }}
            onPlace={setPoint}
          />
        )}
      </Column>
    </Sheet>
  );
}

import { isRough } from '@taxi/domain/addresses/rough';
import type { Point } from '@taxi/domain/common/geo';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppMap } from '@/parts/AppMap';
import { stopMarker } from '@/parts/job/stop-marker';
import { Column, Text, useTheme } from '@/ui';
import { AddressField } from './AddressField';

const NO_RECENT_PLACES: [] = [];
const MAP_HEIGHT = 240;

interface PinnedAddress {
  address: string;
  pin: Point | null;
}

interface Props<Values extends PinnedAddress, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  kind?: 'pickup' | 'destination';
  /** Where the map starts. */
  near?: Point;
  autoFocus?: boolean;
}

/** A form's `address`, above a map with its exact `pin`. A rough match moves the map, and leaves the pin to be placed. */
export function PinnedAddressField<Values extends PinnedAddress, Output>(props: Props<Values, Output>) {
  const { label, kind = 'destination', near, autoFocus } = props;
  const { t } = useTranslation('addresses');
  const { colors } = useTheme();
  const control = props.control as unknown as Control<PinnedAddress>;
  const typed = useController({ control, name: 'address' });
  const pin = useController({ control, name: 'pin' });
  const { value: text, onChange: setText } = typed.field;
  const { value: point, onChange: setPoint } = pin.field;
  const [shown, setShown] = useState(near);
  return (
    <>
      <AddressField
        label={label}
        autoFocus={autoFocus}
        value={text}
        error={typed.fieldState.error?.message}
        recent={NO_RECENT_PLACES}
        onChangeText={(next) => {
          if (!next.startsWith(text)) setPoint(null);
          setText(next);
        }}
        onPick={({ label: address, precision, lat, lng }) => {
          setText(address);
          setShown({ lat, lng });
          setPoint(isRough(precision) ? null : { lat, lng });
        }}
      />
      <Text variant="small" color={pin.fieldState.error ? 'danger' : 'textMuted'} role="status">
        {t(point ? 'saved.howToMove' : 'saved.howToPlace')}
      </Text>
      <Column style={{ height: MAP_HEIGHT }}>
        <AppMap
          accessibilityLabel={t('saved.mapLabel')}
          markers={point ? [stopMarker(kind, point, text, colors)] : []}
          frame={{ key: `${shown?.lat},${shown?.lng}`, points: shown ? [shown] : [] }}
          onPlace={setPoint}
        />
      </Column>
    </>
  );
}

import MapPin from 'lucide-react-native/icons/map-pin';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { needsPinConfirmation } from '@taxi/domain/addresses/suggestion';
import { AddressField } from '@/features/addresses';
import { useJobs } from '@/sync';
import { Banner, Button, Column, Row } from '@/ui';
import { recentPlaces } from './recent-places';
import type { RequestControl, Stop } from './values';

export type Pin = { lat: number | null; lng: number | null; inDoubt: boolean };

type Props = {
  control: RequestControl;
  stop: Stop;
  onPin: (pin: Pin) => void;
  onOpenMap: () => void;
};

export function PlaceField({ control, stop, onPin, onOpenMap }: Props) {
  const { t } = useTranslation(['requests', 'common']);
  const { field, fieldState } = useController({ control, name: `${stop}Address` });
  const { ref, value: address, onChange: setAddress } = field;
  const [lat, lng, inDoubt] = useWatch({ control, name: [`${stop}Lat`, `${stop}Lng`, `${stop}InDoubt`] });
  const { submitCount } = useFormState({ control });
  const lacksPin = submitCount > 0 && address !== '' && lat === null;
  const recent = recentPlaces(useJobs().data ?? [], stop);

  function type(text: string) {
    // Adding a floor or a landmark may leave the pin right; any other change makes it another place.
    const keepsPin = lat !== null && text.startsWith(address);
    onPin(keepsPin ? { lat, lng, inDoubt: true } : { lat: null, lng: null, inDoubt: false });
    setAddress(text);
  }

  return (
    <Column gap="xs">
      <AddressField
        ref={ref}
        testID={`${stop}-address`}
        label={t(stop === 'pickup' ? 'common:pickup' : 'common:destination')}
        value={address}
        recent={recent}
        error={fieldState.error?.message ?? (lacksPin ? t('pin.missing') : undefined)}
        onChangeText={type}
        onPick={({ label, precision, ...point }) => {
          onPin({ ...point, inDoubt: precision !== undefined && needsPinConfirmation(precision) });
          setAddress(label);
        }}
        onNotFound={onOpenMap}
      />
      {inDoubt ? (
        <Banner
          tone="warning"
          icon={MapPin}
          message={t('pin.inDoubt')}
          action={<Button label={t('pin.check')} tabIndex={-1} onPress={onOpenMap} />}
        />
      ) : (
        (lacksPin || lat !== null) && (
          <Row>
            <Button
              variant={lacksPin ? 'secondary' : 'ghost'}
              icon={MapPin}
              label={t(lacksPin ? 'pin.place' : 'pin.move')}
              onPress={onOpenMap}
            />
          </Row>
        )
      )}
    </Column>
  );
}

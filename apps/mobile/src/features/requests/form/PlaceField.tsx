import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type Ref } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isRough } from '@taxi/domain/addresses/rough';
import { needsPinConfirmation, type Precision } from '@taxi/domain/addresses/suggestion';
import { AddressField, type AddressListHandle } from '@/features/addresses';
import { useRoughPinText } from '@/parts/job/RoughPins';
import { useJobs } from '@/sync';
import { Banner, Button, Column, Icon, makeStyles, space, Text, Touchable } from '@/ui';
import { recentPlaces } from './recent-places';
import { type Doubt, fieldOf, type RequestControl, type Stop } from './values';

export type Pin = {
  lat: number | null;
  lng: number | null;
  precision: Precision | null;
  doubt: Doubt | null;
};

type Props = {
  control: RequestControl;
  stop: Stop;
  onPin: (pin: Pin) => void;
  onOpenMap: () => void;
  listRef: Ref<AddressListHandle>;
};

export function PlaceField({ control, stop, onPin, onOpenMap, listRef }: Props) {
  const { t } = useTranslation(['requests', 'addresses', 'common', 'trips']);
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: fieldOf(stop, 'Address') });
  const { ref, value: address, onChange: setAddress } = field;
  const [lat, lng, precision, doubt] = useWatch({
    control,
    name: [fieldOf(stop, 'Lat'), fieldOf(stop, 'Lng'), fieldOf(stop, 'Precision'), fieldOf(stop, 'Doubt')],
  });
  const { submitCount } = useFormState({ control });
  const lacksPin = submitCount > 0 && address !== '' && lat === null;
  const isEnd = typeof stop === 'string';
  const roughPinText = useRoughPinText();
  const jobs = useJobs().data;
  const recent = useMemo(() => recentPlaces(jobs ?? [], stop === 'pickup' ? stop : 'dest'), [jobs, stop]);

  function type(text: string) {
    // Adding a floor or a landmark may leave the pin right; any other change makes it another place.
    const keepsPin = lat !== null && text.startsWith(address);
    onPin(
      keepsPin
        ? { lat, lng, precision, doubt: 'retyped' }
        : { lat: null, lng: null, precision: null, doubt: null },
    );
    setAddress(text);
  }

  return (
    <Column gap="xs">
      <AddressField
        ref={ref}
        testID={isEnd ? `${stop}-address` : `stop-${stop + 1}-address`}
        label={
          isEnd
            ? t(stop === 'pickup' ? 'common:pickup' : 'common:destination')
            : t('trips:stop.numbered', { number: stop + 1 })
        }
        value={address}
        recent={recent}
        listRef={listRef}
        hint={doubt ? undefined : roughPinText(stop, precision)}
        error={fieldState.error?.message ?? (lacksPin ? t('pin.missing') : undefined)}
        onChangeText={type}
        onPick={({ label, precision: found = 'door', ...point }) => {
          onPin({
            ...point,
            precision: isRough(found) ? found : null,
            doubt: needsPinConfirmation(found) ? found : null,
          });
          setAddress(label);
        }}
        onNotFound={onOpenMap}
      />
      {doubt && (
        <Banner
          tone="warning"
          icon={MapPin}
          message={t('pin.needsConfirming', {
            doubt: t(doubt === 'retyped' ? 'pin.retyped' : `addresses:precision.${doubt}`),
          })}
          action={<Button label={t('pin.check')} tabIndex={-1} onPress={onOpenMap} />}
        />
      )}
      {/* On the label's line and out of the Tab key's way, so that choosing a place moves nothing. */}
      {(lacksPin || (lat !== null && !doubt)) && (
        <Touchable tabIndex={-1} hitSlop={space.sm} onPress={onOpenMap} style={styles.movePin}>
          <Icon as={MapPin} size={14} color="info" />
          <Text variant="smallStrong" color="info">
            {t(lacksPin ? 'pin.place' : 'pin.move')}
          </Text>
        </Touchable>
      )}
    </Column>
  );
}

const useStyles = makeStyles(() => ({
  movePin: {
    position: 'absolute',
    top: -space.sm,
    right: 0,
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
}));

import { SavedPlaceDetails, type SavedPlace } from '@taxi/domain/addresses/saved-places';
import { isRough } from '@taxi/domain/addresses/suggestion';
import { placesApi } from '@taxi/domain/api/places';
import type { Point } from '@taxi/domain/common/geo';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppMap } from '@/parts/AppMap';
import { stopMarker } from '@/parts/job/stop-marker';
import { api } from '@/sync';
import {
  Column,
  ConfirmButton,
  FormSheet,
  Row,
  Text,
  TextField,
  useSubmit,
  useTheme,
  useZodForm,
} from '@/ui';
import { AddressField } from './AddressField';
import { refreshSavedPlaces } from './use-saved-places';

const { name, address, lat, lng } = SavedPlaceDetails.shape;
const Pin = z.object({ lat, lng });
const PlaceForm = z.object({ name, address, pin: Pin.nullable().pipe(Pin) });
const NO_RECENT_PLACES: [] = [];
const MAP_HEIGHT = 240;

/** Adds a saved place, or edits the one given. Searches offer it as exact, so a rough match needs its pin placed. */
export function SavedPlaceSheet({ place, onClose }: { place?: SavedPlace; onClose: () => void }) {
  const { t } = useTranslation(['addresses', 'common']);
  const { colors } = useTheme();
  const form = useZodForm(PlaceForm, {
    name: place?.name ?? '',
    address: place?.address ?? '',
    pin: place ?? null,
  });
  const { control } = form;
  const typed = useController({ control, name: 'address' });
  const pin = useController({ control, name: 'pin' });
  const { value: text, onChange: setText } = typed.field;
  const { value: point, onChange: setPoint } = pin.field;
  const [shown, setShown] = useState<Point | undefined>(place);

  async function finish(change: Promise<unknown>) {
    await change;
    await refreshSavedPlaces();
    onClose();
  }
  const { submit, field } = useSubmit(form, ({ pin: position, ...details }) => {
    const body = { ...details, ...position };
    return finish(
      place ? api(placesApi.update, { params: { id: place.id }, body }) : api(placesApi.create, { body }),
    );
  });

  return (
    <FormSheet
      control={control}
      title={t(place ? 'saved.edit' : 'saved.add')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField {...field('name')} label={t('saved.name')} autoFocus={!place} />
      <AddressField
        label={t('saved.address')}
        value={text}
        error={typed.fieldState.error?.message}
        recent={NO_RECENT_PLACES}
        onChangeText={(next) => {
          if (!next.startsWith(text)) setPoint(null);
          setText(next);
        }}
        onPick={({ label, precision, ...found }) => {
          setText(label);
          setShown(found);
          setPoint(isRough(precision) ? null : found);
        }}
      />
      <Text variant="small" color={pin.fieldState.error ? 'danger' : 'textMuted'} role="status">
        {t(point ? 'saved.howToMove' : 'saved.howToPlace')}
      </Text>
      <Column style={{ height: MAP_HEIGHT }}>
        <AppMap
          accessibilityLabel={t('saved.mapLabel')}
          markers={point ? [stopMarker('destination', point, text, colors)] : []}
          frame={{ key: `${shown?.lat},${shown?.lng}`, points: shown ? [shown] : [] }}
          onPlace={setPoint}
        />
      </Column>
      {place && (
        <Row>
          <ConfirmButton
            label={t('saved.remove')}
            question={t('saved.removeQuestion', { name: place.name })}
            consequence={t('saved.removeConsequence')}
            onConfirm={() => finish(api(placesApi.remove, { params: { id: place.id } }))}
          />
        </Row>
      )}
    </FormSheet>
  );
}

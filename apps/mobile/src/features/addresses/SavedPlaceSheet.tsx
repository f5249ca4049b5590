import { SavedPlaceDetails, type SavedPlace } from '@taxi/domain/addresses/saved-places';
import { placesApi } from '@taxi/domain/api/places';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api } from '@/sync';
import { ConfirmButton, FormSheet, Row, TextField, useSubmit, useZodForm } from '@/ui';
import { PinnedAddressField } from './PinnedAddressField';
import { refreshSavedPlaces } from './use-saved-places';

const { name, address, lat, lng } = SavedPlaceDetails.shape;
const Pin = z.object({ lat, lng });
const PlaceForm = z.object({ name, address, pin: Pin.nullable().pipe(Pin) });

/** Adds a saved place, or edits the one given. Searches offer it as exact, so a rough match needs its pin placed. */
export function SavedPlaceSheet({ place, onClose }: { place?: SavedPlace; onClose: () => void }) {
  const { t } = useTranslation(['addresses', 'common']);
  const form = useZodForm(PlaceForm, {
    name: place?.name ?? '',
    address: place?.address ?? '',
    pin: place ?? null,
  });
  const { control } = form;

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
      <PinnedAddressField control={control} label={t('saved.address')} near={place} />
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

import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { MAX_SEATS, type Vehicle } from '@taxi/domain/orgs/model';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import { ChoiceField, FormSheet, SwitchField, TextField, useSubmit, useZodForm } from '@/ui';
import { refresh } from './queries';

const SEAT_OPTIONS = Array.from({ length: MAX_SEATS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

/** Adds a vehicle, or edits the one given. */
export function VehicleSheet({ vehicle, onClose }: { vehicle?: Vehicle; onClose: () => void }) {
  const { t } = useTranslation(['team', 'common']);
  const form = useZodForm(vehiclesApi.create.body, vehicle ?? { plate: '', model: '', seats: 4 });
  const { control } = form;
  const { submit, field } = useSubmit(
    form,
    async (body) => {
      await (vehicle
        ? api(vehiclesApi.update, { params: { id: vehicle.id }, body })
        : api(vehiclesApi.create, { body }));
      await refresh('vehicles');
      onClose();
    },
    { plate_taken: 'plate' },
  );
  return (
    <FormSheet
      control={control}
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField {...field('plate')} kind="code" label={t('vehicles.plate')} autoFocus={!vehicle} />
      <TextField {...field('model')} kind="name" label={t('vehicles.model')} optional />
      <ChoiceField
        control={control}
        name="seats"
        label={t('vehicles.seats')}
        hint={t('vehicles.seatsHint')}
        layout="bar"
        options={SEAT_OPTIONS}
      />
      {vehicle && (
        <SwitchField control={control} name="active" label={t('active')} hint={t('vehicles.activeHint')} />
      )}
    </FormSheet>
  );
}

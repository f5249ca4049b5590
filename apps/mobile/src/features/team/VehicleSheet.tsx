import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { Equipment, MAX_SEATS, type Vehicle } from '@taxi/domain/orgs/model';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NEED_ICONS } from '@/parts/job/JobMarks';
import { api, useVehicles } from '@/sync';
import {
  Chip,
  ChoiceField,
  Field,
  FormSheet,
  Row,
  SwitchField,
  TextField,
  useSubmit,
  useZodForm,
} from '@/ui';
import { refresh } from './queries';
import { changedFields } from './changed-fields';
import { OpenJobsWarning } from './OpenJobsWarning';

const SEAT_OPTIONS = Array.from({ length: MAX_SEATS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

/** Adds a vehicle, or edits the one given. */
export function VehicleSheet({ vehicle, onClose }: { vehicle?: Vehicle; onClose: () => void }) {
  const { t } = useTranslation(['team', 'dispatch', 'job', 'common']);
  const form = useZodForm(
    vehiclesApi.create.body,
    vehicle ?? { plate: '', model: '', licenceNumber: '', licenceTown: '', seats: 4, equipment: [] },
  );
  const { control } = form;
  const { value: equipment = [], onChange: setEquipment } = useController({
    control,
    name: 'equipment',
  }).field;
  const toggle = (tapped: Equipment) =>
    setEquipment(Equipment.options.filter((item) => equipment.includes(item) !== (item === tapped)));
  const [seats, active] = useWatch({ control, name: ['seats', 'active'] });
  const { submit, field } = useSubmit(
    form,
    async (body) => {
      await (vehicle
        ? api(vehiclesApi.update, { params: { id: vehicle.id }, body: changedFields(vehicle, body) })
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
      <TextField
        {...field('licenceNumber')}
        kind="code"
        label={t('vehicles.licenceNumber')}
        hint={t('vehicles.licenceHint')}
        optional
      />
      <TextField {...field('licenceTown')} kind="name" label={t('vehicles.licenceTown')} optional />
      <ChoiceField
        control={control}
        name="seats"
        label={t('vehicles.seats')}
        hint={t('vehicles.seatsHint')}
        layout="bar"
        options={SEAT_OPTIONS}
      />
      <Field label={t('dispatch:vehicle.equipment')} hint={t('dispatch:vehicle.equipmentHint')} optional>
        <Row wrap role="group" aria-label={t('dispatch:vehicle.equipment')}>
          {Equipment.options.map((item) => (
            <Chip
              key={item}
              icon={NEED_ICONS[item]}
              label={t(`job:need.${item}`)}
              selected={equipment.includes(item)}
              onPress={() => toggle(item)}
            />
          ))}
        </Row>
      </Field>
      {vehicle && (
        <SwitchField control={control} name="active" label={t('active')} hint={t('vehicles.activeHint')} />
      )}
      {vehicle?.active && <SeatsLostWarning vehicle={vehicle} seatsLeft={active ? seats : 0} />}
    </FormSheet>
  );
}

/** Counts the jobs that have this vehicle, and those still waiting that no other would fit. */
function SeatsLostWarning({ vehicle, seatsLeft }: { vehicle: Vehicle; seatsLeft: number }) {
  const { data: fleet = [] } = useVehicles();
  const mostElsewhere = Math.max(
    0,
    ...fleet.filter(({ id, active }) => active && id !== vehicle.id).map(({ seats }) => seats),
  );
  return (
    <OpenJobsWarning
      isAffected={({ vehicleId, passengers }) =>
        passengers > seatsLeft &&
        passengers <= vehicle.seats &&
        (vehicleId ? vehicleId === vehicle.id : passengers > mostElsewhere)
      }
    />
  );
}

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Equipment, MAX_SEATS } from '@taxi/domain/orgs/model';
import { AddressField } from '@/features/addresses';
import { NEED_ICONS } from '@/parts/job/JobMarks';
import { Chip, ChoiceField, Field, Row, TextField } from '@/ui';
import { HoursField } from './HoursField';
import type { ProviderControl } from './profile-form';

const NO_RECENT_PLACES: [] = [];
const SEAT_OPTIONS = Array.from({ length: MAX_SEATS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

/** What a provider says of itself, or its company says for it. */
export function ProfileFields({ control }: { control: ProviderControl }) {
  const { t } = useTranslation(['directory', 'dispatch', 'job']);
  const { value: equipment, onChange: setEquipment } = useController({ control, name: 'equipment' }).field;
  return (
    <>
      <TextField control={control} name="email" kind="email" label={t('field.email')} optional />
      <BaseField control={control} />
      <TextField
        control={control}
        name="radiusKm"
        kind="decimal"
        unit="km"
        label={t('field.radius')}
        hint={t('field.radiusHint')}
      />
      <HoursField control={control} />
      <ChoiceField
        control={control}
        name="seats"
        label={t('field.seats')}
        layout="bar"
        options={SEAT_OPTIONS}
        optional
      />
      <Field label={t('dispatch:vehicle.equipment')} optional>
        <Row wrap role="group" aria-label={t('dispatch:vehicle.equipment')}>
          {Equipment.options.map((item) => (
            <Chip
              key={item}
              icon={NEED_ICONS[item]}
              label={t(`job:need.${item}`)}
              selected={equipment.includes(item)}
              onPress={() =>
                setEquipment(
                  Equipment.options.filter((other) => equipment.includes(other) !== (other === item)),
                )
              }
            />
          ))}
        </Row>
      </Field>
      <TextField control={control} name="contactName" kind="name" label={t('field.contactName')} optional />
    </>
  );
}

function BaseField({ control }: { control: ProviderControl }) {
  const { t } = useTranslation('directory');
  const {
    field: { ref: focusRef, value, onChange: setLabel },
    fieldState,
  } = useController({ control, name: 'baseLabel' });
  const setLat = useController({ control, name: 'baseLat' }).field.onChange;
  const setLng = useController({ control, name: 'baseLng' }).field.onChange;

  function setBase(base: { label: string; lat: number | null; lng: number | null }) {
    setLat(base.lat);
    setLng(base.lng);
    setLabel(base.label);
  }

  return (
    <AddressField
      ref={focusRef}
      label={t('field.base')}
      hint={t('field.baseHint')}
      error={fieldState.error && t('field.baseNotPicked')}
      value={value}
      recent={NO_RECENT_PLACES}
      onChangeText={(label) => setBase({ label, lat: null, lng: null })}
      onPick={setBase}
    />
  );
}

import { holidaysApi, Region, REGIONS } from '@taxi/domain/api/holidays';
import { useMutation } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import { Button, Chip, Field, Input, Row, Select, toastError } from '@/ui';
import { useCalendar } from '@/i18n/use-calendar';
import { useOrganisationDay } from '../queries';
import { type TariffControl, withHolidays } from './tariff-form';

interface Props {
  control: TariffControl;
}

const WEEK = [1, 2, 3, 4, 5, 6, 7];

export function WeekendDays({ control }: Props) {
  const { t } = useTranslation('billing');
  const calendar = useCalendar();
  const { value, onChange } = useController({ control, name: 'weekendDays' }).field;
  const toggle = (toggled: number) =>
    onChange(WEEK.filter((day) => value.includes(day) !== (day === toggled)));
  return (
    <Field label={t('tariffs.weekendDays')}>
      <Row wrap gap="xs" role="group" aria-label={t('tariffs.weekendDays')}>
        {WEEK.map((day) => (
          <Chip
            key={day}
            label={calendar.weekday(day)}
            selected={value.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Choosing another region takes back what the last one added. */
function RegionHolidays({ control }: Props) {
  const { t } = useTranslation('billing');
  const { today } = useOrganisationDay();
  const { field, fieldState } = useController({ control, name: 'holidays' });
  const from = useWatch({ control, name: 'startsOn' }) || today;
  const [added, setAdded] = useState<{ region: Region | null; days: string[] }>({ region: null, days: [] });
  const { mutate: add } = useMutation({
    mutationFn: (region: Region) => api(holidaysApi.ofRegion, { query: { region, from } }),
    onSuccess(days, region) {
      const own = field.value.filter((day) => !added.days.includes(day));
      field.onChange(withHolidays(own, days));
      setAdded({ region, days: days.filter((day) => !own.includes(day)) });
    },
    onError: toastError,
  });
  return (
    <Select
      label={t('tariffs.region')}
      hint={t('tariffs.regionHint')}
      error={fieldState.error?.message}
      options={Region.options.map((value) => ({ value, label: REGIONS[value] }))}
      value={added.region}
      onChange={add}
    />
  );
}

export function Holidays({ control }: Props) {
  const { t } = useTranslation('billing');
  const calendar = useCalendar();
  const { value: holidays, onChange } = useController({ control, name: 'holidays' }).field;
  const {
    field: { ref, value: typed, onChange: setTyped },
    fieldState,
  } = useController({ control, name: 'typedHolidays' });
  const [wasAdded, setWasAdded] = useState(false);
  const read = calendar.readHolidays(typed);
  const error =
    (wasAdded || fieldState.invalid) && read.unreadable.length > 0
      ? t('tariffs.notADay', { typed: read.unreadable.join(', ') })
      : undefined;

  /** What cannot be read stays in the field, to be mended. */
  function add() {
    onChange(withHolidays(holidays, read.holidays));
    setTyped(read.unreadable.join(', '));
    setWasAdded(read.unreadable.length > 0);
  }

  return (
    <>
      <RegionHolidays control={control} />
      <Input
        optional
        ref={ref}
        label={t('tariffs.holidays')}
        hint={t('tariffs.holidaysHint')}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={add}
      />
      {typed.trim() !== '' && (
        <Row>
          <Button label={t('tariffs.addHolidays')} onPress={add} />
        </Row>
      )}
      {holidays.length > 0 && (
        <Row wrap gap="xs">
          {holidays.map((holiday) => (
            <Button
              key={holiday}
              icon={X}
              label={calendar.holiday(holiday)}
              aria-label={t('tariffs.removeHoliday', { day: calendar.holiday(holiday) })}
              onPress={() => onChange(holidays.filter((other) => other !== holiday))}
            />
          ))}
        </Row>
      )}
    </>
  );
}
